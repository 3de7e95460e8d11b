import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import { haversineKm, offsetByKm, packRing } from '@storm-alert/domain';
import { lab } from 'culori';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { BUNDLED_WEATHER_BELOW, bundledStyle } from '../core/scene/bundledStyle.ts';
import { mapScene, placeScene } from '../core/scene/scene.ts';
import { temperatureLabel } from '../core/scene/stations.ts';
import { shownFrame } from '../core/timeline/timeline.ts';
import { MAP_COLOURS } from '../theme/mapColours.ts';
import {
  after,
  at,
  loadedRun,
  THEME,
  NOON,
  roundCell,
  SCENE_INPUT,
  timelineOf,
  TURIN,
} from './support/runs.ts';

const HOME = { ...TURIN, radiusKm: 20, name: 'Home' };
const eastbound = (timeMs) => [
  roundCell({ timeMs, at: offsetByKm(TURIN, (40 * (timeMs - NOON)) / 3_600_000, 0) }),
];
const AREA = [
  [
    packRing([
      [7.6, 45],
      [7.8, 45],
      [7.7, 45.1],
    ]),
  ],
];
const CONTOURS = { levels: [AREA, AREA, AREA, []], unobserved: AREA };
const smoothRun = (latest, options) =>
  loadedRun(latest, { contoursAt: () => CONTOURS, ...options });
const start = timelineOf(smoothRun(0, { cellsAt: eastbound }));
const sceneOf = (timeline, more = {}) => mapScene({ ...SCENE_INPUT, timeline, ...more });
const seek = (minutes) => after(start, { type: 'seek', minutes });
const featuresIn = (scene, id) => scene.find((group) => group.id === id).source.data.features;
const layerIn = (scene, id) =>
  scene.flatMap(({ layers }) => layers).find((layer) => layer.id === id);
const visible = (scene, prefix, property) =>
  scene
    .flatMap(({ layers }) => layers)
    .filter(({ id, paint }) => id.startsWith(prefix) && paint[property] > 0.01)
    .map(({ id }) => id.slice(prefix.length));

describe.each(['light', 'dark'])('on the %s bundled map', (scheme) => {
  const base = bundledStyle(MAP_COLOURS[scheme].ground, THEME.font, 'fr');
  const theme = { ...THEME, ...MAP_COLOURS[scheme].marks, weatherBelow: BUNDLED_WEATHER_BELOW };
  const stations = [{ ...TURIN, tempC: 23.4 }];

  it.each([
    [
      'the Map',
      sceneOf(seek(30), { theme, pins: [HOME], targets: [HOME], stations, selectedId: 'cell' }),
    ],
    ['an alert', placeScene(HOME, roundCell(), { ...SCENE_INPUT, theme })],
  ])('every layer of %s is valid, and goes under one that exists by then', (_, scene) => {
    const style = structuredClone(base);
    for (const { id, source, layers, below } of scene) {
      if (below) expect(style.layers.map((layer) => layer.id)).toContain(below);
      style.sources[id] = source;
      style.layers.push(...layers.map((layer) => ({ ...layer, source: id })));
    }
    expect(validateStyleMin(style)).toEqual([]);
  });
});

it('uses only style properties that the phone’s map package applies on both platforms', () => {
  const root = dirname(createRequire(import.meta.url).resolve('@rnmapbox/maps/package.json'));
  const sources = [
    'src/utils/styleMap.ts',
    'ios/RNMBX/RNMBXStyle.swift',
    'android/src/main/java/com/rnmapbox/rnmbx/components/styles/RNMBXStyleFactory.kt',
  ].map((file) => readFileSync(join(root, file), 'utf8'));
  const isApplied = (property) => {
    const name = property.replace(/-(\w)/g, (_, letter) => letter.toUpperCase());
    return sources.every((source) => source.includes(`"${name}"`) || source.includes(` ${name}: `));
  };
  const used = sceneOf(start).flatMap(({ layers }) =>
    layers.flatMap(({ layout, paint }) => Object.keys({ ...layout, ...paint })),
  );
  expect([...new Set([...used, 'text-overlap'])].filter((name) => !isApplied(name))).toEqual([
    'text-overlap',
  ]);
});

it('names towns in the language of the app', () => {
  const names = (language) =>
    bundledStyle(MAP_COLOURS.light.ground, [], language).sources.towns.data.features.map(
      (town) => town.properties.name,
    );
  expect(names('fr')).toContain('Gênes');
  expect(names('it')).toEqual(expect.arrayContaining(['Genova', 'Nizza']));
});

it('mounts nothing and changes no data in a loop', () => {
  const first = sceneOf(start);
  for (let minutes = -60; minutes <= 60; minutes += 5) {
    const scene = sceneOf(seek(minutes));
    expect(scene.map(({ id }) => id)).toEqual(first.map(({ id }) => id));
    expect(scene.filter(({ source }, index) => source !== first[index].source)).toEqual([]);
  }
});

it('changes only the two frames concerned and their neighbours in a step, selection or not', () => {
  for (const selectedId of [null, 'cell']) {
    const [before, next] = [10, 15].map((minutes) => sceneOf(seek(minutes), { selectedId }));
    expect(next.filter((group, index) => group !== before[index])).toHaveLength(6);
  }
});

it('keeps only the shown picture and its neighbours in the loop above zero', () => {
  const aboveZero = (minutes, more) =>
    sceneOf(seek(minutes), more)
      .filter(({ layers }) => layers[0].paint?.['raster-opacity'] > 0)
      .map(({ id }) => (/\d{13}/.exec(id) - NOON) / 60_000);
  expect([aboveZero(0), aboveZero(60), aboveZero(0, { radarOn: false })]).toEqual([
    [-5, 0, 5],
    [-60, 55, 60],
    [],
  ]);
});

