import { offsetByKm, outlookOf, packRing, skyOf, toIso } from '@storm-alert/domain';
import { describe, expect, it } from 'vitest';

import { ALERT, at, HOME, readerAt, stormAt, unobservedWestOf } from '../../domain/tests/skies.ts';
import { areaOf, areaWords } from '../core/outlook/area.ts';
import { arrivalsOf, townsOnPath } from '../core/outlook/cellReport.ts';
import { fateOf, spellsOf } from '../core/outlook/history.ts';
import {
  cellToShow,
  chosenOf,
  HERE_ID,
  placeOf,
  reportOf,
  threatElsewhere,
} from '../core/outlook/report.ts';
import { spellTimes, stripOf } from '../core/outlook/strip.ts';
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
  sky: cells && skyOf(cells, NOON),
  alerts: [],
  reader: readerAt(8),
  radarWords: { text: 'No recent radar', loading: false },
  ...more,
});
const alertWith = (changes) => ({ ...ALERT, placeId: 'Home', state: 'sent', ...changes });

describe('the cell sheet', () => {
  const sky = skyOf([stormAt(0)], NOON);
  const listed = (places, askedId) =>
    arrivalsOf(sky, sky.trips[0], places, askedId).map((arrival) => arrival.place.id);
  const [home, work, barn] = [place('Home', 40), place('Work', 12), place('Barn', -18)];

  it('starts with the place asked about, then the nearest', () => {
    expect(listed([home, work], 'Home')).toEqual(['Home', 'Work']);
    expect(listed([home, work], 'Work')).toEqual(['Work']);
  });

  it('leaves out a chosen place that the cell does not concern', () => {
    expect(listed([place('Far', 0, 90), work], 'Far')).toEqual(['Work']);
  });

  it('counts the current position as a place, and still names the nearest saved one', () => {
    expect(listed([here(20)])).toEqual([HERE_ID]);
    expect(listed([here(20), home])).toEqual([HERE_ID, 'Home']);
  });

  it('names the first place on the path when the nearest is missed', () => {
    expect(listed([place('Later', 55), home, barn])).toEqual(['Barn', 'Home']);
  });

  it('gives a town the arrival that a place there has, and lists towns in order', () => {
    const west = skyOf([stormAt(-30)], NOON);
    const towns = townsOnPath(west, west.trips[0]);
    const { town, fromMs } = towns.find((row) => row.town.name === 'Torino');
    expect(outlookOf(west, { ...town, radiusKm: 10 }).lead.overPlace.fromMs).toBe(fromMs);
    const times = towns.map((row) => row.fromMs);
    expect([times, times.length]).toEqual([[...times].sort(), 5]);
  });
});

