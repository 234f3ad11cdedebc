import type { Area } from '../area';
import { undoAbandonedImports } from './imports';
import { historyRoutes } from './routes';

export const historyArea: Area = {
  routes: [historyRoutes],
  jobs: [
    { name: 'undo-abandoned-imports', everyMs: 30_000, run: (services) => undoAbandonedImports(services) },
  ],
  async purgeAccount({ db }, userId) {
    await db.deleteFrom('imports').where('userId', '=', userId).execute();
  },
};
