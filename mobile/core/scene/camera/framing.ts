import {
  boundsOf,
  offsetByKm,
  waypointsOf,
  type Point,
  type StormCell,
  type Target,
} from '@storm-alert/domain';

import {
  centredView,
  fittedView,
  isWithin,
  uncoveredBounds,
  type MapView,
  type MapWindow,
} from './view.ts';

/** Near enough to read a place's ring, and wide enough to see what is coming. */
const PLACE_ZOOM = 8;
const MARGIN_PX = 24;
/** Keeps what is framed clear of the buttons at the map's side. */
const BUTTONS_PX = 64;
/** Room for the pin and label of a place that lies at the top of the view. */
const PIN_LABEL_PX = 64;

const positionOf = ({ lat, lon }: Point): [number, number] => [lon, lat];

function withMargin(window: MapWindow): MapWindow {
  const { top, bottom } = window;
  return { ...window, top: top + MARGIN_PX / 2, bottom: bottom + MARGIN_PX, side: BUTTONS_PX };
}

/** Centres the cell once it strays from sight, so that the ground stands still for most steps. */
export function followingView(view: MapView, cell: StormCell, window: MapWindow): MapView | null {
  const centroid = { lat: cell.centroidLat, lon: cell.centroidLon };
  const inSight = isWithin(uncoveredBounds(view, withMargin(window)), centroid);
  return inSight ? null : centredView(centroid, view.zoom, window);
}

function extentOf(place: Point | Target): Point[] {
  const km = 'radiusKm' in place ? place.radiusKm : 0;
  return [offsetByKm(place, -km, -km), offsetByKm(place, km, km)];
}

/** A place alone is centred. A cell is shown whole, with the place's ring or else its own track. */
export function framingView(
  view: MapView,
  { place, cell }: { place?: Point | Target; cell?: StormCell },
  window: MapWindow,
): MapView | null {
  if (!cell) return place ? centredView(place, Math.max(view.zoom, PLACE_ZOOM), window) : null;
  const beside = (place ? extentOf(place) : waypointsOf(cell)).map(positionOf);
  const bounds = boundsOf([...cell.polygon.coordinates[0]!, ...beside]);
  const top = window.top + (place && place.lat > cell.centroidLat ? PIN_LABEL_PX : 0);
  return fittedView(bounds, withMargin({ ...window, top }), PLACE_ZOOM);
}
