import { readFile, stat } from 'node:fs/promises';
import { basename } from 'node:path';

import { slotOf } from '@storm-alert/domain';
import type { File } from 'h5wasm/node';

import { messageOf } from '../log.ts';
import type { Observation } from './field.ts';
import { decodeGeoTiff } from './geoTiff.ts';
import { MAX_FILE_BYTES } from './limits.ts';
import { readComposite } from './odimComposite.ts';
import { attribute, withOdimFile } from './odimFile.ts';
import { readVolume, volumeField } from './odimVolume.ts';
import { timeInName } from './stamp.ts';

/** A GeoTIFF does not name its quantity, but the agencies' file names do. */
const OTHER_PRODUCT = /(?<![a-z])(SRI|SRT\d*|CUM\d+|RATE|ACRR|TEMP|VIL|ETM|POH)(?![a-z])/i;

/** A radar file whose time is known. Its pixels cost far more, so they are read on demand. */
export interface RadarFile {
  timeMs: number;
  read(): Promise<Observation>;
}

function odimTime(file: File): number {
  const timeMs = timeInName(
    `${attribute(file, 'date', 'what')}T${attribute(file, 'time', 'what')}`,
  );
  if (timeMs === undefined) throw new Error('it is HDF5, but has no ODIM date and time');
  return slotOf(timeMs);
}

function odimField(file: File): Observation['field'] {
  const polar = ['PVOL', 'SCAN'].includes(attribute(file, 'object', 'what') ?? '');
  return polar ? volumeField(readVolume(file)) : readComposite(file);
}

/** The libraries throw strings, numbers and pages of text; a log needs one line. */
async function explaining<T>(step: Promise<T>): Promise<T> {
  try {
    return await step;
  } catch (cause) {
    const message = messageOf(cause);
    throw new Error(
      /^its? /.test(message) ? message : `it is damaged or truncated (${message.slice(0, 80)})`,
      { cause },
    );
  }
}

/** Throws an error that names the cause, in words that follow the file's name. */
export async function openRadarFile(path: string): Promise<RadarFile> {
  const { size } = await stat(path);
  if (size === 0) throw new Error('it is empty');
  if (size > MAX_FILE_BYTES)
    throw new Error(`it is larger than the limit of ${MAX_FILE_BYTES / 2 ** 20} MB`);
  const signature = (await readFile(path)).toString('latin1', 0, 4);

  if (signature === '\x89HDF') {
    const timeMs = await explaining(withOdimFile(path, odimTime));
    return {
      timeMs,
      read: async () => ({ timeMs, field: await explaining(withOdimFile(path, odimField)) }),
    };
  }
  if (!['II*\0', 'MM\0*', 'II+\0', 'MM\0+'].includes(signature))
    throw new Error('it is neither ODIM HDF5 nor GeoTIFF');

  const product = OTHER_PRODUCT.exec(basename(path))?.[0];
  if (product) throw new Error(`its name says that it holds ${product}, not reflectivity`);
  const namedMs = timeInName(basename(path));
  if (namedMs === undefined) throw new Error('its name has no UTC time, such as 20250315T1300Z');
  const timeMs = slotOf(namedMs);
  return {
    timeMs,
    read: async () => ({
      timeMs,
      field: await explaining(decodeGeoTiff(new Uint8Array(await readFile(path)).buffer)),
    }),
  };
}

export async function readRadarFile(path: string): Promise<Observation> {
  return (await openRadarFile(path)).read();
}
