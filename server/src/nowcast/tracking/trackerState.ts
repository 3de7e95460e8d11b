import { INTENSITIES, MINUTE_MS } from '@storm-alert/domain';
import { z } from 'zod';

import { ancestorSchema } from '../ancestry.ts';
import { NODE_COUNT, type Motion } from '../motion/motionField.ts';

/** Motion and cells are carried across an outage of an hour, even at 10-minute steps. */
export const LONGEST_OUTAGE_MS = 70 * MINUTE_MS;

const sightingSchema = z.object({
  timeMs: z.number(),
  maxDbz: z.number(),
  areaKm2: z.number(),
  level: z.literal(INTENSITIES),
});
export type Sighting = z.infer<typeof sightingSchema>;

const trackedSchema = z.object({
  id: z.string(),
  /** Its last few measurements, oldest first. */
  sightings: z.array(sightingSchema).min(1),
  /** Where it was last seen. */
  pixels: z.array(z.number()),
  col: z.number(),
  row: z.number(),
  ancestors: z.array(ancestorSchema),
});
export type Tracked = z.infer<typeof trackedSchema>;

const speedsSchema = z.array(z.number()).length(NODE_COUNT);

const trackerStateSchema = z.object({
  /** Version 2 had a velocity for each cell in place of `motion`. */
  version: z.literal([2, 3]),
  cells: z.array(trackedSchema),
  /** The last motion that was measured. */
  motion: z.object({ timeMs: z.number(), east: speedsSchema, south: speedsSchema }).optional(),
});
export type TrackerState = z.infer<typeof trackerStateSchema>;

const version1Cell = trackedSchema
  .omit({ sightings: true })
  .extend({ looks: trackedSchema.shape.sightings })
  .transform(({ looks, ...cell }): Tracked => ({ ...cell, sightings: looks }));

const fromVersion1 = z
  .object({ version: z.literal(1), cells: z.array(version1Cell) })
  .transform(({ cells }): TrackerState => ({ version: 3, cells }));

/** Stored with each run, so that ids survive a restart. Each released version migrates to today's. */
export const storedTrackerSchema = z.union([trackerStateSchema, fromVersion1]);

export function motionRecord({ east, south }: Motion, timeMs: number): TrackerState['motion'] {
  const rounded = (speed: number): number => Math.round(speed * 1000) / 1000;
  return { timeMs, east: Array.from(east, rounded), south: Array.from(south, rounded) };
}

/** The last motion that was measured, unless it is too old to hold at this time. */
export function lastKnownMotion(tracker: TrackerState | null, timeMs: number): Motion | undefined {
  const last = tracker?.motion;
  return last && timeMs - last.timeMs <= LONGEST_OUTAGE_MS
    ? { east: Float32Array.from(last.east), south: Float32Array.from(last.south) }
    : undefined;
}
