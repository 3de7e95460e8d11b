import { z } from 'zod';

import type { Polygon } from '../api/weather.ts';
import { RADIANS_PER_DEGREE } from '../geo/geo.ts';

/** A step is about 40 m, or a twentieth of a radar pixel. */
export const STEPS_PER_DEGREE = 2500;

const packedRingSchema = z
  .array(z.number())
  .describe(
    'Longitude, latitude, longitude… in steps of 0.0004°, each counted from the point before. The ring closes by itself',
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

/** How far a handle may stand off its side. The curve then strays from the side by about 100 m at most. */
const SWAY_DEGREES = 0.0016;
/** A side gets a point for each such turn, and more if it is long, where a slight corner would show. */
const TURN_RADIANS = 24 * RADIANS_PER_DEGREE;
const BOW_DEGREES = 0.001;
const MOST_PARTS = 6;

/** A side counts by the root of its length: a long one neither bulges nor kinks a short one beside it. */
function leanTowards(from: Ring[number], to: Ring[number]): { x: number; y: number } {
  const x = to[0] - from[0];
  const y = to[1] - from[1];
  const root = Math.sqrt(Math.sqrt(x * x + y * y)) || 1;
  return { x: x / root, y: y / root };
}

/** A smooth curve through a closed ring's points. The server sends so few that corners would show. */
export function curveThrough(ring: Ring): Ring {
  const count = ring.length - 1;
  const directions = ring.map((_, index) => {
    const back = leanTowards(ring[index]!, ring[(index || count) - 1]!);
    const on = leanTowards(ring[index]!, ring[(index % count) + 1]!);
    return Math.atan2(on.y - back.y, on.x - back.x);
  });
  const curve: Ring = [];
  for (let index = 0; index < count; index++) {
    const from = ring[index]!;
    const dx = ring[index + 1]![0] - from[0];
    const dy = ring[index + 1]![1] - from[1];
    const leaving = directions[index]!;
    const arriving = directions[index + 1]!;
    const side = Math.atan2(dy, dx);
    const turn = Math.acos(Math.cos(leaving - side)) + Math.acos(Math.cos(arriving - side));
    const length = Math.sqrt(dx * dx + dy * dy);
    const wanted = turn / TURN_RADIANS + Math.sqrt((turn * length) / BOW_DEGREES);
    const parts = Math.min(MOST_PARTS, Math.round(wanted));
    const outward = Math.min(length / 3, SWAY_DEGREES / Math.abs(Math.sin(leaving - side)));
    const inward = Math.min(length / 3, SWAY_DEGREES / Math.abs(Math.sin(arriving - side)));
    curve.push(from);
    // A cubic Bézier curve, as the side plus the pull of its two handles.
    for (let part = 1; part < parts; part++) {
      const t = part / parts;
      const along = t * t * (3 - 2 * t);
      const out = 3 * outward * t * (1 - t) * (1 - t);
      const back = 3 * inward * t * t * (1 - t);
      curve.push([
        toMetre(from[0] + along * dx + out * Math.cos(leaving) - back * Math.cos(arriving)),
        toMetre(from[1] + along * dy + out * Math.sin(leaving) - back * Math.sin(arriving)),
      ]);
    }
  }
  curve.push(ring[0]!);
  return curve;
}

/** A phone's map is handed its shapes as text, which more digits would only lengthen. */
function toMetre(degrees: number): number {
  return Math.round(degrees * 1e5) / 1e5;
}
