import type { FeedMode } from '@storm-alert/domain';
import type { z } from 'zod';

import { deletePart, loadParts, loadRunsAfter } from '../store/runs.ts';
import type { Db } from '../store/tables.ts';
import { keyOf, partsOf, remainsSchema, runSchema, type Run } from './run.ts';

/** What a new leader finds in the store. */
export interface Stored {
  /** Undefined if it is damaged or of an unknown version. */
  run: Run | undefined;
  /** Those that are intact. */
  parts: Map<string, Uint8Array>;
  /** The observed frames that are intact, from which all the rest can be made again. */
  observed: Run['observed'];
  ancestry: Run['ancestry'];
  /** The newest intact record of fixed echo. It takes weeks to learn, so it outlives a damaged run. */
  fixedEcho: Uint8Array | undefined;
}

/** Undefined if the text is not JSON of that shape. */
export function readJson<T>(schema: z.ZodType<T>, text: string | Uint8Array = ''): T | undefined {
  try {
    return schema.parse(JSON.parse(Buffer.from(text).toString()));
  } catch {
    return undefined;
  }
}

/** The newest run of this mode, checked. A damaged part is deleted, so that it can be stored anew. */
export async function loadStored(db: Db, mode: FeedMode): Promise<Stored | undefined> {
  const rows = (await loadRunsAfter(db, 0)).map(({ json }) => ({
    json,
    remains: readJson(remainsSchema, json),
  }));
  const newest = rows.findLast(({ remains }) => !remains || remains.mode === mode);
  if (!newest) return undefined;

  const parts = new Map<string, Uint8Array>();
  for (const { key, bytes } of await loadParts(db)) {
    if (keyOf(bytes) === key) parts.set(key, bytes);
    else await deletePart(db, key);
  }
  const run = readJson(runSchema, newest.json);
  const ofMode = rows.flatMap(({ remains }) => (remains?.mode === mode ? [remains] : []));
  const { observed = [], ancestry = {} } = ofMode.at(-1) ?? {};
  return {
    run: run && partsOf(run).every((key) => parts.has(key)) ? run : undefined,
    parts,
    observed: observed.filter(({ field, cells }) => parts.has(field) && parts.has(cells)),
    ancestry,
    fixedEcho: ofMode.map(({ fixedEcho = '' }) => parts.get(fixedEcho)).findLast(Boolean),
  };
}
