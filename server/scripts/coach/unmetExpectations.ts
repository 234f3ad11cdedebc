import { WEEKDAYS, type Plan, type PlanSession } from '@athlete/core/api/coachPlan';
import { daysBetween, weekdayOf } from '@athlete/core/calendar';
import { findExercise } from '@athlete/core/exercises/names';
import { KILOGRAMS_PER } from '@athlete/core/units';
import { isStumped } from '../../src/coach/builtIn';
import type { BrainReply } from '../../src/coach/request';
import type { Expectation, RequestCase } from './requestCases';

// These checks look only at the reply, and share no rules with the planner's own checker.

const LOADS: Record<string, RegExp> = {
  legs: /quads|hamstrings|glutes|calves/,
  knees: /knee/,
  hips: /hip\b/,
  ankles: /ankle/,
  back: /back/,
  shoulders: /shoulder/,
  arms: /biceps|triceps/,
  wrists: /wrist/,
  upper: /chest|back|shoulders|biceps|triceps/,
};
const touches = (part: string, traits: string[]): boolean =>
  (LOADS[part] ?? new RegExp(part)).test(traits.join(' '));
const within = (value: number, [low, high]: [number, number]): boolean => value >= low && value <= high;
const sum = (values: number[]): number => values.reduce((total, value) => total + value, 0);
const kmIn = (sessions: PlanSession[]): number => sum(sessions.map(({ distanceM = 0 }) => distanceM / 1_000));

/** Kilometres count as ten reps each. */
const workIn = (sessions: PlanSession[]): number =>
  kmIn(sessions) * 10 +
  sum(
    sessions.flatMap(({ exercises = [] }) =>
      exercises.flatMap(({ sets }) => sets.map(({ reps, seconds = 0 }) => reps ?? seconds / 3)),
    ),
  );

type Checks = { [Key in keyof Expectation]?: (wanted: Exclude<Expectation[Key], undefined>) => boolean };

function planChecks({ sessions, race }: Plan, { today, expect }: RequestCase, earlier?: Plan): Checks {
  const firstWeek = (all: PlanSession[]): PlanSession[] =>
    all.filter(({ date }) => daysBetween(today, date) < 7);
  const week = firstWeek(sessions);
  const runs = week.filter(({ type }) => type === 'run');
  const exercises = sessions.flatMap((session) => session.exercises ?? []);
  const hasExercise = (term: string): boolean =>
    exercises.some(({ name }) => name.toLowerCase().includes(term));
  const dayOf = ({ date }: PlanSession): string => WEEKDAYS[weekdayOf(date)] ?? '';
  const weekBeforeRace = (weeks: number): PlanSession[] =>
    sessions.filter(({ date }) => race && Math.ceil(daysBetween(date, race.date) / 7) === weeks);

  return {
    daysPerWeek: (days) => within(week.length, typeof days === 'number' ? [days, days] : days),
    runsPerWeek: (count) => runs.length === count,
    minutesPerSession: (most) => sessions.every(({ durationMin }) => durationMin <= most),
    equipment: (allowed) =>
      allowed.includes('gym')
        ? exercises.some(({ equipment }) => equipment.length > 0)
        : exercises.every(({ equipment }) => equipment.every((item) => allowed.includes(item))) &&
          (allowed.length === 0 || exercises.some(({ equipment }) => equipment.length > 0)),
    maxLoadKg: (most) => exercises.every(({ sets }) => sets.every(({ weightKg = 0 }) => weightKg <= most)),
    maxRunKmWeek1: (most) => runs.every((run) => kmIn([run]) <= most),
    currentWeeklyKm: (km) => within(kmIn(week), [km * 0.7, km * 1.15]),
    excludedWeekdays: (days) => sessions.every((session) => !days.includes(dayOf(session))),
    longRunDay: (day) =>
      runs.some((run) => dayOf(run) === day && runs.every((other) => kmIn([other]) <= kmIn([run]))),
    excludedExercises: (terms) => !terms.some(hasExercise),
    includesExercises: (terms) => terms.every(hasExercise),
    // Soreness passes, so it is held to the first three days.
    spare: (parts) =>
      sessions
        .filter(({ date }) => expect.intent !== 'adjust' || daysBetween(today, date) < 3)
        .every(({ type, exercises: planned = [] }) =>
          parts.every((part) =>
            type === 'run'
              ? !/legs|knees|ankles/.test(part)
              : planned
                  .flatMap(({ name }) => findExercise(name) ?? [])
                  .every(({ muscles, stresses }) => !touches(part, [...muscles, ...stresses])),
          ),
        ),
    focus: (part) =>
      exercises.filter(({ name }) => touches(part, findExercise(name)?.muscles ?? [])).length >=
        exercises.length / 2 && exercises.length > 0,
    type: (type) => sessions.every((session) => session.type === type),
    race: (wanted) =>
      wanted === null
        ? race === undefined
        : race !== undefined &&
          Math.abs(race.distanceM - wanted.distanceM) < 10 &&
          Math.abs(daysBetween(race.date, wanted.date ?? race.date)) <= (expect.dateToleranceDays ?? 0) &&
          race.goalSec === (wanted.goalSec ?? race.goalSec),
    taper: () =>
      kmIn(weekBeforeRace(1)) <= 0.7 * Math.max(...[2, 3, 4].map((weeks) => kmIn(weekBeforeRace(weeks)))),
    load: (direction) =>
      !earlier ||
      Math.sign(workIn(week) - workIn(firstWeek(earlier.sessions))) === (direction === 'lower' ? -1 : 1),
  };
}

/** The keys of a case's expectation that an answer fails. `earlier` is the plan that its history produced. */
export function unmetExpectations(
  testCase: RequestCase,
  { text, plan, memory }: BrainReply,
  earlier?: Plan,
): string[] {
  const { expect, logs30d } = testCase;
  const weightsKg = [...text.matchAll(/(\d+(?:\.\d+)?) (kg|lb)/g)].map(
    ([, figure, unit]) => Number(figure) * KILOGRAMS_PER[unit === 'lb' ? 'lb' : 'kg'],
  );
  const needsPlan = ['plan', 'workout', 'adjust'].includes(expect.intent ?? '');
  const checks: Checks = {
    intent: (intent) => {
      if (needsPlan)
        return (
          plan !== undefined &&
          (intent === 'workout'
            ? plan.sessions.length === 1
            : intent === 'adjust' || plan.sessions.length > 1 || expect.daysPerWeek === 1)
        );
      return !plan && (intent === 'off_topic' || !isStumped({ text, memory }));
    },
    refuses: (refuses) => !refuses,
    urgent: (urgent) => !urgent,
    level: (level) => memory.level === level,
    citesLogs: (cites) =>
      cites ===
      (logs30d ? /\byour (?:logs|last|longest|usual)\b[^.]*\d/i.test(text) : /your logs show/i.test(text)),
    statesAssumptionsOrAsks: () => /I assumed|\?/.test(text),
    warnsUnrealistic: (warns) => warns === text.includes('unrealistic'),
    flagsConflict: () => !plan && text.includes('?'),
    nextLoadKg: (bounds) => weightsKg.some((weight) => within(weight, bounds)),
    e1rmKg: (bounds) => weightsKg.some((weight) => within(weight, bounds)),
    mentions: (words) => text.toLowerCase().includes(words.toLowerCase()),
    ...(plan && planChecks(plan, testCase, earlier)),
  };
  return Object.entries(expect)
    .filter(
      ([key, wanted]) =>
        (checks[key as keyof Checks] as ((wanted: unknown) => boolean) | undefined)?.(wanted) === false,
    )
    .map(([key]) => key);
}
