import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { StormCell } from '@storm-alert/domain';
import type { Feature } from 'geojson';
import { weakMapMemoize } from 'reselect';

import type { Frame } from '../radar/run.ts';
import {
  byZoom,
  feature,
  INSTANT,
  LEVEL_COLOUR,
  ROUND,
  sourceOf,
  type Group,
  type MapTheme,
  type SceneSource,
} from './group.ts';
import { ABOVE_CELLS } from './radar.ts';

const DASHES = { observed: [1, 0], forecast: [2, 1.3] };

function outlineOf({ polygon, id, intensity }: StormCell): Feature {
  return feature(polygon, { id, level: intensity });
}

const outlines = weakMapMemoize((cells: readonly StormCell[]): SceneSource =>
  sourceOf([...cells].sort((a, b) => a.intensity - b.intensity).map(outlineOf)),
);

/** Stronger cells have heavier lines, so that colour is not the only cue. */
function lineWidth(extra: number): ExpressionSpecification {
  const at = (weak: number, moderate: number, strong: number): ExpressionSpecification => [
    'step',
    ['get', 'level'],
    weak + extra / 2,
    2,
    moderate + extra * 0.75,
    3,
    strong + extra,
  ];
  return byZoom(at(0.5, 0.9, 1.5), at(2, 2.6, 3.4));
}

/** One frame's cells. Like its picture they stay mounted, so both change in the same draw. */
export const cellsGroup = weakMapMemoize(
  (
    cells: readonly StormCell[],
    key: string,
    kind: Frame['kind'],
    theme: MapTheme,
    shown: boolean,
  ): Group => {
    const opacity = shown ? 1 : 0;
    const forecast = kind === 'forecast';
    return {
      id: `cells-${key}`,
      source: outlines(cells),
      below: ABOVE_CELLS,
      layers: [
        {
          id: `cells-fill-${key}`,
          type: 'fill',
          paint: {
            'fill-color': LEVEL_COLOUR,
            'fill-opacity': opacity * (forecast ? 0.15 : 0.3),
            'fill-opacity-transition': INSTANT,
          },
        },
        {
          id: `cells-rim-${key}`,
          type: 'line',
          layout: ROUND,
          paint: {
            'line-color': forecast ? 'white' : theme.ink,
            'line-width': lineWidth(1.4),
            'line-opacity': opacity * (forecast ? 0.9 : 0.7),
            'line-opacity-transition': INSTANT,
          },
        },
        {
          id: `cells-line-${key}`,
          type: 'line',
          paint: {
            'line-color': LEVEL_COLOUR,
            'line-width': lineWidth(forecast ? 0.4 : 0),
            'line-opacity': opacity,
            'line-opacity-transition': INSTANT,
            ...(forecast && { 'line-dasharray': DASHES.forecast }),
          },
        },
      ],
    };
  },
);

const selectionLayers = weakMapMemoize((theme: MapTheme, kind: Frame['kind']): Group['layers'] => [
  {
    id: 'selection-glow',
    type: 'line',
    layout: ROUND,
    paint: {
      'line-color': theme.ink,
      'line-width': byZoom(9, 16),
      'line-blur': byZoom(4, 8),
      'line-opacity': 0.7,
    },
  },
  {
    id: 'selection-rim',
    type: 'line',
    layout: ROUND,
    paint: { 'line-color': 'white', 'line-width': byZoom(4.5, 8) },
  },
  {
    id: 'selection-line',
    type: 'line',
    paint: {
      'line-color': LEVEL_COLOUR,
      'line-dasharray': DASHES[kind],
      'line-width': byZoom(2, 3.6),
    },
  },
]);

export const selectionGroup = weakMapMemoize(
  (theme: MapTheme, cell: StormCell | undefined, kind: Frame['kind']): Group => ({
    id: 'selection',
    source: sourceOf(cell ? [outlineOf(cell)] : []),
    below: theme.weatherBelow,
    layers: selectionLayers(theme, kind),
  }),
);
