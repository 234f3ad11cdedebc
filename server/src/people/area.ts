import type { Area } from '../area';
import { withInstant } from '../db/instants';
import type { Db } from '../db/tables';
import { purgeBlocks } from './blocks';
import { purgeFollows } from './follows';
import { peopleRoutes } from './routes';

async function exportPairs(
  db: Db,
  table: 'follows' | 'blocks',
  [from, to]: ['followerId', 'followeeId'] | ['blockerId', 'blockedId'],
  userId: string,
): Promise<unknown[]> {
  const rows = await db
    .selectFrom(table)
    .innerJoin('users', 'users.id', to)
    .select(['users.id', 'users.handle', `${table}.createdAt`])
    .where(from, '=', userId)
    .execute();
  return rows.map(withInstant);
}

export const peopleArea: Area = {
  routes: [peopleRoutes],
  async purgeAccount({ db }, userId) {
    await purgeFollows(db, userId);
    await purgeBlocks(db, userId);
  },
  exportAccount: async ({ db }, userId) => ({
    records: {
      following: await exportPairs(db, 'follows', ['followerId', 'followeeId'], userId),
      blocked: await exportPairs(db, 'blocks', ['blockerId', 'blockedId'], userId),
    },
  }),
};
