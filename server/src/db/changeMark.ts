import { sql } from 'kysely';
import { isPostgres } from './engine';
import { prepared } from './prepared';
import type { Db } from './tables';

// The snapshot lists which transactions have ended.
const POSTGRES_MARK = sql<string>`cast(pg_current_snapshot() as text)`;
// Commits by other handles, and rows changed by this one. The two handles count separately, so the one
// that never writes, which answers while a transaction is open, gives null.
const SQLITE_MARK = sql<
  string | null
>`(select data_version from pragma_data_version) || ':' || nullif(total_changes(), 0)`;

const selectMark = prepared((db) =>
  db.selectNoFrom((isPostgres(db) ? POSTGRES_MARK : SQLITE_MARK).as('mark')),
);

/** Equal marks mean that no process committed anything in between. Null when that cannot be told. */
export async function changeMark(db: Db): Promise<string | null> {
  return (await selectMark(db, {}))[0]?.mark ?? null;
}
