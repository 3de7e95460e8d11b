import { alertSentence, offsetByKm, outlookOf, PHRASES, skyOf, toIso } from '@storm-alert/domain';
import { describe, expect, it } from 'vitest';

import {
  ALERT,
  areaUnder,
  at,
  contoursOf,
  curveOf,
  HOME,
  readerAt,
  skyWith,
  stormAt,
  unobservedWestOf,
} from '../../domain/tests/skies.ts';
import { areaWords } from '../core/outlook/area.ts';
import { placesOnSheet } from '../core/outlook/cellReport.ts';
import { lastStormMs } from '../core/outlook/lastStorm.ts';
import { chosenOf, HERE_ID, placeOf, reportOf, threatElsewhere } from '../core/outlook/report.ts';
import { skyIn } from '../core/outlook/sky.ts';
import { stripOf } from '../core/outlook/strip.ts';
import { voiceLine } from '../core/push/voiceLine.ts';
import { loadedRun, NOON, roundCell, TURIN } from './support/runs.ts';

const place = (name, eastKm = 0, northKm = 0) => ({
  id: name,
  name,
  ...offsetByKm(TURIN, eastKm, northKm),
  radiusKm: 10,
});
const here = (eastKm, northKm) => ({ ...place(HERE_ID, eastKm, northKm), name: undefined });
const knowing = (cells, more = {}) => ({
  sky: cells && skyWith(cells),
  alerts: [],
  reader: readerAt(8),
  ...more,
});
const alertWith = (changes) => ({ ...ALERT, placeId: 'Home', state: 'sent', ...changes });

describe('the cell sheet', () => {
  const sky = skyOf([stormAt(0)], NOON);
  const listed = (...places) =>
    placesOnSheet(sky, sky.courses[0], places).map((row) => row.place.id);
  const [home, barn, far] = [place('Home', 40), place('Barn', -18), place('Far', 0, 90)];

  it('lists each place that the track enters, soonest first, and the nearest saved one', () => {
    expect(listed(place('Later', 55), far, home, barn)).toEqual(['Home', 'Later', 'Barn']);
    expect(listed(far, home)).toEqual(['Home']);
  });

  it('counts the current position as a place', () => {
    expect([listed(here(20), far), listed(here(-20), far), listed(here(-20))]).toEqual([
      [HERE_ID, 'Far'],
      ['Far'],
      [HERE_ID],
    ]);
  });
});

describe('the place that the Map is about', () => {
  const places = [here(120, 40), place('Hut', 0, 60), place('Home', 0), place('Work', -30)];
  const reportsUnder = (cells) => places.map((watched) => reportOf(knowing(cells), watched));
  const chosenUnder = (cells, id = null) => chosenOf(reportsUnder(cells), id).place.id;

  it('is the most urgent, or the current position under a calm sky', () => {
    const skies = [[], [stormAt(-90)], [stormAt(-30, 60, { intensity: 4 }), stormAt(0)]];
    expect(skies.map((cells) => chosenUnder(cells))).toEqual([HERE_ID, 'Work', 'Home']);
  });

  it('is the reader’s choice, beside which another’s threat stays in sight', () => {
    const reports = reportsUnder([stormAt(-8)]);
    const chosen = chosenOf(reports, HERE_ID);
    expect([chosen.words.mood, threatElsewhere(reports, chosen).place.id]).toEqual([
      'clear',
      'Home',
    ]);
    expect(threatElsewhere(reports, chosenOf(reports, 'Home'))).toBeUndefined();
  });
});

