import { setImmediate as yieldTurn } from 'node:timers/promises';

import { HOUR_MS, POSITION_LIFETIME_MS } from '@storm-alert/domain';

import type { Db } from './tables.ts';

const DAY_MS = 24 * HOUR_MS;
const ALERTS_KEPT_MS = 7 * DAY_MS;
/** Longer than from one storm season to the next. */
const SILENT_DEVICES_KEPT_MS = 400 * DAY_MS;
const BATCH = 1000;

export async function purge(
  db: Db,
  { nowMs, wallMs }: { nowMs: number; wallMs: number },
): Promise<void> {
  const oldAlerts = db
    .selectFrom('alerts')
    .select('serial')
    .where('issuedMs', '<', nowMs - ALERTS_KEPT_MS)
    .limit(BATCH);
  while (
    (await db.deleteFrom('alerts').where('serial', 'in', oldAlerts).executeTakeFirst())
      .numDeletedRows > 0
  )
    await yieldTurn();
  await db
    .deleteFrom('alertCells')
    .where('frameMs', '<', nowMs - ALERTS_KEPT_MS - HOUR_MS)
    .execute();
  await db
    .deleteFrom('targets')
    .where('reportedMs', '<', nowMs - POSITION_LIFETIME_MS)
    .execute();
  // A phone that can still be reached keeps its places, however long the app stays closed.
  await db
    .deleteFrom('devices')
    .where('heardMs', '<', wallMs - SILENT_DEVICES_KEPT_MS)
    .where('pushToken', 'is', null)
    .execute();
}
