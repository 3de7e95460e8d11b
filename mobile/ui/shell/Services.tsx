import type { ReactElement } from 'react';

import { useServerLink } from '../../state/device/serverLink.ts';
import { useBackgroundPosition } from '../../state/position/currentPosition.ts';
import { useForegroundPosition } from '../../state/position/location.ts';
import { useAlertArrivals } from '../alerts/useAlertArrivals.ts';
import { HibernationNews } from './HibernationNews.tsx';

/** What runs under every screen once onboarding is over. */
export function Services(): ReactElement {
  useServerLink();
  useForegroundPosition();
  useBackgroundPosition();
  useAlertArrivals();
  return <HibernationNews />;
}
