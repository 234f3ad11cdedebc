import type { RunSummary } from '@athlete/core/api/runs';
import type { EntryKind } from '@athlete/core/api/training';
import type { Workout, WorkoutContent } from '@athlete/core/api/workouts';
import type { RunFacts } from '@athlete/core/runEdit';
import { toInstant } from '../db/instants';
import { prepared } from '../db/prepared';
import type { Db } from '../db/tables';
import type { TrainingEntriesTable } from '../db/tables/training';

export interface EntryKey {
  userId: string;
  id: string;
}

export interface Records {
  workout: Workout;
  run: RunSummary;
}

export function workoutJson(content: WorkoutContent, createdAt: string, now: number): string {
  return JSON.stringify({ ...content, createdAt, updatedAt: toInstant(now) });
}

export function runJson(facts: RunFacts): string {
  return JSON.stringify({ ...facts, status: 'saved' });
}

export function toRecord<Kind extends EntryKind>(row: {
  id: string;
  rev: number;
  record: string;
}): Records[Kind] {
  return Object.assign(JSON.parse(row.record) as Records[Kind], { id: row.id, rev: row.rev });
}

const selectEntry = prepared((db, { userId, id }: EntryKey) =>
  db.selectFrom('trainingEntries').selectAll().where('userId', '=', userId).where('id', '=', id),
);

export async function findEntry(db: Db, key: EntryKey): Promise<TrainingEntriesTable | undefined> {
  return (await selectEntry(db, key))[0];
}

/** An edit leaves an entry in the import that brought it. */
export const putEntry = prepared((db, row: Omit<TrainingEntriesTable, 'importId' | 'origin'>) => {
  const changes = { rev: row.rev, changedAt: row.changedAt, date: row.date, record: row.record };
  return db
    .insertInto('trainingEntries')
    .values({ userId: row.userId, id: row.id, kind: row.kind, ...changes })
    .onConflict((conflict) => conflict.columns(['userId', 'id']).doUpdateSet(changes));
});

const selectRoute = prepared((db, { userId, id }: EntryKey) =>
  db.selectFrom('runRoutes').select('fixes').where('userId', '=', userId).where('runId', '=', id),
);

export async function findPackedRoute(db: Db, key: EntryKey): Promise<Buffer | undefined> {
  return (await selectRoute(db, key))[0]?.fixes;
}
