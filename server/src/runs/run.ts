import { hash } from 'node:crypto';

import { feedModeSchema, polygonSchema } from '@storm-alert/domain';
import { z } from 'zod';

import { ancestrySchema } from '../nowcast/ancestry.ts';
import { removedEchoSchema } from '../nowcast/cleaning/clean.ts';

/** A frame's parts, each named by its key. */
const frameRecordSchema = z.object({
  timeMs: z.number(),
  /** Its field, deflated. */
  field: z.string(),
  /** The JSON of its cells. Only an observed frame has them. */
  cells: z.string().optional(),
});
export type FrameRecord = z.infer<typeof frameRecordSchema>;

/** One observation with its past hour and its forecast. A new shape needs a new version. */
export const runSchema = z.object({
  /** Version 1 lacks what is optional here, and its frames' tiles are dropped. Release 0.1 stored no number. */
  version: z.literal([1, 2]).default(1),
  mode: feedModeSchema,
  /** Oldest first. */
  observed: z.array(frameRecordSchema.required()).min(1),
  forecast: z.array(frameRecordSchema),
  unobserved: z.array(polygonSchema),
  /** The share of the coverage that the latest frame observes. */
  coverageSeen: z.number().optional(),
  ancestry: ancestrySchema,
  /** The JSON of the tracker's state. */
  tracker: z.string(),
  /** The planes of the chance, gzipped. A migrated run has none until the leader has made them. */
  chance: z.string().optional(),
  /** The JSON of what has been learnt of fixed echo, and what cleaning took from the latest frame. */
  fixedEcho: z.string().optional(),
  removedEcho: removedEchoSchema.optional(),
});
export type Run = z.infer<typeof runSchema>;
export type ObservedRecord = Run['observed'][number];

/** What can be saved from a run that is damaged, or of an unknown version. */
export const remainsSchema = runSchema.pick({
  mode: true,
  observed: true,
  ancestry: true,
  fixedEcho: true,
});

export interface Publication {
  run: Run;
  parts: Map<string, Uint8Array>;
}

export function latestOf(run: Run): ObservedRecord {
  return run.observed.at(-1)!;
}

/** A part is named by the hash of its bytes, so runs share it and damage to it shows. */
export function keyOf(part: Uint8Array): string {
  return hash('sha256', part).slice(0, 20);
}

export function partsOf({ observed, forecast, tracker, chance, fixedEcho }: Run): string[] {
  const ofFrames = [...observed, ...forecast].flatMap(({ field, cells }) => [field, cells]);
  return [...ofFrames, tracker, chance, fixedEcho].filter((key) => key !== undefined);
}

export function jsonOf(part: Uint8Array): unknown {
  return JSON.parse(new TextDecoder().decode(part));
}
