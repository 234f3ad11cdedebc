import type { RunEntry, WorkoutEntry } from '@athlete/core/api/training';
import { oldestFirst, type Dated } from '@athlete/core/progress/entries';
import { latestEdit, type Obstacle, type Queued, type Version } from './records';

export type SyncState = 'synced' | 'waiting' | Obstacle['type'];

/** An entry that cannot sync until the athlete chooses between this phone's version and the server's. */
export interface SyncProblem {
  id: string;
  obstacle: Obstacle;
  mine: Version;
  theirs: Version | undefined;
}

/** What screens read. Every part keeps its reference until it changes. */
export interface TrainingView {
  /** Newest first, with what has not synced. */
  workouts: readonly WorkoutEntry[];
  runs: readonly RunEntry[];
  unsynced: ReadonlyMap<string, SyncState>;
  problems: readonly SyncProblem[];
  /** False until this phone has pulled the whole history for the first time. */
  pulledOnce: boolean;
}

export const EMPTY_VIEW: TrainingView = {
  workouts: [],
  runs: [],
  unsynced: new Map(),
  problems: [],
  pulledOnce: false,
};

function replaceEntries<Entry extends Dated>(
  entries: readonly Entry[],
  changed: ReadonlyMap<string, unknown>,
  replacements: Entry[],
): readonly Entry[] {
  const kept = entries.filter((entry) => !changed.has(entry.id));
  const next = kept.concat(replacements).sort((a, b) => oldestFirst(b, a));
  const same = next.length === entries.length && next.every((entry, index) => entry === entries[index]);
  return same ? entries : next;
}

export function withEntries(
  view: TrainingView,
  changed: ReadonlyMap<string, Version | undefined>,
): TrainingView {
  const workouts: WorkoutEntry[] = [];
  const runs: RunEntry[] = [];
  for (const version of changed.values()) {
    if (version?.kind === 'workout' && version.record) workouts.push(version.record);
    if (version?.kind === 'run' && version.record) runs.push(version.record);
  }
  return {
    ...view,
    workouts: replaceEntries(view.workouts, changed, workouts),
    runs: replaceEntries(view.runs, changed, runs),
  };
}

export function withQueue(
  view: TrainingView,
  queue: Queued[],
  synced: ReadonlyMap<string, Version>,
): TrainingView {
  const problems = queue.flatMap(({ obstacle, ...item }) =>
    obstacle ? [{ id: item.id, obstacle, mine: latestEdit(item), theirs: synced.get(item.id) }] : [],
  );
  return {
    ...view,
    unsynced: new Map(queue.map((item) => [item.id, item.obstacle?.type ?? 'waiting'])),
    problems: problems.length > 0 ? problems : EMPTY_VIEW.problems,
  };
}
