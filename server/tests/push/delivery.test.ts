import { setTimeout as wait } from 'node:timers/promises';

import { alertSchema, MAX_PLACE_NAME_LENGTH, MAX_PLACES, offsetByKm } from '@storm-alert/domain';
import { describe, expect, it } from 'vitest';

import { TURIN } from '../../../domain/tests/cells.ts';
import { IN_FLIGHT } from '../../src/alerts/lane.ts';
import { deviceWith } from '../support/client.ts';
import { storeCrowd } from '../support/crowd.ts';
import { serveWithPush } from '../support/withPush.ts';

const over = (spot, peakDbz = 50) => ({ ...spot, radiusKm: 5, peakDbz });
const DEAD = {
  ios: { status: 410, reason: 'Unregistered' },
  android: { status: 404, reason: 'UNREGISTERED' },
};

async function serveFor(platform) {
  const server = await serveWithPush();
  return { server, service: server.services[platform] };
}

describe.each(['ios', 'android'])('sending to %s', (platform) => {
  it('sounds once, led by the place under a storm and naming one that a worse storm nears', async () => {
    const { server } = await serveFor(platform);
    const cottage = { ...offsetByKm(TURIN, 40, -60), name: 'Cottage' };
    const storms = (minutes) => [
      over(offsetByKm(TURIN, 0.8 * minutes, 0)),
      over(offsetByKm(cottage, 0.8 * minutes - 49, 0), 60),
    ];
    await server.publish(-5, storms(-5));
    const device = await deviceWith(server, [cottage, TURIN], { platform });
    await server.publish(0, storms(0));
    const listed = await device.alerts();
    expect(listed).toMatchObject([
      { placeName: 'Home', intensity: 3, said: { state: 'overhead' }, delivery: 'sound' },
      { placeName: 'Cottage', intensity: 4, etaMinutes: 45, outcome: 'delivered' },
    ]);
    expect(server.accepted()).toMatchObject([
      { text: expect.stringMatching(/^Home\n[^]*Cottage/), alert: alertSchema.parse(listed[0]) },
    ]);

    // A second storm is no news, and its push must not displace the first on an offline phone.
    await server.publish(5, [...storms(5), over(offsetByKm(TURIN, -13, 0))]);
    const [loud, quiet] = server.accepted();
    expect(quiet).toMatchObject({ alert: { quiet: true }, displacesStored: false });
    expect([loud.displacesStored, quiet.collapseId === loud.collapseId]).toEqual([true, false]);
  });

  it('fits the most places, with the longest names, into the 4,096 bytes of one push', async () => {
    const { server } = await serveFor(platform);
    const places = Array.from(Array(MAX_PLACES), (_, index) => ({
      ...TURIN,
      name: String(index).padEnd(MAX_PLACE_NAME_LENGTH, '雷'),
    }));
    const device = await deviceWith(server, places, { platform, language: 'fr' });
    await server.publish(0, [over(TURIN, 60)]);
    expect([(await device.alerts()).length, server.accepted().length]).toEqual([MAX_PLACES, 1]);
    expect(Buffer.byteLength(JSON.stringify(server.accepted()[0].body))).toBeLessThan(4096);
  });

  it('reads a crowd’s replies, and lets none that hangs hold up another', async () => {
    const { server, service } = await serveFor(platform);
    const tokens = await storeCrowd(server.db, 2000, TURIN, { platform });
    let count = 0;
    service.answer = () => wait(30, ['hang', DEAD[platform]][count++ % 10]);
    await server.publish(0, [over(TURIN)], { sent: false });
    const outcomes = async () => {
      const rows = await server.db.selectFrom('alerts').select('outcome').execute();
      return ['delivered', 'dead_token'].map((one) => rows.filter((r) => r.outcome === one).length);
    };
    await expect.poll(outcomes).toEqual([1600, 200]);
    expect(service.seen.map(({ token }) => token).sort()).toEqual(tokens);
  });

  it('backs off from a 503, and the next frame tells those whose push failed', async () => {
    const { server, service } = await serveFor(platform);
    const tokens = await storeCrowd(server.db, 2 * IN_FLIGHT, TURIN, { platform });
    service.answer = () => ({ status: 503, retryAfter: '2' });
    await server.publish(0, [over(TURIN)], { sent: false });
    await expect.poll(server.health).toMatchObject({
      status: 503,
      push: {
        fault: expect.stringContaining('503'),
        oldestWaitingSeconds: expect.toSatisfy((seconds) => seconds >= 2),
      },
    });
    expect(service.seen.length).toBeLessThan(IN_FLIGHT + 10);

    service.answer = () => undefined;
    await server.allSent();
    await server.publish(5, [over(TURIN)]);
    expect(server.told()).toEqual(tokens);
    expect(new Set(service.seen.map(({ alert }) => alert.id)).size).toBe(service.seen.length);
    expect(service.accepted.filter(({ alert }) => alert.delivery !== 'sound')).toEqual([]);
    expect(await server.health()).toMatchObject({ status: 200, push: { waiting: 0 } });
  });

  it('tells the truth of each outcome, and forgets only a dead token', async () => {
    const { server, service } = await serveFor(platform);
    service.answer = ({ token }) => ({ dead: DEAD[platform], bad: { status: 500 } })[token];
    const devices = [];
    for (const pushToken of ['bad', 'ace', 'dead', null])
      devices.push(await deviceWith(server, [TURIN], { platform, pushToken }));
    const outcomes = () =>
      Promise.all(devices.map(async (one) => (await one.alerts()).map((a) => a.outcome).join()));
    for (const minutes of [0, 5]) await server.publish(minutes, [over(TURIN)]);
    expect(await outcomes()).toEqual(['failed,failed', 'delivered', 'dead_token', 'no_token']);
    await expect.poll(server.output).toContain(`An ${platform} push failed and will not be`);

    const tests = [];
    for (const device of devices)
      tests.push((await device.call('POST', '/alerts/test')).body.outcome);
    expect(tests).toEqual(['failed', 'delivered', 'no_token', 'no_token']);

    await devices[3].register({ platform, pushToken: 'fed' });
    await server.publish(10, [over(TURIN)]);
    expect((await outcomes())[3]).toBe('delivered,no_token');
  });

  it('is unwell after nine 429s and a dead token, since nobody was told', async () => {
    const { server, service } = await serveFor(platform);
    await storeCrowd(server.db, 10, TURIN, { platform });
    let count = 0;
    service.answer = () => (++count < 10 ? { status: 429 } : wait(30, DEAD[platform]));
    await server.publish(0, [over(TURIN)], { sent: false });
    const dead = server.db.selectFrom('alerts').select('id').where('outcome', '=', 'dead_token');
    await expect.poll(() => dead.execute()).toHaveLength(1);
    expect(await server.health()).toMatchObject({
      status: 503,
      push: { fault: expect.stringContaining('429') },
    });
  });
});

it('lets Apple’s 429 for one token stop no other, whatever its Retry-After', async () => {
  const { server, service } = await serveFor('ios');
  const tokens = await storeCrowd(server.db, 2 * IN_FLIGHT, TURIN);
  const fates = [{ status: 429, reason: 'TooManyRequests', retryAfter: '600' }];
  service.answer = () => fates.pop();
  await server.publish(0, [over(TURIN)]);
  expect([server.told().length, (await server.health()).status]).toEqual([tokens.length - 1, 200]);
  await server.publish(5, [over(TURIN)]);
  expect(server.told()).toEqual(tokens);
});

it('offers a push again after Google’s 429, once Retry-After has passed', async () => {
  const { server, service } = await serveFor('android');
  const tokens = await storeCrowd(server.db, 10, TURIN, { platform: 'android' });
  const fates = [{ status: 429, reason: 'QUOTA_EXCEEDED', retryAfter: '2' }];
  service.answer = () => fates.pop();
  await server.publish(0, [over(TURIN)]);
  const [refused, again] = service.seen.filter(({ token }) => token === service.seen[0].token);
  expect([server.told(), again.alert.id]).toEqual([tokens, refused.alert.id]);
  expect(again.atMs - refused.atMs).toBeGreaterThan(1990);
});
