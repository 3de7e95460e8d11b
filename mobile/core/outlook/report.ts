import {
  alertWords,
  best,
  MINUTE_MS,
  outlookWords,
  PHRASES,
  urgencyOf,
  type Alert,
  type Outlook,
  type Reader,
  type Sky,
  type Target,
  type Words,
} from '@storm-alert/domain';

import { hasExpired } from '../push/voiceLine.ts';
import { outlookAt } from './sky.ts';

/** A saved place, or the current position, which has no name. */
export interface Watched extends Target {
  id: string;
  name?: string;
}

export const HERE_ID = 'here';

/** Later than this, the reader may be far from where an alert found them. */
const ISSUED_SPOT_MS = 10 * MINUTE_MS;

/** All that the app knows at one moment. */
export interface Knowledge {
  /** Null without recent radar. */
  sky: Sky | null;
  /** Those that have reached the app since it started. */
  alerts: readonly Alert[];
  reader: Reader;
  /** What is said of the radar while it is missing or behind. */
  radarWords: { text: string; loading: boolean };
}

/** What the app says of one place. */
export interface Report {
  place: Watched;
  words: Words;
  /** Null unless the words come from it. */
  outlook: Outlook | null;
  urgency: number;
}

export function watchedIdOf({ placeId }: Alert): string {
  return placeId ?? HERE_ID;
}

export function isAheadOf({ frameTime, issuedAt }: Alert, sky: Sky): boolean {
  return Date.parse(frameTime ?? issuedAt) > sky.observedMs;
}

/** The strongest alert for the place that the radar at hand is too old to show. */
function alertAhead(
  { alerts, reader }: Knowledge,
  place: Watched,
  outlook: Outlook | null,
): Alert | undefined {
  const ahead = alerts.filter(
    (alert) =>
      watchedIdOf(alert) === place.id &&
      !alert.test &&
      !alert.erased &&
      !hasExpired(alert, reader.nowMs) &&
      (!outlook ||
        (isAheadOf(alert, outlook.sky) &&
          outlook.passages.every(({ cell }) => cell.intensity < alert.intensity))),
  );
  return best([...ahead].reverse(), ({ intensity }) => intensity);
}

export function radarlessWords({ reader, radarWords }: Knowledge): Words {
  const lines = radarWords.loading ? [] : [{ text: PHRASES[reader.language].notRuledOut }];
  return { mood: 'unknown', headline: radarWords.text, lines };
}

export function reportOf(knowledge: Knowledge, place: Watched): Report {
  const { sky, reader, radarWords } = knowledge;
  const outlook = sky && outlookAt(sky, place);
  const alert = alertAhead(knowledge, place, outlook);
  if (alert) {
    const words = alertWords(alert, reader);
    words.lines.splice(1, 0, { text: radarWords.text });
    return { place, words, outlook: null, urgency: alert.intensity };
  }
  return outlook
    ? { place, words: outlookWords(outlook, reader), outlook, urgency: urgencyOf(outlook) }
    : { place, words: radarlessWords(knowledge), outlook, urgency: 0 };
}

/** The reader's choice or, without one, the most urgent place. Of equals, the first. */
export function chosenOf(reports: readonly Report[], watchedId: string | null): Report | undefined {
  return (
    reports.find(({ place }) => place.id === watchedId) ?? best(reports, ({ urgency }) => urgency)
  );
}

/** Another place that is under a threat which the chosen one's words would hide. */
export function threatElsewhere(reports: readonly Report[], chosen: Report): Report | undefined {
  const others = reports.filter((report) => report !== chosen && report.words.mood === 'threat');
  return best(others, ({ urgency }) => urgency);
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

/** The alert's own storm, unless that no longer concerns the place and another does. */
export function cellToShow({ cellId }: Alert, { outlook, words }: Report): string {
  return outlook?.passages.some(({ cell }) => cell.id === cellId)
    ? cellId
    : (words.cellId ?? cellId);
}
