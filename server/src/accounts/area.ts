import type { Area } from '../area';
import { moderatorCommands } from './commands';
import { readAccount } from './profile';
import { accountRoutes } from './routes';
import { forgetExpiredCodes } from './signIn';

export const accountsArea: Area = {
  routes: [accountRoutes],
  jobs: [{ name: 'forget-expired-codes', everyMs: 10 * 60_000, run: forgetExpiredCodes }],
  commands: moderatorCommands,
  exportAccount: async ({ db }, userId) => ({ records: { account: await readAccount(db, userId) } }),
};
