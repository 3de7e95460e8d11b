import type { Db } from './tables.ts';

/** All that could tell where an alert was for: a distance and a time from a known cell would do. */
export const NO_POSITION = {
  placeName: null,
  lat: null,
  lon: null,
  etaMinutes: null,
  contactMs: null,
  distanceKm: null,
  said: null,
} as const;

/** The cell too, which tells roughly where. */
export const NO_SPOT = { ...NO_POSITION, reportedMs: null, cellId: null } as const;

export async function deleteTarget(trx: Db, deviceId: string, id: string): Promise<void> {
  await trx.deleteFrom('targets').where('deviceId', '=', deviceId).where('id', '=', id).execute();
}

/** The caller holds the device's row, so that no alert for the target is being stored meanwhile. */
export async function eraseTarget(trx: Db, deviceId: string, id: string): Promise<void> {
  await deleteTarget(trx, deviceId, id);
  await trx
    .updateTable('alerts')
    .set(NO_SPOT)
    .where('deviceId', '=', deviceId)
    .where('targetId', '=', id)
    .where('lat', 'is not', null)
    .execute();
}
