import { DEFAULT_RADIUS_KM, isInCoverage } from '@storm-alert/domain';
import { townName } from '@storm-alert/domain/towns';
import { useMemo } from 'react';

import {
  chosenOf,
  HERE_ID,
  reportOf,
  SPOT_ID,
  type Report,
  type Watched,
} from '../../core/outlook/report.ts';
import { nearestTown } from '../../core/places/nearestTown.ts';
import { useLanguage } from '../device/language.ts';
import { usePlaces } from '../device/places.ts';
import { useSettings } from '../device/settings.ts';
import { useUserPosition } from '../position/location.ts';
import { useMapChoices } from './mapChoices.ts';
import { useKnowledge } from './useOutlook.ts';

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

/** The tapped spot, under the name of its nearest town. */
function useSpot(): Watched | null {
  const spot = useMapChoices((choices) => choices.spot);
  const language = useLanguage();
  return useMemo(() => {
    if (!spot) return null;
    const name = townName(nearestTown(spot).town, language);
    return { ...spot, id: SPOT_ID, name, radiusKm: DEFAULT_RADIUS_KM };
  }, [spot, language]);
}

/** What the app says of each watched place, and of the one that the Map is about. */
export function useReports(): { reports: Report[]; chosen: Report | undefined } {
  const watched = useWatched();
  const knowledge = useKnowledge();
  const watchedId = useMapChoices((choices) => choices.watchedId);
  const reports = useMemo(
    () => watched.map((place) => reportOf(knowledge, place)),
    [watched, knowledge],
  );
  const spot = useSpot();
  const tapped = useMemo(() => spot && reportOf(knowledge, spot), [knowledge, spot]);
  return { reports, chosen: tapped ?? chosenOf(reports, watchedId) };
}
