import type { Person } from '@athlete/core/api/people';
import type { Db } from '../db/tables';
import { lock } from '../db/transaction';
import { unauthorized } from '../http/errors';

export const PERSON_COLUMNS = [
  'users.handle',
  'users.displayName',
  'users.avatarUrl',
  'users.isSample',
] as const;

export interface PersonRow {
  handle: string | null;
  displayName: string | null;
  avatarUrl: string | null;
  isSample: 0 | 1;
}

export function toPerson(id: string, { handle, displayName, avatarUrl, isSample }: PersonRow): Person {
  return { id, handle: handle ?? '', displayName: displayName ?? '', avatarUrl, isSample: isSample === 1 };
}

/** Takes turns with other transactions on these athletes, posts or comments. */
export function lockRecords(trx: Db, ...ids: string[]): Promise<void> {
  return lock(trx, ...ids.map((id) => `social:${id}`));
}

/** Starts an athlete's write to `others`. One that raced the account's deletion fails here, and leaves nothing. */
export async function actAs(trx: Db, userId: string, ...others: string[]): Promise<void> {
  await lockRecords(trx, userId, ...others);
  const user = await trx.selectFrom('users').select('status').where('id', '=', userId).executeTakeFirst();
  if (!user || user.status === 'deleted') throw unauthorized();
}
