import type { Db } from '../db/tables';
import { actAs } from '../people/persons';
import { uploadIdOf } from './addresses';
import { claimUpload, releaseUpload } from './uploads';

/** Called inside the transaction of `PATCH /me`, before a different `avatarUrl` is saved. */
export async function changeAvatar(trx: Db, userId: string, avatarUrl: string | null): Promise<void> {
  await actAs(trx, userId);
  const before = await trx
    .selectFrom('users')
    .select('avatarUrl')
    .where('id', '=', userId)
    .executeTakeFirst();
  if (before?.avatarUrl) await releaseUpload(trx, uploadIdOf(before.avatarUrl));
  if (avatarUrl !== null) await claimUpload(trx, userId, 'avatarUrl', avatarUrl);
}
