import { offsetByKm } from '@storm-alert/domain';
import { expect, it } from 'vitest';

import { followingView, framingView } from '../core/scene/camera/framing.ts';
import { centredView, uncoveredBounds, worldPixel } from '../core/scene/camera/view.ts';
import { clockMarks } from '../core/timeline/axis.ts';
import { at, roundCell, TURIN } from './support/runs.ts';

const WINDOW = { width: 360, height: 488, top: 58, bottom: 240, side: 8 };
const cell = roundCell();
const outline = cell.polygon.coordinates[0].map(([lon, lat]) => ({ lat, lon }));

function inSight(view, { lat, lon }) {
  const [west, south, east, north] = uncoveredBounds(view, WINDOW);
  return lon > west && lon < east && lat > south && lat < north;
}

it.each([0, 60, 135, 180, 250, 320])(
  'frames a cell with a place at %i°, clear of the sheet',
  (degrees) => {
    for (const km of [0, 15, 80]) {
      const angle = (degrees * Math.PI) / 180;
      const place = {
        ...offsetByKm(TURIN, km * Math.sin(angle), km * Math.cos(angle)),
        radiusKm: 20,
      };
      const view = framingView({ lat: 43, lon: 6, zoom: 12 }, { place, cell }, WINDOW);
      const ring = [offsetByKm(place, 0, 20), offsetByKm(place, 0, -20)];
      expect([...outline, ...ring].filter((point) => !inSight(view, point))).toEqual([]);
    }
  },
);

it.each([15, 40, 70])(
  'keeps the label of a place %i km north of its storm clear of the header',
  (km) => {
    const place = { ...offsetByKm(TURIN, 0, km), radiusKm: 5 };
    const view = framingView({ ...TURIN, zoom: 6 }, { place, cell }, { ...WINDOW, bottom: 120 });
    const [pin, middle] = [place, view].map((point) => worldPixel(point, view.zoom).y);
    expect(pin - middle + WINDOW.height / 2 - WINDOW.top).toBeGreaterThan(80);
  },
);

it('centres a place that has no storm, and zooms in on it but never out', () => {
  const from = (zoom) => framingView({ lat: 43, lon: 6, zoom }, { place: TURIN }, WINDOW);
  expect([from(5), from(11)]).toEqual([8, 11].map((zoom) => centredView(TURIN, zoom, WINDOW)));
});

it('brings a selected cell out from under the sheet, at the same zoom', () => {
  const hidden = { ...offsetByKm(TURIN, 0, 25), zoom: 8 };
  expect(inSight(hidden, TURIN)).toBe(false);
  const view = followingView(hidden, cell, WINDOW);
  expect([view.zoom, outline.every((point) => inSight(view, point))]).toEqual([8, true]);
});

it('leaves the ground still while a followed cell is in sight', () => {
  const from = (km) => centredView(offsetByKm(TURIN, km, 0), 8, WINDOW);
  expect(followingView(from(10), cell, WINDOW)).toBeNull();
  expect(followingView(from(50), cell, WINDOW)).toEqual(centredView(TURIN, 8, WINDOW));
});

it('marks the half hours on the rail, clear of the present and of a missing forecast', () => {
  expect(clockMarks(at(10), 8)).toEqual([-40, 50]);
  expect(clockMarks(at(0), 8)).toEqual([-60, -30, 30, 60]);
  expect(clockMarks(at(10), null)).toEqual([-40, -10]);
});
