import { createStore, delMany, get, keys, set } from 'idb-keyval';

import type { FrameFiles } from '../../core/radar/frameFiles.ts';

const store = createStore('storm-alert', 'radar');
const uris = new Map<string, string>();

function holdInMemory(name: string, contents: BlobPart | undefined): void {
  if (contents && name.endsWith('.png') && !uris.has(name))
    uris.set(name, URL.createObjectURL(new Blob([contents], { type: 'image/png' })));
}

export const frameFiles: FrameFiles = {
  async uriOf(name) {
    if (!uris.has(name)) holdInMemory(name, await get<BlobPart>(name, store));
    return uris.get(name) ?? null;
  },
  readText: async (name) => (await get<string>(name, store)) ?? null,
  readBytes: async (name) => (await get<Uint8Array>(name, store)) ?? null,
  async write(name, contents) {
    // First, so that the picture has an address even if the database has no room.
    holdInMemory(name, contents);
    await set(name, contents, store);
  },
  names: () => keys<string>(store),
  async remove(names) {
    for (const name of names) {
      URL.revokeObjectURL(uris.get(name) ?? '');
      uris.delete(name);
    }
    await delMany(names, store);
  },
};
