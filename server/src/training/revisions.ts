import { prepared } from '../db/prepared';
import type { Db } from '../db/tables';
import { lock, transaction } from '../db/transaction';

const addRevisions = prepared((db, { userId, count }: { userId: string; count: number }) =>
  db
    .insertInto('trainingRevisions')
    .values({ userId, rev: count })
    .onConflict((conflict) =>
      conflict
        .column('userId')
        .doUpdateSet((eb) => ({ rev: eb('trainingRevisions.rev', '+', eb.ref('excluded.rev')) })),
    )
    .returning('rev'),
);

const selectRevision = prepared((db, { userId }: { userId: string }) =>
  db.selectFrom('trainingRevisions').select('rev').where('userId', '=', userId),
);

/** One athlete's changes take turns, so they commit in the order of their revisions and no cursor skips one. */
export function changeTraining<Result>(
  db: Db,
  userId: string,
  work: (trx: Db) => Promise<Result>,
): Promise<Result> {
  return transaction(db, async (trx) => {
    await lock(trx, `training:${userId}`);
    return work(trx);
  });
}

/** The first of `count` new revisions. Call it inside `changeTraining`. */
export async function takeRevisions(trx: Db, userId: string, count = 1): Promise<number> {
  const [taken] = await addRevisions(trx, { userId, count });
  return (taken?.rev ?? count) - count + 1;
}

/** Rises with every save, deletion, import and undo. */
export async function currentRevision(db: Db, userId: string): Promise<number> {
  return (await selectRevision(db, { userId }))[0]?.rev ?? 0;
}
