import type { StormCell } from '@storm-alert/domain';

import type { Observation } from '../radar/field.ts';
import type { Ancestry } from './ancestry.ts';
import { describe } from './cells/describe.ts';
import { estimateMotion, pairsOf } from './motion.ts';
import { meanVelocity, type EchoMotion } from './motion/motionField.ts';
import { findRegions } from './cells/regions.ts';
import { signsOf } from './signs.ts';
import { isStanding } from './motion/standing.ts';
import type { Tracked, TrackerState } from './tracking/trackerState.ts';
import { follow } from './tracking/follow.ts';

export interface Analysis {
  cells: StormCell[];
  ancestry: Ancestry;
  tracker: TrackerState;
  motion: EchoMotion;
}

export function ancestryOf(cells: readonly Tracked[]): Ancestry {
  return Object.fromEntries(
    cells
      .filter(({ ancestors }) => ancestors.length > 0)
      .map(({ id, ancestors }) => [id, ancestors]),
  );
}

/** The cells of the last frame in `history`, which is oldest first and may have gaps. */
export function analyse(history: readonly Observation[], tracker: TrackerState | null): Analysis {
  const { timeMs, field } = history.at(-1)!;
  const pairs = pairsOf(history);
  const flow = estimateMotion(pairs);
  const regions = findRegions(field).map((region) => {
    const around = meanVelocity(flow, region.pixels);
    const standing = isStanding(region.pixels, pairs, around);
    return { ...region, ...(standing ? { east: 0, south: 0 } : around), standing };
  });
  const { seen, missing } = follow(tracker?.cells ?? [], regions, flow, timeMs);
  return {
    cells: seen.map((cell, index) => ({
      ...describe(cell),
      coreDbz: regions[index]!.coreDbz,
      signs: signsOf(cell, history),
    })),
    ancestry: ancestryOf(seen),
    tracker: { version: 2, cells: [...seen, ...missing] },
    motion: {
      ...flow,
      standing: regions.filter(({ standing }) => standing).map(({ pixels }) => pixels),
    },
  };
}

/** Each frame's analysis in turn, from `first` on. None sees a later frame. */
export function* analyseAll(
  history: readonly Observation[],
  first = 0,
  tracker: TrackerState | null = null,
): Generator<Analysis> {
  for (let index = first; index < history.length; index++) {
    const analysis = analyse(history.slice(0, index + 1), tracker);
    ({ tracker } = analysis);
    yield analysis;
  }
}
