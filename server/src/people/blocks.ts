import type { Page } from '@athlete/core/api/envelope';
import { PAGE_SIZE } from '@athlete/core/api/limits';
import type { Person } from '@athlete/core/api/people';
import type { Db } from '../db/tables';
import { transaction } from '../db/transaction';
import { invalid } from '../http/errors';
import { decodeCursor, numberAndId, toPage } from '../http/paging';
import type { Services } from '../services';
import { removeFollow } from './follows';
import { actAs, PERSON_COLUMNS, toPerson } from './persons';
import { readProfile } from './profiles';
import { canSeeUser, GUEST } from './visibility';

export function block({ db, now }: Services, blockerId: string, blockedId: string): Promise<void> {
  if (blockerId === blockedId) throw invalid('id', 'You cannot block yourself.');
  return transaction(db, async (trx) => {
    await actAs(trx, blockerId, blockedId);
    // As a guest, so that an athlete can block someone who blocked them first.
    await readProfile(trx, GUEST, blockedId);
    await trx
      .insertInto('blocks')
      .values({ blockerId, blockedId, createdAt: now() })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    await removeFollow(trx, { followerId: blockerId, followeeId: blockedId });
    await removeFollow(trx, { followerId: blockedId, followeeId: blockerId });
  });
}

export async function unblock(db: Db, blockerId: string, blockedId: string): Promise<void> {
  await db
    .deleteFrom('blocks')
    .where('blockerId', '=', blockerId)
    .where('blockedId', '=', blockedId)
    .execute();
}

/** The most recently blocked come first. */
export async function listBlocked(db: Db, blockerId: string, cursor?: string): Promise<Page<Person>> {
  const [time, id] = decodeCursor(cursor, numberAndId) ?? [Number.MAX_SAFE_INTEGER, ''];
  const rows = await db
    .selectFrom('blocks')
    .innerJoin('users', 'users.id', 'blockedId')
    .select([...PERSON_COLUMNS, 'blockedId', 'blocks.createdAt'])
    .where('blockerId', '=', blockerId)
    .where(canSeeUser(GUEST))
    .where((eb) => eb(eb.refTuple('blocks.createdAt', 'blockedId'), '<', eb.tuple(time, id)))
    .orderBy('blocks.createdAt', 'desc')
    .orderBy('blockedId', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  return toPage(
    rows,
    PAGE_SIZE,
    (row) => [row.createdAt, row.blockedId],
    (row) => toPerson(row.blockedId, row),
  );
}

export async function purgeBlocks(db: Db, userId: string): Promise<void> {
  await db
    .deleteFrom('blocks')
    .where((eb) => eb('blockerId', '=', userId).or('blockedId', '=', userId))
    .execute();
}
