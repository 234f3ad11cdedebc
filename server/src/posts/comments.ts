import type { Page } from '@athlete/core/api/envelope';
import { PAGE_SIZE } from '@athlete/core/api/limits';
import type { NewComment, PostComment } from '@athlete/core/api/posts';
import { sql, type SelectQueryBuilder } from 'kysely';
import { inBatches } from '../db/batches';
import { toInstant } from '../db/instants';
import { prepared } from '../db/prepared';
import type { Db, Tables } from '../db/tables';
import type { CommentsTable } from '../db/tables/posts';
import { transaction } from '../db/transaction';
import { conflict, forbidden, notFound } from '../http/errors';
import { decodeCursor, numberAndId, toPage } from '../http/paging';
import { actAs, lockRecords, PERSON_COLUMNS, toPerson, type PersonRow } from '../people/persons';
import { canSeeComment } from '../people/visibility';
import type { Services } from '../services';
import { addToCount } from './counts';
import { readPost } from './postRows';

type CommentRow = PersonRow & Omit<CommentsTable, 'status'>;

function visibleComments(
  db: Db,
  viewerId: string,
): SelectQueryBuilder<Tables, 'comments' | 'users', CommentRow> {
  return db
    .selectFrom('comments')
    .innerJoin('users', 'users.id', 'comments.authorId')
    .select(['comments.id', 'postId', 'authorId', 'text', 'comments.createdAt', ...PERSON_COLUMNS])
    .where(canSeeComment(viewerId));
}

function toComment(row: CommentRow): PostComment {
  const { id, postId, authorId, text } = row;
  return {
    id,
    postId,
    authorId,
    author: toPerson(authorId, row),
    text,
    status: 'visible',
    createdAt: toInstant(row.createdAt),
  };
}

export async function readComment(db: Db, viewerId: string, id: string): Promise<PostComment> {
  const row = await visibleComments(db, viewerId).where('comments.id', '=', id).executeTakeFirst();
  if (!row) throw notFound('comment');
  await readPost(db, viewerId, row.postId);
  return toComment(row);
}

const selectComments = prepared((db, after: { viewerId: string; postId: string; time: number; id: string }) =>
  visibleComments(db, after.viewerId)
    .where('postId', '=', after.postId)
    .where((eb) => eb(eb.refTuple('comments.createdAt', 'comments.id'), '>', eb.tuple(after.time, after.id)))
    .orderBy('comments.createdAt')
    .orderBy('comments.id')
    .limit(sql.lit(PAGE_SIZE + 1)),
);

/** Oldest first. */
export async function listComments(
  db: Db,
  viewerId: string,
  postId: string,
  cursor?: string,
): Promise<Page<PostComment>> {
  const [time, id] = decodeCursor(cursor, numberAndId) ?? [0, ''];
  await readPost(db, viewerId, postId);
  const rows = await selectComments(db, { viewerId, postId, time, id });
  return toPage(rows, PAGE_SIZE, (row) => [row.createdAt, row.id], toComment);
}

function findComment(trx: Db, id: string): Promise<CommentsTable | undefined> {
  return trx.selectFrom('comments').selectAll().where('id', '=', id).executeTakeFirst();
}

/** Sending the same id again gives the comment that the first request made. */
export function addComment(
  { db, now }: Pick<Services, 'db' | 'now'>,
  authorId: string,
  postId: string,
  { id, text }: NewComment,
): Promise<PostComment> {
  return transaction(db, async (trx) => {
    await actAs(trx, authorId, postId, id);
    await readPost(trx, authorId, postId);
    const earlier = await findComment(trx, id);
    if (earlier && (earlier.authorId !== authorId || earlier.postId !== postId))
      throw conflict('Another comment has this id.');
    if (!earlier) {
      const { latest } = await trx
        .selectFrom('comments')
        .select((eb) => eb.fn.max<number | null>('createdAt').as('latest'))
        .where('postId', '=', postId)
        .executeTakeFirstOrThrow();
      const createdAt = Math.max(now(), (latest ?? 0) + 1);
      await trx
        .insertInto('comments')
        .values({ id, postId, authorId, text, status: 'visible', createdAt })
        .execute();
      await addToCount(trx, postId, 'commentCount', 1);
    }
    return readComment(trx, authorId, id);
  });
}

/** Nothing comes back from `deleted`. The caller holds the comment's lock. */
export async function setCommentStatus(trx: Db, id: string, status: CommentsTable['status']): Promise<void> {
  const comment = await findComment(trx, id);
  if (!comment || comment.status === 'deleted') return;
  // The post's row first, as when a post is purged, so that the two cannot deadlock.
  await addToCount(
    trx,
    comment.postId,
    'commentCount',
    Number(status === 'visible') - Number(comment.status === 'visible'),
  );
  await trx
    .updateTable('comments')
    .set(status === 'deleted' ? { status, text: '' } : { status })
    .where('id', '=', id)
    .execute();
}

export function deleteComment(db: Db, userId: string, id: string): Promise<void> {
  return transaction(db, async (trx) => {
    await actAs(trx, userId, id);
    if ((await findComment(trx, id))?.authorId === userId) return setCommentStatus(trx, id, 'deleted');
    await readComment(trx, userId, id);
    throw forbidden('Only its author can delete a comment.');
  });
}

export function purgeComments(db: Db, authorId: string): Promise<void> {
  return inBatches(
    db,
    (trx) => trx.selectFrom('comments').select('id').where('authorId', '=', authorId),
    async (trx, { id }) => {
      await lockRecords(trx, id);
      await setCommentStatus(trx, id, 'deleted');
      await trx.deleteFrom('comments').where('id', '=', id).execute();
    },
  );
}
