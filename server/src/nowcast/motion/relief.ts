import { LRUCache } from 'lru-cache';

import type { Field } from '../../radar/field.ts';
import { GRID, pixelKm } from '../../radar/grid.ts';
import { halve, heightsOf, type Heights } from './heights.ts';
import { peaksOf, type Peak } from './peaks.ts';

/** A slope gentler than this, in dB a km, has a doubtful direction and counts for less. */
const GENTLE_DB_PER_KM = 0.5;
const PIXEL_KM = pixelKm(GRID.height / 2);
/** Echo this far above the floor has a weight of 1. Cores count for more than the rain around them. */
const FULL_DB = 15;
const COARSER_LEVELS = 3;

/**
 * Which way the echo rises, at 1/`scale` of the grid's resolution. The direction does not change
 * when a storm grows or fades in place, as its values do. The length says how much it counts, and is
 * 0 where the ground is dry or unobserved.
 */
export interface Slopes {
  scale: number;
  width: number;
  height: number;
  east: Float32Array;
  south: Float32Array;
}

/** A frame's echo as a landscape. */
export interface Relief {
  /** At about 1.7 km. */
  fine: Slopes;
  /** At about 3.5, 7 and 14 km. */
  coarser: Slopes[];
  peaks: Peak[];
}

function slopesOf({ scale, width, height, values }: Heights): Slopes {
  const [east, south] = [new Float32Array(values.length), new Float32Array(values.length)];
  const gentle = 8 * GENTLE_DB_PER_KM * PIXEL_KM * scale;
  for (let i = width + 1; i < values.length - width - 1; i++) {
    if (!(values[i]! > 0)) continue;
    // Sobel's operator, which favours no direction.
    const falling = values[i + width + 1]! - values[i - width - 1]!;
    const rising = values[i - width + 1]! - values[i + width - 1]!;
    const x = falling + rising + 2 * (values[i + 1]! - values[i - 1]!);
    const y = falling - rising + 2 * (values[i + width]! - values[i - width]!);
    const length = values[i]! / FULL_DB / Math.sqrt(x * x + y * y + gentle * gentle);
    if (!(length > 0)) continue;
    east[i] = x * length;
    south[i] = y * length;
  }
  return { scale, width, height, east, south };
}

/** Each frame serves four cycles. */
const reliefs = new LRUCache<Field, Relief>({ max: 5 });

export function reliefOf(field: Field): Relief {
  const known = reliefs.get(field);
  if (known) return known;
  const fine = heightsOf(field);
  const levels = [fine];
  while (levels.length <= COARSER_LEVELS) levels.push(halve(levels.at(-1)!));
  const relief = {
    fine: slopesOf(fine),
    coarser: levels.slice(1).map(slopesOf),
    peaks: peaksOf(fine),
  };
  reliefs.set(field, relief);
  return relief;
}
