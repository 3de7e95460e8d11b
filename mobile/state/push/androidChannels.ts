import { ANDROID_CHANNEL, ANDROID_QUIET_CHANNEL } from '@storm-alert/domain';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { i18n } from '../device/language.ts';

/** Pause, buzz, pause, buzz… in milliseconds. */
const vibrationPattern = [0, 500, 200, 500, 200, 900];

// Android fixes these once a channel exists: a change needs a new channel id.
const BEHAVIOUR = {
  silent: { sound: null, enableVibrate: false },
  vibrate: { sound: null, enableVibrate: true, vibrationPattern },
  sound: { enableVibrate: true, vibrationPattern },
};

/** Safe to repeat, and renames the channels in the app's language. */
export async function createAndroidChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  for (const mode of ['silent', 'vibrate', 'sound'] as const) {
    await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL[mode], {
      name: i18n.t('delivery.channel', { mode: i18n.t(`delivery.${mode}.name`) }),
      importance: Notifications.AndroidImportance.HIGH,
      ...BEHAVIOUR[mode],
    });
  }
  await Notifications.setNotificationChannelAsync(ANDROID_QUIET_CHANNEL, {
    name: i18n.t('delivery.quietChannel'),
    importance: Notifications.AndroidImportance.LOW,
    ...BEHAVIOUR.silent,
  });
}
