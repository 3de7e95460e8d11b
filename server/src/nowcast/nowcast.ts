import type { StormCell } from '@storm-alert/domain';

import type { Observation } from '../radar/field.ts';
import type { Ancestry } from './ancestry.ts';
import { describe } from './describe.ts';
import { estimateMotion } from './motion.ts';
import type { Motion } from './motionField.ts';
import { findRegions } from './regions.ts';
import type { TrackerState } from './trackerState.ts';
import { follow } from './tracking.ts';

export interface Analysis {
  cells: StormCell[];
  ancestry: Ancestry;
  tracker: TrackerState;
  motion: Motion;
}

/** The cells of the last frame in `history`, which is oldest first and may have gaps. */
export function analyse(history: readonly Observation[], tracker: TrackerState | null): Analysis {
  const { timeMs, field } = history.at(-1)!;
  const motion = estimateMotion(history);
  const { seen, missing } = follow(tracker?.cells ?? [], findRegions(field), motion, timeMs);
  return {
    cells: seen.map(describe),
    ancestry: Object.fromEntries(
      seen
        .filter(({ ancestors }) => ancestors.length > 0)
        .map(({ id, ancestors }) => [id, ancestors]),
    ),
    tracker: { version: 2, cells: [...seen, ...missing] },
    motion,
  };
}
