import {
  isAlertExpired,
  toIso,
  type Alert,
  type AlertDetail,
  type StormCell,
} from '@storm-alert/domain';

import type { AlertRow, Db } from './tables.ts';

export const HISTORY_LENGTH = 100;

/** Expiry follows from the time, and never hides that an alert was suppressed. */
export function alertOf(row: AlertRow, nowMs: number): Alert {
  const { id, deviceId, placeName, radiusKm, cellId, intensity, etaMinutes, distanceKm, delivery } =
    row;
  return {
    id,
    deviceId,
    target: placeName === null ? 'current' : 'place',
    placeId: placeName === null ? null : row.targetId,
    placeName,
    radiusKm,
    cellId,
    intensity,
    etaMinutes,
    contactAt: toIso(row.contactMs),
    distanceKm,
    issuedAt: toIso(row.issuedMs),
    state:
      row.outcome === 'suppressed'
        ? 'suppressed_night'
        : isAlertExpired(row.issuedMs, nowMs)
          ? 'expired'
          : 'sent',
    delivery,
  };
}

export async function listAlerts(db: Db, deviceId: string, nowMs: number): Promise<Alert[]> {
  const rows = await db
    .selectFrom('alerts')
    .selectAll()
    .where('deviceId', '=', deviceId)
    .orderBy('frameMs', 'desc')
    .orderBy('serial')
    .limit(HISTORY_LENGTH)
    .execute();
  return rows.map((row) => alertOf(row, nowMs));
}

export async function findAlert(
  db: Db,
  deviceId: string,
  id: string,
  nowMs: number,
): Promise<AlertDetail | undefined> {
  const row = await db
    .selectFrom('alerts')
    .innerJoin('alertCells', (join) =>
      join
        .onRef('alertCells.frameMs', '=', 'alerts.frameMs')
        .onRef('alertCells.cellId', '=', 'alerts.cellId'),
    )
    .selectAll('alerts')
    .select('json')
    .where('deviceId', '=', deviceId)
    .where('id', '=', id)
    .executeTakeFirst();
  return (
    row && {
      ...alertOf(row, nowMs),
      place: { name: row.placeName, lat: row.lat, lon: row.lon, radiusKm: row.radiusKm },
      cell: JSON.parse(row.json) as StormCell,
    }
  );
}
