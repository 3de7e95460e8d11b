import { MINUTE_MS } from '@storm-alert/domain';

import type { Observation } from '../radar/field.ts';
import {
  bilinear,
  NODE_COUNT,
  NODE_PX,
  NODES_ACROSS,
  NODES_DOWN,
  speedAt,
  stillMotion,
  type Motion,
} from './motionField.ts';
import { pyramidOf, type Level } from './pyramid.ts';

/** Three pairs average out one frame's noise and still follow a storm that turns. */
const PAIRS = 3;
/** Cells change beyond recognition in a longer gap. */
const LONGEST_GAP_MINUTES = 20;
/** At each level, coarsest first. By the finest there is only a fraction of a pixel left to find. */
const ITERATIONS = [3, 3, 2, 1];
/** Gaussian windows in nodes, widest first. Each is the fallback of the next where echo is scarce. */
const WINDOWS = [Infinity, 4, 0.9];
/** How much evidence, in (dB/pixel)² a node, it takes to leave the wider window's motion. */
const FALLBACK_WEIGHT = 2;

/** By this level the frames are aligned, so what does not overlap has not merely moved. */
const ALIGNED_SCALE = 4;
/** About 160 km/h, faster than any storm. */
const FASTEST_PX_A_MINUTE = 3.1;
const STILL = stillMotion();

/** Lucas–Kanade's normal equations at each node: xx, xy, yy, and the two right-hand sides. */
const TERMS = 5;

function accumulate(
  sums: Float32Array,
  before: Level,
  after: Level,
  minutes: number,
  motion: Motion,
): void {
  const { scale, width, height, values } = after;
  const earlier = before.values;
  const reach = minutes / scale;
  for (let row = 1; row < height - 1; row++) {
    const y = (row + 0.5) * scale;
    for (let col = 1; col < width - 1; col++) {
      const i = row * width + col;
      let slopeX = values[i + 1]! - values[i - 1]!;
      let slopeY = values[i + width]! - values[i - width]!;
      if (slopeX === 0 && slopeY === 0) continue;
      const x = (col + 0.5) * scale;
      const shiftX = speedAt(motion.east, x, y) * reach;
      const shiftY = speedAt(motion.south, x, y) * reach;
      const fromX = col - shiftX;
      const fromY = row - shiftY;
      if (!(fromX >= 1 && fromX < width - 2 && fromY >= 1 && fromY < height - 2)) continue;
      slopeX =
        (slopeX +
          bilinear(earlier, width, fromX + 1, fromY) -
          bilinear(earlier, width, fromX - 1, fromY)) /
        4;
      slopeY =
        (slopeY +
          bilinear(earlier, width, fromX, fromY + 1) -
          bilinear(earlier, width, fromX, fromY - 1)) /
        4;
      const now = values[i]!;
      const then = bilinear(earlier, width, fromX, fromY);
      const target = (slopeX * shiftX + slopeY * shiftY + then - now) / reach;
      // Echo that is in one frame only has formed or died there, and says nothing of motion.
      const weight = scale > ALIGNED_SCALE ? 1 : (2 * now * then) / (now * now + then * then);
      // The edge of unobserved ground stands still, and must not be taken for weather.
      if (Number.isNaN(target + weight)) continue;
      const node = (Math.round(y / NODE_PX) * NODES_ACROSS + Math.round(x / NODE_PX)) * TERMS;
      sums[node]! += weight * slopeX * slopeX;
      sums[node + 1]! += weight * slopeX * slopeY;
      sums[node + 2]! += weight * slopeY * slopeY;
      sums[node + 3]! += weight * slopeX * target;
      sums[node + 4]! += weight * slopeY * target;
    }
  }
}