describe('an alert that is newer than the radar', () => {
  const said = { ...outlookOf(skyWith([stormAt(-20)]), HOME), observedMs: at(5) };
  const newer = alertWith({ frameTime: toIso(at(5)), said });
  const wordsWith = (alert, cells = [], more = {}) =>
    reportOf(knowing(cells, { alerts: [alert], ...more }), place('Home')).words;

  it('takes the place of an all-clear, of a weaker storm and of no radar', () => {
    for (const cells of [[], [stormAt(0, 0, { intensity: 2 })], null])
      for (const alert of [newer, { ...newer, said: undefined }])
        expect(wordsWith(alert, cells)).toMatchObject({
          mood: 'threat',
          level: 3,
        });
  });

  it.each([
    ['the radar has caught up', { frameTime: toIso(NOON) }],
    ['it is for another place', { placeId: 'Work' }],
    ['it is a test', { test: true }],
    ['its spot is erased', { erased: true }],
  ])('does not when %s', (_, changes) => {
    expect(wordsWith({ ...newer, ...changes }).mood).toBe('clear');
  });

  it('gives way, once its radar is outdated, to the radar’s time and the reason', () => {
    const reader = { ...readerAt(36), cutOff: true };
    const { asOf, cutOff } = PHRASES.en.limit;
    expect(wordsWith(newer, null, { reader, radarMs: NOON })).toMatchObject({
      mood: 'unknown',
      asOf: `${asOf('14:00')} · ${cutOff}`,
    });
  });

  it('has no outlook once its place is deleted or its position erased', () => {
    const current = alertWith({ placeId: null });
    const nowMs = Date.parse(current.issuedAt);
    expect([placeOf(newer, [], HOME, nowMs), placeOf(current, [], null, nowMs)]).toEqual([
      undefined,
      undefined,
    ]);
    expect(placeOf(current, [], HOME, nowMs)).toEqual({ id: HERE_ID, ...HOME });
  });

  it('does not pass an old alert’s spot off as the position', () => {
    const current = alertWith({ placeId: null });
    const placeAfter = (minutes) =>
      placeOf(current, [], HOME, Date.parse(current.issuedAt) + minutes * 60_000);
    expect([placeAfter(10)?.id, placeAfter(11)]).toEqual([HERE_ID, undefined]);
  });
});

describe('with no place', () => {
  const { en } = PHRASES;
  const toldOf = (cells, unobserved) => {
    const words = areaWords(skyOf(cells, NOON, unobserved), readerAt());
    return [words.cellId, words.headline, ...words.lines.map(({ text }) => text)];
  };

  it('says where the strongest storm is and where it is going', () => {
    expect(toldOf([stormAt(60, 0, { intensity: 2 }), stormAt(-16, 0, { id: 'worst' })])).toEqual([
      'worst',
      en.area.near(en.name[3], 'Turin', en.gap(12, 'w')),
      en.cell.heading('e', 60),
      en.area.strongestOf(2),
    ]);
  });

  it('counts only cells in the coverage or heading into it', () => {
    const aosta = { at: { lat: 45.737, lon: 7.32 }, speedKmh: 60 };
    const shown = (directionDeg) => toldOf([roundCell({ ...aosta, directionDeg })])[0];
    expect([shown(135), shown(315)]).toEqual(['cell', undefined]);
  });

  it('gives no all-clear while a storm just outside has no known motion', () => {
    const cell = roundCell({ at: { lat: 45.737, lon: 7.32 }, speedKmh: 0 });
    const wordsOf = (motionUnknown) =>
      areaWords(skyOf([{ ...cell, motionUnknown }], NOON), readerAt());
    expect([undefined, true].map(wordsOf)).toMatchObject([
      { mood: 'clear' },
      { mood: 'watch', lines: [{ text: en.limit.motion }] },
    ]);
  });

  it('does not count the storms of an area that is partly unobserved', () => {
    expect(toldOf([stormAt(30), stormAt(60)], unobservedWestOf(0)).at(-1)).toBe(
      en.area.partlyUnobserved,
    );
  });

  it('gives no all-clear for an area that is partly unobserved', () => {
    expect([toldOf([])[1], toldOf([], unobservedWestOf(0))[1]]).toEqual([
      en.area.quiet,
      en.seen.none,
    ]);
  });
});

