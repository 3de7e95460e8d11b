import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';
import { RADIANS_PER_DEGREE, waypointsOf } from '@storm-alert/domain';
import type { Feature } from 'geojson';
import { weakMapMemoize } from 'reselect';

import { translucent } from '../colour.ts';
import {
  byZoom,
  lineFeature,
  only,
  pointFeature,
  sourceOf,
  type Group,
  type MapTheme,
  type SceneLayer,
  type SceneSource,
} from '../group.ts';
import { opacityOf } from '../paint.ts';
import type { Featured } from './featured.ts';

const OTHERS_INK = 0.55;
/** Marks that would be closer than this are left out, or a slow cell's arrow would be a blot. */
const LEAST_LEG_PX = 7;

/** `ink` is how strongly the arrow is drawn, from 0 to 1. */
function arrowOf({ cell, path }: Featured, ink: number): Feature[] {
  const [dx, dy] = [path.at(-1)!.x - path.at(-2)!.x, path.at(-1)!.y - path.at(-2)!.y];
  const bearing = Math.atan2(dx, -dy) / RADIANS_PER_DEGREE;
  const marks = Math.hypot(dx, dy) < LEAST_LEG_PX ? [] : cell.track.slice(0, -1);
  const common = { id: cell.id, ink };
  return [
    lineFeature(waypointsOf(cell), { ...common, part: 'line' }),
    ...marks.map((mark) => pointFeature(mark, { ...common, part: 'mark', minutes: mark.minutes })),
    pointFeature(cell.track.at(-1)!, { ...common, part: 'head', bearing }),
  ];
}

/** The first arrow matters most, so it lies on top and the others step back. */
export const arrowsOf = weakMapMemoize((featured: readonly Featured[]): SceneSource =>
  sourceOf(
    featured
      .filter(({ cell }) => cell.speedKmh > 0)
      .toReversed()
      .flatMap((track) => arrowOf(track, track === featured[0] ? 1 : OTHERS_INK)),
  ),
);

/** Strength is in the colour, so that the opacity stays one number and can change in an instant. */
function inked(colour: string): ExpressionSpecification {
  return ['interpolate', ['linear'], ['get', 'ink'], 0, translucent(colour, 0), 1, colour];
}

export const arrowsGroup = weakMapMemoize(
  (source: SceneSource, theme: MapTheme, shown: boolean): Group => {
    const opacity = shown ? 1 : 0;
    const stroke = (id: string, colour: string, width: ExpressionSpecification): SceneLayer => ({
      id,
      type: 'line',
      filter: only('line'),
      paint: { 'line-color': inked(colour), 'line-width': width, ...opacityOf(opacity, 'line') },
    });
    return {
      id: 'tracks',
      source,
      below: theme.weatherBelow,
      layers: [
        stroke('track-rim', theme.halo, byZoom(4, 4.8)),
        stroke('track-line', theme.ink, byZoom(2, 2.6)),
        {
          id: 'track-marks',
          type: 'circle',
          filter: only('mark'),
          paint: {
            'circle-color': theme.halo,
            'circle-radius': byZoom(1.5, 3),
            'circle-stroke-color': inked(theme.ink),
            'circle-stroke-width': byZoom(1.3, 2),
            ...opacityOf(opacity, 'circle', 'circle-stroke'),
          },
        },
        {
          id: 'track-heads',
          type: 'symbol',
          filter: only('head'),
          layout: {
            'icon-image': theme.arrow,
            'icon-rotate': ['get', 'bearing'],
            'icon-size': byZoom(0.38, 0.48),
            'icon-allow-overlap': true,
            'icon-ignore-placement': true,
          },
          paint: opacityOf(0.85 * opacity, 'icon'),
        },
      ],
    };
  },
);
