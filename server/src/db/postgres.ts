import { PostgresDialect, type Dialect, type PostgresPoolClient } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';

const statementNames = new Map<string, string>();

/** Has each connection parse and plan this SQL once. */
export function nameStatement(text: string): void {
  if (!statementNames.has(text)) statementNames.set(text, `statement${statementNames.size}`);
}

export function connectionOptions(url: string): pg.ClientConfig {
  const types = new pg.TypeOverrides();
  // Instants, counts and sums all fit a double, and SQLite gives them as numbers.
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  return {
    connectionString: url,
    types,
    connectionTimeoutMillis: 5_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
  };
}

function usingNamedStatements(client: pg.PoolClient): PostgresPoolClient {
  const query = (text: string, values: unknown[]): Promise<pg.QueryResult> =>
    client.query({ text, values, name: statementNames.get(text) });
  return { query: query as unknown as PostgresPoolClient['query'], release: () => client.release() };
}

export function postgresDialect(url: string, log: Logger): Dialect {
  const pool = new pg.Pool({ ...connectionOptions(url), max: 10 });
  // Without these listeners, a restart of PostgreSQL would end the process.
  pool.on('error', (err) => log.warn({ err }, 'An idle database connection was lost'));
  pool.on('connect', (client) => client.on('error', () => {}));
  return new PostgresDialect({
    pool: { connect: async () => usingNamedStatements(await pool.connect()), end: () => pool.end() },
  });
}
