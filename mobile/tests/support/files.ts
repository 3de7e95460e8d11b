import { bodyAt } from './runs.ts';

/** A device's radar files, in the map `disk`. */
export const filesOn = (disk) => ({
  uriOf: async (name) => (disk.has(name) ? `file:///${name}` : null),
  readText: async (name) => disk.get(name) ?? null,
  readBytes: async (name) => disk.get(name) ?? null,
  write: async (name, contents) => void disk.set(name, contents),
});

export function replyAt(url) {
  const body = bodyAt(url);
  return body instanceof Uint8Array ? new Response(body) : Response.json(body);
}
