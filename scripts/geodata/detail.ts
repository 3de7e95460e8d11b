import * as turf from '@turf/turf';
import type { Position } from 'geojson';

export type Box = [west: number, south: number, east: number, north: number];

/** What a portrait phone shows at zoom 5. */
export const EXTENT: Box = [1, 38, 15, 51];
/** The coverage and its surroundings, where the map is drawn in detail. */
export const NEAR: Box = [5.2, 42.8, 11, 46.8];

const NEAR_TOLERANCE_DEGREES = 0.0004;
const FAR_TOLERANCE_DEGREES = 0.008;

export function isWithin([west, south, east, north]: Box, [lon, lat]: Position): boolean {
  return lon! >= west && lon! <= east && lat! >= south && lat! <= north;
}

/** Splits a line where its segments change class. Neighbouring runs share their end point. */
export function runsOf<Class>(
  line: Position[],
  classify: (from: Position, to: Position) => Class,
): { value: Class; line: Position[] }[] {
  const runs: { value: Class; line: Position[] }[] = [];
  line.slice(1).forEach((to, index) => {
    const from = line[index]!;
    const value = classify(from, to);
    const last = runs.at(-1);
    if (last && last.value === value) last.line.push(to);
    else runs.push({ value, line: [from, to] });
  });
  return runs;
}

/** Keeps a line or a ring fine near the coverage and coarse far from it, with no seam between. */
export function generalise(line: Position[]): Position[] {
  return runsOf(line, (from) => isWithin(NEAR, from))
    .flatMap(({ value: isNear, line: run }, index) => {
      const tolerance = isNear ? NEAR_TOLERANCE_DEGREES : FAR_TOLERANCE_DEGREES;
      const { coordinates } = turf.simplify(turf.lineString(run).geometry, { tolerance });
      return coordinates.slice(index === 0 ? 0 : 1);
    })
    .map((position) =>
      position.map((value) => turf.round(value, isWithin(NEAR, position) ? 4 : 3)),
    );
}
