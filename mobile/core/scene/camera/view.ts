import { kmPerDegreeLon, mercator, type Bounds, type Point } from '@storm-alert/domain';

/** Radar pixels are about 1 km, so there is nothing more to see further in. */
export const MIN_ZOOM = 5;
export const MAX_ZOOM = 13;

/** How far the map can be moved: the bundled map's extent. */
export const PAN_BOUNDS: Bounds = [1, 38, 15, 51];

const WORLD_PX_AT_ZOOM_0 = 512;

export interface MapView extends Point {
  zoom: number;
}

/** The map's size, and how much of each side is covered by controls. */
export interface MapWindow {
  width: number;
  height: number;
  top: number;
  bottom: number;
  side: number;
}

export interface Pixel {
  x: number;
  y: number;
}

export function worldPixel({ lat, lon }: Point, zoom: number): Pixel {
  const worldPx = WORLD_PX_AT_ZOOM_0 * 2 ** zoom;
  return { x: mercator.x(lon) * worldPx, y: mercator.y(lat) * worldPx };
}

function viewAt({ x, y }: Pixel, zoom: number): MapView {
  const worldPx = WORLD_PX_AT_ZOOM_0 * 2 ** zoom;
  return { lat: mercator.lat(y / worldPx), lon: mercator.lon(x / worldPx), zoom };
}

export function kmPerPixel(lat: number, zoom: number): number {
  return (kmPerDegreeLon(lat) * 360) / (WORLD_PX_AT_ZOOM_0 * 2 ** zoom);
}

export function isWithin([west, south, east, north]: Bounds, { lat, lon }: Point): boolean {
  return lon >= west && lat >= south && lon <= east && lat <= north;
}

/** The view that has the point in the middle of the uncovered part. */
export function centredView(point: Point, zoom: number, window: MapWindow): MapView {
  const { x, y } = worldPixel(point, zoom);
  return viewAt({ x, y: y + (window.bottom - window.top) / 2 }, zoom);
}

/** The ground that no control covers. */
export function uncoveredBounds(view: MapView, window: MapWindow): Bounds {
  const { x, y } = worldPixel(view, view.zoom);
  const [halfWidth, halfHeight] = [window.width / 2 - window.side, window.height / 2];
  const northWest = viewAt({ x: x - halfWidth, y: y - halfHeight + window.top }, view.zoom);
  const southEast = viewAt({ x: x + halfWidth, y: y + halfHeight - window.bottom }, view.zoom);
  return [northWest.lon, southEast.lat, southEast.lon, northWest.lat];
}

export function fittedView(bounds: Bounds, window: MapWindow, maxZoom = MAX_ZOOM): MapView {
  const from = worldPixel({ lon: bounds[0], lat: bounds[3] }, 0);
  const to = worldPixel({ lon: bounds[2], lat: bounds[1] }, 0);
  const scale = Math.min(
    (window.width - 2 * window.side) / (to.x - from.x),
    Math.max(1, window.height - window.top - window.bottom) / (to.y - from.y),
  );
  const zoom = Math.max(MIN_ZOOM, Math.min(maxZoom, Math.log2(scale)));
  return centredView(viewAt({ x: (from.x + to.x) / 2, y: (from.y + to.y) / 2 }, 0), zoom, window);
}
