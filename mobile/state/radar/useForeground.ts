import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const subscribe = (notify: () => void): (() => void) => focusManager.subscribe(notify);

export function useForeground(): boolean {
  return useSyncExternalStore(subscribe, () => focusManager.isFocused());
}
