import type { Intensity } from './intensity.ts';
import { courseOf, distanceKm, type Course } from './reach.ts';
import { HORIZON_MINUTES } from './time.ts';
import { centroidAt } from './track.ts';
import type { Point, StormCell } from './weather.ts';

export interface Ring extends Point {
  radiusKm: number;
}

const BACKGROUND = 0.0015;
const FURTHEST_DEG = 0.8;
const courses = new WeakMap<StormCell, Course>();

function hazardOf(cell: StormCell, { lat, lon, radiusKm }: Ring, level: Intensity): number {
  if (cell.intensity < 2) return 0;
  if (!courses.has(cell)) courses.set(cell, courseOf(cell));
  const course = courses.get(cell)!;
  const [west, south, east, north] = course.bounds;
  if (Math.max(west - lon, lon - east, south - lat, lat - north) > FURTHEST_DEG) return 0;
  let nearness = -Infinity;
  for (let minutes = 0; minutes <= HORIZON_MINUTES; minutes += 10) {
    const at = centroidAt(cell, minutes);
    const gapKm = distanceKm(
      course,
      lat - at.lat + cell.centroidLat,
      lon - at.lon + cell.centroidLon,
    );
    const hours = minutes / 60;
    nearness = Math.max(nearness, -0.26 * hours - (gapKm - radiusKm) / (7.1 + 1.2 * hours));
  }
  const coreKm2 = cell.intensity >= level ? course.coreKm ** 2 : 0;
  return Math.log1p(Math.exp(-2.45 + 0.56 * Math.log1p(coreKm2 / 4) + 3 - level + nearness));
}

/** The chance that this one cell brings a storm of at least the level into the ring within the hour. */
export function cellChance(cell: StormCell, ring: Ring, level: Intensity): number {
  return -Math.expm1(-hazardOf(cell, ring, level));
}

/** The chance, from the latest observed cells, that a storm of at least the level comes into the ring within the hour. */
export function stormChance(cells: readonly StormCell[], ring: Ring, level: Intensity): number {
  return -Math.expm1(-cells.reduce((sum, cell) => sum + hazardOf(cell, ring, level), BACKGROUND));
}
