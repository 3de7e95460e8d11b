import { speedAt, type Motion } from '../nowcast/motion/motionField.ts';
import { BLOCK_PX, emptyPlane, PLANE, type Plane } from './blocks.ts';

/** Each block's motion, in blocks a minute. */
export type Wind = Record<'east' | 'south', Plane>;

const { width, height, size } = PLANE;
/** Storms renew themselves on their right and rear: they go 3° to the right of their echo, and slower. */
const RENEWAL = { veer: 0.05, speed: 0.96 };

export function windOf(motion: Motion): Wind {
  const wind = { east: emptyPlane(), south: emptyPlane() };
  for (let i = 0; i < size; i++) {
    const col = ((i % width) + 0.5) * BLOCK_PX;
    const row = (Math.floor(i / width) + 0.5) * BLOCK_PX;
    const east = speedAt(motion.east, col, row);
    const south = speedAt(motion.south, col, row);
    wind.east[i] = (RENEWAL.speed * (east - RENEWAL.veer * south)) / BLOCK_PX;
    wind.south[i] = (RENEWAL.speed * (south + RENEWAL.veer * east)) / BLOCK_PX;
  }
  return wind;
}

/** Positions here count blocks, with the first one's centre at 0, 0. */
export const isOnPlane = (x: number, y: number): boolean =>
  x >= 0 && x < width - 1 && y >= 0 && y < height - 1;

export const nearestBlock = (x: number, y: number): number =>
  ((y + 0.5) | 0) * width + ((x + 0.5) | 0);
