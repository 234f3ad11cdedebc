import Sqlite from 'better-sqlite3';
import { sql, type Kysely } from 'kysely';
import type { Logger } from 'pino';
import { OperatorError } from '../operatorError';
import { isPostgres } from './engine';
import { openDatabase, sqliteFile } from './open';
import type { Db } from './tables';

type Row = Record<string, unknown>;
type AnyDb = Kysely<Record<string, Row>>;
/** Told after each batch how many rows of a table have been copied. */
type CopyProgress = (table: string, rows: number) => void;

const BATCH_ROWS = 200;

/** In the order in which they were made, which puts each after those that it refers to. */
function tablesOf(file: Sqlite.Database): string[] {
  return file
    .prepare<[], string>(
      `select name from sqlite_schema
       where type = 'table' and name not like 'sqlite%' and name not like 'kysely%' order by rowid`,
    )
    .pluck()
    .all();
}

function* sqliteBatches(file: Sqlite.Database, table: string): Generator<Row[]> {
  let batch: Row[] = [];
  for (const row of file.prepare<[], Row>(`select * from "${table}"`).iterate()) {
    if (batch.push(row) < BATCH_ROWS) continue;
    yield batch;
    batch = [];
  }
  if (batch.length > 0) yield batch;
}

async function* postgresBatches(trx: Db, table: string): AsyncGenerator<Row[]> {
  await sql`declare batches no scroll cursor for select * from ${sql.table(table)}`.execute(trx);
  for (;;) {
    const { rows } = await sql<Row>`fetch ${sql.lit(BATCH_ROWS)} from batches`.execute(trx);
    if (rows.length === 0) break;
    yield rows;
  }
  await sql`close batches`.execute(trx);
}

async function fill(
  trx: Db,
  tables: string[],
  batchesOf: (table: string) => Iterable<Row[]> | AsyncIterable<Row[]>,
  progress: CopyProgress,
): Promise<void> {
  const target = trx as unknown as AnyDb;
  for (const table of tables.toReversed()) await target.deleteFrom(table).execute();
  for (const table of tables) {
    let rows = 0;
    for await (const batch of batchesOf(table)) {
      await target.insertInto(table).values(batch).execute();
      progress(table, (rows += batch.length));
    }
  }
}

/** Writes the database as of one moment into `folder`, as a SQLite file, while others keep writing to it. */
export async function snapshotDatabase(
  db: Db,
  folder: string,
  log: Logger,
  progress: CopyProgress,
): Promise<void> {
  if (!isPostgres(db)) return void (await sql`vacuum into ${sqliteFile(folder)}`.execute(db));

  const copy = await openDatabase({ DATA_DIR: folder }, log);
  try {
    const file = new Sqlite(sqliteFile(folder));
    const tables = tablesOf(file);
    file.close();
    await db
      .transaction()
      .setIsolationLevel('repeatable read')
      .execute((source) =>
        copy
          .transaction()
          .execute((trx) => fill(trx, tables, (table) => postgresBatches(source, table), progress)),
      );
  } finally {
    await copy.destroy();
  }
}

export async function hasAccounts(db: Db): Promise<boolean> {
  return (await db.selectFrom('users').select('id').limit(1).executeTakeFirst()) !== undefined;
}

/**
 * Brings the SQLite database in `folder` up to date, then copies it into `db` in one transaction. It refuses
 * while a server has that file open, since what the server wrote next would be left behind.
 */
export async function loadDatabase(
  db: Db,
  folder: string,
  log: Logger,
  progress: CopyProgress,
): Promise<void> {
  await (await openDatabase({ DATA_DIR: folder }, log)).destroy();
  const file = new Sqlite(sqliteFile(folder), { timeout: 0 });
  try {
    try {
      file.exec('pragma locking_mode = exclusive; begin exclusive');
    } catch (cause) {
      throw new OperatorError(`A server is using ${sqliteFile(folder)}. Stop it first.`, { cause });
    }
    await db.transaction().execute(async (trx) => {
      await refuseIfInUse(trx);
      await fill(trx, tablesOf(file), (table) => sqliteBatches(file, table), progress);
    });
    if (isPostgres(db)) await sql`analyze`.execute(db);
  } finally {
    file.close();
  }
}

export async function refuseIfInUse(db: Db): Promise<void> {
  if (await hasAccounts(db)) {
    throw new OperatorError(
      'The database already has accounts. Point DATA_DIR or DATABASE_URL at an empty one.',
    );
  }
}
