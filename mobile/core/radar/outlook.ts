import {
  distanceKm,
  HORIZON_MINUTES,
  isInCoverage,
  isInside,
  mainThreat,
  MINUTE_MS,
  sweepOf,
  waypointsOf,
  type FramesReply,
  type Intensity,
  type Point,
  type StormCell,
  type Sweep,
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
  | { kind: 'loading' | 'noRadar' | 'unseen' | 'noPosition'; threat: null };

/** Recent radar: its cells, and where it is blind. */
interface Sky {
  sweeps: Sweep[];
  latestMs: number;
  unobserved: FramesReply['unobserved'] | undefined;
}

export interface AreaOutlook {
  /** In the coverage or heading into it, strongest first. */
  cells: StormCell[];
  partlyUnseen: boolean;
}

/** The largest towns stand for the area when asking whether the radar sees all of it. */
const SAMPLE_TOWNS = TOWNS.slice(0, 300);

export const sweepsOf: (cells: readonly StormCell[]) => Sweep[] = weakMapMemoize(
  (cells: readonly StormCell[]) => cells.map((cell) => sweepOf(cell)),
);

export function isUnseen(unobserved: Sky['unobserved'], point: Point): boolean {
  return unobserved?.some((polygon) => isInside(polygon, point)) ?? false;
}

export function placeOutlook(
  { sweeps, latestMs, unobserved }: Sky,
  target: Target,
  minIntensity: Intensity,
): Outlook {
  const { radiusKm } = target;
  const threat = mainThreat(sweeps, target, minIntensity);
  if (threat) return { kind: 'threat', threat, radiusKm };
  if (isUnseen(unobserved, target) || !isInCoverage(target)) return { kind: 'unseen', threat };
  return { kind: 'clear', threat, radiusKm, untilMs: latestMs + HORIZON_MINUTES * MINUTE_MS };
}

export function touchesCoverage(cell: StormCell): boolean {
  return (
    waypointsOf(cell).some(isInCoverage) ||
    cell.polygon.coordinates[0]!.some(([lon, lat]) => isInCoverage({ lat, lon }))
  );
}

export function areaOutlook(sweeps: Sweep[], unobserved: Sky['unobserved']): AreaOutlook {
  return {
    cells: sweeps
      .map(({ cell }) => cell)
      .filter(touchesCoverage)
      .sort(strongestFirst),
    partlyUnseen: SAMPLE_TOWNS.some((town) => isUnseen(unobserved, town)),
  };
}

export function strongestFirst(a: StormCell, b: StormCell): number {
  return b.intensity - a.intensity || b.maxDbz - a.maxDbz;
}

/** The strongest cell within the radius in one frame: 0 for none, null where that is not known. */
export function levelNear(frame: Frame, { lat, lon, radiusKm }: Target): Intensity | 0 | null {
  const cells = ready(frame.cells);
  if (!cells) return null;
  const near = sweepsOf(cells).filter((sweep) => distanceKm(sweep, lat, lon) <= radiusKm);
  return near.map(({ cell }) => cell).sort(strongestFirst)[0]?.intensity ?? 0;
}
