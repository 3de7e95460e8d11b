import * as turf from '@turf/turf';
import type { FeatureCollection, Point, Polygon } from 'geojson';

import { type Box, EXTENT, isWithin } from './detail.ts';
import { CITY_EXONYMS } from './exonyms.ts';
import type { Settlement } from './gazetteer.ts';

/** Corsica included: it is the only land in the southern half of the usual view. */
const SURROUNDINGS: Box = [4.5, 41.5, 11.5, 47.2];
const SMALLEST_NEAR = 25_000;
const SMALLEST_FAR = 140_000;
/** A city this close to a larger one reads as its suburb. */
const SUBURB_NEAR_KM = 20;
const SUBURB_FAR_KM = 40;

/** Landmarks outside the coverage. Inside it, the map labels the towns. */
export function buildCities(gazetteer: Settlement[], coverage: Polygon): FeatureCollection<Point> {
  const cities: Settlement[] = [];
  for (const city of gazetteer) {
    const position = [city.lon, city.lat];
    const isNear = isWithin(SURROUNDINGS, position);
    const isLarge = city.population >= (isNear ? SMALLEST_NEAR : SMALLEST_FAR);
    if (!isLarge || !city.isSeat || city.isDistrict || !isWithin(EXTENT, position)) continue;
    const suburbKm = isNear ? SUBURB_NEAR_KM : SUBURB_FAR_KM;
    const isSuburb = cities.some(({ lon, lat }) => turf.distance([lon, lat], position) < suburbKm);
    if (!isSuburb) cities.push(city);
  }
  return turf.featureCollection(
    cities
      .filter(({ lon, lat }) => !turf.booleanPointInPolygon([lon, lat], coverage))
      .map(({ name, lon, lat, population }) =>
        turf.point([turf.round(lon, 3), turf.round(lat, 3)], {
          it: name,
          en: name,
          fr: name,
          ...CITY_EXONYMS[name],
          population,
        }),
      ),
  );
}
