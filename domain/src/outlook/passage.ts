import { KM_PER_DEGREE, kmPerDegreeLon } from '../geo.ts';
import type { Intensity } from '../intensity.ts';
import { contactMinutes, nearestEdge, type Course } from '../reach.ts';
import { HORIZON_MINUTES, MINUTE_MS } from '../time.ts';
import { centroidAt, trackErrorKm } from '../track.ts';
import type { Point, StormCell } from '../weather.ts';
import { compassPoint, type Gap, type Target } from './gap.ts';
import type { RoundTrip, Sky } from './sky.ts';

/** Distances are told in whole km, so a smaller change is none. */
const NOTICEABLE_KM = 1;
const SLOW_KMH = 5;
/** A cell is leaving if it is noticeably further off after this long. */
const LEAVING_MINUTES = 15;

/** `untilMs` is Infinity for an end beyond the forecast's hour. */
export interface Span {
  fromMs: number;
  untilMs: number;
}

/** That a storm of at least the level comes within the radius in the hour. */
export interface Chance {
  value: number;
  level: Intensity;
  radiusKm: number;
}

/** How a cell stands to the place itself, whatever its radius. */
export type Approach =
  /** It covers the place on the radar. */
  | 'overhead'
  /** Its track covers the place. */
  | 'over'
  /** Its track misses by less than a track's usual error. */
  | 'overOrNear'
  /** It comes nearer and goes by. */
  | 'passing'
  /** It is still coming nearer when the hour ends. */
  | 'closing'
  /** It is as near as it will get. */
  | 'abreast'
  | 'leaving'
  | 'still';

/** What one cell does at one target within the hour. */
export interface Passage {
  cell: StormCell;
  approach: Approach;
  /** As observed. */
  gap: Gap;
  closest: Gap;
  closestMs: number;
  /** Whether it is inside the radius on the radar. */
  inside: boolean;
  /** By the rule that raises alerts. */
  inRing: Span | null;
  overPlace: Span | null;
  /** Only for a storm that an outlook names, and only while it is in doubt. */
  chance: Chance | null;
}

/** When the outline is within the radius of the point. A radius of 0 asks when it covers it. */
export function spanWithin(
  { observedMs }: Sky,
  { ahead, back }: RoundTrip,
  { lat, lon }: Point,
  radiusKm: number,
): Span | null {
  const first = contactMinutes(ahead, lat, lon, radiusKm);
  if (first === Infinity) return null;
  const beforeEnd = contactMinutes(back, lat, lon, radiusKm);
  const last = beforeEnd === 0 ? Infinity : Math.max(first, HORIZON_MINUTES - beforeEnd);
  return { fromMs: observedMs + first * MINUTE_MS, untilMs: observedMs + last * MINUTE_MS };
}

function gapAt({ cell, ring }: Course, point: Point, minutes: number): Gap {
  const { km, bearingDeg } = nearestEdge(ring, centroidAt(cell, minutes), point);
  return { km: Math.max(0, km), side: compassPoint(bearingDeg) };
}

/** The minute at which some corner of the outline is nearest to the point. */
function closestMinute({ ring, path }: Course, { lat, lon }: Point): number {
  const kmEast = kmPerDegreeLon(lat);
  let least = Infinity;
  let minute = 0;
  for (let leg = 0; leg < path.length - 3; leg += 3) {
    const legX = (path[leg + 4]! - path[leg + 1]!) * kmEast;
    const legY = (path[leg + 5]! - path[leg + 2]!) * KM_PER_DEGREE;
    const length = legX * legX + legY * legY || 1;
    for (let i = 2; i < ring.length; i += 2) {
      const x = (path[leg + 1]! + ring[i]! - lon) * kmEast;
      const y = (path[leg + 2]! + ring[i + 1]! - lat) * KM_PER_DEGREE;
      const share = Math.max(0, Math.min(1, -(x * legX + y * legY) / length));
      const squared = (x + share * legX) ** 2 + (y + share * legY) ** 2;
      if (squared >= least) continue;
      least = squared;
      minute = path[leg]! + share * (path[leg + 3]! - path[leg]!);
    }
  }
  return minute;
}

export function passageOf(sky: Sky, trip: RoundTrip, target: Target): Passage {
  const { ahead } = trip;
  const { cell } = ahead;
  const inRing = spanWithin(sky, trip, target, target.radiusKm);
  const overPlace = inRing && spanWithin(sky, trip, target, 0);
  const inside = inRing?.fromMs === sky.observedMs;
  const gap = gapAt(ahead, target, 0);
  const minute = overPlace
    ? (overPlace.fromMs - sky.observedMs) / MINUTE_MS
    : closestMinute(ahead, target);
  const closest = overPlace ? { km: 0, side: gap.side } : gapAt(ahead, target, minute);

  let approach: Approach;
  if (overPlace) approach = minute === 0 ? 'overhead' : 'over';
  else if (closest.km < gap.km - NOTICEABLE_KM || (inRing && !inside)) {
    if (minute === HORIZON_MINUTES) approach = 'closing';
    else approach = closest.km < trackErrorKm(minute) ? 'overOrNear' : 'passing';
  } else if (cell.speedKmh < SLOW_KMH) approach = 'still';
  else {
    const laterKm = gapAt(ahead, target, LEAVING_MINUTES).km;
    approach = laterKm > gap.km + NOTICEABLE_KM ? 'leaving' : 'abreast';
  }
  const closestMs = sky.observedMs + minute * MINUTE_MS;
  return { cell, approach, gap, closest, closestMs, inside, inRing, overPlace, chance: null };
}

/** Whether someone at the place should expect to be under it. */
export function mayHit({ approach }: Passage): boolean {
  return approach === 'overhead' || approach === 'over' || approach === 'overOrNear';
}
