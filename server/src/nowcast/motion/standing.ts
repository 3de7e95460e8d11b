import { isEcho, NO_ECHO, type Field } from '../../radar/field.ts';
import { GRID } from '../../radar/grid.ts';
import { bilinear, nodeAt, type Velocity } from './motionField.ts';
import type { Pair } from './steps.ts';

/**
 * Echo stands if its shape fits the same spot in the earlier frames this well (1 is exact), and its
 * misfit there is at most this share of its misfit with the spot upwind.
 */
const STANDING = { leastFit: 0.85, shareOfMisfit: 0.5 };
/** Echo that fits its own spot in the earlier frames less well than this was not there. */
const LEAST_FIT_IN_PLACE = 0.5;
/** With less of it in the earlier frames, echo is too new to judge. */
const LEAST_OVERLAP = 0.02;
/** The rain around standing echo stays with it for 10 km or so. */
const SKIRT_PX = 16;

/** The mean cosine between the slopes at these pixels and where they were, had they come at this velocity. */
function fitOf(pixels: readonly number[], pairs: readonly Pair[], velocity: Velocity): number {
  let [along, shared, all] = [0, 0, 0];
  for (const { before, after, minutesAt } of pairs) {
    const { scale, width, height, east, south } = after.fine;
    for (const pixel of pixels) {
      const col = ((pixel % GRID.width) / scale) | 0;
      const row = (pixel / GRID.width / scale) | 0;
      const minutes = minutesAt[nodeAt(col * scale, row * scale)]!;
      const x = col - (velocity.east * minutes) / scale;
      const y = row - (velocity.south * minutes) / scale;
      if (!(Math.min(x, y) >= 0 && Math.max(x, col) < width - 1 && Math.max(y, row) < height - 1))
        continue;
      const ax = east[row * width + col]!;
      const ay = south[row * width + col]!;
      const bx = bilinear(before.fine.east, width, x, y);
      const by = bilinear(before.fine.south, width, x, y);
      along += ax * bx + ay * by;
      shared += Math.sqrt((ax * ax + ay * ay) * (bx * bx + by * by));
      all += ax * ax + ay * ay;
    }
  }
  return shared > LEAST_OVERLAP * all ? along / shared : 0;
}

/** Whether the earlier frames show this echo where it is, and whether it stands while the weather around it moves. */
export function pastOf(
  pixels: readonly number[],
  pairs: readonly Pair[],
  around: Velocity,
): { wasInPlace: boolean; standing: boolean } {
  const inPlace = fitOf(pixels, pairs, { east: 0, south: 0 });
  const standing =
    inPlace >= STANDING.leastFit &&
    1 - inPlace < STANDING.shareOfMisfit * (1 - fitOf(pixels, pairs, around));
  return { wasInPlace: inPlace >= LEAST_FIT_IN_PLACE, standing };
}

/**
 * Takes standing echo, and the rain that slopes down from it, out of a field. `rest` has the
 * surrounding rain in its place.
 */
export function lift(
  field: Field,
  standing: readonly (readonly number[])[],
): { rest: Field; lifted: number[] } {
  const rest = new Uint8Array(field);
  const lifted = standing.flatMap((pixels) => {
    const stepsOut = new Map(pixels.map((i) => [i, 0]));
    const rim: number[] = [];
    for (const [i, steps] of stepsOut) {
      for (const next of [i - 1, i + 1, i - GRID.width, i + GRID.width]) {
        if (stepsOut.has(next)) continue;
        const code = isEcho(field[next] ?? NO_ECHO) ? field[next]! : NO_ECHO;
        if (code !== NO_ECHO && code <= field[i]! && steps < SKIRT_PX)
          stepsOut.set(next, steps + 1);
        else rim.push(code);
      }
    }
    const around = rim.sort((a, b) => a - b)[rim.length >> 1]!;
    for (const i of stepsOut.keys()) rest[i] = Math.min(rest[i]!, around);
    return [...stepsOut.keys()];
  });
  return { rest, lifted };
}
