import { offsetByKm, type Target } from '@storm-alert/domain';
import type { Feature } from 'geojson';
import { weakMapMemoize } from 'reselect';

import {
  byZoom,
  feature,
  pointFeature,
  sourceOf,
  textPaint,
  type Group,
  type MapTheme,
} from './group.ts';

const RING_VERTICES = 72;
/** From further out, a name would cover the very storm that is near its place. */
const NAMES_ZOOM = 7;

export interface Pin extends Target {
  name?: string;
}

function ringOf(target: Target): Feature {
  const ring = Array.from({ length: RING_VERTICES + 1 }, (_, index) => {
    const angle = (2 * Math.PI * (index % RING_VERTICES)) / RING_VERTICES;
    const { lat, lon } = offsetByKm(
      target,
      target.radiusKm * Math.cos(angle),
      target.radiusKm * Math.sin(angle),
    );
    return [lon, lat];
  });
  return feature({ type: 'Polygon', coordinates: [ring] });
}

export const ringsGroup = weakMapMemoize((targets: readonly Target[], theme: MapTheme): Group => ({
  id: 'rings',
  source: sourceOf(targets.map(ringOf)),
  below: theme.weatherBelow,
  layers: [
    { id: 'ring-fill', type: 'fill', paint: { 'fill-color': theme.halo, 'fill-opacity': 0.16 } },
    {
      id: 'ring-rim',
      type: 'line',
      paint: { 'line-color': theme.halo, 'line-width': byZoom(2.6, 4), 'line-opacity': 0.8 },
    },
    {
      id: 'ring-line',
      type: 'line',
      paint: { 'line-color': theme.accent, 'line-width': byZoom(1.2, 2) },
    },
  ],
}));

/** Names have a source of their own, so that pins still draw when a phone lacks the font. */
export const pinGroups = weakMapMemoize((pins: readonly Pin[], theme: MapTheme): Group[] => {
  const source = sourceOf(pins.map((pin) => pointFeature(pin, { name: pin.name ?? '' })));
  return [
    {
      id: 'pins',
      source,
      layers: [
        {
          id: 'pins',
          type: 'symbol',
          layout: {
            'icon-image': 'pin',
            'icon-anchor': 'bottom',
            'icon-size': byZoom(0.3, 0.48),
            'icon-allow-overlap': true,
          },
        },
      ],
    },
    {
      id: 'pin-names',
      source,
      layers: [
        {
          id: 'pin-names',
          type: 'symbol',
          minzoom: NAMES_ZOOM,
          layout: {
            'text-field': ['get', 'name'],
            'text-font': theme.font,
            'text-size': 13,
            'text-anchor': 'top',
            'text-offset': [0, 0.2],
          },
          paint: { ...textPaint(theme), 'text-color': theme.accent, 'text-halo-width': 2 },
        },
      ],
    },
  ];
});
