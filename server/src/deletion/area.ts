import { noContent } from '@athlete/core/api/envelope';
import type { Area } from '../area';
import { athleteOf } from '../http/access';
import type { Routes } from '../http/routes';
import { deleteAccount, purgeDeletedAccounts } from './deleteAccount';

const deletionRoutes: Routes = (app, services) => {
  app.delete(
    '/me',
    { config: { access: 'athlete' }, schema: { response: noContent } },
    async (request, reply) => {
      await deleteAccount(services, athleteOf(request).id);
      return reply.code(204).send();
    },
  );
};

export const deletionArea: Area = {
  routes: [deletionRoutes],
  jobs: [{ name: 'purge-deleted-accounts', everyMs: 60_000, run: purgeDeletedAccounts }],
};
