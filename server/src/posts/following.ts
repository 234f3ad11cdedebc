// Which posts fill a page of Following. Each query costs one index look-up for each athlete followed, however
// many posts exist. Blocking ends follows and deleting an account unpublishes its posts, so all are visible.
import { PAGE_SIZE } from '@athlete/core/api/limits';
import { sql, type RawBuilder } from 'kysely';
import { isPublished } from '../people/visibility';
import { isOlder, type Position } from './position';

type Ids = RawBuilder<string>;

/** As in the index `postsBySpan`, where the posts of each two days lie together, so the latest stay in memory. */
const SPAN_MS = sql.lit(172_800_000);
const RECENT_SPANS = 3;
const span = sql`posts."createdAt" / ${SPAN_MS}`;
const pageSize = sql.lit(PAGE_SIZE);
const newestPage = sql`order by posts."createdAt" desc, posts.id desc limit ${sql.lit(PAGE_SIZE + 1)}`;

/** The newest that `authors` posted in one span. */
function fromSpan(authors: Ids, number: RawBuilder<number>, position: Position): Ids {
  // The sum keeps the position out of the look-up's key, as most look-ups find nothing to compare it with.
  return sql`
    select posts.id from ${authors} as followed cross join posts
    where ${span} = ${number} and "authorId" = followed.id and ${isPublished}
      and ${isOlder(position, sql`posts."createdAt" + 0`)}
    ${newestPage}`;
}

/** The same before a time. A page cannot reach back past the 21st author's newest post, nor any author's 21st. */
function fromBefore(authors: Ids, end: RawBuilder<number>): Ids {
  const timesOf = (author: string): RawBuilder<number> => sql`
    select "createdAt" from posts
    where "authorId" = ${sql.ref(author)} and ${isPublished} and "createdAt" < ${end}
    order by "createdAt" desc limit 1`;
  return sql`
    with authors as materialized (select id, (${timesOf('followed.id')}) as newest from ${authors} as followed),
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
    where "authorId" = recent.id and ${isPublished} and "createdAt" < ${end} and "createdAt" >= (select time from reach)
    ${newestPage}`;
}

/** Recent spans, then all earlier time. Both engines run these in turn, and stop when the page is full. */
export function followingPage(position: Position): Ids {
  const { viewerId } = position;
  const authors: Ids = sql`(
    select "followeeId" as id from follows where "followerId" = ${viewerId} union all select ${viewerId}
  )`;
  const spansBack = (count: number): RawBuilder<number> => sql`(
    select ${span} - ${sql.lit(count)} from posts where ${isPublished} and ${isOlder(position)}
    order by "createdAt" desc limit 1
  )`;
  const parts = [
    ...Array.from({ length: RECENT_SPANS }, (_, count) => fromSpan(authors, spansBack(count), position)),
    fromBefore(authors, sql`${spansBack(RECENT_SPANS - 1)} * ${SPAN_MS}`),
  ].map((part) => sql`select id from (${part}) as part`);
  return sql`(${sql.join(parts, sql` union all `)} limit ${pageSize} + 1)`;
}
