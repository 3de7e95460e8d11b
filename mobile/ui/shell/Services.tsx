import { useServerLink } from '../../state/device/serverLink.ts';
import { useBackgroundPosition } from '../../state/position/currentPosition.ts';
import { useForegroundPosition } from '../../state/position/location.ts';
import { useKeptHistory } from '../../state/push/heardAlerts.ts';
import { useAlertArrivals } from '../alerts/useAlertArrivals.ts';

/** What runs under every screen once onboarding is over. */
export function Services(): null {
  useServerLink();
  useForegroundPosition();
  useBackgroundPosition();
  useKeptHistory();
  useAlertArrivals();
  return null;
}
