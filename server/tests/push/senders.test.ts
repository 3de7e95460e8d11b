import { generateKeyPairSync, randomUUID, verify } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { createSecureServer } from 'node:http2';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';

import { describe, expect, it, onTestFinished } from 'vitest';

import { apnsSender } from '../../src/push/apns.ts';
import { createSenders, pushWarning } from '../../src/push/createSenders.ts';
import { fcmSender } from '../../src/push/fcm.ts';
import { readSettings } from '../../src/settings.ts';
import { listen, loopbackCertificate } from '../support/loopback.ts';
import { scratchFolder } from '../support/scratch.ts';

const PEM = {
  publicKeyEncoding: { type: 'spki', format: 'pem' },
  privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
};
const APPLE_KEY = generateKeyPairSync('ec', { namedCurve: 'P-256', ...PEM });
const ACCOUNT = {
  project_id: 'storms',
  client_email: 'push@storms.example',
  private_key: generateKeyPairSync('rsa', { modulusLength: 2048, ...PEM }).privateKey,
};

const payload = (delivery = 'sound') => ({
  title: 'Title',
  body: 'Body',
  alert: { id: randomUUID(), delivery },
  collapseId: 'same-storm',
  lifetimeSeconds: 1200,
});

describe('APNs', () => {
  async function loopback(status = 200, reason = undefined) {
    const { key, cert } = await loopbackCertificate();
    const seen = [];
    const port = await listen(
      createSecureServer({ key, cert }, async (incoming, response) => {
        seen.push({ headers: incoming.headers, body: JSON.parse(await text(incoming)) });
        response.writeHead(status).end(reason && JSON.stringify({ reason }));
      }),
    );
    const sender = apnsSender('app.stormalert', {
      token: { key: APPLE_KEY.privateKey, keyId: 'KEY', teamId: 'TEAM' },
      address: `127.0.0.1:${port}`,
      port,
      ca: [cert],
    });
    onTestFinished(sender.close);
    return { sender, seen };
  }

  it('sends a signed, urgent, expiring alert whose data expo-notifications can read', async () => {
    const { sender, seen } = await loopback();
    const sent = payload();
    expect(await sender.send('abc123', sent)).toBe('delivered');
    const [{ headers, body }] = seen;
    expect(headers).toMatchObject({
      ':path': '/3/device/abc123',
      'apns-topic': 'app.stormalert',
      'apns-push-type': 'alert',
      'apns-collapse-id': 'same-storm',
    });
    expect(headers['apns-priority'] ?? '10').toBe('10');
    expect(Number(headers['apns-expiration']) - Date.now() / 1000).toBeCloseTo(1200, -2.5);
    expect(body).toEqual({
      aps: {
        alert: { title: 'Title', body: 'Body' },
        sound: 'default',
        'interruption-level': 'time-sensitive',
      },
      body: sent.alert,
    });
    const [head, claims, signature] = headers.authorization.slice('bearer '.length).split('.');
    expect(
      verify(
        'sha256',
        `${head}.${claims}`,
        { key: APPLE_KEY.publicKey, dsaEncoding: 'ieee-p1363' },
        Buffer.from(signature, 'base64url'),
      ),
    ).toBe(true);

    for (const delivery of ['silent', 'vibrate', 'voice'])
      await sender.send('abc123', payload(delivery));
    expect(seen.slice(1).map((request) => request.body.aps.sound)).toEqual([
      undefined,
      'silence.wav',
      'default',
    ]);
  });

  it.each([
    [410, 'Unregistered', 'dead_token'],
    [400, 'BadDeviceToken', 'APNs 400: BadDeviceToken'],
    [500, 'InternalServerError', expect.stringContaining('APNs 500')],
  ])('tries once when it answers %d %s', async (status, reason, outcome) => {
    const { sender, seen } = await loopback(status, reason);
    expect([
      await sender.send('abc123', payload()).catch((error) => error.message),
      seen.length,
    ]).toEqual([outcome, 1]);
  });
});

describe('FCM', () => {
  async function loopback(status = 200, errorCode = undefined) {
    const seen = [];
    const port = await listen(
      createServer(async (incoming, response) => {
        seen.push({ url: incoming.url, headers: incoming.headers, body: await text(incoming) });
        const details = [
          { '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode },
        ];
        const [code, reply] = incoming.url.endsWith('/token')
          ? [200, { access_token: 'granted', expires_in: 3600 }]
          : [status, errorCode ? { error: { details } } : { name: 'sent' }];
        response.writeHead(code, { 'content-type': 'application/json' }).end(JSON.stringify(reply));
      }),
    );
    return {
      seen,
      sender: fcmSender(ACCOUNT, (url, init) =>
        fetch(`http://127.0.0.1:${port}${new URL(url).pathname}`, init),
      ),
    };
  }

  it('signs in once, and sends at high priority on the mode’s channel', async () => {
    const { sender, seen } = await loopback();
    const sent = payload();
    expect(await Promise.all([sender.send('token', sent), sender.send('token', sent)])).toEqual([
      'delivered',
      'delivered',
    ]);
    for (const delivery of ['silent', 'vibrate', 'voice'])
      await sender.send('token', payload(delivery));
    const [signIn, ...messages] = seen;
    expect([signIn.url, messages[0].url, messages[0].headers.authorization]).toEqual([
      expect.stringMatching(/token$/),
      '/v1/projects/storms/messages:send',
      'Bearer granted',
    ]);
    const bodies = messages.map(({ body }) => JSON.parse(body).message);
    expect(bodies[0]).toEqual({
      token: 'token',
      data: {
        title: 'Title',
        message: 'Body',
        body: JSON.stringify(sent.alert),
        channelId: 'storm-sound-v1',
        tag: 'same-storm',
      },
      android: {
        priority: 'HIGH',
        ttl: '1200s',
        notification: {
          title: 'Title',
          body: 'Body',
          channelId: 'storm-sound-v1',
          tag: 'same-storm',
        },
      },
    });
    expect(bodies.slice(2).map(({ data }) => data.channelId)).toEqual([
      'storm-silent-v1',
      'storm-vibrate-v1',
      'storm-sound-v1',
    ]);
  });

  it.each([
    [404, 'UNREGISTERED', 'dead_token'],
    [400, 'INVALID_ARGUMENT', 'FCM 400: INVALID_ARGUMENT'],
    [503, 'UNAVAILABLE', 'FCM 503: UNAVAILABLE'],
  ])('tries once when it answers %d %s', async (status, errorCode, outcome) => {
    const { sender, seen } = await loopback(status, errorCode);
    expect([
      await sender.send('token', payload()).catch((error) => error.message),
      seen.length,
    ]).toEqual([outcome, 2]);
  });
});

it('takes key files as Windows saves them, and says which phones are left out', async () => {
  const file = join(scratchFolder(), 'account.json');
  writeFileSync(file, `\ufeff${JSON.stringify(ACCOUNT, null, 2).replaceAll('\n', '\r\n')}`);
  const warning = async (env) => pushWarning(await createSenders(readSettings(env)));
  expect([await warning({}), await warning({ STORM_ALERT_FCM_KEY_FILE: file })]).toEqual([
    expect.stringContaining('no phone'),
    expect.stringContaining('no iPhone'),
  ]);
});
