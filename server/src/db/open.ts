import path from 'node:path';
import { Kysely, Migrator } from 'kysely';
import type { Logger } from 'pino';
import { OperatorError } from '../operatorError';
import type { Settings } from '../settings';
import { migrations } from './migrations';
import { postgresDialect } from './postgres';
import { sqliteDialect } from './sqlite';
import type { Db, Tables } from './tables';

export function sqliteFile(dataDir: string): string {
  return path.join(dataDir, 'athlete.sqlite');
}

/** Processes that start together take turns here, so each migration runs once. */
async function migrate(db: Db): Promise<void> {
  const migrator = new Migrator({ db, provider: { getMigrations: () => Promise.resolve(migrations) } });
  const { error } = await migrator.migrateToLatest();
  if (error === undefined) return;
  const { message } = error as Error;
  throw new OperatorError(
    message.startsWith('corrupted migrations')
      ? 'This database was written by a newer version. Upgrade, or restore a backup made by this one.'
      : `The database could not be opened: ${message}`,
    { cause: error },
  );
}

/** Anyone could sign in as anyone under `--local`, so its accounts and real ones never mix. */
export async function checkMode(db: Db, local: boolean): Promise<void> {
  const value = local ? 'local' : 'live';
  await db
    .insertInto('facts')
    .values({ name: 'mode', value })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const mode = await db
    .selectFrom('facts')
    .select('value')
    .where('name', '=', 'mode')
    .executeTakeFirstOrThrow();
  if (mode.value === value) return;
  throw new OperatorError(
    local
      ? 'This database holds real accounts, so it cannot be opened with --local.'
      : 'This database was made with --local, so it can only be opened with --local.',
  );
}

/** Opens PostgreSQL if `DATABASE_URL` is set and SQLite otherwise, with the schema up to date. */
export async function openDatabase(
  settings: Pick<Settings, 'DATA_DIR' | 'DATABASE_URL'>,
  log: Logger,
): Promise<Db> {
  const db = new Kysely<Tables>({
    dialect: settings.DATABASE_URL
      ? postgresDialect(settings.DATABASE_URL, log)
      : sqliteDialect(sqliteFile(settings.DATA_DIR)),
  });
  try {
    await migrate(db);
    return db;
  } catch (error) {
    await db.destroy();
    throw error;
  }
}
