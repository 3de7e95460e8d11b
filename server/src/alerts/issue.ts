import { randomUUID } from 'node:crypto';

import {
  contactMinutes,
  contactTimeMs,
  distanceKm,
  etaMinutesOf,
  HOUR_MS,
  type AlertIntensity,
  type Sweep,
} from '@storm-alert/domain';

import type { Ancestry } from '../nowcast/ancestry.ts';
import type { AlertRow, Db } from '../store/tables.ts';
import { decide, isNight, type PastAlert } from './rules.ts';

export interface Match {
  serial: number;
  sweep: Sweep;
}

export interface Moment {
  frameMs: number;
  ancestry: Ancestry;
  nowMs: number;
  wallMs: number;
}

async function recentAlerts(
  db: Db,
  deviceIds: string[],
  { frameMs }: Moment,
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

/**
 * Stores the alerts that a batch of matches calls for, in its order, and resolves to their number.
 * Each target is read again, since it may have been changed or deleted since it matched.
 */
export async function issueAlerts(
  db: Db,
  matches: readonly Match[],
  moment: Moment,
): Promise<number> {
  const { frameMs, ancestry, nowMs, wallMs } = moment;
  const found = await db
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
    .where(
      'serial',
      'in',
      matches.map(({ serial }) => serial),
    )
    .execute();
  if (found.length === 0) return 0;
  const targets = new Map(found.map((target) => [target.serial, target]));
  const history = await recentAlerts(
    db,
    found.map(({ deviceId }) => deviceId),
    moment,
  );

  const alerts: Omit<AlertRow, 'serial'>[] = [];
  for (const { serial, sweep } of matches) {
    const target = targets.get(serial);
    const { id: cellId, intensity } = sweep.cell;
    if (!target?.alertsOn || intensity < target.minIntensity) continue;
    const { id: targetId, deviceId, lat, lon, radiusKm, deliveryMode } = target;
    const contact = contactMinutes(sweep, lat, lon, radiusKm);
    if (contact === Infinity) continue;
    const past = history.get(deviceId)!;
    const verdict = decide(
      {
        targetId,
        cellId,
        ancestors: ancestry[cellId] ?? [],
        intensity,
        frameMs,
        deliveryMode,
        night: isNight(target, wallMs),
      },
      past,
    );
    if (verdict === 'repeat') continue;
    const alert = {
      id: randomUUID(),
      deviceId,
      targetId,
      placeName: target.name,
      lat,
      lon,
      radiusKm,
      cellId,
      frameMs,
      intensity: intensity as AlertIntensity,
      etaMinutes: etaMinutesOf(contact),
      contactMs: contactTimeMs(sweep.cell, contact),
      distanceKm: Math.round(10 * distanceKm(sweep, lat, lon)) / 10,
      issuedMs: nowMs,
      platform: target.platform,
      ...(verdict === 'suppressed'
        ? { delivery: 'silent' as const, outcome: verdict }
        : { delivery: verdict, outcome: null }),
    };
    alerts.push(alert);
    past.push(alert);
  }
  if (alerts.length === 0) return 0;
  const stored = await db
    .insertInto('alerts')
    .values(alerts)
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirst();
  return Number(stored.numInsertedOrUpdatedRows);
}
