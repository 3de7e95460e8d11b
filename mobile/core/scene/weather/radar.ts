import {
  COVERAGE,
  RAIN_BANDS,
  UNOBSERVED_SHADE,
  unpackArea,
  type Bounds,
} from '@storm-alert/domain';
import { weakMapMemoize } from 'reselect';

import type { FramePicture } from '../../radar/run.ts';
import { translucent } from '../colour.ts';
import {
  byZoom,
  cornersOf,
  feature,
  ROUND,
  sourceOf,
  type Group,
  type MapTheme,
  type SceneLayer,
  type SceneSource,
} from '../group.ts';
import { opacityOf } from '../paint.ts';

/** How much of the base map's colour the radar's grey hides. */
export const UNOBSERVED_OPACITY = 0.85 * UNOBSERVED_SHADE.opacity;
/** Unseen, but not 0, at which a phone's map may put off preparing the picture. */
const READY_OPACITY = 0.0001;

/** Pictures go under this layer and cells under the next, whenever they are mounted. */
const ABOVE_RADAR = 'unobserved';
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
        ...opacityOf(grey ? UNOBSERVED_OPACITY : 0, 'fill'),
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

export function rainGroup(
  picture: FramePicture,
  bounds: Bounds,
  key: string,
  theme: MapTheme,
  shown: boolean,
): Group {
  const [id, opacity] = [`radar-${key}`, shown ? theme.rainOpacity : READY_OPACITY];
  const coarse = { 'fill-color': translucent(COARSE_RAIN.colour, COARSE_RAIN.opacity) };
  const layer: SceneLayer = picture.uri
    ? { id, type: 'raster', paint: { 'raster-fade-duration': 0, ...opacityOf(opacity, 'raster') } }
    : { id, type: 'fill', paint: { ...coarse, ...opacityOf(opacity, 'fill') } };
  return { id, source: rainSource(picture, bounds), below: ABOVE_RADAR, layers: [layer] };
}
