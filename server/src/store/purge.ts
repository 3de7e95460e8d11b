import { setImmediate } from 'node:timers/promises';

import { HOUR_MS, POSITION_LIFETIME_MS } from '@storm-alert/domain';
import { sql } from 'kysely';

import { NO_POSITION, NO_SPOT } from './erase.ts';
import type { Db } from './tables.ts';

const DAY_MS = 24 * HOUR_MS;
const ALERTS_KEPT_MS = 7 * DAY_MS;
/** Longer than from one storm season to the next. */
const SILENT_DEVICES_KEPT_MS = 400 * DAY_MS;
const BATCH = 500;

/** In batches, so that requests are served in between. It writes only when something is due. */
async function drain<Row>(
  due: { limit(count: number): { execute(): Promise<Row[]> } },
  remove: (rows: Row[]) => { execute(): Promise<unknown> },
): Promise<void> {
  for (let rows; (rows = await due.limit(BATCH).execute()).length > 0; await setImmediate())
    await remove(rows).execute();
}

const ids = (rows: { id: string }[]): string[] => rows.map(({ id }) => id);
const serials = (rows: { serial: number }[]): number[] => rows.map(({ serial }) => serial);

/** Every age here is by the wall clock, so no date in a radar file can bring a purge forward. */
export async function purge(db: Db, wallMs: number): Promise<void> {
  const stale = ['reportedMs', '<', wallMs - POSITION_LIFETIME_MS] as const;
  await drain(
    db
      .selectFrom('targets')
      .select('id')
      .where(...stale),
    (rows) =>
      db
        .deleteFrom('targets')
        .where('id', 'in', ids(rows))
        .where(...stale),
  );
  // An alert keeps its cell until it is an hour old, so that the same storm does not sound again.
  const staleAlerts = db
    .selectFrom('alerts')
    .select('serial')
    .where(...stale);
  for (const [due, erased] of [
    [staleAlerts.where('storedMs', '<', wallMs - HOUR_MS), NO_SPOT],
    [staleAlerts.where('lat', 'is not', null), NO_POSITION],
  ] as const)
    await drain(due, (rows) =>
      db.updateTable('alerts').set(erased).where('serial', 'in', serials(rows)),
    );

  const oldMs = wallMs - ALERTS_KEPT_MS;
  await drain(db.selectFrom('alerts').select('serial').where('storedMs', '<', oldMs), (rows) =>
    db.deleteFrom('alerts').where('serial', 'in', serials(rows)),
  );
  await drain(db.selectFrom('alertCells').select('frameMs').where('storedMs', '<', oldMs), (rows) =>
    db.deleteFrom('alertCells').where(
      'frameMs',
      'in',
      rows.map(({ frameMs }) => frameMs),
    ),
  );

  // A phone that can still be reached keeps its places, however long the app stays closed.
  const silent = ['heardMs', '<', wallMs - SILENT_DEVICES_KEPT_MS] as const;
  await drain(
    db
      .selectFrom('devices')
      .select('id')
      .where(...silent)
      // Spelt as in its index. Nothing is sent to a browser, so its token is never found dead.
      .where(sql<boolean>`("pushToken" is null or platform = 'web') is true`),
    (rows) =>
      db
        .deleteFrom('devices')
        .where('id', 'in', ids(rows))
        .where(...silent),
  );
}
