import type { NewPost, Post } from '@athlete/core/api/posts';
import { inBatches } from '../db/batches';
import type { Db } from '../db/tables';
import type { PostsTable } from '../db/tables/posts';
import { transaction } from '../db/transaction';
import { conflict, forbidden } from '../http/errors';
import { claimUpload, releaseUpload } from '../media/uploads';
import { actAs, lockRecords } from '../people/persons';
import { isPublished } from '../people/visibility';
import type { Services } from '../services';
import { readPost } from './postRows';

async function countPosts(trx: Db, authorId: string, step: number): Promise<void> {
  await trx
    .updateTable('users')
    .set((eb) => ({ postCount: eb('postCount', '+', step) }))
    .where('id', '=', authorId)
    .execute();
}

async function authorOf(trx: Db, postId: string): Promise<string | undefined> {
  return (await trx.selectFrom('posts').select('authorId').where('id', '=', postId).executeTakeFirst())
    ?.authorId;
}

/** Sending the same id again gives the post that the first request made. */
export function publishPost(
  { db, now }: Pick<Services, 'db' | 'now'>,
  authorId: string,
  { id, mediaUrl, caption }: NewPost,
): Promise<Post> {
  return transaction(db, async (trx) => {
    await actAs(trx, authorId, id);
    const earlierAuthor = await authorOf(trx, id);
    if (earlierAuthor && earlierAuthor !== authorId) throw conflict('Another post has this id.');
    if (!earlierAuthor) {
      const mediaId = await claimUpload(trx, authorId, 'mediaUrl', mediaUrl);
      const newest = await trx
        .selectFrom('posts')
        .select('createdAt')
        .where(isPublished)
        .orderBy('createdAt', 'desc')
        .limit(1)
        .executeTakeFirst();
      // A new post lands above every page already sent, even within a millisecond or after a clock change.
      const createdAt = Math.max(now(), (newest?.createdAt ?? 0) + 1);
      await trx
        .insertInto('posts')
        .values({ id, authorId, mediaId, caption, status: 'published', createdAt })
        .execute();
      await countPosts(trx, authorId, 1);
    }
    return readPost(trx, authorId, id);
  });
}

export function editCaption(db: Db, userId: string, id: string, caption: string): Promise<Post> {
  return transaction(db, async (trx) => {
    await actAs(trx, userId, id);
    const post = await readPost(trx, userId, id);
    if (post.authorId !== userId) throw forbidden('Only its author can edit a post.');
    await trx.updateTable('posts').set({ caption }).where('id', '=', id).execute();
    return { ...post, caption };
  });
}

/** Nothing comes back from `deleted`. The caller holds the post's lock. */
export async function setPostStatus(trx: Db, id: string, status: PostsTable['status']): Promise<void> {
  const post = await trx
    .selectFrom('posts')
    .select(['status', 'authorId', 'mediaId'])
    .where('id', '=', id)
    .executeTakeFirst();
  if (!post || post.status === status || post.status === 'deleted') return;
  const { numUpdatedRows } = await trx
    .updateTable('posts')
    // The emptied row stays, so that a late replay of its request cannot publish it again.
    .set(status === 'deleted' ? { status, caption: '' } : { status })
    .where('id', '=', id)
    .where('status', '=', post.status)
    .executeTakeFirstOrThrow();
  if (numUpdatedRows === 0n) return;
  await countPosts(trx, post.authorId, Number(status === 'published') - Number(post.status === 'published'));
  if (status === 'deleted') await releaseUpload(trx, post.mediaId);
}

export function deletePost(db: Db, userId: string, id: string): Promise<void> {
  return transaction(db, async (trx) => {
    await actAs(trx, userId, id);
    if ((await authorOf(trx, id)) === userId) return setPostStatus(trx, id, 'deleted');
    await readPost(trx, userId, id);
    throw forbidden('Only its author can delete a post.');
  });
}

/** Their likes and comments go with them. */
export function purgePosts(db: Db, authorId: string): Promise<void> {
  return inBatches(
    db,
    (trx) => trx.selectFrom('posts').select('id').where('authorId', '=', authorId),
    async (trx, { id }) => {
      await lockRecords(trx, id);
      await trx.deleteFrom('posts').where('id', '=', id).execute();
    },
  );
}
