import { mkdirSync } from 'node:fs';
import { open } from 'node:fs/promises';
import { join } from 'node:path';

import Database from 'better-sqlite3';
import { Kysely, sql } from 'kysely';

import { migrate } from './migrations/index.ts';
import { Sqlite } from './sqliteDialect.ts';
import type { Lock, Store } from './store.ts';
import type { Tables } from './tables.ts';

export const DATABASE_FILE = 'storm-alert.db';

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
  // Only `flush` and `scrub` wait for the disk, so that no commit stops the API's thread.
  database.exec(
    'pragma journal_mode = wal; pragma synchronous = normal; pragma wal_autocheckpoint = 0',
  );
  database.pragma('secure_delete = on');
  const db = new Kysely<Tables>({ dialect: new Sqlite(database) });
  async function flush(): Promise<void> {
    const log = await open(join(folder, `${DATABASE_FILE}-wal`), 'r+');
    await log.datasync().finally(() => log.close());
  }
  return {
    db,
    dialect: 'sqlite',
    isAmong: (column, values) =>
      sql`${sql.ref(column)} in (select value from json_each(${JSON.stringify(values)}))`,
    async migrate() {
      await migrate(db, 'sqlite');
      // Release 0.1 left deleted rows in free pages. A vacuum cannot be part of a migration.
      if (database.pragma('user_version', { simple: true }) === 0)
        database.exec('vacuum; pragma user_version = 1');
      // From here on the dialect waits for a lock, without blocking the thread.
      database.pragma('busy_timeout = 0');
    },
    flush,
    tryLock: async () => tryLock(join(folder, 'ingest.lock')),
    // The write-ahead log keeps earlier copies of pages. A backup that is reading it is not waited for.
    async scrub() {
      await flush();
      // The first pass does the copying, and holds up no writer.
      const passes = 'pragma wal_checkpoint(passive); pragma wal_checkpoint(truncate)';
      await db.connection().execute(async () => void database.exec(passes));
    },
  };
}
