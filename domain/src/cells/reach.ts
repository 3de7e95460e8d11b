import type { Bounds, Point, StormCell } from '../api/weather.ts';
import {
  boundsOf,
  boundsOfRing,
  haversineKm,
  KM_PER_DEGREE,
  kmPerDegreeLon,
  RADIANS_PER_DEGREE,
} from '../geo/geo.ts';
import { MINUTE_MS, TRACK_MINUTES } from '../time/time.ts';
import { waypointsOf, type Waypoint } from './track.ts';

/** A degree of longitude is up to this much longer at one end of a track than at the other. */
const SCALE_SLACK = 1.05;
const ROUNDING_DEG = 1.01e-4;

/** A cell's outline and track, prepared once by `courseOf` so that many places can be tested fast. */
export interface Course {
  cell: StormCell;
  /** The outline as degrees east and north of the centroid, closed. A hole counts as inside. */
  ring: Float64Array;
  /** No part of the outline is further from the centroid. */
  extentKm: number;
  /** All ground this near the centroid is inside the outline. */
  coreKm: number;
  /** Each waypoint as minutes, lon, lat. */
  path: Float64Array;
  /** All the ground that the outline passes over within the hour. */
  bounds: Bounds;
}

/** A straight track needs only its two ends, which makes one leg to test instead of four. */
function turningPoints(waypoints: Waypoint[]): Waypoint[] {
  const [first, last] = [waypoints[0]!, waypoints.at(-1)!];
  const straight = waypoints.every((point) =>
    (['lat', 'lon'] as const).every(
      (axis) =>
        Math.abs(
          first[axis] + ((last[axis] - first[axis]) * point.minutes) / last.minutes - point[axis],
        ) <= ROUNDING_DEG,
    ),
  );
  return straight ? [first, last] : waypoints;
}

const courses = new WeakMap<StormCell, Course>();

export function courseOf(cell: StormCell): Course {
  return courses.get(cell) ?? courses.set(cell, newCourse(cell)).get(cell)!;
}

function newCourse(cell: StormCell): Course {
  const outline = cell.polygon.coordinates[0]!;
  const kmEast = kmPerDegreeLon(cell.centroidLat);
  const ring = new Float64Array(2 * outline.length);
  let furthest = 0;
  for (let i = 0; i < outline.length; i++) {
    const east = (ring[2 * i] = outline[i]![0] - cell.centroidLon) * kmEast;
    const north = (ring[2 * i + 1] = outline[i]![1] - cell.centroidLat) * KM_PER_DEGREE;
    furthest = Math.max(furthest, east * east + north * north);
  }
  const waypoints = turningPoints(waypointsOf(cell));
  const centres = boundsOf(waypoints.map(({ lon, lat }) => [lon, lat]));
  return {
    cell,
    ring,
    coreKm: Math.max(0, -signedGapKm(ring, kmEast, 0, 0)) / SCALE_SLACK,
    extentKm: SCALE_SLACK * Math.sqrt(furthest),
    path: Float64Array.from(waypoints.flatMap(({ minutes, lon, lat }) => [minutes, lon, lat])),
    bounds: boundsOfRing(ring).map((side, index) => side + centres[index]!) as Bounds,
  };
}

/** The nearest point that `signedGapKm` last found, in km east and north. Reused, to save allocations. */
const nearest = new Float64Array(2);

/** The distance from the origin to the ring centred at (x, y) km; negative if it is inside. */
function signedGapKm(ring: Float64Array, kmEast: number, x: number, y: number): number {
  let inside = false;
  let least = Infinity;
  let bx = x + ring[0]! * kmEast;
  let by = y + ring[1]! * KM_PER_DEGREE;
  for (let i = 2; i < ring.length; i += 2) {
    const ax = bx;
    const ay = by;
    bx = x + ring[i]! * kmEast;
    by = y + ring[i + 1]! * KM_PER_DEGREE;
    const ex = bx - ax;
    const ey = by - ay;
    if (ay > 0 !== by > 0 && ax - (ay * ex) / ey > 0) inside = !inside;
    const along = -(ax * ex + ay * ey);
    const length = ex * ex + ey * ey;
    // The nearest point is b, which the next edge tests as its a.
    if (along > length) continue;
    const share = along > 0 ? along / length : 0;
    const px = ax + share * ex;
    const py = ay + share * ey;
    if (px * px + py * py < least) {
      least = px * px + py * py;
      nearest[0] = px;
      nearest[1] = py;
    }
  }
  return inside ? -Math.sqrt(least) : Math.sqrt(least);
}

/** The nearest point of a closed ring, given as degrees from `origin`. The km are negative inside. */
export function nearestEdge(
  ring: Float64Array,
  origin: Point,
  { lat, lon }: Point,
): { km: number; bearingDeg: number } {
  const kmEast = kmPerDegreeLon(lat);
  const km = signedGapKm(
    ring,
    kmEast,
    (origin.lon - lon) * kmEast,
    (origin.lat - lat) * KM_PER_DEGREE,
  );
  return { km, bearingDeg: Math.atan2(nearest[0]!, nearest[1]!) / RADIANS_PER_DEGREE };
}

