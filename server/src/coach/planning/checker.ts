import type { Plan, PlanSession } from '@athlete/core/api/coachPlan';
import { daysBetween } from '@athlete/core/calendar';
import { findExercise } from '@athlete/core/exercises/names';
import { weekdayOn } from '../understanding/dates';
import type { Brief } from './brief';
import { longRunCap, type DatedRun } from './fitness';
import { limitsOn, permittedExercises } from './limits';
import { secondsFor } from './timing';

/** From a record pace to a slow walk, in seconds a kilometre. */
const POSSIBLE_PACE = { fastest: 140, slowest: 1_500 };

/** The rules that one session breaks, given the runs before it. */
export function sessionFaults(session: PlanSession, runsBefore: DatedRun[], { memory }: Brief): string[] {
  const { date, durationMin, distanceM = 0, exercises = [] } = session;
  const limits = limitsOn(date, memory);
  const permitted = permittedExercises(limits);
  const isRun = session.type === 'run';
  const km = distanceM / 1_000;
  const checks: [broken: boolean, fault: string][] = [
    [limits.rest || (memory.freeDays ?? []).includes(weekdayOn(date)), 'falls on a free day'],
    [durationMin > (limits.minutes ?? Infinity), 'takes too long'],
    [
      isRun && (!limits.canRun || limits.avoid.includes(session.runKind ?? '')),
      'is a run that was ruled out',
    ],
    [
      isRun && distanceM > Math.min(longRunCap(date, runsBefore), memory.maxRunM ?? Infinity) + 1e-6,
      'is too far',
    ],
    [
      isRun &&
        (km === 0 ||
          (durationMin + 1) * 60 < km * POSSIBLE_PACE.fastest ||
          (durationMin - 1) * 60 > km * POSSIBLE_PACE.slowest),
      'has a time that does not fit its distance',
    ],
    [
      !isRun && (exercises.length === 0 || exercises.some(({ sets }) => sets.length === 0)),
      'has no work in it',
    ],
    [secondsFor(exercises) > durationMin * 60, 'holds more work than its time allows'],
    [
      exercises.map(({ name }) => findExercise(name)).some((known) => !known || !permitted.includes(known)),
      'has an exercise that was ruled out',
    ],
    [
      exercises.some(({ sets }) =>
        sets.some(({ weightKg = 0 }) => weightKg > (limits.maxLoadKg ?? Infinity)),
      ),
      'is too heavy',
    ],
  ];
  return checks.filter(([broken]) => broken).map(([, fault]) => `${date} ${fault}`);
}

/** Every rule and stated constraint that the plan breaks. A plan is shown only when this is empty. */
export function planFaults({ sessions, startDate, race }: Plan, brief: Brief): string[] {
  const runs = [...brief.running.recent];
  const perWeek = new Map<number, number>();
  const faults = sessions.flatMap((session, index) => {
    const { date, distanceM } = session;
    const found = sessionFaults(session, runs, brief);
    if (distanceM) runs.push({ date, distanceM });
    if (date < startDate || date <= (sessions[index - 1]?.date ?? '') || (race && date >= race.date))
      found.push(`${date} is out of order`);
    const week = Math.floor(daysBetween(startDate, date) / 7);
    perWeek.set(week, (perWeek.get(week) ?? 0) + 1);
    return found;
  });
  if ([...perWeek.values()].some((count) => count > brief.memory.daysPerWeek))
    faults.push('a week has too many sessions');
  return faults;
}
