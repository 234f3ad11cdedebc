import type { SetBests } from '../api/progress';
import type { WorkoutExercise } from '../api/workouts';

/** Longer sets measure endurance, and would inflate the estimate. */
const MAX_REPS_FOR_ESTIMATE = 12;

/** Epley's formula. A single is its own maximum. */
export function estimateOneRepMax(weightKg: number, reps: number): number | undefined {
  if (weightKg <= 0 || reps < 1 || reps > MAX_REPS_FOR_ESTIMATE) return undefined;
  return reps === 1 ? weightKg : weightKg * (1 + reps / 30);
}

// On an assisted machine the weight helps the athlete, so it is no load and more of it is no gain.
const isAssisted = (name: string): boolean => /assist/i.test(name);

/** Weight × reps, without warm-up sets. */
export function volumeKg(exercises: readonly WorkoutExercise[]): number {
  let total = 0;
  for (const { name, sets } of exercises) {
    if (isAssisted(name)) continue;
    for (const { warmup, weightKg = 0, reps = 0 } of sets) if (!warmup) total += weightKg * reps;
  }
  return total;
}

/**
 * Raises `bests` to what the exercise's sets reach, and says whether any of them counted. Warm-ups, blank sets and
 * failed attempts (0 reps) do not.
 */
export function raiseBests(bests: SetBests, { name, sets }: WorkoutExercise): boolean {
  const assisted = isAssisted(name);
  let counted = false;
  for (const set of sets) {
    const { reps = 0, seconds = 0, distanceM = 0 } = set;
    const weightKg = assisted ? 0 : (set.weightKg ?? 0);
    const done = reps > 0 || seconds > 0 || distanceM > 0 || (set.reps === undefined && weightKg > 0);
    if (set.warmup || !done) continue;
    counted = true;
    const estimate = estimateOneRepMax(weightKg, reps) ?? 0;
    if (weightKg > (bests.weightKg ?? 0)) bests.weightKg = weightKg;
    if (estimate > (bests.estimatedMaxKg ?? 0)) bests.estimatedMaxKg = estimate;
    if (weightKg === 0 && reps > (bests.reps ?? 0)) bests.reps = reps;
    if (distanceM === 0 && seconds > (bests.seconds ?? 0)) bests.seconds = seconds;
    if (distanceM > (bests.distanceM ?? 0)) bests.distanceM = distanceM;
  }
  return counted;
}
