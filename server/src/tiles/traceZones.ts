import {
  HOUR_PLANE,
  mercator,
  readChance,
  roundDegrees,
  ZONE_PERCENTS,
  type Polygon,
  type Zones,
} from '@storm-alert/domain';
import { contours } from 'd3-contour';

import { roundRing } from './roundRing.ts';

/** About 70 m. */
const TOLERANCE_PX = 0.02;
/** The ring around a single pixel, which is left out. */
const SPECK_POINTS = 5;

/** The contours of the hour's chance, ready to draw. */
export function traceZones(planes: Uint8Array): Zones {
  const { bounds, width, height, valueAt } = readChance(planes)!;
  const [west, south, east, north] = bounds;
  const [top, bottom] = [mercator.y(north), mercator.y(south)];
  const inDegrees = (ring: number[][]): Polygon['coordinates'][number] => {
    const round = roundRing(ring, TOLERANCE_PX);
    return [...round, round[0]!].map(({ x, y }) => [
      roundDegrees(west + ((east - west) * x) / width),
      roundDegrees(mercator.lat(top + ((bottom - top) * y) / height)),
    ]);
  };
  // Tracing square roots puts a line a little further in where the chance falls steeply, so that
  // rounding its corners takes in no ground whose figure is lower than the zone's.
  const roots = Array.from({ length: width * height }, (_, i) => Math.sqrt(valueAt(HOUR_PLANE, i)));
  const features = ZONE_PERCENTS.flatMap((percent) =>
    contours()
      .size([width, height])
      .contour(roots, Math.sqrt(percent / 100))
      .coordinates.filter(([outer]) => outer!.length > SPECK_POINTS)
      .map((rings) => rings.map(inDegrees).filter((ring) => ring.length >= 4))
      .filter((rings) => rings.length > 0)
      .map((coordinates): Zones['features'][number] => ({
        type: 'Feature',
        properties: { percent },
        geometry: { type: 'Polygon', coordinates },
      })),
  );
  return { type: 'FeatureCollection', features };
}
