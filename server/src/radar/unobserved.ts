import { roundDegrees, type Polygon } from '@storm-alert/domain';
import { contours } from 'd3-contour';
import simplify from 'simplify-js';

import { UNOBSERVED, type Field } from './field.ts';
import { GRID, latOf, lonOf } from './grid.ts';

/** Blocks of about 3.5 km. A smaller hole is left out. */
const BLOCK_PX = 4;
const ACROSS = Math.ceil(GRID.width / BLOCK_PX);
const DOWN = Math.ceil(GRID.height / BLOCK_PX);

/** Coarse outlines of the ground whose codes run from `least` to `most`. */
export function coarseOutlines(field: Field, least: number, most: number): Polygon[] {
  const counts = new Array<number>(ACROSS * DOWN).fill(0);
  for (let row = 0, i = 0; row < GRID.height; row++) {
    const first = Math.floor(row / BLOCK_PX) * ACROSS;
    for (let col = 0; col < GRID.width; col++, i++)
      if (field[i]! >= least && field[i]! <= most) counts[first + ((col / BLOCK_PX) | 0)]!++;
  }
  const outline = (ring: number[][]): Polygon['coordinates'][number] =>
    simplify(
      ring.map(([x, y]) => ({ x: x!, y: y! })),
      0.4,
      true,
    ).map(({ x, y }) => [roundDegrees(lonOf(x * BLOCK_PX)), roundDegrees(latOf(y * BLOCK_PX))]);
  return contours()
    .size([ACROSS, DOWN])
    .contour(counts, BLOCK_PX ** 2 / 2 - 0.5)
    .coordinates.map((rings) => rings.map(outline))
    .filter(([outer]) => outer!.length >= 4)
    .map((rings) => ({ type: 'Polygon', coordinates: rings.filter((ring) => ring.length >= 4) }));
}

/** Coarse outlines of the ground that a frame does not see. */
export function unobservedOf(field: Field): Polygon[] {
  return coarseOutlines(field, UNOBSERVED, UNOBSERVED);
}
