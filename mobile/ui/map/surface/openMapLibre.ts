import 'maplibre-gl/dist/maplibre-gl.css';
import type { Point } from '@storm-alert/domain';
import { Asset } from 'expo-asset';
import * as maplibre from 'maplibre-gl';

import { MAX_ZOOM, MIN_ZOOM, PAN_BOUNDS, type MapView } from '../../../core/scene/camera/view.ts';
import { MAP_IMAGES } from './mapImages.ts';

const HOLD_MS = 550;

// Metro cannot bundle the worker, so the web build copies it beside the page.
maplibre.setWorkerUrl('/maplibre-gl-worker.mjs');

/** All are fetched at launch, since a pin may first need its picture once the network has gone. */
const IMAGES = new Map(
  Object.entries(MAP_IMAGES).map(([name, asset]) => [
    name,
    fetch(Asset.fromModule(asset).uri).then(async (reply) => createImageBitmap(await reply.blob())),
  ]),
);

export interface MapEvents {
  onReady(): void;
  /** The browser has taken the graphics context away, and the map's sources and layers with it. */
  onLost(): void;
  onRestored(): void;
  onRender(): void;
  onView(view: MapView): void;
  onUserMove(): void;
  onTap(point: Point): void;
  onHold(point: Point): void;
}

/** A press that stays put, or a right click, is a hold; the lift that ends a hold is no tap. */
function watchPresses(map: maplibre.Map, events: MapEvents): void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let press: 'elsewhere' | 'begun' | 'held' = 'elsewhere';
  const cancel = (): void => clearTimeout(timer);
  const hold = ({ lat, lng }: maplibre.LngLat): void => {
    cancel();
    if (press !== 'begun') return;
    press = 'held';
    events.onHold({ lat, lon: lng });
  };
  for (const start of ['mousedown', 'touchstart'] as const) {
    map.on(start, ({ lngLat }) => {
      cancel();
      press = 'begun';
      timer = setTimeout(() => hold(lngLat), HOLD_MS);
    });
  }
  for (const end of [
    'mouseup',
    'mouseout',
    'touchend',
    'touchcancel',
    'movestart',
    'remove',
  ] as const)
    map.on(end, cancel);
  // The browser would turn the lift into a click on whatever the hold has opened.
  map.on('touchend', ({ originalEvent }) => {
    if (press === 'held' && originalEvent.cancelable) originalEvent.preventDefault();
  });
  map.on('contextmenu', ({ lngLat }) => hold(lngLat));
  map.on('click', ({ lngLat }) => {
    if (press === 'begun') events.onTap({ lat: lngLat.lat, lon: lngLat.lng });
  });
}

export function viewOf(map: maplibre.Map): MapView {
  const { lat, lng } = map.getCenter();
  return { lat, lon: lng, zoom: map.getZoom() };
}

export function openMapLibre(
  container: HTMLElement,
  { style, view }: { style: maplibre.StyleSpecification; view: MapView },
  events: MapEvents,
): maplibre.Map {
  const map = new maplibre.Map({
    container,
    style,
    center: view,
    zoom: view.zoom,
    minZoom: MIN_ZOOM,
    maxZoom: MAX_ZOOM,
    maxBounds: PAN_BOUNDS,
    maxPitch: 0,
    dragRotate: false,
    attributionControl: false,
    // Fading symbols in would keep the map rendering for 300 ms after every step.
    fadeDuration: 0,
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  map.setMissingStyleImageResolver(async (name) => {
    const image = await IMAGES.get(name)!;
    if (!map.hasImage(name)) map.addImage(name, image);
  });
  void map.once('style.load', events.onReady);
  map.on('webglcontextlost', events.onLost);
  map.on('webglcontextrestored', events.onRestored);
  map.on('render', events.onRender);
  // A pan that takes over from our own move has no start of its own.
  map.on('move', ({ originalEvent }) => {
    if (originalEvent) events.onUserMove();
  });
  map.on('moveend', () => events.onView(viewOf(map)));
  watchPresses(map, events);
  // Browser tests and the console reach the map through its element.
  Object.assign(container, { map });
  return map;
}
