import { randomUUID } from 'node:crypto';

import { MAX_PLACES } from '@storm-alert/domain';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { TURIN } from '../../../domain/tests/cells.ts';
import { clientOf, deviceWith } from '../support/client.ts';
import { serveHere } from '../support/inProcess.ts';
import { onEachStore } from '../support/stores.ts';

const STORM = [{ ...TURIN, radiusKm: 5, peakDbz: 50 }];
const ROME = { lat: 41.9, lon: 12.5 };
const stored = ({ db }) =>
  Promise.all([
    db.selectFrom('devices').select(['id', 'secretHash', 'pushToken', 'language']).execute(),
    db.selectFrom('targets').selectAll().execute(),
  ]);

onEachStore((emptyStore) => {
  const serve = async () => serveHere({ address: await emptyStore() });

  it('keeps one device out of another’s places, alerts and ids', async () => {
    const server = await serve();
    const [owner, other] = [await deviceWith(server, [TURIN]), await deviceWith(server, [])];
    await server.publish(0, STORM);
    const [[{ id: alertId }], [placeId], before] = [
      await owner.alerts(),
      owner.placeIds,
      await stored(server),
    ];
    const wrongSecret = clientOf(server, { id: owner.id });

    const replies = [
      await other.putPlace({ id: placeId, ...TURIN, name: 'Mine' }),
      await other.putPlace({ id: placeId.toUpperCase(), ...TURIN }),
      await other.call('DELETE', `/places/${placeId}`),
      await other.call('GET', `/alerts/${alertId}`),
      await other.register({ deviceId: owner.id }),
      await wrongSecret.register({ language: 'fr', pushToken: other.token }),
      await wrongSecret.call('GET', '/alerts'),
      await clientOf(server).putPlace(TURIN),
      await clientOf(server, { secret: 'short' }).register(),
    ];
    expect(replies.map(({ status }) => status)).toEqual([
      409, 409, 204, 404, 403, 401, 401, 401, 401,
    ]);
    expect([await stored(server), await other.alerts()]).toEqual([before, []]);
    expect((await owner.call('GET', `/alerts/${alertId}`)).body).toMatchObject({
      placeId,
      place: { name: 'Home', ...TURIN },
      cell: { intensity: 3 },
    });
    expect(JSON.stringify([before, server.log.lines])).not.toContain(owner.secret);
    expect(server.log.lines.join()).not.toMatch(new RegExp(`${owner.token}|45\\.07`));
  });

  it('gives a token to the device that brought it last', async () => {
    const server = await serve();
    const old = await deviceWith(server, [{ ...TURIN, name: 'Old' }]);
    await deviceWith(server, [{ ...TURIN, name: 'New' }], { pushToken: old.token });
    await server.publish(0, STORM);
    expect(server.pushesTo(old).map(({ alert }) => alert.placeName)).toEqual(['New']);
  });

  it('holds the limit on places, even when they arrive at once', async () => {
    const device = await deviceWith(await serve(), [TURIN]);
    const replies = await Promise.all(
      Array.from({ length: MAX_PLACES + 5 }, () => device.putPlace(TURIN)),
    );
    expect(replies.filter(({ body }) => body.code === 'too_many_places')).toHaveLength(6);
    expect(
      (await device.putPlace({ id: device.placeIds[0], ...TURIN, name: 'Renamed' })).status,
    ).toBe(200);
  });

  it('answers any body without a server error, and changes nothing when it refuses', async () => {
    const server = await serve();
    const device = await deviceWith(server, [TURIN]);
    const odd = fc.oneof(
      fc.jsonValue({ maxDepth: 3 }),
      fc.string({ unit: 'binary' }),
      fc.constantFrom('\0', '\ud800', 1e308, '9999-12-31T23:59:59Z'),
    );
    const field = fc.constantFrom(
      'name',
      'lat',
      'lon',
      'radiusKm',
      'alertsOn',
      'createdAt',
      'pushToken',
      'timeZone',
      'clientTime',
      'nightEnd',
      'language',
      'platform',
      '__proto__',
    );
    const calls = [
      (change) => device.register(change),
      (change) => device.putPlace({ ...TURIN, ...change, id: device.placeIds[0] }),
      (change) => device.call('POST', '/position', { ...TURIN, ...change }),
      (change) =>
        device.call('POST', '/devices', JSON.stringify(Object.values(change)[0]).slice(1)),
    ];
    await fc.assert(
      fc.asyncProperty(fc.constantFrom(...calls), field, odd, async (call, name, value) => {
        const before = await stored(server);
        const { status, body } = await call({ [name]: value });
        expect(status).toBeLessThan(500);
        if (status >= 400)
          expect([body, await stored(server)]).toEqual([
            { code: expect.any(String), message: expect.any(String) },
            before,
          ]);
      }),
      { numRuns: 300 },
    );
  });
});

