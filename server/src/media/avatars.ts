import type { Db } from '../db/tables';
import { invalid } from '../http/errors';

/** Called inside the transaction of `PATCH /me`, before a different `avatarUrl` is saved. */
export function changeAvatar(_trx: Db, _userId: string, avatarUrl: string | null): Promise<void> {
  if (avatarUrl !== null) throw invalid('avatarUrl', 'Upload the picture first.');
  return Promise.resolve();
}
