import { randomUUID } from 'node:crypto';

import {
  contactMinutes,
  contactTimeMs,
  distanceKm,
  etaMinutesOf,
  type AlertIntensity,
  type Course,
} from '@storm-alert/domain';

import type { Ancestry } from '../nowcast/ancestry.ts';
import { recentAlerts, saveAlerts, targetsWithDevices } from '../store/newAlerts.ts';
import type { AlertRow, Db } from '../store/tables.ts';
import { decide, isNight } from './rules.ts';

export interface Match {
  serial: number;
  course: Course;
}

export interface Moment {
  frameMs: number;
  ancestry: Ancestry;
  nowMs: number;
  wallMs: number;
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
  const found = await targetsWithDevices(
    db,
    matches.map(({ serial }) => serial),
  );
  if (found.length === 0) return 0;
  const targets = new Map(found.map((target) => [target.serial, target]));
  const history = await recentAlerts(
    db,
    found.map(({ deviceId }) => deviceId),
    frameMs,
  );

  const alerts: Omit<AlertRow, 'serial'>[] = [];
  for (const { serial, course } of matches) {
    const target = targets.get(serial);
    const { id: cellId, intensity } = course.cell;
    if (!target?.alertsOn || intensity < target.minIntensity) continue;
    const { id: targetId, deviceId, lat, lon, radiusKm, deliveryMode } = target;
    const contact = contactMinutes(course, lat, lon, radiusKm);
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
      contactMs: contactTimeMs(course.cell, contact),
      distanceKm: Math.round(10 * distanceKm(course, lat, lon)) / 10,
      issuedMs: nowMs,
      platform: target.platform,
      ...(verdict === 'suppressed'
        ? { delivery: 'silent' as const, outcome: verdict }
        : { delivery: verdict, outcome: null }),
    };
    alerts.push(alert);
    past.push(alert);
  }
  return saveAlerts(db, alerts);
}
