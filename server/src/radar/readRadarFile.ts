import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { basename, resolve } from 'node:path';
import { buffer } from 'node:stream/consumers';

import { slotOf } from '@storm-alert/domain';

import { Decoder } from './decoder/decoder.ts';
import type { Observation, Picture } from './field.ts';
import { MAX_FILE_BYTES } from './limits.ts';
import { timeInName } from './stamp.ts';

/** A GeoTIFF does not name its quantity, but the agencies' file names do. */
const OTHER_PRODUCT = /(?<![a-z])(SRI|SRT\d*|CUM\d+|RATE|ACRR|TEMP|VIL|ETM|POH)(?![a-z])/i;

/** The one that all of this thread's radar files go through. */
export const decoder = new Decoder();

export type Scan = Observation & Picture;

/** A radar file whose time is known. Its pixels cost far more, so they are read on demand. */
export interface RadarFile {
  timeMs: number;
  read(): Promise<Scan>;
}

/** Throws an error that names the cause, in words that follow the file's name. */
export async function openRadarFile(file: string): Promise<RadarFile> {
  const path = resolve(file);
  const { size } = await stat(path);
  if (size === 0) throw new Error('it is empty');
  if (size > MAX_FILE_BYTES)
    throw new Error(`it is larger than the limit of ${MAX_FILE_BYTES / 2 ** 20} MB`);
  const signature = (await buffer(createReadStream(path, { end: 3 }))).toString('latin1');
  const opened = (exactMs: number, job: 'readOdim' | 'readGeoTiff'): RadarFile => {
    const timeMs = slotOf(exactMs);
    return { timeMs, read: async () => ({ timeMs, ...(await decoder.run(job, path)) }) };
  };

  if (signature === '\x89HDF') return opened(await decoder.run('readOdimTime', path), 'readOdim');
  if (!['II*\0', 'MM\0*', 'II+\0', 'MM\0+'].includes(signature))
    throw new Error('it is neither ODIM HDF5 nor GeoTIFF');

  const product = OTHER_PRODUCT.exec(basename(path))?.[0];
  if (product) throw new Error(`its name says that it holds ${product}, not reflectivity`);
  const namedMs = timeInName(basename(path));
  if (namedMs === undefined) throw new Error('its name has no UTC time, such as 20250315T1300Z');
  return opened(namedMs, 'readGeoTiff');
}

export async function readRadarFile(path: string): Promise<Scan> {
  return (await openRadarFile(path)).read();
}
