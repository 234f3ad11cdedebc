import type { ExerciseTrend } from '../api/progress';
import { exerciseKey } from '../exercises/names';
import { oldestFirst, type CountedWorkout } from './entries';
import { raiseBests } from './strength';

/** `Point` is whatever a caller keeps a point as. */
export interface Trend<Point> {
  name: string;
  points: Point[];
}

/**
 * Each exercise's best sets, workout by workout, most often trained first. Spellings of one exercise share
 * a trend, which goes by the latest of them.
 */
export function exerciseTrends(workouts: readonly CountedWorkout[]): ExerciseTrend[] {
  return joinTrends(collectTrends(workouts));
}

/** In the order in which they began, with those that have no point yet. */
export function collectTrends(workouts: readonly CountedWorkout[]): ExerciseTrend[] {
  const byKey = new Map<string, ExerciseTrend>();
  for (const { id, date, exercises } of [...workouts].sort(oldestFirst)) {
    for (const exercise of exercises) {
      const { name } = exercise;
      const key = exerciseKey(name);
      const trend = byKey.get(key) ?? { name, points: [] };
      byKey.set(key, trend);
      trend.name = name;
      const last = trend.points.at(-1);
      const point = last?.workoutId === id ? last : { date, workoutId: id };
      if (raiseBests(point, exercise) && point !== last) trend.points.push(point);
    }
  }
  return [...byKey.values()];
}

/** Joins the trends of successive periods, oldest first, into one for each exercise. */
export function joinTrends<Point>(parts: readonly Trend<Point>[]): Trend<Point>[] {
  const byKey = new Map<string, Trend<Point>>();
  for (const { name, points } of parts) {
    const key = exerciseKey(name);
    const joined = byKey.get(key)?.points ?? [];
    for (const point of points) joined.push(point);
    byKey.set(key, { name, points: joined });
  }
  return [...byKey.values()]
    .filter(({ points }) => points.length > 0)
    .sort((a, b) => b.points.length - a.points.length);
}
