// What the alert check reads and writes.
import { HOUR_MS, type StormCell } from '@storm-alert/domain';

import type { AlertRow, Db, DeviceRow, TargetRow } from './tables.ts';

export type PastAlert = Pick<
  AlertRow,
  'targetId' | 'cellId' | 'intensity' | 'frameMs' | 'outcome' | 'delivery'
>;

export type TargetWithDevice = Omit<TargetRow, 'reportedMs' | 'createdAt' | 'updatedAt'> &
  Pick<
    DeviceRow,
    | 'platform'
    | 'deliveryMode'
    | 'nightMode'
    | 'nightStart'
    | 'nightEnd'
    | 'timeZone'
    | 'clockOffsetMs'
  >;

export function targetsWithDevices(db: Db, serials: number[]): Promise<TargetWithDevice[]> {
  return db
    .selectFrom('targets')
    .innerJoin('devices', 'devices.id', 'targets.deviceId')
    .select([
      'serial',
      'targets.id',
      'deviceId',
      'name',
      'lat',
      'lon',
      'radiusKm',
      'alertsOn',
      'targets.minIntensity',
    ])
    .select([
      'platform',
      'deliveryMode',
      'nightMode',
      'nightStart',
      'nightEnd',
      'timeZone',
      'clockOffsetMs',
    ])
    .where('serial', 'in', serials)
    .execute();
}

/** By device: its alerts from the hour up to a frame. */
export async function recentAlerts(
  db: Db,
  deviceIds: string[],
  frameMs: number,
): Promise<Map<string, PastAlert[]>> {
  const byDevice = new Map(deviceIds.map((id): [string, PastAlert[]] => [id, []]));
  const rows = await db
    .selectFrom('alerts')
    .select(['deviceId', 'targetId', 'cellId', 'intensity', 'frameMs', 'outcome', 'delivery'])
    .where('deviceId', 'in', deviceIds)
    .where('frameMs', '>', frameMs - HOUR_MS)
    .where('frameMs', '<=', frameMs)
    .execute();
  for (const row of rows) byDevice.get(row.deviceId)!.push(row);
  return byDevice;
}

export async function saveAlertCells(
  db: Db,
  frameMs: number,
  cells: readonly StormCell[],
): Promise<void> {
  await db
    .insertInto('alertCells')
    .values(
      cells.map((cell) => ({
        frameMs,
        cellId: cell.id,
        json: JSON.stringify(cell),
      })),
    )
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Resolves to how many were not stored already. */
export async function saveAlerts(db: Db, alerts: Omit<AlertRow, 'serial'>[]): Promise<number> {
  if (alerts.length === 0) return 0;
  const stored = await db
    .insertInto('alerts')
    .values(alerts)
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirst();
  return Number(stored.numInsertedOrUpdatedRows);
}
