import {
  courseOf,
  isInCoverage,
  waypointsOf,
  type Course,
  type StormCell,
} from '@storm-alert/domain';
import { weakMapMemoize } from 'reselect';

export const coursesOf: (cells: readonly StormCell[]) => Course[] = weakMapMemoize(
  (cells: readonly StormCell[]) => cells.map((cell) => courseOf(cell)),
);

export function touchesCoverage(cell: StormCell): boolean {
  return (
    waypointsOf(cell).some(isInCoverage) ||
    cell.polygon.coordinates[0]!.some(([lon, lat]) => isInCoverage({ lat, lon }))
  );
}

export function strongestFirst(a: StormCell, b: StormCell): number {
  return b.intensity - a.intensity || b.maxDbz - a.maxDbz;
}
