import {
  COVERAGE,
  RAIN_BANDS,
  UNOBSERVED_SHADE,
  unpackArea,
  type Bounds,
} from '@storm-alert/domain';
import { weakMapMemoize } from 'reselect';

import type { FramePicture } from '../radar/run.ts';
import {
  byZoom,
  cornersOf,
  feature,
  INSTANT,
  ROUND,
  sourceOf,
  type Group,
  type MapTheme,
  type SceneLayer,
  type SceneSource,
} from './group.ts';

/** How much of the base map's colour the radar's grey hides. */
export const UNOBSERVED_OPACITY = 0.85 * UNOBSERVED_SHADE.opacity;
/** Unseen, but not 0, at which a phone's map may put off preparing the picture. */
const READY_OPACITY = 0.0001;

/** Pictures go under this layer and cells under the next, whenever they are mounted. */
export const ABOVE_RADAR = 'unobserved';
export const ABOVE_CELLS = 'coverage';

const WORLD = cornersOf([-180, -85, 180, 85]);
const EVERYWHERE = sourceOf([feature({ type: 'Polygon', coordinates: [[...WORLD, WORLD[0]]] })]);

export const unobservedGroup = weakMapMemoize((theme: MapTheme, grey: boolean): Group => ({
  id: 'unobserved',
  source: EVERYWHERE,
  below: theme.weatherBelow,
  layers: [
    {
      id: ABOVE_RADAR,
      type: 'fill',
      paint: {
        'fill-color': UNOBSERVED_SHADE.colour,
        'fill-antialias': false,
        'fill-opacity': grey ? UNOBSERVED_OPACITY : 0,
        'fill-opacity-transition': INSTANT,
      },
    },
  ],
}));

const OUTLINE = sourceOf([feature(COVERAGE)]);

export const coverageGroup = weakMapMemoize((theme: MapTheme): Group => ({
  id: 'coverage',
  source: OUTLINE,
  below: theme.weatherBelow,
  layers: [
    {
      id: ABOVE_CELLS,
      type: 'line',
      layout: ROUND,
      paint: { 'line-color': theme.boundary, 'line-width': byZoom(2.2, 5) },
    },
  ],
}));

/** With no room for the PNG, the rain's coarse outlines are drawn: Android's map reads no `data:` address. */
const rainSource = weakMapMemoize(({ uri, contours }: FramePicture, bounds: Bounds): SceneSource =>
  uri
    ? { type: 'image', url: uri, coordinates: cornersOf(bounds) }
    : sourceOf([feature({ type: 'MultiPolygon', coordinates: unpackArea(contours.rain) })]),
);

const COARSE_RAIN = RAIN_BANDS[1]!;

function rainLayer(id: string, { type }: SceneSource, opacity: number): SceneLayer {
  return type === 'image'
    ? {
        id,
        type: 'raster',
        paint: {
          'raster-opacity': opacity,
          'raster-opacity-transition': INSTANT,
          'raster-fade-duration': 0,
        },
      }
    : {
        id,
        type: 'fill',
        paint: {
          'fill-color': COARSE_RAIN.colour,
          'fill-opacity': opacity * COARSE_RAIN.opacity,
          'fill-opacity-transition': INSTANT,
        },
      };
}

export const rainGroup = weakMapMemoize(
  (picture: FramePicture, bounds: Bounds, key: string, theme: MapTheme, shown: boolean): Group => {
    const [id, source] = [`radar-${key}`, rainSource(picture, bounds)];
    const opacity = shown ? theme.rainOpacity : READY_OPACITY;
    return { id, source, below: ABOVE_RADAR, layers: [rainLayer(id, source, opacity)] };
  },
);
