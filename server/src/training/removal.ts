import { setImmediate } from 'node:timers/promises';
import type { Services } from '../services';

/** Undo, or a phone that edited the run meanwhile, can bring a deleted run back without having its route. */
const DELETED_ROUTE_KEPT_MS = 30 * 86_400_000;
const ROWS_PER_BATCH = 100;

export async function forgetDeletedRoutes({ db, now }: Services): Promise<void> {
  await db
    .deleteFrom('runRoutes')
    .where('deletedAt', '<', now() - DELETED_ROUTE_KEPT_MS)
    .execute();
}

export async function purgeTraining({ db }: Services, userId: string): Promise<void> {
  for (let left = true; left; await setImmediate()) {
    const batch = db
      .selectFrom('runRoutes')
      .select('runId')
      .where('userId', '=', userId)
      .limit(ROWS_PER_BATCH);
    const removed = await db
      .deleteFrom('runRoutes')
      .where('userId', '=', userId)
      .where('runId', 'in', batch)
      .executeTakeFirst();
    left = removed.numDeletedRows > 0;
  }
  await db.deleteFrom('trainingEntries').where('userId', '=', userId).execute();
  await db.deleteFrom('trainingRevisions').where('userId', '=', userId).execute();
}
