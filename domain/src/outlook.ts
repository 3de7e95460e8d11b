import type { Intensity } from './intensity.ts';
import { contactMinutes, contactTimeMs, distanceKm, type Course } from './reach.ts';
import type { Point, StormCell } from './weather.ts';

export interface Target extends Point {
  radiusKm: number;
}

export interface Threat {
  cell: StormCell;
  /** Covering the target, inside its radius, or due inside it within the hour. */
  kind: 'overhead' | 'near' | 'approaching';
  distanceKm: number;
  contactMs: number;
}

/** What one cell means for one target, by the rule that the alerts use. */
export function threatOf(course: Course, { lat, lon, radiusKm }: Target): Threat | null {
  const contact = contactMinutes(course, lat, lon, radiusKm);
  if (contact === Infinity) return null;
  const distance = distanceKm(course, lat, lon);
  return {
    cell: course.cell,
    kind: contact > 0 ? 'approaching' : distance > 0 ? 'near' : 'overhead',
    distanceKm: distance,
    contactMs: contactTimeMs(course.cell, contact),
  };
}

/** The soonest threat that would raise an alert or, failing that, the strongest weaker one. */
export function mainThreat(
  courses: readonly Course[],
  target: Target,
  minIntensity: Intensity,
): Threat | null {
  const rank = (threat: Threat): number => Math.min(threat.cell.intensity, minIntensity);
  const threats = courses.flatMap((course) => threatOf(course, target) ?? []);
  threats.sort(
    (a, b) =>
      rank(b) - rank(a) ||
      a.contactMs - b.contactMs ||
      b.cell.intensity - a.cell.intensity ||
      a.distanceKm - b.distanceKm,
  );
  return threats[0] ?? null;
}
