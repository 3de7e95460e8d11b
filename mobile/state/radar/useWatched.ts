import { isInCoverage, mainThreat, type Target } from '@storm-alert/domain';
import { useMemo } from 'react';

import { usePlaces } from '../device/places.ts';
import { useSettings } from '../device/settings.ts';
import { useUserPosition } from '../position/location.ts';
import { useMapChoices } from './mapChoices.ts';
import { useRadar } from './useRadar.ts';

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

/** The reader's choice or, until there is one, a place that is threatened, or else the first. */
export function useChosenPlace(): Watched | undefined {
  const watched = useWatched();
  const watchedId = useMapChoices((choices) => choices.watchedId);
  const { courses } = useRadar();
  return useMemo(() => {
    const threatened = (place: Watched): boolean =>
      (mainThreat(courses ?? [], place, 2)?.cell.intensity ?? 0) >= 2;
    return watched.find(({ id }) => id === watchedId) ?? watched.find(threatened) ?? watched[0];
  }, [watched, watchedId, courses]);
}
