import type { Page } from '@athlete/core/api/envelope';
import { PAGE_SIZE } from '@athlete/core/api/limits';
import type { Post } from '@athlete/core/api/posts';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { prepared } from '../db/prepared';
import type { Db } from '../db/tables';
import { decodeCursor, numberAndId, toPage } from '../http/paging';
import { isPublished } from '../people/visibility';
import { toPost, visiblePosts, type PostQuery, type PostRow } from './postRows';

/** A viewer, and the last post that they were sent. */
interface Position {
  viewerId: string;
  time: number;
  id: string;
}

function isOlder({ time, id }: Position): RawBuilder<SqlBool> {
  return sql`(posts."createdAt", posts.id) < (${time}, ${id})`;
}

function newestFirst(posts: PostQuery): PostQuery {
  return posts
    .orderBy('posts.createdAt', 'desc')
    .orderBy('posts.id', 'desc')
    .limit(sql.lit(PAGE_SIZE + 1));
}

const selectExplore = prepared((db, position: Position) =>
  newestFirst(visiblePosts(db, position.viewerId).where(isOlder(position))),
);

const selectByAuthor = prepared((db, position: Position & { authorId: string }) =>
  newestFirst(
    visiblePosts(db, position.viewerId).where('authorId', '=', position.authorId).where(isOlder(position)),
  ),
);

/**
 * The ids of a Following page, at one index look-up for each athlete followed, however many posts exist.
 * The page cannot reach back past the 21st author's newest post, nor past any author's 21st post.
 *
 * Blocking ends follows and deleting an account unpublishes its posts, so all of these are visible.
 */
function followingPage(position: Position): RawBuilder<string> {
  const pageSize = sql.lit(PAGE_SIZE);
  const timesOf = (author: string): RawBuilder<number> => sql`
    select "createdAt" from posts
    where "authorId" = ${sql.ref(author)} and ${isPublished} and ${isOlder(position)}
    order by "createdAt" desc limit 1`;
  return sql`(
    with authors as materialized (
      select id, (${timesOf('followed.id')}) as newest
      from (
        select "followeeId" as id from follows where "followerId" = ${position.viewerId}
        union all select ${position.viewerId}
      ) as followed
    ),
    cut as materialized (
      select coalesce(
        (select newest from authors where newest is not null order by newest desc limit 1 offset ${pageSize}), 0
      ) as time
    ),
    recent as materialized (select id from authors where newest >= (select time from cut)),
    reach as materialized (
      select max(time) as time from (
        select (${timesOf('recent.id')} offset ${pageSize}) as time from recent union all select time from cut
      ) as times
    )
    select posts.id from recent cross join posts
    where "authorId" = recent.id and ${isPublished} and ${isOlder(position)}
      and "createdAt" >= (select time from reach)
    order by "createdAt" desc, posts.id desc limit ${pageSize} + 1
  )`;
}

const selectFollowing = prepared((db, position: Position) =>
  newestFirst(visiblePosts(db, position.viewerId).where('posts.id', 'in', followingPage(position))),
);

function positionOf(viewerId: string, cursor: string | undefined): Position {
  const [time, id] = decodeCursor(cursor, numberAndId) ?? [Number.MAX_SAFE_INTEGER, ''];
  return { viewerId, time, id };
}

function toPostPage(rows: PostRow[]): Page<Post> {
  return toPage(rows, PAGE_SIZE, ({ createdAt, id }) => [createdAt, id], toPost);
}

export async function exploreFeed(db: Db, viewerId: string, cursor?: string): Promise<Page<Post>> {
  return toPostPage(await selectExplore(db, positionOf(viewerId, cursor)));
}

export async function followingFeed(db: Db, viewerId: string, cursor?: string): Promise<Page<Post>> {
  return toPostPage(await selectFollowing(db, positionOf(viewerId, cursor)));
}

export async function postsByAuthor(
  db: Db,
  viewerId: string,
  authorId: string,
  cursor?: string,
): Promise<Page<Post>> {
  return toPostPage(await selectByAuthor(db, { ...positionOf(viewerId, cursor), authorId }));
}
