import type { Alert } from '../alert.ts';
import { outlookOf } from '../outlook/outlook.ts';
import type { Sky } from '../outlook/sky.ts';
import { MINUTE_MS, slotOf } from '../time.ts';
import type { Point } from '../weather.ts';
import { clockTime } from './clock.ts';
import { outlookWords, type Words } from './outlookWords.ts';
import { countdownTo, minutesLeft, PHRASES, plainName, type Reader } from './reader.ts';

/** For this long after its storm was due, or found inside the radius, an alert may say "now". */
const PRESENT_MS = 10 * MINUTE_MS;

export type AlertFacts = Pick<
  Alert,
  | 'placeName'
  | 'radiusKm'
  | 'cellId'
  | 'intensity'
  | 'etaMinutes'
  | 'contactAt'
  | 'issuedAt'
  | 'test'
>;

function isPast({ contactAt, issuedAt }: AlertFacts, nowMs: number): boolean {
  return nowMs > Math.max(Date.parse(contactAt), Date.parse(issuedAt)) + PRESENT_MS;
}

const issuedClock = ({ issuedAt }: AlertFacts, { timeZone }: Reader): string =>
  clockTime(Date.parse(issuedAt), timeZone);

/** When the alert's storm is due inside the radius, by the reader's clock and in its tense. */
export function alertArrival(alert: AlertFacts, reader: Reader): string {
  const say = PHRASES[reader.language];
  const { radiusKm } = alert;
  const contactMs = Date.parse(alert.contactAt);
  const past = isPast(alert, reader.nowMs);
  if (alert.etaMinutes === 0)
    return past ? say.alert.was(radiusKm, issuedClock(alert, reader)) : say.alert.already(radiusKm);
  return past
    ? say.alert.wasDue(radiusKm, say.about(clockTime(slotOf(contactMs), reader.timeZone)))
    : say.within(radiusKm, countdownTo(contactMs, reader));
}

/** What stands in for an outlook while the alert is newer than any radar at hand. */
export function alertWords(alert: AlertFacts, reader: Reader): Words {
  const say = PHRASES[reader.language];
  const { intensity, cellId } = alert;
  return {
    mood: 'threat',
    headline: say.alert.issued(say.name[intensity], issuedClock(alert, reader)),
    lines: [{ text: alertArrival(alert, reader) }, { text: say.hazards[intensity] }],
    level: intensity,
    cellId,
  };
}

/** What voice mode speaks: the spec's sentence, with the minutes really left. */
export function alertSentence(alert: AlertFacts, reader: Reader): string {
  const { fullName, alert: say } = PHRASES[reader.language];
  if (alert.test) return `${say.testTitle}. ${say.testBody}`;
  const [storm, place] = [fullName[alert.intensity], plainName(alert.placeName)];
  if (isPast(alert, reader.nowMs)) return say.earlier(storm, place, issuedClock(alert, reader));
  if (alert.etaMinutes === 0) return say.arrived(storm, place, alert.radiusKm);
  return say.expected(storm, place, minutesLeft(Date.parse(alert.contactAt), reader.nowMs) || null);
}

/**
 * The place's outlook, as the Map words it at this moment. Without a sky, or under one that no
 * longer bears the alert out, it is the alert's own facts.
 */
export function notificationText(
  alert: AlertFacts,
  reader: Reader,
  seen?: { sky: Sky; spot: Point },
): { title: string; body: string } {
  const say = PHRASES[reader.language];
  if (alert.test) return { title: say.alert.testTitle, body: say.alert.testBody };

  const outlook =
    seen &&
    outlookOf(seen.sky, { lat: seen.spot.lat, lon: seen.spot.lon, radiusKm: alert.radiusKm });
  const borneOut = outlook?.passages.some(({ cell }) => cell.intensity >= alert.intensity);
  const { headline, lines } =
    outlook && borneOut ? outlookWords(outlook, reader) : alertWords(alert, reader);
  const texts = lines.map(({ text }) => text);
  return {
    title: `${say.fullName[alert.intensity]} · ${plainName(alert.placeName) ?? say.here}`,
    body: (borneOut ? [headline, ...texts] : texts).join('\n'),
  };
}
