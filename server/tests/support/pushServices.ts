// Apple's and Google's push services on loopback, over TLS, as their documentation describes them.
import { generateKeyPairSync, randomUUID, verify } from 'node:crypto';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { createServer as createHttpServer } from 'node:http';
import { constants, createSecureServer } from 'node:http2';
import { join } from 'node:path';

import { generate } from 'selfsigned';

import { apnsSender } from '../../src/push/apns.ts';
import { fcmSender } from '../../src/push/fcm.ts';

const PEM = {
  publicKeyEncoding: { type: 'spki', format: 'pem' },
  privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
};
const APPLE_KEY = generateKeyPairSync('ec', { namedCurve: 'P-256', ...PEM });
let googleKey;

const TLS = await generate([{ name: 'commonName', value: 'localhost' }], {
  keyType: 'ec',
  algorithm: 'sha256',
  extensions: [{ name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] }],
});
export const CERTIFICATE = TLS.cert;

function trustIn(folder) {
  writeFileSync(join(folder, 'ca.pem'), CERTIFICATE);
  return { NODE_EXTRA_CA_CERTS: join(folder, 'ca.pem') };
}

async function urlOf(server, scheme = 'http') {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return `${scheme}://127.0.0.1:${server.address().port}`;
}

/**
 * `service.answer(push)` decides each request's fate, at once or as a promise: nothing to accept it,
 * 'hang', 'refuse', or `{status, reason, retryAfter}`. `seen` has every request that was read,
 * unless `remembers` is switched off.
 */
async function serve({ streams, read, errorBody, acceptedBody }) {
  const options = { settings: { maxConcurrentStreams: streams }, maxSessionMemory: 100 };
  const server = createSecureServer({ ...options, key: TLS.private, cert: TLS.cert });
  const service = {
    url: await urlOf(server, 'https'),
    remembers: true,
    seen: [],
    accepted: [],
    sessions: [],
    answer: () => undefined,
    close() {
      server.close();
      for (const session of service.sessions) session.destroy();
    },
  };
  server.on('session', (session) => service.sessions.push(session.on('error', () => {})));
  server.on('stream', (stream, headers) => {
    let text = '';
    stream.setEncoding('utf8').on('error', () => {});
    stream.on('data', (chunk) => (text += chunk));
    stream.on('end', async () => {
      if (!text || stream.destroyed) return;
      const push = { headers, atMs: performance.now(), ...read(headers, JSON.parse(text), stream) };
      const fate = push.denied ?? (await service.answer(push));
      if (fate === 'refuse') return stream.close(constants.NGHTTP2_REFUSED_STREAM);
      if (service.remembers) service.seen.push(push);
      if (service.remembers && !fate) service.accepted.push(push);
      if (fate === 'hang' || stream.destroyed || stream.closed) return;
      stream.respond({ ':status': fate?.status ?? 200, 'retry-after': fate?.retryAfter });
      stream.end(JSON.stringify(fate ? errorBody(fate) : acceptedBody?.()));
    });
  });
  return service;
}

function isSigned(authorization) {
  const [head, claims, signature] = authorization.slice('bearer '.length).split('.');
  const [{ alg, kid }, { iss, iat }] = [head, claims].map((part) =>
    JSON.parse(Buffer.from(part, 'base64url')),
  );
  const key = { key: APPLE_KEY.publicKey, dsaEncoding: 'ieee-p1363' };
  return (
    [alg, kid, iss].join() === 'ES256,KEY,TEAM' &&
    Math.abs(Date.now() / 1000 - iat) < 3600 &&
    verify('sha256', `${head}.${claims}`, key, Buffer.from(signature, 'base64url'))
  );
}

/** A new connection has one stream, until a request with a valid token has gone through. */
export async function loopbackApple() {
  const proven = new WeakMap();
  const service = await serve({
    streams: 1,
    errorBody: ({ reason }) => ({ reason }),
    read(headers, body, { session }) {
      if (proven.get(session) !== headers.authorization && isSigned(headers.authorization)) {
        proven.set(session, headers.authorization);
        session.settings({ maxConcurrentStreams: 1000 });
      }
      return {
        denied: proven.has(session) ? undefined : { status: 403, reason: 'InvalidProviderToken' },
        token: headers[':path'].replace('/3/device/', ''),
        text: `${body.aps.alert.title}\n${body.aps.alert.body}`,
        alert: body.body,
        // APNs keeps one notification for a phone that is offline.
        displacesStored: headers['apns-expiration'] !== '0',
        collapseId: headers['apns-collapse-id'],
        body,
      };
    },
  });
  const account = { topic: 'app.stormalert', keyId: 'KEY', teamId: 'TEAM' };
  return Object.assign(service, {
    sender: (changes, patience) =>
      apnsSender({ ...account, key: APPLE_KEY.privateKey, url: service.url, ...changes }, patience),
    settingsIn(folder) {
      writeFileSync(join(folder, 'apple.p8'), APPLE_KEY.privateKey);
      return {
        ...trustIn(folder),
        STORM_ALERT_APNS_URL: service.url,
        STORM_ALERT_APNS_KEY_FILE: join(folder, 'apple.p8'),
        STORM_ALERT_APNS_KEY_ID: account.keyId,
        STORM_ALERT_APNS_TEAM_ID: account.teamId,
        STORM_ALERT_APNS_TOPIC: account.topic,
      };
    },
  });
}

/** A connection has 100 streams, and only the latest access token is good. */
export async function loopbackGoogle() {
  const service = await serve({
    streams: 100,
    acceptedBody: () => ({ name: `projects/storms/messages/0:${randomUUID()}` }),
    errorBody: ({ status, reason }) => ({
      error:
        status === 401
          ? { code: status, status: reason }
          : {
              code: status,
              status: 'OTHER',
              details: [
                {
                  '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError',
                  errorCode: reason,
                },
              ],
            },
    }),
    read: ({ authorization }, { message }) => ({
      denied:
        authorization === `Bearer granted-${service.grant}`
          ? undefined
          : { status: 401, reason: 'UNAUTHENTICATED' },
      token: message.token,
      text: `${message.data.title}\n${message.data.message}`,
      alert: JSON.parse(message.data.body),
      // FCM keeps one notification message for a phone that is offline, and every data message.
      displacesStored: 'notification' in message || 'notification' in message.android,
      collapseId: message.data.tag,
      body: message,
    }),
  });
  const signIn = createHttpServer((_, response) => {
    service.signIns++;
    response
      .writeHead(200, { 'content-type': 'application/json' })
      .end(JSON.stringify({ access_token: `granted-${service.grant}`, expires_in: 3600 }));
  });
  const account = {
    project_id: 'storms',
    client_email: 'push@storms.example',
    private_key: (googleKey ??= generateKeyPairSync('rsa', { modulusLength: 2048, ...PEM }))
      .privateKey,
    token_uri: `${await urlOf(signIn)}/token`,
  };
  const { close } = service;
  return Object.assign(service, {
    account,
    grant: 1,
    signIns: 0,
    sender: (changes, patience) =>
      fcmSender({ ...account, url: service.url, ...changes }, patience),
    settingsIn(folder) {
      writeFileSync(join(folder, 'google.json'), JSON.stringify(account));
      return {
        ...trustIn(folder),
        STORM_ALERT_FCM_URL: service.url,
        STORM_ALERT_FCM_KEY_FILE: join(folder, 'google.json'),
      };
    },
    close() {
      close();
      signIn.close().closeAllConnections();
    },
  });
}

export const PUSH_SERVICES = [
  ['ios', loopbackApple],
  ['android', loopbackGoogle],
];
