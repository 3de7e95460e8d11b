import { COVERAGE } from '@storm-alert/domain';

import { UNOBSERVED, type Field } from './field.ts';
import { colOf, GRID, rowOf } from './grid.ts';

/** Longitudes and latitudes: the land border to within 3 km, closed over the sea north of Corsica. */
// prettier-ignore
const ITALY = [
  [7.53, 43.78], [7.49, 43.87], [7.69, 44.07], [7.66, 44.18], [7.34, 44.12], [6.97, 44.25],
  [6.87, 44.36], [6.92, 44.44], [6.84, 44.53], [6.96, 44.68], [7.06, 44.68], [7, 44.83],
  [6.75, 44.91], [6.72, 45.01], [6.6, 45.1], [6.74, 45.16], [6.84, 45.13], [7.11, 45.26],
  [7.09, 45.32], [7.16, 45.41], [6.98, 45.51], [6.96, 45.64], [6.82, 45.7], [6.78, 45.78],
  [7.02, 45.93], [7.15, 45.88], [7.54, 45.98], [7.84, 45.92], [8.11, 46.13], [8.09, 46.27],
  [8.4, 46.47], [8.46, 46.44], [8.44, 46.24], [8.6, 46.12], [8.84, 46.1], [8.79, 45.99],
  [8.89, 45.95], [8.92, 45.84], [9.02, 45.82], [9.06, 45.9], [8.98, 45.96], [9, 46.04],
  [9.22, 46.23], [9.26, 46.49], [9.43, 46.5], [9.54, 46.3], [9.92, 46.37], [10.12, 46.23],
  [10.03, 46.53], [10.19, 46.63], [10.44, 46.54], [10.45, 46.86], [10.98, 46.77], [11.3, 47],
  [11.3, 41.9], [9.8, 41.9], [9.7, 43.2], [7.8, 43.3],
];

/** 1 for each pixel whose centre is inside the rings. */
function pixelsInside(rings: readonly (readonly (readonly number[])[])[]): Uint8Array {
  const crossings = Array.from({ length: GRID.height }, (): number[] => []);
  for (const ring of rings) {
    const points = ring.map(([lon, lat]) => [colOf(lon!), rowOf(lat!) - 0.5] as const);
    for (const [index, [x0, y0]] of points.entries()) {
      const [x1, y1] = points.at(index - 1)!;
      for (let row = Math.ceil(Math.min(y0, y1)); row < Math.max(y0, y1); row++)
        crossings[row]?.push(x0 + ((x1 - x0) * (row - y0)) / (y1 - y0));
    }
  }
  const mask = new Uint8Array(GRID.size);
  for (const [row, unsorted] of crossings.entries()) {
    const line = mask.subarray(row * GRID.width, (row + 1) * GRID.width);
    const cols = unsorted.map((col) => Math.max(0, Math.round(col))).sort((a, b) => a - b);
    for (let i = 0; i < cols.length; i += 2) line.fill(1, cols[i], cols[i + 1]);
  }
  return mask;
}

export const IN_ITALY = pixelsInside([ITALY]);
const IN_COVERAGE = pixelsInside(COVERAGE.coordinates);

/** The share of the coverage that a field observes, from 0 to 1. */
export function seenShare(field: Field): number {
  let [seen, all] = [0, 0];
  for (let i = 0; i < field.length; i++) {
    if (!IN_COVERAGE[i]) continue;
    all++;
    if (field[i] !== UNOBSERVED) seen++;
  }
  return seen / all;
}
