import type { EntryKind } from '@athlete/core/api/training';

export interface TrainingEntriesTable {
  userId: string;
  id: string;
  kind: EntryKind;
  rev: number;
  changedAt: number;
  /** Null in a tombstone, like `record`. */
  date: string | null;
  importId: string | null;
  /** What identified an imported workout in the app that it came from. */
  origin: string | null;
  /** The workout or run summary as JSON, less its id and revision. */
  record: string | null;
}

export interface TrainingTables {
  trainingRevisions: { userId: string; rev: number };
  trainingEntries: TrainingEntriesTable;
  /** `deletedAt` is set while a deleted run's route is kept for Undo. */
  runRoutes: { userId: string; runId: string; deletedAt: number | null; fixes: Buffer };
}
