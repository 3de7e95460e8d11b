import { sign } from 'node:crypto';

import { IOS_VIBRATE_SOUND, MINUTE_MS, type DeliveryMode } from '@storm-alert/domain';

import { connectTo, PATIENCE } from './connection.ts';
import type { PushFault, Sender } from './sender.ts';

export const APNS_URL = {
  production: 'https://api.push.apple.com',
  sandbox: 'https://api.sandbox.push.apple.com',
};

const SOUND: Record<DeliveryMode, string | undefined> = {
  silent: undefined,
  vibrate: IOS_VIBRATE_SOUND,
  sound: 'default',
  voice: 'default',
};
const GONE = 410;
/** A 403 is about our key, and comes before the notification is read. A 429 is about one token. */
const FAULT_KIND: Record<number | string, PushFault['kind']> = {
  400: 'device',
  403: 'unread',
  413: 'device',
  429: 'device',
  TooManyProviderTokenUpdates: 'unread',
};
/** Apple refuses a token that is renewed within 20 minutes, or is over an hour old. */
const RENEW_AFTER_MS = 40 * MINUTE_MS;

export interface AppleAccount {
  url: string;
  topic: string;
  key: string;
  keyId: string;
  teamId: string;
}

function providerToken({ key, keyId, teamId }: AppleAccount, nowMs: number): string {
  const signed = [
    { alg: 'ES256', kid: keyId },
    { iss: teamId, iat: Math.floor(nowMs / 1000) },
  ]
    .map((part) => Buffer.from(JSON.stringify(part)).toString('base64url'))
    .join('.');
  const signature = sign('sha256', Buffer.from(signed), { key, dsaEncoding: 'ieee-p1363' });
  return `${signed}.${signature.toString('base64url')}`;
}

export function apnsSender(account: AppleAccount, patience = PATIENCE): Sender {
  const post = connectTo(account.url, patience);
  let [authorization, signedMs] = ['', -Infinity];
  return {
    async send(token, { title, body, alert, collapseId, lifetimeSeconds }) {
      // Apple's tokens are hexadecimal, and this one becomes part of the request's path.
      if (!/^[\da-f]+$/i.test(token)) return 'dead_token';
      const nowMs = Date.now();
      if (Math.abs(nowMs - signedMs) > RENEW_AFTER_MS)
        [authorization, signedMs] = [`bearer ${providerToken(account, nowMs)}`, nowMs];
      const reply = await post(
        {
          ':path': `/3/device/${token}`,
          authorization,
          'apns-topic': account.topic,
          'apns-push-type': 'alert',
          'apns-id': alert.id,
          'apns-collapse-id': collapseId,
          // APNs keeps one notification for a phone that is offline: never a quiet one.
          'apns-expiration': alert.quiet ? 0 : Math.floor(nowMs / 1000) + lifetimeSeconds,
        },
        // expo-notifications hands the app only an object under the top-level key "body".
        JSON.stringify({
          aps: {
            alert: { title, body },
            sound: SOUND[alert.delivery],
            'interruption-level': alert.quiet ? 'passive' : 'time-sensitive',
          },
          body: alert,
        }),
      );
      if ('kind' in reply) return reply;
      if (reply.status === 200) return 'delivered';
      if (reply.status === GONE) return 'dead_token';
      const reason = /"reason"\s*:\s*"(\w+)"/.exec(reply.body)?.[1] ?? 'no reason given';
      const kind = FAULT_KIND[reason] ?? FAULT_KIND[reply.status] ?? 'service';
      return { kind, message: `APNs ${reply.status}: ${reason}`, retryAfterMs: reply.retryAfterMs };
    },
  };
}
