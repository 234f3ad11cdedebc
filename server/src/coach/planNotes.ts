import type { NewPlanNote, PlanNote } from '@athlete/core/api/coach';
import type { Page } from '@athlete/core/api/envelope';
import { PAGE_SIZE } from '@athlete/core/api/limits';
import { toInstant } from '../db/instants';
import type { Db } from '../db/tables';
import type { PlanNotesTable } from '../db/tables/coach';
import { lock, transaction } from '../db/transaction';
import { conflict } from '../http/errors';
import { decodeCursor, toPage } from '../http/paging';
import type { Services } from '../services';
import { parsePlan, positionCursor } from './exchanges';

/** The phone keeps every note for use offline. */
export const MAX_PLAN_NOTES = 500;

function toNote({ id, userId, text, plan, createdAt }: PlanNotesTable): PlanNote {
  return { id, userId, text, plan: parsePlan(plan), createdAt: toInstant(createdAt) };
}

export async function findPlanNote(db: Db, userId: string, id: string): Promise<PlanNote | undefined> {
  const row = await db
    .selectFrom('planNotes')
    .selectAll()
    .where('userId', '=', userId)
    .where('id', '=', id)
    .executeTakeFirst();
  return row && toNote(row);
}

export async function listPlanNotes(
  db: Db,
  userId: string,
  cursor?: string,
  size = PAGE_SIZE,
): Promise<Page<PlanNote>> {
  const [before] = decodeCursor(cursor, positionCursor) ?? [];
  const query = db
    .selectFrom('planNotes')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('position', 'desc')
    .limit(size + 1);
  const rows = await (before === undefined ? query : query.where('position', '<', before)).execute();
  return toPage(rows, size, (row) => [row.position], toNote);
}

export function savePlanNote(
  { db, now }: Services,
  userId: string,
  { id, text, plan }: NewPlanNote,
): Promise<PlanNote> {
  return transaction(db, async (trx) => {
    await lock(trx, `planNotes:${userId}`);
    const saved = await findPlanNote(trx, userId, id);
    if (saved) return saved;

    const { count, last } = await trx
      .selectFrom('planNotes')
      .select(({ fn }) => [fn.countAll<number>().as('count'), fn.max<number | null>('position').as('last')])
      .where('userId', '=', userId)
      .executeTakeFirstOrThrow();
    if (count >= MAX_PLAN_NOTES) {
      throw conflict(
        `You can keep ${MAX_PLAN_NOTES} plan notes. Delete one to save another.`,
        'too_many_notes',
      );
    }
    const row = {
      userId,
      id,
      position: (last ?? 0) + 1,
      text,
      plan: plan ? JSON.stringify(plan) : null,
      createdAt: now(),
    };
    await trx.insertInto('planNotes').values(row).execute();
    return toNote(row);
  });
}

export async function deletePlanNote(db: Db, userId: string, id: string): Promise<void> {
  await db.deleteFrom('planNotes').where('userId', '=', userId).where('id', '=', id).execute();
}
