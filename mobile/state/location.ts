import type { Point } from '@storm-alert/domain';
import * as Location from 'expo-location';
import { create } from 'zustand';

import { askWhileUsing, isAllowed, useLocationAccess } from './locationAccess.ts';

const useLatestFix = create<Point | null>(() => null);

/** The user's dot. Null without permission, and until the first fix. */
export function useUserPosition(): Point | null {
  const fix = useLatestFix();
  return useLocationAccess(isAllowed) ? fix : null;
}

export async function locateUser(): Promise<Point | 'denied' | 'unavailable'> {
  try {
    if (!isAllowed(await askWhileUsing())) return 'denied';
    const { coords } = await Location.getCurrentPositionAsync();
    const point = { lat: coords.latitude, lon: coords.longitude };
    useLatestFix.setState(point);
    return point;
  } catch {
    return 'unavailable';
  }
}
