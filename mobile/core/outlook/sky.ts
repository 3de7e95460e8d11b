import { outlookOf, skyOf, type Outlook, type Sky, type Target } from '@storm-alert/domain';
import { weakMapMemoize } from 'reselect';

import { ready, type LocalRun } from '../radar/run.ts';

const keptSky = weakMapMemoize(skyOf);
const keptOutlook = weakMapMemoize((sky: Sky, lat: number, lon: number, radiusKm: number) =>
  outlookOf(sky, { lat, lon, radiusKm }),
);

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

/** Worked out once a frame. It is kept by the place's numbers, since each screen makes its own object. */
export function outlookAt(sky: Sky, { lat, lon, radiusKm }: Target): Outlook {
  return keptOutlook(sky, lat, lon, radiusKm);
}
