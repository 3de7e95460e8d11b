import { centroidAt, clockTime, haversineKm, moveCell, offsetByKm } from '@storm-alert/domain';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { uncoveredBounds, worldPixel } from '../core/scene/camera/view.ts';
import { mapScene } from '../core/scene/scene.ts';
import { after, at, loadedRun, NOON, roundCell, SCENE_INPUT, timelineOf } from './support/runs.ts';

/** In the Langhe, with no large town near. */
const HILLS = { lat: 44.5, lon: 8.1 };
const WINDOW = { width: 390, height: 500, top: 0, bottom: 0, side: 0 };
const viewOf = (point, zoom) => ({ zoom, bounds: uncoveredBounds({ ...point, zoom }, WINDOW) });
const near = (eastKm, northKm) => offsetByKm(HILLS, eastKm, northKm);

/** The cell as it was observed earlier, with a track of its own. */
function asSeen(cell, minutes) {
  const track = cell.track.map((mark) => ({
    ...mark,
    ...centroidAt(cell, mark.minutes + minutes),
  }));
  return { ...moveCell(cell, minutes), track };
}

function sceneOf(cells, { events = [], ...input } = {}) {
  const cellsAt = (timeMs) => cells.map((cell) => asSeen(cell, (timeMs - NOON) / 60_000));
  const timeline = after(timelineOf(loadedRun(0, { cellsAt })), ...events);
  return mapScene({ ...SCENE_INPUT, timeline, viewport: viewOf(HILLS, 8), ...input });
}

const groupIn = (scene, id) => scene.find((group) => group.id === id);
const featuresIn = (scene, id) => groupIn(scene, id).source.data.features;
const propertiesIn = (scene, id) => featuresIn(scene, id).map(({ properties }) => properties);
const arrowsIn = (scene) =>
  propertiesIn(scene, 'tracks')
    .filter(({ part }) => part === 'head')
    .map(({ id }) => id)
    .sort();
const labelsIn = (scene, id) =>
  propertiesIn(scene, 'track-labels')
    .filter((label) => label.id === id)
    .map(({ text }) => text)
    .sort();
const shownStorms = (scene) =>
  scene.find(({ id, layers }) => id.startsWith('cells-') && layers[0].paint['fill-opacity'] > 0);
const pointOf = ({
  geometry: {
    coordinates: [lon, lat],
  },
}) => ({ lat, lon });

describe.each([0, 45, 90, 160, 225, 300])('a lone cell heading %i°', (directionDeg) => {
  const cell = roundCell({ at: HILLS, directionDeg, speedKmh: 28 });

  it('has an arrow marked every 15 minutes, and the path it came by', () => {
    const scene = sceneOf([cell]);
    expect(labelsIn(scene, 'cell')).toEqual(['+15', '+30', '+45', '+60']);
    const parts = propertiesIn(scene, 'tracks');
    expect((parts.at(-1).bearing + 360.5) % 360).toBeCloseTo(directionDeg + 0.5, 0);
    expect(parts.flatMap(({ minutes }) => minutes ?? [])).toEqual([15, 30, 45]);
    const [lon, lat] = featuresIn(scene, 'trails')[0].geometry.coordinates[0];
    expect(haversineKm(HILLS, { lat, lon })).toBeCloseTo(28, 0);
  });

  it('selected, has clock times', () => {
    const scene = sceneOf([cell], { selectedId: 'cell' });
    expect(labelsIn(scene, 'cell')).toEqual([15, 30, 45, 60].map((m) => clockTime(at(m))));
  });
});

describe('in a crowded sky', () => {
  const cells = [
    ...[3, 4, 3, 3].map((intensity, row) =>
      roundCell({
        id: `row ${row}`,
        intensity,
        at: near(-15, 20 - 10 * row),
        radiusKm: 2 + row / 10,
      }),
    ),
    roundCell({ id: 'shower', intensity: 1, at: near(-15, -22), speedKmh: 30 }),
    roundCell({ id: 'far', intensity: 4, at: near(120, 60) }),
    roundCell({ id: 'still', intensity: 1, at: near(15, 24), speedKmh: 0 }),
  ];

  it('every moving cell shows its heading at its front, wherever the slider is', () => {
    const { features } = shownStorms(sceneOf(cells, { events: [{ type: 'seek', minutes: 30 }] }))
      .source.data;
    const headings = features.filter(({ properties }) => properties.part === 'heading');
    expect(headings.map(({ properties }) => properties.id).sort()).toEqual(
      cells
        .map(({ id }) => id)
        .filter((id) => id !== 'still')
        .sort(),
    );
    const shower = headings.find(({ properties }) => properties.id === 'shower');
    expect(haversineKm(pointOf(shower), near(-15 + 15 + 4, -22))).toBeLessThan(0.3);
  });

  it('the arrows go to the strongest few in view, and follow the view', () => {
    expect(arrowsIn(sceneOf(cells))).toHaveLength(3);
    expect(arrowsIn(sceneOf(cells))).toContain('row 1');
    expect(arrowsIn(sceneOf(cells)).every((id) => id.startsWith('row'))).toBe(true);
    expect(arrowsIn(sceneOf(cells, { viewport: viewOf(near(120, 60), 8) }))).toEqual(['far']);
  });

  it('a weak cell gets one when it is bound for the chosen place, or selected', () => {
    const chosen = { ...near(10, -24), radiusKm: 5 };
    expect(arrowsIn(sceneOf(cells, { chosen }))).toContain('shower');
    expect(arrowsIn(sceneOf(cells, { targets: [chosen] }))).not.toContain('shower');
    expect(arrowsIn(sceneOf(cells, { selectedId: 'shower' }))).toContain('shower');
  });

  it('every strong cell bound for the chosen place gets one, and so does the strongest of the rest', () => {
    const arrows = arrowsIn(sceneOf(cells, { chosen: { ...near(10, 5), radiusKm: 20 } }));
    expect(arrows).toEqual(['row 0', 'row 1', 'row 2', 'row 3', 'shower']);
  });

  it('the others step back from a selected cell', () => {
    const scene = sceneOf(cells, { selectedId: 'shower' });
    const lines = propertiesIn(scene, 'tracks').filter(({ part }) => part === 'line');
    expect(lines.map(({ id, ink }) => (id === 'shower' ? ink === 1 : ink < 0.6))).toEqual([
      true,
      true,
      true,
    ]);
    expect(labelsIn(scene, 'row 1')).toHaveLength(1);
  });
});

