import type { Post } from '@athlete/core/api/posts';
import { sql, type SelectQueryBuilder } from 'kysely';
import { jsonArray } from '../db/engine';
import { toInstant } from '../db/instants';
import { prepared } from '../db/prepared';
import type { Db, Tables } from '../db/tables';
import { notFound } from '../http/errors';
import { MEDIA_COLUMNS, toMedia, type MediaRow } from '../media/addresses';
import { PERSON_COLUMNS, toPerson, type PersonRow } from '../people/persons';
import { canSeePost } from '../people/visibility';

interface PostRow
  extends PersonRow, MediaRow, Pick<Post, 'id' | 'authorId' | 'caption' | 'likeCount' | 'commentCount'> {
  mediaId: string;
  createdAt: number;
  likedAt: number | null;
}

/** A row's values as one text, which a driver hands over in half the time of seventeen columns. */
export interface PackedPost {
  packed: string;
}

export type PostQuery = SelectQueryBuilder<Tables, 'posts' | 'users' | 'media', PackedPost>;

const COLUMNS = [
  ...['posts.id', 'posts.authorId', 'posts.mediaId', 'posts.caption', 'posts.createdAt'],
  ...['posts.likeCount', 'posts.commentCount', ...PERSON_COLUMNS, ...MEDIA_COLUMNS],
];
const FIELDS = [...COLUMNS.map((column) => column.slice(column.indexOf('.') + 1)), 'likedAt'];

/** The posts that a viewer may see, with all that a card shows. */
export function visiblePosts(db: Db, viewerId: string): PostQuery {
  const likedAt = sql`(select "createdAt" from likes where "userId" = ${viewerId} and "postId" = posts.id)`;
  return db
    .selectFrom('posts')
    .innerJoin('users', 'users.id', 'posts.authorId')
    .innerJoin('media', 'media.id', 'posts.mediaId')
    .select(jsonArray(db, [...COLUMNS.map((column) => sql.ref(column)), likedAt]).as('packed'))
    .where(canSeePost(viewerId));
}

export function unpack({ packed }: PackedPost): PostRow {
  const values = JSON.parse(packed) as unknown[];
  const row: Record<string, unknown> = {};
  FIELDS.forEach((field, index) => (row[field] = values[index]));
  return row as unknown as PostRow;
}

export function toPost(post: PackedPost): Post {
  const row = unpack(post);
  return {
    id: row.id,
    authorId: row.authorId,
    author: toPerson(row.authorId, row),
    caption: row.caption,
    likeCount: row.likeCount,
    commentCount: row.commentCount,
    likedByMe: row.likedAt !== null,
    status: 'published',
    createdAt: toInstant(row.createdAt),
    ...toMedia(row.mediaId, row),
  };
}

const selectPost = prepared((db, { viewerId, id }: { viewerId: string; id: string }) =>
  visiblePosts(db, viewerId).where('posts.id', '=', id),
);

export async function readPost(db: Db, viewerId: string, id: string): Promise<Post> {
  const [row] = await selectPost(db, { viewerId, id });
  if (!row) throw notFound('post');
  return toPost(row);
}
