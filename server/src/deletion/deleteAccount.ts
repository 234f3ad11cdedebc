import { sessionsEnded } from '../accounts/sessions';
import { transaction } from '../db/transaction';
import { lockRecords } from '../people/persons';
import type { Services } from '../services';

/** Longer than any request may last, so that a purge also catches what one still in flight wrote. */
const SETTLE_MS = 20 * 60_000;

const EMPTIED = {
  email: null,
  handle: null,
  handleKey: null,
  displayName: null,
  avatarUrl: null,
  sport: null,
  role: 'athlete',
  status: 'deleted',
  units: 'km',
  weightUnit: 'kg',
  hideRouteEnds: 1,
  timeZone: 'UTC',
  postCount: 0,
} as const;

/** Ends an account's tokens, hides all of it and frees its e-mail and handle. The purge does the rest. */
export async function deleteAccount({ db, now, notifications }: Services, userId: string): Promise<void> {
  await transaction(db, async (trx) => {
    await lockRecords(trx, userId);
    await trx
      .deleteFrom('signInCodes')
      .where('email', '=', (eb) => eb.selectFrom('users').select('users.email').where('id', '=', userId))
      .execute();
    await trx.deleteFrom('sessions').where('userId', '=', userId).execute();
    await trx.updateTable('posts').set({ status: 'deleted' }).where('authorId', '=', userId).execute();
    await trx
      .updateTable('users')
      .set({ ...EMPTIED, deletedAt: now() })
      .where('id', '=', userId)
      .execute();
  });
  await notifications.publish(sessionsEnded, { userId });
}

/** The queue is the deleted accounts that are not yet marked as purged, so it survives a restart. */
export async function purgeDeletedAccounts(services: Services): Promise<void> {
  const { db, now, log } = services;
  const waiting = await db
    .selectFrom('users')
    .select('id')
    .where('deletedAt', 'is not', null)
    .where('purgedAt', 'is', null)
    .execute();
  for (const { id } of waiting) {
    const startedAt = now();
    try {
      await services.purgeAccount(id);
      await db
        .updateTable('users')
        .set({ purgedAt: now() })
        .where('id', '=', id)
        .where('deletedAt', '<=', startedAt - SETTLE_MS)
        .execute();
    } catch (err) {
      log.error({ err }, 'An account could not be purged, and will be tried again');
    }
  }
}
