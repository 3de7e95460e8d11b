import { ANDROID_CHANNEL, ANDROID_QUIET_CHANNEL, MINUTE_MS } from '@storm-alert/domain';
import { JWT } from 'google-auth-library';

import { messageOf } from '../log.ts';
import { connectTo, PATIENCE } from './connection.ts';
import type { PushFault, Sender } from './sender.ts';

/** The service's address, and the fields of a service account's key file. */
export type GoogleAccount = Record<
  'url' | 'project_id' | 'client_email' | 'private_key' | 'token_uri',
  string
>;

const OVER_QUOTA = 429;
/** The last two are about our account, and come before the message is looked at. */
const FAULT_KIND: Record<string, PushFault['kind']> = {
  INVALID_ARGUMENT: 'device',
  SENDER_ID_MISMATCH: 'device',
  THIRD_PARTY_AUTH_ERROR: 'device',
  UNAUTHENTICATED: 'unread',
  PERMISSION_DENIED: 'unread',
};

/** FCM's own code if there is one, or else the general status. A proxy's error page has neither. */
function codeIn(body: string): string {
  const found = /"errorCode"\s*:\s*"(\w+)"/.exec(body) ?? /"status"\s*:\s*"(\w+)"/.exec(body);
  return found?.[1] ?? 'no reason given';
}

export function fcmSender(account: GoogleAccount, patience = PATIENCE): Sender {
  const post = connectTo(account.url, patience);
  const signIn = (): JWT =>
    new JWT({
      email: account.client_email,
      key: account.private_key,
      scopes: ['https://www.googleapis.com/auth/firebase.messaging'],
      transporterOptions: {
        // The library has this address built in, and does not read the key file's.
        fetchImplementation: (_, init) => fetch(account.token_uri, init),
        timeout: patience.answerMs,
      },
    });
  let auth = signIn();
  return {
    async send(token, { title, body, alert, collapseId: tag, lifetimeSeconds }) {
      const channelId = alert.quiet ? ANDROID_QUIET_CHANNEL : ANDROID_CHANNEL[alert.delivery];
      const message = {
        token,
        // After a tap, expo-notifications rebuilds the content from `data` alone, and parses its body.
        data: { title, message: body, body: JSON.stringify(alert), channelId, tag },
        android: {
          priority: 'HIGH',
          ttl: `${lifetimeSeconds}s`,
          // FCM keeps only the last such block for a phone that is offline: never a quiet one.
          notification: alert.quiet ? undefined : { title, body, channelId, tag },
        },
      };
      const access = await auth.getAccessToken().catch(messageOf);
      if (typeof access === 'string') return { kind: 'unread', message: `FCM sign-in: ${access}` };
      const reply = await post(
        {
          ':path': `/v1/projects/${encodeURIComponent(account.project_id)}/messages:send`,
          authorization: `Bearer ${access.token}`,
          'content-type': 'application/json',
        },
        JSON.stringify({ message }),
      );
      if ('kind' in reply) return reply;
      if (reply.status === 200) return 'delivered';
      const code = codeIn(reply.body);
      if (code === 'UNREGISTERED') return 'dead_token';
      if (code === 'UNAUTHENTICATED') auth = signIn();
      const { status, retryAfterMs } = reply;
      const cause = `FCM ${status}: ${code}`;
      return status === OVER_QUOTA
        ? { kind: 'unread', message: cause, retryAfterMs: retryAfterMs ?? MINUTE_MS }
        : { kind: FAULT_KIND[code] ?? 'service', message: cause, retryAfterMs };
    },
  };
}
