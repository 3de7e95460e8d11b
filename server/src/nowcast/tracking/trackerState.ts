import { INTENSITIES } from '@storm-alert/domain';
import { z } from 'zod';

import { ancestorSchema } from '../ancestry.ts';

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
  /** Where it was last seen, and its velocity then in pixels a minute. */
  pixels: z.array(z.number()),
  col: z.number(),
  row: z.number(),
  east: z.number(),
  south: z.number(),
  ancestors: z.array(ancestorSchema),
});
export type Tracked = z.infer<typeof trackedSchema>;

const trackerStateSchema = z.object({ version: z.literal(2), cells: z.array(trackedSchema) });
export type TrackerState = z.infer<typeof trackerStateSchema>;

const fromVersion1 = z
  .object({
    version: z.literal(1),
    cells: z.array(
      trackedSchema.omit({ sightings: true }).extend({ looks: trackedSchema.shape.sightings }),
    ),
  })
  .transform(({ cells }): TrackerState => ({
    version: 2,
    cells: cells.map(({ looks, ...cell }) => ({ ...cell, sightings: looks })),
  }));

/** Stored with each run, so that ids survive a restart. Each released version migrates to today's. */
export const storedTrackerSchema = z.union([trackerStateSchema, fromVersion1]);