/** Haversine distance from a point to the outline as it is now; 0 inside. */
export function distanceKm({ ring, path }: Course, lat: number, lon: number): number {
  const kmEast = kmPerDegreeLon(lat);
  if (signedGapKm(ring, kmEast, (path[1]! - lon) * kmEast, (path[2]! - lat) * KM_PER_DEGREE) <= 0)
    return 0;
  return haversineKm(
    { lat, lon },
    { lat: lat + nearest[1]! / KM_PER_DEGREE, lon: lon + nearest[0]! / kmEast },
  );
}

/**
 * Minutes after the cell's frame at which its outline, swept along the whole track, first comes
 * within the radius of a point: 0 if it is there already, Infinity if not within the hour. It works
 * in the plane that touches the earth at the point, which is within 15 m of haversine at 20 km.
 */
export function contactMinutes(course: Course, lat: number, lon: number, radiusKm: number): number {
  const { ring, path } = course;
  const kmEast = kmPerDegreeLon(lat);
  const reachKm = radiusKm + course.extentKm;
  let x = (path[1]! - lon) * kmEast;
  let y = (path[2]! - lat) * KM_PER_DEGREE;
  const awayKm = Math.sqrt(x * x + y * y);
  if (course.coreKm > 0 && awayKm <= radiusKm + course.coreKm) return 0;
  if (awayKm <= reachKm && signedGapKm(ring, kmEast, x, y) <= radiusKm) return 0;

  for (let leg = 3; leg < path.length; leg += 3) {
    const fromX = x;
    const fromY = y;
    x = (path[leg + 1]! - lon) * kmEast;
    y = (path[leg + 2]! - lat) * KM_PER_DEGREE;
    const legKm = Math.sqrt((x - fromX) * (x - fromX) + (y - fromY) * (y - fromY));
    if (legKm === 0) continue;
    const unitX = (x - fromX) / legKm;
    const unitY = (y - fromY) / legKm;
    // Rotate, so that the cell travels along +x and the place stays at the origin.
    const along = fromX * unitX + fromY * unitY;
    const across = fromY * unitX - fromX * unitY;
    const gap = along > 0 ? along : Math.min(0, along + legKm);
    if (gap * gap + across * across > reachKm * reachKm) continue;

    let travelKm = Infinity;
    let bx = NaN;
    let by = NaN;
    for (let i = 0; i < ring.length; i += 2) {
      const ax = bx;
      const ay = by;
      const east = ring[i]! * kmEast;
      const north = ring[i + 1]! * KM_PER_DEGREE;
      bx = along + east * unitX + north * unitY;
      by = across + north * unitX - east * unitY;
      // Skip an edge whose bounding box is still outside the radius after the shortest travel found.
      const aside =
        ay > 0 && by > 0 ? (ay < by ? ay : by) : ay < 0 && by < 0 ? (ay > by ? ay : by) : 0;
      const behind = -(ax > bx ? ax : bx) - travelKm;
      const hopeless = aside * aside + (behind > 0 ? behind * behind : 0) > radiusKm * radiusKm;
      if (i > 0 && !hopeless)
        travelKm = Math.min(travelKm, travelToTouchKm(ax, ay, bx, by, radiusKm));
    }
    if (travelKm <= legKm)
      return path[leg - 3]! + (travelKm / legKm) * (path[leg]! - path[leg - 3]!);
  }
  return Infinity;
}

/**
 * How far the edge a–b travels along +x before it touches the circle around the origin. It touches
 * with its vertex a, or where it is tangent; b is the next edge's a.
 */
function travelToTouchKm(ax: number, ay: number, bx: number, by: number, radiusKm: number): number {
  let travel = Infinity;
  if (Math.abs(ay) <= radiusKm && ax < 0) travel = -ax - Math.sqrt(radiusKm * radiusKm - ay * ay);
  const ex = bx - ax;
  const ey = by - ay;
  if (ey !== 0) {
    const scale = (Math.sign(ey) * radiusKm) / Math.sqrt(ex * ex + ey * ey);
    const share = (ex * scale - ay) / ey;
    const x = ax + share * ex;
    if (share >= 0 && share <= 1 && x < 0) travel = Math.min(travel, -ey * scale - x);
  }
  return Math.max(0, travel);
}

/** The spec's coarse ETA: 0, or the first track time at or after first contact. */
export function etaMinutesOf(contact: number): number {
  return contact === 0 ? 0 : (TRACK_MINUTES.find((minutes) => minutes >= contact) ?? Infinity);
}

/** First contact as the clock time that every screen and notification shows; rounded down, so never late. */
export function contactTimeMs(cell: StormCell, contact: number): number {
  return Date.parse(cell.frameTime) + Math.floor(contact) * MINUTE_MS;
}
