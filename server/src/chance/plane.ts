import type { Field } from '../radar/field.ts';
import { GRID, latOf, lonOf, pixelKm } from '../radar/grid.ts';
import type { Bounds } from '@storm-alert/domain';

/** A plane has one value for each block of 4 × 4 radar pixels, which is about 3.5 km wide. */
export type Plane = Float32Array;

export const BLOCK_PX = 4;
const width = Math.ceil(GRID.width / BLOCK_PX);
const height = Math.ceil(GRID.height / BLOCK_PX);
const bounds: Bounds = [lonOf(0), latOf(height * BLOCK_PX), lonOf(width * BLOCK_PX), latOf(0)];
export const PLANE = { width, height, size: width * height, bounds };
const BLOCK_KM = BLOCK_PX * pixelKm(GRID.height / 2);

/** Each block's mean of what its pixels' codes are worth. */
export function blockMeans(field: Field, worth: Float32Array): Plane {
  const plane = new Float32Array(PLANE.size);
  for (let row = 0, i = 0; row < GRID.height; row++) {
    const first = Math.floor(row / BLOCK_PX) * width;
    for (let col = 0; col < GRID.width; col++, i++)
      plane[first + ((col / BLOCK_PX) | 0)]! += worth[field[i]!]! / BLOCK_PX ** 2;
  }
  return plane;
}

/** Blurs each row, and returns the rows as columns. */
function blurRows(plane: Plane, across: number, kernel: Float32Array): Plane {
  const [down, reach] = [plane.length / across, kernel.length >> 1];
  const blurred = new Float32Array(plane.length);
  for (let row = 0, i = 0; row < down; row++) {
    for (let col = 0; col < across; col++, i++) {
      const value = plane[i]!;
      if (value === 0) continue;
      const last = Math.min(across - 1, col + reach);
      for (let to = Math.max(0, col - reach); to <= last; to++)
        blurred[to * down + row]! += value * kernel[to - col + reach]!;
    }
  }
  return blurred;
}

/** A Gaussian blur. */
export function blur(plane: Plane, sigmaKm: number): Plane {
  const sigma = sigmaKm / BLOCK_KM;
  const reach = Math.ceil(3 * sigma);
  const bell = Float32Array.from({ length: 2 * reach + 1 }, (_, i) =>
    Math.exp(-0.5 * ((i - reach) / sigma) ** 2),
  );
  const total = bell.reduce((sum, value) => sum + value);
  const kernel = bell.map((value) => value / total);
  return blurRows(blurRows(plane, width, kernel), height, kernel);
}
