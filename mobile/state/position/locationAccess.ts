import * as Location from 'expo-location';
import { Platform } from 'react-native';
import { create } from 'zustand';

/** `askable` is Android's for a first refusal and for a lapsed "Only this time" alike. */
export type LocationAccess = 'always' | 'whileUsing' | 'denied' | 'askable' | 'unasked';

/** Null until the system has been read. */
export const useLocationAccess = create<LocationAccess | null>(() => null);

export const isAllowed = (access: LocationAccess | null): boolean =>
  access === 'always' || access === 'whileUsing';

/** A browser claims the background permission, but a closed page gets no position. */
const HAS_BACKGROUND = Platform.OS !== 'web';

export const canBecomeAlways = (access: LocationAccess | null): boolean =>
  HAS_BACKGROUND && access === 'whileUsing';

/** Whether the system's prompt would show. */
export const canAsk = (access: LocationAccess | null): boolean =>
  access === 'unasked' || access === 'askable';

async function adopt(answer: Location.PermissionResponse): Promise<LocationAccess> {
  const { status, canAskAgain } = answer;
  // A browser always claims that it can ask again.
  const refusal = Platform.OS === 'android' && canAskAgain ? 'askable' : 'denied';
  let access: LocationAccess = status === 'denied' ? refusal : 'unasked';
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
