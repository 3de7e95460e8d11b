import { boundsOf, haversineKm, KM_PER_DEGREE, kmPerDegreeLon } from './geo.ts';
import { MINUTE_MS, TRACK_MINUTES } from './time.ts';
import { waypointsOf } from './track.ts';
import type { Bounds, StormCell } from './weather.ts';

/** A cell laid out for many distance questions. Build it once with `sweepOf`. */
export interface Sweep {
  cell: StormCell;
  /** Each edge of the outline as lon, lat, lon, lat. */
  edges: Float64Array;
  /** The outline's box now. */
  bounds: Bounds;
  /** Each waypoint as minutes, degrees moved east, degrees moved north. */
  shifts: Float64Array;
}

export function sweepOf(cell: StormCell): Sweep {
  const rings = cell.polygon.coordinates;
  return {
    cell,
    edges: Float64Array.from(
      rings.flatMap((ring) => ring.slice(1).flatMap((to, i) => [...ring[i]!, ...to])),
    ),
    bounds: boundsOf(rings.flat()),
    shifts: Float64Array.from(
      waypointsOf(cell).flatMap(({ minutes, lat, lon }) => [
        minutes,
        lon - cell.centroidLon,
        lat - cell.centroidLat,
      ]),
    ),
  };
}

/** Haversine distance from a point to the outline as it is now; 0 inside. */
export function distanceKm({ edges }: Sweep, lat: number, lon: number): number {
  const squeeze = kmPerDegreeLon(lat) / KM_PER_DEGREE;
  let inside = false;
  let [best, bestX, bestY] = [Infinity, 0, 0];
  for (let i = 0; i < edges.length; i += 4) {
    const ax = (edges[i]! - lon) * squeeze;
    const ay = edges[i + 1]! - lat;
    const ex = (edges[i + 2]! - lon) * squeeze - ax;
    const by = edges[i + 3]! - lat;
    const ey = by - ay;
    if (ay > 0 !== by > 0 && ax - (ay * ex) / ey > 0) inside = !inside;
    const share = Math.max(0, Math.min(1, -(ax * ex + ay * ey) / (ex * ex + ey * ey) || 0));
    const x = ax + share * ex;
    const y = ay + share * ey;
    if (x * x + y * y < best) {
      best = x * x + y * y;
      bestX = x;
      bestY = y;
    }
  }
  return inside ? 0 : haversineKm({ lat, lon }, { lat: lat + bestY, lon: lon + bestX / squeeze });
}

/**
 * Minutes after the cell's frame at which its outline, swept along the whole track, first comes
 * within the radius of a point: 0 if it is there already, Infinity if not within the hour.
 */
export function contactMinutes(sweep: Sweep, lat: number, lon: number, radiusKm: number): number {
  if (distanceKm(sweep, lat, lon) <= radiusKm) return 0;
  const { edges, shifts } = sweep;
  const kmEast = kmPerDegreeLon(lat);
  for (let leg = 0; leg + 3 < shifts.length; leg += 3) {
    const moveX = (shifts[leg + 4]! - shifts[leg + 1]!) * kmEast;
    const moveY = (shifts[leg + 5]! - shifts[leg + 2]!) * KM_PER_DEGREE;
    const legKm = Math.sqrt(moveX * moveX + moveY * moveY);
    if (legKm === 0) continue;
    const [unitX, unitY] = [moveX / legKm, moveY / legKm];
    const originLon = lon - shifts[leg + 1]!;
    const originLat = lat - shifts[leg + 2]!;
    let travelKm = Infinity;
    for (let i = 0; i < edges.length; i += 4) {
      const ax = (edges[i]! - originLon) * kmEast;
      const ay = (edges[i + 1]! - originLat) * KM_PER_DEGREE;
      const bx = (edges[i + 2]! - originLon) * kmEast;
      const by = (edges[i + 3]! - originLat) * KM_PER_DEGREE;
      travelKm = Math.min(
        travelKm,
        travelToTouchKm(
          ax * unitX + ay * unitY,
          ay * unitX - ax * unitY,
          bx * unitX + by * unitY,
          by * unitX - bx * unitY,
          radiusKm,
        ),
      );
    }
    if (travelKm <= legKm) {
      return shifts[leg]! + (travelKm / legKm) * (shifts[leg + 3]! - shifts[leg]!);
    }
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

/** First contact as the clock time that every screen and notification shows; never too late. */
export function contactTimeMs(cell: StormCell, contact: number): number {
  return Date.parse(cell.frameTime) + Math.floor(contact) * MINUTE_MS;
}
