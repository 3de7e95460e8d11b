import { HORIZON_SLOTS, SLOT_MINUTES } from '@storm-alert/domain';

import { higher, UNOBSERVED, type Field } from '../radar/field.ts';
import { GRID } from '../radar/grid.ts';
import { speedAt, type EchoMotion } from './motion/motionField.ts';
import { lift } from './motion/standing.ts';

const { width, height } = GRID;
/** A block's row is one 32-bit word. */
const BLOCK_PX = 4;
const ALL_UNOBSERVED = -1;
const ACROSS = Math.ceil(width / BLOCK_PX) + 1;
const DOWN = Math.ceil(height / BLOCK_PX) + 1;
const CORNER_X = Float32Array.from({ length: ACROSS * DOWN }, (_, i) =>
  Math.min(width, (i % ACROSS) * BLOCK_PX),
);
const CORNER_Y = Float32Array.from({ length: ACROSS * DOWN }, (_, i) =>
  Math.min(height, Math.floor(i / ACROSS) * BLOCK_PX),
);

function cornersAfter(start: Float32Array, speeds: Float32Array, minutes: number): Int32Array {
  const moved = new Int32Array(start.length);
  for (let i = 0; i < moved.length; i++)
    moved[i] = Math.floor(start[i]! + speeds[i]! * minutes + 0.5);
  return moved;
}

/**
 * Moves the picture in blocks of 4 × 4 pixels. Each is stretched over the box that its four moved
 * corners span, so no gap opens between neighbours.
 * Where blocks overlap the stronger echo wins, so cores survive; where none arrives,
 * the air came from unobserved ground and stays unobserved.
 */
function carry(field: Field, seenBlocks: Uint8Array, xs: Int32Array, ys: Int32Array): Field {
  const carried = new Uint8Array(GRID.size).fill(UNOBSERVED);
  const [source32, carried32] = [new DataView(field.buffer), new DataView(carried.buffer)];
  for (let top = 0, first = 0; top < height; top += BLOCK_PX, first += ACROSS) {
    for (let left = 0, i = first; left < width; left += BLOCK_PX, i++) {
      if (!seenBlocks[i]) continue;
      const j = i + ACROSS;
      const x0 = Math.min(xs[i]!, xs[i + 1]!, xs[j]!, xs[j + 1]!);
      const x1 = Math.max(xs[i]!, xs[i + 1]!, xs[j]!, xs[j + 1]!);
      const y0 = Math.min(ys[i]!, ys[i + 1]!, ys[j]!, ys[j + 1]!);
      const y1 = Math.max(ys[i]!, ys[i + 1]!, ys[j]!, ys[j + 1]!);
      // Source pixels for each pixel drawn, in 16-bit fixed point.
      const stepX = ((Math.min(BLOCK_PX, width - left) << 16) / (x1 - x0)) | 0;
      const stepY = ((Math.min(BLOCK_PX, height - top) << 16) / (y1 - y0)) | 0;
      const fromX = Math.max(0, x0);
      const toX = Math.min(width, x1);
      const toY = Math.min(height, y1);
      const isWhole = stepX === 1 << 16 && toX - fromX === BLOCK_PX;
      for (let y = Math.max(0, y0); y < toY; y++) {
        const source = (top + (((y - y0) * stepY + (stepY >> 1)) >> 16)) * width + left;
        // Most rows of a block are neither stretched nor overlapped, and are copied whole.
        if (isWhole && carried32.getInt32(y * width + x0, true) === ALL_UNOBSERVED) {
          carried32.setInt32(y * width + x0, source32.getInt32(source, true), true);
          continue;
        }
        let along = (fromX - x0) * stepX + (stepX >> 1);
        for (let to = y * width + fromX, end = y * width + toX; to < end; to++, along += stepX)
          carried[to] = higher(carried[to]!, field[source + (along >> 16)]!);
      }
    }
  }
  return carried;
}

const EVERY_SLOT = Array.from({ length: HORIZON_SLOTS }, (_, slot) => (slot + 1) * SLOT_MINUTES);

/** The forecast frames. Each is moved from the observation, not from the frame before, so errors do not add up. */
export function extrapolate(
  latest: Field,
  motion: EchoMotion,
  minutesAhead: readonly number[] = EVERY_SLOT,
): Field[] {
  const { rest, lifted } = lift(latest, motion.standing);
  const seenBlocks = new Uint8Array(ACROSS * DOWN);
  for (let y = 0, i = 0; y < height; y++) {
    for (let x = 0; x < width; x++, i++)
      if (rest[i] !== UNOBSERVED) seenBlocks[(y >> 2) * ACROSS + (x >> 2)] = 1;
  }
  const [east, south] = [motion.east, motion.south].map((component) =>
    CORNER_X.map((x, i) =>
      speedAt(component, Math.min(x, width - 1), Math.min(CORNER_Y[i]!, height - 1)),
    ),
  );
  return minutesAhead.map((minutes) => {
    const carried = carry(
      rest,
      seenBlocks,
      cornersAfter(CORNER_X, east!, minutes),
      cornersAfter(CORNER_Y, south!, minutes),
    );
    for (const i of lifted) carried[i] = higher(carried[i]!, latest[i]!);
    return carried;
  });
}
