import { PostgresAdapter, sql, type Expression, type Kysely, type RawBuilder } from 'kysely';

/** For `db/` alone: everything else is written in the SQL that both engines share. */
export function isPostgres<Tables>(db: Kysely<Tables>): boolean {
  return db.getExecutor().adapter instanceof PostgresAdapter;
}

/** The column type for text that must sort the same on both engines, whatever PostgreSQL's locale. */
export function bytewiseText(db: Kysely<unknown>): RawBuilder<unknown> {
  return isPostgres(db) ? sql`text collate "C"` : sql`text`;
}

/** The column type for a Buffer. */
export function binary(db: Kysely<unknown>): 'bytea' | 'blob' {
  return isPostgres(db) ? 'bytea' : 'blob';
}

/** Several values as the text of one JSON array. */
export function jsonArray<Tables>(db: Kysely<Tables>, values: Expression<unknown>[]): RawBuilder<string> {
  const list = sql.join(values);
  return isPostgres(db) ? sql`cast(json_build_array(${list}) as text)` : sql`json_array(${list})`;
}
