import { readChance, ZONE_PERCENTS, type Polygon, type Zones } from '@storm-alert/domain';
import { contours } from 'd3-contour';

import { BLOCK_PX } from '../chance/plane.ts';
import { latOf, lonOf } from '../radar/grid.ts';
import { roundRing } from './roundRing.ts';

/** About 70 m. */
const TOLERANCE_BLOCKS = 0.02;

const toTenMetres = (degrees: number): number => Math.round(degrees * 1e4) / 1e4;

function inDegrees(ring: number[][]): Polygon['coordinates'][number] {
  const round = roundRing(ring, TOLERANCE_BLOCKS);
  return [...round, round[0]!].map(({ x, y }) => [
    toTenMetres(lonOf(x * BLOCK_PX)),
    toTenMetres(latOf(y * BLOCK_PX)),
  ]);
}

/** The contours of the hour's chance, ready to draw. */
export function traceZones(planes: Uint8Array): Zones {
  const { width, height, hour } = readChance(planes)!;
  const chances = Array.from({ length: width * height }, (_, pixel) => hour(pixel));
  const features = ZONE_PERCENTS.flatMap((percent) =>
    contours()
      .size([width, height])
      .contour(chances, percent / 100)
      .coordinates.map((rings) => rings.map(inDegrees).filter((ring) => ring.length >= 4))
      .filter((rings) => rings.length > 0)
      .map((coordinates): Zones['features'][number] => ({
        type: 'Feature',
        properties: { percent },
        geometry: { type: 'Polygon', coordinates },
      })),
  );
  return { type: 'FeatureCollection', features };
}
