import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { constants } from 'node:http2';
import { createServer } from 'node:net';
import { setTimeout as wait } from 'node:timers/promises';
import tls from 'node:tls';

import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { pushWarning, readPushAccounts } from '../../src/push/accounts.ts';
import { readSettings } from '../../src/settings.ts';
import { listen, relayTo } from '../support/loopback.ts';
import {
  CERTIFICATE,
  loopbackApple,
  loopbackGoogle,
  PUSH_SERVICES,
} from '../support/pushServices.ts';
import { scratchFolder } from '../support/scratch.ts';

// A running process can be given a certificate in no other way.
const { createSecureContext } = tls;
vi.spyOn(tls, 'createSecureContext').mockImplementation((options) =>
  createSecureContext({ ...options, ca: CERTIFICATE }),
);

const payload = (alert = {}) => ({
  title: 'Title',
  body: 'Body',
  alert: { id: randomUUID(), delivery: 'sound', ...alert },
  collapseId: 'same-storm',
  lifetimeSeconds: 1200,
});
const QUIET = { delivery: 'silent', quiet: true };

async function open(start) {
  const service = await start();
  onTestFinished(service.close);
  const senderWith = (...options) => {
    const sender = service.sender(...options);
    const send = (sent = payload()) =>
      sender
        .send('abc123', sent)
        .then((result) => (result.kind ? `${result.kind}: ${result.message}` : result));
    return {
      sender,
      send,
      sendMany: (count) => Promise.all(Array.from(Array(count), () => send())),
    };
  };
  return { service, senderWith, ...senderWith() };
}

describe('APNs', () => {
  it('sends a signed, urgent, expiring alert whose data expo-notifications can read', async () => {
    const { service, send } = await open(loopbackApple);
    const sent = payload();
    expect(await send(sent)).toBe('delivered');
    const [{ headers, body }] = service.seen;
    expect(headers).toMatchObject({
      ':method': 'POST',
      ':path': '/3/device/abc123',
      'apns-topic': 'app.stormalert',
      'apns-push-type': 'alert',
      'apns-collapse-id': 'same-storm',
    });
    expect(Number(headers['apns-expiration']) - Date.now() / 1000).toBeCloseTo(1200, -2.5);
    expect(body).toEqual({
      aps: {
        alert: { title: 'Title', body: 'Body' },
        sound: 'default',
        'interruption-level': 'time-sensitive',
      },
      body: sent.alert,
    });

    for (const delivery of ['silent', 'vibrate', 'voice']) await send(payload({ delivery }));
    expect(service.seen.slice(1).map((push) => push.body.aps.sound)).toEqual([
      undefined,
      'silence.wav',
      'default',
    ]);
  });

  it('sends a quiet alert as passive, and not to be kept for a phone that is offline', async () => {
    const { service, send } = await open(loopbackApple);
    await send(payload(QUIET));
    const [{ headers, body }] = service.seen;
    expect([body.aps.sound, body.aps['interruption-level'], headers['apns-expiration']]).toEqual([
      undefined,
      'passive',
      '0',
    ]);
  });

  it.each([
    [410, 'Unregistered', 'dead_token'],
    [400, 'BadDeviceToken', 'device: APNs 400: BadDeviceToken'],
    [429, 'TooManyRequests', 'device: APNs 429: TooManyRequests'],
    [429, 'TooManyProviderTokenUpdates', 'unread: APNs 429: TooManyProviderTokenUpdates'],
    [500, 'InternalServerError', 'service: APNs 500: InternalServerError'],
  ])('tries once when it answers %d %s', async (status, reason, outcome) => {
    const { service, send } = await open(loopbackApple);
    service.answer = () => ({ status, reason });
    expect([await send(), service.seen.length]).toEqual([outcome, 1]);
  });

  it('counts a refusal of our key as no attempt', async () => {
    const { send } = (await open(loopbackApple)).senderWith({ keyId: 'OTHER' });
    expect(await send()).toBe('unread: APNs 403: InvalidProviderToken');
  });
});

