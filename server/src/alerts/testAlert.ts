import { randomUUID } from 'node:crypto';

import { pushText, toIso, type Alert } from '@storm-alert/domain';

import type { PushPayload } from '../push/sender.ts';
import type { DeviceRow } from '../store/tables.ts';

const LIFETIME_SECONDS = 60;

/** In the device's delivery mode, night or day. It is about no storm, and is not stored. */
export function testPush(device: DeviceRow, nowMs: number): PushPayload {
  const { language, timeZone } = device;
  const alert: Alert = {
    id: randomUUID(),
    deviceId: device.id,
    target: 'current',
    placeId: null,
    placeName: null,
    radiusKm: device.currentPosRadiusKm,
    cellId: 'test',
    intensity: device.minIntensity,
    etaMinutes: 0,
    contactAt: toIso(nowMs),
    distanceKm: 0,
    issuedAt: toIso(nowMs),
    state: 'sent',
    delivery: device.deliveryMode,
    test: true,
  };
  return {
    ...pushText([alert], { language, timeZone, nowMs }),
    alert,
    collapseId: alert.id,
    lifetimeSeconds: LIFETIME_SECONDS,
  };
}
