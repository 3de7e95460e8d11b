import apn from '@parse/node-apn';
import { IOS_VIBRATE_SOUND, type DeliveryMode } from '@storm-alert/domain';

import { PUSH_TIMEOUT_MS, type Sender } from './sender.ts';

const SOUND: Record<DeliveryMode, string | undefined> = {
  silent: undefined,
  vibrate: IOS_VIBRATE_SOUND,
  sound: 'default',
  voice: 'default',
};
const GONE = 410;

export function apnsSender(topic: string, options: apn.ProviderOptions): Sender {
  const provider = new apn.Provider({
    requestTimeout: PUSH_TIMEOUT_MS,
    connectionRetryLimit: 0,
    ...options,
  });
  return {
    name: 'apns',
    async send(token, { title, body, alert, collapseId, lifetimeSeconds }) {
      // The token becomes part of the request's path.
      if (!/^[\da-f]+$/i.test(token)) throw new Error('the token is not hexadecimal');
      const notification = Object.assign(new apn.Notification(), {
        topic,
        collapseId,
        id: alert.id,
        pushType: 'alert',
        expiry: Math.floor(Date.now() / 1000) + lifetimeSeconds,
        // expo-notifications hands the app only an object under the top-level key "body".
        rawPayload: {
          aps: {
            alert: { title, body },
            sound: SOUND[alert.delivery],
            'interruption-level': 'time-sensitive',
          },
          body: alert,
        },
      });
      const [failure] = (await provider.send(notification, token)).failed;
      if (!failure) return 'delivered';
      if (Number(failure.status) === GONE) return 'dead_token';
      throw new Error(
        `APNs ${failure.status ?? 'not reached'}: ${failure.response?.reason ?? failure.error?.message}`,
      );
    },
    close: async () => provider.shutdown(),
  };
}
