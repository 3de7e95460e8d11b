import { readFileSync, truncateSync } from 'node:fs';
import { join } from 'node:path';

import { offsetByKm } from '@storm-alert/domain';
import { describe, expect, it } from 'vitest';

import { NOON, TURIN } from '../../../domain/tests/cells.ts';
import { standInField } from '../../src/feeds/standIn/weather.ts';
import { encodeDbz, NO_ECHO, UNOBSERVED } from '../../src/radar/field.ts';
import { placementOf } from '../../src/radar/formats/placement.ts';
import { GRID } from '../../src/radar/grid.ts';
import { MAX_FILE_BYTES } from '../../src/radar/limits.ts';
import { readRadarBytes, readRadarFile } from '../../src/radar/readRadarFile.ts';
import { paintStorms } from '../support/paintStorms.ts';
import { codeAt, geoTiffOf, writeFieldFrame, writeVolume } from '../support/radarFiles.ts';
import { scratchFolder } from '../support/scratch.ts';

const FIELD = standInField(NOON);
const TIFF_NAME = 'vmi_20260711T1200Z.tif';
const flat = (code) => new Uint8Array(GRID.size).fill(code);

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
    const { field } = await readRadarBytes(TIFF_NAME, geoTiffOf(flat(code), box));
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

describe('names the cause for', () => {
  const odim = (options) => writeFieldFrame(scratchFolder(), NOON, FIELD, options);
  it.each([
    ['an empty file', () => readRadarBytes('a.h5', Buffer.alloc(0)), 'empty'],
    [
      'a web page',
      () => readRadarBytes('a.h5', Buffer.from('<html></html>')),
      'neither ODIM HDF5 nor GeoTIFF',
    ],
    [
      'half an HDF5 file',
      async () => readRadarBytes('a.h5', readFileSync(await odim()).subarray(0, 9000)),
      'truncated',
    ],
    [
      'half a GeoTIFF',
      () => readRadarBytes(TIFF_NAME, geoTiffOf(FIELD).subarray(0, 200_000)),
      'truncated',
    ],
    [
      'another quantity',
      async () => readRadarFile(await odim({ what: { quantity: 'ACRR' } })),
      'ACRR, not reflectivity',
    ],
    [
      'another product’s GeoTIFF',
      () => readRadarBytes('SRI_20260711T1200Z.tif', geoTiffOf(FIELD)),
      'SRI, not reflectivity',
    ],
    [
      'a grid elsewhere',
      () => readRadarBytes(TIFF_NAME, geoTiffOf(FIELD, [20, 44, 22, 46])),
      'misses the area',
    ],
    ['a GeoTIFF with no time', () => readRadarBytes('radar.tif', geoTiffOf(FIELD)), 'no UTC time'],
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
