import { readFileSync, truncateSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { offsetByKm } from '@storm-alert/domain';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { NOON, TURIN } from '../../../domain/tests/cells.ts';
import { standInField } from '../../src/feeds/standIn/weather.ts';
import { encodeDbz, NO_ECHO, UNOBSERVED } from '../../src/radar/field.ts';
import { GRID } from '../../src/radar/grid.ts';
import { MAX_FILE_BYTES } from '../../src/radar/limits.ts';
import { mosaic } from '../../src/radar/mosaic.ts';
import { placementOf } from '../../src/radar/placement.ts';
import { readRadarFile } from '../../src/radar/readRadarFile.ts';
import { timeInName } from '../../src/radar/stamp.ts';
import { paintStorms } from '../support/paintStorms.ts';
import { codeAt, geoTiffOf, writeFieldFrame, writeVolume } from '../support/radarFiles.ts';
import { scratchFolder } from '../support/scratch.ts';

const FIELD = standInField(NOON);
const TIFF_NAME = 'vmi_20260711T1200Z.tif';
const flat = (code) => new Uint8Array(GRID.size).fill(code);

function readBytes(name, bytes, folder = scratchFolder()) {
  writeFileSync(join(folder, name), bytes);
  return readRadarFile(join(folder, name));
}

it('reads an ODIM composite on the grid exactly', async () => {
  const { timeMs, field } = await readRadarFile(
    await writeFieldFrame(scratchFolder(), NOON + 2000, FIELD),
  );
  expect([timeMs, Buffer.compare(field, FIELD)]).toEqual([NOON, 0]);
});

it('shows no clear sky where a composite has one value for no echo and no data', async () => {
  const field = paintStorms([{ ...TURIN, radiusKm: 6, peakDbz: 52 }]);
  const path = await writeFieldFrame(scratchFolder(), NOON, field, {
    what: { nodata: 0, undetect: 0 },
  });
  const read = (await readRadarFile(path)).field;
  expect(codeAt(read, { lat: 44, lon: 10 })).toBe(UNOBSERVED);
  expect(codeAt(read, TURIN)).toBe(codeAt(field, TURIN));
});

it('leaves ground beyond a GeoTIFF, and its missing pixels, not observed', async () => {
  const box = [7, 44, 9, 46];
  const codes = async (code) => {
    const { field } = await readBytes(TIFF_NAME, geoTiffOf(flat(code), box));
    return [TURIN, { lat: 43.7, lon: 7.26 }].map((point) => codeAt(field, point));
  };
  expect(await codes(NO_ECHO)).toEqual([NO_ECHO, UNOBSERVED]);
  expect(await codes(encodeDbz(47.5))).toEqual([encodeDbz(47.5), UNOBSERVED]);
  expect(await codes(UNOBSERVED)).toEqual([UNOBSERVED, UNOBSERVED]);
});

it('places a volume’s strongest sweep around its site', async () => {
  const storm = (east, north) => (Math.hypot(east - 40, north - 20) < 5 ? encodeDbz(50) : NO_ECHO);
  const { field } = await readRadarFile(
    await writeVolume(join(scratchFolder(), 'volume.h5'), NOON, TURIN, storm),
  );
  expect(
    [
      [40, 20],
      [20, 40],
      [110, 0],
    ].map((offset) => codeAt(field, offsetByKm(TURIN, ...offset))),
  ).toEqual([encodeDbz(50), NO_ECHO, UNOBSERVED]);
});

it.each([
  'vmi_20260711T1200Z.tif',
  '11-07-2026-12-00.tif',
  'Copy of radar 2026-07-11 12.00 (2).TIF',
  'OPERA@20260711T1200@0@DBZH.tiff',
  '202607111200.tif',
])('finds the time in %s', (name) => expect(timeInName(name)).toBe(NOON));

describe('names the cause for', () => {
  const odim = (options) => writeFieldFrame(scratchFolder(), NOON, FIELD, options);
  it.each([
    ['an empty file', () => readBytes('a.h5', ''), 'empty'],
    ['a web page', () => readBytes('a.h5', '<html></html>'), 'neither ODIM HDF5 nor GeoTIFF'],
    [
      'half an HDF5 file',
      async () => readBytes('a.h5', readFileSync(await odim()).subarray(0, 9000)),
      'truncated',
    ],
    [
      'half a GeoTIFF',
      () => readBytes(TIFF_NAME, geoTiffOf(FIELD).subarray(0, 200_000)),
      'truncated',
    ],
    [
      'another quantity',
      async () => readRadarFile(await odim({ what: { quantity: 'ACRR' } })),
      'ACRR, not reflectivity',
    ],
    [
      'another product’s GeoTIFF',
      () => readBytes('SRI_20260711T1200Z.tif', geoTiffOf(FIELD)),
      'SRI, not reflectivity',
    ],
    [
      'a grid elsewhere',
      async () => readRadarFile(await odim({ where: { UL_lon: 100 } })),
      'misses the area',
    ],
    [
      'an unknown projection',
      () => readBytes(TIFF_NAME, geoTiffOf(FIELD, undefined, { ProjectedCSTypeGeoKey: 32632 })),
      'projection',
    ],
    ['a GeoTIFF with no time', () => readBytes('radar.tif', geoTiffOf(FIELD)), 'no UTC time'],
  ])('%s', (_, read, cause) => expect(read()).rejects.toThrow(cause));

  it('too many bytes or pixels', async () => {
    const path = await odim();
    truncateSync(path, MAX_FILE_BYTES + 1);
    await expect(readRadarFile(path)).rejects.toThrow('limit of 64 MB');
    expect(() =>
      placementOf({
        projection: 'WGS84',
        left: 4,
        top: 48,
        pixelWidth: 1e-4,
        pixelHeight: 1e-4,
        width: 1e5,
        height: 1e5,
      }),
    ).toThrow('limit');
  });
});

it.each(['h5', 'tif'])(
  'reads or refuses any damaged .%s in one line, and still reads a good one',
  async (kind) => {
    const folder = scratchFolder();
    const whole =
      kind === 'tif'
        ? geoTiffOf(FIELD, [7, 44, 9, 46])
        : readFileSync(await writeFieldFrame(folder, NOON, FIELD));
    const name = `damaged_20260711T1200Z.${kind}`;
    let refused = 0;
    const damage = fc.array(fc.tuple(fc.nat(kind === 'tif' ? 400 : 9000), fc.nat(255)), {
      minLength: 1,
      maxLength: 8,
    });
    await fc.assert(
      fc.asyncProperty(damage, async (changes) => {
        const bytes = Buffer.from(whole);
        for (const [at, value] of changes) bytes[at] = value;
        const outcome = await readBytes(name, bytes, folder).catch((error) => error);
        if (outcome instanceof Error) refused++;
        if (outcome instanceof Error) expect(outcome.message).toMatch(/^its? [^\n]{5,200}$/);
        else expect(outcome.field).toHaveLength(GRID.size);
      }),
      { numRuns: 60 },
    );
    expect(refused).toBeGreaterThan(10);
    expect((await readBytes(name, whole, folder)).timeMs).toBe(NOON);
  },
);

it('takes the national composite, then volumes, then OPERA; and over France the higher composite', () => {
  const at = (...sources) =>
    [TURIN, { lat: 43.7, lon: 7.26 }].map((point) => codeAt(mosaic(...sources), point));
  expect(at(flat(100), [flat(150)], flat(120))).toEqual([100, 120]);
  expect(at(flat(100), [], flat(NO_ECHO))).toEqual([100, 100]);
  expect(at(flat(UNOBSERVED), [flat(90), flat(110), flat(UNOBSERVED)], undefined)).toEqual([
    110, 110,
  ]);
  expect(at(undefined, [flat(NO_ECHO)], flat(120))).toEqual([NO_ECHO, 120]);
  expect(at(undefined, [], flat(120))).toEqual([120, 120]);
  expect(at(undefined, [], undefined)).toEqual([UNOBSERVED, UNOBSERVED]);
});
