import { HOUR_MS, MINUTE_MS } from '@storm-alert/domain';

import { bilinear } from '../nowcast/motion/motionField.ts';
import type { Observation } from '../radar/field.ts';
import { blur, emptyPlane, PLANE, type Plane } from './blocks.ts';
import { coverOf, type Cover } from './cover.ts';
import { isOnPlane, type Wind } from './wind.ts';

const { width, size } = PLANE;
const GROWTH_MINUTES = 10;
/** Growth counts for less the shorter the history is. With this much, it counts half. */
const HALF_BELIEVED_MS = 30 * MINUTE_MS;
/** A cover well under this says nothing of growth. */
const SCANT_COVER = 0.03;

interface PastHour {
  /** The mean storm cover around each block, for as long as it was observed. */
  activity: Plane;
  /** How heavy rain grew as it crossed each block, as it does over a slope or a line of convergence. */
  groundGrowth: Plane;
  /** How all rain grew in the wider region. */
  regionGrowth: Plane;
}

function meanCover(frames: readonly Observation[], kind: keyof Cover): Plane {
  const [mean, share] = [emptyPlane(), 1 / frames.length];
  for (const { field } of frames) {
    const plane = coverOf(field)[kind];
    for (let i = 0; i < size; i++) mean[i]! += plane[i]! * share;
  }
  return mean;
}

/** Growth is logarithmic and by the minute: the cover against that of the same air 10 minutes before. */
export function pastHourOf(history: readonly Observation[], wind: Wind): PastHour {
  const nowMs = history.at(-1)!.timeMs;
  const frames = history.filter(({ timeMs }) => timeMs >= nowMs - HOUR_MS);
  const withFrameAt = (minutes: number): Observation[] =>
    frames.filter((a) => frames.some((b) => b.timeMs === a.timeMs + minutes * MINUTE_MS));
  const [earlier, later] = [withFrameAt(GROWTH_MINUTES), withFrameAt(-GROWTH_MINUTES)];
  const spanMs = nowMs - frames[0]!.timeMs;
  const belief = spanMs / (spanMs + HALF_BELIEVED_MS);
  const unobserved = meanCover(frames, 'unobserved');

  // Ground that any frame missed is left out, or a radar that fails would look like storms dying.
  function growth(kind: keyof Cover, sigmaKm: number): Plane {
    const [before, after] = [meanCover(earlier, kind), meanCover(later, kind)];
    const [brought, found] = [emptyPlane(), emptyPlane()];
    for (let i = 0; i < size; i++) {
      const x = (i % width) - GROWTH_MINUTES * wind.east[i]!;
      const y = Math.floor(i / width) - GROWTH_MINUTES * wind.south[i]!;
      if (unobserved[i] || !isOnPlane(x, y) || bilinear(unobserved, width, x, y)) continue;
      brought[i] = bilinear(before, width, x, y);
      found[i] = after[i]!;
    }
    const expected = blur(brought, sigmaKm);
    return blur(found, sigmaKm).map(
      (cover, i) =>
        (belief / GROWTH_MINUTES) * Math.log((cover + SCANT_COVER) / (expected[i]! + SCANT_COVER)),
    );
  }

  const storm = meanCover(frames, 'storm').map(
    (mean, i) => mean && mean / Math.max(0.01, 1 - unobserved[i]!),
  );
  return {
    activity: blur(storm, 12),
    groundGrowth: growth('heavy', 6),
    regionGrowth: growth('rain', 25),
  };
}
