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
export interface Window {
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

function boxOf([west, south, east, north]: Bounds, zoom: number): [Pixel, Pixel] {
  return [worldPixel({ lon: west, lat: north }, zoom), worldPixel({ lon: east, lat: south }, zoom)];
}

/** The view that has the point in the middle of the uncovered part. */
export function centredView(point: Point, zoom: number, window: Window): MapView {
  const { x, y } = worldPixel(point, zoom);
  return viewAt({ x, y: y + (window.bottom - window.top) / 2 }, zoom);
}

/** The ground that no control covers. */
export function uncoveredBounds(view: MapView, window: Window): Bounds {
  const { x, y } = worldPixel(view, view.zoom);
  const [halfWidth, halfHeight] = [window.width / 2, window.height / 2];
  const northWest = viewAt({ x: x - halfWidth, y: y - halfHeight + window.top }, view.zoom);
  const southEast = viewAt({ x: x + halfWidth, y: y + halfHeight - window.bottom }, view.zoom);
  return [northWest.lon, southEast.lat, southEast.lon, northWest.lat];
}

export function fittedView(bounds: Bounds, window: Window, maxZoom = MAX_ZOOM): MapView {
  const [from, to] = boxOf(bounds, 0);
  const scale = Math.min(
    (window.width - 2 * window.side) / (to.x - from.x),
    Math.max(1, window.height - window.top - window.bottom) / (to.y - from.y),
  );
  const zoom = Math.max(MIN_ZOOM, Math.min(maxZoom, Math.log2(scale)));
  return centredView(viewAt({ x: (from.x + to.x) / 2, y: (from.y + to.y) / 2 }, 0), zoom, window);
}

/** The least pan that uncovers the bounds, or centres them if they are too large; null for none. */
export function revealingView(view: MapView, bounds: Bounds, window: Window): MapView | null {
  const centre = worldPixel(view, view.zoom);
  const [from, to] = boxOf(bounds, view.zoom);
  const shift = (before: number, after: number): number =>
    before > after ? Math.max(after, Math.min(0, before)) : (before + after) / 2;
  const [halfWidth, halfHeight] = [window.width / 2, window.height / 2];
  const x = shift(
    from.x - (centre.x - halfWidth + window.side),
    to.x - (centre.x + halfWidth - window.side),
  );
  const y = shift(
    from.y - (centre.y - halfHeight + window.top),
    to.y - (centre.y + halfHeight - window.bottom),
  );
  return Math.abs(x) < 1 && Math.abs(y) < 1
    ? null
    : viewAt({ x: centre.x + x, y: centre.y + y }, view.zoom);
}
