import { readFile, stat } from 'node:fs/promises';
import { basename } from 'node:path';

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
async function open(name: string, load: () => Promise<Buffer>): Promise<RadarFile> {
  const opened = (exactMs: number, job: 'readOdim' | 'readGeoTiff'): RadarFile => {
    const timeMs = slotOf(exactMs);
    return { timeMs, read: async () => ({ timeMs, ...(await decoder.run(job, await load())) }) };
  };
  const bytes = await load();
  if (bytes.length === 0) throw new Error('it is empty');
  const signature = bytes.toString('latin1', 0, 4);
  if (signature === '\x89HDF') return opened(await decoder.run('readOdimTime', bytes), 'readOdim');
  if (!['II*\0', 'MM\0*', 'II+\0', 'MM\0+'].includes(signature))
    throw new Error('it is neither ODIM HDF5 nor GeoTIFF');

  const product = OTHER_PRODUCT.exec(name)?.[0];
  if (product) throw new Error(`its name says that it holds ${product}, not reflectivity`);
  const namedMs = timeInName(name);
  if (namedMs === undefined) throw new Error('its name has no UTC time, such as 20250315T1300Z');
  return opened(namedMs, 'readGeoTiff');
}

export function openRadarFile(path: string): Promise<RadarFile> {
  return open(basename(path), async () => {
    const stats = await stat(path);
    // Reading a pipe or a device might never end.
    if (!stats.isFile()) throw new Error('it is not a plain file');
    if (stats.size > MAX_FILE_BYTES)
      throw new Error(`it is larger than the limit of ${MAX_FILE_BYTES / 2 ** 20} MB`);
    return readFile(path);
  });
}

export async function readRadarFile(path: string): Promise<Scan> {
  return (await openRadarFile(path)).read();
}

export async function readRadarBytes(name: string, bytes: Buffer): Promise<Scan> {
  return (await open(name, async () => bytes)).read();
}
