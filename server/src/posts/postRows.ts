import type { Post } from '@athlete/core/api/posts';
import type { SelectQueryBuilder } from 'kysely';
import { toInstant } from '../db/instants';
import { prepared } from '../db/prepared';
import type { Db, Tables } from '../db/tables';
import { notFound } from '../http/errors';
import { MEDIA_COLUMNS, toMedia, type MediaRow } from '../media/addresses';
import { PERSON_COLUMNS, toPerson, type PersonRow } from '../people/persons';
import { canSeePost } from '../people/visibility';

export interface PostRow
  extends PersonRow, MediaRow, Pick<Post, 'id' | 'authorId' | 'caption' | 'likeCount' | 'commentCount'> {
  mediaId: string;
  likedAt: number | null;
  createdAt: number;
}

export type PostQuery = SelectQueryBuilder<Tables, 'posts' | 'users' | 'media', PostRow>;

/** The posts that a viewer may see, with all that a card shows. */
export function visiblePosts(db: Db, viewerId: string): PostQuery {
  return db
    .selectFrom('posts')
    .innerJoin('users', 'users.id', 'posts.authorId')
    .innerJoin('media', 'media.id', 'posts.mediaId')
    .select(['posts.id', 'authorId', 'caption', 'likeCount', 'commentCount', 'posts.createdAt'])
    .select([...PERSON_COLUMNS, ...MEDIA_COLUMNS, 'media.id as mediaId'])
    .select((eb) =>
      eb
        .selectFrom('likes')
        .select('likes.createdAt')
        .where('likes.userId', '=', viewerId)
        .whereRef('likes.postId', '=', 'posts.id')
        .as('likedAt'),
    )
    .where(canSeePost(viewerId));
}

export function toPost(row: PostRow): Post {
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
