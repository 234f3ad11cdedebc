import * as z from 'zod';
import { EQUIPMENT } from '../exercises/traits';
import { localDateField, requiredTextField } from './fields';
import { TEXT_LIMITS } from './limits';
import { bestEffortSchema } from './runs';
import { workoutContentSchema } from './workouts';

/** In the order of `weekdayOf`. */
export const WEEKDAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'] as const;
export type Weekday = (typeof WEEKDAYS)[number];

export const BODY_PARTS = [
  'legs',
  'knees',
  'hips',
  'ankles',
  'back',
  'core',
  'chest',
  'shoulders',
  'arms',
  'wrists',
] as const;
export type BodyPart = (typeof BODY_PARTS)[number];

export const COACH_GOALS = ['fitness', 'running', 'strength', 'muscle', 'weight_loss', 'mobility'] as const;
export const COACH_ACTIVITIES = ['run', 'lift', 'both', 'cardio', 'mobility'] as const;
export const COACH_LEVELS = ['beginner', 'intermediate', 'advanced'] as const;
export const COACH_SPLITS = [
  'full_body',
  'upper_lower',
  'push_pull_legs',
  'body_part',
  'five_by_five',
] as const;
export const RUN_KINDS = ['easy', 'run_walk', 'long', 'tempo', 'intervals', 'hills'] as const;
export type RunKind = (typeof RUN_KINDS)[number];

const SESSION_FOCUSES = [
  'full',
  'upper',
  'legs',
  'push',
  'pull',
  'chest',
  'back',
  'shoulders',
  'arms',
  'biceps',
  'triceps',
  'glutes',
  'core',
] as const;
export type Focus = (typeof SESSION_FOCUSES)[number];

const focusList = z.array(z.enum(SESSION_FOCUSES)).max(SESSION_FOCUSES.length);

const plannedSetSchema = z.object({
  reps: z.int().optional(),
  weightKg: z.number().optional(),
  seconds: z.int().optional(),
});
export type PlannedSet = z.infer<typeof plannedSetSchema>;

const plannedExerciseSchema = z.object({
  name: z.string(),
  equipment: z.array(z.enum(EQUIPMENT)),
  sets: z.array(plannedSetSchema),
  /** After each set. */
  restSec: z.int().optional(),
});
export type PlannedExercise = z.infer<typeof plannedExerciseSchema>;

/** A plan holds at most one session a day, so its date identifies it. */
const planSessionSchema = z.object({
  date: localDateField,
  type: z.enum(['run', 'strength', 'cardio', 'mobility']),
  title: z.string(),
  durationMin: z.int(),
  distanceM: z.number().optional(),
  runKind: z.enum(RUN_KINDS).optional(),
  focus: focusList.optional(),
  /** For the whole of an easy run, and for the fast part of any other. */
  targetPaceSecPerKm: z.number().optional(),
  /** How to do it, in the athlete's units. */
  note: z.string().optional(),
  exercises: z.array(plannedExerciseSchema).optional(),
});
export type PlanSession = z.infer<typeof planSessionSchema>;

const raceSchema = z.object({
  date: localDateField,
  distanceM: z.number().min(1_000).max(42_195),
  goalSec: z.int().min(60).max(86_400).optional(),
});
export type Race = z.infer<typeof raceSchema>;

export const planSchema = z.object({
  title: z.string(),
  /** Weeks count from this day, which may itself be a rest day. */
  startDate: localDateField,
  race: raceSchema.optional(),
  /** Training only, by date: the race is not among them. */
  sessions: z.array(planSessionSchema),
});
export type Plan = z.infer<typeof planSchema>;

/** One day on which an adjusted plan differs from the one before it. */
export const planChangeSchema = z.object({
  date: localDateField,
  kind: z.enum(['added', 'removed', 'changed']),
  /** "Legs → Upper body", without the date. */
  summary: z.string(),
});
export type PlanChange = z.infer<typeof planChangeSchema>;

