import type { Page } from '@athlete/core/api/envelope';
import { PAGE_SIZE } from '@athlete/core/api/limits';
import type { Profile } from '@athlete/core/api/people';
import { sql, type SelectQueryBuilder } from 'kysely';
import * as z from 'zod';
import { toInstant } from '../db/instants';
import { prepared } from '../db/prepared';
import type { Db, Tables } from '../db/tables';
import { notFound } from '../http/errors';
import { decodeCursor, toPage } from '../http/paging';
import { PERSON_COLUMNS, toPerson, type PersonRow } from './persons';
import { canSeeUser } from './visibility';

interface ProfileRow
  extends PersonRow, Pick<Profile, 'id' | 'sport' | 'followerCount' | 'followingCount' | 'postCount'> {
  followedAt: number | null;
  createdAt: number;
}

function visibleProfiles(db: Db, viewerId: string): SelectQueryBuilder<Tables, 'users', ProfileRow> {
  return db
    .selectFrom('users')
    .select([...PERSON_COLUMNS, 'id', 'sport', 'followerCount', 'followingCount', 'postCount', 'createdAt'])
    .select((eb) =>
      eb
        .selectFrom('follows')
        .select('follows.createdAt')
        .where('followerId', '=', viewerId)
        .whereRef('followeeId', '=', 'users.id')
        .as('followedAt'),
    )
    .where(canSeeUser(viewerId));
}

function toProfile(row: ProfileRow): Profile {
  return {
    ...toPerson(row.id, row),
    sport: row.sport,
    followerCount: row.followerCount,
    followingCount: row.followingCount,
    postCount: row.postCount,
    followedByMe: row.followedAt !== null,
    createdAt: toInstant(row.createdAt),
  };
}

const selectProfile = prepared((db, { viewerId, key }: { viewerId: string; key: string }) =>
  visibleProfiles(db, viewerId).where((eb) => eb('id', '=', key).or('handleKey', '=', key)),
);

export async function readProfile(db: Db, viewerId: string, idOrHandle: string): Promise<Profile> {
  const [row] = await selectProfile(db, { viewerId, key: idOrHandle.replace(/^@/, '').toLowerCase() });
  if (!row) throw notFound('athlete');
  return toProfile(row);
}

const selectHandleRange = prepared((db, range: { viewerId: string; from: string; before: string }) =>
  visibleProfiles(db, range.viewerId)
    .where('handleKey', '>=', range.from)
    .where('handleKey', '<', range.before)
    .orderBy('handleKey')
    .limit(sql.lit(PAGE_SIZE + 1)),
);

const handlePosition = z.tuple([z.string().regex(/^\w+$/)]);

/** A range of keys and not LIKE, so `_` and `%` mean themselves. */
export async function searchProfiles(
  db: Db,
  viewerId: string,
  prefix: string,
  cursor?: string,
): Promise<Page<Profile>> {
  const [last] = decodeCursor(cursor, handlePosition) ?? [];
  const key = prefix.toLowerCase();
  // '!' sorts before every character of a handle, and '~' after.
  const range = { viewerId, from: last?.startsWith(key) ? `${last}!` : key, before: `${key}~` };
  const rows = key ? await selectHandleRange(db, range) : [];
  return toPage(rows, PAGE_SIZE, ({ handle }) => [String(handle).toLowerCase()], toProfile);
}
