import type { WorkoutContent } from '@athlete/core/api/workouts';
import { shiftDate } from '@athlete/core/calendar';
import { exerciseKey } from '@athlete/core/exercises/names';
import type { RunFacts } from '@athlete/core/runEdit';

const SAME_START_MS = 5 * 60_000;
const SAME_TOTAL = 0.02;

const isNear = (a: number, b: number): boolean => Math.abs(a - b) <= Math.max(a, b) * SAME_TOTAL;

/** Nobody runs twice at once. A run entered by hand has no true clock times, so its date and totals stand in. */
function isSameRun(a: RunFacts, b: RunFacts): boolean {
  if (a.source === 'manual' || b.source === 'manual') {
    return a.date === b.date && isNear(a.distanceM, b.distanceM) && isNear(a.movingSec, b.movingSec);
  }
  const [aStart, aEnd] = [Date.parse(a.startedAt), Date.parse(a.endedAt)];
  const [bStart, bEnd] = [Date.parse(b.startedAt), Date.parse(b.endedAt)];
  const overlapMs = Math.min(aEnd, bEnd) - Math.max(aStart, bStart);
  return overlapMs >= Math.min(aEnd - aStart, bEnd - bStart) / 2;
}

/** The same across apps, which name exercises and round pounds differently. */
function contentKey({ date, title, durationMin, exercises }: WorkoutContent): string {
  const sets = exercises.flatMap(({ name, sets }) =>
    sets.map(({ reps, weightKg, seconds }) =>
      [exerciseKey(name), reps || 0, Math.round(weightKg ?? 0), seconds || 0].join(),
    ),
  );
  return [date, ...(sets.length > 0 ? sets.sort() : [title, durationMin])].join('\n');
}

/** Values by key. One is not found by the source that added it. */
class Shelf<Value> {
  private readonly byKey = new Map<string, Map<symbol, Value[]>>();

  add(key: string, source: symbol, value: Value): void {
    const bySource = this.byKey.get(key) ?? new Map<symbol, Value[]>();
    const values = bySource.get(source) ?? [];
    values.push(value);
    this.byKey.set(key, bySource.set(source, values));
  }

  has(key: string, source: symbol, matches: (value: Value) => boolean = () => true): boolean {
    for (const [other, values] of this.byKey.get(key) ?? [])
      if (other !== source && values.some(matches)) return true;
    return false;
  }
}

/** The entries that the log has or is about to get. Two entries of one source never count as the same. */
export class KnownEntries {
  private readonly origins = new Shelf<null>();
  private readonly workoutStarts = new Shelf<number>();
  private readonly runs = new Shelf<RunFacts>();

  addWorkout(workout: WorkoutContent, origin: string | null | undefined, source: symbol): void {
    if (origin) this.origins.add(origin, source, null);
    this.workoutStarts.add(contentKey(workout), source, Date.parse(workout.startedAt ?? ''));
  }

  hasWorkout(workout: WorkoutContent, origin: string | undefined, source: symbol): boolean {
    if (origin && this.origins.has(origin, source)) return true;
    const startMs = Date.parse(workout.startedAt ?? '');
    // With either start unknown the difference is NaN, and the same sets on the same date are enough.
    return this.workoutStarts.has(
      contentKey(workout),
      source,
      (ms) => !(Math.abs(ms - startMs) > SAME_START_MS),
    );
  }

  addRun(run: RunFacts, source: symbol): void {
    this.runs.add(run.date, source, run);
  }

  /** It looks a day either way, as the run may have been dated in another time zone. */
  hasRun(run: RunFacts, source: symbol): boolean {
    return [0, -1, 1].some((days) =>
      this.runs.has(shiftDate(run.date, days), source, (other) => isSameRun(run, other)),
    );
  }
}
