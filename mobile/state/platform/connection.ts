import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

// The library's own probe would call a third party. A request to our server is the real test.
NetInfo.configure({ reachabilityShouldRun: () => false, shouldFetchWiFiSSID: false });

onlineManager.setEventListener((setOnline) =>
  NetInfo.addEventListener(({ isConnected }) => setOnline(isConnected !== false)),
);

const subscribe = (notify: () => void): (() => void) => onlineManager.subscribe(notify);

export const isOnline = (): boolean => onlineManager.isOnline();

/** Whether the phone has a network, which does not say that the server answers. */
export function useOnline(): boolean {
  return useSyncExternalStore(subscribe, isOnline);
}
