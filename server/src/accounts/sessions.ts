import { randomBytes } from 'node:crypto';
import type { Selectable } from 'kysely';
import type { Topic } from '../db/notifications';
import { prepared } from '../db/prepared';
import type { Db } from '../db/tables';
import type { UsersTable } from '../db/tables/accounts';
import { hashSecret } from './secrets';

/** Who is calling, as the database has it at the time of the request. */
export interface Viewer extends Pick<Selectable<UsersTable>, 'id' | 'handle' | 'role' | 'status'> {
  tokenHash: string;
}

/** Published once some of an athlete's tokens have ended, so that their open sockets close. */
export const sessionsEnded: Topic<{ userId: string }> = 'sessionsEnded';

const selectViewer = prepared((db, { tokenHash }: { tokenHash: string }) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['users.id', 'users.handle', 'users.role', 'users.status', 'sessions.tokenHash'])
    .where('sessions.tokenHash', '=', tokenHash)
    .where('users.status', '!=', 'deleted'),
);

export async function findViewerByHash(db: Db, tokenHash: string): Promise<Viewer | null> {
  return (await selectViewer(db, { tokenHash }))[0] ?? null;
}

export function findViewer(db: Db, token: string): Promise<Viewer | null> {
  return findViewerByHash(db, hashSecret(token));
}

/** Gives the new token, which is not stored. */
export async function startSession(db: Db, userId: string, now: number): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await db
    .insertInto('sessions')
    .values({ tokenHash: hashSecret(token), userId, createdAt: now })
    .execute();
  return token;
}

export async function endSession(db: Db, { tokenHash }: Viewer): Promise<void> {
  await db.deleteFrom('sessions').where('tokenHash', '=', tokenHash).execute();
}
