// Which posts fill a page of Following. Each query costs one index look-up for each athlete followed, however
// many posts exist. Blocking ends follows and deleting an account unpublishes its posts, so all are visible.
import { PAGE_SIZE } from '@athlete/core/api/limits';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { isPublished } from '../people/visibility';

type Ids = RawBuilder<string>;
type Condition = RawBuilder<SqlBool>;

const WEEK_MS = sql.lit(604_800_000);
const pageSize = sql.lit(PAGE_SIZE);
const newestPage = sql`order by posts."createdAt" desc, posts.id desc limit ${sql.lit(PAGE_SIZE + 1)}`;
/** Written as in the index `postsByWeek`, where one week's posts lie together and so stay in memory. */
const week = sql<number>`posts."createdAt" / ${WEEK_MS}`;

/** The newest that `authors` posted in one week. */
function fromWeek(authors: Ids, number: RawBuilder<number>, isOlder: Condition): Ids {
  return sql`
    select posts.id from ${authors} as followed cross join posts
    where ${week} = ${number} and "authorId" = followed.id and ${isPublished} and ${isOlder} ${newestPage}`;
}

/** The same from any time. A page cannot reach back past the 21st author's newest post, nor any author's 21st. */
function fromAnyTime(authors: Ids, isOlder: Condition): Ids {
  const timesOf = (author: string): RawBuilder<number> => sql`
    select "createdAt" from posts
    where "authorId" = ${sql.ref(author)} and ${isPublished} and ${isOlder}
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
    where "authorId" = recent.id and ${isPublished} and ${isOlder} and "createdAt" >= (select time from reach)
    ${newestPage}`;
}

/** The latest week, the week before, then all earlier time. Both engines run these in turn until the page is full. */
export function followingPage(viewerId: string, isOlder: Condition): Ids {
  const authors: Ids = sql`(
    select "followeeId" as id from follows where "followerId" = ${viewerId} union all select ${viewerId}
  )`;
  const weekAgo = (weeks: number): RawBuilder<number> => sql`(
    select ${week} - ${sql.lit(weeks)} from posts where ${isPublished} and ${isOlder}
    order by "createdAt" desc limit 1
  )`;
  return sql`(
    select id from (${fromWeek(authors, weekAgo(0), isOlder)}) as latest
    union all select id from (${fromWeek(authors, weekAgo(1), isOlder)}) as previous
    union all select id from (${fromAnyTime(authors, sql`posts."createdAt" < ${weekAgo(1)} * ${WEEK_MS}`)}) as earlier
    limit ${pageSize} + 1
  )`;
}
