// What the decoder's process does. The HDF5 library is large, so it is loaded when first needed.
import type { Observation, Picture } from '../field.ts';
import { decodeGeoTiff } from './geoTiff.ts';

const POLAR_OBJECTS = ['PVOL', 'SCAN', 'AZIM'];

export const JOBS = {
  async readGeoTiff(bytes: Uint8Array): Promise<Picture> {
    return { field: await decodeGeoTiff(new Uint8Array(bytes).buffer) };
  },

  async readOdimTime(bytes: Uint8Array): Promise<number> {
    const { odimTimeMs, withOdimFile } = await import('./odimFile.ts');
    return withOdimFile(bytes, odimTimeMs);
  },

  async readOdim(bytes: Uint8Array): Promise<Picture> {
    const { withOdimFile } = await import('./odimFile.ts');
    const { readComposite } = await import('./odimComposite.ts');
    const { readVolume, volumePicture } = await import('./odimVolume.ts');
    return withOdimFile(bytes, (root) =>
      POLAR_OBJECTS.includes(root.text('what/object') ?? '')
        ? volumePicture(readVolume(root))
        : { field: readComposite(root) },
    );
  },

  async encodeOdim(observation: Observation, comment: string): Promise<Uint8Array> {
    const { encodeComposite } = await import('./odimWriter.ts');
    return encodeComposite(observation, comment);
  },
};
export type Jobs = typeof JOBS;
