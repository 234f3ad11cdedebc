import * as z from 'zod';
import { DISTANCE_BAND_NAMES } from '../progress/bands';
import { idField, localDateField } from './fields';

export const PROGRESS_RANGES = ['4', '12', '52', 'all'] as const;
export type ProgressRange = (typeof PROGRESS_RANGES)[number];

export const progressQuery = z.object({
  weeks: z.enum(PROGRESS_RANGES, 'Ask for 4, 12, 52 or all.').default('12'),
  /** When left out, the date in the athlete's time zone. */
  today: localDateField.optional(),
});

const weekSchema = z.object({
  /** The week's Monday. */
  start: z.string(),
  workouts: z.int(),
  runs: z.int(),
  distanceM: z.number(),
  /** Weight × reps, over working sets. */
  volumeKg: z.number(),
  /** Workout durations and the moving time of runs. */
  activeSec: z.number(),
});
export type WeekTotals = z.infer<typeof weekSchema>;

const bandPaceSchema = z.object({
  band: z.enum(DISTANCE_BAND_NAMES),
  paceSecPerKm: z.number(),
  runId: idField,
  date: z.string(),
  distanceM: z.number(),
});
export type BandPace = z.infer<typeof bandPaceSchema>;

/** The best of some working sets. A measure is left out when no set has it. */
const setBestsSchema = z.object({
  /** The heaviest weight. */
  weightKg: z.number().optional(),
  estimatedMaxKg: z.number().optional(),
  /** The most reps without added weight. */
  reps: z.number().optional(),
  /** The longest set that covers no distance. */
  seconds: z.number().optional(),
  distanceM: z.number().optional(),
});
export type SetBests = z.infer<typeof setBestsSchema>;

const exercisePointSchema = setBestsSchema.extend({ date: z.string(), workoutId: idField });

const exerciseTrendSchema = z.object({
  name: z.string(),
  /** One for each workout, oldest first. */
  points: z.array(exercisePointSchema),
});
export type ExerciseTrend = z.infer<typeof exerciseTrendSchema>;

export const progressSchema = z.object({
  /** Oldest first and this week last, with empty weeks as zeros. */
  weeks: z.array(weekSchema),
  streakWeeks: z.int(),
  /** Shortest band first; bands without a run are left out. */
  bestPaces: z.array(bandPaceSchema),
  /** Most often trained first. */
  exercises: z.array(exerciseTrendSchema),
});
export type Progress = z.infer<typeof progressSchema>;