/** Sums along rows under a Gaussian of height 1, and transposes. */
function gatherRows(sums: Float32Array, across: number, down: number, sigma: number): Float32Array {
  const reach = Math.ceil(3 * sigma);
  const weights = Float32Array.from({ length: reach + 1 }, (_, away) =>
    Math.exp(-0.5 * (away / sigma) ** 2),
  );
  const gathered = new Float32Array(sums.length);
  for (let row = 0; row < down; row++) {
    for (let col = 0; col < across; col++) {
      const from = (row * across + col) * TERMS;
      if (sums[from] === 0 && sums[from + 2] === 0) continue;
      for (
        let other = Math.max(0, col - reach);
        other <= Math.min(across - 1, col + reach);
        other++
      ) {
        const to = (other * down + row) * TERMS;
        const weight = weights[Math.abs(other - col)]!;
        for (let term = 0; term < TERMS; term++)
          gathered[to + term]! += weight * sums[from + term]!;
      }
    }
  }
  return gathered;
}

/** Draws `to` back until it is nowhere further than `most` from `from`. */
function limit(to: Motion, from: Motion, most: number): void {
  for (let node = 0; node < NODE_COUNT; node++) {
    const east = to.east[node]! - from.east[node]!;
    const south = to.south[node]! - from.south[node]!;
    const share = Math.min(1, most / Math.sqrt(east * east + south * south));
    to.east[node] = from.east[node]! + east * share;
    to.south[node] = from.south[node]! + south * share;
  }
}

function gather(sums: Float32Array, sigma: number): Float32Array {
  if (sigma < Infinity)
    return gatherRows(
      gatherRows(sums, NODES_ACROSS, NODES_DOWN, sigma),
      NODES_DOWN,
      NODES_ACROSS,
      sigma,
    );
  const total = new Float32Array(sums.length);
  for (let i = 0; i < sums.length; i++) total[i % TERMS]! += sums[i]!;
  for (let i = TERMS; i < sums.length; i++) total[i] = total[i - TERMS]!;
  return total;
}

function solve(sums: Float32Array, scale: number, start: Motion): Motion {
  const { east, south } = { east: start.east.slice(), south: start.south.slice() };
  for (const sigma of WINDOWS) {
    const near = gather(sums, sigma);
    const pull = FALLBACK_WEIGHT / scale;
    for (let node = 0; node < NODE_COUNT; node++) {
      const xx = near[node * TERMS]! + pull;
      const xy = near[node * TERMS + 1]!;
      const yy = near[node * TERMS + 2]! + pull;
      const x = near[node * TERMS + 3]! + pull * east[node]!;
      const y = near[node * TERMS + 4]! + pull * south[node]!;
      east[node] = (yy * x - xy * y) / (xx * yy - xy * xy);
      south[node] = (xx * y - xy * x) / (xx * yy - xy * xy);
    }
  }
  return { east, south };
}

/** Coarse-to-fine Lucas–Kanade over the last frames, by the real time between them. */
export function estimateMotion(history: readonly Observation[]): Motion {
  const pairs = [];
  for (let i = history.length - 1; i > 0 && pairs.length < PAIRS; i--) {
    const minutes = (history[i]!.timeMs - history[i - 1]!.timeMs) / MINUTE_MS;
    if (minutes > LONGEST_GAP_MINUTES) break;
    pairs.push({
      minutes,
      before: pyramidOf(history[i - 1]!.field),
      after: pyramidOf(history[i]!.field),
    });
  }
  const longestMinutes = Math.max(...pairs.map(({ minutes }) => minutes));
  let motion = STILL;
  for (const [depth, { scale }] of pairs[0]?.after.entries() ?? []) {
    for (let iteration = 0; iteration < ITERATIONS[depth]!; iteration++) {
      const sums = new Float32Array(NODE_COUNT * TERMS);
      for (const { before, after, minutes } of pairs)
        accumulate(sums, before[depth]!, after[depth]!, minutes, motion);
      const solved = solve(sums, scale, motion);
      // The equations hold for about a pixel around the last estimate, so no step goes further.
      if (scale > ALIGNED_SCALE) limit(solved, motion, scale / longestMinutes);
      limit(solved, STILL, FASTEST_PX_A_MINUTE);
      motion = solved;
    }
  }
  return motion;
}
