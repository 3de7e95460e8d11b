import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';
import { offsetByKm, roundDegrees, type Target } from '@storm-alert/domain';
import type { Feature } from 'geojson';
import { weakMapMemoize } from 'reselect';

import { byZoom, feature, sourceOf, type Group, type MapTheme } from '../group.ts';

const RING_VERTICES = 90;

/** With no place chosen, none steps back. */
function isChosen({ lat, lon, radiusKm }: Target, chosen: Target | null): boolean {
  return !chosen || (lat === chosen.lat && lon === chosen.lon && radiusKm === chosen.radiusKm);
}

function ifChosen(chosen: number, other: number): ExpressionSpecification {
  return ['case', ['get', 'chosen'], chosen, other];
}

function ringOf(target: Target, chosen: boolean): Feature {
  const ring = Array.from({ length: RING_VERTICES + 1 }, (_, index) => {
    const angle = (2 * Math.PI * (index % RING_VERTICES)) / RING_VERTICES;
    const { lat, lon } = offsetByKm(
      target,
      target.radiusKm * Math.cos(angle),
      target.radiusKm * Math.sin(angle),
    );
    return [lon, lat].map(roundDegrees);
  });
  return feature({ type: 'Polygon', coordinates: [ring] }, { chosen });
}

/** Lines alone: the fills of several rings would add up and wash out the storm within them. */
export const ringsGroup = weakMapMemoize(
  (targets: readonly Target[], chosen: Target | null, theme: MapTheme): Group => ({
    id: 'rings',
    source: sourceOf(targets.map((target) => ringOf(target, isChosen(target, chosen)))),
    below: theme.weatherBelow,
    layers: [
      {
        id: 'ring-rim',
        type: 'line',
        filter: ['get', 'chosen'],
        paint: { 'line-color': theme.halo, 'line-width': byZoom(2.8, 4.4), 'line-opacity': 0.85 },
      },
      {
        id: 'ring-line',
        type: 'line',
        paint: {
          'line-color': theme.accent,
          'line-width': byZoom(ifChosen(1.3, 0.7), ifChosen(2.2, 1.1)),
          'line-opacity': ifChosen(1, 0.55),
        },
      },
    ],
  }),
);
