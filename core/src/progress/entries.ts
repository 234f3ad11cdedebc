import type { RunSummary } from '../api/runs';
import type { Workout } from '../api/workouts';
import type { LocalDate } from '../calendar';

/** As much of a workout and a run as progress needs, so that drafts and database rows both fit. */
export type CountedWorkout = Pick<Workout, 'id' | 'date' | 'startedAt' | 'durationMin' | 'exercises'>;
export type CountedRun = Pick<RunSummary, 'id' | 'date' | 'startedAt' | 'distanceM' | 'movingSec'>;

export interface CountedHistory {
  workouts: readonly CountedWorkout[];
  runs: readonly CountedRun[];
}

export interface Dated {
  id: string;
  date: LocalDate;
  startedAt?: string;
  createdAt?: string;
}

const compareText = (a: string, b: string): number => (a < b ? -1 : a > b ? 1 : 0);

// A workout with no time of day goes by when the server stored it, and until then is the latest of its date.
function startOf({ startedAt, createdAt }: Dated): number {
  const instant = startedAt ?? createdAt;
  return instant === undefined ? Number.MAX_SAFE_INTEGER : Date.parse(instant);
}

/** The id breaks ties, so that every phone and the server agree whatever order they hold entries in. */
export function oldestFirst(a: Dated, b: Dated): number {
  return compareText(a.date, b.date) || startOf(a) - startOf(b) || compareText(a.id, b.id);
}
