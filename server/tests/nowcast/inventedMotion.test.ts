import { contactMinutes, courseOf, haversineKm, offsetByKm } from '@storm-alert/domain';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { TURIN } from '../../../domain/tests/cells.ts';
import { noise } from '../../src/feeds/standIn/noise.ts';
import { paintAround } from '../../src/feeds/standIn/paint.ts';
import { extrapolate } from '../../src/nowcast/extrapolate.ts';
import { decodeDbz, NO_ECHO } from '../../src/radar/field.ts';
import { paintStorms } from '../support/paintStorms.ts';
import { codeAt } from '../support/radarFiles.ts';
import { moving, replay, storm } from './skies.ts';

const RUNS = { numRuns: 10, endOnFailure: true };

const any = (min, max) => fc.noBias(fc.integer({ min, max }));
const shape = fc.record({ radiusKm: any(3, 12), peakDbz: any(42, 60) });
const scene = {
  times: fc.constantFrom(
    [-5, 0],
    [-10, 0],
    [-10, -5, 0],
    [-15, -10, -5, 0],
    [-30, -20, -10, 0],
    [-20, -15, -5, 0],
  ),
  at: fc.tuple(any(-900, 900), any(-900, 900)).map((tenths) => tenths.map((value) => value / 10)),
  shape,
  speedKmh: any(20, 80),
  directionDeg: any(0, 359),
};
const beside = ([east, north], km, degrees) => [
  east + km * Math.sin((degrees * Math.PI) / 180),
  north + km * Math.cos((degrees * Math.PI) / 180),
];

function cellAt({ cells }, [east, north]) {
  const awayKm = (cell) =>
    haversineKm(offsetByKm(TURIN, east, north), { lat: cell.centroidLat, lon: cell.centroidLon });
  return cells.reduce((a, b) => (awayKm(a) <= awayKm(b) ? a : b));
}

/** How far a cell's velocity is from the true one, in km/h. */
function errorKmh(cell, speedKmh, directionDeg) {
  return Math.hypot(
    ...beside(beside([0, 0], cell.speedKmh, cell.directionDeg), -speedKmh, directionDeg),
  );
}

/** The sky must give no motion as it is, and the true motion when all of it drifts. */
function expectOnlyTrueMotion({ times, speedKmh, directionDeg }, stormsAt) {
  // From two frames alone, nobody can tell which of two storms a moving one has become.
  const decidable = times.length > 2 || times.every((minutes) => stormsAt(minutes).length === 1);
  for (const trueKmh of decidable ? [0, speedKmh] : [0]) {
    const { cells } = replay(times, (minutes) =>
      stormsAt(minutes).map(({ at, ...size }) => moving(minutes, trueKmh, directionDeg, at, size)),
    ).at(-1);
    expect(cells.length).toBeGreaterThan(0);
    for (const cell of cells)
      expect(errorKmh(cell, trueKmh, directionDeg)).toBeLessThanOrEqual(3 + 0.1 * trueKmh);
  }
}

describe('a storm that forms', () => {
  it('has no speed, and is no threat to a home that it does not reach', () => {
    const [cell] = replay([-15, -10, -5, 0], (minutes) =>
      minutes < 0 ? [] : [storm(10, -16, { radiusKm: 4, peakDbz: 50 })],
    ).at(-1).cells;
    expect(cell.speedKmh).toBe(0);
    expect(contactMinutes(courseOf(cell), TURIN.lat, TURIN.lon, 10)).toBe(Infinity);
  });

  it('has no speed wherever and whenever it forms in a dry sky', () => {
    fc.assert(
      fc.property(fc.record(scene), any(0, 2), ({ times, at, shape }, age) => {
        const born = times.at(-1 - Math.min(age, times.length - 2));
        const { cells } = replay(times, (minutes) =>
          minutes < born ? [] : [storm(...at, shape)],
        ).at(-1);
        expect(cells).toMatchObject([{ speedKmh: 0 }]);
      }),
      RUNS,
    );
  });

  it('stands still when it bursts from a shower', () => {
    fc.assert(
      fc.property(
        fc.record(scene),
        any(1, 4),
        any(24, 38),
        ({ times, at, shape }, radiusKm, peakDbz) => {
          const { cells } = replay(times, (minutes) => [
            storm(...at, minutes < 0 ? { radiusKm, peakDbz } : shape),
          ]).at(-1);
          expect(cells[0].speedKmh).toBeLessThanOrEqual(3);
        },
      ),
      RUNS,
    );
  });
});

