import { COVERAGE, UNOBSERVED_SHADE, type Bounds } from '@storm-alert/domain';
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
  type SceneSource,
} from './group.ts';

/** How much of the base map's colour the radar's grey hides. */
export const UNOBSERVED_OPACITY = 0.85 * UNOBSERVED_SHADE.opacity;
/** Unseen, but not 0, at which a phone's map may put off preparing the picture. */
const READY_OPACITY = 0.0001;

/** A picture is the one on show, a step away from it, or further. */
export type Exposure = 'shown' | 'next' | 'hidden';

/** Pictures go under this layer and cells under the next, whenever they are mounted. */
export const ABOVE_RADAR = 'unobserved';
export const ABOVE_CELLS = 'coverage';

const WORLD = cornersOf([-180, -85, 180, 85]);
const EVERYWHERE = sourceOf([feature({ type: 'Polygon', coordinates: [[...WORLD, WORLD[0]]] })]);

export type Grey = 'none' | 'all';

/** Greys the whole map while there is no picture, so that it cannot pass for a clear sky. */
export const unobservedGroup = weakMapMemoize((theme: MapTheme, grey: Grey): Group => ({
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
        'fill-opacity': grey === 'all' ? UNOBSERVED_OPACITY : 0,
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

const pictureSource = weakMapMemoize(({ uri }: FramePicture, bounds: Bounds): SceneSource => ({
  type: 'image',
  url: uri,
  coordinates: cornersOf(bounds),
}));

/** Every frame stays mounted and a step changes opacity only, so the loop never blinks. */
export const pictureGroup = weakMapMemoize(
  (
    picture: FramePicture,
    bounds: Bounds,
    key: string,
    theme: MapTheme,
    exposure: Exposure,
  ): Group => ({
    id: `radar-${key}`,
    source: pictureSource(picture, bounds),
    below: ABOVE_RADAR,
    layers: [
      {
        id: `radar-${key}`,
        type: 'raster',
        paint: {
          'raster-opacity': { shown: theme.rainOpacity, next: READY_OPACITY, hidden: 0 }[exposure],
          'raster-opacity-transition': INSTANT,
          'raster-fade-duration': 0,
        },
      },
    ],
  }),
);
