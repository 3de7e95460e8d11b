import { alertSchema, type Alert } from '@storm-alert/domain';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { PushChannel } from '../../core/push/pushChannel.ts';
import { createAndroidChannels } from './androidChannels.ts';

function alertIn(notification: Notifications.Notification): Alert | undefined {
  return alertSchema.safeParse(notification.request.content.data).data;
}

Notifications.setNotificationHandler({
  async handleNotification(notification) {
    const { quiet = false, delivery } = alertIn(notification) ?? {};
    return {
      shouldShowBanner: !quiet,
      shouldShowList: true,
      shouldSetBadge: false,
      // On Android false also removes the banner, so there the channel decides.
      shouldPlaySound: !quiet && (Platform.OS === 'android' || delivery !== 'silent'),
    };
  },
});

/** APNs on iOS and FCM on Android, with no service in between. */
export const pushChannel: PushChannel = {
  async register() {
    try {
      await createAndroidChannels();
      return String((await Notifications.getDevicePushTokenAsync()).data);
    } catch (error) {
      console.warn('The system gave no push token', error);
      return null;
    }
  },

  onTokenChange(handler) {
    const subscription = Notifications.addPushTokenListener(({ data }) => handler(String(data)));
    return () => subscription.remove();
  },

  onReceive(handler) {
    const subscription = Notifications.addNotificationReceivedListener((notification) => {
      const alert = alertIn(notification);
      if (alert) handler(alert);
    });
    return () => subscription.remove();
  },

  onOpen(handler) {
    let lastOpenedId: string | undefined;
    function open(response: Notifications.NotificationResponse | null): void {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      const alert = alertIn(response.notification);
      // The tap that starts the app can come both ways.
      if (!alert || alert.id === lastOpenedId) return;
      lastOpenedId = alert.id;
      handler(alert);
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(open);
    open(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },

  shown: async () =>
    (await Notifications.getPresentedNotificationsAsync()).flatMap((each) => alertIn(each) ?? []),

  dismissAll: () => Notifications.dismissAllNotificationsAsync(),
};