describe('FCM', () => {
  it('signs in once, and sends at high priority on the mode’s channel', async () => {
    const { service, send } = await open(loopbackGoogle);
    const sent = payload();
    expect(await Promise.all([send(sent), send(sent)])).toEqual(['delivered', 'delivered']);
    for (const delivery of ['silent', 'vibrate', 'voice']) await send(payload({ delivery }));
    const [first, , ...rest] = service.seen;
    expect([service.signIns, first.headers[':path']]).toEqual([
      1,
      '/v1/projects/storms/messages:send',
    ]);
    const where = { channelId: 'storm-sound-v1', tag: 'same-storm' };
    expect(first.body).toEqual({
      token: 'abc123',
      data: { title: 'Title', message: 'Body', body: JSON.stringify(sent.alert), ...where },
      android: {
        priority: 'HIGH',
        ttl: '1200s',
        notification: { title: 'Title', body: 'Body', ...where },
      },
    });
    expect(rest.map(({ body }) => body.data.channelId)).toEqual([
      'storm-silent-v1',
      'storm-vibrate-v1',
      'storm-sound-v1',
    ]);
  });

  it('sends a quiet alert as data alone, on the quiet channel', async () => {
    const { service, send } = await open(loopbackGoogle);
    await send(payload(QUIET));
    const [{ body }] = service.seen;
    expect(body.android).toEqual({ priority: 'HIGH', ttl: '1200s' });
    expect(body.data).toMatchObject({
      title: 'Title',
      message: 'Body',
      channelId: 'storm-quiet-v1',
    });
  });

  it('waits after a 429 for Retry-After, in seconds or as a date, and else for a minute', async () => {
    const { service, sender } = await open(loopbackGoogle);
    const minutes = [];
    for (const retryAfter of [
      '600',
      new Date(Date.now() + 600_000).toUTCString(),
      'soon',
      undefined,
    ]) {
      service.answer = () => ({ status: 429, retryAfter });
      minutes.push(Math.round((await sender.send('abc123', payload())).retryAfterMs / 60_000));
    }
    expect(minutes).toEqual([10, 10, 1, 1]);
  });

  it.each([
    [404, 'UNREGISTERED', 'dead_token'],
    [400, 'INVALID_ARGUMENT', 'device: FCM 400: INVALID_ARGUMENT'],
    [429, 'QUOTA_EXCEEDED', 'unread: FCM 429: QUOTA_EXCEEDED'],
    [503, 'UNAVAILABLE', 'service: FCM 503: UNAVAILABLE'],
  ])('tries once when it answers %d %s', async (status, reason, outcome) => {
    const { service, send } = await open(loopbackGoogle);
    service.answer = () => ({ status, reason });
    expect([await send(), service.seen.length]).toEqual([outcome, 1]);
  });

  it('signs in again when its access token is withdrawn', async () => {
    const { service, send } = await open(loopbackGoogle);
    await send();
    service.grant++;
    expect([await send(), await send()]).toEqual(['unread: FCM 401: UNAUTHENTICATED', 'delivered']);
  });
});

describe.each(PUSH_SERVICES)('the connections for %s', (_, start) => {
  const allDelivered = (count) => Array(count).fill('delivered');

  it('deliver a burst on a new connection, and after its limit is lowered', async () => {
    const { service, sendMany } = await open(start);
    expect(await sendMany(200)).toEqual(allDelivered(200));
    for (const session of service.sessions) session.settings({ maxConcurrentStreams: 2 });
    expect(await sendMany(200)).toEqual(allDelivered(200));
    expect(service.seen).toHaveLength(400);
  });

  it('offer a refused stream again', async () => {
    const { service, send } = await open(start);
    const fates = ['refuse', 'refuse'];
    service.answer = () => fates.pop();
    expect([await send(), service.seen.length]).toEqual(['delivered', 1]);
    service.answer = () => 'refuse';
    expect(await send()).toMatch(/^unread/);
  });

  it('move to a new connection when the service says that it is going away', async () => {
    const { service, sendMany } = await open(start);
    await sendMany(5);
    for (const session of service.sessions) session.goaway(constants.NGHTTP2_NO_ERROR);
    expect(await sendMany(20)).toEqual(allDelivered(20));
    expect(service.accepted).toHaveLength(25);
  });

  it('lose nothing to a connection that has died silently', async () => {
    const { service, senderWith } = await open(start);
    const { url, silence } = await relayTo(service.url);
    const { sendMany } = senderWith({ url }, { answerMs: 30_000, pingMs: 1000 });
    await sendMany(1);
    silence();
    await wait(300);
    expect(await sendMany(7)).toEqual(allDelivered(7));
  });

  it('fail a request that hangs, and go on', async () => {
    const { service, senderWith } = await open(start);
    const { send } = senderWith({}, { answerMs: 1000, pingMs: 30_000 });
    const fates = ['hang'];
    service.answer = () => fates.pop();
    expect([await send(), await send()]).toEqual([
      expect.stringMatching(/^service: no answer/),
      'delivered',
    ]);
  });

  it('count a service that cannot be reached as no attempt', async () => {
    const { senderWith } = await open(start);
    const port = await listen(createServer((socket) => socket.destroy()));
    const { sendMany } = senderWith({ url: `https://127.0.0.1:${port}` });
    expect(await sendMany(3)).toEqual(Array(3).fill(expect.stringMatching(/^unread/)));
  });
});

it('takes key files as Windows saves them, and says which phones are left out', async () => {
  const { service } = await open(loopbackGoogle);
  const env = service.settingsIn(scratchFolder());
  writeFileSync(
    env.STORM_ALERT_FCM_KEY_FILE,
    `\ufeff${JSON.stringify(service.account, null, 2).replaceAll('\n', '\r\n')}`,
  );
  const warning = (settings) => pushWarning(readPushAccounts(readSettings(settings)));
  expect([warning({}), warning(env)]).toEqual([
    expect.stringContaining('no phone'),
    expect.stringContaining('no iPhone'),
  ]);
});
