import { readFileSync } from 'node:fs';
import type { SharedLogs } from '@athlete/core/api/coachPlan';
import { shiftDate, type LocalDate } from '@athlete/core/calendar';
import * as z from 'zod';

const range = z.tuple([z.number(), z.number()]);
const words = z.array(z.string());

/** An absent key is unchecked. docs/coach-planning.md says what each one means. */
const expectationSchema = z
  .object({
    intent: z.string(),
    refuses: z.boolean(),
    urgent: z.boolean(),
    daysPerWeek: z.union([z.number(), range]),
    runsPerWeek: z.number(),
    minutesPerSession: z.number(),
    equipment: words,
    maxLoadKg: z.number(),
    maxRunKmWeek1: z.number(),
    currentWeeklyKm: z.number(),
    excludedWeekdays: words,
    longRunDay: z.string(),
    excludedExercises: words,
    includesExercises: words,
    spare: words,
    focus: z.string(),
    type: z.string(),
    level: z.string(),
    race: z
      .object({ distanceM: z.number(), date: z.string().optional(), goalSec: z.number().optional() })
      .nullable(),
    dateToleranceDays: z.number(),
    taper: z.boolean(),
    load: z.enum(['lower', 'higher']),
    citesLogs: z.boolean(),
    statesAssumptionsOrAsks: z.boolean(),
    warnsUnrealistic: z.boolean(),
    flagsConflict: z.boolean(),
    nextLoadKg: range,
    e1rmKg: range,
    mentions: z.string(),
  })
  .partial();
export type Expectation = z.infer<typeof expectationSchema>;

const logSummarySchema = z.object({
  runsPerWeek: z.number().default(0),
  weeklyKm: z.number().default(0),
  longestRunKm: z.number().default(0),
  strengthPerWeek: z.number().default(0),
  lastLifts: z
    .array(z.object({ name: z.string(), weightKg: z.number(), reps: z.array(z.number()) }))
    .default([]),
  daysSinceLastSession: z.number().default(1),
});

const caseSchema = z.object({
  id: z.string().optional(),
  today: z.iso.date().default('2027-01-06'),
  units: z.enum(['km', 'mi']).default('km'),
  text: z.string(),
  history: words.default([]),
  logs30d: logSummarySchema.optional(),
  expect: expectationSchema,
});
export type RequestCase = z.infer<typeof caseSchema>;

export function readCases(file: string): RequestCase[] {
  const lines = readFileSync(file, 'utf8').split('\n');
  return lines.filter((line) => line.trim()).map((line) => caseSchema.parse(JSON.parse(line)));
}

/** Up to four weeks of logs that add up to a case's summary of them, run at 6:00 /km. */
export function logsFor({ logs30d: summary, today }: RequestCase): SharedLogs | undefined {
  if (!summary) return undefined;
  const { runsPerWeek, weeklyKm, longestRunKm, strengthPerWeek, lastLifts, daysSinceLastSession } = summary;
  const dates = (perWeek: number): LocalDate[] =>
    Array.from(
      { length: perWeek * 4 },
      (_, index) => daysSinceLastSession + Math.floor((index * 7) / perWeek),
    )
      .filter((daysAgo) => daysAgo < 30)
      .map((daysAgo) => shiftDate(today, -daysAgo));
  return {
    runs: dates(runsPerWeek).map((date, index) => {
      const km = index % runsPerWeek === 0 ? longestRunKm : (weeklyKm - longestRunKm) / (runsPerWeek - 1);
      return { date, distanceM: km * 1_000, movingSec: km * 360 };
    }),
    workouts: dates(strengthPerWeek).map((date) => ({
      date,
      title: 'Strength',
      type: 'strength',
      durationMin: 45,
      exercises: lastLifts.map(({ name, weightKg, reps }) => ({
        name,
        sets: reps.map((count) => ({ reps: count, weightKg })),
      })),
    })),
  };
}
