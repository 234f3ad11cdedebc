import type { Compilable, CompiledQuery } from 'kysely';
import { isPostgres } from './engine';
import { nameStatement } from './postgres';
import type { Db } from './tables';

class Placeholder {
  constructor(readonly name: string) {}
}

const placeholders = new Proxy({}, { get: (_, name) => new Placeholder(String(name)) });

/**
 * A query for hot paths, built and planned once instead of on every call. `build` receives stand-ins for
 * the values, so it may pass them to the query builder but not look at them or compute with them.
 */
export function prepared<Values extends object, Row>(
  build: (db: Db, values: Values) => Compilable<Row>,
): (db: Db, values: Values) => Promise<Row[]> {
  const byEngine = new Map<boolean, CompiledQuery<Row>>();
  return async (db, values) => {
    const postgres = isPostgres(db);
    let query = byEngine.get(postgres);
    if (!query) {
      query = build(db, placeholders as Values).compile();
      byEngine.set(postgres, query);
      if (postgres) nameStatement(query.sql);
    }
    const parameters = query.parameters.map((parameter) =>
      parameter instanceof Placeholder ? values[parameter.name as keyof Values] : parameter,
    );
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}
