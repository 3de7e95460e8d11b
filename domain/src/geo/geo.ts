import type { Bounds, Point } from '../api/weather.ts';

const EARTH_RADIUS_KM = 6371.0088;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const KM_PER_DEGREE = EARTH_RADIUS_KM * RADIANS_PER_DEGREE;

export function kmPerDegreeLon(lat: number): number {
  return KM_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE);
}

export function haversineKm(a: Point, b: Point): number {
  const halfLat = Math.sin(((b.lat - a.lat) * RADIANS_PER_DEGREE) / 2);
  const halfLon = Math.sin(((b.lon - a.lon) * RADIANS_PER_DEGREE) / 2);
  const cosines = Math.cos(a.lat * RADIANS_PER_DEGREE) * Math.cos(b.lat * RADIANS_PER_DEGREE);
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(halfLat ** 2 + cosines * halfLon ** 2));
}

/** For offsets of up to about 100 km. */
export function offsetByKm(from: Point, eastKm: number, northKm: number): Point {
  const lat = from.lat + northKm / KM_PER_DEGREE;
  return { lat, lon: from.lon + eastKm / kmPerDegreeLon((from.lat + lat) / 2) };
}

export function boundsOf(positions: readonly (readonly [number, number])[]): Bounds {
  return boundsOfRing(positions.flat());
}

/** The same for a flat ring: longitude, latitude, longitude… */
export function boundsOfRing(ring: ArrayLike<number>): Bounds {
  const bounds: Bounds = [Infinity, Infinity, -Infinity, -Infinity];
  for (let i = 0; i < ring.length; i++) {
    const degrees = ring[i]!;
    const axis = i & 1;
    if (degrees < bounds[axis]!) bounds[axis] = degrees;
    if (degrees > bounds[axis + 2]!) bounds[axis + 2] = degrees;
  }
  return bounds;
}
