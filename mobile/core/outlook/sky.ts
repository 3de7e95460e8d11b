import { outlookOf, skyOf, type Outlook, type Sky, type Target } from '@storm-alert/domain';
import { weakMapMemoize } from 'reselect';

import { ready, type Run } from '../radar/run.ts';

const keptSky = weakMapMemoize(skyOf);
const keptOutlook = weakMapMemoize((sky: Sky, lat: number, lon: number, radiusKm: number) =>
  outlookOf(sky, { lat, lon, radiusKm }),
);

/** The run's latest observation. Null until its cells are in. */
export function skyIn({ latest, listing }: Run): Sky | null {
  const cells = ready(latest.cells);
  return cells && keptSky(cells, latest.timeMs, listing.unobserved);
}

/** Worked out once, however many screens show the place. */
export function outlookAt(sky: Sky, { lat, lon, radiusKm }: Target): Outlook {
  return keptOutlook(sky, lat, lon, radiusKm);
}