export const sharedLogsSchema = z.object({
  runs: z
    .array(
      z.object({
        date: localDateField,
        distanceM: z.number().min(0).max(5_000_000),
        movingSec: z.number().min(0),
        bestEfforts: z.array(bestEffortSchema).max(10).optional(),
      }),
    )
    .max(300)
    .default([]),
  workouts: z.array(workoutContentSchema).max(300).default([]),
});
export type SharedLogs = z.infer<typeof sharedLogsSchema>;

const equipmentList = z.array(z.enum(EQUIPMENT)).max(EQUIPMENT.length);
const bodyPartList = z.array(z.enum(BODY_PARTS)).max(BODY_PARTS.length);
const exerciseNames = z.array(requiredTextField(TEXT_LIMITS.exerciseName, 'Name the exercise.')).max(40);
const daysInWeek = z.int().min(1).max(7);

export const SESSION_MINUTES = { min: 5, max: 300 } as const;
const sessionMinutes = z.int().min(SESSION_MINUTES.min).max(SESSION_MINUTES.max);

/** What the coach remembers between requests. A missing field is one that the athlete has not stated. */
export const coachMemorySchema = z
  .object({
    goal: z.enum(COACH_GOALS),
    activity: z.enum(COACH_ACTIVITIES),
    race: raceSchema,
    daysPerWeek: daysInWeek,
    minutesPerSession: sessionMinutes,
    /** Replaces `minutesPerSession` on Saturdays and Sundays. */
    weekendMinutes: sessionMinutes,
    equipment: equipmentList,
    /** The heaviest weight at hand. */
    maxLoadKg: z.number().min(0.5).max(500),
    level: z.enum(COACH_LEVELS),
    freeDays: z.array(z.enum(WEEKDAYS)).max(6, 'Leave one day to train on.'),
    spare: bodyPartList,
    /** An exercise is left out when its name contains one of these, such as "lunge" or "jump". */
    avoid: exerciseNames,
    /** Exercises asked for by name. */
    include: exerciseNames,
    split: z.enum(COACH_SPLITS),
    /** Parts to give extra work. */
    emphasis: focusList,
    runsPerWeek: daysInWeek,
    runDays: z.array(z.enum(WEEKDAYS)).max(7),
    liftDays: z.array(z.enum(WEEKDAYS)).max(7),
    longRunDay: z.enum(WEEKDAYS),
    /** The longest run that the athlete wants planned. */
    maxRunM: z.number().min(500).max(100_000),
    // Training as the athlete described it.
    weeklyDistanceM: z.number().min(0).max(300_000),
    longestRunM: z.number().min(0).max(100_000),
    easyPaceSecPerKm: z.number().min(150).max(900),
    recentResult: z.object({ distanceM: z.number().min(1_000).max(42_195), seconds: z.number().min(120) }),
    lifts: z
      .array(
        z.object({
          name: requiredTextField(TEXT_LIMITS.exerciseName, 'Name the exercise.'),
          weightKg: z.number().min(0.5).max(500),
          reps: z.int().min(1).max(100),
        }),
      )
      .max(20),
    /** The last single workout as it was asked for, so that "make it shorter" keeps the rest of it. */
    workout: z
      .object({
        kind: z.enum(['strength', 'run', 'cardio', 'circuit', 'mobility']),
        focus: focusList,
        warmUp: z.boolean(),
        runKind: z.enum(RUN_KINDS),
        distanceM: z.number().min(500).max(100_000),
        minutes: sessionMinutes,
        equipment: equipmentList,
        include: exerciseNames,
        /** Exercises and kinds of run that gave way to "a different one", the oldest first. */
        passedOver: exerciseNames,
        effort: z.int().min(-2).max(2),
      })
      .partial(),
    /** Passing circumstances, such as soreness or a trip, which override the rest between two days. */
    temporary: z
      .array(
        z.object({
          from: localDateField,
          until: localDateField,
          equipment: equipmentList.optional(),
          spare: bodyPartList.optional(),
          minutesPerSession: sessionMinutes.optional(),
          lighter: z.boolean().optional(),
          rest: z.boolean().optional(),
        }),
      )
      .max(20),
    /** Steps harder (positive) or easier than the level alone would give. */
    effort: z.int().min(-2).max(2),
  })
  .partial();
export type CoachMemory = z.infer<typeof coachMemorySchema>;
