import { setImmediate } from 'node:timers/promises';
import type { Db } from './tables';
import { transaction } from './transaction';

const BATCH_SIZE = 100;

interface Rows<Row> {
  limit(count: number): { execute(): Promise<Row[]> };
}

/**
 * Handles rows until `select` finds no more, so `handle` must take each out of its reach. The short
 * transactions let other requests in between, and a crash loses only the one that was open.
 */
export async function inBatches<Row>(
  db: Db,
  select: (trx: Db) => Rows<Row>,
  handle: (trx: Db, row: Row) => Promise<unknown>,
): Promise<void> {
  for (let handled = BATCH_SIZE; handled === BATCH_SIZE; await setImmediate()) {
    handled = await transaction(db, async (trx) => {
      const rows = await select(trx).limit(BATCH_SIZE).execute();
      for (const row of rows) await handle(trx, row);
      return rows.length;
    });
  }
}
