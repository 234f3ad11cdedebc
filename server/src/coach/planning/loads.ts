import type { CoachMemory, SharedLogs } from '@athlete/core/api/coachPlan';
import type { LocalDate } from '@athlete/core/calendar';
import { exerciseKey, findExercise } from '@athlete/core/exercises/names';
import type { Equipment } from '@athlete/core/exercises/traits';
import { estimateOneRepMax } from '@athlete/core/progress/strength';
import { KILOGRAMS_PER, weightIn, type MassUnit } from '@athlete/core/units';

/** The working sets at the top weight, the last time that a lift was done. */
export interface LastLift {
  name: string;
  /** Absent for a lift that the athlete described. */
  date?: LocalDate;
  weightKg: number;
  reps: number[];
  /** Sessions in a row at this weight with no more reps than the first of them. */
  stalledFor: number;
}

const sum = (values: number[]): number => values.reduce((total, value) => total + value, 0);

/** By `exerciseKey`, the most recent last. */
export function lastLifts(logs: SharedLogs | undefined, memory: CoachMemory): Map<string, LastLift> {
  const lifts = new Map<string, LastLift>();
  for (const { name, weightKg, reps } of memory.lifts ?? []) {
    lifts.set(exerciseKey(name), { name, weightKg, reps: [reps], stalledFor: 0 });
  }
  for (const { date, exercises } of (logs?.workouts ?? []).toSorted((a, b) => a.date.localeCompare(b.date))) {
    for (const { name, sets } of exercises) {
      const working = sets.filter(({ warmup, reps }) => !warmup && reps);
      if (working.length === 0) continue;
      const weightKg = Math.max(...working.map((set) => set.weightKg ?? 0));
      const reps = working.filter((set) => (set.weightKg ?? 0) === weightKg).map((set) => set.reps ?? 0);
      const key = exerciseKey(name);
      const before = lifts.get(key);
      const stalled =
        before?.date !== undefined && before.weightKg === weightKg && sum(reps) <= sum(before.reps);
      lifts.delete(key);
      lifts.set(key, {
        name: findExercise(name)?.name ?? name,
        date,
        weightKg,
        reps,
        stalledFor: stalled ? before.stalledFor + 1 : 0,
      });
    }
  }
  return lifts;
}

/** The usual gap between one weight and the next, in the athlete's unit. */
function stepAt(weight: number, unit: MassUnit, implement?: Equipment): number {
  if (unit === 'lb') return implement === 'dumbbell' && weight < 20 ? 2.5 : 5;
  if (implement === 'kettlebell') return 4;
  if (implement === 'dumbbell') return weight < 10 ? 1 : weight % 2.5 === 0 && weight % 2 !== 0 ? 2.5 : 2;
  return 2.5;
}

const toKg = (weight: number, unit: MassUnit): number => Math.round(weight * KILOGRAMS_PER[unit] * 1e4) / 1e4;

/** The nearest weight that plates or a rack can make. */
export function loadable(weightKg: number, unit: MassUnit, implement?: Equipment): number {
  const weight = weightIn(weightKg, unit);
  const step = stepAt(weight, unit, implement);
  const lightest =
    implement === 'barbell' ? Math.min(unit === 'kg' ? 20 : 45, Math.ceil(weight / step) * step) : step;
  return toKg(Math.max(lightest, Math.round(weight / step) * step), unit);
}

/** One loadable step up, or more where one would be under 2%. */
export function nextWeight(weightKg: number, unit: MassUnit, implement?: Equipment): number {
  const weight = weightIn(loadable(weightKg, unit, implement), unit);
  const step = stepAt(weight, unit, implement);
  return toKg(weight + step * Math.max(1, Math.ceil((weight * 0.02) / step)), unit);
}

export interface Target {
  /** 0 for body weight alone. */
  weightKg: number;
  reps: number;
  move: 'heavier' | 'more_reps' | 'reset';
}

const STALLED_SESSIONS = 3;

/** Reps climb to the top of their range on every set, then the weight goes up and they start again. */
export function nextTarget(last: LastLift, unit: MassUnit, afterBreak: boolean): Target {
  const implement = findExercise(last.name)?.equipment[0];
  const [fewest, most] = [Math.min(...last.reps), Math.max(...last.reps)];
  if (last.weightKg === 0) return { weightKg: 0, reps: afterBreak ? fewest : fewest + 1, move: 'more_reps' };
  if (most <= 2) {
    const weightKg = loadable((estimateOneRepMax(last.weightKg, most) ?? 0) * 0.8, unit, implement);
    return { weightKg, reps: 5, move: 'reset' };
  }
  const [low, high] = most <= 5 ? [5, 5] : most <= 7 ? [6, 7] : [8, 12];
  if (afterBreak || (last.stalledFor >= STALLED_SESSIONS - 1 && fewest < low && most <= low)) {
    return { weightKg: loadable(last.weightKg * 0.9, unit, implement), reps: most, move: 'reset' };
  }
  if (fewest >= high)
    return { weightKg: nextWeight(last.weightKg, unit, implement), reps: low, move: 'heavier' };
  return { weightKg: loadable(last.weightKg, unit, implement), reps: fewest + 1, move: 'more_reps' };
}

/** The same effort as a target of more reps, in sets of five. */
export function inFives(target: Target, unit: MassUnit, implement?: Equipment): Target {
  const maxAt = (reps: number): number => estimateOneRepMax(target.weightKg, reps) ?? target.weightKg;
  const weightKg = (target.weightKg * maxAt(Math.min(target.reps, 10))) / maxAt(5);
  return { ...target, weightKg: loadable(weightKg, unit, implement), reps: 5 };
}
