import { HOUR_MS, MINUTE_MS, offsetByKm } from '@storm-alert/domain';
import { expect, it } from 'vitest';

import { TURIN } from '../../../domain/tests/cells.ts';
import { purge } from '../../src/store/purge.ts';
import { deviceWith } from '../support/client.ts';
import { serveHere } from '../support/inProcess.ts';
import { onEachStore } from '../support/stores.ts';

/** Its outline is `km` east of Turin's centre. */
const storm = (km, peakDbz = 50, more = {}) => ({
  ...offsetByKm(TURIN, km + Math.sign(km) * 4, 0),
  radiusKm: 4,
  peakDbz,
  ...more,
});
const home = (radiusKm = 20) => ({ ...TURIN, radiusKm });
const levels = (server, device) => server.pushesTo(device).map(({ alert }) => alert.intensity);
const atNight = (time) => ({ nightMode: true, clientTime: `2026-07-11T${time}:00+02:00` });

onEachStore((emptyStore) => {
  const serve = async (options) => serveHere({ address: await emptyStore(), ...options });

  it('acceptance 4 and 5 over HTTP: a cell 15 km away alerts a radius of 20 with ETA 0, and not one of 10', async () => {
    const server = await serve();
    const [wide, narrow] = [
      await deviceWith(server, [home(20)]),
      await deviceWith(server, [home(10)]),
    ];
    await server.publish(0, [storm(15)]);
    expect(server.pushesTo(wide)).toMatchObject([
      {
        title: 'Home',
        body: expect.stringContaining('km'),
        alert: { etaMinutes: 0, intensity: 3, distanceKm: expect.closeTo(15, -0.3), state: 'sent' },
      },
    ]);
    expect([server.pushesTo(narrow), await narrow.alerts()]).toEqual([[], []]);
  });

  it('acceptance 6 over HTTP: a cell alerts once, again on a rise, and again after an hour', async () => {
    const server = await serve();
    const device = await deviceWith(server, [home()]);
    for (const [index, peakDbz] of [50, 50, 60, 50, 50, 60].entries())
      await server.publish(5 * index, [storm(15, peakDbz)]);
    expect(levels(server, device)).toEqual([3, 4]);
    for (const minutes of [45, 65]) await server.publish(minutes, [storm(15)]);
    expect(levels(server, device)).toEqual([3, 4]);
    await server.publish(70, [storm(15)]);
    expect(
      (await device.alerts()).map(({ intensity, state }) => `${intensity} ${state}`).slice(0, 3),
    ).toEqual(['3 sent', expect.stringMatching(/^4/), '3 expired']);
  });

  it('acceptance 7 over HTTP: at 23:30 level 3 is logged as suppressed, and level 4 sounds', async () => {
    const server = await serve();
    const [asleep, awake] = [
      await deviceWith(server, [home()], { ...atNight('23:30'), deliveryMode: 'silent' }),
      await deviceWith(server, [home()], atNight('21:30')),
    ];
    for (const minutes of [0, 5]) await server.publish(minutes, [storm(15)]);
    expect([levels(server, asleep), levels(server, awake)]).toEqual([[], [3]]);
    expect(await asleep.alerts()).toMatchObject([{ state: 'suppressed_night' }]);
    await server.publish(10, [storm(15, 60)]);
    expect(server.pushesTo(asleep)).toMatchObject([{ alert: { intensity: 4, delivery: 'sound' } }]);
  });

  it('acceptance 12 over HTTP: a deleted place gets no more alerts', async () => {
    const server = await serve();
    const [gone, kept] = [await deviceWith(server, [home()]), await deviceWith(server, [home()])];
    for (let repeat = 0; repeat < 2; repeat++)
      expect((await gone.call('DELETE', `/places/${gone.placeIds[0]}`)).status).toBe(204);
    await server.publish(0, [storm(15)]);
    expect([levels(server, gone), levels(server, kept)]).toEqual([[], [3]]);
  });

  it('announces a suppressed storm that is still there when the night ends', async () => {
    const server = await serve();
    const device = await deviceWith(server, [home()], atNight('06:55'));
    await server.publish(0, [storm(15)]);
    await device.register(atNight('07:00'));
    await server.publish(5, [storm(15)]);
    expect((await device.alerts()).map(({ state }) => state)).toEqual(['sent', 'suppressed_night']);
  });

  it('respects the minimum intensity and the place’s toggle', async () => {
    const server = await serve();
    const devices = [
      await deviceWith(server, [home()]),
      await deviceWith(server, [home()]),
      await deviceWith(server, [{ ...home(), alertsOn: false }], { minIntensity: 2 }),
    ];
    await devices[0].register({ minIntensity: 2 });
    await server.publish(0, [storm(15, 43)]);
    expect(devices.map((device) => levels(server, device))).toEqual([[2], [], []]);
  });

  it('gives an approaching storm’s ETA and clock time, in the device’s language and zone', async () => {
    const server = await serve();
    await server.publish(-5, [storm(-36)]);
    const device = await deviceWith(server, [{ ...home(10), name: 'Casa' }], {
      language: 'it',
      timeZone: 'Europe/London',
    });
    await server.publish(0, [storm(-32)]);
    expect(server.pushesTo(device)).toMatchObject([
      {
        title: 'Casa',
        body: expect.stringMatching(/15:[2-4][05]/),
        alert: { etaMinutes: 30 },
      },
    ]);
  });

  it('alerts home and the current position with one push, until the position is stale, outside or off', async () => {
    let laterMs = 0;
    const server = await serve({ wallNow: () => Date.now() + laterMs });
    const following = async (places = []) => {
      const device = await deviceWith(server, places, {
        currentPosEnabled: true,
        currentPosRadiusKm: 20,
      });
      await device.call('POST', '/position', TURIN);
      return device;
    };
    const [both, left, off] = [await following([home()]), await following(), await following()];
    expect((await left.call('POST', '/position', { lat: 41.9, lon: 12.5 })).status).toBe(422);
    await off.register({ currentPosEnabled: false });
    await off.call('POST', '/position', TURIN);
    await server.publish(0, [storm(15)]);
    expect(server.pushesTo(both).map(({ alert }) => alert.delivery)).toEqual(['sound']);
    expect([levels(server, left), levels(server, off)]).toEqual([[], []]);

    laterMs = 125 * MINUTE_MS;
    await server.publish(125, [storm(15)]);
    expect(
      server
        .pushesTo(both)
        .map(({ alert }) => alert.target)
        .slice(1),
    ).toEqual(['place']);
  });

  it('does not repeat after a split, a merge, a missed frame or a restart, but does for another storm', async () => {
    const first = await serve();
    const device = await deviceWith(first, [home()]);
    const pair = (apartKm) => [
      storm(5, 52),
      { ...storm(5, 49), lat: offsetByKm(TURIN, 0, apartKm).lat },
    ];
    for (const [minutes, apartKm] of [
      [0, 2],
      [5, 5],
      [10, 8],
      [15, 11],
      [25, 11],
    ])
      await first.publish(minutes, pair(apartKm));
    expect((await (await fetch(`${first.url}/cells`)).json()).cells).toHaveLength(2);
    await first.stop();

    const second = await serveHere({ address: first.address });
    for (const [minutes, apartKm] of [
      [30, 11],
      [35, 7],
      [40, 3],
    ])
      await second.publish(minutes, pair(apartKm));
    expect([levels(first, device), levels(second, device)]).toEqual([[3], []]);
    await second.publish(45, [...pair(3), storm(-15)]);
    expect(levels(second, device)).toEqual([3]);
  });

  it('purges old alerts, stale positions and long-silent devices that no push reaches, and nothing else', async () => {
    const server = await serve();
    await (
      await deviceWith(server, [home()], { currentPosEnabled: true })
    ).call('POST', '/position', TURIN);
    await deviceWith(server, [home()], { pushToken: null });
    await deviceWith(server, [home()], { platform: 'web' });
    await server.publish(0, [storm(15)]);
    const after = async (hours) => {
      await purge(server.db, Date.now() + hours * HOUR_MS);
      return Promise.all(
        ['devices', 'targets', 'alerts', 'alertCells'].map(
          async (table) => (await server.db.selectFrom(table).selectAll().execute()).length,
        ),
      );
    };
    expect([await after(1), await after(3), await after(8 * 24), await after(401 * 24)]).toEqual([
      [3, 4, 3, 1],
      [3, 3, 3, 1],
      [3, 3, 0, 0],
      [1, 1, 0, 0],
    ]);
  });
});
