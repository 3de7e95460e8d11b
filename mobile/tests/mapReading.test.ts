import { COVERAGE_BOUNDS, offsetByKm } from '@storm-alert/domain';
import { describe, expect, it } from 'vitest';

import { tapped } from '../core/scene/camera/hit.ts';
import { fittedView, kmPerPixel, worldPixel } from '../core/scene/camera/view.ts';
import { roundCell, TURIN } from './support/runs.ts';

const from = (eastKm, northKm = 0) => offsetByKm(TURIN, eastKm, northKm);

describe.each([6, 9])('a tap at zoom %i', (zoom) => {
  const km = (px) => px * kmPerPixel(TURIN.lat, zoom);
  const pixel = (x, up) => from(km(x), km(up));
  const storm = (x, up, radiusPx) => roundCell({ at: pixel(x, up), radiusKm: km(radiusPx) });
  const hit = (tap, cells, pins = [{ ...TURIN, id: 'pin' }]) => {
    const { pin, cell } = tapped(tap, zoom, { pins, cells });
    return (pin ?? cell)?.id ?? 'ground';
  };

  it('finds a small cell within a finger’s width, and open ground close to a large one', () => {
    const around = (radiusPx, ...xs) =>
      xs.map((x) => hit(pixel(x, 0), [storm(0, 0, radiusPx)], []));
    expect(around(3, 0, 21, 25)).toEqual(['cell', 'cell', 'ground']);
    expect(around(40, 0, 46, 52)).toEqual(['cell', 'cell', 'ground']);
  });

  it('finds a lone pin within a finger’s width of its head', () => {
    const taps = [pixel(0, 0), pixel(20, 17), pixel(25, 17)];
    expect(taps.map((tap) => hit(tap, []))).toEqual(['pin', 'pin', 'ground']);
  });

  it.each([
    ['beside', storm(-16, 17, 4)],
    ['at the foot of', storm(-6, 0, 5)],
    ['half under', storm(9, 20, 5)],
    ['all around', storm(15, 5, 50)],
  ])('reaches both a pin and a storm %s it', (_, cell) => {
    expect(hit({ lat: cell.centroidLat, lon: cell.centroidLon }, [cell])).toBe('cell');
    expect(hit(pixel(1, 16), [cell])).toBe('pin');
  });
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
});
