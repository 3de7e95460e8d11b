import { haversineKm, offsetByKm } from '@storm-alert/domain';
import { describe, expect, it } from 'vitest';

import { TURIN } from '../../../domain/tests/cells.ts';
import { seenShare } from '../../src/radar/areas.ts';
import { encodeDbz, NO_ECHO, UNOBSERVED } from '../../src/radar/field.ts';
import { GRID, latOf, lonOf } from '../../src/radar/grid.ts';
import { mosaic } from '../../src/radar/mosaic.ts';
import { paintStorms } from '../support/paintStorms.ts';
import { codeAt } from '../support/radarFiles.ts';

const NICE = { lat: 43.7, lon: 7.26 };
const flat = (code) => new Uint8Array(GRID.size).fill(code);
const volume = (code) => ({ field: flat(code) });

it('takes the national composite, then volumes, then OPERA; and over France the higher composite', () => {
  const at = (...sources) => [TURIN, NICE].map((point) => codeAt(mosaic(...sources), point));
  expect(at(flat(100), [volume(150)], flat(120))).toEqual([100, 120]);
  expect(at(flat(100), [], flat(NO_ECHO))).toEqual([100, 100]);
  expect(at(flat(UNOBSERVED), [volume(90), volume(110), volume(UNOBSERVED)], undefined)).toEqual([
    110, 110,
  ]);
  expect(at(undefined, [volume(NO_ECHO)], flat(120))).toEqual([NO_ECHO, 120]);
  expect(at(undefined, [], flat(120))).toEqual([120, 120]);
  expect(at(undefined, [], undefined)).toEqual([UNOBSERVED, UNOBSERVED]);
});

it.each([NO_ECHO, encodeDbz(-31), encodeDbz(10)])(
  'takes OPERA’s dry code %d abroad, and nowhere in Italy',
  (code) => {
    const field = mosaic(undefined, [], flat(code));
    const codes = (towns) => Object.values(towns).map(([lat, lon]) => codeAt(field, { lat, lon }));
    const italy = {
      Bardonecchia: [45.079, 6.7],
      Claviere: [44.938, 6.76],
      Ventimiglia: [43.79, 7.608],
      Limone: [44.2, 7.577],
      Formazza: [46.377, 8.425],
      Como: [45.808, 9.085],
      Genoa: [44.405, 8.944],
      'off Savona': [44.1, 8.6],
    };
    const abroad = {
      Menton: [43.775, 7.497],
      Tende: [44.088, 7.594],
      Briançon: [44.9, 6.635],
      Lugano: [46.005, 8.951],
    };
    expect(codes(italy)).toEqual(Array(8).fill(UNOBSERVED));
    expect(codes(abroad)).toEqual(Array(4).fill(code));
  },
);

it('gives the share of the coverage that is seen', () => {
  expect([seenShare(flat(NO_ECHO)), seenShare(flat(UNOBSERVED))]).toEqual([1, 0]);
  // Alpes-Maritimes and Var are about a fifth of it.
  expect(seenShare(mosaic(undefined, [], flat(NO_ECHO)))).toBeCloseTo(0.2, 1);
});

describe('over a composite, a volume', () => {
  const stormAt = (point, peakDbz = 52) => paintStorms([{ ...point, radiusKm: 6, peakDbz }]);
  const over = (national, confirmed) =>
    mosaic(national, [{ field: confirmed, confirmed }], undefined);
  const echoWhere = (isEcho) =>
    flat(0).map((_, i) => {
      const point = {
        lon: lonOf((i % GRID.width) + 0.5),
        lat: latOf(Math.floor(i / GRID.width) + 0.5),
      };
      return isEcho(point) ? encodeDbz(60) : NO_ECHO;
    });

  it('adds the storm that the composite missed, beside one that it saw', () => {
    const other = { ...offsetByKm(TURIN, 50, 20), radiusKm: 6 };
    const national = paintStorms([{ ...other, peakDbz: 46 }]);
    const seen = paintStorms([
      { ...TURIN, radiusKm: 6, peakDbz: 52 },
      { ...other, peakDbz: 52 },
    ]);
    const field = over(national, seen);
    const points = [TURIN, offsetByKm(TURIN, 5, 0), offsetByKm(TURIN, 0, -7)];
    expect(points.map((point) => codeAt(field, point))).toEqual(
      points.map((point) => codeAt(seen, point)),
    );
    expect(codeAt(field, other)).toBe(codeAt(national, other));
  });

  it('adds a storm where the composite has only drizzle', () =>
    expect(codeAt(over(flat(encodeDbz(12)), stormAt(TURIN)), TURIN)).toBe(
      codeAt(stormAt(TURIN), TURIN),
    ));

  it.each([
    ['a speck', flat(NO_ECHO), echoWhere((point) => haversineKm(point, TURIN) < 0.9)],
    ['a spoke', flat(NO_ECHO), echoWhere(({ lat }) => Math.abs(lat - TURIN.lat) < 0.007)],
    ['rain that is no storm', flat(NO_ECHO), stormAt(TURIN, 33)],
    ['the same storm a few minutes earlier', stormAt(TURIN), stormAt(offsetByKm(TURIN, -6, -3))],
  ])('does not add %s', (_, national, confirmed) => {
    expect(confirmed.some((code) => code > encodeDbz(30))).toBe(true);
    expect(Buffer.compare(over(national, confirmed), national)).toBe(0);
  });
});
