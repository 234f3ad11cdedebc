import type { Run, RunSummary } from '@athlete/core/api/runs';
import type {
  EntryKind,
  RunEntry,
  RunSave,
  Tombstone,
  TrainingChanges,
  WorkoutEntry,
  WorkoutSave,
} from '@athlete/core/api/training';
import type { Workout } from '@athlete/core/api/workouts';

/** One state of a workout or run. A null record is a deletion. */
export type Version =
  | { kind: 'workout'; record: (WorkoutEntry & { createdAt: string }) | null }
  | { kind: 'run'; record: RunEntry | null };

/** A change made on this phone. `withRoute` says that the server has yet to get the route on disk. */
export type Edit = Version & { withRoute: boolean };

export type Obstacle = { type: 'conflict' } | { type: 'rejected'; reason: string };

/** What the server has yet to accept for one record. */
export interface Queued {
  id: string;
  order: number;
  baseRev: number | null;
  /**
   * It may have reached the server with its reply lost, so it is repeated unchanged until answered.
   * Sending a newer edit in its place would make the phone conflict with itself.
   */
  first: Edit;
  /** The latest edit made since `first`. */
  next?: Edit;
  obstacle?: Obstacle;
}

export function latestEdit(queued: Queued): Edit {
  return queued.next ?? queued.first;
}

/** Each call rejects with an error that has the reply's `status`, or 0 when there was no reply. */
export interface TrainingServer {
  putWorkout(id: string, workout: WorkoutSave): Promise<Workout>;
  putRun(id: string, run: RunSave): Promise<RunSummary>;
  fetchRun(id: string): Promise<Run>;
  deleteRecord(kind: EntryKind, id: string, baseRev: number): Promise<Tombstone>;
  fetchChanges(cursor: string | undefined): Promise<TrainingChanges>;
}

export function statusOf(error: unknown): number | undefined {
  return (error as { status?: number } | undefined)?.status;
}
