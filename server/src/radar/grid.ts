import { FRAME_TILE, kmPerDegreeLon, mercator, type Bounds } from '@storm-alert/domain';

const WORLD_PX = FRAME_TILE.sizePx * 2 ** FRAME_TILE.z;
const [WEST, SOUTH, EAST, NORTH] = [4.3, 42, 11.25, 47.5];

const left = Math.floor(mercator.x(WEST) * WORLD_PX);
const top = Math.floor(mercator.y(NORTH) * WORLD_PX);
const width = Math.ceil(mercator.x(EAST) * WORLD_PX) - left;
const height = Math.ceil(mercator.y(SOUTH) * WORLD_PX) - top;

/** The one lattice: a window, at `left` and `top`, on the world's Web Mercator pixels. */
export const GRID = { left, top, width, height, size: width * height } as const;

// Columns and rows are continuous: pixel (0, 0) spans 0 to 1, and its centre is at 0.5.
export const lonOf = (col: number): number => mercator.lon((left + col) / WORLD_PX);
export const latOf = (row: number): number => mercator.lat((top + row) / WORLD_PX);
export const colOf = (lon: number): number => mercator.x(lon) * WORLD_PX - left;
export const rowOf = (lat: number): number => mercator.y(lat) * WORLD_PX - top;

/** The side of a pixel on the ground, which shrinks towards the north. */
export function pixelKm(row: number): number {
  return (kmPerDegreeLon(latOf(row)) * 360) / WORLD_PX;
}

export const GRID_BOUNDS: Bounds = [lonOf(0), latOf(height), lonOf(width), latOf(0)];
