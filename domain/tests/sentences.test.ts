import { describe, expect, it } from 'vitest';

import {
  alertArrival,
  alertSentence,
  arrivalWords,
  headingWords,
  LANGUAGES,
  notificationText,
  outlookOf,
  passageOf,
  shownDbz,
  skyOf,
} from '../src/index.ts';
import { percentOf } from '../src/sentences/reader.ts';
import { NOON, TURIN } from './cells.ts';
import { ALERT, HOME, readerAt, stormAt, toldOf } from './skies.ts';

describe('an alert on a frame 8 minutes old', () => {
  it.each([
    ['en', 'Strong thunderstorm expected at Home in about 5 minutes'],
    ['it', 'Temporale forte previsto su Home tra circa 5 minuti'],
    ['fr', 'Orage fort attendu sur Home dans environ 5 minutes'],
  ])('is spoken in %s with the time really left', (language, line) => {
    expect(alertSentence(ALERT, readerAt(8, language))).toBe(line);
  });

  it('is written with it too, and in the past tense once that is over', () => {
    expect([8, 15, 58].map((minutes) => alertArrival(ALERT, readerAt(minutes)))).toEqual([
      'Within 10 km in about 5 min (14:15)',
      'Within 10 km about now',
      'Was due within 10 km about 14:15',
    ]);
  });

  it('never speaks a countdown or a "now" that has gone', () => {
    const inside = { ...ALERT, etaMinutes: 0, contactAt: ALERT.issuedAt };
    expect([
      alertSentence(ALERT, readerAt(15)),
      alertSentence(ALERT, readerAt(58)),
      alertSentence(inside, readerAt(9)),
      alertSentence(inside, readerAt(58)),
    ]).toEqual([
      'Strong thunderstorm expected at Home any minute now',
      'Strong thunderstorm: this alert for Home is from 14:08',
      'Strong thunderstorm within 10 km of Home now',
      'Strong thunderstorm: this alert for Home is from 14:08',
    ]);
  });
});

describe('a notification', () => {
  const under = (cells) => ({ sky: skyOf(cells, NOON), spot: TURIN });

  it('says what the Map says at that moment', () => {
    const cells = [stormAt(-31), stormAt(0, 0, { intensity: 2 })];
    expect(notificationText(ALERT, readerAt(8), under(cells))).toEqual({
      title: 'Strong thunderstorm · Home',
      body: toldOf(cells, { reader: readerAt(8) }).join('\n'),
    });
  });

  it('keeps to the alert’s own facts under a sky that no longer bears it out', () => {
    for (const seen of [undefined, under([]), under([stormAt(0, 0, { intensity: 2 })])])
      expect(notificationText(ALERT, readerAt(8), seen).body).toBe(
        'Within 10 km in about 5 min (14:15)\nDownpour, gusts',
      );
  });

  it.each(LANGUAGES)('for a test names no storm in %s, written or spoken', (language) => {
    const reader = readerAt(8, language);
    const all = (alert) => [
      ...Object.values(notificationText(alert, reader, under([stormAt(0)]))),
      alertSentence(alert, reader),
    ];
    for (const text of all({ ...ALERT, test: true })) {
      expect(text).toMatch(/test|prova/i);
      expect(text).not.toMatch(/storm|temporale|orage/i);
    }
    expect(all(ALERT).join()).toMatch(/storm|temporale|orage/i);
  });

  it('keeps a name as plain text on one line', () => {
    const alert = { ...ALERT, placeName: '<b>{{eta}}</b> $& %s\n\u202Ex' };
    for (const text of [
      notificationText(alert, readerAt()).title,
      alertSentence(alert, readerAt()),
    ])
      expect(text).toContain('<b>{{eta}}</b> $& %s x');
  });
});

describe('a cell’s sheet', () => {
  function sheetOf(cell, name = 'Home', language = 'en') {
    const sky = skyOf([cell], NOON);
    const passage = passageOf(sky, sky.trips[0], HOME);
    return arrivalWords(passage, outlookOf(sky, HOME), name, readerAt(0, language));
  }

  it.each([
    [stormAt(0), 'Over Home'],
    [stormAt(-36), 'On track to reach Home about 14:30'],
    [stormAt(-13), 'On track to reach Home about 14:05'],
    [stormAt(-52, 10), 'Over or near Home about 14:50'],
    [stormAt(-22, -13), 'May pass 9 km south of Home'],
    [stormAt(11.2), '7 km east of Home, moving away'],
    [stormAt(-22, -30), 'Its track keeps more than 10 km from Home'],
  ])('says "reach" only of the place itself: %#', (cell, title) => {
    expect(sheetOf(cell).title).toBe(title);
  });

  it('fits the place’s name into each language', () => {
    expect([
      sheetOf(stormAt(11.2), null, 'it').title,
      sheetOf(stormAt(11.2), 'Antibes', 'fr').title,
      sheetOf(stormAt(0), null, 'fr').title,
    ]).toEqual([
      '7 km a est della tua posizione, si allontana',
      'À 7 km à l’est d’Antibes, s’éloigne',
      'Au-dessus de votre position',
    ]);
  });

  it('names the heading, in either tense', () => {
    const heading = (more, tense) => headingWords(stormAt(0, 0, more), tense, 'en');
    expect([
      heading({ directionDeg: 350 }, 'present'),
      heading({ directionDeg: 67 }, 'past'),
      heading({ speedKmh: 0 }, 'past'),
    ]).toEqual([
      'Heading north at 60 km/h',
      'Was heading north-east at 60 km/h',
      'Was standing still',
    ]);
  });
});

it('gives a chance in tens, and never as 0 or 100', () => {
  expect([0, 0.04, 0.1, 0.36, 0.97].map((chance) => percentOf(chance, readerAt()))).toEqual([
    'under 10%',
    'under 10%',
    '10%',
    '40%',
    '90%',
  ]);
});

it('shows a figure that agrees with the level', () => {
  expect([
    shownDbz({ intensity: 3, maxDbz: 54.5 }),
    shownDbz({ intensity: 1, maxDbz: 40, coreDbz: 37.5 }),
    shownDbz({ intensity: 1, maxDbz: 40 }),
  ]).toEqual([54, 37, 39]);
});
