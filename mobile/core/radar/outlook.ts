import {
  distanceKm,
  HORIZON_MINUTES,
  isInCoverage,
  isInside,
  mainThreat,
  MINUTE_MS,
  courseOf,
  waypointsOf,
  type FramesReply,
  type Intensity,
  type Point,
  type StormCell,
  type Course,
  type Target,
  type Threat,
} from '@storm-alert/domain';
import { TOWNS } from '@storm-alert/domain/towns';
import { weakMapMemoize } from 'reselect';

import { ready, type Frame } from './run.ts';

/** Only `clear` is an all-clear, and it needs recent radar that sees the place. */
export type Outlook =
  | { kind: 'threat'; threat: Threat; radiusKm: number }
  | { kind: 'clear'; threat: null; radiusKm: number; untilMs: number }
  | { kind: 'loading' | 'noRadar' | 'unobserved' | 'noPosition'; threat: null };

/** Recent radar: its cells, and the ground that it does not observe. */
interface Sky {
  courses: Course[];
  latestMs: number;
  unobserved: FramesReply['unobserved'] | undefined;
}

export interface AreaOutlook {
  /** In the coverage or heading into it, strongest first. */
  cells: StormCell[];
  partlyUnobserved: boolean;
}

/** The largest towns stand for the area when asking whether the radar sees all of it. */
const SAMPLE_TOWNS = TOWNS.slice(0, 300);

export const coursesOf: (cells: readonly StormCell[]) => Course[] = weakMapMemoize(
  (cells: readonly StormCell[]) => cells.map((cell) => courseOf(cell)),
);

export function isUnobserved(unobserved: Sky['unobserved'], point: Point): boolean {
  return unobserved?.some((polygon) => isInside(polygon, point)) ?? false;
}

export function placeOutlook(
  { courses, latestMs, unobserved }: Sky,
  target: Target,
  minIntensity: Intensity,
): Outlook {
  const { radiusKm } = target;
  const threat = mainThreat(courses, target, minIntensity);
  if (threat) return { kind: 'threat', threat, radiusKm };
  if (isUnobserved(unobserved, target) || !isInCoverage(target))
    return { kind: 'unobserved', threat };
  return { kind: 'clear', threat, radiusKm, untilMs: latestMs + HORIZON_MINUTES * MINUTE_MS };
}

export function touchesCoverage(cell: StormCell): boolean {
  return (
    waypointsOf(cell).some(isInCoverage) ||
    cell.polygon.coordinates[0]!.some(([lon, lat]) => isInCoverage({ lat, lon }))
  );
}

export function areaOutlook(courses: Course[], unobserved: Sky['unobserved']): AreaOutlook {
  return {
    cells: courses
      .map(({ cell }) => cell)
      .filter(touchesCoverage)
      .sort(strongestFirst),
    partlyUnobserved: SAMPLE_TOWNS.some((town) => isUnobserved(unobserved, town)),
  };
}

export function strongestFirst(a: StormCell, b: StormCell): number {
  return b.intensity - a.intensity || b.maxDbz - a.maxDbz;
}

/** The strongest cell within the radius in one frame: 0 for none, null where that is not known. */
export function levelNear(frame: Frame, { lat, lon, radiusKm }: Target): Intensity | 0 | null {
  const cells = ready(frame.cells);
  if (!cells) return null;
  const near = coursesOf(cells).filter((course) => distanceKm(course, lat, lon) <= radiusKm);
  return near.map(({ cell }) => cell).sort(strongestFirst)[0]?.intensity ?? 0;
}
