import { deflateSync } from 'node:zlib';

import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { UNOBSERVED } from '../../src/radar/field.ts';
import { unpackLzw } from '../../src/radar/formats/lzw.ts';
import { readRadarBytes } from '../../src/radar/readRadarFile.ts';
import { DRY, expectOneStorm, stormTiff } from '../support/oneStorm.ts';
import { codeAt } from '../support/radarFiles.ts';
import { packLzw, tiedAt, transformed, withNoData, withScale } from '../support/tiffFiles.ts';

const read = (options) => readRadarBytes('20260711T1200Z.tif', stormTiff(options));
const UTM_32 = '+proj=utm +zone=32 +datum=WGS84';

describe.each([false, true])('with bigEndian %s', (bigEndian) => {
  it.each([
    { compression: 1 },
    { compression: 5 },
    { compression: 5, rowsPerStrip: 50, predictor: 2 },
    { compression: 8, rowsPerStrip: 7, predictor: 3 },
    { compression: 8, tile: 32 },
    { compression: 5, tile: 64, predictor: 3 },
  ])('reads %j', async (options) => expectOneStorm(await read({ ...options, bigEndian })));
});

it.each([
  [32632, UTM_32, 500],
  [25832, UTM_32, 500],
  [7794, '+proj=tmerc +lon_0=12 +k=0.9985 +x_0=7000000 +ellps=GRS80', 500],
  [3035, '+proj=laea +lat_0=52 +lon_0=10 +x_0=4321000 +y_0=3210000 +ellps=GRS80', 500],
  [
    3003,
    '+proj=tmerc +lon_0=9 +k=0.9996 +x_0=1500000 +ellps=intl +towgs84=-104.1,-49.1,-9.9,0.971,-2.917,0.714,-11.68',
    500,
  ],
  [
    2154,
    '+proj=lcc +lat_0=46.5 +lon_0=3 +lat_1=49 +lat_2=44 +x_0=700000 +y_0=6600000 +ellps=GRS80',
    500,
  ],
  [
    2056,
    '+proj=somerc +lat_0=46.9524056 +lon_0=7.4395833 +x_0=2600000 +y_0=1200000 +ellps=bessel +towgs84=674.374,15.056,405.346',
    500,
  ],
  [3857, 'EPSG:3857', 700],
])('places a grid in EPSG:%d', async (code, projection, step) => {
  for (const others of [{}, { GeographicTypeGeoKey: 4326 }])
    expectOneStorm(
      await read({ projection, step, keys: { ...others, ProjectedCSTypeGeoKey: code } }),
    );
});

const NATIONAL = {
  GeographicTypeGeoKey: 4326,
  ProjCoordTransGeoKey: 1,
  ProjNatOriginLatGeoKey: 42,
  ProjNatOriginLongGeoKey: 12.5,
};
const national = (more = '+datum=WGS84') => `+proj=tmerc +lat_0=42 +lon_0=12.5 ${more}`;

it.each([
  ['Radar-DPC’s keys', { projection: national(), step: 500, keys: NATIONAL }],
  [
    'a sphere',
    {
      projection: national('+a=6371000 +b=6371000'),
      step: 500,
      keys: {
        ...NATIONAL,
        GeographicTypeGeoKey: 32767,
        GeogSemiMajorAxisGeoKey: 6371000,
        GeogSemiMinorAxisGeoKey: 6371000,
      },
    },
  ],
  [
    'kilometres',
    {
      projection: national('+datum=WGS84 +units=km'),
      step: 0.5,
      keys: { ...NATIONAL, ProjLinearUnitsGeoKey: 9036 },
    },
  ],
  [
    'a tie point inside the picture',
    { tagsOf: ({ left, top, step }) => tiedAt(left + 30 * step, top - 20 * step, step, [30, 20]) },
  ],
  ['a matrix', { tagsOf: ({ left, top, step }) => transformed([step, 0, left], [0, -step, top]) }],
  [
    'pixels that are points',
    {
      step: 0.01,
      keys: { GeographicTypeGeoKey: 4326, GTRasterTypeGeoKey: 2 },
      tagsOf: ({ left, top, step }) => tiedAt(left + step / 2, top - step / 2, step),
    },
  ],
])('places a grid given with %s', async (_, options) => expectOneStorm(await read(options)));

it('takes a no-data value for not observed, though float32 rounds it', async () => {
  const codeOf = async (tags) => {
    const tagsOf = ({ left, top, step }) => ({ ...tiedAt(left, top, step), ...tags });
    return codeAt((await read({ dry: -31.9, tagsOf })).field, DRY);
  };
  expect([await codeOf(withNoData('-31.9')), await codeOf({})]).toEqual([UNOBSERVED, 1]);
});

it('takes −9999 for not observed, whatever the scale', async () => {
  const scaled = withScale(0.005);
  const codeOf = async (dry) => {
    const tagsOf = ({ left, top, step }) => ({ ...tiedAt(left, top, step), ...scaled });
    return codeAt((await read({ dry, tagsOf })).field, DRY);
  };
  expect([await codeOf(-9999), await codeOf(-9000)]).toEqual([UNOBSERVED, 1]);
});

const tenfold = (bytes) => Buffer.concat(Array(10).fill(bytes));

it.each([
  [
    'a rotated grid',
    { tagsOf: ({ left, top }) => transformed([0.005, 0.001, left], [0.001, -0.005, top]) },
    'rotated',
  ],
  ['no georeferencing', { tags: {} }, 'without georeferencing'],
  ['no projection', { keys: {} }, 'names no projection'],
  [
    'an unknown EPSG code',
    { keys: { GeographicTypeGeoKey: 4326, ProjectedCSTypeGeoKey: 12345 } },
    'projection is unknown (12345)',
  ],
  [
    'a projection of its own that it does not give',
    { keys: { GeographicTypeGeoKey: 4326, ProjectedCSTypeGeoKey: 32767 } },
    'projection is unknown',
  ],
  ['pixels of a degree', { tags: tiedAt(0, 60, 1) }, 'too large to show a storm'],
  [
    'Deflate strips that unpack too far',
    { compression: 8, pack: (bytes) => deflateSync(tenfold(bytes)) },
    'pixels are damaged',
  ],
  [
    'LZW strips that unpack too far',
    { compression: 5, pack: (bytes) => packLzw(tenfold(bytes)) },
    'pixels are damaged',
  ],
  [
    'LZW strips that stop short',
    { compression: 5, pack: (bytes) => packLzw(bytes).subarray(0, 20) },
    'pixels are damaged',
  ],
  [
    'tiles of gigabytes',
    {
      tile: 256,
      tagsOf: ({ left, top, step }) => ({
        ...tiedAt(left, top, step),
        322: [4, [60_000]],
        323: [4, [60_000]],
      }),
    },
    'limit is 128 MB',
  ],
])('refuses %s', (_, options, cause) =>
  expect(read(options).then(() => 'read')).rejects.toThrow(cause),
);

it('unpacks what LZW packed, and never more than it is allowed', () => {
  const runs = fc.array(fc.tuple(fc.nat(255), fc.integer({ min: 1, max: 5 })), {
    minLength: 1,
    maxLength: 6000,
    size: 'max',
  });
  fc.assert(
    fc.property(runs, (pairs) => {
      const bytes = Buffer.from(pairs.flatMap(([byte, count]) => Array(count).fill(byte)));
      expect(bytes.equals(unpackLzw(packLzw(bytes), bytes.length))).toBe(true);
      expect(() => unpackLzw(packLzw(bytes), bytes.length - 1)).toThrow('beyond its size');
    }),
    { numRuns: 20 },
  );
});
