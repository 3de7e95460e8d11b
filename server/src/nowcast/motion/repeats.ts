// A composite reuses a radar's last scan when the next is late. That echo is older than its frame.
import { MINUTE_MS } from '@storm-alert/domain';

import { encodeDbz, UNOBSERVED, type Field, type Observation } from '../../radar/field.ts';
import { GRID } from '../../radar/grid.ts';
import { NODE_COUNT, nodeAt, NODES_ACROSS } from './motionField.ts';

const RAIN = encodeDbz(20);
/** The share of its pixels that change at all: hardly any in a repeat, and most in a new scan of weather. */
const CHANGED = { repeat: 0.1, newScan: 0.6 };
/** Echo that is unchanged for more frames than this stands still. */
const MOST_REPEATS = 2;
const NEIGHBOURS = [-1, 0, 1].flatMap((down) => [-1, 0, 1].map((by) => down * NODES_ACROSS + by));
/** Every seventh pixel is sample enough. */
const SAMPLE_STEP = 7;

/** The share of the rain around each node that has changed. NaN where there was none. */
function changedShares(before: Field, after: Field): Float32Array {
  const [rain, changed] = [new Float32Array(NODE_COUNT), new Float32Array(NODE_COUNT)];
  for (let i = 0; i < before.length; i += SAMPLE_STEP) {
    if (before[i]! < RAIN || before[i] === UNOBSERVED) continue;
    const node = nodeAt(i % GRID.width, i / GRID.width);
    rain[node]!++;
    if (before[i] !== after[i]) changed[node]!++;
  }
  const around = (counts: Float32Array, node: number): number =>
    NEIGHBOURS.reduce((sum, by) => sum + (counts[node + by] ?? 0), 0);
  return rain.map((_, node) => around(changed, node) / around(rain, node));
}

/**
 * For each of the last `count` frames: how many minutes older than it the echo at each node is.
 * That is 0, unless rain that had been changing has suddenly frozen.
 */
export function scanAges(history: readonly Observation[], count: number): Float32Array[] {
  const frames = history.slice(-count - MOST_REPEATS - 1);
  const changes = frames.map(({ field }, at) =>
    at > 0 ? changedShares(frames[at - 1]!.field, field) : new Float32Array(NODE_COUNT).fill(NaN),
  );
  const ages = frames.map(({ timeMs }, at) =>
    new Float32Array(NODE_COUNT).map((_, node) => {
      let first = at;
      while (first > at - MOST_REPEATS && changes[first]![node]! <= CHANGED.repeat) first--;
      return changes[first]![node]! >= CHANGED.newScan
        ? (timeMs - frames[first]!.timeMs) / MINUTE_MS
        : 0;
    }),
  );
  return ages.slice(-count);
}
