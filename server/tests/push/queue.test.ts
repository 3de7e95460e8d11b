import { offsetByKm } from '@storm-alert/domain';
import { sql } from 'kysely';
import { expect, it, onTestFinished, vi } from 'vitest';

import { TURIN } from '../../../domain/tests/cells.ts';
import { IN_FLIGHT, Lane } from '../../src/alerts/lane.ts';
import { callableThread } from '../../src/entries.ts';
import { deviceWith } from '../support/client.ts';
import { storeCrowd } from '../support/crowd.ts';
import { serveHere } from '../support/inProcess.ts';
import { scratchFolder } from '../support/scratch.ts';
import { onEachStore } from '../support/stores.ts';
import { serveWithPush } from '../support/withPush.ts';

const ASTI = { lat: 44.9, lon: 8.206 };
const over = (spot, peakDbz = 50) => ({ ...spot, radiusKm: 5, peakDbz });

/** Keeps Apple's lane from sending until the returned function is called. */
function refuseAll({ services: { ios } }) {
  ios.answer = () => 'refuse';
  return () => (ios.answer = () => undefined);
}

onEachStore((emptyStore) => {
  const serve = async () => serveWithPush({ address: await emptyStore() });

  it('stores and sends the urgent alerts first, whatever their devices’ ids', async () => {
    const server = await serve();
    await server.publish(-5, [over(offsetByKm(TURIN, -4, 0))]);
    await storeCrowd(server.db, 3 * IN_FLIGHT, offsetByKm(TURIN, 45, 0));
    const urgent = await storeCrowd(server.db, 50, TURIN);
    await server.publish(0, [over(TURIN)]);
    const stored = await server.db.selectFrom('alerts').selectAll().orderBy('serial').execute();
    expect(stored.findLastIndex(({ etaMinutes }) => etaMinutes === 0)).toBeLessThan(IN_FLIGHT);
    const order = server.accepted().map(({ token }) => token);
    expect(order).toHaveLength(3 * IN_FLIGHT + 50);
    expect(order.slice(0, IN_FLIGHT)).toEqual(expect.arrayContaining(urgent));
  });

  it('sends a strong storm that is minutes away before a very strong one with the same ETA', async () => {
    const server = await serveHere({ address: await emptyStore() });
    const storms = (minutes) => [
      over(offsetByKm(TURIN, 0.8 * minutes - 28, 0)),
      over(offsetByKm(TURIN, 0.8 * minutes - 37, -60), 60),
    ];
    await server.publish(-5, storms(-5));
    const devices = [
      await deviceWith(server, [TURIN]),
      await deviceWith(server, [offsetByKm(TURIN, 0, -60)]),
    ];
    await server.publish(0, storms(0));
    expect(server.pushes).toMatchObject([
      { token: devices[0].token, payload: { alert: { intensity: 3, etaMinutes: 30 } } },
      { token: devices[1].token, payload: { alert: { intensity: 4, etaMinutes: 30 } } },
    ]);
  });

  it('sends what waited through an outage as one push, true of the newest frame', async () => {
    const server = await serve();
    const both = await deviceWith(server, [TURIN, { ...ASTI, name: 'Asti' }]);
    const passed = await deviceWith(server, [offsetByKm(TURIN, 0, -60)]);
    const release = refuseAll(server);
    await server.publish(0, [over(TURIN), over(offsetByKm(TURIN, 0, -60))], { sent: false });
    await server.publish(5, [over(TURIN), over(ASTI, 60)], { sent: false });
    release();
    await server.allSent();
    expect(server.accepted()).toMatchObject([
      { token: both.token, text: expect.stringMatching(/^Asti\n[^]*Home/) },
    ]);
    expect(await passed.alerts()).toMatchObject([{ outcome: 'too_late' }]);
  });

  it('withdraws what waits for a place that is deleted, moved or switched off', async () => {
    const server = await serve();
    const devices = [];
    for (let i = 0; i < 4; i++) devices.push(await deviceWith(server, [TURIN]));
    const android = await deviceWith(server, [TURIN], { platform: 'android' });
    const release = refuseAll(server);
    await server.publish(0, [over(TURIN)], { sent: false });
    await expect.poll(server.told).toEqual([android.token]);

    const [deleted, moved, off, nudged] = devices;
    await deleted.call('DELETE', `/places/${deleted.placeIds[0]}`);
    await moved.putPlace({ id: moved.placeIds[0], ...ASTI });
    await off.putPlace({ id: off.placeIds[0], ...TURIN, alertsOn: false });
    await nudged.putPlace({ id: nudged.placeIds[0], ...offsetByKm(TURIN, 0.3, 0) });
    await expect.poll(server.output).toContain('will be offered again');
    release();
    await server.allSent();
    expect(server.told()).toEqual([android.token, nudged.token].sort());
    expect(await moved.alerts()).toMatchObject([{ outcome: 'withdrawn' }]);
  });

  it('tells everyone once while no outcome can be written, and once more after a kill', async () => {
    const server = await serve();
    const tokens = await storeCrowd(server.db, 2 * IN_FLIGHT + 1, TURIN);
    const [refuse, allow] = server.address.folder
      ? [
          `create trigger refuse before update on alerts begin select raise(fail, 'disk is full'); end`,
          'drop trigger refuse',
        ]
      : [
          `alter table alerts add constraint "disk is full" check (outcome = 'waiting')`,
          'alter table alerts drop constraint "disk is full"',
        ];
    await sql.raw(refuse).execute(server.db);
    await server.publish(0, [over(TURIN)], { sent: false });
    await expect.poll(() => new Set(server.told()).size).toBe(tokens.length);
    await server.publish(5, [over(TURIN)], { sent: false });
    expect(await server.health()).toMatchObject({
      status: 503,
      storeError: expect.stringContaining('disk is full'),
    });
    await server.kill();
    expect(server.told()).toEqual(tokens);

    await sql.raw(allow).execute(server.db);
    await (await serveWithPush(server)).allSent();
    const notifications = new Set(server.accepted().map(({ collapseId }) => collapseId));
    expect([server.told().length, notifications.size]).toEqual([2 * tokens.length, tokens.length]);
  });

  it('shows failing push on a standby’s /health too', async () => {
    const server = await serve();
    const standby = await serveHere({ address: server.address });
    await deviceWith(server, [TURIN]);
    await server.publish(0, []);
    expect(await standby.health()).toMatchObject({ status: 200 });
    server.services.ios.answer = () => ({ status: 500 });
    await server.publish(5, [over(TURIN)]);
    await expect.poll(standby.health).toMatchObject({ status: 503 });
  });
});

