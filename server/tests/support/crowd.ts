import { hash, randomUUID } from 'node:crypto';

import { DEFAULT_SETTINGS } from '@storm-alert/domain';

export const CROWD_SECRET = 'a-secret-that-the-whole-crowd-shares';

export function deviceRow(settings) {
  const id = randomUUID();
  return {
    ...DEFAULT_SETTINGS,
    id,
    secretHash: hash('sha256', CROWD_SECRET),
    pushToken: id.replaceAll('-', '').repeat(2),
    platform: 'ios',
    nightMode: 0,
    currentPosEnabled: 0,
    timeZone: 'Europe/Rome',
    clockOffsetMs: 0,
    heardMs: Date.now(),
    ...settings,
  };
}

export function placeRow({ id: deviceId, minIntensity }, { lat, lon, radiusKm = 10 }) {
  const at = '2026-07-11T14:00:00.000Z';
  const saved = { name: 'Home', alertsOn: 1, createdAt: at, updatedAt: at };
  return { id: randomUUID(), deviceId, minIntensity, lat, lon, radiusKm, ...saved };
}

/** Stores devices that each watch the spot, and resolves to their tokens, sorted. */
export async function storeCrowd(db, count, spot, settings) {
  const devices = Array.from(Array(count), () => deviceRow(settings));
  for (let from = 0; from < count; from += 1000) {
    const batch = devices.slice(from, from + 1000);
    await db.insertInto('devices').values(batch).execute();
    await db
      .insertInto('targets')
      .values(batch.map((device) => placeRow(device, spot)))
      .execute();
  }
  return devices.map(({ pushToken }) => pushToken).sort();
}
