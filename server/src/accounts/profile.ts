import type { Account, AccountChanges } from '@athlete/core/api/accounts';
import { isUniqueViolation } from '../db/errors';
import { toInstant } from '../db/instants';
import type { Db } from '../db/tables';
import { transaction } from '../db/transaction';
import { conflict, unauthorized } from '../http/errors';
import { changeAvatar } from '../media/avatars';

export async function readAccount(db: Db, userId: string): Promise<Account> {
  const user = await db
    .selectFrom('users')
    .select(['id', 'email', 'handle', 'displayName', 'avatarUrl', 'sport', 'role', 'status'])
    .select([
      'units',
      'weightUnit',
      'hideRouteEnds',
      'timeZone',
      'followerCount',
      'followingCount',
      'createdAt',
    ])
    .where('id', '=', userId)
    .executeTakeFirst();
  if (!user?.email) throw unauthorized();
  return {
    ...user,
    email: user.email,
    hideRouteEnds: user.hideRouteEnds === 1,
    createdAt: toInstant(user.createdAt),
  };
}

export async function changeAccount(db: Db, userId: string, changes: AccountChanges): Promise<Account> {
  if (Object.keys(changes).length === 0) return readAccount(db, userId);
  const { hideRouteEnds, sport, handle, avatarUrl } = changes;
  try {
    return await transaction(db, async (trx) => {
      const before = await readAccount(trx, userId);
      if (avatarUrl !== undefined && avatarUrl !== before.avatarUrl)
        await changeAvatar(trx, userId, avatarUrl);
      await trx
        .updateTable('users')
        .set({
          ...changes,
          handleKey: handle?.toLowerCase(),
          // Others never see an athlete without a name.
          displayName: changes.displayName ?? (before.displayName === null ? handle : undefined),
          sport: sport === '' ? null : sport,
          hideRouteEnds: hideRouteEnds === undefined ? undefined : hideRouteEnds ? 1 : 0,
        })
        .where('id', '=', userId)
        .where('status', '!=', 'deleted')
        .execute();
      return readAccount(trx, userId);
    });
  } catch (error) {
    throw isUniqueViolation(error)
      ? conflict('That handle is taken. Try another.', 'handle_taken', 'handle')
      : error;
  }
}
