import { GRID } from '../../radar/grid.ts';

/** Motion is held at nodes about 14 km apart, and is linear between them. */
export const NODE_PX = 16;
export const NODES_ACROSS = Math.ceil(GRID.width / NODE_PX) + 1;
export const NODES_DOWN = Math.ceil(GRID.height / NODE_PX) + 1;
export const NODE_COUNT = NODES_ACROSS * NODES_DOWN;

/** About 160 km/h, faster than any storm. */
export const FASTEST_PX_A_MINUTE = 3.1;

/** Grid pixels a minute, eastwards and southwards, at each node. */
export interface Motion {
  east: Float32Array;
  south: Float32Array;
}

export interface EchoMotion extends Motion {
  /** False if nothing shows how echo moves, as in a first frame. */
  known: boolean;
  /** The pixels of each cell that stays where it is, whatever the motion around it. */
  standing: number[][];
}

/** In grid pixels a minute. */
export interface Velocity {
  east: number;
  south: number;
}

/** The node nearest to a position inside the grid. */
export function nodeAt(col: number, row: number): number {
  return Math.round(row / NODE_PX) * NODES_ACROSS + Math.round(col / NODE_PX);
}

export function stillMotion(): Motion {
  return { east: new Float32Array(NODE_COUNT), south: new Float32Array(NODE_COUNT) };
}

export function bilinear(values: Float32Array, width: number, x: number, y: number): number {
  const col = x | 0;
  const row = y | 0;
  const i = row * width + col;
  const upper = values[i]! + (values[i + 1]! - values[i]!) * (x - col);
  const lower = values[i + width]! + (values[i + width + 1]! - values[i + width]!) * (x - col);
  return upper + (lower - upper) * (y - row);
}

/** One component of the motion, at a position inside the grid. */
export function speedAt(component: Float32Array, col: number, row: number): number {
  return bilinear(component, NODES_ACROSS, col / NODE_PX, row / NODE_PX);
}

export function meanVelocity(motion: Motion, pixels: readonly number[]): Velocity {
  let [east, south] = [0, 0];
  for (const i of pixels) {
    const [col, row] = [(i % GRID.width) + 0.5, Math.floor(i / GRID.width) + 0.5];
    east += speedAt(motion.east, col, row);
    south += speedAt(motion.south, col, row);
  }
  return { east: east / pixels.length, south: south / pixels.length };
}