it('fails only the push whose sender throws', async () => {
  const send = async (token) => (token === 'bad' ? undefined.body : 'delivered');
  const server = await serveHere({ senders: { ios: { send } } });
  const bad = await deviceWith(server, [TURIN], { pushToken: 'bad' });
  const good = await deviceWith(server, [TURIN]);
  await server.publish(0, [over(TURIN)]);
  expect([await bad.alerts(), await good.alerts()]).toMatchObject([
    [{ outcome: 'failed' }],
    [{ outcome: 'delivered' }],
  ]);
});

it('fails only the calls that a lane’s thread had when it died, and starts another', async () => {
  const options = { workerData: null };
  const lane = callableThread('alerts/laneMain.ts', options);
  onTestFinished(() => lane.terminate());
  await expect(lane.health()).rejects.toThrow(TypeError);
  options.workerData = { address: { folder: scratchFolder() }, account: { topic: 'app' } };
  expect(await lane.health()).toEqual({ fault: null, storeError: null });
});

it('sends what waits when a lane that died has started again, without a new frame', async () => {
  let die;
  vi.spyOn(Lane.prototype, 'serve').mockReturnValueOnce(new Promise((_, reject) => (die = reject)));
  // The frame is lost with the thread.
  vi.spyOn(Lane.prototype, 'follow').mockResolvedValueOnce();
  onTestFinished(() => vi.restoreAllMocks());
  const server = await serveHere();
  const device = await deviceWith(server, [TURIN]);
  await server.publish(0, [over(TURIN)], { sent: false });
  expect(await server.waiting()).toHaveLength(1);
  die(new Error('its thread ended'));
  await server.allSent();
  expect(server.pushesTo(device)).toHaveLength(1);
});
