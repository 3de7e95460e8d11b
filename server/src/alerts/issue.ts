import { randomUUID } from 'node:crypto';

import {
  contactMinutes,
  contactTimeMs,
  distanceKm,
  etaMinutesOf,
  outlookOf,
  rankOf,
  type AlertIntensity,
  type Course,
  type Sky,
} from '@storm-alert/domain';

import type { Ancestry } from '../nowcast/ancestry.ts';
import type { NewAlert, Subscriber } from '../store/newAlerts.ts';
import { decide, isNight } from './rules.ts';

export interface Moment {
  sky: Sky;
  frameMs: number;
  ancestry: Ancestry;
  nowMs: number;
  wallMs: number;
}

/** The alerts that these cells call for on one device, in the order of its push: the leader first. */
export function alertsFor(
  device: Subscriber,
  courses: Iterable<Course>,
  { sky, frameMs, ancestry, nowMs: issuedMs, wallMs }: Moment,
): NewAlert[] {
  const night = isNight(device, wallMs);
  const reachable = device.pushToken !== null;
  const alerted = [];
  for (const target of device.targets) {
    const threats = [];
    for (const course of courses) {
      const { id: cellId, intensity } = course.cell;
      if (intensity < target.minIntensity) continue;
      const contact = contactMinutes(course, target.lat, target.lon, target.radiusKm);
      if (contact === Infinity) continue;
      const contactMs = contactTimeMs(course.cell, contact);
      const ancestors = ancestry[cellId] ?? [];
      const verdict = decide(
        { target, cellId, ancestors, intensity, contactMs, issuedMs, frameMs, night, reachable },
        device.past,
      );
      if (verdict !== 'repeat') threats.push({ course, contact, contactMs, verdict });
    }
    threats.sort(
      (a, b) => b.course.cell.intensity - a.course.cell.intensity || a.contact - b.contact,
    );
    if (threats.length > 0) alerted.push({ target, threats, outlook: outlookOf(sky, target) });
  }
  alerted.sort((a, b) => rankOf(b.outlook) - rankOf(a.outlook));

  const hasNews = alerted.some(({ threats }) => threats.some(({ verdict }) => verdict === 'news'));
  const loudly = night && device.deliveryMode !== 'voice' ? 'sound' : device.deliveryMode;
  return alerted.flatMap(({ target, threats, outlook }) =>
    threats.map(({ course, contact, contactMs, verdict }): NewAlert => {
      const isSent = verdict !== 'suppressed';
      return {
        id: randomUUID(),
        deviceId: device.id,
        platform: device.platform,
        targetId: target.id,
        placeName: target.name,
        lat: target.lat,
        lon: target.lon,
        reportedMs: target.reportedMs,
        radiusKm: target.radiusKm,
        cellId: course.cell.id,
        intensity: course.cell.intensity as AlertIntensity,
        etaMinutes: etaMinutesOf(contact),
        contactMs,
        distanceKm: Math.round(10 * distanceKm(course, target.lat, target.lon)) / 10,
        said: JSON.stringify(outlook),
        frameMs,
        issuedMs,
        storedMs: wallMs,
        delivery: isSent && hasNews ? loudly : 'silent',
        quiet: isSent && !hasNews ? 1 : 0,
        outcome: isSent ? 'waiting' : 'suppressed',
      };
    }),
  );
}
