import { HOUR_MS, type StormCell } from '@storm-alert/domain';

import type { Observation } from '../radar/field.ts';
import type { Ancestry } from './ancestry.ts';
import { describe } from './cells/describe.ts';
import { findRegions } from './cells/regions.ts';
import { clean, type Cleaned } from './cleaning/clean.ts';
import type { FixedEcho } from './cleaning/fixedEcho.ts';
import { estimateMotion, pairsOf } from './motion/estimate.ts';
import { meanVelocity, type EchoMotion } from './motion/motionField.ts';
import { pastOf } from './motion/standing.ts';
import { follow } from './tracking/follow.ts';
import { lastKnownMotion, motionRecord, type TrackerState } from './tracking/trackerState.ts';

/** Under about 5 km/h a cell reads as staying where it is, which only its own past can show. */
const SLOW_PX_A_MINUTE = 0.1;

export interface Analysis {
  /** The frames that it was made from, oldest first. The last is its own. */
  history: readonly Observation[];
  cells: StormCell[];
  ancestry: Ancestry;
  tracker: TrackerState;
  motion: EchoMotion;
}

/** The cells of the last frame in `history`, which is oldest first and may have gaps. */
export function analyse(history: readonly Observation[], tracker: TrackerState | null): Analysis {
  const { timeMs, field } = history.at(-1)!;
  const pairs = pairsOf(history);
  const lastKnown = lastKnownMotion(tracker, timeMs);
  const { measured, ...flow } = estimateMotion(pairs, lastKnown);
  const regions = findRegions(field).map((region) => {
    const around = meanVelocity(flow, region.pixels);
    const { wasInPlace, standing } = pastOf(region.pixels, pairs, around);
    const motionUnknown = Math.hypot(around.east, around.south) < SLOW_PX_A_MINUTE && !wasInPlace;
    const velocity = standing || motionUnknown ? { east: 0, south: 0 } : around;
    return { ...region, ...velocity, standing, motionUnknown };
  });
  const { seen, missing } = follow(tracker?.cells ?? [], regions, flow, timeMs);
  const descended = seen.filter(({ ancestors }) => ancestors.length > 0);
  return {
    history,
    cells: seen.map((tracked, index) => describe(tracked, regions[index]!)),
    ancestry: Object.fromEntries(descended.map(({ id, ancestors }) => [id, ancestors])),
    tracker: {
      version: 3,
      cells: [...seen, ...missing],
      motion: measured ? motionRecord(flow, timeMs) : tracker?.motion,
    },
    motion: {
      ...flow,
      known: measured || lastKnown !== undefined,
      standing: regions.filter(({ standing }) => standing).map(({ pixels }) => pixels),
    },
  };
}

/** What one frame hands on to the next. */
export interface Memory {
  history: readonly Observation[];
  tracker: TrackerState | null;
  fixedEcho: FixedEcho;
}
export const NO_MEMORY: Memory = { history: [], tracker: null, fixedEcho: [] };

/** Cleans and analyses each frame in turn, oldest first. The server, `verify` and `fit` all go through this. */
export function* analyseAll(
  frames: readonly Observation[],
  before: Memory = NO_MEMORY,
): Generator<Analysis & Cleaned> {
  for (const raw of frames) {
    const hour = before.history.filter(({ timeMs }) => timeMs >= raw.timeMs - HOUR_MS);
    const cleaned = clean(raw, before.fixedEcho, hour, lastKnownMotion(before.tracker, raw.timeMs));
    const analysis = { ...cleaned, ...analyse([...hour, cleaned.frame], before.tracker) };
    before = analysis;
    yield analysis;
  }
}