it('holds few layers, during a refresh too', () => {
  const refreshing = after(start, {
    type: 'loaded',
    run: smoothRun(5, { known: start.run.frames }),
  });
  expect(
    [start, refreshing].map((timeline) => sceneOf(timeline).flatMap(({ layers }) => layers).length),
  ).toEqual([115, 167]);
});

it('draws a frame’s contours and outlines from one source, and fills the cells where it has no contours', () => {
  const parts = (timeline, more) =>
    featuresIn(sceneOf(timeline, more), `cells-${timeline.run.latest.key}`).map(
      ({ properties: { part, level } }) => `${part} ${level}`,
    );
  const cell = ['outline 3', 'heading 3'];
  expect(parts(start)).toEqual([0, 1, 2, 3, 4].map((level) => `area ${level}`).concat(cell));
  expect(parts(start, { radarOn: false })).toEqual(['area 3', ...cell]);
});

it('draws a forecast paler than an observation, and more so at +60', () => {
  const strongAt = (minutes) =>
    lab(
      layerIn(sceneOf(seek(minutes)), `cells-fill-${shownFrame(seek(minutes)).key}`)
        .paint['fill-color'].at(-1)
        .at(-3),
    ).l;
  expect(strongAt(-30)).toBe(strongAt(0));
  expect(strongAt(5)).toBeGreaterThan(strongAt(0) + 2);
  expect(strongAt(60)).toBeGreaterThan(strongAt(5) + 4);
});

it('shows one instant, and never moves a source, after any order of events', () => {
  const event = fc.oneof(
    fc
      .constantFrom('play', 'pause', 'tick', 'grab', 'release', 'adopt', 'refresh')
      .map((type) => ({ type })),
    fc.integer({ min: -70, max: 70 }).map((minutes) => ({ type: 'seek', minutes })),
    fc.constantFrom(1, -1).map((by) => ({ type: 'step', by })),
    fc.integer({ min: 0, max: 60 }).map((minutes) => ({ type: 'clock', nowMs: at(minutes) })),
  );
  fc.assert(
    fc.property(fc.array(event, { maxLength: 25, size: 'max' }), (events) => {
      let [timeline, latest] = [start, 0];
      const addresses = new Map();
      for (const next of events) {
        const known = timeline.run.frames;
        timeline = after(
          timeline,
          next.type === 'refresh'
            ? { type: 'loaded', run: loadedRun((latest += 5), { known }) }
            : next,
        );
        const scene = sceneOf(timeline);
        const { key } = shownFrame(timeline);
        expect([
          visible(scene, 'radar-', 'raster-opacity'),
          visible(scene, 'cells-line-', 'line-opacity'),
        ]).toEqual([[key], [key]]);
        expect(new Set(scene.map(({ id }) => id)).size).toBe(scene.length);
        expect(
          scene.filter(({ id, source }) => addresses.has(id) && addresses.get(id) !== source.url),
        ).toEqual([]);
        for (const { id, source } of scene) addresses.set(id, source.url);
      }
    }),
    { numRuns: 40 },
  );
});

it('draws forecast outlines dashed, and observed ones solid', () => {
  const dashes = (minutes) =>
    layerIn(sceneOf(seek(minutes)), `cells-line-${shownFrame(seek(minutes)).key}`).paint[
      'line-dasharray'
    ];
  expect([dashes(0), dashes(30)]).toEqual([undefined, expect.any(Array)]);
});

it('greys the sky whenever it has no picture', () => {
  const greyOpacity = (picture) => {
    const latest = { ...start.run.latest, picture };
    return layerIn(sceneOf(timelineOf({ ...start.run, frames: [latest], latest })), 'unobserved')
      .paint['fill-opacity'];
  };
  expect([greyOpacity('failed'), greyOpacity('loading')].every((opacity) => opacity > 0.3)).toBe(
    true,
  );
  expect(greyOpacity({ uri: 'file:///a.png' })).toBe(0);
});

it('picks out the selected cell in every frame’s own outlines', () => {
  const outlines = sceneOf(start, { selectedId: 'cell' })
    .flatMap(({ layers }) => layers)
    .filter(({ id }) => id.startsWith('cells-line-'));
  expect(outlines.map(({ paint }) => paint['line-color'].at(-1).slice(0, 3))).toEqual(
    Array(25).fill(['case', ['==', ['get', 'id'], 'cell'], THEME.ink]),
  );
});

it('draws three places in one town as lines with no fill, and brings the chosen one forward', () => {
  const places = [0, 1, 2].map((km) => ({ ...HOME, ...offsetByKm(TURIN, km, 0) }));
  const scene = sceneOf(start, { pins: places, targets: places, chosen: { ...places[1] } });
  expect(scene.find(({ id }) => id === 'rings').layers.map(({ type }) => type)).toEqual([
    'line',
    'line',
  ]);
  for (const id of ['rings', 'pins'])
    expect(featuresIn(scene, id).map(({ properties }) => properties.chosen)).toEqual([
      false,
      true,
      false,
    ]);
});

it('draws rings to scale', () => {
  const [ring] = featuresIn(sceneOf(start, { targets: [HOME] }), 'rings');
  for (const [lon, lat] of ring.geometry.coordinates[0])
    expect(haversineKm(TURIN, { lat, lon })).toBeCloseTo(20, 1);
});

it('writes temperatures to a tenth, with no negative zero', () => {
  expect([23.44, 7, -3.26, -0.02].map(temperatureLabel)).toEqual([
    '23.4°',
    '7.0°',
    '−3.3°',
    '0.0°',
  ]);
});
