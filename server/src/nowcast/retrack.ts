import { haversineKm, type StormCell } from '@storm-alert/domain';

import type { Observation } from '../radar/field.ts';
import { latOf, lonOf } from '../radar/grid.ts';
import type { Ancestry } from './ancestry.ts';
import { analyse } from './nowcast.ts';
import type { TrackerState } from './trackerState.ts';

const SAME_CELL_KM = 1;

/**
 * Rebuilds the tracker's state from the frames. A cell that was published for the last of them keeps
 * its id and ancestors, so that nobody is alerted to it again.
 */
export function retrack(
  history: readonly Observation[],
  published: { cells: readonly StormCell[]; ancestry: Ancestry },
): TrackerState {
  let tracker: TrackerState | null = null;
  for (let count = 1; count <= history.length; count++)
    ({ tracker } = analyse(history.slice(0, count), tracker));
  const cells = published.cells.flatMap(({ id, centroidLat: lat, centroidLon: lon }) => {
    const same = tracker!.cells.find(
      ({ col, row }) =>
        haversineKm({ lat, lon }, { lat: latOf(row), lon: lonOf(col) }) < SAME_CELL_KM,
    );
    return same ? [{ ...same, id, ancestors: published.ancestry[id] ?? [] }] : [];
  });
  return { ...tracker!, cells };
}
