// What the decoder's process does. The HDF5 library is large, so it is loaded when first needed.
import { readFile } from 'node:fs/promises';

import type { Observation, Picture } from '../field.ts';
import { decodeGeoTiff } from './geoTiff.ts';

const POLAR_OBJECTS = ['PVOL', 'SCAN', 'AZIM'];

export const JOBS = {
  async readGeoTiff(path: string): Promise<Picture> {
    return { field: await decodeGeoTiff(new Uint8Array(await readFile(path)).buffer) };
  },

  async readOdimTime(path: string): Promise<number> {
    const { odimTimeMs, withOdimFile } = await import('./odimFile.ts');
    return withOdimFile(path, odimTimeMs);
  },

  async readOdim(path: string): Promise<Picture> {
    const { withOdimFile } = await import('./odimFile.ts');
    const { readComposite } = await import('./odimComposite.ts');
    const { readVolume, volumePicture } = await import('./odimVolume.ts');
    return withOdimFile(path, (root) =>
      POLAR_OBJECTS.includes(root.text('what/object') ?? '')
        ? volumePicture(readVolume(root))
        : { field: readComposite(root) },
    );
  },

  async writeOdim(path: string, observation: Observation, comment: string): Promise<void> {
    const { writeComposite } = await import('./odimWriter.ts');
    await writeComposite(path, observation, comment);
  },
};
export type Jobs = typeof JOBS;
