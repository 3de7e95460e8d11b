import { afterEach, expect, it, vi } from 'vitest';

import {
  alertSentence,
  clockTime,
  LANGUAGES,
  MINUTE_MS,
  notificationText,
  toIso,
} from '../src/index.ts';
import { NOON } from './cells.ts';

const ALERT = {
  placeName: 'Home',
  radiusKm: 10,
  intensity: 3,
  etaMinutes: 30,
  contactAt: toIso(NOON + 22 * MINUTE_MS),
};
const bodyAt = (minutes) =>
  notificationText(ALERT, {
    language: 'en',
    timeZone: 'Europe/Rome',
    nowMs: NOON + minutes * MINUTE_MS,
  }).body;

afterEach(() => vi.unstubAllEnvs());

it('gives the ETA, then the clock time or, once that has passed, "now"', () => {
  expect(bodyAt(8)).toBe(
    'Strong thunderstorm expected at Home in about 30 minutes. Within 10 km from 14:22.',
  );
  expect(bodyAt(25)).toMatch(/within 10 km now\.$/);
});

it('has a sentence of its own for each language, level, target and ETA', () => {
  const sentences = LANGUAGES.flatMap((language) =>
    [2, 3, 4].flatMap((intensity) =>
      ['Home', null].flatMap((placeName) =>
        [0, 15].map((etaMinutes) =>
          alertSentence({ ...ALERT, intensity, placeName, etaMinutes }, language),
        ),
      ),
    ),
  );
  expect(new Set(sentences).size).toBe(36);
  expect(sentences.join()).not.toMatch(/null|undefined/);
});

it('keeps a name as plain text on one line', () => {
  expect(alertSentence({ ...ALERT, placeName: '<b>{{eta}}</b> $& %s\n\u202Ex' }, 'en')).toContain(
    'at <b>{{eta}}</b> $& %s x in',
  );
});

it.each([
  ['UTC', ['00:30', '01:30', '00:30', '01:30']],
  ['Europe/Rome', ['01:30', '03:30', '02:30', '02:30']],
  ['America/New_York', ['20:30', '21:30', '20:30', '21:30']],
])(
  'tells the time in %s across Europe’s clock changes, on a phone there and for one',
  (zone, times) => {
    const instants = [
      '2026-03-29T00:30Z',
      '2026-03-29T01:30Z',
      '2026-10-25T00:30Z',
      '2026-10-25T01:30Z',
    ].map(Date.parse);
    expect(instants.map((timeMs) => clockTime(timeMs, zone))).toEqual(times);
    vi.stubEnv('TZ', zone);
    expect(instants.map((timeMs) => clockTime(timeMs))).toEqual(times);
  },
);
