import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';

/** Undefined in a browser, where a page cannot open them. */
export const openSystemSettings: (() => void) | undefined =
  Platform.OS === 'web' ? undefined : () => void openSettings();

const ANDROID_12 = 31;

/** From Android 12, an app that is not opened for a few months gets no more pushes. */
export const canHibernate = (): boolean =>
  Platform.OS === 'android' && Platform.Version >= ANDROID_12;
