import type { Alert } from '../api/alert.ts';
import { HAIL_LEVEL } from '../cells/intensity.ts';
import type { Outlook } from '../outlook/schema.ts';
import { freshnessOf } from '../time/freshness.ts';
import { MINUTE_MS, slotOf } from '../time/time.ts';
import { clockTime } from './clock.ts';
import { asOfLine, outlookWords, type Words } from './outlookWords.ts';
import { minutesLeft, percentOf, PHRASES, plainName, type Reader } from './reader.ts';

/** For this long after its storm was due, or found inside the radius, an alert may say "now". */
const PRESENT_MS = 10 * MINUTE_MS;
const OTHERS_NAMED = 3;

type AlertFacts = Pick<
  Alert,
  | 'placeId'
  | 'placeName'
  | 'radiusKm'
  | 'cellId'
  | 'intensity'
  | 'etaMinutes'
  | 'contactAt'
  | 'issuedAt'
  | 'test'
  | 'said'
>;

/** When the alert's storm was due inside the radius, in words that stay true later. */
export function alertArrival(alert: AlertFacts, { language, timeZone }: Reader): string {
  const { eta } = PHRASES[language];
  const dueMs = slotOf(Date.parse(alert.contactAt));
  if (alert.etaMinutes === 0) return eta.already(alert.radiusKm);
  return dueMs > Date.parse(alert.issuedAt)
    ? eta.about(alert.radiusKm, clockTime(dueMs, timeZone))
    : eta.anyMinute(alert.radiusKm);
}

/** An alert from before release 0.3 kept no outlook, so it tells of its own cell. */
function wordsAt(alert: AlertFacts, reader: Reader): Words {
  if (alert.said) return outlookWords(alert.said, reader);
  const { name, hazards } = PHRASES[reader.language];
  const { intensity: level, cellId } = alert;
  const lines = [{ text: alertArrival(alert, reader) }, { text: hazards[level], level }];
  return { mood: 'threat', headline: name[level], lines, level, cellId };
}

/** The three lines as they read when the alert was issued. */
export function alertWords(alert: AlertFacts, { language, timeZone }: Reader): Words {
  const words = wordsAt(alert, { language, timeZone, nowMs: Date.parse(alert.issuedAt) });
  return { ...words, eta: undefined };
}

/** The push's second line, with its figure worded for the ear. */
function spokenForecast(said: Outlook, reader: Reader): string {
  const { alert: say } = PHRASES[reader.language];
  if (said.state === 'overhead') return say.overhead;
  return said.chance === null || said.blind || said.storm?.motion === 'unknown'
    ? outlookWords(said, reader).lines[0]!.text
    : say.chance(percentOf(said.chance, reader));
}

/** What voice mode speaks: the spec's sentence with the minutes really left, the radius, the chance. */
export function alertSentence(alert: AlertFacts, reader: Reader): string {
  const { fullName, alert: say } = PHRASES[reader.language];
  if (alert.test) return `${say.testTitle}. ${say.testBody}`;
  const { said, radiusKm } = alert;
  const [storm, place] = [fullName[alert.intensity], plainName(alert.placeName)];
  const [contactMs, issuedMs] = [Date.parse(alert.contactAt), Date.parse(alert.issuedAt)];
  const outdated = freshnessOf(said?.observedMs ?? issuedMs, reader.nowMs) === 'outdated';
  if (outdated || reader.nowMs > Math.max(contactMs, issuedMs) + PRESENT_MS)
    return say.earlier(storm, place, clockTime(issuedMs, reader.timeZone));

  const arrival =
    alert.etaMinutes === 0
      ? say.arrived(storm, place, radiusKm)
      : say.expected(storm, place, minutesLeft(contactMs, reader.nowMs), radiusKm);
  if (!said) return arrival;
  const sentences = [arrival, spokenForecast(said, reader), asOfLine(said.observedMs, reader)];
  return sentences.filter(Boolean).join('. ');
}

/** The other places of a push: the first few by name, and a count. Hail is never left out. */
function othersLine(others: readonly AlertFacts[], { language }: Reader): string | undefined {
  if (others.length === 0) return undefined;
  const { alert: say, here } = PHRASES[language];
  const withHail = (label: string, alerts: AlertFacts[]): string =>
    alerts.some(({ said, intensity }) => (said?.worst ?? intensity) === HAIL_LEVEL)
      ? `${label} (${say.hail})`
      : label;
  const places = [...new Map(others.map((alert) => [alert.placeId, alert])).values()];
  const rest = places.splice(OTHERS_NAMED);
  const labels = places.map((alert) => withHail(plainName(alert.placeName) ?? here, [alert]));
  if (rest.length > 0) labels.push(withHail(`+${rest.length}`, rest));
  return say.others(labels.join(', '));
}

/** One push for a phone's new alerts, highest rank first: the first's place and lines, then the rest. */
export function pushText(
  alerts: readonly AlertFacts[],
  reader: Reader,
): { title: string; body: string } {
  const say = PHRASES[reader.language];
  const first = alerts[0]!;
  if (first.test) return { title: say.alert.testTitle, body: say.alert.testBody };
  const { headline, lines, asOf } = wordsAt(first, reader);
  const others = alerts.filter(({ placeId }) => placeId !== first.placeId);
  const texts = [headline, ...lines.map(({ text }) => text), othersLine(others, reader), asOf];
  return { title: plainName(first.placeName) ?? say.here, body: texts.filter(Boolean).join('\n') };
}
