import fc from 'fast-check';
import type { RunEntry, WorkoutEntry } from '../src/api/training';
import type { WorkoutExercise } from '../src/api/workouts';
import { shiftDate } from '../src/calendar';
import { paceSecPerKm } from '../src/units';

let made = 0;
const nextId = () => `00000000-0000-4000-8000-${String(++made).padStart(12, '0')}`;

export function workoutOn(date: string, exercises: WorkoutExercise[] = [], startedAt?: string): WorkoutEntry {
  return { id: nextId(), date, startedAt, title: 'Workout', type: 'strength', durationMin: 45, exercises };
}

export function runOn(
  date: string,
  distanceM = 5_000,
  movingSec = 1_500,
  more: Partial<RunEntry> = {},
): RunEntry {
  const startedAt = more.startedAt ?? `${date}T07:00:00Z`;
  return {
    id: nextId(),
    date,
    startedAt,
    endedAt: new Date(Date.parse(startedAt) + movingSec * 1_000).toISOString(),
    source: 'manual',
    distanceM,
    movingSec,
    avgPaceSecPerKm: paceSecPerKm(distanceM, movingSec),
    bestEfforts: [],
    hasRoute: false,
    ...more,
  };
}

export const anyDate = (from: string, days: number) => fc.nat(days).map((day) => shiftDate(from, day));

const anySet = fc.record(
  { reps: fc.nat(20), weightKg: fc.nat(80).map((n) => n * 2.5), seconds: fc.nat(90), warmup: fc.boolean() },
  { requiredKeys: [] },
);
const anyExercise = fc.record({
  name: fc.constantFrom('Bench Press', 'bench ', 'Plank', 'Tyre flip'),
  sets: fc.array(anySet, { maxLength: 4 }),
});

/** Entries from September 2026 to March 2027, which holds a week 53 and clock changes. */
export const anyHistory = fc.record({
  workouts: fc.array(
    fc
      .tuple(anyDate('2026-09-01', 200), fc.array(anyExercise, { maxLength: 3 }))
      .map(([date, exercises]) => workoutOn(date, exercises)),
    { maxLength: 25, size: 'max' },
  ),
  runs: fc.array(
    fc
      .tuple(anyDate('2026-09-01', 200), fc.nat(45_000), fc.nat(15_000))
      .map(([date, distanceM, movingSec]) => runOn(date, distanceM, movingSec)),
    { maxLength: 25, size: 'max' },
  ),
});
