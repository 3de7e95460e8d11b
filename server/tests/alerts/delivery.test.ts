import { offsetByKm } from '@storm-alert/domain';
import { sql } from 'kysely';
import { describe, expect, it, onTestFinished } from 'vitest';

import { TURIN } from '../../../domain/tests/cells.ts';
import { IN_FLIGHT } from '../../src/alerts/lane.ts';
import { deviceWith } from '../support/client.ts';
import { storeCrowd } from '../support/crowd.ts';
import { serveHere } from '../support/inProcess.ts';
import { loopbackApple, PUSH_SERVICES } from '../support/pushServices.ts';
import { onEachStore } from '../support/stores.ts';

const ASTI = { lat: 44.9, lon: 8.206 };
const over = (spot, peakDbz = 50) => ({ ...spot, radiusKm: 5, peakDbz });
const tokensOf = (pushes) => pushes.map(({ token }) => token).sort();

async function serveWith(platform, start, { patience, ...options } = {}) {
  const service = await start();
  const sender = service.sender({}, patience);
  const server = await serveHere({ senders: { [platform]: sender }, ...options });
  // These run before the server is stopped, which would wait for a push that hangs.
  onTestFinished(service.close);
  onTestFinished(sender.close);
  const health = async () => {
    const response = await fetch(`${server.url}/health`);
    return { status: response.status, ...(await response.json()) };
  };
  return { service, server, health };
}

describe.each(PUSH_SERVICES)('sending to %s', (platform, start) => {
  it.each([platform === 'ios' ? 503 : 429])(
    'backs off from a %d, and the next frame tells those whose push failed',
    async (status) => {
      const { service, server, health } = await serveWith(platform, start);
      const tokens = await storeCrowd(server.db, 600, TURIN, { platform });
      service.answer = () => ({ status, retryAfter: '2' });
      await server.publish(0, [over(TURIN)], { sent: false });
      await expect.poll(health).toMatchObject({
        status: 503,
        push: { fault: expect.stringContaining(String(status)) },
      });
      // After the pause, one push finds out whether the service is back.
      await expect
        .poll(async () => (await health()).push.recentFailures)
        .toBeGreaterThan(IN_FLIGHT);
      expect((await health()).push).toMatchObject({
        waiting: expect.toSatisfy((count) => count > 350),
        oldestWaitingSeconds: expect.toSatisfy((seconds) => seconds >= 2),
      });

      service.answer = () => undefined;
      await server.allSent();
      const failed = service.seen.filter((push) => !service.accepted.includes(push));
      expect(service.accepted[0].atMs - failed.at(-1).atMs).toBeGreaterThan(1990);
      await server.publish(5, [over(TURIN)]);
      expect(tokensOf(service.accepted)).toEqual(tokens);
      expect(new Set(service.seen.map(({ alert }) => alert.id)).size).toBe(service.seen.length);
      expect(service.accepted.filter(({ alert }) => alert.delivery !== 'sound')).toEqual([]);
      expect(await health()).toMatchObject({ status: 200, push: { fault: null, waiting: 0 } });
    },
  );

  it('lets a push that hangs hold up no other', async () => {
    const patience = { answerMs: 600_000, pingMs: 600_000 };
    const { service, server } = await serveWith(platform, start, { patience });
    await storeCrowd(server.db, 1000, TURIN, { platform });
    // More than fit in flight, or on one connection to Google.
    let count = 0;
    service.answer = () => (count++ % 4 === 3 ? 'hang' : undefined);
    await server.publish(0, [over(TURIN)], { sent: false });
    await expect.poll(() => service.accepted.length).toBe(750);
  });

  it('tells the truth of each outcome, and forgets only a dead token', async () => {
    const { service, server } = await serveWith(platform, start);
    const fates = {
      dead: platform === 'ios' ? { status: 410 } : { status: 404, reason: 'UNREGISTERED' },
      bad: { status: 500 },
    };
    service.answer = ({ token }) => fates[token];
    const devices = [];
    for (const pushToken of ['ace', 'dead', 'bad', null])
      devices.push(await deviceWith(server, [TURIN], { platform, pushToken }));
    const outcomes = () =>
      Promise.all(devices.map(async (one) => (await one.alerts()).map((a) => a.outcome).join()));
    for (const minutes of [0, 5]) await server.publish(minutes, [over(TURIN)]);
    expect(await outcomes()).toEqual(['delivered', 'dead_token', 'failed,failed', 'no_token']);
    expect(server.log.warnings.join()).toContain(`1 ${platform} push failed and will not be`);

    const tests = [];
    for (const device of devices)
      tests.push((await device.call('POST', '/alerts/test')).body.outcome);
    expect(tests).toEqual(['delivered', 'no_token', 'failed', 'no_token']);

    await devices[3].register({ platform, pushToken: 'fed' });
    await server.publish(10, [over(TURIN)]);
    expect((await outcomes())[3]).toBe('delivered,no_token');
  });
});

