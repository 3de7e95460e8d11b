import { useIsFocused } from 'expo-router';

import { useInForeground } from './foreground.ts';

/** Whether this screen is the one on top, in an app that is in the foreground. */
export function useInSight(): boolean {
  const [focused, foreground] = [useIsFocused(), useInForeground()];
  return focused && foreground;
}
