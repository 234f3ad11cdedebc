// The one rule for who may see what. Every query that shows an athlete, a post or a comment uses it.
import { sql, type Expression, type RawBuilder, type SqlBool } from 'kysely';

type Condition = RawBuilder<SqlBool>;
/** A user's id, or a column that holds one. */
type UserId = string | Expression<string>;

/** A guest is a viewer whom nobody follows or blocks. */
export const GUEST = '';

export function viewerIdOf({ viewer }: { viewer: { id: string } | null }): string {
  return viewer?.id ?? GUEST;
}

export function noBlockBetween(one: UserId, other: UserId): Condition {
  return sql`(not exists (select 1 from blocks where "blockerId" = ${one} and "blockedId" = ${other})
    and not exists (select 1 from blocks where "blockedId" = ${one} and "blockerId" = ${other}))`;
}

/** `users` is that table's name in the query. Deleting an account removes its handle. */
export function canSeeUser(viewerId: string, users = 'users'): Condition {
  return sql`(${sql.ref(`${users}.handle`)} is not null and ${noBlockBetween(viewerId, sql.ref<string>(`${users}.id`))})`;
}

/** A literal rather than a parameter, so that the planner can use the index of published posts. */
export const isPublished: Condition = sql`posts.status = 'published'`;

/** For `posts` joined to its author. */
export function canSeePost(viewerId: string, author = 'users'): Condition {
  return sql`(${isPublished} and ${canSeeUser(viewerId, author)})`;
}

/** For `comments` joined to its author as `users`, once the post is known to be visible. */
export function canSeeComment(viewerId: string): Condition {
  return sql`(comments.status = 'visible' and ${canSeeUser(viewerId)})`;
}
