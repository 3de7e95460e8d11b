import { HOUR_MS, MINUTE_MS, type Bounds } from '@storm-alert/domain';
import { TOWNS } from '@storm-alert/domain/towns';

import type { Log } from '../log.ts';
import { analyseAll, type Analysis } from '../nowcast/nowcast.ts';
import { UNOBSERVED, type Observation } from '../radar/field.ts';
import { GRID_BOUNDS } from '../radar/grid.ts';
import { readSequence, type Episode } from './episodes.ts';
import { latticeOver, maskOf, Places, stormPixels } from './truth.ts';

/** Where forecasts are scored, and from how long after a sequence begins. */
export interface Scope {
  bounds: Bounds;
  warmUpMinutes: number;
}
export const WHOLE_GRID: Scope = { bounds: GRID_BOUNDS, warmUpMinutes: 10 };
/** The cases on which pysteps was measured. */
export const COVERAGE_BOX: Scope = { bounds: [6.3, 43.2, 10.6, 46.6], warmUpMinutes: 15 };
/** The app's defaults, by which the alert rule is scored. */
export const ALERT_RULE = { level: 3, radiusKm: 10 } as const;
const OVERHEAD = { level: 2, km: 2 } as const;

/** An analysed frame, with what really happened in it: each array has 1 or 0 for every place. */
interface ReplayedFrame extends Analysis, Observation {
  /** A storm is over the place. */
  over: Record<'lattice' | 'towns', Uint8Array>;
  /** A storm of the alert rule's level is within its radius, and within twice that. */
  inRadius: Uint8Array;
  nearby: Uint8Array;
}

/** A frame that is scored, with the frames of the hour after it. */
export interface Forecast extends ReplayedFrame {
  later: ReplayedFrame[];
}

export interface Replay {
  /** 1 for each pixel that is scored. */
  area: Uint8Array;
  lattice: Places;
  towns: Places;
  frames: ReplayedFrame[];
  forecasts: Forecast[];
}

/** Runs radar through the product's own cleaning and analysis, which never see a later frame. */
export function replay(radar: readonly Observation[], { bounds, warmUpMinutes }: Scope): Replay {
  const area = maskOf(bounds);
  const seen = area.map(
    (inside, i) => +(inside && radar.every(({ field }) => field[i] !== UNOBSERVED)),
  );
  const [lattice, towns] = [new Places(latticeOver(bounds), seen), new Places(TOWNS, seen)];
  const frames = Array.from(analyseAll(radar), (analysis): ReplayedFrame => {
    const cleaned = analysis.history.at(-1)!;
    const storms = stormPixels(cleaned.field, OVERHEAD.level, area);
    const strong = stormPixels(cleaned.field, ALERT_RULE.level, area);
    return {
      ...analysis,
      ...cleaned,
      over: { lattice: lattice.near(storms, OVERHEAD.km), towns: towns.near(storms, OVERHEAD.km) },
      inRadius: lattice.near(strong, ALERT_RULE.radiusKm),
      nearby: lattice.near(strong, 2 * ALERT_RULE.radiusKm),
    };
  });
  const forecasts = frames
    .filter(({ timeMs }) => timeMs >= frames[0]!.timeMs + warmUpMinutes * MINUTE_MS)
    .filter(({ timeMs }) => timeMs + HOUR_MS <= frames.at(-1)!.timeMs)
    .map((frame) => ({
      ...frame,
      later: frames.filter(
        ({ timeMs }) => timeMs > frame.timeMs && timeMs <= frame.timeMs + HOUR_MS,
      ),
    }));
  return { area, lattice, towns, frames, forecasts };
}

/** Each sequence that can be scored, with its episode's name. Only one is in memory at a time. */
export async function* replayEach(
  episodes: readonly Episode[],
  scope: Scope,
  log: Log,
  onProgress: (done: number, total: number) => void,
): AsyncGenerator<[string, Replay]> {
  const total = episodes.flatMap(({ sequences }) => sequences.flat()).length;
  let [done, scored] = [0, 0];
  for (const { name, sequences } of episodes) {
    for (const sequence of sequences) {
      const replayed = replay(await readSequence(sequence, log), scope);
      if (replayed.forecasts.length > 0 && replayed.lattice.points.length > 0) {
        scored++;
        yield [name, replayed];
      }
      onProgress((done += sequence.length), total);
    }
  }
  if (scored === 0)
    throw new Error(
      `${total} radar frames, and none can be scored. That takes one with ${scope.warmUpMinutes} minutes of frames before it and an hour after it, over observed ground.`,
    );
}
