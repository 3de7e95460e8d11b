import type { Point } from '@storm-alert/domain';
import * as Location from 'expo-location';
import { useEffect } from 'react';
import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { fixOf, type Fix } from '../../core/position/fix.ts';
import { useSettings } from '../device/settings.ts';
import { positionReporter } from '../device/sync.ts';
import { useInForeground } from '../platform/foreground.ts';
import { askWhileUsing, isAllowed, useLocationAccess } from './locationAccess.ts';

const FIX_TIMEOUT_MS = 20_000;
const OFFER_EVERY_MS = 1000;

const OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.Balanced,
  timeInterval: 10_000,
  distanceInterval: 0,
  // Android would otherwise raise its "turn on location" dialog at every resume.
  mayShowUserSettingsDialog: false,
};

const useLatestFix = create<{ fix: Fix | null }>(() => ({ fix: null }));

const keep = (location: Location.LocationObject): void =>
  useLatestFix.setState({ fix: fixOf(location) });

/** The user's dot. Null without permission, and until the first fix. */
export function useUserPosition(): Point | null {
  const point = useLatestFix(useShallow(({ fix }) => fix && { lat: fix.lat, lon: fix.lon }));
  return useLocationAccess(isAllowed) ? point : null;
}

export async function locateUser(): Promise<Point | 'denied' | 'unavailable'> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    if (!isAllowed(await askWhileUsing())) return 'denied';
    const location = await Promise.race([
      Location.getCurrentPositionAsync(),
      new Promise<null>((resolve) => (timer = setTimeout(() => resolve(null), FIX_TIMEOUT_MS))),
    ]);
    if (!location) return 'unavailable';
    keep(location);
    const { lat, lon } = fixOf(location);
    return { lat, lon };
  } catch {
    return 'unavailable';
  } finally {
    clearTimeout(timer);
  }
}

function offerLatestFix(): void {
  const { fix } = useLatestFix.getState();
  if (fix) void positionReporter.offer(fix);
}

/** The one foreground watch, which feeds the dot and the reports. */
export function useForegroundPosition(): void {
  const allowed = useLocationAccess(isAllowed);
  const watching = useInForeground() && allowed;
  const { currentPosEnabled } = useSettings();

  useEffect(() => {
    if (!watching) return;
    const watch = Location.watchPositionAsync(OPTIONS, keep).catch(() => null);
    return () => {
      void watch.then((subscription) => subscription?.remove());
      // The user may be elsewhere by the next resume.
      useLatestFix.setState({ fix: null });
    };
  }, [watching]);

  useEffect(() => {
    if (!watching || !currentPosEnabled) return;
    positionReporter.renew();
    // A report can fall due with no new fix: a retry, the throttle's end, a reconnection.
    const timer = setInterval(offerLatestFix, OFFER_EVERY_MS);
    return () => clearInterval(timer);
  }, [watching, currentPosEnabled]);
}
