import type { LineLayerSpecification, StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { Language } from '@storm-alert/domain';
import type { FeatureCollection } from 'geojson';

import basemap from '../../assets/basemap.json';
import { byZoom, pointFeature, ROUND, sourceOf } from './group.ts';
import { townNamesIn } from './townNames.ts';

/** Roads, shores, borders and names are thin and lie over the weather, so that rain cannot hide them. */
export const BUNDLED_WEATHER_BELOW = 'roads';

export interface GroundColours {
  land: string;
  water: string;
  road: string;
  shore: string;
  border: string;
  name: string;
  halo: string;
}

const GROUND = basemap as Record<keyof typeof basemap, FeatureCollection>;

/** The map that needs no network: the browser's, and a phone's when Mapbox's cannot load. */
export function bundledStyle(
  colours: GroundColours,
  font: string[],
  language: Language,
): StyleSpecification {
  const { land, lakes, rivers, roads, borders } = GROUND;
  const names = townNamesIn(language).map(({ lat, lon, ...label }) =>
    pointFeature({ lat, lon }, label),
  );
  return {
    version: 8,
    sources: {
      land: sourceOf(land.features),
      lakes: sourceOf(lakes.features),
      rivers: sourceOf(rivers.features),
      roads: sourceOf(roads.features),
      borders: sourceOf(borders.features),
      towns: sourceOf(names),
    },
    layers: [
      { id: 'sea', type: 'background', paint: { 'background-color': colours.water } },
      { id: 'land', type: 'fill', source: 'land', paint: { 'fill-color': colours.land } },
      {
        id: 'rivers',
        type: 'line',
        source: 'rivers',
        layout: ROUND,
        paint: { 'line-color': colours.water, 'line-width': byZoom(0.8, 2.5) },
      },
      { id: 'lakes', type: 'fill', source: 'lakes', paint: { 'fill-color': colours.water } },
      {
        id: BUNDLED_WEATHER_BELOW,
        type: 'line',
        source: 'roads',
        layout: ROUND,
        paint: { 'line-color': colours.road, 'line-width': byZoom(0.4, 1.5) },
      },
      {
        id: 'borders',
        type: 'line',
        source: 'borders',
        layout: ROUND,
        paint: {
          'line-color': colours.border,
          'line-width': ['match', ['get', 'kind'], 'country', 1, 0.3],
          'line-opacity': 0.6,
        },
      },
      ...(['land', 'lakes'] as const).map((source): LineLayerSpecification => ({
        id: `${source}-shore`,
        type: 'line',
        source,
        layout: ROUND,
        paint: {
          'line-color': colours.shore,
          'line-width': byZoom(source === 'land' ? 0.7 : 0.3, 1.2),
        },
      })),
      {
        id: 'town-names',
        type: 'symbol',
        source: 'towns',
        filter: ['>=', ['zoom'], ['get', 'fromZoom']],
        layout: {
          'text-field': ['get', 'name'],
          'text-font': font,
          'text-size': byZoom(
            ['step', ['get', 'population'], 10.5, 300_000, 12],
            ['step', ['get', 'population'], 11.5, 25_000, 14, 300_000, 16],
          ),
          'text-variable-anchor': ['top', 'bottom', 'left', 'right'],
          'text-radial-offset': 0.45,
          'text-padding': 9,
          'icon-image': 'town',
          'icon-size': ['step', ['get', 'population'], 0.22, 25_000, 0.3],
          'icon-padding': 0,
          'symbol-sort-key': ['-', 0, ['get', 'population']],
        },
        paint: {
          'text-color': colours.name,
          'text-halo-color': colours.halo,
          'text-halo-width': 1.4,
        },
      },
    ],
  };
}
