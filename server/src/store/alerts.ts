import {
  isAlertExpired,
  toIso,
  type Alert,
  type AlertDetail,
  type Outlook,
  type StormCell,
} from '@storm-alert/domain';
import { LRUCache } from 'lru-cache';

import type { AlertRow, Db } from './tables.ts';
import { currentTargetId } from './targets.ts';

const HISTORY_LENGTH = 100;

/** A frame's alerts share a few dozen instants, and formatting one takes over a microsecond. */
const instants = new LRUCache<number, string>({ max: 500, memoMethod: toIso });
const isoOf = (timeMs: number): string => instants.get(timeMs) ?? instants.memo(timeMs);

/**
 * Expiry follows from the time, and never hides that an alert was suppressed. What is erased gets
 * a filler, since the spec's fields cannot be null.
 */
export function alertOf(row: AlertRow, nowMs: number): Alert {
  const { id, deviceId, radiusKm, intensity, delivery, outcome } = row;
  const isPlace = row.targetId !== currentTargetId(deviceId);
  const erased = row.lat === null;
  return {
    id,
    deviceId,
    target: isPlace ? 'place' : 'current',
    placeId: isPlace ? row.targetId : null,
    placeName: isPlace ? (row.placeName ?? '–') : null,
    radiusKm,
    cellId: erased ? '' : row.cellId!,
    intensity,
    etaMinutes: row.etaMinutes ?? 0,
    contactAt: isoOf(row.contactMs ?? row.issuedMs),
    distanceKm: row.distanceKm ?? 0,
    frameTime: isoOf(row.frameMs),
    issuedAt: isoOf(row.issuedMs),
    state:
      row.outcome === 'suppressed'
        ? 'suppressed_night'
        : isAlertExpired(row.issuedMs, nowMs)
          ? 'expired'
          : 'sent',
    delivery,
    outcome,
    quiet: row.quiet === 1,
    erased,
    said: row.said === null ? undefined : (JSON.parse(row.said) as Outlook),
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
    .leftJoin('alertCells', (join) =>
      join
        .onRef('alertCells.frameMs', '=', 'alerts.frameMs')
        .onRef('alertCells.cellId', '=', 'alerts.cellId'),
    )
    .selectAll('alerts')
    .select('json')
    .where('deviceId', '=', deviceId)
    .where('id', '=', id)
    .executeTakeFirst();
  if (!row) return undefined;
  const { placeName: name, lat, lon, radiusKm, json } = row;
  return {
    ...alertOf(row, nowMs),
    place: lat === null || lon === null ? null : { name, lat, lon, radiusKm },
    cell: json === null || lat === null ? null : (JSON.parse(json) as StormCell),
  };
}
