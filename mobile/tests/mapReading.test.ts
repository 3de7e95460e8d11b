import { COVERAGE_BOUNDS, offsetByKm } from '@storm-alert/domain';
import { describe, expect, it } from 'vitest';

import { cellUnder } from '../core/scene/hit.ts';
import { fittedView, kmPerPixel, revealingView, worldPixel } from '../core/scene/view.ts';
import { roundCell, TURIN } from './support/runs.ts';

const from = (eastKm, northKm = 0) => offsetByKm(TURIN, eastKm, northKm);

it('takes a tap within a finger of a cell, at any zoom', () => {
  for (const zoom of [6, 11]) {
    const tapAt = (px) =>
      cellUnder([roundCell()], from(4 + px * kmPerPixel(TURIN.lat, zoom)), zoom)?.id;
    expect([tapAt(0), tapAt(20), tapAt(25)]).toEqual(['cell', 'cell', undefined]);
  }
});

describe('the camera', () => {
  const window = { width: 360, height: 500, top: 60, bottom: 200, side: 10 };
  const onScreen = (view, point) => {
    const [centre, pixel] = [worldPixel(view, view.zoom), worldPixel(point, view.zoom)];
    return { x: pixel.x - centre.x + 180, y: pixel.y - centre.y + 250 };
  };

  it('fits the coverage between the header and the panel', () => {
    const [west, south, , north] = COVERAGE_BOUNDS;
    const view = fittedView(COVERAGE_BOUNDS, window);
    expect([north, south].map((lat) => Math.round(onScreen(view, { lat, lon: west }).y))).toEqual([
      60, 300,
    ]);
  });

  it('pans just enough to uncover a point, and not at all for one in sight', () => {
    const view = { ...TURIN, zoom: 8 };
    const reveal = ({ lat, lon }) => revealingView(view, [lon, lat, lon, lat], window);
    expect(reveal(TURIN)).toBeNull();
    expect(onScreen(reveal(from(0, -40)), from(0, -40))).toEqual({
      x: expect.closeTo(180),
      y: expect.closeTo(300),
    });
  });
});
