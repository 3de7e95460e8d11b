import { ANDROID_CHANNEL, ANDROID_QUIET_CHANNEL } from '@storm-alert/domain';
import { JWT } from 'google-auth-library';
import { z } from 'zod';

import { messageOf } from '../log.ts';
import { PATIENCE } from './connection.ts';
import { ConnectionPool } from './connectionPool.ts';
import { PushFault, type FaultKind, type Sender } from './sender.ts';

export const serviceAccountSchema = z.object({
  project_id: z.string(),
  client_email: z.string(),
  private_key: z.string(),
  token_uri: z.url().default('https://oauth2.googleapis.com/token'),
});

/** The last two are about our account, and come before the message is looked at. */
const FAULT_KIND: Record<string, FaultKind> = {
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

export function fcmSender(
  account: z.infer<typeof serviceAccountSchema>,
  url: string,
  patience = PATIENCE,
): Sender {
  const pool = new ConnectionPool('FCM', url, patience);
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
    name: 'fcm',
    async send(token, { title, body, alert, collapseId: tag, lifetimeSeconds, quietChannel }) {
      // On a channel that the app lacks, Android would fall back to one that sounds.
      const channelId =
        alert.quiet && quietChannel ? ANDROID_QUIET_CHANNEL : ANDROID_CHANNEL[alert.delivery];
      const message = {
        token,
        // After a tap, expo-notifications rebuilds the content from `data` alone, and parses its body.
        data: { title, message: body, body: JSON.stringify(alert), channelId, tag },
        android: {
          priority: 'HIGH',
          ttl: `${lifetimeSeconds}s`,
          notification: { title, body, channelId, tag },
        },
      };
      const access = await auth.getAccessToken().catch((error) => {
        throw new PushFault('unread', `FCM sign-in: ${messageOf(error)}`);
      });
      const reply = await pool.post(
        {
          ':path': `/v1/projects/${encodeURIComponent(account.project_id)}/messages:send`,
          authorization: `Bearer ${access.token}`,
          'content-type': 'application/json',
        },
        JSON.stringify({ message }),
      );
      if (reply.status === 200) return 'delivered';
      const code = codeIn(reply.body);
      if (code === 'UNREGISTERED') return 'dead_token';
      if (code === 'UNAUTHENTICATED') auth = signIn();
      throw new PushFault(
        FAULT_KIND[code] ?? 'service',
        `FCM ${reply.status}: ${code}`,
        reply.retryAfterMs,
      );
    },
    close: () => pool.close(),
  };
}
