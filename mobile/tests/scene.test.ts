import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import { haversineKm, offsetByKm } from '@storm-alert/domain';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { BUNDLED_WEATHER_BELOW, bundledStyle } from '../core/scene/bundledStyle.ts';
import { prominencesOf } from '../core/scene/crowding.ts';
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
const start = timelineOf(loadedRun(0, { cellsAt: eastbound }));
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
    ['an alert', placeScene(theme, HOME, roundCell(), 'not moving')],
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

it('changes only the two frames concerned in a step', () => {
  const [before, next] = [sceneOf(seek(10)), sceneOf(seek(15))];
  expect(next.filter((group, index) => group !== before[index])).toHaveLength(4);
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
    return layerIn(
      sceneOf(timelineOf({ ...start.run, frames: [latest], latest })),
      'unobserved-tile',
    ).paint['fill-opacity'];
  };
  expect([greyOpacity('failed'), greyOpacity('loading')].every((opacity) => opacity > 0.3)).toBe(
    true,
  );
  expect(greyOpacity({ uri: 'file:///a.png' })).toBe(0);
});

describe('a track', () => {
  it('is an arrow marked every 15 minutes, with the path it came by behind it', () => {
    const scene = sceneOf(start);
    expect(featuresIn(scene, 'track-labels').map(({ properties }) => properties.text)).toEqual([
      '+15',
      '+30',
      '+45',
      '+60',
    ]);
    expect(featuresIn(scene, 'tracks').at(-1).properties).toMatchObject({
      shape: 'head',
      bearing: expect.closeTo(90, 0),
    });
    const [lon, lat] = featuresIn(scene, 'trails').at(-1).geometry.coordinates[0];
    expect(haversineKm(TURIN, { lat, lon })).toBeCloseTo(40, 0);
  });

  it('is only a word for a cell that stands still', () => {
    const scene = sceneOf(
      timelineOf(loadedRun(0, { cellsAt: (timeMs) => [roundCell({ timeMs, speedKmh: 0 })] })),
    );
    expect(featuresIn(scene, 'tracks')).toEqual([]);
    expect(featuresIn(scene, 'track-labels').map(({ properties }) => properties.text)).toEqual([
      'not moving',
    ]);
  });

  it('goes when the radar is outdated', () => {
    expect(featuresIn(sceneOf(after(start, { type: 'clock', nowMs: at(31) })), 'tracks')).toEqual(
      [],
    );
  });

  it('gives way to a stronger neighbour, unless it is the one bound for a place', () => {
    const cells = [
      roundCell({ id: 'moderate', intensity: 2 }),
      roundCell({ id: 'strong', at: offsetByKm(TURIN, 0, 14) }),
    ];
    const first = (targets) =>
      [...prominencesOf(cells, targets)]
        .filter(([, { fromZoom }]) => fromZoom === 5)
        .map(([id]) => id);
    expect(first([])).toEqual(['strong']);
    expect(first([{ ...offsetByKm(TURIN, 30, 0), radiusKm: 5 }])).toEqual(['moderate']);
    expect(prominencesOf(cells, []).get('moderate').fromZoom).toBeLessThan(8);
  });
});

it('keeps the selection on its cell through time', () => {
  for (const minutes of [-30, 0, 45]) {
    const [selected] = featuresIn(sceneOf(seek(minutes), { selectedId: 'cell' }), 'selection');
    expect(selected.geometry).toBe(shownFrame(seek(minutes)).cells[0].polygon);
  }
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
