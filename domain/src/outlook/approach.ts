import type { Point } from '../api/weather.ts';
import { contactMinutes, nearestEdge, type Course } from '../cells/reach.ts';
import { centroidAt } from '../cells/track.ts';
import { MINUTE_MS } from '../time/time.ts';
import { compassPoint, type Gap, type Target } from './gap.ts';
import { mayBeWithin } from './ground.ts';
import type { Approach } from './schema.ts';
import type { Sky } from './sky.ts';

/** Distances are told in whole km, so a smaller change is none. */
const NOTICEABLE_KM = 1;
const SLOW_KMH = 5;
/** A cell is leaving if it is noticeably further off after this long. */
const LEAVING_MINUTES = 15;

/** When the outline first comes within the radius, by the rule that raises alerts. */
export function contactMsOf(
  sky: Pick<Sky, 'observedMs'>,
  course: Course,
  target: Target,
): number | undefined {
  if (!mayBeWithin(course.bounds, target, target.radiusKm)) return undefined;
  const minutes = contactMinutes(course, target.lat, target.lon, target.radiusKm);
  return minutes < Infinity ? sky.observedMs + Math.floor(minutes) * MINUTE_MS : undefined;
}

export function gapToCell({ cell, ring }: Course, point: Point, minutes = 0): Gap {
  const { km, bearingDeg } = nearestEdge(ring, centroidAt(cell, minutes), point);
  return { km: Math.max(0, Math.ceil(10 * km) / 10), side: compassPoint(bearingDeg) };
}

function motionOf(course: Course, target: Target, km: number): Approach['motion'] {
  const { motionUnknown, speedKmh } = course.cell;
  if (motionUnknown) return 'unknown';
  if (speedKmh < SLOW_KMH) return 'still';
  const nearerKm = Math.max(0, km - NOTICEABLE_KM);
  if (contactMinutes(course, target.lat, target.lon, nearerKm) < Infinity) return 'approaching';
  return gapToCell(course, target, LEAVING_MINUTES).km > km + NOTICEABLE_KM ? 'leaving' : 'passing';
}

export function approachOf(sky: Sky, course: Course, target: Target): Approach {
  const { km, side } = gapToCell(course, target);
  const contactMs = contactMsOf(sky, course, target);
  const entering = contactMs !== undefined && km > target.radiusKm;
  const motion = entering ? 'approaching' : motionOf(course, target, km);
  return { cellId: course.cell.id, km, side, motion, contactMs };
}
