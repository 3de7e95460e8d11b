// Radar files in any layout, all showing one storm.
import { join } from 'node:path';

import { haversineKm } from '@storm-alert/domain';
import proj4 from 'proj4';
import { expect } from 'vitest';

import { NOON } from '../../../domain/tests/cells.ts';
import { encodeDbz, isEcho, NO_ECHO } from '../../src/radar/field.ts';
import { FIELD_WHAT } from '../../src/radar/formats/odimWriter.ts';
import { GRID, latOf, lonOf } from '../../src/radar/grid.ts';
import { readRadarFile } from '../../src/radar/readRadarFile.ts';
import { codeAt, writeOdim } from './radarFiles.ts';
import { scratchFolder } from './scratch.ts';
import { tiedAt, tiffOf } from './tiffFiles.ts';

export const STORM = { lat: 44.671, lon: 8.606 };
export const DRY = { lat: 44.7, lon: 8.3 };
export const SITE = { lat: 45.0342, lon: 7.7327 };
export const isInStorm = (point) => haversineKm(point, STORM) < 5;

/** The field has 50 dBZ within 5 km of `STORM`, no other echo, and dry ground at `DRY`. */
export function expectOneStorm({ field }, withinKm = 0.3) {
  const echoes = [...field.keys()].filter((i) => isEcho(field[i]));
  const mean = (of) => echoes.reduce((sum, i) => sum + of(i), 0) / echoes.length;
  const centre = {
    lon: lonOf(mean((i) => i % GRID.width) + 0.5),
    lat: latOf(mean((i) => Math.floor(i / GRID.width)) + 0.5),
  };
  expect([...new Set(echoes.map((i) => field[i]))]).toEqual([encodeDbz(50)]);
  expect(haversineKm(centre, STORM)).toBeLessThan(withinKm);
  expect(echoes.length).toBeCloseTo(104, -1.5);
  expect(codeAt(field, DRY)).toBe(NO_ECHO);
}

export const writeGroups = (object, groups) =>
  writeOdim(join(scratchFolder(), 'radar.h5'), NOON, object, groups);
export const readGroups = async (object, groups) =>
  readRadarFile(await writeGroups(object, groups));

/** A raster of 150 × 121 steps, with the storm off its centre. `pointAt` takes continuous pixels. */
export function rasterIn(projection, step) {
  const { forward, inverse } = proj4('WGS84', projection);
  const [x, y] = forward([STORM.lon, STORM.lat]);
  const [left, top] = [x - 100 * step, y + 40 * step];
  const pointAt = (col, row) => {
    const [lon, lat] = inverse([left + col * step, top - row * step]);
    return { lon, lat };
  };
  return { width: 150, height: 121, left, top, step, pointAt };
}

export function stormTiff({
  projection = 'WGS84',
  step = 0.005,
  dry = -9998,
  tagsOf,
  ...options
} = {}) {
  const raster = rasterIn(projection, step);
  return tiffOf({
    ...raster,
    valueAt: (col, row) => (isInStorm(raster.pointAt(col + 0.5, row + 0.5)) ? 50 : dry),
    keys: { GeographicTypeGeoKey: 4326 },
    tags: tagsOf?.(raster) ?? tiedAt(raster.left, raster.top, step),
    ...options,
  });
}

export const byteOf = (point) => (isInStorm(point) ? encodeDbz(50) : NO_ECHO);

export const layerOf = (
  shape,
  valueAt,
  { what = FIELD_WHAT, Type = Uint8Array, ...pixels } = {},
) => ({
  what,
  data: {
    shape,
    data: Type.from({ length: shape[0] * shape[1] }, (_, i) =>
      valueAt(Math.floor(i / shape[1]), i % shape[1]),
    ),
    ...pixels,
  },
});

/** A composite's `where`, and a maker of its layers. */
export function compositeIn(
  projection,
  step = 500,
  { corners = ['UL', 'UR', 'LL', 'LR'], inset = 0 } = {},
) {
  const { width, height, pointAt } = rasterIn(projection, step);
  const where = { projdef: projection, xscale: step, yscale: step, xsize: width, ysize: height };
  for (const name of corners) {
    const { lon, lat } = pointAt(
      name[1] === 'L' ? inset : width - inset,
      name[0] === 'U' ? inset : height - inset,
    );
    Object.assign(where, { [`${name}_lon`]: lon, [`${name}_lat`]: lat });
  }
  const layer = (shows = byteOf, options = {}) =>
    layerOf([height, width], (row, col) => shows(pointAt(col + 0.5, row + 0.5)), options);
  return { where, layer };
}

/** The point at this bearing and distance from the site, to within 100 m. */
function fromSite(bearingDeg, km) {
  const [lon, lat] = AROUND_SITE.inverse(
    [Math.sin, Math.cos].map((of) => 1000 * km * of((bearingDeg * Math.PI) / 180)),
  );
  return { lon, lat };
}
const AROUND_SITE = proj4(
  'WGS84',
  `+proj=aeqd +lat_0=${SITE.lat} +lon_0=${SITE.lon} +a=6371000 +b=6371000`,
);

/** A sweep of 100 km, whose rays point at `bearings`. */
export function sweepOf({
  bearings = Array.from({ length: 360 }, (_, ray) => ray + 0.5),
  startKm = 0,
  shows = byteOf,
  where,
  how = {},
  ...options
} = {}) {
  const valueAt = (ray, bin) => shows(fromSite(bearings[ray], startKm + (bin + 0.5) / 2));
  return {
    where: { elangle: 0.5, rstart: startKm, rscale: 500, ...where },
    how,
    data1: layerOf([bearings.length, 200], valueAt, options),
  };
}
