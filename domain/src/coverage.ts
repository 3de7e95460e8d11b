import pointInPolygon from 'point-in-polygon-hao';

import outline from './data/coverage.json';
import { boundsOf } from './geo.ts';
import type { Bounds, Point, Polygon } from './weather.ts';

export const COVERAGE = outline as Polygon;
export const COVERAGE_BOUNDS: Bounds = boundsOf(COVERAGE.coordinates.flat());

export const OUTSIDE_COVERAGE = { code: 'outside_coverage', message: 'Outside radar coverage' };

export function isInCoverage({ lat, lon }: Point): boolean {
  return pointInPolygon([lon, lat], COVERAGE.coordinates) !== false;
}
