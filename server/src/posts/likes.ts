import type { LikeState } from '@athlete/core/api/posts';
import { inBatches } from '../db/batches';
import type { Db } from '../db/tables';
import { transaction } from '../db/transaction';
import { actAs } from '../people/persons';
import type { Services } from '../services';
import { addToCount } from './counts';
import { readPost } from './postRows';

async function removeLike(trx: Db, { userId, postId }: { userId: string; postId: string }): Promise<void> {
  const { numDeletedRows } = await trx
    .deleteFrom('likes')
    .where('userId', '=', userId)
    .where('postId', '=', postId)
    .executeTakeFirstOrThrow();
  await addToCount(trx, postId, 'likeCount', -Number(numDeletedRows));
}

export function setLike(
  { db, now }: Pick<Services, 'db' | 'now'>,
  userId: string,
  postId: string,
  likedByMe: boolean,
): Promise<LikeState> {
  return transaction(db, async (trx) => {
    await actAs(trx, userId, postId);
    const before = await readPost(trx, userId, postId);
    const step = Number(likedByMe) - Number(before.likedByMe);
    if (step < 0) await removeLike(trx, { userId, postId });
    if (step > 0) {
      await trx.insertInto('likes').values({ userId, postId, createdAt: now() }).execute();
      await addToCount(trx, postId, 'likeCount', 1);
    }
    return { likedByMe, likeCount: before.likeCount + step };
  });
}

export function purgeLikes(db: Db, userId: string): Promise<void> {
  return inBatches(
    db,
    (trx) => trx.selectFrom('likes').select(['userId', 'postId']).where('userId', '=', userId),
    removeLike,
  );
}
