import type { Logger } from 'pino';
import type { Mailer } from './accounts/mailer';
import type { Db } from './db/tables';
import type { Notifications } from './db/notifications';
import type { MediaStore } from './media/store';
import type { Settings } from './settings';
import type { Workers } from './workers/workers';

/** What an area holds about one athlete, for the export. */
export interface AccountExport {
  /** JSON values by name, such as `{ posts: [...] }`. */
  records: Record<string, unknown>;
  /** Keys in the media store. */
  mediaKeys?: string[];
}

/** Everything that routes, jobs and commands reach the outside world through. */
export interface Services {
  settings: Settings;
  log: Logger;
  /** The server's clock, in epoch milliseconds. Tests replace it. */
  now: () => number;
  db: Db;
  notifications: Notifications;
  media: MediaStore;
  /** A folder for files in flight. Whatever is left in it for a day is removed. */
  scratchDir: string;
  mailer: Mailer;
  workers: Workers;
  /** Runs every area's `purgeAccount`. */
  purgeAccount: (userId: string) => Promise<void>;
  /** Joins every area's `exportAccount`. */
  exportAccount: (userId: string) => Promise<Required<AccountExport>>;
}
