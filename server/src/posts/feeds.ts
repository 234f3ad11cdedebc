import type { Page } from '@athlete/core/api/envelope';
import { PAGE_SIZE } from '@athlete/core/api/limits';
import { sql } from 'kysely';
import { prepared } from '../db/prepared';
import type { Db } from '../db/tables';
import { toPage } from '../http/paging';
import { followingPage } from './following';
import { isOlder, positionOf, type Position } from './position';
import { unpack, visiblePosts, type PackedPost, type PostQuery } from './postRows';

function newestFirst(posts: PostQuery): PostQuery {
  return posts.orderBy('posts.createdAt', 'desc').orderBy('posts.id', 'desc');
}

function pageAfter(position: Position, posts: PostQuery): PostQuery {
  return newestFirst(posts.where(isOlder(position))).limit(sql.lit(PAGE_SIZE + 1));
}

const selectExplore = prepared((db, position: Position) =>
  pageAfter(position, visiblePosts(db, position.viewerId)),
);

const selectByAuthor = prepared((db, position: Position & { authorId: string }) =>
  pageAfter(position, visiblePosts(db, position.viewerId).where('authorId', '=', position.authorId)),
);

const selectFollowing = prepared((db, position: Position) =>
  newestFirst(visiblePosts(db, position.viewerId).where('posts.id', 'in', followingPage(position))),
);

function toPostPage(rows: PackedPost[]): Page<PackedPost> {
  const positionOfRow = (row: PackedPost): [number, string] => {
    const { createdAt, id } = unpack(row);
    return [createdAt, id];
  };
  return toPage(rows, PAGE_SIZE, positionOfRow, (row) => row);
}

export async function exploreFeed(db: Db, viewerId: string, cursor?: string): Promise<Page<PackedPost>> {
  return toPostPage(await selectExplore(db, positionOf(viewerId, cursor)));
}

export async function followingFeed(db: Db, viewerId: string, cursor?: string): Promise<Page<PackedPost>> {
  return toPostPage(await selectFollowing(db, positionOf(viewerId, cursor)));
}

export async function postsByAuthor(
  db: Db,
  viewerId: string,
  authorId: string,
  cursor?: string,
): Promise<Page<PackedPost>> {
  return toPostPage(await selectByAuthor(db, { ...positionOf(viewerId, cursor), authorId }));
}
