import type { SetBests } from '../api/progress';
import type { WorkoutEntry } from '../api/training';
import type { WorkoutSet } from '../api/workouts';
import type { LocalDate } from '../calendar';
import { EXERCISES, STAPLES } from '../exercises/catalogue';
import { exerciseKey } from '../exercises/names';
import { raiseBests } from '../progress/strength';

/** An exercise that the athlete has done, under its latest spelling. */
export interface PastExercise {
  name: string;
  lastDate: LocalDate;
  lastSets: WorkoutSet[];
  workoutCount: number;
  /** The most ever logged, also in sets that count for no record. */
  heaviestKg: number;
  bests: SetBests;
}

/** By exercise key, the most recently done first. */
export type PastExercises = ReadonlyMap<string, PastExercise>;

/** `workouts` come newest first. */
export function pastExercises(workouts: readonly WorkoutEntry[]): PastExercises {
  const past = new Map<string, PastExercise>();
  for (const { date, exercises } of workouts) {
    const counted = new Set<string>();
    for (const { name, sets } of exercises) {
      const key = exerciseKey(name);
      const exercise = past.get(key) ?? {
        name,
        lastDate: date,
        lastSets: [],
        workoutCount: 0,
        heaviestKg: 0,
        bests: {},
      };
      past.set(key, exercise);
      if (!counted.has(key)) exercise.workoutCount += 1;
      counted.add(key);
      if (exercise.lastSets.length === 0) exercise.lastSets = sets;
      raiseBests(exercise.bests, { name, sets });
      for (const { weightKg = 0 } of sets) exercise.heaviestKg = Math.max(exercise.heaviestKg, weightKg);
    }
  }
  return past;
}

/** Every exercise on offer, once: the athlete's own, most recent first, then the staples, then the rest from A to Z. */
export function knownNames(past: PastExercises): string[] {
  const catalogue = new Set([...STAPLES, ...EXERCISES.map(({ name }) => name).sort()]);
  const untried = [...catalogue].filter((name) => !past.has(exerciseKey(name)));
  return [...[...past.values()].map(({ name }) => name), ...untried];
}

/** The workouts that change when `from` takes the name `to`. If `to` has a history, the two become one. */
export function renameExercise<Workout extends { exercises: { name: string }[] }>(
  workouts: readonly Workout[],
  from: string,
  to: string,
): Workout[] {
  const keys = [exerciseKey(from), exerciseKey(to)];
  const changes = ({ name }: { name: string }): boolean => name !== to && keys.includes(exerciseKey(name));
  return workouts
    .filter(({ exercises }) => exercises.some(changes))
    .map((workout) => ({
      ...workout,
      exercises: workout.exercises.map((exercise) =>
        changes(exercise) ? { ...exercise, name: to } : exercise,
      ),
    }));
}

/** How a list of sets is numbered: W for a warm-up, and the working sets from 1. */
export function setMarks(sets: readonly Pick<WorkoutSet, 'warmup'>[]): string[] {
  let working = 0;
  return sets.map(({ warmup }) => (warmup ? 'W' : String(++working)));
}

/** Pairs each set with last time's: warm-ups with warm-ups and working sets with working sets, in order. */
export function alignWithLastTime(
  sets: readonly Pick<WorkoutSet, 'warmup'>[],
  lastSets: readonly WorkoutSet[],
): (WorkoutSet | undefined)[] {
  const warmups = lastSets.filter(({ warmup }) => warmup);
  const working = lastSets.filter(({ warmup }) => !warmup);
  return sets.map(({ warmup }) => (warmup ? warmups : working).shift());
}

/** What followed the last of `names` in the newest workout that had it, leaving out what is there already. */
export function likelyNext(workouts: readonly WorkoutEntry[], names: readonly string[]): string[] {
  const present = names.map(exerciseKey);
  for (const { exercises } of workouts) {
    const index = exercises.findIndex(({ name }) => exerciseKey(name) === present.at(-1));
    if (index < 0) continue;
    const following = new Map(exercises.slice(index).map(({ name }) => [exerciseKey(name), name]));
    return [...following].filter(([key]) => !present.includes(key)).map(([, name]) => name);
  }
  return [];
}
