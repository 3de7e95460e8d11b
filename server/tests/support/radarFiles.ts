import { renameSync, writeFileSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';

import { writeArrayBuffer } from 'geotiff';

import { compactTime } from '../../src/feeds/live/radarSource.ts';
import { decodeDbz, NO_ECHO, UNOBSERVED } from '../../src/radar/field.ts';
import {
  FIELD_WHAT,
  GRID_WHERE,
  odimStamp,
  encodeOdim,
} from '../../src/radar/formats/odimWriter.ts';
import { colOf, GRID, rowOf } from '../../src/radar/grid.ts';
import { paintStorms } from './paintStorms.ts';

export const codeAt = (field, { lat, lon }) =>
  field[Math.floor(rowOf(lat)) * GRID.width + Math.floor(colOf(lon))];

/** Writes groups of attributes and arrays under a hidden name, then renames the file into place. */
export async function writeOdim(path, timeMs, object, groups) {
  const draft = join(dirname(path), `.${basename(path)}`);
  writeFileSync(
    draft,
    await encodeOdim({ ...groups, what: { object, ...odimStamp(timeMs), ...groups.what } }),
  );
  renameSync(draft, path);
  return path;
}

/** An ODIM composite on the product's own grid, unless `where` says otherwise. */
export function writeFieldFrame(
  folder,
  timeMs,
  field,
  { where = {}, what = {}, name = `${compactTime(timeMs)}Z.h5` } = {},
) {
  return writeOdim(join(folder, name), timeMs, 'COMP', {
    where: { ...GRID_WHERE, ...where },
    dataset1: {
      data1: {
        what: { ...FIELD_WHAT, ...what },
        data: { data: field, shape: [GRID.height, GRID.width] },
      },
    },
  });
}

export const writeStormFrame = (folder, timeMs, storms) =>
  writeFieldFrame(folder, timeMs, paintStorms(storms));

/** A volume whose lowest sweep is dry. `codeOf` takes kilometres east and north of the site. */
export function writeVolume(path, timeMs, site, codeOf, { elevations = [2], rangeKm = 100 } = {}) {
  const [rays, bins] = [360, 2 * rangeKm];
  const data = Uint8Array.from({ length: rays * bins }, (_, i) => {
    const [azimuth, km] = [((Math.floor(i / bins) + 0.5) * Math.PI) / 180, ((i % bins) + 0.5) / 2];
    return codeOf(km * Math.sin(azimuth), km * Math.cos(azimuth));
  });
  const sweep = (elangle, codes) => ({
    where: { elangle, rstart: 0, rscale: 500 },
    data1: { what: FIELD_WHAT, data: { data: codes, shape: [rays, bins] } },
  });
  return writeOdim(path, timeMs, 'PVOL', {
    where: site,
    dataset1: sweep(0.5, new Uint8Array(data.length)),
    ...Object.fromEntries(
      elevations.map((elangle, i) => [`dataset${i + 2}`, sweep(elangle, data)]),
    ),
  });
}

/** A field as a float GeoTIFF in degrees over the box, with Radar-DPC's markers. */
export function geoTiffOf(field, [west, south, east, north] = [4.4, 42.1, 11.2, 47.4], keys = {}) {
  const step = 0.02;
  const [width, height] = [Math.round((east - west) / step), Math.round((north - south) / step)];
  const values = Float32Array.from({ length: width * height }, (_, i) => {
    const code = codeAt(field, {
      lon: west + ((i % width) + 0.5) * step,
      lat: north - (Math.floor(i / width) + 0.5) * step,
    });
    return code === UNOBSERVED ? -9999 : code === NO_ECHO ? -9998 : decodeDbz(code);
  });
  const layout = {
    width,
    height,
    ModelPixelScale: [step, step, 0],
    ModelTiepoint: [0, 0, 0, west, north, 0],
  };
  return Buffer.from(
    writeArrayBuffer(values, {
      ...layout,
      GTModelTypeGeoKey: 2,
      GeographicTypeGeoKey: 4326,
      ...keys,
    }),
  );
}
