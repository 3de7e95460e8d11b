import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';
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
import type { Box } from './screenSpace.ts';
import { worldPixel } from './view.ts';

const RING_VERTICES = 120;
/** From further out, a name would cover the very storm that is near its place. */
const NAMES_ZOOM = 7;
const NAME_PX = 13;
const PIN_PX = { width: 24, height: 32 };

export interface Pin extends Target {
  name?: string;
}

/** The screen that a pin and the name over it may take up. */
export function pinBox(pin: Pin, zoom: number): Box {
  const { x, y } = worldPixel(pin, zoom);
  const letters = zoom >= NAMES_ZOOM ? (pin.name?.length ?? 0) : 0;
  const half = Math.max(PIN_PX.width, Math.min(letters, 17) * 0.6 * NAME_PX) / 2;
  const top = y - PIN_PX.height - (letters ? 1.5 * NAME_PX : 0);
  return { left: x - half, right: x + half, top, bottom: y };
}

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
    return [lon, lat];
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

/**
 * The chosen place has the largest pin, on top, and the first claim to a name. Names go over the
 * pins, which leaves the town's own in sight below. They have a source of their own, so that pins
 * still draw when a phone lacks the font.
 */
export const pinGroups = weakMapMemoize(
  (pins: readonly Pin[], chosen: Target | null, theme: MapTheme): Group[] => {
    const source = sourceOf(
      pins.map((pin) => pointFeature(pin, { name: pin.name ?? '', chosen: isChosen(pin, chosen) })),
    );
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
              'icon-size': byZoom(ifChosen(0.32, 0.24), ifChosen(0.44, 0.33)),
              'icon-allow-overlap': true,
              'icon-ignore-placement': true,
              'symbol-sort-key': ifChosen(1, 0),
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
              'text-size': ifChosen(NAME_PX, NAME_PX - 1),
              'text-anchor': 'bottom',
              'text-radial-offset': byZoom(ifChosen(1.9, 1.6), ifChosen(2.6, 2.1)),
              'text-padding': 6,
              'symbol-sort-key': ifChosen(0, 1),
            },
            paint: { ...textPaint(theme), 'text-color': theme.accent, 'text-halo-width': 2 },
          },
        ],
      },
    ];
  },
);
