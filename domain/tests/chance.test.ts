import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  cellChance,
  INTENSITY_DBZ,
  offsetByKm,
  shownDbz,
  stormCellSchema,
  stormChance,
  trackErrorKm,
} from '../src/index.ts';
import { roundCell, TURIN } from './cells.ts';

const SIGNS = {
  coreKm2: 30,
  peakChangeDb: 0,
  rainAround: 0.4,
  rainBehind: 0.3,
  strongAround: 0.04,
  growth: 0,
  buildingKm: [0, 0],
};
const HOME = { ...TURIN, radiusKm: 10 };

/** A strong storm that is `km` from home on a bearing, and heads for it unless told otherwise. */
function stormFrom(bearingDeg, km, { signs = {}, turnDeg = 0, ...more } = {}) {
  const angle = (bearingDeg * Math.PI) / 180;
  const at = offsetByKm(TURIN, km * Math.sin(angle), km * Math.cos(angle));
  return {
    ...roundCell({ at, directionDeg: bearingDeg + 180 + turnDeg, ...more }),
    maxDbz: more.intensity ? INTENSITY_DBZ[more.intensity] + 2 : 53,
    signs: { ...SIGNS, ...signs },
  };
}

const any = (min, max) =>
  fc.noBias(fc.integer({ min: 100 * min, max: 100 * max })).map((value) => value / 100);
const anyCell = fc
  .tuple(
    any(0, 360),
    any(0, 70),
    fc.record({
      turnDeg: any(0, 360),
      radiusKm: any(1, 20),
      speedKmh: fc.oneof(fc.constant(0), any(2, 160)),
      intensity: fc.constantFrom(1, 2, 3, 4),
      signs: fc.record({
        coreKm2: any(0, 2000),
        peakChangeDb: any(-30, 30),
        rainAround: any(0, 1),
        rainBehind: any(0, 1),
        strongAround: any(0, 1),
        growth: any(-6, 6),
        buildingKm: fc.tuple(any(-15, 15), any(-15, 15)),
      }),
    }),
    fc.boolean(),
  )
  .map(([bearing, km, more, cached]) => ({
    ...stormFrom(bearing, km, more),
    ...(cached && { signs: undefined }),
  }));

describe('the chance of a storm', () => {
  it('lies between 0 and 1, never falls as the radius grows, and never rises with the level', () => {
    fc.assert(
      fc.property(fc.array(anyCell, { maxLength: 6 }), (cells) => {
        const table = [2, 3, 4].map((level) =>
          [5, 10, 20].map((radiusKm) => stormChance(cells, { ...TURIN, radiusKm }, level)),
        );
        table.forEach((byRadius, level) =>
          byRadius.forEach((chance, radius) => {
            expect(chance).toBeGreaterThanOrEqual(byRadius[radius - 1] ?? 0);
            expect(chance).toBeLessThanOrEqual(table[level - 1]?.[radius] ?? 1);
          }),
        );
      }),
      { numRuns: 500 },
    );
  });

  it('is never below any one cell’s own, and never falls when a cell is added', () => {
    fc.assert(
      fc.property(fc.array(anyCell, { maxLength: 4 }), anyCell, (cells, another) => {
        const before = stormChance(cells, HOME, 3);
        cells.push(another);
        expect(stormChance(cells, HOME, 3)).toBeGreaterThanOrEqual(
          Math.max(before, cellChance(another, HOME, 3)),
        );
      }),
    );
  });

  it('is tiny under an empty sky, but not nil', () => {
    expect(stormChance([], HOME, 3)).toBeGreaterThan(0);
    expect(stormChance([], { ...TURIN, radiusKm: 20 }, 2)).toBeLessThan(0.03);
    expect(cellChance(stormFrom(0, 200), HOME, 3)).toBe(0);
  });

  it.each([0, 70, 135, 200, 290])(
    'is high for a storm that comes from %d°, and low if it leaves',
    (bearing) => {
      const chance = stormChance([stormFrom(bearing, 25)], HOME, 3);
      expect(chance).toBeGreaterThan(0.6);
      expect(chance).toBeCloseTo(stormChance([stormFrom(0, 25)], HOME, 3), 1);
      expect(stormChance([stormFrom(bearing, 35, { turnDeg: 180 })], HOME, 3)).toBeLessThan(0.1);
    },
  );

  it('is all but certain when the storm is in the ring, for its own level and no higher', () => {
    const vast = [stormFrom(90, 30, { radiusKm: 32, turnDeg: 180, signs: { rainAround: 1 } })];
    expect(stormChance(vast, { ...TURIN, radiusKm: 5 }, 3)).toBeGreaterThan(0.99);
    expect(stormChance(vast, { ...TURIN, radiusKm: 5 }, 4)).toBeLessThan(0.3);
  });

  it.each([
    ['a larger core', { coreKm2: 90 }],
    ['a rising peak', { peakChangeDb: 6 }],
    ['rain that spreads', { growth: 0.6 }],
    ['less rain around it', { rainAround: 0.2 }],
    ['echo that builds towards the place', { buildingKm: [0, -4] }],
  ])('rises with %s', (_, signs) => {
    const passing = (more) =>
      stormChance([stormFrom(0, 24, { turnDeg: 90, signs: more })], HOME, 3);
    expect(passing(signs)).toBeGreaterThan(1.1 * passing({}));
  });

  it('is still given for a cell that was cached without signs', () => {
    const cached = stormCellSchema.parse({ ...stormFrom(270, 25), signs: undefined });
    expect(stormChance([cached], HOME, 3)).toBeGreaterThan(0.5);
  });
});

it('shows a figure in dBZ that agrees with the level', () => {
  expect(
    [
      { intensity: 3, maxDbz: 54.5 },
      { intensity: 1, maxDbz: 40 },
      { intensity: 1, maxDbz: 48, coreDbz: 37.5 },
      { intensity: 3, maxDbz: 44.5, coreDbz: 44 },
      { intensity: 4, maxDbz: 63, coreDbz: 61.5 },
    ].map(shownDbz),
  ).toEqual([54, 39, 37, 45, 61]);
});

it('gives a track’s error between the measured leads, and holds it beyond them', () => {
  expect([-5, 0, 15, 45, 60, 90].map(trackErrorKm)).toEqual([0, 0, 4, 8.5, 11, 11]);
});
