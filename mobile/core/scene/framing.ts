import {
  boundsOf,
  offsetByKm,
  waypointsOf,
  type Point,
  type StormCell,
  type Target,
} from '@storm-alert/domain';

import { centredView, fittedView, revealingView, type MapView, type Window } from './view.ts';

/** Near enough to read a place's ring, and wide enough to see what is coming. */
const PLACE_ZOOM = 8;
const MARGIN_PX = 24;
/** Keeps a framed place clear of the buttons at the map's side. */
const BUTTONS_PX = 56;

const positionOf = ({ lat, lon }: Point): [number, number] => [lon, lat];

function withMargin(window: Window, sidePx = MARGIN_PX): Window {
  const { top, bottom, side } = window;
  return { ...window, top: top + MARGIN_PX / 2, bottom: bottom + MARGIN_PX, side: side + sidePx };
}

/** The least pan that uncovers the cell, and as much of its track as fits. Null for none. */
export function selectionView(view: MapView, cell: StormCell, window: Window): MapView | null {
  const clear = withMargin(window);
  const withTrack = revealingView(view, boundsOf(waypointsOf(cell).map(positionOf)), clear);
  return (
    revealingView(withTrack ?? view, boundsOf(cell.polygon.coordinates[0]!), clear) ?? withTrack
  );
}

/** Centres the cell once it strays from sight, so that the ground stands still for most steps. */
export function followingView(view: MapView, cell: StormCell, window: Window): MapView | null {
  const { centroidLat: lat, centroidLon: lon } = cell;
  const strayed = revealingView(view, [lon, lat, lon, lat], withMargin(window));
  return strayed && centredView({ lat, lon }, view.zoom, window);
}

function extentOf(place: Point | Target): Point[] {
  const km = 'radiusKm' in place ? place.radiusKm : 0;
  return [offsetByKm(place, -km, -km), offsetByKm(place, km, km)];
}

/** A place alone is centred. A cell is shown whole, with the place's ring or else its own track. */
export function framingView(
  view: MapView,
  { place, cell }: { place?: Point | Target; cell?: StormCell },
  window: Window,
): MapView | null {
  if (!cell) return place ? centredView(place, Math.max(view.zoom, PLACE_ZOOM), window) : null;
  const beside = (place ? extentOf(place) : waypointsOf(cell)).map(positionOf);
  const bounds = boundsOf([...cell.polygon.coordinates[0]!, ...beside]);
  return fittedView(bounds, withMargin(window, BUTTONS_PX), PLACE_ZOOM);
}
