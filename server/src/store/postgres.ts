import { Socket } from 'node:net';

import { Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';

import { migrate } from './migrations/index.ts';
import type { Lock, Store } from './store.ts';
import type { Db, Tables } from './tables.ts';

const INGEST_LOCK = 0x53746f72;
const HEARTBEAT_MS = 5000;

// Serials and counts are 64-bit there, and far below 2^53 here.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

/**
 * The lock lasts as long as its connection. If the holder's machine vanishes, the database ends
 * the silent session; if the database vanishes, the holder's heartbeat fails and it stands down.
 */
async function tryLock(config: pg.ClientConfig, heartbeatMs: number): Promise<Lock | undefined> {
  const client = new pg.Client(config);
  const lost = new AbortController();
  const heartbeat = setInterval(
    () => client.query('select 1').catch(() => lost.abort()),
    heartbeatMs,
  );
  const release = (): Promise<void> => {
    clearInterval(heartbeat);
    return client.end();
  };
  client.on('error', () => lost.abort());
  let held = false;
  try {
    await client.connect();
    await client.query(`set idle_session_timeout = ${4 * heartbeatMs}`);
    held = (
      await client.query<{ held: boolean }>('select pg_try_advisory_lock($1) as held', [
        INGEST_LOCK,
      ])
    ).rows[0]!.held;
    return held ? { lost: lost.signal, release } : undefined;
  } finally {
    if (!held) await release();
  }
}

/** After a failover the old connections go silent, and only a broken one leaves the pool. */
function socketThatBreaksAfter(silenceMs: number): Socket {
  const socket = new Socket();
  return socket.setTimeout(silenceMs, () => socket.destroy(new Error('The database is silent')));
}

function connect(config: pg.PoolConfig): Db {
  const pool = new pg.Pool(config);
  // A broken connection fails the query that uses it, and the pool opens another for the next.
  pool.on('error', () => undefined).on('connect', (client) => client.on('error', () => undefined));
  return new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
}

export function openPostgres(connectionString: string, heartbeatMs = HEARTBEAT_MS): Store {
  const patientConfig = {
    connectionString,
    connectionTimeoutMillis: 2 * heartbeatMs,
    // A server that stalls in a transaction loses its rows before another gives up waiting for them.
    idle_in_transaction_session_timeout: 1.5 * heartbeatMs,
  };
  const config = { ...patientConfig, stream: () => socketThatBreaksAfter(2 * heartbeatMs) };
  // The pool closes an unused connection before its silence would break it.
  const db = connect({ ...config, idleTimeoutMillis: heartbeatMs });
  return {
    db,
    dialect: 'postgres',
    isAmong: (column, values) => sql`${sql.ref(column)} = any(${values})`,
    async migrate() {
      // Copying a large table takes longer than a query is otherwise given.
      const patient = connect(patientConfig);
      await migrate(patient, 'postgres').finally(() => patient.destroy());
    },
    flush: async () => undefined,
    tryLock: () => tryLock(config, heartbeatMs),
    // Its own vacuum frees erased rows, and nothing can overwrite its files from here.
    scrub: async () => undefined,
  };
}
