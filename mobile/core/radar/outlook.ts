import {
  courseOf,
  isInCoverage,
  outlookOf,
  skyOf,
  waypointsOf,
  type Course,
  type Outlook,
  type Sky,
  type StormCell,
  type Target,
} from '@storm-alert/domain';
import { weakMapMemoize } from 'reselect';

import { ready, type Run } from './run.ts';

export const coursesOf: (cells: readonly StormCell[]) => Course[] = weakMapMemoize(
  (cells: readonly StormCell[]) => cells.map((cell) => courseOf(cell)),
);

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

export function touchesCoverage(cell: StormCell): boolean {
  return (
    waypointsOf(cell).some(isInCoverage) ||
    cell.polygon.coordinates[0]!.some(([lon, lat]) => isInCoverage({ lat, lon }))
  );
}

export function strongestFirst(a: StormCell, b: StormCell): number {
  return b.intensity - a.intensity || b.maxDbz - a.maxDbz;
}
