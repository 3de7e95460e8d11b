import { mkdirSync } from 'node:fs';
import { join } from 'node:path';

import Database from 'better-sqlite3';
import { Kysely, SqliteAdapter, SqliteDialect, type DialectAdapter } from 'kysely';

import type { Lock, Store } from './store.ts';
import type { Tables } from './tables.ts';

export const DATABASE_FILE = 'storm-alert.db';

/** SQLite can roll back a half-done migration, though Kysely does not ask it to by default. */
class AtomicMigrations extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

class Sqlite extends SqliteDialect {
  override createAdapter(): DialectAdapter {
    return new AtomicMigrations();
  }
}

/** The system drops a file's lock when its process dies, however it dies. */
function tryLock(path: string): Lock | undefined {
  const file = new Database(path, { timeout: 0 });
  try {
    file.exec('pragma journal_mode = memory; begin exclusive');
    return { lost: new AbortController().signal, release: () => void file.close() };
  } catch (error) {
    file.close();
    if ((error as { code?: string }).code === 'SQLITE_BUSY') return undefined;
    throw error;
  }
}

export function openSqlite(folder: string): Store {
  // It holds home addresses, so it is the owner's alone.
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  const database = new Database(join(folder, DATABASE_FILE));
  // "Full" makes an acknowledged write survive a power cut too.
  database.exec(
    'pragma journal_mode = wal; pragma synchronous = full; pragma journal_size_limit = 8388608; pragma secure_delete = fast',
  );
  return {
    db: new Kysely<Tables>({ dialect: new Sqlite({ database }) }),
    tryLock: async () => tryLock(join(folder, 'ingest.lock')),
  };
}
