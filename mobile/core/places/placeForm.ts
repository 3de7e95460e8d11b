import { isInCoverage, placeBodySchema, pointSchema } from '@storm-alert/domain';
import type { z } from 'zod';

/** The server's own rules. The point's messages are keys of `form.pointError`. */
export const placeFormSchema = placeBodySchema
  .pick({ name: true, radiusKm: true, alertsOn: true })
  .extend({
    point: pointSchema
      .nullable()
      .refine((point) => point !== null, 'missing')
      .refine((point) => point === null || isInCoverage(point), 'outside'),
  });

export type PlaceDraft = z.input<typeof placeFormSchema>;
export type PointError = 'missing' | 'outside';

/** The point in a route's parameters, if they hold one. */
export function pointFromParams(lat?: string, lon?: string): PlaceDraft['point'] {
  if (!lat || !lon) return null;
  return pointSchema.safeParse({ lat: Number(lat), lon: Number(lon) }).data ?? null;
}
