import { randomUUID } from 'node:crypto';
import { open } from 'node:fs/promises';
import { setImmediate } from 'node:timers/promises';
import type { Updateable } from 'kysely';
import type { Db, Tables } from '../db/tables';
import { conflict } from '../http/errors';
import type { Services } from '../services';
import { changeTraining, takeRevisions } from '../training/revisions';
import type { PlannedEntry } from './plan.worker';

/** A batch holds up other writers for a few milliseconds. */
const BATCH = { entries: 50, bytes: 500_000 };

export interface Destination {
  userId: string;
  importId: string;
}

/** It throws if the import was undone meanwhile, or its account purged. */
export async function updateRunningImport(
  db: Db,
  id: string,
  changes: Updateable<Tables['imports']>,
): Promise<void> {
  const { numUpdatedRows } = await db
    .updateTable('imports')
    .set(changes)
    .where('id', '=', id)
    .where('status', '=', 'running')
    .executeTakeFirstOrThrow();
  if (!numUpdatedRows) throw conflict('The import was stopped, and nothing was added.');
}

function inBatches(entries: PlannedEntry[]): PlannedEntry[][] {
  const batches: PlannedEntry[][] = [];
  let bytes = 0;
  for (const entry of entries) {
    const last = batches.at(-1);
    if (last && last.length < BATCH.entries && bytes < BATCH.bytes) last.push(entry);
    else {
      batches.push([entry]);
      bytes = 0;
    }
    bytes += entry.record.length + (entry.route?.length ?? 0);
  }
  return batches;
}

export async function writeEntries(
  { db, now }: Services,
  { userId, importId }: Destination,
  entries: PlannedEntry[],
  routesFile: string,
  onProgress: (share: number) => void,
): Promise<void> {
  const spool = await open(routesFile, 'a+');
  try {
    const batches = inBatches(entries);
    for (const [done, batch] of batches.entries()) {
      const rows = batch.map((entry) => ({ ...entry, id: randomUUID() }));
      const routes: Tables['runRoutes'][] = [];
      for (const { id, route } of rows) {
        if (!route) continue;
        const { buffer } = await spool.read(Buffer.alloc(route.length), 0, route.length, route.position);
        routes.push({ userId, runId: id, deletedAt: null, fixes: buffer });
      }
      await changeTraining(db, userId, async (trx) => {
        await updateRunningImport(trx, importId, { seenAt: now() });
        const firstRev = await takeRevisions(trx, userId, rows.length);
        const values = rows.map(({ route, ...row }, index) => ({
          ...row,
          userId,
          importId,
          rev: firstRev + index,
          changedAt: now(),
        }));
        await trx.insertInto('trainingEntries').values(values).execute();
        if (routes.length > 0) await trx.insertInto('runRoutes').values(routes).execute();
      });
      onProgress((done + 1) / batches.length);
      await setImmediate();
    }
  } finally {
    await spool.close();
  }
}
