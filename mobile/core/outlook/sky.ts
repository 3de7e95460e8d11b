import { skyOf, type Sky } from '@storm-alert/domain';
import { weakMapMemoize } from 'reselect';

import { ready, type LocalRun } from '../radar/run.ts';

const keptSky = weakMapMemoize(skyOf);

export function isSkyLoading({ latest, chance }: LocalRun): boolean {
  return [latest.cells, latest.picture, chance].includes('loading');
}

/** The run's latest observation. Null without its cells, and while any part of it is loading. */
export function skyIn(run: LocalRun): Sky | null {
  const { latest, listing, chance } = run;
  const cells = ready(latest.cells);
  if (!cells || isSkyLoading(run)) return null;
  const contours = ready(latest.picture)?.contours;
  return keptSky(cells, latest.timeMs, listing.unobserved, contours, ready(chance));
}
