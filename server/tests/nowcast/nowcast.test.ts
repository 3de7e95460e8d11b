import {
  centroidAt,
  haversineKm,
  offsetByKm,
  stormCellSchema,
  courseOf,
} from '@storm-alert/domain';
import { booleanClockwise, kinks } from '@turf/turf';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { NOON, TURIN } from '../../../domain/tests/cells.ts';
import { noise } from '../../src/feeds/standIn/noise.ts';
import { paintAround } from '../../src/feeds/standIn/paint.ts';
import { standInField } from '../../src/feeds/standIn/weather.ts';
import { extrapolate } from '../../src/nowcast/extrapolate.ts';
import { decodeDbz, encodeDbz, isEcho, NO_ECHO, UNOBSERVED } from '../../src/radar/field.ts';
import { colOf, GRID, rowOf } from '../../src/radar/grid.ts';
import { paintStorms } from '../support/paintStorms.ts';
import { codeAt } from '../support/radarFiles.ts';
import { moving, replay, storm } from './skies.ts';

const cellsIn = (sky) => replay([0], () => sky)[0].cells;
const idsOf = ({ cells }) => cells.map(({ id }) => id);

function expectMotion(cell, speedKmh, directionDeg) {
  expect(Math.abs(cell.speedKmh - speedKmh)).toBeLessThanOrEqual(Math.max(2, 0.05 * speedKmh));
  if (speedKmh > 0)
    expect(Math.abs(((cell.directionDeg - directionDeg + 540) % 360) - 180)).toBeLessThanOrEqual(5);
}

describe('motion', () => {
  describe.each([
    ['5-minute steps', [-15, -10, -5, 0]],
    ['a gap', [-20, -15, -10, 0]],
    ['two frames 10 minutes apart', [-10, 0]],
  ])('over %s', (_, times) => {
    it.each([
      [0, 0, 6],
      [6, 200, 6],
      [25, 310, 3],
      [60, 65, 10],
      [90, 135, 4],
      [120, 20, 6],
      [120, 270, 3],
    ])('is found at %d km/h towards %d°, for a radius of %d km', (speed, direction, radiusKm) => {
      const frames = replay(times, (minutes) => [
        moving(minutes, speed, direction, [0, 0], { radiusKm }),
      ]);
      expectMotion(frames.at(-1).cells[0], speed, direction);
      expect(new Set(frames.flatMap(idsOf)).size).toBe(1);
    });
  });

  it('is found for any storm, anywhere, at any speed up to 120 km/h', () => {
    const any = (min, max) => fc.noBias(fc.integer({ min, max }));
    const steps = fc.constantFrom(
      [-5, 0],
      [-10, 0],
      [-15, -10, -5, 0],
      [-20, -15, -10, 0],
      [-20, -15, -5, 0],
    );
    fc.assert(
      fc.property(
        steps,
        any(3, 120),
        any(0, 359),
        any(-90, 90),
        any(-90, 90),
        any(3, 15),
        any(38, 62),
        (times, speed, direction, east, north, radiusKm, peakDbz) => {
          const { cells } = replay(times, (minutes) => [
            moving(minutes, speed, direction, [east, north], { radiusKm, peakDbz }),
          ]).at(-1);
          expectMotion(cells[0], speed, direction);
        },
      ),
      { numRuns: 20, endOnFailure: true },
    );
  });

  it('is each storm’s own when two move differently', () => {
    const { cells } = replay([-15, -10, -5, 0], (minutes) => [
      moving(minutes, 50, 80),
      moving(minutes, 30, 180, [20, -45], { peakDbz: 48 }),
    ]).at(-1);
    expectMotion(cells[0], 50, 80);
    expectMotion(cells[1], 30, 180);
  });

  it('is the surrounding motion for a new cell, and none in a first frame', () => {
    const frames = replay([-10, -5, 0], (minutes) => [
      moving(minutes, 50, 80),
      ...(minutes === 0 ? [storm(10, 70, { peakDbz: 48 })] : []),
    ]);
    expect(frames[0].cells[0]).toMatchObject({ speedKmh: 0, trend: 'new' });
    expect(frames[2].cells[1].speedKmh).toBeGreaterThan(40);
    expect(frames[2].cells[1].directionDeg).toBeCloseTo(80, -1.3);
  });

  it('is not invented for a storm that only grows', () => {
    const { cells } = replay([-10, -5, 0], (minutes) => [
      storm(0, 0, { radiusKm: 8 + minutes / 3, peakDbz: 58 + minutes }),
    ]).at(-1);
    // Its edge advances at 20 km/h.
    expect(cells[0].speedKmh).toBeLessThan(4);
    expect(cells[0].trend).toBe('growing');
  });
});

