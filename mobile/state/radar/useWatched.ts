import { isInCoverage, type Target } from '@storm-alert/domain';
import { useMemo } from 'react';

import { usePlaces } from '../device/places.ts';
import { useSettings } from '../device/settings.ts';
import { useUserPosition } from '../position/location.ts';

/** A saved place, or the current position, which has no name. */
export interface Watched extends Target {
  id: string;
  name?: string;
}

export const HERE_ID = 'here';

/** About 100 m: finer fixes would only redraw the Map for nothing. */
const coarse = (degrees: number): number => Math.round(degrees * 1000) / 1000;

/** Everything that the Map gives an outlook for. */
export function useWatched(): Watched[] {
  const places = usePlaces();
  const position = useUserPosition();
  const radiusKm = useSettings().currentPosRadiusKm;
  const [lat, lon] = position ? [coarse(position.lat), coarse(position.lon)] : [];
  return useMemo(() => {
    const here =
      lat === undefined || lon === undefined ? null : { id: HERE_ID, lat, lon, radiusKm };
    return here && isInCoverage(here) ? [here, ...places] : places;
  }, [places, lat, lon, radiusKm]);
}
