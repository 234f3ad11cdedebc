import type { Fix, RunContent } from '@athlete/core/api/runs';
import type { WorkoutContent } from '@athlete/core/api/workouts';
import { METRES_PER_DEGREE } from '@athlete/core/track/geo';

export const START_MS = Date.parse('2026-06-15T07:00:00Z');

export function aWorkout(changes: Partial<WorkoutContent> = {}): WorkoutContent {
  const exercises = [{ name: 'Bench Press', sets: [{ reps: 10, weightKg: 60 }] }];
  return { date: '2026-06-15', title: 'Push', type: 'strength', durationMin: 45, exercises, ...changes };
}

/** 25 minutes long, with neither a route nor totals. */
export function aRun(changes: Partial<RunContent> = {}): RunContent {
  const [startedAt, endedAt] = [
    new Date(START_MS).toISOString(),
    new Date(START_MS + 1_500_000).toISOString(),
  ];
  return { date: '2026-06-15', startedAt, endedAt, source: 'gps', ...changes };
}

/** Due north with a fix a second, at 5:00 /km unless told otherwise. */
export function steadyRoute(seconds: number, startMs = START_MS, metresPerSec = 10 / 3): Fix[] {
  return Array.from({ length: seconds + 1 }, (_, second) => ({
    lat: 48 + (second * metresPerSec) / METRES_PER_DEGREE,
    lng: 2.35,
    t: startMs + second * 1_000,
    acc: 5,
  }));
}
