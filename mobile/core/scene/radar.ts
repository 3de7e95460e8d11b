import { COVERAGE, FRAME_TILE_BOUNDS, UNOBSERVED_SHADE, type Bounds } from '@storm-alert/domain';
import { weakMapMemoize } from 'reselect';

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
import type { Picture } from './picture.ts';

/** How much of the base map's colour the radar's grey hides. */
export const UNOBSERVED_OPACITY = 0.85 * UNOBSERVED_SHADE.opacity;
/** Unseen, but not 0, at which a phone's map may put off preparing the picture. */
const READY_OPACITY = 0.0001;

/** A picture is the one on show, a step away from it, or further. */
export type Exposure = 'shown' | 'next' | 'hidden';

/** Pictures go under this layer and cells under the next, whenever they are mounted. */
export const ABOVE_RADAR = 'unobserved-beyond';
export const ABOVE_CELLS = 'coverage';

const WORLD: Bounds = [-180, -85, 180, 85];

function ringOf(bounds: Bounds): number[][] {
  const corners = cornersOf(bounds);
  return [...corners, corners[0]];
}

const UNOBSERVED_GROUND = sourceOf([
  feature(
    { type: 'Polygon', coordinates: [ringOf(WORLD), ringOf(FRAME_TILE_BOUNDS).reverse()] },
    { area: 'beyond' },
  ),
  feature({ type: 'Polygon', coordinates: [ringOf(FRAME_TILE_BOUNDS)] }, { area: 'tile' }),
]);

/** The grey that the shown frame does not bring with it: none, that beyond a complete tile, or all. */
export type Grey = 'none' | 'beyond' | 'all';

export const unobservedGroup = weakMapMemoize((theme: MapTheme, grey: Grey): Group => ({
  id: 'unobserved',
  source: UNOBSERVED_GROUND,
  below: theme.weatherBelow,
  layers: (['beyond', 'tile'] as const).map((area) => ({
    id: `unobserved-${area}`,
    type: 'fill',
    filter: ['==', ['get', 'area'], area],
    paint: {
      'fill-color': UNOBSERVED_SHADE.colour,
      'fill-antialias': false,
      'fill-opacity': grey === 'all' || grey === area ? UNOBSERVED_OPACITY : 0,
      'fill-opacity-transition': INSTANT,
    },
  })),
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

const pictureSource = weakMapMemoize(({ uri, smooth }: Picture): SceneSource => ({
  type: 'image',
  url: uri,
  coordinates: cornersOf(smooth?.bounds ?? FRAME_TILE_BOUNDS),
}));

/** Every frame stays mounted and a step changes opacity only, so the loop never blinks. */
export const pictureGroup = weakMapMemoize(
  (picture: Picture, key: string, theme: MapTheme, exposure: Exposure): Group => ({
    id: `radar-${key}`,
    source: pictureSource(picture),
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
