// Seeds a community in SQL, because a million rows through the API would take an hour.
import { sql, type RawBuilder } from 'kysely';
import { isPostgres } from '../src/db/engine';
import type { Db } from '../src/db/tables';

/** The seeded athlete whose view is timed. */
export const READER = 'athlete0';
const CROWD_START = 900;
/** Seeded athletes who each follow a different 500. */
export const CROWD = Array.from({ length: 100 }, (_, n) => `athlete${CROWD_START + n}`);
const FOLLOWS = 500;
const POSTS_EACH = 10;
const MS_APART = 30_000;

const KINDS = { user: 1, post: 2, media: 3, comment: 4, report: 5 };

export function seededId(kind: keyof typeof KINDS, n: number): string {
  return `${1_000 + (n % 1_000)}${1_000 + Math.floor(n / 1_000)}-000${KINDS[kind]}-4000-8000-000000000000`;
}

/** The same in SQL. Neighbours in time lie far apart in an index, as random ids do. */
function idOf(kind: keyof typeof KINDS, expression: string): RawBuilder<string> {
  return sql.raw(
    `cast(1000 + (${expression}) % 1000 as text) || cast(1000 + (${expression}) / 1000 as text) || '${seededId(kind, 0).slice(8)}'`,
  );
}

/** Inserts `count` rows, each made of expressions in its number `n`. */
async function fill(
  db: Db,
  table: string,
  count: number,
  columns: Record<string, RawBuilder<unknown> | string>,
): Promise<void> {
  const names = Object.keys(columns).map((name) => sql.ref(name));
  const values = Object.values(columns).map((value) => (typeof value === 'string' ? sql.raw(value) : value));
  await sql`
    with recursive numbers (n) as (
      select cast(0 as bigint) union all select n + 1 from numbers where n + 1 < ${sql.lit(count)}
    )
    insert into ${sql.table(table)} (${sql.join(names)}) select ${sql.join(values)} from numbers
    where true on conflict do nothing`.execute(db);
}

/**
 * Ten posts for each athlete, a tenth as many comments and half as many likes, most on recent posts.
 * The reader follows the 500 most active, and has 30 athletes blocked and 100 reports to review.
 */
async function fillTables(db: Db, athletes: number): Promise<void> {
  const posts = athletes * POSTS_EACH;
  const createdAt = `${Date.now() - posts * MS_APART} + n * ${MS_APART}`;
  const author = `case when n < 30 then 0 when n % 50 = 0 then n / 50 % ${FOLLOWS} + 1 else n * 7919 % ${athletes} end`;
  const recentPost = (each: number): RawBuilder<string> => idOf('post', `${posts - 1} - n / ${each}`);

  await fill(db, 'users', athletes, {
    id: idOf('user', 'n'),
    email: `'athlete' || n || '@example.com'`,
    handle: `'athlete' || n`,
    handleKey: `'athlete' || n`,
    displayName: `'Seeded Athlete ' || n`,
    avatarUrl: sql`'/media/' || ${idOf('media', 'n')} || '-thumb.jpg'`,
    role: `case when n = 0 then 'moderator' else 'athlete' end`,
    createdAt,
  });
  await fill(db, 'media', posts, {
    id: idOf('media', 'n'),
    ownerId: idOf('user', author),
    format: `'jpg'`,
    width: '1440',
    height: '1800',
    blurhash: `'TGF5]+Yk^6#M@-5c,1J5@[or[Q6.'`,
    state: `'used'`,
  });
  await fill(db, 'posts', posts, {
    id: idOf('post', 'n'),
    authorId: idOf('user', author),
    mediaId: idOf('media', 'n'),
    caption: `'Session ' || n || ': 8 x 400 m with 90 seconds of rest, and even splits from first to last.'`,
    status: `'published'`,
    createdAt,
  });
  await fill(db, 'comments', posts / 10, {
    id: idOf('comment', 'n'),
    postId: recentPost(25),
    authorId: idOf('user', `n * 31 % ${athletes}`),
    text: `'Strong work, that consistency is paying off.'`,
    status: `'visible'`,
    createdAt,
  });
  await fill(db, 'likes', posts / 2, {
    postId: recentPost(50),
    userId: idOf('user', `n * 31 % ${athletes}`),
    createdAt,
  });
  await fill(db, 'follows', (athletes - 1) * 3, {
    followerId: idOf('user', 'n / 3 + 1'),
    followeeId: idOf('user', `(n / 3 + n % 3 + 2) % ${athletes}`),
    createdAt,
  });
  await fill(db, 'follows', FOLLOWS, {
    followerId: idOf('user', '0'),
    followeeId: idOf('user', 'n + 1'),
    createdAt,
  });
  // A stride that shares no factor with the number of athletes comes to none of them twice.
  await fill(db, 'follows', CROWD.length * FOLLOWS, {
    followerId: idOf('user', `${CROWD_START} + n / ${FOLLOWS}`),
    followeeId: idOf('user', `n * 6151 % ${athletes}`),
    createdAt,
  });
  await sql`delete from follows where "followerId" = "followeeId"`.execute(db);
  await fill(db, 'blocks', 30, {
    blockerId: idOf('user', '0'),
    blockedId: idOf('user', 'n + 700'),
    createdAt,
  });
  await fill(db, 'reports', 100, {
    id: idOf('report', 'n'),
    reporterId: idOf('user', 'n + 1'),
    targetType: `'post'`,
    targetId: idOf('post', 'n'),
    reason: `'spam'`,
    status: `'open'`,
    authorId: idOf('user', author),
    author: `'{}'`,
    text: `'A reported caption'`,
    mediaId: idOf('media', 'n'),
    mediaPass: idOf('report', 'n'),
    isRepeat: '0',
    createdAt,
  });
}

/** The rows are consistent by construction, so checking their references would only take time. */
export function seedCommunity(db: Db, athletes: number): Promise<void> {
  // The last step on PostgreSQL is what autovacuum would have done by the time that a database grew this large.
  const [before, after] = isPostgres(db)
    ? [['set session_replication_role = replica'], ['vacuum analyze']]
    : [['pragma foreign_keys = off', 'pragma cache_size = -500000'], []];
  return db.connection().execute(async (connection) => {
    for (const statement of before) await sql.raw(statement).execute(connection);
    await fillTables(connection, athletes);
    for (const statement of after) await sql.raw(statement).execute(connection);
  });
}
