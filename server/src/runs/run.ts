import { hash } from 'node:crypto';

import { feedModeSchema, polygonSchema } from '@storm-alert/domain';
import { z } from 'zod';

import { ancestrySchema } from '../nowcast/ancestry.ts';

/** A frame's parts, each named by its key. */
export const frameRecordSchema = z.object({
  timeMs: z.number(),
  /** The PNG of the tile that holds the whole frame. */
  tile: z.string(),
  /** Its field, deflated. */
  field: z.string(),
  /** The JSON of its cells. Only an observed frame has them. */
  cells: z.string().optional(),
});
export type FrameRecord = z.infer<typeof frameRecordSchema>;

/** One observation with its past hour and its forecast. A new shape needs a new version. */
export const runSchema = z.object({
  /** Release 0.1 stored this shape without its number. */
  version: z.literal(1).default(1),
  mode: feedModeSchema,
  /** Oldest first. */
  observed: z.array(frameRecordSchema.required()).min(1),
  forecast: z.array(frameRecordSchema),
  unobserved: z.array(polygonSchema),
  ancestry: ancestrySchema,
  /** The JSON of the tracker's state. */
  tracker: z.string(),
});
export type Run = z.infer<typeof runSchema>;
export type ObservedRecord = Run['observed'][number];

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

export function framePartsOf({ observed, forecast }: Run): string[] {
  return [...observed, ...forecast].flatMap(({ tile, field, cells }) =>
    cells ? [tile, field, cells] : [tile, field],
  );
}

export function partsOf(run: Run): string[] {
  return [run.tracker, ...framePartsOf(run)];
}

export function jsonOf(part: Uint8Array): unknown {
  return JSON.parse(new TextDecoder().decode(part));
}
