import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';

/** Undefined in a browser, where a page cannot open them. */
export const openSystemSettings: (() => void) | undefined =
  Platform.OS === 'web' ? undefined : () => void openSettings();
