import type { Bounds } from '@storm-alert/domain';

import { GRID, latOf, lonOf, pixelKm } from '../radar/grid.ts';

/** A plane has one value for each block of 4 × 4 radar pixels, which is about 3.5 km wide. */
export type Plane = Float32Array;

export const BLOCK_PX = 4;
export const BLOCK_KM = BLOCK_PX * pixelKm(GRID.height / 2);
const width = Math.ceil(GRID.width / BLOCK_PX);
const height = Math.ceil(GRID.height / BLOCK_PX);
const bounds: Bounds = [lonOf(0), latOf(height * BLOCK_PX), lonOf(width * BLOCK_PX), latOf(0)];
export const PLANE = { width, height, size: width * height, bounds };
/** A cover that counts as none. */
const DRY = 1e-4;

export const emptyPlane = (): Plane => new Float32Array(PLANE.size);

/** The block that holds a position on the radar's grid. */
export const blockOf = (col: number, row: number): number =>
  ((row / BLOCK_PX) | 0) * width + ((col / BLOCK_PX) | 0);

/** Blurs each row, and returns the rows as columns. Dry ground costs nothing. */
function blurRows(plane: Plane, across: number, kernel: Float32Array): Plane {
  const [down, reach] = [plane.length / across, kernel.length >> 1];
  const blurred = emptyPlane();
  for (let row = 0, i = 0; row < down; row++) {
    for (let col = 0; col < across; col++, i++) {
      const value = plane[i]!;
      if (value < DRY) continue;
      const first = Math.max(0, reach - col);
      const end = Math.min(kernel.length, reach + across - col);
      for (let k = first, to = (col - reach + k) * down + row; k < end; k++, to += down)
        blurred[to]! += value * kernel[k]!;
    }
  }
  return blurred;
}

/** A Gaussian blur. */
export function blur(plane: Plane, sigmaKm: number): Plane {
  const sigma = sigmaKm / BLOCK_KM;
  const reach = Math.ceil(2.5 * sigma);
  const bell = Float32Array.from({ length: 2 * reach + 1 }, (_, i) =>
    Math.exp(-0.5 * ((i - reach) / sigma) ** 2),
  );
  const total = bell.reduce((sum, value) => sum + value);
  const kernel = bell.map((value) => value / total);
  return blurRows(blurRows(plane, width, kernel), height, kernel);
}
