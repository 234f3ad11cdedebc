import { WEEKDAYS, type CoachMemory, type SharedLogs, type Weekday } from '@athlete/core/api/coachPlan';
import { daysBetween, type LocalDate } from '@athlete/core/calendar';
import { findExercise } from '@athlete/core/exercises/names';
import { EQUIPMENT, type Equipment } from '@athlete/core/exercises/traits';
import type { DistanceUnit, MassUnit } from '@athlete/core/units';
import type { BrainRequest } from '../request';
import { recentLogs, runFitness, weeksCovered, type RunFitness } from './fitness';
import { affectsRunning } from './limits';
import { lastLifts, type LastLift } from './loads';

/** All that the planner works from: the memory with its gaps filled, and what the logs show. */
export interface Brief {
  today: LocalDate;
  units: DistanceUnit;
  weightUnit: MassUnit;
  /** As the athlete stated it. What is missing here and present below was assumed. */
  stated: CoachMemory;
  memory: CoachMemory & Required<Pick<CoachMemory, 'activity' | 'daysPerWeek' | 'equipment' | 'level'>>;
  openDays: Weekday[];
  logs: SharedLogs;
  running: RunFitness;
  lifts: Map<string, LastLift>;
  /** Since anything was logged. */
  daysOff?: number;
  afterBreak: boolean;
}

const BREAK_DAYS = 14;

function assumedActivity(memory: CoachMemory, logs: SharedLogs): Brief['memory']['activity'] {
  const { race, goal, equipment, split, emphasis, avoid, spare, include } = memory;
  const lifts = logs.workouts.some(({ type }) => type === 'strength');
  if (race) return lifts ? 'both' : 'run';
  if (goal === 'running') return lifts || equipment?.length ? 'both' : 'run';
  if (goal === 'mobility') return 'mobility';
  if (goal === 'strength' || goal === 'muscle' || split || emphasis?.length) return 'lift';
  if (equipment) return goal === 'weight_loss' ? 'both' : 'lift';
  if (logs.runs.length > 0) return lifts || affectsRunning(spare) ? 'both' : 'run';
  if (lifts || include?.length || memory.lifts?.length) return 'lift';
  const describedRunning =
    memory.weeklyDistanceM ??
    memory.longestRunM ??
    memory.recentResult ??
    memory.longRunDay ??
    memory.easyPaceSecPerKm ??
    memory.maxRunM;
  return describedRunning !== undefined && !avoid?.includes('running') ? 'run' : 'both';
}

function assumedEquipment(memory: CoachMemory, lifts: Map<string, LastLift>): Equipment[] {
  const names = [...lifts.values()]
    .map(({ name }) => name)
    .concat(memory.include ?? [], memory.workout?.include ?? []);
  const used = new Set(names.flatMap((name) => findExercise(name)?.equipment ?? []));
  // A barbell or a machine means a gym, and so does asking for a split.
  const usesGym =
    used.has('barbell') ||
    used.has('machine') ||
    used.has('cable') ||
    (memory.split !== undefined &&
      memory.split !== 'full_body' &&
      !(memory.split === 'body_part' && memory.emphasis));
  return EQUIPMENT.filter((item) => usesGym || used.has(item));
}

export function briefFor(request: BrainRequest, stated: CoachMemory): Brief {
  const { today, units, weightUnit } = request;
  const logs = recentLogs(request);
  const lifts = lastLifts(logs, stated);
  const trainedOn = [...new Set([...logs.runs, ...logs.workouts].map(({ date }) => date))].sort();
  const lastTrained = trainedOn.at(-1);
  const daysOff = lastTrained ? daysBetween(lastTrained, today) : undefined;

  const openDays = WEEKDAYS.filter((day) => !stated.freeDays?.includes(day));
  const loggedDays = Math.min(6, Math.round(trainedOn.length / weeksCovered(trainedOn)));
  const raceDays = (stated.race?.distanceM ?? 0) > 16_000 && stated.level !== 'beginner' ? 4 : 3;
  const usualDays =
    stated.split === 'upper_lower' ? 4 : stated.split === 'body_part' && !stated.emphasis ? 5 : raceDays;
  const days =
    stated.daysPerWeek ?? (loggedDays >= 2 ? Math.max(loggedDays, stated.race ? 3 : 2) : usualDays);

  return {
    today,
    units,
    weightUnit,
    stated,
    memory: {
      ...stated,
      activity: stated.activity ?? assumedActivity(stated, logs),
      daysPerWeek: Math.min(days, openDays.length),
      equipment: stated.equipment ?? assumedEquipment(stated, lifts),
      level: stated.level ?? 'intermediate',
    },
    openDays,
    logs,
    running: runFitness(request, logs, stated),
    lifts,
    daysOff,
    afterBreak: (daysOff ?? 0) >= BREAK_DAYS,
  };
}
