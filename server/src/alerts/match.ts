import {
  contactMinutes,
  KM_PER_DEGREE,
  kmPerDegreeLon,
  RADII_KM,
  type Course,
} from '@storm-alert/domain';
import KDBush from 'kdbush';

import type { TargetPoint } from '../store/targets.ts';

/** Targets are read and indexed this many at a time, so that pushes leave in between. */
export const PAGE_SIZE = 2500;

/** With a metre to spare for rounding. */
const WIDEST_KM = Math.max(...RADII_KM) + 0.001;

/** Calls back for each target and each cell that meets its minimum and will reach its radius. */
export function matchTargets(
  targets: readonly TargetPoint[],
  courses: readonly Course[],
  onMatch: (target: TargetPoint, course: Course, contactMinutes: number) => void,
): void {
  const index = new KDBush(targets.length);
  for (const { lon, lat } of targets) index.add(lon, lat);
  index.finish();
  const lowest = targets.reduce(
    (least, { minIntensity }) => Math.min(least, minIntensity),
    Infinity,
  );

  for (const course of courses) {
    if (course.cell.intensity < lowest) continue;
    const [west, south, east, north] = course.bounds;
    const latMargin = WIDEST_KM / KM_PER_DEGREE;
    const lonMargin = WIDEST_KM / kmPerDegreeLon(north + latMargin);
    for (const at of index.range(
      west - lonMargin,
      south - latMargin,
      east + lonMargin,
      north + latMargin,
    )) {
      const target = targets[at]!;
      if (course.cell.intensity < target.minIntensity) continue;
      const contact = contactMinutes(course, target.lat, target.lon, target.radiusKm);
      if (contact < Infinity) onMatch(target, course, contact);
    }
  }
}