describe('a cell', () => {
  it('is rated by its measured dBZ, down to a core of 4 km²', () => {
    expect(
      [37, 42, 50, 58].map((peakDbz) =>
        cellsIn([storm(0, 0, { peakDbz })]).map(({ intensity }) => intensity),
      ),
    ).toEqual([[1], [2], [3], [4]]);
    for (const [dbz, level] of [
      [45, 3],
      [55, 4],
    ]) {
      const field = new Uint8Array(GRID.size);
      const corner = Math.floor(rowOf(TURIN.lat)) * GRID.width + Math.floor(colOf(TURIN.lon));
      for (const row of [0, 1])
        field.fill(encodeDbz(dbz), corner + row * GRID.width, corner + row * GRID.width + 3);
      expect(cellsIn(field)).toMatchObject([{ intensity: level, maxDbz: dbz }]);
    }
  });

  it('is outlined at 35 dBZ, by one simple counter-clockwise ring', () => {
    const [cell] = cellsIn([storm(0, 0, { radiusKm: 4 })]);
    for (const [lon, lat] of cell.polygon.coordinates[0])
      expect(haversineKm(TURIN, { lat, lon })).toBeCloseTo(4, -0.2);
    for (const { polygon } of cellsIn(standInField(NOON)).map((found) =>
      stormCellSchema.parse(found),
    )) {
      expect([kinks(polygon).features, booleanClockwise(polygon.coordinates[0])]).toEqual([
        [],
        false,
      ]);
    }
  });

  it('is not a speck or a whole sheet of rain', () => {
    const sky = (reachKm, dbzAt) => {
      const field = new Uint8Array(GRID.size);
      paintAround(field, TURIN, reachKm, dbzAt);
      return cellsIn(field);
    };
    expect(sky(2, (east, north) => (Math.hypot(east, north) < 0.8 ? 60 : 0))).toEqual([]);
    expect(sky(40, (east, north) => (Math.abs(east - north) < 6 ? 50 : 0))).toHaveLength(1);
    expect(sky(60, (east, north) => 52 - 9 * Math.abs(east - north))).toMatchObject([
      { intensity: 3 },
    ]);
    const sheet = sky(90, (east, north) => 38 + 2.5 * noise(east / 25, north / 25));
    expect(sheet.length).toBeGreaterThan(1);
    expect(Math.max(...sheet.map((cell) => courseOf(cell).extentKm))).toBeLessThan(40);
  });

  it('rises at once, and does not flicker at a threshold', () => {
    const levels = (peaks) =>
      replay(
        peaks.map((_, i) => 5 * i),
        (minutes) => [storm(0, 0, { peakDbz: peaks[minutes / 5] })],
      ).map(({ cells }) => cells[0].intensity);
    expect(levels([42, 50, 58, 50, 42])).toEqual([2, 3, 4, 3, 2]);
    expect(levels([46, 44.5, 46, 44.5, 44.5])).toEqual([3, 3, 3, 3, 2]);
  });
});

describe('identity', () => {
  const pair = (apartKm) => [storm(0), storm(apartKm, 0, { radiusKm: 4, peakDbz: 49 })];

  it('stays with the main part of a split, and the other part inherits', () => {
    const frames = replay([0, 5, 10, 15, 20], (minutes) => pair(3 + 0.6 * minutes));
    const [[parent], [main, part]] = [idsOf(frames[0]), idsOf(frames.at(-1))];
    expect(main).toBe(parent);
    expect(frames.at(-1).ancestry[part]).toMatchObject([{ cellId: parent }]);
  });

  it('stays with the main parent of a merge, which inherits from the other', () => {
    const frames = replay([0, 5, 10, 15, 20], (minutes) => pair(15 - 0.6 * minutes));
    const [main, other] = idsOf(frames[0]);
    expect(idsOf(frames.at(-1))).toEqual([main]);
    expect(frames.at(-1).ancestry[main]).toMatchObject([{ cellId: other }]);
  });

  it('survives a frame in which the cell is not seen, but not hours', () => {
    const frames = replay([0, 5, 10, 15, 200], (minutes) =>
      minutes === 10 ? [] : [moving(Math.min(minutes, 15), 70, 90)],
    );
    expect(idsOf(frames[3])).toEqual(idsOf(frames[0]));
    expect(idsOf(frames[4])).not.toEqual(idsOf(frames[0]));
  });

  it('survives when a storm stalls', () => {
    const frames = replay([0, 10, 20, 30, 40], (minutes) => [
      moving(Math.min(minutes, 30), 70, 90, [0, 0], { radiusKm: 3 }),
    ]);
    expect(new Set(frames.flatMap(idsOf)).size).toBe(1);
  });

  it('is not passed to a storm elsewhere', () => {
    const frames = replay([0, 5], (minutes) => [storm(minutes * 16)]);
    expect([idsOf(frames[1]).includes(idsOf(frames[0])[0]), frames[1].ancestry]).toEqual([
      false,
      {},
    ]);
  });
});

describe('a forecast frame', () => {
  it('keeps each core, whole, under its cell for the hour', () => {
    const { field, motion, cells } = replay([-15, -10, -5, 0], (minutes) => [
      moving(minutes, 60, 80),
      moving(minutes, 30, 180, [20, -60], { peakDbz: 48 }),
    ]).at(-1);
    const strong = (codes) => codes.filter((code) => isEcho(code) && decodeDbz(code) >= 45).length;
    extrapolate(field, motion).forEach((forecast, slot) => {
      expect(strong(forecast) / strong(field)).toBeCloseTo(1, 0.4);
      for (const cell of cells)
        expect(
          decodeDbz(codeAt(forecast, centroidAt(cell, 5 * (slot + 1)))),
        ).toBeGreaterThanOrEqual(cell.maxDbz - 1.5);
    });
  });

  it('leaves air from unobserved ground unobserved, and tears no hole elsewhere', () => {
    const edge = Math.floor(colOf(offsetByKm(TURIN, -60, 0).lon));
    const { field, motion } = replay([-10, -5, 0], (minutes) =>
      paintStorms([moving(minutes, 60, 90)]).map((code, i) =>
        i % GRID.width < edge ? UNOBSERVED : code,
      ),
    ).at(-1);
    const last = extrapolate(field, motion).at(-1);
    expect([-50, -10, 10].map((km) => codeAt(last, offsetByKm(TURIN, km, 30)))).toEqual([
      UNOBSERVED,
      UNOBSERVED,
      NO_ECHO,
    ]);
    expect(
      last.filter(
        (code, i) =>
          code === UNOBSERVED &&
          i % GRID.width > edge + 90 &&
          i > 9 * GRID.width &&
          i < GRID.size - 9 * GRID.width,
      ),
    ).toHaveLength(0);
  });
});
