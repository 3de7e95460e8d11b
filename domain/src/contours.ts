import { z } from 'zod';

import { RADIANS_PER_DEGREE } from './geo.ts';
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

/** A corner is rounded from at most this far along its sides, about 800 m. */
const CORNER_DEGREES = 0.009;
/** The sharpest turn that is left, which does not show at zoom 12. */
const TURN_RADIANS = 11 * RADIANS_PER_DEGREE;

/** Each corner of a closed ring as a short curve. Rings travel with few points, which would show up close. */
export function roundCorners(ring: Ring): Ring {
  const corners = ring.length - 1;
  const curve: Ring = [];
  for (let index = 0; index < corners; index++) {
    const [before, here, after] = [ring[(index || corners) - 1]!, ring[index]!, ring[index + 1]!];
    const [backX, backY] = [before[0] - here[0], before[1] - here[1]];
    const [onX, onY] = [after[0] - here[0], after[1] - here[1]];
    const turn = Math.atan2(Math.abs(backX * onY - backY * onX), -(backX * onX + backY * onY));
    const points = Math.ceil(turn / TURN_RADIANS);
    if (points <= 1) {
      curve.push(here);
      continue;
    }
    const back = Math.min(0.5, CORNER_DEGREES / Math.hypot(backX, backY));
    const on = Math.min(0.5, CORNER_DEGREES / Math.hypot(onX, onY));
    for (let point = 0; point < points; point++) {
      const t = (point + 0.5) / points;
      const [a, b] = [back * (1 - t) ** 2, on * t ** 2];
      curve.push([toMetre(here[0] + a * backX + b * onX), toMetre(here[1] + a * backY + b * onY)]);
    }
  }
  return [...curve, curve[0]!];
}

/** A phone's map is handed its shapes as text, which more digits would only lengthen. */
function toMetre(degrees: number): number {
  return Math.round(degrees * 1e5) / 1e5;
}
