import * as Notifications from 'expo-notifications';
import { create } from 'zustand';

import { createAndroidChannels } from './androidChannels.ts';

export type NotificationAccess = 'granted' | 'denied' | 'unasked';

/** Null until the system has been read. */
export const useNotificationAccess = create<NotificationAccess | null>(() => null);

function adopt({ granted, canAskAgain }: Notifications.NotificationPermissionsStatus): void {
  useNotificationAccess.setState(granted ? 'granted' : canAskAgain ? 'unasked' : 'denied');
}

export async function readNotificationAccess(): Promise<void> {
  adopt(await Notifications.getPermissionsAsync());
}

export async function askForNotifications(): Promise<void> {
  // Android 13 shows its prompt only to an app that has a channel.
  await createAndroidChannels();
  adopt(await Notifications.requestPermissionsAsync());
}
