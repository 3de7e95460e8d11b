import { setTimeout as wait } from 'node:timers/promises';

import type Database from 'better-sqlite3';
import {
  CompiledQuery,
  SqliteAdapter,
  SqliteDialect,
  SqliteDriver,
  type DatabaseConnection,
  type DialectAdapter,
  type Driver,
  type QueryResult,
  type SqliteDatabase,
  type SqliteStatement,
} from 'kysely';
import { LRUCache } from 'lru-cache';

const LOCK_TIMEOUT_MS = 5000;

/** SQLite can roll back a half-done migration, though Kysely does not ask it to by default. */
class AtomicMigrations extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

/** For a file that other threads and servers write to as well. */
class SharedFileDriver extends SqliteDriver {
  /** SQLite's own wait for a lock would stop the thread, and with it the radar's routes. */
  override async acquireConnection(): Promise<DatabaseConnection> {
    const connection = await super.acquireConnection();
    async function executeQuery<Row>(query: CompiledQuery): Promise<QueryResult<Row>> {
      for (const deadlineMs = performance.now() + LOCK_TIMEOUT_MS; ; await wait(1)) {
        try {
          return await connection.executeQuery<Row>(query);
        } catch (error) {
          const isLocked = (error as { code?: string }).code?.startsWith('SQLITE_BUSY');
          if (!isLocked || performance.now() > deadlineMs) throw error;
        }
      }
    }
    return { executeQuery, streamQuery: connection.streamQuery.bind(connection) };
  }

  /** A transaction that reads first would fail if another wrote before it came to write. */
  override async beginTransaction(connection: DatabaseConnection): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }
}

/** Rows are read as arrays and named here, in little over half the time that the library takes. */
function prepare(database: Database.Database, sql: string): SqliteStatement {
  const statement = database.prepare<unknown[], unknown[]>(sql);
  return {
    reader: statement.reader,
    run: (parameters) => statement.run(parameters),
    iterate: (parameters) => statement.raw(false).iterate(parameters),
    all(parameters) {
      const rows = statement.raw().all(parameters);
      const names = statement.columns().map(({ name }) => name);
      // A copy has all its properties in place, which adding them one by one would not give.
      const blank = Object.fromEntries(names.map((name): [string, unknown] => [name, null]));
      return rows.map((values) => {
        const row = { ...blank };
        for (let i = 0; i < names.length; i++) row[names[i]!] = values[i];
        return row;
      });
    },
  };
}

export class Sqlite extends SqliteDialect {
  private readonly database: SqliteDatabase;

  constructor(file: Database.Database) {
    const statements = new LRUCache<string, SqliteStatement>({
      max: 300,
      memoMethod: (sql) => prepare(file, sql),
    });
    const database = {
      prepare: (sql: string) => statements.memo(sql),
      close: () => void file.close(),
      get inTransaction() {
        return file.inTransaction;
      },
    };
    super({ database });
    this.database = database;
  }

  override createDriver(): Driver {
    return new SharedFileDriver({ database: this.database });
  }

  override createAdapter(): DialectAdapter {
    return new AtomicMigrations();
  }
}
