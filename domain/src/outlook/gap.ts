import type { Point } from '../api/weather.ts';

/** A saved place or a current position, with its radius. */
export interface Target extends Point {
  radiusKm: number;
}

export const COMPASS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;
export type CompassPoint = (typeof COMPASS)[number];

export function compassPoint(bearingDeg: number): CompassPoint {
  return COMPASS.at(Math.round(bearingDeg / 45) % COMPASS.length)!;
}

/** How far something is from a place, and on which side of it. */
export interface Gap {
  km: number;
  side: CompassPoint;
}