describe('the place that the Map is about', () => {
  const places = [here(120, 40), place('Hut', 0, 60), place('Home', 0), place('Work', -30)];
  const reportsUnder = (cells) => places.map((watched) => reportOf(knowing(cells), watched));
  const chosenUnder = (cells, id = null) => chosenOf(reportsUnder(cells), id).place.id;

  it('is the most urgent, or the current position under a calm sky', () => {
    const hutStorm = stormAt(-30, 60, { intensity: 4 });
    expect(
      [[], [stormAt(-40)], [stormAt(-8)], [stormAt(-40), hutStorm]].map((cells) =>
        chosenUnder(cells),
      ),
    ).toEqual([HERE_ID, 'Work', 'Home', 'Hut']);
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
  const newer = alertWith({ frameTime: toIso(at(5)) });
  const wordsWith = (alert, cells = [], more = {}) =>
    reportOf(knowing(cells, { alerts: [alert], ...more }), place('Home')).words;

  it('takes the place of an all-clear, of a weaker storm and of no radar', () => {
    for (const cells of [[], [stormAt(0, 0, { intensity: 2 })], null])
      expect(wordsWith(newer, cells)).toMatchObject({
        mood: 'threat',
        headline: 'Strong storm: alert at 14:08',
      });
  });

  it.each([
    ['the radar has caught up', { frameTime: toIso(NOON) }],
    ['it is for another place', { placeId: 'Work' }],
    ['it is a test', { test: true }],
    ['it has expired', { state: 'expired' }],
  ])('does not when %s', (_, changes) => {
    expect(wordsWith({ ...newer, ...changes }).mood).toBe('clear');
  });

  it('leads to its own storm, or to the one that has taken its place', () => {
    const shown = (cells) => cellToShow(newer, reportOf(knowing(cells), place('Home')));
    const [own, other] = [stormAt(-50, 0, { id: 'cell' }), stormAt(0, 0, { id: 'other' })];
    expect([shown([own, other]), shown([other]), shown([])]).toEqual(['cell', 'other', 'cell']);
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
  const toldOf = (cells, unobserved) => {
    const words = areaWords(areaOf(skyOf(cells, NOON, unobserved)), readerAt());
    return [words.cellId, words.headline, ...words.lines.map(({ text }) => text)];
  };

  it('says where the strongest storm is and where it is going', () => {
    expect(toldOf([stormAt(60, 0, { intensity: 2 }), stormAt(-16, 0, { id: 'worst' })])).toEqual([
      'worst',
      'Strong storm 12 km west of Turin',
      'Heading east at 60 km/h',
      'May reach Turin about 14:10',
      'The strongest of 2 storms in the area',
    ]);
  });

  it('counts only cells in the coverage or heading into it', () => {
    const aosta = { at: { lat: 45.737, lon: 7.32 }, speedKmh: 60 };
    const shown = (directionDeg) => toldOf([roundCell({ ...aosta, directionDeg })])[0];
    expect([shown(135), shown(315)]).toEqual(['cell', undefined]);
  });

  it('gives no all-clear for an area that is partly unobserved', () => {
    expect([toldOf([])[1], toldOf([], unobservedWestOf(0))[1]]).toEqual([
      'No storms in the area',
      'No storms seen',
    ]);
  });
});

describe('the strip', () => {
  function stripUnder(cellsAt, unobserved) {
    const { frames } = loadedRun(0, { cellsAt: (timeMs) => cellsAt((timeMs - NOON) / 60_000) });
    const outlook = outlookOf(skyOf(cellsAt(0), NOON, unobserved), HOME);
    const { bars, spell } = stripOf(frames, HOME, outlook);
    const marks = { dry: '_', rain: 'r' };
    const drawn = bars.map((bar) => (bar ? (marks[bar.level] ?? bar.level) : ' ')).join('');
    return {
      frames,
      outlook,
      bars,
      drawn,
      times: spell && spellTimes(spell, outlook.sky, readerAt()),
    };
  }

  it('has the strongest cell in the radius at each stop, and the storm’s start and end', () => {
    expect(stripUnder(() => [stormAt(0, 0, { speedKmh: 0 })]).times).toBe('…–15:00+');
    const coming = (minutes) => [
      stormAt(minutes - 35.8),
      stormAt(minutes - 36, 0, { intensity: 1, radiusKm: 9 }),
    ];
    expect(stripUnder(coming)).toMatchObject({
      drawn: '________________13333311_',
      times: '14:20–14:50',
    });
    expect(stripUnder((minutes) => [stormAt(minutes + 2)])).toMatchObject({
      drawn: '_________333333__________',
      times: '13:45–14:15',
    });
  });

  it('lets a doubtful forecast look doubtful, and never an observation', () => {
    const doubtful = (cell) => stripUnder(() => [cell]).bars.map((bar) => bar.doubtful);
    const still = doubtful(stormAt(0, 0, { speedKmh: 0 }));
    expect([still.indexOf(true), still.at(-1)]).toEqual([19, true]);
    expect(doubtful(stormAt(-60, 10, { radiusKm: 1 }))).toContain(true);
    expect(doubtful(stormAt(-10, 20, { radiusKm: 9 })).slice(13)).not.toContain(false);
    expect(doubtful(stormAt(150))).not.toContain(true);
  });

  it('shows rain within the radius', () => {
    const { frames, outlook } = stripUnder(() => []);
    const levelWithRainAt = (eastKm) => {
      const rain = [[packRing(stormAt(eastKm).polygon.coordinates[0].slice(1))]];
      const wet = [frames[0], frames[20]].map((frame) => ({
        ...frame,
        picture: { smooth: { contours: { rain } } },
      }));
      return stripOf(wet, HOME, outlook).bars.map(({ level }) => level);
    };
    expect([0, 13, 15].map(levelWithRainAt).join(' ')).toBe('rain,rain rain,rain dry,dry');
  });

  it('is blank where nothing is known', () => {
    expect(stripUnder(() => [], unobservedWestOf(32)).drawn).toBe('_'.repeat(19).padEnd(25));
    expect(stripUnder(() => [], unobservedWestOf(-5)).drawn.trim()).toBe('');
    const { frames, outlook } = stripUnder(() => []);
    const gaps = [
      undefined,
      { ...frames[1], cells: 'failed' },
      { ...frames[2], picture: 'failed' },
    ];
    expect(stripOf(gaps, HOME, outlook).bars).toEqual([null, null, null]);
  });

  it('is blank behind a leaving storm too, once unobserved air arrives', () => {
    const lastBar = (unobserved) =>
      stripUnder((minutes) => [stormAt(minutes + 8)], unobserved).drawn.at(-1);
    expect([lastBar(unobservedWestOf(32)), lastBar([])]).toEqual([' ', '_']);
  });
});

describe('the history', () => {
  it('groups a place’s alerts until an hour passes without one', () => {
    const alerts = [
      ['Home', 200],
      ['Work', 150],
      ['Home', 150],
      [null, 120],
      ['Home', 100],
      ['Home', 30],
    ].map(([placeId, minutes]) => alertWith({ placeId, issuedAt: toIso(at(minutes)) }));
    expect(spellsOf(alerts).map((spell) => [spell[0].placeId, spell.length])).toEqual([
      ['Home', 3],
      ['Work', 1],
      [null, 1],
      ['Home', 1],
    ]);
  });

  it('gives the real outcome, and claims none that it was not told', () => {
    expect(
      [
        { outcome: 'failed' },
        { outcome: 'delivered', quiet: true },
        { outcome: 'no_token', quiet: true },
        { state: 'suppressed_night' },
        {},
      ].map((changes) => fateOf(alertWith(changes))),
    ).toEqual(['failed', 'quiet', 'no_token', 'suppressed', null]);
  });
});

it('speaks neither a quiet nor an erased alert, received or opened', () => {
  const settings = { language: 'en', deliveryMode: 'voice' };
  for (const moment of ['received', 'opened']) {
    const spoken = (changes) =>
      voiceLine(alertWith({ delivery: 'voice', ...changes }), moment, settings, at(8));
    expect([spoken({ quiet: true }), spoken({ erased: true }), spoken({})]).toEqual([
      null,
      null,
      'Strong thunderstorm expected at Home in about 5 minutes',
    ]);
  }
});
