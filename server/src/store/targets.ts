import {
  MAX_PLACES,
  POSITION_LIFETIME_MS,
  type AlertIntensity,
  type PlaceBody,
  type PlacesReply,
  type Point,
  type RadiusKm,
} from '@storm-alert/domain';
import type { NotNull, SelectQueryBuilder } from 'kysely';

import { eraseTarget } from './erase.ts';
import type { Db, DeviceRow, Tables } from './tables.ts';

export const currentTargetId = (deviceId: string): string => `current:${deviceId}`;

/** Reads the device as it is now and holds its row, so that its changes happen one at a time. */
function holdDevice(trx: Db, id: string, wallMs: number): Promise<DeviceRow> {
  const heard = trx.updateTable('devices').set({ heardMs: wallMs }).where('id', '=', id);
  return heard.returningAll().executeTakeFirstOrThrow();
}

export function savePlace(
  db: Db,
  place: PlaceBody & { id: string; deviceId: string },
  wallMs: number,
): Promise<'saved' | 'taken' | 'full'> {
  const { id, deviceId } = place;
  return db.transaction().execute(async (trx) => {
    const { minIntensity } = await holdDevice(trx, deviceId, wallMs);
    const others = await trx
      .selectFrom('targets')
      .select('id')
      .where('deviceId', '=', deviceId)
      .where('id', 'not in', [id, currentTargetId(deviceId)])
      .execute();
    if (others.length >= MAX_PLACES) return 'full';
    const row = { ...place, alertsOn: place.alertsOn ? (1 as const) : (0 as const), minIntensity };
    const saved = await trx
      .insertInto('targets')
      .values(row)
      .onConflict((conflict) =>
        conflict.column('id').doUpdateSet(row).where('targets.deviceId', '=', deviceId),
      )
      .returning('id')
      .executeTakeFirst();
    return saved ? 'saved' : 'taken';
  });
}

export async function listPlaces(db: Db, deviceId: string): Promise<PlacesReply['places']> {
  const rows = await db
    .selectFrom('targets')
    .select(['id', 'name', 'lat', 'lon', 'radiusKm', 'alertsOn', 'createdAt', 'updatedAt'])
    .where('deviceId', '=', deviceId)
    .where('id', '<>', currentTargetId(deviceId))
    .$narrowType<{ name: NotNull; createdAt: NotNull; updatedAt: NotNull }>()
    .orderBy('createdAt')
    .execute();
  return rows.map((row) => ({ ...row, alertsOn: row.alertsOn === 1 }));
}

export function deletePlace(db: Db, deviceId: string, id: string, wallMs: number): Promise<void> {
  return db.transaction().execute(async (trx) => {
    await holdDevice(trx, deviceId, wallMs);
    await eraseTarget(trx, deviceId, id);
  });
}

/** Keeps nothing while the device's toggle is off. */
export function savePosition(
  db: Db,
  deviceId: string,
  { lat, lon }: Point,
  wallMs: number,
): Promise<void> {
  return db.transaction().execute(async (trx) => {
    const device = await holdDevice(trx, deviceId, wallMs);
    if (!device.currentPosEnabled) return;
    const position = { lat, lon, reportedMs: wallMs };
    await trx
      .insertInto('targets')
      .values({
        ...position,
        id: currentTargetId(deviceId),
        deviceId,
        radiusKm: device.currentPosRadiusKm,
        alertsOn: 1,
        minIntensity: device.minIntensity,
      })
      .onConflict((conflict) => conflict.column('id').doUpdateSet(position))
      .execute();
  });
}

export interface TargetPoint extends Point {
  deviceId: string;
  radiusKm: RadiusKm;
  minIntensity: AlertIntensity;
}

/** The targets that can alert now. */
export function activeTargets(
  db: Db,
  wallMs: number,
): SelectQueryBuilder<Tables, 'targets', TargetPoint> {
  return db
    .selectFrom('targets')
    .select(['deviceId', 'lat', 'lon', 'radiusKm', 'minIntensity'])
    .where('alertsOn', '=', 1)
    .where((eb) =>
      eb('reportedMs', 'is', null).or('reportedMs', '>=', wallMs - POSITION_LIFETIME_MS),
    );
}

/** One page of them in order of device, with all or none of each device's. */
export async function activeTargetsAfter(
  db: Db,
  deviceId: string,
  limit: number,
  wallMs: number,
): Promise<TargetPoint[]> {
  const page = await activeTargets(db, wallMs)
    .where('deviceId', '>', deviceId)
    .orderBy('deviceId')
    .limit(limit)
    .execute();
  const cutOff = page[limit - 1]?.deviceId;
  return page.filter((target) => target.deviceId !== cutOff);
}
