// A composite reuses a radar's last scan when the next is late. That echo is older than its frame.
import { MINUTE_MS } from '@storm-alert/domain';

import { encodeDbz, UNOBSERVED, type Field, type Observation } from '../../radar/field.ts';
import { GRID } from '../../radar/grid.ts';
import { NODE_COUNT, nodeAt, NODES_ACROSS } from './motionField.ts';

const RAIN = encodeDbz(20);
/** Rain is a repeat if at most this share of its pixels has changed at all. */
const MOST_CHANGED = 0.1;
/** Echo that is unchanged for more frames than this stands still. */
const MOST_REPEATS = 2;
const NEIGHBOURS = [-1, 0, 1].flatMap((down) => [-1, 0, 1].map((by) => down * NODES_ACROSS + by));

/** At each node: above 0 if the rain around it is an exact copy, below 0 if it has changed, 0 if there was none. */
function sameness(before: Field, after: Field): Float32Array {
  const sums = new Float32Array(NODE_COUNT);
  for (let i = 0; i < GRID.size; i++) {
    if (before[i]! < RAIN || before[i] === UNOBSERVED) continue;
    sums[nodeAt(i % GRID.width, i / GRID.width)]! += MOST_CHANGED - Number(before[i] !== after[i]);
  }
  return sums.map((_, node) => NEIGHBOURS.reduce((sum, by) => sum + (sums[node + by] ?? 0), 0));
}

/**
 * For each of the last `count` frames: how many minutes older than it the echo at each node is.
 * That is 0, unless rain that had been changing has suddenly frozen.
 */
export function scanAges(history: readonly Observation[], count: number): Float32Array[] {
  const frames = history.slice(-count - MOST_REPEATS - 1);
  const same = frames.map(({ field }, at) =>
    at > 0 ? sameness(frames[at - 1]!.field, field) : new Float32Array(NODE_COUNT),
  );
  const ages = frames.map(({ timeMs }, at) =>
    new Float32Array(NODE_COUNT).map((_, node) => {
      let first = at;
      while (first > at - MOST_REPEATS && same[first]![node]! > 0) first--;
      return same[first]![node]! < 0 ? (timeMs - frames[first]!.timeMs) / MINUTE_MS : 0;
    }),
  );
  return ages.slice(-count);
}
