import { haversineKm, offsetByKm, skyOf } from '@storm-alert/domain';
import { describe, expect, it } from 'vitest';

import { chosenOf, HERE_ID, reportOf, SPOT_ID } from '../core/outlook/report.ts';
import { pinsOf } from '../core/scene/places/pins.ts';
import { mapScene } from '../core/scene/scene.ts';
import { MAP_IMAGES } from '../ui/map/surface/mapImages.ts';
import {
  after,
  at,
  evenChance,
  loadedRun,
  NO_CONTOURS,
  NOON,
  roundCell,
  SCENE_INPUT,
  timelineOf,
  TURIN,
} from './support/runs.ts';

describe('the zones of chance', () => {
  const features = [20, 40, 60].map((percent) => ({
    type: 'Feature',
    properties: { percent },
    geometry: roundCell({ radiusKm: 40 - percent / 2 }).polygon,
  }));
  const start = timelineOf(loadedRun(0, { zones: { type: 'FeatureCollection', features } }));
  const groupsOf = (timeline, input) =>
    mapScene({ ...SCENE_INPUT, timeline, ...input }).filter(({ id }) => id.includes('chance'));
  const isSeen = ({ paint }) =>
    Object.entries(paint).some(([name, value]) => name.endsWith('opacity') && value > 0);

  it.each([
    ['show at 0', { type: 'seek', minutes: 0 }, ['fill', 'line', 'symbol']],
    ['show at +60', { type: 'seek', minutes: 60 }, ['fill', 'line', 'symbol']],
    ['are hidden in the past', { type: 'seek', minutes: -5 }, []],
    ['stay with late radar', { type: 'clock', nowMs: at(29) }, ['fill', 'line', 'symbol']],
    ['go with an outdated forecast', { type: 'clock', nowMs: at(31) }, []],
  ])('%s', (_, event, types) => {
    const seen = groupsOf(after(start, event))
      .filter(({ source }) => source.data.features.length > 0)
      .flatMap(({ layers }) => layers.filter(isSeen));
    expect(seen.map(({ type }) => type)).toEqual(types);
  });

  it('are left out while no storm’s movement is known', () => {
    const cellsAt = () => [{ ...roundCell({ speedKmh: 0 }), motionUnknown: true }];
    const groups = groupsOf(timelineOf(loadedRun(0, { zones: start.run.zones, cellsAt })));
    expect(groups.map(({ source }) => source.data.features)).toEqual([[], []]);
  });

  it('have one figure each, on its own line, away from the storm', () => {
    const storm = offsetByKm(TURIN, -10, 0);
    const zones = { type: 'FeatureCollection', features };
    const cellsAt = () => [roundCell({ at: storm, radiusKm: 8 })];
    const viewport = {
      zoom: 8,
      bounds: [storm.lon - 1, storm.lat - 1, storm.lon + 1, storm.lat + 1],
    };
    const [, labels] = groupsOf(timelineOf(loadedRun(0, { zones, cellsAt })), { viewport });
    const figures = labels.source.data.features.map(({ geometry, properties }) => ({
      lon: geometry.coordinates[0],
      lat: geometry.coordinates[1],
      ...properties,
    }));
    expect(figures.map((figure) => [figure.text, Math.round(haversineKm(figure, TURIN))])).toEqual([
      ['60%', 10],
      ['40%', 20],
      ['20%', 30],
    ]);
    for (const figure of figures) expect(haversineKm(figure, storm)).toBeGreaterThan(10);
  });
});

describe('pins', () => {
  const place = (id, eastKm, northKm = 0) => ({
    id,
    ...(id !== HERE_ID && { name: id }),
    ...offsetByKm(TURIN, eastKm, northKm),
    radiusKm: 5,
  });
  const skyWith = (cells, chance) => skyOf(cells, NOON, [], NO_CONTOURS, chance);
  const reportsUnder = (sky, ...places) => {
    const reader = { language: 'en', nowMs: NOON };
    return places.map((one) =>
      reportOf({ sky, alerts: [], reader, radarWords: { text: '' } }, one),
    );
  };
  const pinsFor = (reports, chosen = chosenOf(reports, null)) => pinsOf(reports, chosen);
  const storm = (intensity) => roundCell({ intensity, at: offsetByKm(TURIN, -20, 0) });

  it.each([
    ['pin-4', true, 'a very strong storm', skyWith([storm(4)], evenChance(0.6))],
    ['pin-3', true, 'a strong storm', skyWith([storm(3)], evenChance(0.6))],
    ['pin-2', true, 'a moderate storm', skyWith([storm(2)], evenChance(0.05))],
    ['pin-watch', true, 'a high chance', skyWith([], evenChance(0.5))],
    ['pin-watch', false, 'a low chance', skyWith([], evenChance(0.05))],
    ['pin-shower', false, 'a shower', skyWith([roundCell({ intensity: 1 })], evenChance(0))],
    ['pin-clear', false, 'a clear sky', skyWith([], evenChance(0))],
    ['pin-unknown', false, 'no forecast', skyWith([], null)],
    ['pin-unknown', false, 'no recent radar', null],
  ])('are %s, threatened %s, under %s', (image, threatened, _, sky) => {
    expect(pinsFor(reportsUnder(sky, place('Home', 0)))).toMatchObject([{ image, threatened }]);
    expect(MAP_IMAGES).toHaveProperty(image);
  });

  it('give the panel’s own chance and time', () => {
    const reports = reportsUnder(skyWith([storm(3)], evenChance(0.6)), place('Home', 0));
    const [name, forecast] = pinsFor(reports)[0].label.split('\n');
    expect([name, forecast]).toEqual(['Home', expect.stringMatching(/^60%.*\d\d:\d\d$/)]);
    expect(reports[0].words.lines[0].text).toContain(forecast.slice(-5));
  });

  const sky = skyWith([storm(3)], evenChance(0.01));

  it('put the panel’s place first, be it a tapped spot, and then the most threatened', () => {
    const [spot, ...reports] = reportsUnder(
      sky,
      place(SPOT_ID, 0, 50),
      place('Far', 0, -50),
      place('Home', 0),
    );
    expect(pinsFor(reports, spot).map(({ image }) => image)).toEqual([
      'pin-spot',
      'pin-3',
      'pin-clear',
    ]);
  });

  it('include the position only while it is threatened', () => {
    const countAt = (northKm) => pinsFor(reportsUnder(sky, place(HERE_ID, 0, northKm))).length;
    expect([countAt(0), countAt(50)]).toEqual([1, 0]);
  });
});
