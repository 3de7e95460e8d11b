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

export const RADAR_OPACITY = 0.85;
/** Not 0, at which a phone's map may put off loading the picture. */
export const HIDDEN_OPACITY = 0.0001;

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

/** Grey beyond the frame's tile, and over the tile too while there is no picture for it. */
export const unobservedGroup = weakMapMemoize(
  (theme: MapTheme, radarOn: boolean, hasPicture: boolean): Group => ({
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
        'fill-opacity':
          radarOn && (area === 'beyond' || !hasPicture)
            ? UNOBSERVED_SHADE.opacity * RADAR_OPACITY
            : 0,
        'fill-opacity-transition': INSTANT,
      },
    })),
  }),
);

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
      paint: { 'line-color': theme.accent, 'line-width': byZoom(1.3, 2.5), 'line-opacity': 0.8 },
    },
  ],
}));

const pictureSource = weakMapMemoize(({ uri }: { uri: string }): SceneSource => ({
  type: 'image',
  url: uri,
  coordinates: cornersOf(FRAME_TILE_BOUNDS),
}));

/** Every frame stays mounted and a step changes opacity only, so the loop never blinks. */
export const pictureGroup = weakMapMemoize(
  (picture: { uri: string }, key: string, shown: boolean): Group => ({
    id: `radar-${key}`,
    source: pictureSource(picture),
    below: ABOVE_RADAR,
    layers: [
      {
        id: `radar-${key}`,
        type: 'raster',
        paint: {
          'raster-opacity': shown ? RADAR_OPACITY : HIDDEN_OPACITY,
          'raster-opacity-transition': INSTANT,
          'raster-fade-duration': 0,
        },
      },
    ],
  }),
);
