import {
  boundsOf,
  COVERAGE,
  isInCoverage,
  waypointsOf,
  type Bounds,
  type StormCell,
} from '@storm-alert/domain';
import { weakMapMemoize } from 'reselect';

const BORDER: Bounds[] = COVERAGE.coordinates.flatMap((ring) =>
  ring.slice(1).map((end, index) => boundsOf([ring[index]!, end])),
);

/** Whether any point of the cell's track or outline is in the coverage. */
export const touchesCoverage = weakMapMemoize((cell: StormCell): boolean => {
  const track = waypointsOf(cell).map(({ lon, lat }): [number, number] => [lon, lat]);
  const points = track.concat(cell.polygon.coordinates[0]!);
  const [west, south, east, north] = boundsOf(points);
  const nearBorder = BORDER.some(
    (side) => side[0] <= east && side[2] >= west && side[1] <= north && side[3] >= south,
  );
  // Each test walks the whole border. Away from it, one point tells for all.
  return (nearBorder ? points : [points[0]!]).some(([lon, lat]) => isInCoverage({ lat, lon }));
});

export function strongestFirst(a: StormCell, b: StormCell): number {
  return b.intensity - a.intensity || b.maxDbz - a.maxDbz;
}
