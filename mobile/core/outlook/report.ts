import {
  alertWords,
  asOfLine,
  best,
  freshnessOf,
  MINUTE_MS,
  outlookWords,
  PHRASES,
  rankOf,
  type Alert,
  type Outlook,
  type Reader,
  type Sky,
  type Target,
  type Words,
} from '@storm-alert/domain';

import { outlookAt } from './sky.ts';

/** A saved place, or the current position, which has no name. */
export interface Watched extends Target {
  id: string;
  name?: string;
}

export const HERE_ID = 'here';
/** Open ground that was tapped on the Map. */
export const SPOT_ID = 'spot';

/** Later than this, the reader may be far from where an alert found them. */
const ISSUED_SPOT_MS = 10 * MINUTE_MS;

/** All that the app knows at one moment. */
export interface Knowledge {
  /** Null without recent radar. */
  sky: Sky | null;
  /** The time of the newest radar, however old that is. */
  radarMs: number | undefined;
  loading: boolean;
  /** Newest first. */
  alerts: readonly Alert[];
  reader: Reader;
}

/** What the app says of one place. */
export interface Report {
  place: Watched;
  words: Words;
  /** Null unless the words come from it. */
  outlook: Outlook | null;
  rank: number;
}

function watchedIdOf({ placeId }: Alert): string {
  return placeId ?? HERE_ID;
}

/** A recent alert for the place, from a frame that the app does not have yet. */
function alertNewerThanRadar(
  { sky, alerts, reader }: Knowledge,
  place: Watched,
): Alert | undefined {
  const alert = alerts.find((each) => watchedIdOf(each) === place.id && !each.test);
  if (!alert || alert.erased) return undefined;
  const frameMs = Date.parse(alert.frameTime ?? alert.issuedAt);
  const recent = freshnessOf(frameMs, reader.nowMs) !== 'outdated';
  return recent && frameMs > (sky?.observedMs ?? 0) ? alert : undefined;
}

export function radarlessWords({ reader, radarMs, loading }: Knowledge): Words {
  const { seen, limit } = PHRASES[reader.language];
  if (loading) return { mood: 'unknown', headline: seen.loading, lines: [] };
  const asOf = radarMs ? asOfLine(radarMs, reader) : reader.cutOff ? limit.cutOff : undefined;
  return { mood: 'unknown', headline: seen.noRadar, lines: [{ text: limit.notRuledOut }], asOf };
}

export function reportOf(knowledge: Knowledge, place: Watched): Report {
  const { sky, reader } = knowledge;
  const alert = alertNewerThanRadar(knowledge, place);
  const outlook = alert ? alert.said : sky && outlookAt(sky, place);
  if (outlook)
    return { place, outlook, words: outlookWords(outlook, reader), rank: rankOf(outlook) };
  return alert
    ? { place, outlook: null, words: alertWords(alert, reader), rank: 1 }
    : { place, outlook: null, words: radarlessWords(knowledge), rank: 0 };
}

/** The reader's choice or, without one, the most urgent place. Of equals, the first. */
export function chosenOf(reports: readonly Report[], watchedId: string | null): Report | undefined {
  return reports.find(({ place }) => place.id === watchedId) ?? best(reports, ({ rank }) => rank);
}

/** Another place that is under a threat which the chosen one's words would hide. */
export function threatElsewhere(reports: readonly Report[], chosen: Report): Report | undefined {
  const others = reports.filter((report) => report !== chosen && report.words.mood === 'threat');
  return best(others, ({ rank }) => rank);
}

/** An alert's place as it is now. With no fix yet, a fresh alert's own spot stands in for the position. */
export function placeOf(
  alert: Alert,
  watched: readonly Watched[],
  issuedFor: Target | null | undefined,
  nowMs: number,
): Watched | undefined {
  const place = watched.find(({ id }) => id === watchedIdOf(alert));
  const fresh = nowMs - Date.parse(alert.issuedAt) <= ISSUED_SPOT_MS;
  if (place || alert.placeId !== null || !issuedFor || !fresh) return place;
  return { id: HERE_ID, lat: issuedFor.lat, lon: issuedFor.lon, radiusKm: issuedFor.radiusKm };
}
