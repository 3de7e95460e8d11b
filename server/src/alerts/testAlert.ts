import { randomUUID } from 'node:crypto';

import { notificationText, toIso, type Alert, type TestAlertReply } from '@storm-alert/domain';

import type { ServerTime } from '../clock.ts';
import { messageOf, type Log } from '../log.ts';
import type { Senders } from '../push/sender.ts';
import { forgetTokens } from '../store/devices.ts';
import type { Db, DeviceRow } from '../store/tables.ts';

const LIFETIME_SECONDS = 60;

/** Goes through the real sender in the device's delivery mode, night or day, and is not stored. */
export async function sendTestAlert(
  { db, senders, time: { nowMs }, log }: { db: Db; senders: Senders; time: ServerTime; log: Log },
  device: DeviceRow,
): Promise<TestAlertReply['outcome']> {
  const { pushToken, platform, language, timeZone } = device;
  if (pushToken === null) return 'no_token';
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
  const outcome = await senders[platform]
    .send(pushToken, {
      ...notificationText(alert, { language, timeZone, nowMs }),
      alert,
      collapseId: alert.id,
      lifetimeSeconds: LIFETIME_SECONDS,
    })
    .catch((error) => {
      log.warn(`A test alert failed: ${messageOf(error)}`);
      return 'failed' as const;
    });
  if (outcome === 'dead_token') await forgetTokens(db, [pushToken]);
  return outcome;
}
