import { gapToGround, groundOf, STORM_LEVEL, type Target } from '@storm-alert/domain';

import { ready, type LocalRun } from '../radar/run.ts';

/** When a storm was last seen inside the radius. Null while one is there, if none was, and if a later frame has not loaded. */
export function lastStormMs({ frames, latest }: LocalRun, target: Target): number | null {
  const last = frames.findLast(({ kind, cells }) => {
    if (kind !== 'observed') return false;
    const storms = ready(cells)?.filter(({ intensity }) => intensity >= STORM_LEVEL);
    if (!storms) return true;
    return gapToGround(groundOf(storms.map(({ polygon }) => polygon)), target, target.radiusKm);
  });
  return last && last !== latest && ready(last.cells) ? last.timeMs : null;
}
