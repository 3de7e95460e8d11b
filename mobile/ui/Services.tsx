import { useBackgroundPosition } from '../state/currentPosition.ts';
import { useForegroundPosition } from '../state/location.ts';
import { useServerLink } from '../state/serverLink.ts';
import { useAlertArrivals } from './alerts/useAlertArrivals.ts';

/** What runs under every screen once onboarding is over. */
export function Services(): null {
  useServerLink();
  useForegroundPosition();
  useBackgroundPosition();
  useAlertArrivals();
  return null;
}
