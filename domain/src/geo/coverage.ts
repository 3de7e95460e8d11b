import pointInPolygon from 'point-in-polygon-hao';

import type { Bounds, Point, Polygon } from '../api/weather.ts';
import outline from '../data/coverage.json';
import { boundsOf } from './geo.ts';

export const COVERAGE = outline as Polygon;
export const COVERAGE_BOUNDS: Bounds = boundsOf(COVERAGE.coordinates.flat());

export const OUTSIDE_COVERAGE = { code: 'outside_coverage', message: 'Outside radar coverage' };

export function isInside(polygon: Polygon, { lat, lon }: Point): boolean {
  return pointInPolygon([lon, lat], polygon.coordinates) !== false;
}

export function isInCoverage(point: Point): boolean {
  return isInside(COVERAGE, point);
}
