import type { Point } from '../api/weather.ts';
import { KM_PER_DEGREE, kmPerDegreeLon, offsetByKm, RADIANS_PER_DEGREE } from '../geo/geo.ts';
import { HORIZON_MINUTES, MINUTE_MS, SLOT_MINUTES } from '../time/time.ts';
import { compassPoint, type Target } from './gap.ts';
import { gapToGround } from './ground.ts';
import type { UnobservedAir } from './schema.ts';
import type { Sky } from './sky.ts';

/** With no moving cell to show the wind, air may come from any side at a storm's usual speed. */
const UNKNOWN_DRIFT_KMH = 40;
/** As far as the fastest storms go in an hour. */
export const HOURS_REACH_KM = 100;
/** A cell this far off counts half in the wind at a place. */
const HALF_WEIGHT_KM = 30;

/** The motion of the cells around a point, in km/h east and north. */
function driftAt({ cells }: Sky, point: Point): [number, number] | null {
  const kmEast = kmPerDegreeLon(point.lat);
  const sum = { east: 0, north: 0, weight: 0 };
  for (const { centroidLat, centroidLon, speedKmh, track } of cells) {
    if (speedKmh === 0) continue;
    const x = (centroidLon - point.lon) * kmEast;
    const y = (centroidLat - point.lat) * KM_PER_DEGREE;
    const weight = 1 / (HALF_WEIGHT_KM * HALF_WEIGHT_KM + x * x + y * y);
    const inAnHour = track[track.length - 1]!;
    sum.east += weight * (inAnHour.lon - centroidLon) * kmEast;
    sum.north += weight * (inAnHour.lat - centroidLat) * KM_PER_DEGREE;
    sum.weight += weight;
  }
  return sum.weight > 0 ? [sum.east / sum.weight, sum.north / sum.weight] : null;
}

/** Null if the radar has seen all the air that will cross the radius within the hour. */
export function unobservedAirAt(sky: Sky, target: Target): UnobservedAir | null {
  const { observedMs, unobserved } = sky;
  const { radiusKm } = target;
  const nearest = gapToGround(unobserved, target, radiusKm + HOURS_REACH_KM);
  if (!nearest) return null;
  if (nearest.km <= radiusKm)
    return { fromMs: observedMs, side: nearest.km > 0 ? nearest.side : null };

  const drift = driftAt(sky, target);
  const speedKmh = drift ? Math.hypot(...drift) : UNKNOWN_DRIFT_KMH;
  for (let minutes = SLOT_MINUTES; minutes <= HORIZON_MINUTES; minutes += SLOT_MINUTES) {
    const hours = minutes / 60;
    if (nearest.km > radiusKm + speedKmh * hours) continue;
    const fromMs = observedMs + (minutes - SLOT_MINUTES) * MINUTE_MS;
    if (!drift) return { fromMs, side: nearest.side };
    const upwind = offsetByKm(target, -drift[0] * hours, -drift[1] * hours);
    if (gapToGround(unobserved, upwind, radiusKm))
      return { fromMs, side: compassPoint(Math.atan2(-drift[0], -drift[1]) / RADIANS_PER_DEGREE) };
  }
  return null;
}
