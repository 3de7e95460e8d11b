// What the alert check reads and writes.
import { HOUR_MS, type StormCell } from '@storm-alert/domain';
import { CompiledQuery, type NotNull } from 'kysely';

import type { Dialect, Store } from './store.ts';
import type { Db, DeviceRow, LocatedAlert, TargetRow } from './tables.ts';
import { activeTargets } from './targets.ts';

const ROWS_PER_INSERT = 50;

const DEVICE_COLUMNS = [
  'id',
  'platform',
  'deliveryMode',
  'nightMode',
  'nightStart',
  'nightEnd',
  'timeZone',
  'clockOffsetMs',
  'pushToken',
] as const;
const PAST_COLUMNS = [
  'deviceId',
  'targetId',
  'lat',
  'lon',
  'cellId',
  'intensity',
  'etaMinutes',
  'frameMs',
  'quiet',
  'outcome',
] as const;

export type PastAlert = Pick<LocatedAlert, (typeof PAST_COLUMNS)[number]>;
export type NewAlert = Omit<LocatedAlert, 'serial'>;
export type Target = Omit<TargetRow, 'alertsOn' | 'createdAt' | 'updatedAt'>;

export interface Subscriber extends Pick<DeviceRow, (typeof DEVICE_COLUMNS)[number]> {
  targets: Target[];
  /** Its alerts from the hour up to the frame, but for those whose spot is erased. */
  past: PastAlert[];
}

/** By dialect, columns and number of rows. Building the text costs more than running it. */
const insertTexts = new Map<string, string>();

/** Resolves to how many were not stored already. */
async function insertAlerts(db: Db, dialect: Dialect, alerts: NewAlert[]): Promise<number> {
  const columns = Object.keys(alerts[0]!) as (keyof NewAlert)[];
  const shape = `${dialect} ${columns.join()} ${alerts.length}`;
  if (!insertTexts.has(shape)) {
    const query = db
      .insertInto('alerts')
      .values(alerts)
      .onConflict((conflict) => conflict.doNothing());
    insertTexts.set(shape, query.compile().sql);
  }
  const parameters = [];
  for (const alert of alerts) for (const column of columns) parameters.push(alert[column]);
  const inserted = await db.executeQuery(CompiledQuery.raw(insertTexts.get(shape)!, parameters));
  return Number(inserted.numAffectedRows);
}

/**
 * Stores the alerts that `alertsFor` gives for each device, and resolves to their number. The
 * devices are held meanwhile, so that a spot which is being erased cannot come back in an alert.
 */
export function addAlerts(
  { writeInBulk, dialect }: Store,
  deviceIds: string[],
  { frameMs, wallMs }: { frameMs: number; wallMs: number },
  alertsFor: (subscriber: Subscriber) => NewAlert[],
): Promise<number> {
  return writeInBulk(async (trx) => {
    const devices = await trx
      .selectFrom('devices')
      .select(DEVICE_COLUMNS)
      .where('id', 'in', deviceIds)
      .orderBy('id')
      .$if(dialect === 'postgres', (query) => query.forShare())
      .execute();
    const subscribers = new Map<string, Subscriber>(
      devices.map((device) => [device.id, Object.assign(device, { targets: [], past: [] })]),
    );
    const targets = await activeTargets(trx, wallMs)
      .select(['id', 'name', 'reportedMs'])
      .where('deviceId', 'in', deviceIds)
      .execute();
    for (const target of targets) subscribers.get(target.deviceId)?.targets.push(target);
    const past = await trx
      .selectFrom('alerts')
      .select(PAST_COLUMNS)
      .where('deviceId', 'in', deviceIds)
      .where('frameMs', '>', frameMs - HOUR_MS)
      .where('frameMs', '<=', frameMs)
      .where('cellId', 'is not', null)
      .$narrowType<{ lat: NotNull; lon: NotNull; cellId: NotNull; etaMinutes: NotNull }>()
      .execute();
    for (const alert of past) subscribers.get(alert.deviceId)?.past.push(alert);

    const alerts = [...subscribers.values()].flatMap(alertsFor);
    let stored = 0;
    for (let from = 0; from < alerts.length; from += ROWS_PER_INSERT)
      stored += await insertAlerts(trx, dialect, alerts.slice(from, from + ROWS_PER_INSERT));
    return stored;
  });
}

export async function saveAlertCells(
  db: Db,
  cells: readonly StormCell[],
  { frameMs, wallMs }: { frameMs: number; wallMs: number },
): Promise<void> {
  await db
    .insertInto('alertCells')
    .values(
      cells.map((cell) => ({
        frameMs,
        cellId: cell.id,
        json: JSON.stringify(cell),
        storedMs: wallMs,
      })),
    )
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
