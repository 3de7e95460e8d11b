import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

export function onForegroundChange(notify: () => void): () => void {
  const subscription = AppState.addEventListener('change', notify);
  return () => subscription.remove();
}

/** iOS calls the app "inactive" under a permission prompt, which is not leaving it. */
export const isInForeground = (): boolean => AppState.currentState !== 'background';

export function useInForeground(): boolean {
  return useSyncExternalStore(onForegroundChange, isInForeground);
}
