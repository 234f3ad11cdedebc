import { sql } from 'kysely';
import { isPostgres } from './engine';
import { isDeadlock } from './errors';
import type { Db } from './tables';

const MAX_ATTEMPTS = 5;

/**
 * Runs `work` atomically, as part of the outer transaction if `db` is one. PostgreSQL may run it again
 * after a deadlock and SQLite holds up other writers meanwhile, so it must do nothing but query `trx`.
 */
export async function transaction<Result>(db: Db, work: (trx: Db) => Promise<Result>): Promise<Result> {
  if (db.isTransaction) return work(db);
  for (let attempt = 1; ; attempt++) {
    try {
      return await db.transaction().execute(work);
    } catch (error) {
      if (!isDeadlock(error) || attempt === MAX_ATTEMPTS) throw error;
    }
  }
}

/**
 * Makes transactions that lock the same key take turns, across processes, until they end.
 * SQLite's already do.
 */
export async function lock(trx: Db, ...keys: string[]): Promise<void> {
  if (!trx.isTransaction) throw new Error('A lock lasts as long as a transaction, so it needs one.');
  if (!isPostgres(trx)) return;
  for (const key of keys.toSorted()) {
    await sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`.execute(trx);
  }
}
