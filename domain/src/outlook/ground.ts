import { isInside } from '../coverage.ts';
import { boundsOf, KM_PER_DEGREE, kmPerDegreeLon } from '../geo.ts';
import { nearestEdge } from '../reach.ts';
import type { Bounds, Point, Polygon } from '../weather.ts';
import { compassPoint, type Gap } from './gap.ts';

const ORIGIN = { lat: 0, lon: 0 };

/** Patches of ground, such as what the radar does not see, prepared for distance questions. */
export type Ground = readonly { polygon: Polygon; bounds: Bounds; rings: Float64Array[] }[];

export function groundOf(polygons: readonly Polygon[]): Ground {
  return polygons.map((polygon) => ({
    polygon,
    bounds: boundsOf(polygon.coordinates[0]!),
    rings: polygon.coordinates.map((ring) => Float64Array.from(ring.flat())),
  }));
}

/** A quick test that is never wrong when it says no. */
export function mayBeWithin(bounds: Bounds, { lat, lon }: Point, km: number): boolean {
  return (
    Math.max(bounds[1] - lat, lat - bounds[3]) * KM_PER_DEGREE <= km &&
    Math.max(bounds[0] - lon, lon - bounds[2]) * kmPerDegreeLon(lat) <= km
  );
}

/** The way to the nearest patch, 0 km on one. Null if there is none within the distance. */
export function gapToGround(ground: Ground, point: Point, withinKm: number): Gap | null {
  let gap: Gap | null = null;
  for (const { polygon, bounds, rings } of ground) {
    if (!mayBeWithin(bounds, point, withinKm)) continue;
    if (isInside(polygon, point)) return { km: 0, side: 'n' };
    for (const ring of rings) {
      const { km, bearingDeg } = nearestEdge(ring, ORIGIN, point);
      if (Math.abs(km) <= (gap?.km ?? withinKm))
        gap = { km: Math.abs(km), side: compassPoint(bearingDeg) };
    }
  }
  return gap;
}
