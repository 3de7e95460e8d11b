import { setTimeout as wait } from 'node:timers/promises';

import { HOUR_MS, POSITION_LIFETIME_MS } from '@storm-alert/domain';
import { sql, type RawBuilder } from 'kysely';

import { NO_POSITION, NO_SPOT } from './erase.ts';
import type { Db } from './tables.ts';

const DAY_MS = 24 * HOUR_MS;
const ALERTS_KEPT_MS = 7 * DAY_MS;
/** Longer than from one storm season to the next. */
const SILENT_DEVICES_KEPT_MS = 400 * DAY_MS;
const BATCH = 500;

/** Deletes the rows that are due, or only clears these columns. In batches, so that others can write. */
async function drain(
  db: Db,
  table: string,
  key: string,
  due: RawBuilder<unknown>,
  cleared?: object,
): Promise<void> {
  const [rows, id] = [sql.table(table), sql.ref(key)];
  const batch = sql`select ${id} from ${rows} where ${due} limit ${BATCH}`;
  const nulls = Object.keys(cleared ?? {}).map((column) => sql`${sql.ref(column)} = null`);
  const change = cleared ? sql`update ${rows} set ${sql.join(nulls)}` : sql`delete from ${rows}`;
  for (; (await batch.execute(db)).rows.length > 0; await wait(2))
    await sql`${change} where ${id} in (${batch}) and (${due}) is true`.execute(db);
}

/** Every age here is by the wall clock, so no date in a radar file can bring a purge forward. */
export async function purge(db: Db, wallMs: number): Promise<void> {
  const stale = sql`"reportedMs" < ${wallMs - POSITION_LIFETIME_MS}`;
  await drain(db, 'targets', 'id', stale);
  // An alert keeps its cell until it is an hour old, so that the same storm does not sound again.
  const hourOld = sql`"storedMs" + ${HOUR_MS} < ${wallMs}`;
  await drain(db, 'alerts', 'serial', sql`${stale} and ${hourOld}`, NO_SPOT);
  await drain(db, 'alerts', 'serial', sql`${stale} and lat is not null`, NO_POSITION);

  const old = sql`"storedMs" < ${wallMs - ALERTS_KEPT_MS}`;
  await drain(db, 'alerts', 'serial', old);
  await drain(db, 'alertCells', 'frameMs', old);

  // A phone that can still be reached keeps its places, however long the app stays closed.
  // Nothing is sent to a browser, so its token is never found dead. This is spelt as in its index.
  const unreachable = sql`("pushToken" is null or platform = 'web') is true`;
  const silent = sql`"heardMs" < ${wallMs - SILENT_DEVICES_KEPT_MS}`;
  await drain(db, 'devices', 'id', sql`${unreachable} and ${silent}`);
}
