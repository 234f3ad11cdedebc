import type { Area } from '../area';
import { progressRoutes } from './progressRoutes';
import { listEntries } from './queries';
import { forgetDeletedRoutes, purgeTraining } from './removal';
import { trainingRoutes } from './routes';

export const trainingArea: Area = {
  routes: [trainingRoutes, progressRoutes],
  jobs: [{ name: 'forget-deleted-routes', everyMs: 60 * 60_000, run: forgetDeletedRoutes }],
  purgeAccount: purgeTraining,
  exportAccount: async ({ db }, userId) => ({
    records: {
      workouts: await listEntries(db, userId, 'workout'),
      runs: await listEntries(db, userId, 'run'),
    },
  }),
};
