import type { Command } from 'commander';
import type { Routes } from './http/routes';
import type { Job } from './jobs/runner';
import type { AccountExport, Services } from './services';

/** Opens the database that the settings name, runs `work` and closes it again. */
export type WithServices = (work: (services: Services) => Promise<void>) => Promise<void>;

/** What a folder under `src/` adds to the server. Each has one, in its `area.ts`. */
export interface Area {
  routes?: Routes[];
  jobs?: Job[];
  commands?: (program: Command, withServices: WithServices) => void;
  /** Runs before the server listens, when it was started with `--samples`. */
  addSamples?: (services: Services) => Promise<void>;
  /** Removes a deleted account's rows and files. It must be safe to run again after a crash. */
  purgeAccount?: (services: Services, userId: string) => Promise<void>;
  exportAccount?: (services: Services, userId: string) => Promise<AccountExport>;
}
