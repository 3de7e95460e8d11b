import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { placesReplySchema } from '@storm-alert/domain';
import { expect, it } from 'vitest';

import { TURIN } from '../../../domain/tests/cells.ts';
import { clientOf, deviceWith } from '../support/client.ts';
import { serveHere } from '../support/inProcess.ts';
import { scratchFolder } from '../support/scratch.ts';
import { onEachStore } from '../support/stores.ts';

onEachStore((emptyStore) => {
  it('lists a device’s own places, without its position', async () => {
    const server = await serveHere({ address: await emptyStore() });
    await deviceWith(server, [TURIN]);
    const device = await deviceWith(server, [{ ...TURIN, name: 'Casa', alertsOn: false }], {
      currentPosEnabled: true,
    });
    await device.call('POST', '/position', TURIN);
    expect(
      placesReplySchema.parse((await device.call('GET', '/places')).body).places,
    ).toMatchObject([{ id: device.placeIds[0], name: 'Casa', alertsOn: false, ...TURIN }]);
    expect((await clientOf(server).call('GET', '/places')).status).toBe(401);
  });

  it('erases a device with all of its data, for its owner alone', async () => {
    const server = await serveHere({ address: await emptyStore() });
    const [gone, kept] = [
      await deviceWith(server, [TURIN], { currentPosEnabled: true }),
      await deviceWith(server, [TURIN]),
    ];
    await gone.call('POST', '/position', TURIN);
    await server.publish(0, [{ ...TURIN, radiusKm: 5, peakDbz: 50 }]);
    const replies = [
      await clientOf(server, { id: kept.id }).call('DELETE', '/devices'),
      await gone.call('DELETE', '/devices'),
      await gone.call('DELETE', '/devices'),
      await gone.call('GET', '/alerts'),
    ];
    expect(replies.map(({ status }) => status)).toEqual([401, 204, 204, 401]);
    for (const table of ['devices', 'targets', 'alerts']) {
      const rows = await server.db.selectFrom(table).selectAll().execute();
      expect(rows.map((row) => row.deviceId ?? row.id)).toEqual([kept.id]);
    }
  });
});

it('still gives a browser the app’s page at /places', async () => {
  const folder = scratchFolder();
  writeFileSync(join(folder, 'index.html'), 'The app');
  const { url } = await serveHere({ env: { STORM_ALERT_WEB_DIR: folder } });
  const page = await fetch(`${url}/places`, { headers: { accept: 'text/html' } });
  expect([await page.text(), (await fetch(`${url}/places`)).status]).toEqual(['The app', 401]);
});

it('limits new devices by address, and not those that it knows', async () => {
  const server = await serveHere({ env: { STORM_ALERT_NEW_DEVICES_PER_HOUR: '2' } });
  const known = await deviceWith(server, []);
  await known.register();
  const replies = [
    await clientOf(server).register(),
    await clientOf(server).register(),
    await known.register(),
  ];
  expect(replies.map(({ status }) => status)).toEqual([200, 429, 200]);
  expect(replies[1].body.message).toBe('More than 2 new devices in 1 hour from this address');
});

it('sends a test alert in the chosen mode, even at night, three times in 10 minutes', async () => {
  const server = await serveHere();
  const device = await deviceWith(server, [], {
    deliveryMode: 'vibrate',
    nightMode: true,
    clientTime: '2026-07-11T23:30:00+02:00',
  });
  const replies = [];
  for (const body of [undefined, {}, undefined, undefined])
    replies.push(await device.call('POST', '/alerts/test', body));
  expect(replies.map(({ status, body }) => body.outcome ?? status)).toEqual([
    ...Array(3).fill('recorded'),
    429,
  ]);
  expect(server.pushesTo(device)).toMatchObject(
    Array(3).fill({ alert: { test: true, delivery: 'vibrate' } }),
  );
  expect(await device.alerts()).toEqual([]);
  const tokenless = await deviceWith(server, [], { pushToken: null });
  expect((await tokenless.call('POST', '/alerts/test')).body).toEqual({ outcome: 'no_token' });
});

it('serves the privacy page in each language, with the operator’s words as text', async () => {
  const { url } = await serveHere({
    env: { STORM_ALERT_OPERATOR_NAME: 'A <b>& B', STORM_ALERT_OPERATOR_CONTACT: 'dpo@example.org' },
  });
  for (const [query, language, words] of [
    ['?lang=it', 'it', '2 ore'],
    ['?lang=fr-MC', 'fr', '2 heures'],
    ['?lang=de', 'en', '2 hours'],
    ['', 'en', '2 hours'],
  ]) {
    const page = await (await fetch(`${url}/privacy${query}`)).text();
    for (const part of [`<html lang="${language}">`, words, 'A &#60;b&#62;&#38; B', 'dpo@example'])
      expect(page).toContain(part);
  }
  expect((await fetch(`${url}/openapi.json`)).status).toBe(200);
});
