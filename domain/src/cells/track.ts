import type { Point, StormCell } from '../api/weather.ts';
import { MINUTE_MS, toIso } from '../time/time.ts';

export interface Waypoint extends Point {
  minutes: number;
}

/** An observed cell's path: where it is, then its track. It runs straight between waypoints. */
export function waypointsOf(cell: StormCell): Waypoint[] {
  return [{ minutes: 0, lat: cell.centroidLat, lon: cell.centroidLon }, ...cell.track];
}

export function centroidAt(cell: StormCell, minutes: number): Point {
  let from: Waypoint = { minutes: 0, lat: cell.centroidLat, lon: cell.centroidLon };
  for (const to of cell.track) {
    if (minutes <= to.minutes) {
      const share = (minutes - from.minutes) / (to.minutes - from.minutes);
      return {
        lat: from.lat + (to.lat - from.lat) * share,
        lon: from.lon + (to.lon - from.lon) * share,
      };
    }
    from = to;
  }
  return { lat: from.lat, lon: from.lon };
}

/** Four decimals of a degree are about 10 m. */
export function roundDegrees(degrees: number): number {
  return Math.round(degrees * 1e4) / 1e4;
}

/** The forecast of an observed cell: its outline moved along its track, which stays as it is. */
export function moveCell(cell: StormCell, minutes: number): StormCell {
  const { lat, lon } = centroidAt(cell, minutes);
  const [east, north] = [lon - cell.centroidLon, lat - cell.centroidLat];
  return {
    ...cell,
    frameTime: toIso(Date.parse(cell.frameTime) + minutes * MINUTE_MS),
    centroidLat: roundDegrees(lat),
    centroidLon: roundDegrees(lon),
    polygon: {
      type: 'Polygon',
      coordinates: cell.polygon.coordinates.map((ring) =>
        ring.map(([x, y]) => [roundDegrees(x + east), roundDegrees(y + north)]),
      ),
    },
  };
}
