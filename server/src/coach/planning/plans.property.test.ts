import {
  BODY_PARTS,
  COACH_ACTIVITIES,
  COACH_GOALS,
  COACH_LEVELS,
  COACH_SPLITS,
  coachMemorySchema,
  planSchema,
  WEEKDAYS,
  type CoachMemory,
  type SharedLogs,
} from '@athlete/core/api/coachPlan';
import { daysBetween, shiftDate, weekdayOf } from '@athlete/core/calendar';
import { findExercise } from '@athlete/core/exercises/names';
import { EQUIPMENT } from '@athlete/core/exercises/traits';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { ask, followUp } from '../../../test/coach/conversation';
import type { Draft } from '../request';
import { loadsPart } from './limits';

const athletes = fc.integer({ min: 0, max: 400 }).chain((day) => {
  const today = shiftDate('2027-01-06', day);
  const daysFromToday = (min: number, max: number) =>
    fc.integer({ min, max }).map((days) => shiftDate(today, days));
  const memory: fc.Arbitrary<CoachMemory> = fc.record(
    {
      goal: fc.constantFrom(...COACH_GOALS),
      activity: fc.constantFrom(...COACH_ACTIVITIES),
      level: fc.constantFrom(...COACH_LEVELS),
      split: fc.constantFrom(...COACH_SPLITS),
      race: fc.record(
        { date: daysFromToday(8, 130), distanceM: fc.constantFrom(5_000, 10_000, 21_097.5, 42_195) },
        { noNullPrototype: true },
      ),
      daysPerWeek: fc.integer({ min: 1, max: 7 }),
      minutesPerSession: fc.integer({ min: 5, max: 150 }),
      equipment: fc.subarray([...EQUIPMENT]),
      maxLoadKg: fc.integer({ min: 2, max: 80 }),
      freeDays: fc.subarray([...WEEKDAYS], { maxLength: 6 }),
      spare: fc.subarray([...BODY_PARTS], { maxLength: 2 }),
      avoid: fc.subarray(['lunge', 'squat', 'jump', 'push-up', 'plank', 'deadlift', 'row']),
      longRunDay: fc.constantFrom(...WEEKDAYS),
      effort: fc.integer({ min: -2, max: 2 }),
    },
    { requiredKeys: [] },
  );
  const run = fc
    .record({
      date: daysFromToday(-30, -1),
      distanceM: fc.integer({ min: 1_000, max: 35_000 }),
      pace: fc.integer({ min: 200, max: 600 }),
    })
    .map(({ date, distanceM, pace }) => ({ date, distanceM, movingSec: (distanceM * pace) / 1_000 }));
  const workout = fc
    .record({
      date: daysFromToday(-30, 0),
      name: fc.constantFrom('Squat', 'bench', 'Dumbbell Row', 'Pull-Up', 'Zercher thing'),
      sets: fc.array(
        fc.record({ reps: fc.integer({ min: 0, max: 40 }), weightKg: fc.integer({ min: 0, max: 250 }) }),
        { maxLength: 4 },
      ),
    })
    .map(({ date, name, sets }) => ({
      date,
      title: 'Gym',
      type: 'strength' as const,
      durationMin: 50,
      exercises: [{ name, sets }],
    }));
  return fc.record({
    today: fc.constant(today),
    memory,
    logs: fc.record({
      runs: fc.array(run, { maxLength: 12 }),
      workouts: fc.array(workout, { maxLength: 6 }),
    }),
    units: fc.constantFrom('km' as const, 'mi' as const),
    weightUnit: fc.constantFrom('kg' as const, 'lb' as const),
  });
});

function expectSound({ plan, memory, text }: Draft, today: string, logs: SharedLogs) {
  expect(plan, text).toBeDefined();
  planSchema.parse(plan);
  coachMemorySchema.parse(memory);
  expect(text).not.toMatch(/undefined|NaN|Infinity/);

  const { sessions, race } = plan!;
  const runs = [...logs.runs.map(({ date, distanceM }) => ({ date, distanceM }))];
  const broken: string[] = [];
  const check = (rule: string, holds: boolean) => holds || broken.push(rule);
  for (const [
    index,
    { date, durationMin, distanceM, targetPaceSecPerKm, runKind, exercises = [] },
  ] of sessions.entries()) {
    check(
      'order',
      date >= today && date > (sessions[index - 1]?.date ?? '') && date < (race?.date ?? '9999'),
    );
    check('free day', !memory.freeDays?.includes(WEEKDAYS[weekdayOf(date)]!));
    check('minutes', durationMin > 0 && durationMin <= (memory.minutesPerSession ?? Infinity));
    const week = (day: string) => Math.floor(daysBetween(today, day) / 7);
    check(
      'days',
      sessions.filter((other) => week(other.date) === week(date)).length <= (memory.daysPerWeek ?? 7),
    );

    if (distanceM) {
      const month = runs.filter((run) => daysBetween(run.date, date) <= 30).map((run) => run.distanceM);
      if (logs.runs.length > 0 && month.length > 0)
        check('cap', distanceM <= Math.max(...month) * 1.1 + 1e-6);
      if (targetPaceSecPerKm && (runKind === 'easy' || runKind === 'long')) {
        check('pace', Math.abs((distanceM * targetPaceSecPerKm) / 60_000 - durationMin) <= 1);
      }
      runs.push({ date, distanceM });
    }
    const seconds = exercises.flatMap(({ sets, restSec = 0 }) =>
      sets.map((set) => (set.seconds ?? set.reps! * 3) + restSec),
    );
    check('time', seconds.reduce((total, each) => total + each, 0) <= durationMin * 60);
    for (const { name, equipment, sets } of exercises) {
      check(
        'equipment',
        equipment.every((item) => memory.equipment?.includes(item) ?? true),
      );
      check('avoid', !memory.avoid?.some((term) => new RegExp(`\\b${term}`, 'i').test(name)));
      check('spare', !memory.spare?.some((part) => loadsPart(findExercise(name)!, part)));
      check(
        'load',
        sets.every(({ weightKg = 0 }) => weightKg <= (memory.maxLoadKg ?? Infinity)),
      );
    }
  }
  expect(broken).toEqual([]);
}

const ADJUSTMENTS = [
  'Adjust for sore legs',
  'make it harder',
  'make it easier',
  'make it 20 minutes',
  'no burpees or curls',
  'missed last week',
  'travelling all week',
  'I am exhausted',
];

it('keeps any constraints and the long-run cap, with totals that add up, before and after an adjustment', () => {
  fc.assert(
    fc.property(athletes, fc.constantFrom(...ADJUSTMENTS), (athlete, adjustment) => {
      const { today, logs, memory, units, weightUnit } = athlete;
      const first = ask('Plan my week', athlete);
      expectSound({ ...first, memory }, today, logs);

      const firstWeek = first.plan!.sessions.filter(({ date }) => daysBetween(today, date) < 7);
      if (memory.daysPerWeek)
        expect(firstWeek).toHaveLength(Math.min(memory.daysPerWeek, 7 - (memory.freeDays?.length ?? 0)));
      const stated = /running adds up to ([\d.]+)|starts at ([\d.]+)/.exec(first.text);
      const metres = firstWeek.reduce((total, { distanceM = 0 }) => total + distanceM, 0);
      expect(Number(stated?.[1] ?? stated?.[2] ?? 0)).toBeCloseTo(
        metres / (units === 'km' ? 1_000 : 1_609.34),
        0.9,
      );

      expectSound(followUp(first, adjustment, { today, logs, units, weightUnit }), today, logs);
    }),
    { seed: 4, numRuns: 100 },
  );
}, 60_000);