onEachStore((emptyStore) => {
  const serve = async () => serveWith('ios', loopbackApple, { address: await emptyStore() });

  /** Keeps the lane from sending until the returned function is called. */
  function refuseAll(service) {
    service.answer = () => 'refuse';
    return () => (service.answer = () => undefined);
  }

  it('sends a later frame’s level 4 before an earlier frame’s queue', async () => {
    const { service, server } = await serve();
    await storeCrowd(server.db, 3 * IN_FLIGHT, TURIN);
    const urgent = await deviceWith(server, [ASTI]);
    const release = refuseAll(service);
    await server.publish(0, [over(TURIN)], { sent: false });
    await server.publish(5, [over(TURIN), over(ASTI, 60)], { sent: false });
    release();
    await server.allSent();
    const place = service.accepted.findIndex(({ token }) => token === urgent.token);
    expect([service.accepted.length, place >= 0 && place <= IN_FLIGHT]).toEqual([601, true]);
  });

  it('withdraws what waits for a place that is deleted, moved or switched off', async () => {
    const { service, server } = await serve();
    const devices = [];
    for (let i = 0; i < 4; i++) devices.push(await deviceWith(server, [TURIN]));
    const android = await deviceWith(server, [TURIN], { platform: 'android' });
    const release = refuseAll(service);
    await server.publish(0, [over(TURIN)], { sent: false });
    await expect.poll(() => server.pushesTo(android)).toHaveLength(1);

    const [deleted, moved, off, nudged] = devices;
    await deleted.call('DELETE', `/places/${deleted.placeIds[0]}`);
    await moved.putPlace({ id: moved.placeIds[0], ...ASTI });
    await off.putPlace({ id: off.placeIds[0], ...TURIN, alertsOn: false });
    await nudged.putPlace({ id: nudged.placeIds[0], ...offsetByKm(TURIN, 0.3, 0) });
    await expect.poll(() => server.log.warnings.join()).toContain('will be offered again');
    release();
    await server.allSent();
    expect(tokensOf(service.accepted)).toEqual([nudged.token]);
    expect(await moved.alerts()).toMatchObject([{ outcome: 'withdrawn' }]);
  });

  it('sends each alert once while its outcome cannot be written', async () => {
    const { service, server, health } = await serve();
    const tokens = await storeCrowd(server.db, 3 * IN_FLIGHT, TURIN);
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
    await expect.poll(() => new Set(tokensOf(service.accepted)).size).toBe(tokens.length);
    await server.publish(5, [over(TURIN)], { sent: false });
    expect(await health()).toMatchObject({
      status: 503,
      storeError: expect.stringContaining('disk is full'),
    });

    await sql.raw(allow).execute(server.db);
    await server.allSent();
    expect(tokensOf(service.accepted)).toEqual(tokens);
    await expect.poll(health).toMatchObject({ status: 200 });
  });

  it('shows failing push on a standby’s /health too', async () => {
    const { service, server } = await serve();
    const standby = await serveHere({ address: server.address });
    await deviceWith(server, [TURIN]);
    await server.publish(0, []);
    const status = async () => (await fetch(`${standby.url}/health`)).status;
    expect(await status()).toBe(200);
    service.answer = () => ({ status: 500 });
    await server.publish(5, [over(TURIN)]);
    await expect.poll(status).toBe(503);
  });
});
