import type { Target } from '@storm-alert/domain';
import { useMemo } from 'react';

import { placeOutlook, type Outlook } from '../../core/radar/outlook.ts';
import { useSettings } from '../device/settings.ts';
import { useOnline } from '../platform/connection.ts';
import { useTimeline } from './timelineStore.ts';
import { useListingStatus } from './useListing.ts';
import { useRadar } from './useRadar.ts';

const LOADING: Outlook = { kind: 'loading', threat: null };
const NO_RADAR: Outlook = { kind: 'noRadar', threat: null };
const NO_POSITION: Outlook = { kind: 'noPosition', threat: null };

/** What to say while there are no cells to go by. */
export function useRadarlessOutlook(): Outlook {
  const online = useOnline();
  const status = useListingStatus();
  const loading = useTimeline(({ run, incoming }) => {
    const newest = incoming ?? run;
    return newest ? newest.latest.cells === 'loading' : status === 'listed';
  });
  return loading || (online && status === 'waiting') ? LOADING : NO_RADAR;
}

export function useOutlook(target: Target | null): Outlook {
  const { courses, latestMs } = useRadar();
  const unobserved = useTimeline(({ run }) => run?.listing.unobserved);
  const radarless = useRadarlessOutlook();
  const { minIntensity } = useSettings();
  const { lat, lon, radiusKm } = target ?? {};
  return useMemo(() => {
    if (lat === undefined || lon === undefined || radiusKm === undefined) return NO_POSITION;
    if (!courses || latestMs === null) return radarless;
    return placeOutlook({ courses, latestMs, unobserved }, { lat, lon, radiusKm }, minIntensity);
  }, [courses, latestMs, unobserved, radarless, lat, lon, radiusKm, minIntensity]);
}
