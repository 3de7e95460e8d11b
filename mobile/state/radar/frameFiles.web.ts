import { createStore, delMany, get, keys, set } from 'idb-keyval';

import type { FrameFiles } from '../../core/radar/frameFiles.ts';

const store = createStore('storm-alert', 'radar');
const uris = new Map<string, string>();

export const frameFiles: FrameFiles = {
  async uriOf(name) {
    const bytes = await get<Uint8Array<ArrayBuffer>>(name, store);
    if (bytes && !uris.has(name))
      uris.set(name, URL.createObjectURL(new Blob([bytes], { type: 'image/png' })));
    return uris.get(name) ?? null;
  },
  readText: async (name) => (await get<string>(name, store)) ?? null,
  readBytes: async (name) => (await get<Uint8Array>(name, store)) ?? null,
  write: (name, contents) => set(name, contents, store),
  async keepOnly(names) {
    for (const [name, uri] of uris) {
      if (names.has(name)) continue;
      URL.revokeObjectURL(uri);
      uris.delete(name);
    }
    await delMany(
      (await keys<string>(store)).filter((name) => !names.has(name)),
      store,
    );
  },
};
