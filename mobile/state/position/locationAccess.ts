import * as Location from 'expo-location';
import { Platform } from 'react-native';
import { create } from 'zustand';

export type LocationAccess = 'always' | 'whileUsing' | 'denied' | 'unasked';

/** Null until the system has been read. */
export const useLocationAccess = create<LocationAccess | null>(() => null);

export const isAllowed = (access: LocationAccess | null): boolean =>
  access === 'always' || access === 'whileUsing';

/** A browser claims the background permission, but a closed page gets no position. */
const HAS_BACKGROUND = Platform.OS !== 'web';

export const canBecomeAlways = (access: LocationAccess | null): boolean =>
  HAS_BACKGROUND && access === 'whileUsing';

async function adopt({ status }: Location.PermissionResponse): Promise<LocationAccess> {
  let access: LocationAccess = status === 'denied' ? 'denied' : 'unasked';
  if (status === 'granted') {
    const always = HAS_BACKGROUND && (await Location.getBackgroundPermissionsAsync()).granted;
    access = always ? 'always' : 'whileUsing';
  }
  useLocationAccess.setState(access);
  return access;
}

export async function readLocationAccess(): Promise<LocationAccess> {
  return adopt(await Location.getForegroundPermissionsAsync());
}

export async function askWhileUsing(): Promise<LocationAccess> {
  return adopt(await Location.requestForegroundPermissionsAsync());
}

/** The system asks only once or twice; after that `otherwise` is called in its place. */
export async function askAlways(otherwise?: () => void): Promise<void> {
  if (!(await Location.getBackgroundPermissionsAsync()).canAskAgain) return otherwise?.();
  await Location.requestBackgroundPermissionsAsync();
  await readLocationAccess();
}