it('never has more than 8 labels, nor one for a mark that is off the screen', () => {
  const km = fc.integer({ min: -45, max: 45 });
  const cell = fc.record({
    at: fc.tuple(km, km).map((offset) => offsetByKm(HILLS, ...offset)),
    intensity: fc.integer({ min: 1, max: 4 }),
    directionDeg: fc.integer({ min: 0, max: 359 }),
    speedKmh: fc.integer({ min: 5, max: 90 }),
  });
  let most = 0;
  fc.assert(
    fc.property(
      fc.array(cell, { minLength: 20, maxLength: 40 }),
      fc.integer({ min: 6, max: 10 }),
      fc.constantFrom(null, '0'),
      (sky, zoom, selectedId) => {
        const cells = sky.map((one, index) => roundCell({ ...one, id: `${index}`, vertices: 8 }));
        const chosen = { ...offsetByKm(HILLS, 10, -10), radiusKm: 10 };
        const labels = featuresIn(
          sceneOf(cells, { viewport: viewOf(HILLS, zoom), chosen, selectedId }),
          'track-labels',
        );
        most = Math.max(most, labels.length);
        for (const label of labels) {
          const [mark, middle] = [pointOf(label), HILLS].map((point) => worldPixel(point, zoom));
          expect(Math.abs(mark.x - middle.x)).toBeLessThanOrEqual(WINDOW.width / 2);
          expect(Math.abs(mark.y - middle.y)).toBeLessThanOrEqual(WINDOW.height / 2);
        }
      },
    ),
    { numRuns: 30 },
  );
  expect(most).toBe(8);
});

it('a short arrow has a label only at its end, and a stub has none', () => {
  const cells = [roundCell({ at: HILLS, directionDeg: 40, speedKmh: 28 })];
  const labelsWith = (viewport) => labelsIn(sceneOf(cells, { viewport }), 'cell');
  expect(labelsWith(viewOf(HILLS, 6))).toEqual(['+60']);
  expect(labelsWith(viewOf(HILLS, 5))).toEqual([]);
});

it('the path it came by starts after a merge has shifted the cell', () => {
  const cellsAt = (timeMs) => {
    const minutes = (timeMs - NOON) / 60_000;
    return [roundCell({ timeMs, at: near((40 * minutes) / 60, minutes < -30 ? 7 : 0) })];
  };
  const scene = sceneOf([], { timeline: timelineOf(loadedRun(0, { cellsAt })) });
  const [lon, lat] = featuresIn(scene, 'trails')[0].geometry.coordinates[0];
  expect(haversineKm(near(-20, 0), { lat, lon })).toBeLessThan(0.1);
});

it.each([
  ['stands still', {}, 'not moving'],
  ['has no known motion', { motionUnknown: true }, 'movement not yet known'],
])('a cell that %s says so, and has no arrow', (_, more, text) => {
  const scene = sceneOf([{ ...roundCell({ at: HILLS, speedKmh: 0 }), ...more }]);
  expect([featuresIn(scene, 'tracks'), labelsIn(scene, 'cell')]).toEqual([[], [text]]);
});

it('tracks are unseen in the past, and go when the radar is outdated', () => {
  const sceneAfter = (event) =>
    sceneOf([roundCell({ at: HILLS })], { events: [event], selectedId: 'cell' });
  const opacities = (scene) =>
    ['tracks', 'track-labels'].flatMap((id) =>
      groupIn(scene, id).layers.flatMap(({ paint }) =>
        Object.keys(paint)
          .filter((name) => name.endsWith('opacity'))
          .map((name) => paint[name] > 0),
      ),
    );
  expect(new Set(opacities(sceneAfter({ type: 'seek', minutes: -5 })))).toEqual(new Set([false]));
  expect(new Set(opacities(sceneAfter({ type: 'seek', minutes: 5 })))).toEqual(new Set([true]));
  const outdated = sceneAfter({ type: 'clock', nowMs: at(31) });
  expect(['tracks', 'track-labels'].flatMap((id) => featuresIn(outdated, id))).toEqual([]);
});
