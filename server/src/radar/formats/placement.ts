import { LRUCache } from 'lru-cache';

import { UNOBSERVED, type Field } from '../field.ts';
import { GRID, latOf, lonOf } from '../grid.ts';
import { checkPixelCount } from '../limits.ts';
import { projector } from './projection.ts';

/** A source's own georeferencing. `left` and `top` are its outer corner, in the projection's units. */
export interface RasterLayout {
  projection: string;
  left: number;
  top: number;
  pixelWidth: number;
  pixelHeight: number;
  width: number;
  height: number;
}

export interface Placement {
  /** The part of the source that the grid needs; right and bottom are exclusive. */
  window: { left: number; top: number; right: number; bottom: number };
  /** For each pixel of the grid, its index in the window, or −1. */
  sourceIndex: Int32Array;
}

/** Between exact points this far apart, a straight line is within metres of the projection. */
const KNOT_PX = 8;
/** About 10 km. A coarser source has a damaged scale, and would spread one dry pixel over a province. */
const COARSEST_PX = 12;

const placements = new LRUCache<string, Placement>({ max: 4 });

function place(layout: RasterLayout): Placement {
  const project = projector(layout.projection);
  const across = Math.ceil(GRID.width / KNOT_PX) + 1;
  const knots = Array.from({ length: across * (Math.ceil(GRID.height / KNOT_PX) + 1) }, (_, i) =>
    project(lonOf((i % across) * KNOT_PX + 0.5), latOf(Math.floor(i / across) * KNOT_PX + 0.5)),
  );
  const window = { left: layout.width, top: layout.height, right: 0, bottom: 0 };
  const sourceIndex = new Int32Array(GRID.size).fill(-1);
  let covered = 0;
  for (let y = 0; y < GRID.height; y++) {
    const down = (y % KNOT_PX) / KNOT_PX;
    for (let x = 0; x < GRID.width; x++) {
      const along = (x % KNOT_PX) / KNOT_PX;
      const knot = Math.floor(y / KNOT_PX) * across + Math.floor(x / KNOT_PX);
      const corner = knots[knot]!;
      const east = knots[knot + 1]!;
      const south = knots[knot + across]!;
      const sourceX = corner[0] + (east[0] - corner[0]) * along + (south[0] - corner[0]) * down;
      const sourceY = corner[1] + (east[1] - corner[1]) * along + (south[1] - corner[1]) * down;
      const col = Math.floor((sourceX - layout.left) / layout.pixelWidth);
      const row = Math.floor((layout.top - sourceY) / layout.pixelHeight);
      if (!(col >= 0 && col < layout.width && row >= 0 && row < layout.height)) continue;
      covered++;
      sourceIndex[y * GRID.width + x] = row * layout.width + col;
      window.left = Math.min(window.left, col);
      window.top = Math.min(window.top, row);
      window.right = Math.max(window.right, col + 1);
      window.bottom = Math.max(window.bottom, row + 1);
    }
  }
  if (window.right === 0) throw new Error('its grid misses the area');
  if (covered > (window.right - window.left) * (window.bottom - window.top) * COARSEST_PX ** 2)
    throw new Error('its pixels are too large to show a storm');
  const inWindow = (index: number): number =>
    (Math.floor(index / layout.width) - window.top) * (window.right - window.left) +
    (index % layout.width) -
    window.left;
  return { window, sourceIndex: sourceIndex.map((index) => (index < 0 ? -1 : inWindow(index))) };
}

export function placementOf(layout: RasterLayout): Placement {
  checkPixelCount(layout.width * layout.height);
  const key = JSON.stringify(layout);
  const placement = placements.get(key) ?? place(layout);
  placements.set(key, placement);
  return placement;
}

/** Nearest-neighbour, so that no value is invented and a core keeps its peak. */
export function resample(
  { sourceIndex }: Placement,
  values: ArrayLike<number>,
  codeOf: (value: number) => number,
): Field {
  const field = new Uint8Array(GRID.size).fill(UNOBSERVED);
  for (let i = 0; i < GRID.size; i++) {
    if (sourceIndex[i]! >= 0) field[i] = codeOf(values[sourceIndex[i]!]!);
  }
  return field;
}