describe('motion is never', () => {
  it('growth or decay', () => {
    fc.assert(
      fc.property(fc.record(scene), any(2, 12), any(30, 60), (sky, firstKm, firstDbz) => {
        const { times, at, shape } = sky;
        // A storm that moves and changes by more than 10 dB in a step could as well be two.
        const changeDb = Math.max(-10, Math.min(10, firstDbz - shape.peakDbz));
        expectOnlyTrueMotion(sky, (minutes) => [
          {
            at,
            radiusKm: shape.radiusKm + ((firstKm - shape.radiusKm) * minutes) / times[0],
            peakDbz: shape.peakDbz + (changeDb * minutes) / times[0],
          },
        ]);
      }),
      RUNS,
    );
  });

  it.each(['appears', 'dies'])('a neighbour that %s', (fate) => {
    fc.assert(
      fc.property(
        fc.record(scene),
        shape,
        any(2, 25),
        any(0, 359),
        any(1, 3),
        (sky, other, gapKm, bearing, step) => {
          const { times, at, shape } = sky;
          const change = times[Math.min(step, times.length - 1)];
          const neighbour = {
            at: beside(at, shape.radiusKm + other.radiusKm + gapKm, bearing),
            ...other,
          };
          expectOnlyTrueMotion(sky, (minutes) => [
            { at, ...shape },
            ...(minutes >= change === (fate === 'appears') ? [neighbour] : []),
          ]);
        },
      ),
      RUNS,
    );
  });

  it('a storm that dies as its twin is born beside it', () => {
    fc.assert(
      fc.property(fc.record(scene), any(8, 25), any(0, 359), (sky, km, bearing) => {
        const { cells } = replay([-30, -20, -10, 0], (minutes) => [
          storm(...(minutes < 0 ? sky.at : beside(sky.at, km, bearing)), {
            ...sky.shape,
            radiusKm: 3,
          }),
        ]).at(-1);
        expect(cells[0].speedKmh).toBeLessThanOrEqual(3);
      }),
      RUNS,
    );
  });
});

describe('echo that is tied to the ground', () => {
  it('does not take a passing storm’s speed, or slow it', () => {
    fc.assert(
      fc.property(
        fc.record(scene),
        any(2, 5),
        any(38, 55),
        any(4, 40),
        (sky, radiusKm, peakDbz, gapKm) => {
          const { times, at, shape, speedKmh, directionDeg } = sky;
          const clutter = beside(at, shape.radiusKm + radiusKm + gapKm, directionDeg + 90);
          const last = replay(times, (minutes) => [
            moving(minutes, speedKmh, directionDeg, at, shape),
            storm(...clutter, { radiusKm, peakDbz }),
          ]).at(-1);
          expect(cellAt(last, clutter).speedKmh).toBeLessThanOrEqual(3);
          expect(errorKmh(cellAt(last, at), speedKmh, directionDeg)).toBeLessThanOrEqual(
            3 + 0.1 * speedKmh,
          );
        },
      ),
      RUNS,
    );
  });

  it('stays in the forecast picture too, and leaves no ghost', () => {
    const { field, motion } = replay([-10, -5, 0], (minutes) => [
      moving(minutes, 50, 90),
      storm(0, 22, { radiusKm: 2, peakDbz: 47 }),
    ]).at(-1);
    const last = extrapolate(field, motion).at(-1);
    const codeBy = (east, north) => codeAt(last, offsetByKm(TURIN, east, north));
    expect(decodeDbz(codeBy(0, 22))).toBeGreaterThan(45);
    expect(decodeDbz(codeBy(50, 0))).toBeGreaterThan(45);
    expect([codeBy(50, 22), codeBy(0, 0)]).toEqual([NO_ECHO, NO_ECHO]);
  });

  it('does not slow a storm when it is a ring of bright band, even one that shimmers', () => {
    fc.assert(
      fc.property(
        fc.record(scene),
        any(20, 60),
        any(-25, 25),
        any(0, 359),
        any(0, 2),
        (sky, ringKm, offKm, bearing, shimmerDb) => {
          const { at, speedKmh, directionDeg } = sky;
          const radar = offsetByKm(TURIN, ...beside(at, ringKm + offKm, bearing));
          const last = replay([-15, -10, -5, 0], (minutes) => {
            const field = paintStorms([moving(minutes, speedKmh, directionDeg, at)]);
            paintAround(
              field,
              radar,
              ringKm + 15,
              (east, north) =>
                40 -
                2.5 * Math.abs(Math.hypot(east, north) - ringKm) +
                2 * noise(east / 6, north / 6) +
                shimmerDb * noise(east / 3 + 9 * minutes, north / 3),
            );
            return field;
          }).at(-1);
          expect(errorKmh(last.cells[0], speedKmh, directionDeg)).toBeLessThanOrEqual(
            3 + 0.1 * speedKmh,
          );
        },
      ),
      RUNS,
    );
  });
});
