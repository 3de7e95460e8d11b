import fc from 'fast-check';
import { expect, it } from 'vitest';

import { chanceAt, mercator, packChance, stormCellSchema } from '../src/index.ts';
import { roundCell, TURIN } from './cells.ts';

const bounds = [6, 42, 10, 48];
const everywhere = (at, hour) =>
  packChance({ bounds, width: 1, height: 1, at: at.map((chance) => [chance]), hour: [hour] });

it('looks a place up on Mercator rows, north first, and blends between pixels', () => {
  const hour = [0.04, 0.16, 0.36, 0.64];
  const planes = packChance({ bounds, width: 2, height: 2, at: Array(12).fill(hour), hour });
  const middle = mercator.lat((mercator.y(42) + mercator.y(48)) / 2);
  const chance = (lat, lon) => chanceAt(planes, { lat, lon }).by[11];
  expect([chance(48, 6), chance(48, 10), chance(42, 7), chance(42, 9), chance(middle, 8)]).toEqual(
    [...hour, 0.3].map((value) => expect.closeTo(value, 6)),
  );
});

it('gives back what was packed to a point, with a "by" that rises to the hour’s chance', () => {
  const chance = fc.double({ min: 0, max: 1, noNaN: true });
  fc.assert(
    fc.property(fc.array(chance, { minLength: 12, maxLength: 12 }), chance, (stops, hour) => {
      const { at, by } = chanceAt(everywhere(stops, hour), TURIN);
      stops.forEach((value, stop) => expect(Math.abs(at[stop] - value)).toBeLessThan(0.0101));
      expect(Math.abs(by[11] - hour)).toBeLessThan(0.0101);
      by.forEach((value, stop) => expect(value).toBeGreaterThan((by[stop - 1] ?? 0) - 1e-9));
    }),
  );
});

it('lets "by" rise only while the storm may be there', () => {
  const { by } = chanceAt(everywhere([0, 0, 0, 0, 0.25, 0.49, 0.25, 0, 0, 0, 0, 0], 0.64), TURIN);
  expect([by[3], by[4], by[6]]).toEqual([0, expect.closeTo(0.3, 1), expect.closeTo(0.64)]);
});

it('gives no curve for missing or cut planes, or for a place off them', () => {
  const planes = everywhere(Array(12).fill(0), 0);
  expect(chanceAt(Uint8Array.of(7, ...planes).subarray(1), TURIN).by[11]).toBe(0);
  for (const bytes of [null, planes.subarray(0, 5), planes.subarray(0, -1), new Uint8Array(20)])
    expect(chanceAt(bytes, TURIN)).toBeNull();
  expect(chanceAt(planes, { lat: 41.9, lon: 12.5 })).toBeNull();
});

it('opens a cell that release 0.2 stored with the signs of its own chance', () => {
  const signs = { coreKm2: 30, growth: 0.1, buildingKm: [0, 1] };
  expect(stormCellSchema.parse({ ...roundCell(), signs })).toEqual(roundCell());
});
