import { KM_PER_DEGREE, kmPerDegreeLon } from './geo.ts';
import { HORIZON_MINUTES } from './time.ts';
import { centroidAt } from './track.ts';
import type { StormCell } from './weather.ts';

/** A cell as an ellipse on a straight track, in km along the track (x) and to its left (y). */
export interface Footprint {
  /** In a degree of longitude. */
  kmEast: number;
  /** The track's direction as a unit vector. */
  east: number;
  north: number;
  travelKm: number;
  areaKm2: number;
  /** In the direction (x, y), the ellipse reaches √(xx x² + 2 xy x y + yy y²). */
  xx: number;
  xy: number;
  yy: number;
}

const footprints = new WeakMap<StormCell, Footprint>();

/** The ellipse has the outline's second moments. */
export function footprintOf(cell: StormCell): Footprint {
  const known = footprints.get(cell);
  if (known) return known;
  const kmEast = kmPerDegreeLon(cell.centroidLat);
  const offsetKm = (lon: number, lat: number): [number, number] => [
    (lon - cell.centroidLon) * kmEast,
    (lat - cell.centroidLat) * KM_PER_DEGREE,
  ];
  const end = centroidAt(cell, HORIZON_MINUTES);
  const travel = offsetKm(end.lon, end.lat);
  const travelKm = Math.hypot(...travel);
  const [east, north] = travelKm > 0 ? [travel[0] / travelKm, travel[1] / travelKm] : [1, 0];
  const ring = cell.polygon.coordinates[0]!.map(([lon, lat]) => {
    const [x, y] = offsetKm(lon, lat);
    return [x * east + y * north, y * east - x * north] as const;
  });

  let [twiceArea, xx, xy, yy] = [0, 0, 0, 0];
  for (let i = 1; i < ring.length; i++) {
    const [[ax, ay], [bx, by]] = [ring[i - 1]!, ring[i]!];
    const cross = ax * by - bx * ay;
    twiceArea += cross;
    xx += cross * (ax * ax + ax * bx + bx * bx);
    xy += (cross * (ax * by + 2 * (ax * ay + bx * by) + bx * ay)) / 2;
    yy += cross * (ay * ay + ay * by + by * by);
  }
  const scale = twiceArea === 0 ? 0 : 2 / (3 * twiceArea);
  const areaKm2 = Math.abs(twiceArea) / 2;
  const footprint = {
    kmEast,
    east,
    north,
    travelKm,
    areaKm2,
    xx: xx * scale,
    xy: xy * scale,
    yy: yy * scale,
  };
  footprints.set(cell, footprint);
  return footprint;
}
