import { readdirSync, readFileSync } from 'node:fs';

import { offsetByKm } from '@storm-alert/domain';
import { describe, expect, it } from 'vitest';

import { decodeDbz, isEcho, NO_ECHO, UNOBSERVED } from '../../src/radar/field.ts';
import { withOdimFile } from '../../src/radar/formats/odimFile.ts';
import { columnAt, readVolume } from '../../src/radar/formats/odimVolume.ts';
import { GRID, latOf, lonOf } from '../../src/radar/grid.ts';
import { readRadarBytes, readRadarFile } from '../../src/radar/readRadarFile.ts';
import { expectOneStorm } from '../support/oneStorm.ts';
import { codeAt } from '../support/radarFiles.ts';
import { hasRealRadar, REAL_RADAR } from '../support/realRadar.ts';

const read = (path) => readRadarFile(`${REAL_RADAR}/${path}`);
const peakOf = (codes) => decodeDbz(codes.filter(isEcho).reduce((a, b) => Math.max(a, b)));
const IN_AREA = Array.from({ length: GRID.size }, (_, i) => {
  const [lon, lat] = [lonOf((i % GRID.width) + 0.5), latOf(Math.floor(i / GRID.width) + 0.5)];
  return lon > 6.3 && lon < 10.6 && lat > 43.2 && lat < 46.6;
});
const peakInArea = ({ field }) => peakOf(field.filter((_, i) => IN_AREA[i]));
const expected = () => JSON.parse(readFileSync(`${REAL_RADAR}/formats/expected.json`, 'utf8'));

describe.skipIf(!hasRealRadar)('recorded radar (needs ../shared/radar)', () => {
  it.each([
    ['dpc-20250416', 56],
    ['mch-20160711', 55.5],
    ['mch-20170131', 39.5],
    ['dpc-20250315-geotiff', 53],
  ])('%s peaks at %d dBZ', async (event, dbz) => {
    const peaks = [];
    for (const name of readdirSync(`${REAL_RADAR}/events/${event}`))
      peaks.push(peakInArea(await read(`events/${event}/${name}`)));
    expect(Math.max(...peaks)).toBe(dbz);
  });

  it.each([
    'events/dpc-20250315-geotiff/vmi_20250315T1300Z.tif',
    'formats/dpc_vmi_2026layout_20250315T1300Z.tif',
  ])('%s has its core in place', async (path) => {
    const { timeMs, field } = await read(path);
    expect([timeMs, decodeDbz(codeAt(field, { lat: 44.7489, lon: 10.0605 }))]).toEqual([
      Date.parse('2025-03-15T13:00Z'),
      51.5,
    ]);
    expect(codeAt(field, { lat: 43.12, lon: 5.93 })).toBe(UNOBSERVED);
  });

  it('gives OPERA’s listed values, within the one resampling', async () => {
    const [{ file, points }] = expected().samples;
    const { field } = await read(`formats/${file}`);
    for (const point of points.filter(({ state }) => state !== 'nodata')) {
      // The grid's pixel centre can lie in the next source pixel.
      const around = [0, -0.4, 0.4].flatMap((east) =>
        [0, -0.4, 0.4].map((north) => codeAt(field, offsetByKm(point, east, north))),
      );
      if (point.state === 'echo') expect(around.map(decodeDbz)).toContain(point.value);
      else expect(around[0]).toBe(NO_ECHO);
    }
  });

  it.each(['opera_cirrus_dbzh_20240821T0400Z.h5', 'opera_dbzh_coglayout_20240821T0400Z.tiff'])(
    'reads %s with Turin dry',
    async (name) => {
      const observation = await read(`formats/${name}`);
      expect([
        codeAt(observation.field, { lat: 45.07, lon: 7.686 }),
        peakInArea(observation),
      ]).toEqual([NO_ECHO, 32.5]);
    },
  );

  it.each([
    'volume_rstart_in_metres',
    'volume_listed_azimuths',
    'volume_flagged_sweep',
    'volume_float_undetect',
    'composite_th_then_dbzh',
    'composite_compass_angles',
    'composite_two_corners',
  ])('finds the one storm in %s', async (name) =>
    expectOneStorm(await read(`faults/${name}.h5`), 0.5),
  );

  it('reads all the way round a volume whose list of rays ends in a comma', async () => {
    const { field } = await read('faults/volume_trailing_comma.h5');
    const ring = Array.from({ length: 360 }, (_, i) =>
      codeAt(
        field,
        offsetByKm({ lat: 45.0342, lon: 7.7327 }, 100 * Math.sin(i), 100 * Math.cos(i)),
      ),
    );
    expect([ring.includes(UNOBSERVED), ring.some(isEcho)]).toEqual([false, true]);
  });

  it('reads a big-endian frame as its little-endian twin', async () => {
    const { field } = await read('events/dpc-20250315-geotiff/vmi_20250315T1300Z.tif');
    expect(Buffer.compare((await read('faults/big_endian_20250315T1300Z.tif')).field, field)).toBe(
      0,
    );
  });

  it('refuses files that unpack without end', async () => {
    const flipped = readFileSync(`${REAL_RADAR}/formats/dpc_vmi_2026layout_20250315T1300Z.tif`);
    flipped[26883] ^= 1 << 4;
    await expect(readRadarBytes('20250315T1300Z.tif', flipped)).rejects.toThrow(
      'pixels are damaged',
    );
    await expect(read('faults/overlong_strips_20260711T1405Z.tif')).rejects.toThrow(
      'pixels are damaged',
    );
    await expect(read('faults/three_dimensions.h5')).rejects.toThrow('not rows and columns');
  });

  it('refuses rain rate by name', async () => {
    await expect(read('formats/T_PAAH21_C_EUOC_20180824180000.hdf')).rejects.toThrow(
      /RATE.*not reflectivity/,
    );
  });

  it.each(['IDR66_20141206_094829.vol.h5', 'T_PAGZ35_C_ENMI_20170421090837.hdf'])(
    'turns %s into the listed column maximum',
    async (name) => {
      const { maxDbz, thresholdDbz, totalAreaKm2, largestAreas } = expected().volumes[name];
      const volume = await withOdimFile(readFileSync(`${REAL_RADAR}/formats/${name}`), readVolume);
      const around = (centre, reachKm) => {
        const steps = Array.from({ length: 2 * reachKm + 1 }, (_, i) => i - reachKm);
        return steps
          .flatMap((east) =>
            steps.map((north) => columnAt(volume, offsetByKm(centre, east, north)).first),
          )
          .filter(isEcho)
          .map(decodeDbz);
      };
      const values = around(volume.site, 240);
      expect(values.filter((dbz) => dbz >= thresholdDbz).length / totalAreaKm2).toBeCloseTo(1, 0.5);
      expect(Math.abs(values.reduce((a, b) => Math.max(a, b)) - maxDbz)).toBeLessThanOrEqual(4);
      for (const {
        centroidLatLon: [lat, lon],
      } of largestAreas)
        expect(Math.max(...around({ lat, lon }, 2))).toBeGreaterThanOrEqual(thresholdDbz);
      await expect(read(`formats/${name}`)).rejects.toThrow('does not reach the area');
    },
  );
});
