import { ANDROID_CHANNEL } from '@storm-alert/domain';
import { JWT } from 'google-auth-library';
import { z } from 'zod';

import { PUSH_TIMEOUT_MS, type Sender } from './sender.ts';

export const serviceAccountSchema = z.object({
  project_id: z.string(),
  client_email: z.string(),
  private_key: z.string(),
});

const errorSchema = z.object({
  error: z.object({
    status: z.string().optional(),
    details: z.array(z.object({ errorCode: z.string().optional() })).default([]),
  }),
});

/** Both the token exchange and the messages go through `send`, which tests point at their own server. */
export function fcmSender(
  account: z.infer<typeof serviceAccountSchema>,
  send: typeof fetch = fetch,
): Sender {
  const auth = new JWT({
    email: account.client_email,
    key: account.private_key,
    scopes: ['https://www.googleapis.com/auth/firebase.messaging'],
    transporterOptions: { fetchImplementation: send, timeout: PUSH_TIMEOUT_MS },
  });
  return {
    name: 'fcm',
    async send(token, { title, body, alert, collapseId: tag, lifetimeSeconds }) {
      const channelId = ANDROID_CHANNEL[alert.delivery];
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
      const response = await send(
        `https://fcm.googleapis.com/v1/projects/${encodeURIComponent(account.project_id)}/messages:send`,
        {
          method: 'POST',
          headers: {
            authorization: `Bearer ${(await auth.getAccessToken()).token}`,
            'content-type': 'application/json',
          },
          body: JSON.stringify({ message }),
          signal: AbortSignal.timeout(PUSH_TIMEOUT_MS),
        },
      );
      const reply: unknown = await response.json().catch(() => null);
      if (response.ok) return 'delivered';
      const error = errorSchema.safeParse(reply).data?.error;
      const code = error?.details.find(({ errorCode }) => errorCode)?.errorCode ?? error?.status;
      if (code === 'UNREGISTERED') return 'dead_token';
      throw new Error(`FCM ${response.status}: ${code ?? 'no reason given'}`);
    },
  };
}
