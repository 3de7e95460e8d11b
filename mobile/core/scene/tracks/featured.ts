import {
  contactMinutes,
  courseOf,
  distanceKm,
  STORM_LEVEL,
  waypointsOf,
  type Point,
  type StormCell,
  type Target,
} from '@storm-alert/domain';
import { weakMapMemoize } from 'reselect';

import { strongestFirst, touchesCoverage } from '../../radar/cells.ts';
import { isWithin, worldPixel, type Pixel } from '../camera/view.ts';
import type { Viewport } from '../group.ts';

/** Optional arrows are added while there are fewer than this in view. */
const FEW = 3;
/** From this level, a cell that is bound for the place has its arrow however many there are. */
const ALWAYS_FROM_LEVEL = 3;
/** An optional arrow's marks stay this far from those of the others. */
const SPACING_PX = 36;

/** A cell that gets the full arrow, with its waypoints on the screen. */
export interface Featured {
  cell: StormCell;
  path: Pixel[];
  selected: boolean;
}

/** Storms before showers, and the nearest first, as in the panel's words. */
const boundFor = weakMapMemoize((cells: readonly StormCell[], place: Target): StormCell[] => {
  const isShower = ({ intensity }: StormCell): number => Number(intensity < STORM_LEVEL);
  return cells
    .map(courseOf)
    .filter((course) => contactMinutes(course, place.lat, place.lon, place.radiusKm) < Infinity)
    .map((course) => ({ cell: course.cell, km: distanceKm(course, place.lat, place.lon) }))
    .sort((a, b) => isShower(a.cell) - isShower(b.cell) || a.km - b.km)
    .map(({ cell }) => cell);
});

/** A cell clear of the coverage counts as a level and a half weaker. */
const ranked = weakMapMemoize((cells: readonly StormCell[]): StormCell[] =>
  cells
    .map((cell) => ({ cell, weight: cell.intensity - (touchesCoverage(cell) ? 0 : 1.5) }))
    .sort((a, b) => b.weight - a.weight || strongestFirst(a.cell, b.cell))
    .map(({ cell }) => cell),
);

function areNear(a: readonly Pixel[], b: readonly Pixel[]): boolean {
  return a.some((one) => b.some(({ x, y }) => Math.hypot(x - one.x, y - one.y) < SPACING_PX));
}

/** The selected cell, those bound for the chosen place, and the strongest few in view, in that order. */
export const featuredOf = weakMapMemoize(
  (
    cells: readonly StormCell[],
    selectedId: string | null,
    chosen: Target | null,
    viewport: Viewport,
  ): Featured[] => {
    const isInView = (point: Point): boolean => isWithin(viewport.bounds, point);
    const featured: Featured[] = [];
    const offer = (cell: StormCell, wanted: (path: Pixel[]) => boolean): void => {
      if (featured.some((other) => other.cell === cell)) return;
      const path = waypointsOf(cell).map((point) => worldPixel(point, viewport.zoom));
      if (wanted(path)) featured.push({ cell, path, selected: cell.id === selectedId });
    };
    const inView = (): Featured[] =>
      featured.filter(({ cell }) => waypointsOf(cell).some(isInView));
    const hasRoom = (path: Pixel[], most: number): boolean =>
      inView().length < most && !inView().some((other) => areNear(other.path, path));

    for (const cell of cells) if (cell.id === selectedId) offer(cell, () => true);
    for (const cell of chosen ? boundFor(cells, chosen) : [])
      offer(cell, (path) => cell.intensity >= ALWAYS_FROM_LEVEL || hasRoom(path, FEW));
    // However many are bound for the place, the strongest of the rest has a turn.
    const most = Math.max(FEW, inView().length + 1);
    for (const cell of ranked(cells)) {
      if (inView().length === most) break;
      if (isInView(waypointsOf(cell)[0]!)) offer(cell, (path) => hasRoom(path, most));
    }
    return featured;
  },
);
