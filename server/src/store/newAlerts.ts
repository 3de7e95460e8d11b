// What the alert check reads and writes.
import { HOUR_MS, type StormCell } from '@storm-alert/domain';
import { CompiledQuery } from 'kysely';

import type { Dialect, Store } from './store.ts';
import type { AlertRow, Db, DeviceRow, LocatedAlert, TargetRow } from './tables.ts';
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
  'contactMs',
  'issuedMs',
  'frameMs',
  'quiet',
  'outcome',
] as const;

export type PastAlert = Pick<AlertRow, (typeof PAST_COLUMNS)[number]>;
export type NewAlert = Omit<LocatedAlert, 'serial'>;
export type ActiveTarget = Omit<TargetRow, 'alertsOn' | 'createdAt' | 'updatedAt'>;

export interface Subscriber extends Pick<DeviceRow, (typeof DEVICE_COLUMNS)[number]> {
  targets: ActiveTarget[];
  /** Its alerts from the hour up to the frame. */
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

export async function loadSubscribers(
  { db, isAmong }: Store,
  deviceIds: string[],
  { frameMs, wallMs }: { frameMs: number; wallMs: number },
): Promise<Subscriber[]> {
  const isTheirs = isAmong('deviceId', deviceIds);
  const [devices, targets, past] = await Promise.all([
    db.selectFrom('devices').select(DEVICE_COLUMNS).where(isAmong('id', deviceIds)).execute(),
    activeTargets(db, wallMs).select(['id', 'name', 'reportedMs']).where(isTheirs).execute(),
    db
      .selectFrom('alerts')
      .select(PAST_COLUMNS)
      .where(isTheirs)
      .where('frameMs', '>', frameMs - HOUR_MS)
      .where('frameMs', '<=', frameMs)
      .execute(),
  ]);
  const subscribers = new Map<string, Subscriber>(
    devices.map((device) => [device.id, Object.assign(device, { targets: [], past: [] })]),
  );
  for (const target of targets) subscribers.get(target.deviceId)?.targets.push(target);
  for (const alert of past) subscribers.get(alert.deviceId)?.past.push(alert);
  return [...subscribers.values()];
}

/**
 * Stores the alerts whose target still exists, and resolves to their number. The targets are held
 * meanwhile, so that a spot which is being erased cannot come back in an alert.
 */
export function addAlerts({ db, dialect, isAmong }: Store, alerts: NewAlert[]): Promise<number> {
  const deviceIds = [...new Set(alerts.map(({ deviceId }) => deviceId))];
  return db.transaction().execute(async (trx) => {
    // Whoever changes a target holds its device's row. SQLite has one writer anyway.
    if (dialect === 'postgres')
      await trx
        .selectFrom('devices')
        .select([])
        .where(isAmong('id', deviceIds))
        .orderBy('id')
        .forShare()
        .execute();
    const targets = await trx
      .selectFrom('targets')
      .select('id')
      .where(isAmong('deviceId', deviceIds))
      .execute();
    const existing = new Set(targets.map(({ id }) => id));
    const due = alerts.filter(({ targetId }) => existing.has(targetId));
    let stored = 0;
    for (let from = 0; from < due.length; from += ROWS_PER_INSERT)
      stored += await insertAlerts(trx, dialect, due.slice(from, from + ROWS_PER_INSERT));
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
