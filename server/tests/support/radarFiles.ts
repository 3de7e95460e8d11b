import { renameSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';

import { toIso } from '@storm-alert/domain';
import { writeArrayBuffer } from 'geotiff';
import h5wasm from 'h5wasm/node';

import { compactTime } from '../../src/feeds/live/radarSource.ts';
import { decodeDbz, NO_ECHO, UNOBSERVED } from '../../src/radar/field.ts';
import { colOf, GRID, latOf, lonOf, rowOf } from '../../src/radar/grid.ts';
import { paintStorms } from './paintStorms.ts';

const SPHERE_M = 6378137;
const PIXEL_M = (SPHERE_M * Math.PI * (lonOf(1) - lonOf(0))) / 180;
const CODING = { gain: 0.5, offset: -32, nodata: 255, undetect: 0, quantity: 'DBZH' };

export const codeAt = (field, { lat, lon }) =>
  field[Math.floor(rowOf(lat)) * GRID.width + Math.floor(colOf(lon))];

/** Writes groups of attributes and arrays under a hidden name, then renames the file into place. */
async function writeOdim(path, timeMs, object, groups) {
  await h5wasm.ready;
  const draft = join(dirname(path), `.${basename(path)}`);
  const file = new h5wasm.File(draft, 'w');
  const [date, time] = toIso(timeMs).slice(0, 19).replace(/[-:]/g, '').split('T');
  const write = (group, entries) => {
    for (const [name, value] of Object.entries(entries)) {
      if (typeof value === 'string') group.create_attribute(name, value);
      else if (typeof value === 'number') group.create_attribute(name, value, null, '<d');
      else if (value.shape)
        group.create_dataset({
          name,
          ...value,
          dtype: '<B',
          chunks: value.shape,
          compression: 'gzip',
        });
      else write(group.create_group(name), value);
    }
  };
  write(file, { what: { object, date, time }, ...groups });
  file.close();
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
    where: {
      projdef: `+proj=merc +a=${SPHERE_M} +b=${SPHERE_M} +units=m +nadgrids=@null`,
      UL_lon: lonOf(0),
      UL_lat: latOf(0),
      xscale: PIXEL_M,
      yscale: PIXEL_M,
      ...where,
    },
    dataset1: {
      data1: {
        what: { ...CODING, ...what },
        data: { data: field, shape: [GRID.height, GRID.width] },
      },
    },
  });
}

export const writeStormFrame = (folder, timeMs, storms) =>
  writeFieldFrame(folder, timeMs, paintStorms(storms));

/** A two-sweep volume with a range of 100 km. `codeOf` takes kilometres east and north of the site. */
export function writeVolume(path, timeMs, site, codeOf) {
  const [rays, bins] = [360, 200];
  const data = Uint8Array.from({ length: rays * bins }, (_, i) => {
    const [azimuth, km] = [((Math.floor(i / bins) + 0.5) * Math.PI) / 180, ((i % bins) + 0.5) / 2];
    return codeOf(km * Math.sin(azimuth), km * Math.cos(azimuth));
  });
  const sweep = (elangle, codes) => ({
    where: { elangle, rstart: 0, rscale: 500 },
    data1: { what: CODING, data: { data: codes, shape: [rays, bins] } },
  });
  return writeOdim(path, timeMs, 'PVOL', {
    where: site,
    dataset1: sweep(0.5, new Uint8Array(data.length)),
    dataset2: sweep(2, data),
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
