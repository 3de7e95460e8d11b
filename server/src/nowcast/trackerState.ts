import { INTENSITIES } from '@storm-alert/domain';
import { z } from 'zod';

const lookSchema = z.object({
  timeMs: z.number(),
  maxDbz: z.number(),
  areaKm2: z.number(),
  level: z.literal(INTENSITIES),
});
export type Look = z.infer<typeof lookSchema>;

const trackedSchema = z.object({
  id: z.string(),
  /** Its last few measurements, oldest first. */
  looks: z.array(lookSchema).min(1),
  /** Where it was last seen, and its velocity then in pixels a minute. */
  pixels: z.array(z.number()),
  col: z.number(),
  row: z.number(),
  east: z.number(),
  south: z.number(),
  ancestors: z.array(z.object({ cellId: z.string(), untilMs: z.number() })),
});
export type Tracked = z.infer<typeof trackedSchema>;

/** Stored with each run, so that ids survive a restart. A new shape needs a new version. */
export const trackerStateSchema = z.object({
  version: z.literal(1),
  cells: z.array(trackedSchema),
});
export type TrackerState = z.infer<typeof trackerStateSchema>;
