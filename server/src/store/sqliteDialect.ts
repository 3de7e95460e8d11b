import type Database from 'better-sqlite3';
import {
  CompiledQuery,
  SqliteAdapter,
  SqliteDialect,
  SqliteDriver,
  type DatabaseConnection,
  type DialectAdapter,
  type Driver,
  type SqliteDatabase,
  type SqliteStatement,
} from 'kysely';
import { LRUCache } from 'lru-cache';

/** SQLite can roll back a half-done migration, though Kysely does not ask it to by default. */
class AtomicMigrations extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

/** A transaction that reads first would fail if another server wrote before it came to write. */
class ImmediateTransactions extends SqliteDriver {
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
    return new ImmediateTransactions({ database: this.database });
  }

  override createAdapter(): DialectAdapter {
    return new AtomicMigrations();
  }
}
