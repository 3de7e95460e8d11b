import type { Bounds, Point, Polygon } from '../api/weather.ts';
import { nearestEdge } from '../cells/reach.ts';
import { boundsOfRing, KM_PER_DEGREE, kmPerDegreeLon } from '../geo/geo.ts';
import { STEPS_PER_DEGREE, type PackedArea } from '../radar/contours.ts';
import { compassPoint, type Gap } from './gap.ts';

const ORIGIN = { lat: 0, lon: 0 };

/** An outer ring and its holes, each closed and flat: longitude, latitude, longitude… */
interface Patch {
  rings: Float64Array[];
  bounds: Bounds;
}

/** Patches of ground, such as what the radar does not see, prepared for distance questions. */
export type Ground = readonly Patch[];

const patchOf = (rings: Float64Array[]): Patch => ({ rings, bounds: boundsOfRing(rings[0]!) });

export function groundOf(polygons: readonly Polygon[]): Ground {
  return polygons.map(({ coordinates }) =>
    patchOf(coordinates.map((ring) => new Float64Array(ring.flat()))),
  );
}

function flatRing(packed: readonly number[]): Float64Array {
  const ring = new Float64Array(packed.length + 2);
  for (let i = 0; i < packed.length; i++)
    ring[i] = packed[i]! / STEPS_PER_DEGREE + (i < 2 ? 0 : ring[i - 2]!);
  return ring.copyWithin(packed.length, 0, 2);
}

export function groundOfContour(area: PackedArea): Ground {
  return area.map((rings) => patchOf(rings.map(flatRing)));
}

/** The area inside a patch's outer ring. */
export function patchKm2({ rings, bounds }: Patch): number {
  const ring = rings[0]!;
  let twice = 0;
  for (let i = 2; i < ring.length; i += 2)
    twice += (ring[i]! - ring[i - 2]!) * (ring[i + 1]! + ring[i - 1]!);
  return Math.abs(twice / 2) * KM_PER_DEGREE * kmPerDegreeLon(bounds[1]);
}

/** A quick test that is never wrong when it says no. */
export function mayBeWithin(bounds: Bounds, { lat, lon }: Point, km: number): boolean {
  const north = km / KM_PER_DEGREE;
  // Up to 60° north, a degree of longitude is at least half as long as one of latitude.
  const east = 2 * north;
  return (
    lat + north >= bounds[1] &&
    lat - north <= bounds[3] &&
    lon + east >= bounds[0] &&
    lon - east <= bounds[2]
  );
}

/** The way to the nearest patch, 0 km on one. Null if there is none within the distance. */
export function gapToGround(ground: Ground, point: Point, withinKm: number): Gap | null {
  let gap: Gap | null = null;
  for (const { bounds, rings } of ground) {
    if (!mayBeWithin(bounds, point, withinKm)) continue;
    let inside = false;
    for (const ring of rings) {
      const { km, bearingDeg } = nearestEdge(ring, ORIGIN, point);
      if (km < 0) inside = !inside;
      if (Math.abs(km) <= (gap?.km ?? withinKm))
        gap = { km: Math.abs(km), side: compassPoint(bearingDeg) };
    }
    if (inside) return { km: 0, side: 'n' };
  }
  return gap;
}
