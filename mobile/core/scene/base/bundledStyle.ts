import type { LineLayerSpecification, StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { Language } from '@storm-alert/domain';
import { townName, TOWNS } from '@storm-alert/domain/towns';
import type { Feature, FeatureCollection } from 'geojson';

import basemap from '../../../assets/basemap.json';
import { byZoom, feature, pointFeature, ROUND, sourceOf } from '../group.ts';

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

/** Pairs of a zoom and the least population of a town that is named from there on. */
const NAMED_FROM = [6, 55_000, 7, 25_000, 8, 9_000, 9, 2_500, 10, 0] as const;

/** The towns of the coverage, and the cities around it. */
function townsIn(language: Language): Feature[] {
  return [
    ...TOWNS.map((town) =>
      pointFeature(town, { name: townName(town, language), population: town.population }),
    ),
    ...GROUND.cities.features.map(({ geometry, properties }) =>
      feature(geometry, { name: properties![language], population: properties!.population }),
    ),
  ];
}

/** The map that needs no network: the browser's, and a phone's when Mapbox's cannot load. */
export function bundledStyle(
  colours: GroundColours,
  font: string[],
  language: Language,
): StyleSpecification {
  const { land, lakes, rivers, roads, borders } = GROUND;
  return {
    version: 8,
    sources: {
      land: sourceOf(land.features),
      lakes: sourceOf(lakes.features),
      rivers: sourceOf(rivers.features),
      roads: sourceOf(roads.features),
      borders: sourceOf(borders.features),
      towns: sourceOf(townsIn(language)),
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
        filter: ['>=', ['get', 'population'], ['step', ['zoom'], 300_000, ...NAMED_FROM]],
        layout: {
          'text-field': ['get', 'name'],
          'text-font': font,
          'text-size': byZoom(
            ['step', ['get', 'population'], 10.5, 300_000, 12],
            ['step', ['get', 'population'], 11.5, 25_000, 14, 300_000, 16],
          ),
          'text-variable-anchor': ['top', 'bottom', 'left', 'right'],
          'text-radial-offset': 0.7,
          'text-padding': 4,
          'icon-image': 'town',
          'icon-size': ['step', ['get', 'population'], 0.22, 25_000, 0.3],
          'icon-padding': 0,
          'icon-allow-overlap': true,
          // Each distinct key costs a draw call. Within a key, the list's order holds: largest first.
          'symbol-sort-key': ['step', ['get', 'population'], 2, 9_000, 1, 55_000, 0],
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
