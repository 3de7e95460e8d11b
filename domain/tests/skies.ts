import { MINUTE_MS, offsetByKm, outlookOf, outlookWords, skyOf, toIso } from '../src/index.ts';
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

/** The headline, then each line. */
export function toldOf(cells, { target = HOME, unobserved = [], reader = readerAt() } = {}) {
  const words = outlookWords(outlookOf(skyOf(cells, NOON, unobserved), target), reader);
  return [words.headline, ...words.lines.map(({ text }) => text)];
}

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
  placeName: 'Home',
  radiusKm: 10,
  cellId: 'cell',
  intensity: 3,
  etaMinutes: 30,
  contactAt: toIso(at(17)),
  issuedAt: toIso(at(8)),
};
