import { gapToGround, groundOf, STORM_LEVEL, type Target } from '@storm-alert/domain';

import { ready, type LocalRun } from '../radar/run.ts';

/** When a storm was last seen inside the radius. Null while one is there, and if none was. */
export function lastStormMs({ frames, latest }: LocalRun, target: Target): number | null {
  const last = frames.findLast(({ kind, cells }) => {
    if (kind !== 'observed') return false;
    const storms = ready(cells)?.filter(({ intensity }) => intensity >= STORM_LEVEL) ?? [];
    return gapToGround(groundOf(storms.map(({ polygon }) => polygon)), target, target.radiusKm);
  });
  return last && last !== latest && ready(latest.cells) ? last.timeMs : null;
}
