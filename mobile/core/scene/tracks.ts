import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';
import { HORIZON_MINUTES, RADIANS_PER_DEGREE, waypointsOf } from '@storm-alert/domain';
import type { Feature } from 'geojson';
import { weakMapMemoize } from 'reselect';

import { STEPPED_BACK } from './cells.ts';
import { translucent } from './colour.ts';
import type { Featured } from './featured.ts';
import {
  byZoom,
  INSTANT,
  lineFeature,
  only,
  pointFeature,
  sourceOf,
  type Group,
  type MapTheme,
  type SceneSource,
} from './group.ts';

/** How much of its ink an arrow has lost by its end. */
const FADE = 0.4;
/** Marks that would be closer than this are left out, or a slow cell's arrow would be a blot. */
const LEAST_LEG_PX = 7;

function arrowOf({ cell, path, selected }: Featured, strength: number): Feature[] {
  const points = waypointsOf(cell);
  return cell.track.flatMap((to, index) => {
    const [dx, dy] = [path[index + 1]!.x - path[index]!.x, path[index + 1]!.y - path[index]!.y];
    const common = { id: cell.id, selected, minutes: to.minutes };
    const ink = strength * (1 - (FADE * index) / (cell.track.length - 1));
    const leg = lineFeature([points[index]!, to], { ...common, part: 'leg', ink });
    if (to.minutes === HORIZON_MINUTES) {
      const bearing = Math.atan2(dx, -dy) / RADIANS_PER_DEGREE;
      return [leg, pointFeature(to, { ...common, part: 'head', bearing })];
    }
    return Math.hypot(dx, dy) < LEAST_LEG_PX
      ? [leg]
      : [leg, pointFeature(to, { ...common, part: 'mark', ink })];
  });
}

export const arrowsOf = weakMapMemoize((featured: readonly Featured[]): SceneSource => {
  const others = featured.some(({ selected }) => selected) ? STEPPED_BACK : 1;
  return sourceOf(
    featured
      .filter(({ cell }) => cell.speedKmh > 0)
      .toReversed()
      .flatMap((track) => arrowOf(track, track.selected ? 1 : others)),
  );
});

function sized(far: number, near: number): ExpressionSpecification {
  const ifSelected = (size: number): ExpressionSpecification => [
    'case',
    ['get', 'selected'],
    1.25 * size,
    size,
  ];
  return byZoom(ifSelected(far), ifSelected(near));
}

/** Strength is in the colour, so that the opacity stays one number and can change in an instant. */
function inked(colour: string): ExpressionSpecification {
  return ['interpolate', ['linear'], ['get', 'ink'], 0, translucent(colour, 0), 1, colour];
}

const arrowLook = weakMapMemoize((theme: MapTheme) => ({
  rim: { 'line-color': inked(theme.halo), 'line-width': sized(4, 4.6) },
  line: { 'line-color': inked(theme.ink), 'line-width': sized(2, 2.4) },
  mark: {
    'circle-color': theme.halo,
    'circle-radius': sized(1.5, 2.8),
    'circle-stroke-color': inked(theme.ink),
    'circle-stroke-width': sized(1.3, 1.9),
  },
}));

export const arrowsGroup = weakMapMemoize(
  (source: SceneSource, theme: MapTheme, shown: boolean): Group => {
    const opacity = shown ? 1 : 0;
    const look = arrowLook(theme);
    return {
      id: 'tracks',
      source,
      below: theme.weatherBelow,
      layers: [
        ...(['rim', 'line'] as const).map((stroke): Group['layers'][number] => ({
          id: `track-${stroke}`,
          type: 'line',
          filter: only('leg'),
          paint: { ...look[stroke], 'line-opacity': opacity, 'line-opacity-transition': INSTANT },
        })),
        {
          id: 'track-marks',
          type: 'circle',
          filter: only('mark'),
          paint: {
            ...look.mark,
            'circle-opacity': opacity,
            'circle-stroke-opacity': opacity,
            'circle-opacity-transition': INSTANT,
            'circle-stroke-opacity-transition': INSTANT,
          },
        },
        {
          id: 'track-heads',
          type: 'symbol',
          filter: only('head'),
          layout: {
            'icon-image': theme.arrow,
            'icon-rotate': ['get', 'bearing'],
            'icon-size': sized(0.38, 0.48),
            'icon-allow-overlap': true,
            'icon-ignore-placement': true,
          },
          paint: { 'icon-opacity': 0.85 * opacity, 'icon-opacity-transition': INSTANT },
        },
      ],
    };
  },
);
