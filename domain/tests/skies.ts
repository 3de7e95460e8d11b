import {
  COVERAGE_BOUNDS,
  INTENSITIES,
  MINUTE_MS,
  offsetByKm,
  packChance,
  packRing,
  skyOf,
  toIso,
} from '../src/index.ts';
import { NOON, roundCell, TURIN } from './cells.ts';

export const HOME = { ...TURIN, radiusKm: 10 };
export const at = (minutes) => NOON + minutes * MINUTE_MS;

/** The frame is of 14:00 on this reader's clock. */
export const readerAt = (minutes = 0, language = 'en') => ({
  language,
  timeZone: 'Europe/Rome',
  nowMs: at(minutes),
});

/** A cell of 4 km radius so far east and north of Turin, heading east at a km a minute. */
export const stormAt = (eastKm, northKm = 0, more = {}) =>
  roundCell({
    id: `${eastKm},${northKm}`,
    at: offsetByKm(TURIN, eastKm, northKm),
    speedKmh: 60,
    ...more,
  });

/** The ground of these cells, as a contour. */
export const areaUnder = (cells) =>
  cells.map(({ polygon }) => [packRing(polygon.coordinates[0].slice(1))]);

/** Contours in which each cell has its level all over. */
export const contoursOf = (cells) => ({
  levels: INTENSITIES.map((level) =>
    areaUnder(cells.filter(({ intensity }) => intensity >= level)),
  ),
  unobserved: [],
  rain: [],
});

/** The same curve everywhere: the hour's chance, and the chance at some minutes. */
export const curveOf = (hour, atMinutes = {}) =>
  packChance({
    bounds: COVERAGE_BOUNDS,
    width: 1,
    height: 1,
    at: Array.from({ length: 12 }, (_, stop) => [atMinutes[5 * stop + 5] ?? 0]),
    hour: [hour],
  });

export const skyWith = (
  cells,
  { unobserved = [], contours = contoursOf(cells), chance = curveOf(0) } = {},
) => skyOf(cells, NOON, unobserved, contours, chance);

/** Unobserved ground from so far west of Turin onwards. */
export function unobservedWestOf(km) {
  const corners = [
    [-km, -90],
    [-km, 90],
    [-200, 90],
    [-200, -90],
    [-km, -90],
  ].map(([east, north]) => offsetByKm(offsetByKm(TURIN, east, 0), 0, north));
  return [{ type: 'Polygon', coordinates: [corners.map(({ lat, lon }) => [lon, lat])] }];
}

/** Raised by the frame of noon, 8 minutes after it, for a storm due 17 minutes after it. */
export const ALERT = {
  placeId: 'Home',
  placeName: 'Home',
  radiusKm: 10,
  cellId: 'cell',
  intensity: 3,
  etaMinutes: 30,
  contactAt: toIso(at(17)),
  issuedAt: toIso(at(8)),
};
