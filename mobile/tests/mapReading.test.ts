import { COVERAGE_BOUNDS, offsetByKm } from '@storm-alert/domain';
import { describe, expect, it } from 'vitest';

import { arrivalsOf, compassPoint, townsOnPath } from '../core/radar/cellReport.ts';
import { areaOutlook, levelNear, placeOutlook, coursesOf } from '../core/radar/outlook.ts';
import { cellUnder } from '../core/scene/hit.ts';
import { fittedView, kmPerPixel, revealingView, worldPixel } from '../core/scene/view.ts';
import { at, loadedRun, NOON, roundCell, TURIN } from './support/runs.ts';

const from = (eastKm, northKm = 0) => offsetByKm(TURIN, eastKm, northKm);
const place = (name, point) => ({ name, ...point, radiusKm: 5 });

describe('the cell sheet', () => {
  const [behind, ahead, further] = [
    place('behind', from(-12)),
    place('ahead', from(29.2)),
    place('further', from(45)),
  ];
  const arrivals = (places) =>
    arrivalsOf(roundCell(), places).map((arrival) => [
      arrival.place.name,
      arrival.threat?.contactMs,
    ]);

  it('gives the arrival at the nearest place', () => {
    expect(arrivals([further, ahead])).toEqual([['ahead', at(30)]]);
  });

  it('says when the nearest is missed, and names the first on the path', () => {
    expect(arrivals([further, ahead, behind])).toEqual([
      ['behind', undefined],
      ['ahead', at(30)],
    ]);
    expect(arrivals([behind])).toEqual([['behind', undefined]]);
  });

  it('lists towns in the order in which they are reached', () => {
    const towns = townsOnPath(roundCell({ at: from(-30) }));
    const times = towns.map(({ contactMs }) => contactMs);
    expect(towns.find(({ town }) => town.name === 'Torino').contactMs).toBeCloseTo(at(36), -5.2);
    expect(times).toEqual([...times].sort());
    expect(towns).toHaveLength(5);
  });

  it('names the heading', () => {
    expect([0, 67, 68, 200, 350].map(compassPoint)).toEqual(['n', 'ne', 'e', 's', 'n']);
  });
});

describe('an outlook', () => {
  const hole = [roundCell({ radiusKm: 30 }).polygon];
  const kindOf = (cells, unobserved) =>
    placeOutlook({ courses: coursesOf(cells), latestMs: NOON, unobserved }, place('home', TURIN), 3)
      .kind;

  it('is never clear on unobserved ground, but still warns of what it sees coming', () => {
    expect([
      kindOf([], []),
      kindOf([], hole),
      kindOf([roundCell({ at: from(-40) })], hole),
    ]).toEqual(['clear', 'unobserved', 'threat']);
    expect([[], hole].map((unobserved) => areaOutlook([], unobserved).partlyUnobserved)).toEqual([
      false,
      true,
    ]);
  });

  it('counts cells in the coverage or heading into it', () => {
    const aosta = { lat: 45.737, lon: 7.32 };
    const cells = [
      roundCell({ id: 'coming', at: aosta, directionDeg: 135, speedKmh: 60 }),
      roundCell({ id: 'leaving', at: aosta, directionDeg: 315 }),
    ];
    expect(areaOutlook(coursesOf(cells), []).cells.map(({ id }) => id)).toEqual(['coming']);
  });

  it('fills the strip with the strongest cell in the radius, and leaves it blank when unknown', () => {
    const { frames } = loadedRun(0, {
      cellsAt: (timeMs) => [
        roundCell({ timeMs }),
        roundCell({ timeMs, intensity: 1, radiusKm: 8 }),
      ],
    });
    const levels = frames.slice(12).map((frame) => levelNear(frame, place('ahead', from(21))));
    expect(levels.join('')).toBe('0001333331100');
    expect(levelNear({ ...frames[0], cells: 'failed' }, place('home', TURIN))).toBeNull();
  });
});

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
