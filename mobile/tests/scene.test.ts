import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

import { featureFilter, validate as validateForMapbox } from '@mapbox/mapbox-gl-style-spec';
import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import { best, COVERAGE, haversineKm, offsetByKm, packRing } from '@storm-alert/domain';
import { lab } from 'culori';
import { describe, expect, it } from 'vitest';

import { touchesCoverage } from '../core/radar/cells.ts';
import { mapFrames } from '../core/radar/run.ts';
import { BUNDLED_WEATHER_BELOW, bundledStyle } from '../core/scene/base/bundledStyle.ts';
import { MAPBOX_GLYPHS } from '../core/scene/base/mapboxStyle.ts';
import { mapScene, placeScene } from '../core/scene/scene.ts';
import { temperatureLabel } from '../core/scene/weather/stations.ts';
import { shownFrame } from '../core/timeline/timeline.ts';
import { MAP_COLOURS } from '../theme/mapColours.ts';
import {
  after,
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
const CONTOURS = { levels: [AREA, AREA, AREA, []], unobserved: AREA, rain: AREA };
const smoothRun = (latest, options) =>
  loadedRun(latest, { contoursAt: () => CONTOURS, ...options });
const start = timelineOf(smoothRun(0, { cellsAt: eastbound }));
const withoutFiles = timelineOf(
  mapFrames(start.run, (frame) => ({ ...frame, picture: { ...frame.picture, uri: null } })),
);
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
    ['the Map on a full device', sceneOf(withoutFiles, { theme })],
    ['an alert', placeScene(HOME, roundCell(), { ...SCENE_INPUT, theme })],
  ])(
    'every layer of %s is valid for both maps, and goes under one that exists by then',
    (_, scene) => {
      const style = structuredClone(base);
      for (const { id, source, layers, below } of scene) {
        if (below) expect(style.layers.map((layer) => layer.id)).toContain(below);
        style.sources[id] = source;
        style.layers.push(...layers.map((layer) => ({ ...layer, source: id })));
      }
      expect(validateStyleMin(style)).toEqual([]);
      const mapboxErrors = () => validateForMapbox({ ...style, glyphs: MAPBOX_GLYPHS });
      expect(mapboxErrors()).toEqual([]);
      const maplibreOnly = { 'text-overlap': 'always' };
      style.layers.push({ id: 'control', type: 'symbol', source: 'pins', layout: maplibreOnly });
      expect(mapboxErrors()).toHaveLength(1);
    },
  );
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

it('hands the map one new frame in a step, and no other data, selection or not', () => {
  for (const selectedId of [null, 'cell']) {
    const timeline = seek(10);
    const before = sceneOf(timeline, { selectedId }).map(({ source }) => source);
    const handed = sceneOf(after(timeline, { type: 'step', by: 1 }), { selectedId })
      .filter(({ source }) => !before.includes(source))
      .map(({ id }) => id);
    const { key } = shownFrame(seek(20));
    expect(handed).toEqual([`radar-${key}`, `cells-${key}`]);
  }
});

it('fills the cells in place of their contours while the radar is switched off', () => {
  const fills = (radarOn) => visible(sceneOf(start, { radarOn }), 'cells-', 'fill-opacity');
  const { key } = start.run.latest;
  expect([fills(true), fills(false)]).toEqual([[`fill-${key}`], [`plain-${key}`]]);
  expect(visible(sceneOf(start, { radarOn: false }), 'radar-', 'raster-opacity')).toEqual([]);
});

it('draws the rain’s outlines where its picture found no room on the device', () => {
  const [scene, { key }] = [sceneOf(withoutFiles), start.run.latest];
  expect(visible(scene, 'radar-', 'fill-opacity')).toEqual([key]);
  expect(featuresIn(scene, `radar-${key}`)[0].geometry.coordinates[0][0][0]).toEqual([7.6, 45]);
});

it('gives a cell of unknown motion no heading and no forecast outline', () => {
  const drawn = (motion, minutes) => {
    const run = loadedRun(0, { cellsAt: () => [{ ...roundCell(motion), ...motion }] });
    const timeline = after(timelineOf(run), { type: 'seek', minutes });
    const [scene, { key }] = [sceneOf(timeline), shownFrame(timeline)];
    return ['line', 'heading'].filter((layer) => {
      const { filter } = featureFilter(layerIn(scene, `cells-${layer}-${key}`).filter);
      return featuresIn(scene, `cells-${key}`).some((feature) => filter({ zoom: 7 }, feature));
    });
  };
  const unknown = { speedKmh: 0, motionUnknown: true };
  expect([drawn({}, 30), drawn({ speedKmh: 0 }, 30)]).toEqual([['line', 'heading'], ['line']]);
  expect([drawn(unknown, 0), drawn(unknown, 30)]).toEqual([['line'], []]);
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
    Array(3).fill(['case', ['==', ['get', 'id'], 'cell'], THEME.ink]),
  );
});

it('draws three places in one town as lines with no fill, and brings the chosen one forward', () => {
  const places = [0, 1, 2].map((km) => ({ ...HOME, ...offsetByKm(TURIN, km, 0) }));
  const scene = sceneOf(start, { pins: places, targets: places, chosen: { ...places[1] } });
  expect(scene.find(({ id }) => id === 'rings').layers.map(({ type }) => type)).toEqual([
    'line',
    'line',
  ]);
  expect(featuresIn(scene, 'rings').map(({ properties }) => properties.chosen)).toEqual([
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

it('counts a cell as touching the coverage by its outline or its track, and not by being near', () => {
  const [lon, lat] = best(COVERAGE.coordinates[0], ([east]) => east);
  const touches = (km, directionDeg) =>
    touchesCoverage(roundCell({ at: offsetByKm({ lat, lon }, km, 0), radiusKm: 6, directionDeg }));
  expect([touches(3, 90), touches(20, 270), touches(8, 90), touchesCoverage(roundCell())]).toEqual([
    true,
    true,
    false,
    true,
  ]);
});
