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
import type { NewAlert, Subscriber } from '../store/newAlerts.ts';
import { decide, isNight } from './rules.ts';

export interface Moment {
  frameMs: number;
  ancestry: Ancestry;
  nowMs: number;
  wallMs: number;
}

/** The alerts that these cells call for on one device. */
export function alertsFor(
  device: Subscriber,
  courses: Iterable<Course>,
  { frameMs, ancestry, nowMs, wallMs }: Moment,
): NewAlert[] {
  const threats = [];
  for (const course of courses) {
    for (const target of device.targets) {
      if (course.cell.intensity < target.minIntensity) continue;
      const contact = contactMinutes(course, target.lat, target.lon, target.radiusKm);
      if (contact < Infinity) threats.push({ target, course, contact });
    }
  }
  threats.sort(
    (a, b) => b.course.cell.intensity - a.course.cell.intensity || a.contact - b.contact,
  );

  const night = isNight(device, wallMs);
  const reachable = device.pushToken !== null;
  const loudly = night && device.deliveryMode !== 'voice' ? 'sound' : device.deliveryMode;
  const past = [...device.past];
  const alerts: NewAlert[] = [];
  for (const { target, course, contact } of threats) {
    const { id: cellId, intensity } = course.cell;
    const { lat, lon } = target;
    const etaMinutes = etaMinutesOf(contact);
    const ancestors = ancestry[cellId] ?? [];
    const verdict = decide(
      { target, cellId, ancestors, intensity, etaMinutes, frameMs, night, reachable },
      past,
    );
    if (verdict === 'repeat') continue;
    const alert: NewAlert = {
      id: randomUUID(),
      deviceId: device.id,
      platform: device.platform,
      targetId: target.id,
      placeName: target.name,
      lat,
      lon,
      reportedMs: target.reportedMs,
      radiusKm: target.radiusKm,
      cellId,
      intensity: intensity as AlertIntensity,
      etaMinutes,
      contactMs: contactTimeMs(course.cell, contact),
      distanceKm: Math.round(10 * distanceKm(course, lat, lon)) / 10,
      frameMs,
      issuedMs: nowMs,
      storedMs: wallMs,
      delivery: verdict === 'news' ? loudly : 'silent',
      quiet: verdict === 'quiet' ? 1 : 0,
      outcome: verdict === 'suppressed' ? verdict : 'waiting',
    };
    alerts.push(alert);
    past.push(alert);
  }
  return alerts;
}
