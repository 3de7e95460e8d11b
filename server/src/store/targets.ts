import {
  MAX_PLACES,
  POSITION_LIFETIME_MS,
  type PlaceBody,
  type PlacesReply,
  type Point,
} from '@storm-alert/domain';
import type { NotNull } from 'kysely';

import type { Db, DeviceRow } from './tables.ts';

export const currentTargetId = (deviceId: string): string => `current:${deviceId}`;

/** Reads the device as it is now and holds its row, so that its changes happen one at a time. */
function withDevice<T>(
  db: Db,
  id: string,
  wallMs: number,
  change: (trx: Db, device: DeviceRow) => Promise<T>,
): Promise<T> {
  return db
    .transaction()
    .execute(async (trx) =>
      change(
        trx,
        await trx
          .updateTable('devices')
          .set({ heardMs: wallMs })
          .where('id', '=', id)
          .returningAll()
          .executeTakeFirstOrThrow(),
      ),
    );
}

export function savePlace(
  db: Db,
  place: PlaceBody & { id: string; deviceId: string },
  wallMs: number,
): Promise<'saved' | 'taken' | 'full'> {
  const { id, deviceId } = place;
  return withDevice(db, deviceId, wallMs, async (trx, { minIntensity }) => {
    const others = await trx
      .selectFrom('targets')
      .select('serial')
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

export async function deleteTarget(db: Db, deviceId: string, id: string): Promise<void> {
  await db.deleteFrom('targets').where('id', '=', id).where('deviceId', '=', deviceId).execute();
}

/** Keeps nothing while the device's toggle is off. */
export function savePosition(
  db: Db,
  deviceId: string,
  { lat, lon }: Point,
  clock: { nowMs: number; wallMs: number },
): Promise<void> {
  return withDevice(
    db,
    deviceId,
    clock.wallMs,
    async (trx, { currentPosEnabled, currentPosRadiusKm, minIntensity }) => {
      if (!currentPosEnabled) return;
      const position = { lat, lon, reportedMs: clock.nowMs };
      await trx
        .insertInto('targets')
        .values({
          ...position,
          id: currentTargetId(deviceId),
          deviceId,
          radiusKm: currentPosRadiusKm,
          alertsOn: 1,
          minIntensity,
        })
        .onConflict((conflict) => conflict.column('id').doUpdateSet(position))
        .execute();
    },
  );
}

/** For when a replay's first frame moves the server's clock to another day. */
export async function redatePositions(db: Db, nowMs: number): Promise<void> {
  await db
    .updateTable('targets')
    .set({ reportedMs: nowMs })
    .where('reportedMs', 'is not', null)
    .execute();
}

export interface TargetPoint extends Point {
  serial: number;
  radiusKm: number;
  minIntensity: number;
}

/** One page of the targets that can alert now, in order of serial. */
export function activeTargetsAfter(
  db: Db,
  serial: number,
  limit: number,
  nowMs: number,
): Promise<TargetPoint[]> {
  return db
    .selectFrom('targets')
    .select(['serial', 'lat', 'lon', 'radiusKm', 'minIntensity'])
    .where('serial', '>', serial)
    .where('alertsOn', '=', 1)
    .where((eb) =>
      eb('reportedMs', 'is', null).or('reportedMs', '>=', nowMs - POSITION_LIFETIME_MS),
    )
    .orderBy('serial')
    .limit(limit)
    .execute();
}
