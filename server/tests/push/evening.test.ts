import { copyFileSync, readdirSync, renameSync } from 'node:fs';
import { join } from 'node:path';

import { contactMinutes, courseOf, HOUR_MS, RADII_KM } from '@storm-alert/domain';
import { TOWNS } from '@storm-alert/domain/towns';
import { expect, it } from 'vitest';

import { getJson } from '../support/client.ts';
import { deviceRow, placeRow } from '../support/crowd.ts';
import { hasRealRadar, REAL_RADAR } from '../support/realRadar.ts';
import { serveWithPush } from '../support/withPush.ts';

const EVENING = join(REAL_RADAR, 'events/dpc-20250416');
const PHONES = 5000;

/** Every fifth has two places. */
async function storePhones(db) {
  const phones = Array.from(Array(PHONES), (_, i) => {
    const device = deviceRow({
      platform: i % 2 ? 'ios' : 'android',
      minIntensity: i % 7 < 2 ? 2 : 3,
    });
    const towns = (i % 5 ? [i] : [i, 31 * i + 7]).map((index) => TOWNS[index % TOWNS.length]);
    const places = towns.map((town) => placeRow(device, { ...town, radiusKm: RADII_KM[i % 3] }));
    return { device, places };
  });
  for (let from = 0; from < PHONES; from += 1000) {
    const batch = phones.slice(from, from + 1000);
    await db
      .insertInto('devices')
      .values(batch.map(({ device }) => device))
      .execute();
    await db
      .insertInto('targets')
      .values(batch.flatMap(({ places }) => places))
      .execute();
  }
  return phones;
}

function groupBy(items, keyOf) {
  const groups = {};
  for (const item of items) (groups[keyOf(item)] ??= []).push(item);
  return groups;
}

it.skipIf(!hasRealRadar)(
  'plays 16 April 2025 to 5,000 phones: nobody untold, none pushed twice in a frame, none rung over 4 times an hour for a place (needs recorded radar)',
  { timeout: 600_000 },
  async () => {
    const server = await serveWithPush();
    const phones = await storePhones(server.db);
    const places = phones.flatMap((phone) => phone.places);
    const threats = [];
    for (const name of readdirSync(EVENING).sort()) {
      const frameMs = Date.parse(name.replace(/(....)(..)(..T..)(..Z).h5/, '$1-$2-$3:$4'));
      copyFileSync(join(EVENING, name), join(server.folder, '.draft'));
      renameSync(join(server.folder, '.draft'), join(server.folder, name));
      await server.checked(frameMs);
      for (const cell of (await getJson(`${server.url}/cells`)).cells) {
        const course = courseOf(cell);
        for (const { id, lat, lon, radiusKm, minIntensity } of places)
          if (
            cell.intensity >= minIntensity &&
            contactMinutes(course, lat, lon, radiusKm) < Infinity
          )
            threats.push({ id, frameMs, intensity: cell.intensity });
      }
      await server.allSent();
    }
    expect(await server.health()).toMatchObject({ status: 200 });

    const pushed = server
      .accepted()
      .map(({ alert }) => ({ ...alert, frameMs: Date.parse(alert.frameTime) }));
    const stored = await server.db.selectFrom('alerts').selectAll().execute();
    const phoneAndFrame = ({ deviceId, frameMs }) => `${deviceId} ${frameMs}`;
    expect(pushed.length).toBeGreaterThan(PHONES);
    expect(pushed.map(phoneAndFrame).sort()).toEqual(
      [...new Set(stored.map(phoneAndFrame))].sort(),
    );

    const inHourTo = (endMs, alerts = []) =>
      alerts.filter(({ frameMs }) => frameMs <= endMs && frameMs > endMs - HOUR_MS);
    const byPlace = groupBy(stored, ({ targetId }) => targetId);
    const isTold = ({ id, frameMs, intensity }) =>
      inHourTo(frameMs, byPlace[id]).some((alert) => alert.intensity >= intensity);
    expect(threats.filter((threat) => !isTold(threat)).length).toBe(0);

    const sounds = groupBy(
      pushed.filter(({ quiet }) => !quiet),
      ({ deviceId }) => deviceId,
    );
    const soundsInAnHour = phones
      .filter((phone) => phone.places.length === 1)
      .map(({ device }) => sounds[device.id] ?? [])
      .flatMap((own) => own.map(({ frameMs }) => inHourTo(frameMs, own).length));
    expect(Math.max(...soundsInAnHour)).toBeLessThanOrEqual(4);
  },
);
