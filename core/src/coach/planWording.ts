import type { Plan, PlannedExercise, PlanSession, Race } from '../api/coachPlan';
import { EFFORT_DISTANCES_M } from '../api/runConstants';
import { describeDate } from '../calendar';
import { DISTANCE_LABELS } from '../progress/wording';
import { pluralize } from '../text';
import {
  describeClock,
  describeDistance,
  describeMinutes,
  METRES_PER,
  type DistanceUnit,
  type UnitChoice,
} from '../units';
import { describeSet } from '../workouts/cells';
import { lastDayOf } from './planProgress';

export const RACE_DISTANCES = (['5k', '10k', 'half', 'marathon'] as const).map((race) => ({
  distanceM: EFFORT_DISTANCES_M[race],
  name: DISTANCE_LABELS[race],
}));

export function nameRace(distanceM: number, unit: DistanceUnit): string {
  return (
    RACE_DISTANCES.find((race) => Math.abs(race.distanceM - distanceM) < 5)?.name ??
    describeDistance(distanceM, unit)
  );
}

/** "10 km · goal 50:00". */
export function describeRace({ distanceM, goalSec }: Race, unit: DistanceUnit): string {
  return nameRace(distanceM, unit) + (goalSec ? ` · goal ${describeClock(goalSec)}` : '');
}

/** "5.00 km · 30 min" or "6 exercises · 45 min". */
export function describeSession(
  { distanceM, exercises, durationMin }: PlanSession,
  unit: DistanceUnit,
): string {
  const amount = distanceM
    ? describeDistance(distanceM, unit)
    : exercises?.length && pluralize(exercises.length, 'exercise');
  return [amount, describeMinutes(durationMin)].filter(Boolean).join(' · ');
}

/** "4 sessions · 22.5 km · 2 h 30 min". */
export function describeTotals(sessions: readonly PlanSession[], unit: DistanceUnit): string {
  const distanceM = sessions.reduce((sum, session) => sum + (session.distanceM ?? 0), 0);
  const minutes = sessions.reduce((sum, session) => sum + session.durationMin, 0);
  return [
    pluralize(sessions.length, 'session'),
    distanceM > 0 && `${Number((distanceM / METRES_PER[unit]).toFixed(1))} ${unit}`,
    describeMinutes(minutes),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** "6 Jan – 12 Jan", or the one day of a single workout. */
export function describeSpan(plan: Plan): string {
  const lastDay = lastDayOf(plan);
  if (plan.sessions.length === 1 && !plan.race) return describeDate(lastDay, 'weekday');
  return `${describeDate(plan.startDate, 'dayMonth')} – ${describeDate(lastDay, 'dayMonth')}`;
}

/** "3 sets of 60 kg × 10". Sets that differ are listed in turn. */
export function describeSets(sets: PlannedExercise['sets'], units: UnitChoice): string {
  const described = sets.map((set) => describeSet(set, units));
  const allAlike = described.length > 1 && new Set(described).size === 1;
  return allAlike ? `${described.length} sets of ${described[0]}` : described.join(', ');
}
