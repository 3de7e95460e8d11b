import { z } from 'zod';

import type { Polygon } from './weather.ts';

/** About 10 m, or half a screen pixel at zoom 12. */
const STEPS_PER_DEGREE = 1e4;

const packedRingSchema = z
  .array(z.number())
  .describe(
    'Longitude, latitude, longitude… in 0.0001°, each counted from the point before. The ring closes by itself',
  );
const areaSchema = z
  .array(z.array(packedRingSchema))
  .describe('Polygons: an outer ring, then its holes');
export type PackedArea = z.infer<typeof areaSchema>;

/** The sharp-edged part of a frame, which is drawn over its picture of the rain. */
export const contoursSchema = z.object({
  levels: z
    .array(areaSchema)
    .describe('The ground at intensity 1 or more, then 2, 3 and 4. Draw them in this order'),
  unobserved: areaSchema,
  rain: areaSchema.describe('Coarse outlines of the ground with 20 dBZ or more. Not for drawing'),
});
export type Contours = z.infer<typeof contoursSchema>;

type Ring = Polygon['coordinates'][number];

/** Takes a ring without its closing point. Small differences compress to a third of degrees. */
export function packRing(ring: Ring): number[] {
  const steps = ring.flat().map((degrees) => Math.round(degrees * STEPS_PER_DEGREE));
  return steps.map((step, index) => step - (steps[index - 2] ?? 0));
}

function unpackRing(packed: readonly number[]): Ring {
  const ring: Ring = [];
  for (let index = 0, lon = 0, lat = 0; index < packed.length; index += 2) {
    lon += packed[index]!;
    lat += packed[index + 1]!;
    ring.push([lon / STEPS_PER_DEGREE, lat / STEPS_PER_DEGREE]);
  }
  ring.push(ring[0]!);
  return ring;
}

/** The coordinates of a GeoJSON MultiPolygon. */
export function unpackArea(area: PackedArea): Ring[][] {
  return area.map((rings) => rings.map(unpackRing));
}
