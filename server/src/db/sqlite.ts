import Sqlite from 'better-sqlite3';
import {
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type CompiledQuery,
  type DatabaseConnection,
  type Dialect,
  type Driver,
  type QueryResult,
} from 'kysely';
import { LRUCache } from 'lru-cache';

const WRITE_WAIT_MS = 15_000;

/** One handle on the file, with its prepared statements. */
class Handle {
  readonly file: Sqlite.Database;
  readonly #statements = new LRUCache<string, Sqlite.Statement>({ max: 500 });

  constructor(path: string) {
    this.file = new Sqlite(path);
    this.file.pragma('journal_mode = WAL');
    this.file.pragma('synchronous = FULL');
    this.file.pragma('foreign_keys = ON');
    this.file.pragma('journal_size_limit = 67108864');
  }

  prepare(sql: string): Sqlite.Statement {
    let statement = this.#statements.get(sql);
    if (!statement) this.#statements.set(sql, (statement = this.file.prepare(sql)));
    return statement;
  }

  execute<Row>({ sql, parameters }: CompiledQuery): QueryResult<Row> {
    const statement = this.prepare(sql);
    if (statement.reader) return { rows: statement.all(parameters) as Row[] };
    return { rows: [], numAffectedRows: BigInt(statement.run(parameters).changes) };
  }
}

/** Hands the right to write from one caller to the next, in order. */
class WriteTurns {
  isTaken = false;
  readonly #waiting = new Set<() => void>();

  async take(): Promise<void> {
    if (!this.isTaken) {
      this.isTaken = true;
      return;
    }
    await new Promise<void>((resolve, reject) => {
      const start = (): void => {
        clearTimeout(timer);
        resolve();
      };
      const timer = setTimeout(() => {
        this.#waiting.delete(start);
        const message = 'A write waited too long for a transaction. Inside one, write through `trx`.';
        reject(Object.assign(new Error(message), { code: 'SQLITE_BUSY' }));
      }, WRITE_WAIT_MS);
      this.#waiting.add(start);
    });
  }

  pass(): void {
    const [next] = this.#waiting;
    this.isTaken = next !== undefined;
    if (!next) return;
    this.#waiting.delete(next);
    next();
  }
}

/**
 * Kysely's own driver prepares each statement anew and queues reads behind transactions. Here writers
 * take turns on one handle, and a read that arrives during a transaction sees the committed data
 * through a second one, as it would on PostgreSQL.
 */
function createDriver(path: string): Driver {
  const writer = new Handle(path);
  const reader = new Handle(path);
  const turns = new WriteTurns();
  let inTransaction: DatabaseConnection | null = null;

  async function execute<Row>(
    connection: DatabaseConnection,
    query: CompiledQuery,
  ): Promise<QueryResult<Row>> {
    if (connection === inTransaction) {
      // After some errors, such as a full disk, SQLite has rolled back by itself.
      if (!writer.file.inTransaction) throw new Error('The transaction was already rolled back.');
      return writer.execute(query);
    }
    if (!turns.isTaken) return writer.execute(query);
    if (reader.prepare(query.sql).readonly) return reader.execute(query);
    await turns.take();
    try {
      return writer.execute(query);
    } finally {
      turns.pass();
    }
  }

  return {
    init: () => Promise.resolve(),
    acquireConnection() {
      const connection: DatabaseConnection = {
        executeQuery: (query) => execute(connection, query),
        streamQuery() {
          throw new Error('Read in pages instead of streaming.');
        },
      };
      return Promise.resolve(connection);
    },
    async beginTransaction(connection) {
      await turns.take();
      inTransaction = connection;
      // A deferred transaction would fail, not wait, if another process wrote after its first read.
      writer.prepare('begin immediate').run();
    },
    commitTransaction() {
      writer.prepare('commit').run();
      return Promise.resolve();
    },
    rollbackTransaction() {
      if (writer.file.inTransaction) writer.prepare('rollback').run();
      return Promise.resolve();
    },
    releaseConnection(connection) {
      if (connection === inTransaction) {
        inTransaction = null;
        turns.pass();
      }
      return Promise.resolve();
    },
    async destroy() {
      await turns.take();
      reader.file.close();
      writer.file.close();
    },
  };
}

/** SQLite can roll a schema change back, which keeps a killed migration from leaving half its tables. */
class TransactionalAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

export function sqliteDialect(path: string): Dialect {
  return {
    createDriver: () => createDriver(path),
    createAdapter: () => new TransactionalAdapter(),
    createQueryCompiler: () => new SqliteQueryCompiler(),
    createIntrospector: (db) => new SqliteIntrospector(db),
  };
}
