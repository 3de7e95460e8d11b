import { HORIZON_SLOTS, SLOT_MINUTES } from '@storm-alert/domain';

import { NOT_OBSERVED, type Field } from '../radar/field.ts';
import { GRID } from '../radar/grid.ts';
import { speedAt, type Motion } from './motionField.ts';

const { width, height } = GRID;
const BLOCK_PX = 4;

/**
 * Carries each block of the frame forward at its own velocity, stretched to meet its neighbours so
 * that nothing tears. Where blocks overlap the stronger echo wins, so cores survive; where none
 * arrives, the air came from unobserved ground and stays unobserved.
 */
function carry(latest: Field, motion: Motion, minutes: number): Field {
  const across = Math.ceil(width / BLOCK_PX) + 1;
  const corners = across * (Math.ceil(height / BLOCK_PX) + 1);
  const xs = new Float32Array(corners);
  const ys = new Float32Array(corners);
  for (let i = 0; i < corners; i++) {
    const x = Math.min(width, (i % across) * BLOCK_PX);
    const y = Math.min(height, Math.floor(i / across) * BLOCK_PX);
    xs[i] = x + speedAt(motion.east, Math.min(x, width - 1), Math.min(y, height - 1)) * minutes;
    ys[i] = y + speedAt(motion.south, Math.min(x, width - 1), Math.min(y, height - 1)) * minutes;
  }

  const carried = new Uint8Array(GRID.size).fill(NOT_OBSERVED);
  for (let top = 0; top < height; top += BLOCK_PX) {
    for (let left = 0; left < width; left += BLOCK_PX) {
      const i = (top / BLOCK_PX) * across + left / BLOCK_PX;
      const j = i + across;
      const x0 = Math.round(Math.min(xs[i]!, xs[i + 1]!, xs[j]!, xs[j + 1]!));
      const x1 = Math.round(Math.max(xs[i]!, xs[i + 1]!, xs[j]!, xs[j + 1]!));
      const y0 = Math.round(Math.min(ys[i]!, ys[i + 1]!, ys[j]!, ys[j + 1]!));
      const y1 = Math.round(Math.max(ys[i]!, ys[i + 1]!, ys[j]!, ys[j + 1]!));
      const stepX = Math.min(BLOCK_PX, width - left) / (x1 - x0);
      const stepY = Math.min(BLOCK_PX, height - top) / (y1 - y0);
      for (let y = Math.max(0, y0); y < Math.min(height, y1); y++) {
        const sourceRow = (top + (((y - y0 + 0.5) * stepY) | 0)) * width + left;
        for (let x = Math.max(0, x0); x < Math.min(width, x1); x++) {
          const code = latest[sourceRow + (((x - x0 + 0.5) * stepX) | 0)]!;
          // Adding 1 wraps "not observed" round to the lowest rank.
          if (((code + 1) & 255) > ((carried[y * width + x]! + 1) & 255))
            carried[y * width + x] = code;
        }
      }
    }
  }
  return carried;
}

/** The 12 forecast frames. Each is taken from the observation itself, so nothing smears. */
export function extrapolate(latest: Field, motion: Motion): Field[] {
  return Array.from({ length: HORIZON_SLOTS }, (_, slot) =>
    carry(latest, motion, (slot + 1) * SLOT_MINUTES),
  );
}
