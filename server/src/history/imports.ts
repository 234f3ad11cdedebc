import { randomUUID } from 'node:crypto';
import { setImmediate, setTimeout } from 'node:timers/promises';
import type { Page } from '@athlete/core/api/envelope';
import type { ImportRecord } from '@athlete/core/api/history';
import { toInstant } from '../db/instants';
import type { Db } from '../db/tables';
import { conflict, notFound } from '../http/errors';
import { decodeCursor, numberAndId, toPage } from '../http/paging';
import type { Services } from '../services';
import { changeTraining, takeRevisions } from '../training/revisions';

/** A running import that shows no sign of life for this long has lost its process. */
const ABANDONED_AFTER_MS = 20_000;
const TURN = { checkEveryMs: 200, checks: 1_500 };
const UNDONE_PER_BATCH = 50;
const IMPORTS_PER_PAGE = 100;

/** An athlete's imports take turns, so that each sees what the one before it added. */
export async function beginImport(services: Services, userId: string, fileName: string): Promise<string> {
  const { db, now } = services;
  const id = randomUUID();
  for (let check = 0; check < TURN.checks; check++) {
    await undoAbandonedImports(services, userId);
    const { numInsertedOrUpdatedRows } = await db
      .insertInto('imports')
      .values({ id, userId, fileName, status: 'running', createdAt: now(), seenAt: now() })
      .onConflict((conflict) => conflict.doNothing())
      .executeTakeFirstOrThrow();
    if (numInsertedOrUpdatedRows) return id;
    await setTimeout(TURN.checkEveryMs);
  }
  throw conflict('Another import is still running. Try again when it has finished.');
}

/** Turns some of an import's entries into tombstones. False when none is left. */
function undoBatch({ db, now }: Services, userId: string, importId: string): Promise<boolean> {
  return changeTraining(db, userId, async (trx) => {
    const entries = await trx
      .selectFrom('trainingEntries')
      .select('id')
      .where('importId', '=', importId)
      .limit(UNDONE_PER_BATCH)
      .execute();
    if (entries.length === 0) return false;
    const ids = entries.map(({ id }) => id);
    const firstRev = await takeRevisions(trx, userId, ids.length);
    for (const [index, id] of ids.entries()) {
      await trx
        .updateTable('trainingEntries')
        .set({
          rev: firstRev + index,
          changedAt: now(),
          date: null,
          record: null,
          importId: null,
          origin: null,
        })
        .where('userId', '=', userId)
        .where('id', '=', id)
        .execute();
    }
    await trx.deleteFrom('runRoutes').where('userId', '=', userId).where('runId', 'in', ids).execute();
    return true;
  });
}

/** Safe to cut short: the import stays marked, and `undoAbandonedImports` finishes the work. */
export async function undoImport(services: Services, userId: string, id: string): Promise<void> {
  const { db } = services;
  const marked = await db
    .updateTable('imports')
    .set({ status: 'undoing' })
    .where('id', '=', id)
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow();
  if (!marked.numUpdatedRows) throw notFound('import');
  await finishUndo(services, userId, id);
}

async function finishUndo(services: Services, userId: string, id: string): Promise<void> {
  while (await undoBatch(services, userId, id)) await setImmediate();
  await services.db.deleteFrom('imports').where('id', '=', id).execute();
}

export async function undoAbandonedImports(services: Services, userId?: string): Promise<void> {
  const { db, now } = services;
  const abandoned = await db
    .updateTable('imports')
    .set({ status: 'undoing' })
    .where((eb) =>
      eb.or([
        eb('status', '=', 'undoing'),
        eb.and([eb('status', '=', 'running'), eb('seenAt', '<', now() - ABANDONED_AFTER_MS)]),
      ]),
    )
    .$if(userId !== undefined, (query) => query.where('userId', '=', userId ?? ''))
    .returning(['id', 'userId'])
    .execute();
  for (const row of abandoned) await finishUndo(services, row.userId, row.id);
}

/** The imports that can be undone, and the one that is running. */
export async function listImports(
  db: Db,
  userId: string,
  cursor: string | undefined,
): Promise<Page<ImportRecord>> {
  const after = decodeCursor(cursor, numberAndId);
  let query = db
    .selectFrom('imports')
    .select(['id', 'fileName', 'status', 'progress', 'workouts', 'sets', 'runs', 'createdAt'])
    .where('userId', '=', userId)
    .where('status', '!=', 'undoing')
    .where((eb) => eb.or([eb('status', '=', 'running'), eb('workouts', '>', 0), eb('runs', '>', 0)]))
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(IMPORTS_PER_PAGE + 1)
    .$narrowType<{ status: ImportRecord['status'] }>();
  if (after) query = query.where((eb) => eb(eb.refTuple('createdAt', 'id'), '<', eb.tuple(...after)));
  return toPage(
    await query.execute(),
    IMPORTS_PER_PAGE,
    (row) => [row.createdAt, row.id],
    (row) => ({ ...row, createdAt: toInstant(row.createdAt) }),
  );
}