it('names the field that is wrong', async () => {
  const device = await deviceWith(await serveHere(), []);
  const replies = [
    await device.putPlace({ ...TURIN, radiusKm: 15 }),
    await device.putPlace({ ...TURIN, name: '   ' }),
    await device.putPlace({ ...TURIN, name: 'x'.repeat(41) }),
    await device.putPlace({ ...TURIN, id: 'home' }),
    await device.register({ nightStart: '25:00' }),
    await device.register({ timeZone: 'Piedmont/Turin' }),
    await device.call('POST', '/position', '{"lat":'),
    await device.call('POST', '/position', '['.repeat(5000)),
    await device.call('POST', '/position', `${'['.repeat(2000)}${']'.repeat(2000)}`),
  ];
  expect(replies.map(({ status, body }) => `${status} ${body.message.split(':')[0]}`)).toEqual([
    '400 radiusKm',
    '400 name',
    '400 name',
    '400 id',
    '400 nightStart',
    '400 timeZone',
    '400 body',
    '413 body',
    '400 body',
  ]);
});

it('acceptance 3 over HTTP: a point in Rome is refused', async () => {
  const device = await deviceWith(await serveHere(), []);
  expect(await device.putPlace(ROME)).toEqual({
    status: 422,
    body: { code: 'outside_coverage', message: 'Outside radar coverage' },
  });
  expect((await device.putPlace({ ...TURIN, name: ' Citta\u0300 ' })).body).toMatchObject({
    name: 'Città',
    syncState: 'synced',
  });
});

it('limits requests by device, leaving others at the same address alone', async () => {
  const server = await serveHere();
  const [busy, calm] = [await deviceWith(server, []), await deviceWith(server, [])];
  const replies = await Promise.all(
    Array.from({ length: 620 }, () => busy.call('DELETE', `/places/${randomUUID()}`)),
  );
  expect(replies.filter(({ status }) => status === 429).length).toBeGreaterThan(0);
  expect((await calm.call('GET', '/alerts')).status).toBe(200);
});

it.each([
  ['trusts', '127.0.0.1', 200],
  ['does not trust', undefined, 429],
])('limits requests by address when it %s the proxy', async (_, proxy, status) => {
  const { url } = await serveHere({
    env: { STORM_ALERT_REQUESTS_PER_MINUTE: '3', STORM_ALERT_TRUST_PROXY: proxy },
  });
  const from = async (address) =>
    (await fetch(`${url}/frames`, { headers: { 'x-forwarded-for': address } })).status;
  for (let i = 0; i < 3; i++) await from('192.0.2.1');
  expect([await from('192.0.2.1'), await from('192.0.2.2')]).toEqual([429, status]);
});

it('counts an address’s radar reads apart from its changes and from /health', async () => {
  const server = await serveHere({ env: { STORM_ALERT_REQUESTS_PER_MINUTE: '5' } });
  await server.publish(0, []);
  const reads = await Promise.all(Array.from(Array(9), () => fetch(`${server.url}/frames`)));
  expect(reads.filter(({ status }) => status === 429)).toHaveLength(4);
  expect((await deviceWith(server, [TURIN])).placeIds).toHaveLength(1);
  expect(await server.health()).toMatchObject({ status: 200 });
});

it('answers every request of release 0.2’s API page', async () => {
  const server = await serveHere();
  const settings = { quietChannel: true, pushToken: null, platform: 'web' };
  const device = await deviceWith(server, [TURIN], settings);
  await server.publish(0, STORM);
  const { frames } = (await device.call('GET', '/frames')).body;
  const [{ tileUrlTemplate, smooth, cellsUrl }] = frames;
  const reads = [
    ...['5/16/11', '8/133/92'].map((tile) => tileUrlTemplate.replace('{z}/{x}/{y}', tile)),
    ...[
      smooth.rainUrl,
      smooth.contoursUrl,
      cellsUrl,
      '/cells',
      `/cells?time=${frames.at(-1).time}`,
    ],
    ...['/stations', '/health', '/privacy?lang=it', '/openapi.json', '/places', '/alerts'],
    `/alerts/${(await device.alerts())[0].id}`,
  ];
  const headers = { authorization: `Bearer ${device.id}.${device.secret}` };
  for (const path of reads)
    expect((await fetch(server.url + path, { headers })).status, path).toBe(200);
  const changes = [
    await device.call('POST', '/position', TURIN),
    await device.call('POST', '/alerts/test'),
    await device.call('DELETE', `/places/${device.placeIds[0]}`),
    await device.call('DELETE', '/devices'),
  ];
  expect(changes.map(({ status }) => status)).toEqual([204, 200, 204, 204]);
});