it('has a sky once its parts have loaded or failed', () => {
  const run = loadedRun(0, { cellsAt: () => [] });
  const moodWith = (changes) =>
    reportOf(knowing(null, { sky: skyIn({ ...run, ...changes }) }), HOME).words.mood;
  expect(skyIn({ ...run, chance: 'loading' })).toBeNull();
  expect([{}, { chance: 'failed' }].map(moodWith)).toEqual(['clear', 'unknown']);
});

/** A storm that was over Home so many minutes after noon. */
const passing = (minutes) => (timeMs) => [stormAt((timeMs - at(minutes)) / 60_000)];

describe('the strip', () => {
  const barsOf = (options) => {
    const run = loadedRun(0, { cellsAt: passing(-300), ...options });
    return stripOf(run.frames, HOME, skyIn(run));
  };
  const MARKS = { dry: '_', rain: 'r', unknown: '?' };
  const drawn = (options) =>
    barsOf(options)
      .map(({ weather }) => MARKS[weather] ?? weather)
      .join('');

  it('has what fell at the place itself, and grey for a frame that did not see it', () => {
    const contoursAt = (timeMs) => ({
      ...contoursOf(passing(-20)(timeMs)),
      rain: areaUnder([stormAt((timeMs - at(-10)) / 60_000, 0, { radiusKm: 22 })]),
      unobserved: timeMs === at(-55) ? areaUnder([stormAt(0)]) : [],
    });
    expect(drawn({ contoursAt })).toBe('_?____r333rrrrr__________');
  });

  it('then has the chance at each stop', () => {
    const bars = barsOf({ chance: curveOf(0.7, { 5: 0.25, 60: 0.64 }) });
    expect(bars.slice(12).map(({ chance }) => chance)).toEqual([
      undefined,
      0.25,
      ...Array(10).fill(0),
      expect.closeTo(0.64),
    ]);
  });

  it.each([
    ['unobserved air arrives', { unobserved: unobservedWestOf(32) }, 17],
    [
      'the forecast picture is grey there',
      {
        contoursAt: (timeMs) => ({
          ...contoursOf([]),
          unobserved: areaUnder(timeMs > at(40) ? [stormAt(0)] : []),
        }),
      },
      21,
    ],
    ['the planes are missing', { chance: 'failed' }, 13],
    [
      'a storm’s motion is not known',
      { cellsAt: () => [{ ...stormAt(-40, 0, { speedKmh: 0 }), motionUnknown: true }] },
      13,
    ],
  ])('is not dry once %s', (_, options, dryStops) => {
    expect(drawn(options)).toBe('_'.repeat(dryStops).padEnd(25, '?'));
  });
});

it('knows when a storm was last in the radius, once none is', () => {
  const lastMs = (minutes) => lastStormMs(loadedRun(0, { cellsAt: passing(minutes) }), HOME);
  expect([-30, -10, 30].map(lastMs)).toEqual([at(-20), null, null]);
});

it('works a place’s outlook out once, though each screen has its own copy of the place', () => {
  const knowledge = knowing([stormAt(-20)]);
  const [first, second] = [0, 1].map(() => reportOf(knowledge, place('Home')).outlook);
  expect(first.state).toBe('near');
  expect(second).toBe(first);
});

it('gives no time since the last storm while a later frame is missing', () => {
  const run = loadedRun(0, { cellsAt: passing(-30) });
  const lastMsWithout = (minutes) => {
    const frames = run.frames.map((frame) =>
      frame.timeMs === at(minutes) ? { ...frame, cells: 'failed' } : frame,
    );
    return lastStormMs({ ...run, frames }, HOME);
  };
  expect([-20, -50].map(lastMsWithout)).toEqual([null, at(-20)]);
});

it('speaks neither a quiet nor an erased alert, received or opened', () => {
  const settings = { language: 'en', deliveryMode: 'voice' };
  for (const moment of ['received', 'opened']) {
    const spoken = (changes) =>
      voiceLine(alertWith({ delivery: 'voice', ...changes }), moment, settings, at(8));
    expect([spoken({ quiet: true }), spoken({ erased: true }), spoken({})]).toEqual([
      null,
      null,
      alertSentence(ALERT, readerAt(8)),
    ]);
  }
});
