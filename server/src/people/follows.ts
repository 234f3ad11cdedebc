import type { Profile } from '@athlete/core/api/people';
import { inBatches } from '../db/batches';
import type { Db } from '../db/tables';
import { transaction } from '../db/transaction';
import { invalid } from '../http/errors';
import type { Services } from '../services';
import { actAs } from './persons';
import { readProfile } from './profiles';

interface Follow {
  followerId: string;
  followeeId: string;
}

/** Counts move only by the rows that a statement really added or removed, so they cannot drift. */
async function countFollows(trx: Db, follows: Follow[], step: 1 | -1): Promise<void> {
  for (const { followerId, followeeId } of follows) {
    for (const [id, count] of [
      [followerId, 'followingCount'],
      [followeeId, 'followerCount'],
    ] as const) {
      await trx
        .updateTable('users')
        .set(count, (eb) => eb(count, '+', step))
        .where('id', '=', id)
        .execute();
    }
  }
}

export async function removeFollow(trx: Db, { followerId, followeeId }: Follow): Promise<void> {
  const removed = await trx
    .deleteFrom('follows')
    .where('followerId', '=', followerId)
    .where('followeeId', '=', followeeId)
    .returningAll()
    .execute();
  await countFollows(trx, removed, -1);
}

export function follow(
  { db, now }: Pick<Services, 'db' | 'now'>,
  followerId: string,
  followeeId: string,
): Promise<Profile> {
  if (followerId === followeeId) throw invalid('id', 'You cannot follow yourself.');
  return transaction(db, async (trx) => {
    await actAs(trx, followerId, followeeId);
    const profile = await readProfile(trx, followerId, followeeId);
    if (profile.followedByMe) return profile;
    await trx.insertInto('follows').values({ followerId, followeeId, createdAt: now() }).execute();
    await countFollows(trx, [{ followerId, followeeId }], 1);
    return { ...profile, followedByMe: true, followerCount: profile.followerCount + 1 };
  });
}

export function unfollow(db: Db, followerId: string, followeeId: string): Promise<Profile> {
  return transaction(db, async (trx) => {
    await actAs(trx, followerId, followeeId);
    await removeFollow(trx, { followerId, followeeId });
    return readProfile(trx, followerId, followeeId);
  });
}

export function purgeFollows(db: Db, userId: string): Promise<void> {
  return inBatches(
    db,
    (trx) =>
      trx
        .selectFrom('follows')
        .select(['followerId', 'followeeId'])
        .where((eb) => eb('followerId', '=', userId).or('followeeId', '=', userId)),
    removeFollow,
  );
}
