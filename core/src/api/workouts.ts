import * as z from 'zod';
import { idField, instantField, localDateField, requiredTextField, textField } from './fields';
import { TEXT_LIMITS } from './limits';

export const WORKOUT_TYPES = ['strength', 'cardio', 'mobility', 'sport', 'other'] as const;
export type WorkoutType = (typeof WORKOUT_TYPES)[number];

export const MAX_EXERCISES = 100;
export const MAX_SETS = 200;
const WEEK_MIN = 7 * 24 * 60;

export const workoutSetSchema = z.object({
  reps: z.int('Enter a whole number of reps.').min(0).max(100_000).optional(),
  weightKg: z.number().min(0).max(10_000).optional(),
  seconds: z
    .int()
    .min(0)
    .max(WEEK_MIN * 60)
    .optional(),
  distanceM: z.number().min(0).max(5_000_000).optional(),
  warmup: z.boolean().optional(),
});
export type WorkoutSet = z.infer<typeof workoutSetSchema>;

export const workoutExerciseSchema = z.object({
  name: requiredTextField(TEXT_LIMITS.exerciseName, 'Name the exercise.'),
  sets: z.array(workoutSetSchema).max(MAX_SETS),
});
export type WorkoutExercise = z.infer<typeof workoutExerciseSchema>;

/** What the athlete enters. */
export const workoutContentSchema = z.object({
  date: localDateField,
  startedAt: instantField.optional(),
  title: requiredTextField(TEXT_LIMITS.title, 'Give the workout a title.'),
  type: z.enum(WORKOUT_TYPES),
  durationMin: z.int('Enter whole minutes.').min(0).max(WEEK_MIN, 'A workout lasts a week at most.'),
  notes: textField(TEXT_LIMITS.notes).optional(),
  exercises: z.array(workoutExerciseSchema).max(MAX_EXERCISES),
});
export type WorkoutContent = z.infer<typeof workoutContentSchema>;

export const workoutSchema = workoutContentSchema.extend({
  id: idField,
  rev: z.int(),
  createdAt: instantField,
  updatedAt: instantField,
});
export type Workout = z.infer<typeof workoutSchema>;
