import { expect, it } from 'vitest';

import { mapScene } from '../core/scene/scene.ts';
import { applyScene } from '../ui/map/surface/applyScene.ts';
import { after, at, loadedRun, SCENE_INPUT, timelineOf, TURIN } from './support/runs.ts';

/** As much of a map as keeps layers in order. Like the real ones, it needs the layer to go under. */
function mapWith(order) {
  const sources = new Set();
  return {
    order,
    sources,
    addSource: (id) => sources.add(id),
    removeSource: (id) => sources.delete(id),
    getSource: () => ({ setData() {} }),
    setPaintProperty() {},
    removeLayer: (id) => order.splice(order.indexOf(id), 1),
    addLayer({ id }, below) {
      if (below) expect(order).toContain(below);
      order.splice(below ? order.indexOf(below) : order.length, 0, id);
    },
  };
}

it('keeps zones under radar, radar under cells, tracks, names and pins, and holds three frames, after 30 refreshes and toggles', () => {
  const map = mapWith(['land', 'borders', 'town-names']);
  let [timeline, drawn] = [timelineOf(loadedRun()), []];
  for (let round = 1; round <= 30; round++) {
    const run = loadedRun(5 * round, { known: timeline.run.frames });
    for (const event of [
      { type: 'clock', nowMs: at(5 * round + (round % 7 === 0 ? 40 : 0)) },
      { type: 'loaded', run },
    ]) {
      timeline = after(timeline, event);
      const scene = mapScene({
        ...SCENE_INPUT,
        timeline,
        radarOn: round % 2 === 0,
        pins: round % 3 ? [] : [TURIN],
      });
      applyScene(map, scene, drawn);
      drawn = scene;
    }
  }
  const kinds = map.order
    .map((id) => /^(land|chance-fill|radar|cells|town-names|track-line|pins)/.exec(id)?.[1])
    .filter(Boolean);
  expect(kinds.filter((kind, index) => kind !== kinds[index - 1])).toEqual([
    'land',
    'chance-fill',
    'radar',
    'cells',
    'track-line',
    'town-names',
    'pins',
  ]);
  expect([...map.sources].filter((id) => id.startsWith('radar-'))).toHaveLength(3);
});
