import type { Area } from '../area';
import { forgetLapsedAllowances } from '../db/allowances';
import { operatorCommands } from './commands';
import { healthRoutes } from './health';
import { clearStaleScratch } from './tidy';

export const operationsArea: Area = {
  routes: [healthRoutes],
  commands: operatorCommands,
  jobs: [
    {
      name: 'tidy',
      everyMs: 3_600_000,
      async run({ db, now, scratchDir }) {
        await forgetLapsedAllowances(db, now());
        await clearStaleScratch(scratchDir);
      },
    },
  ],
};
