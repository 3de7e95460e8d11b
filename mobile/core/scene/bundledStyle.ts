import type { StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { Language } from '@storm-alert/domain';
import { townName, TOWNS } from '@storm-alert/domain/towns';
import type { Feature, FeatureCollection } from 'geojson';

import basemap from '../../assets/basemap.json';
import { byZoom, HAS_ROOM, pointFeature, ROUND, sourceOf } from './group.ts';

export const BUNDLED_WEATHER_BELOW = 'borders';

export interface GroundColours {
  land: string;
  water: string;
  road: string;
  border: string;
  name: string;
  halo: string;
}

const GROUND = basemap as Record<keyof typeof basemap, FeatureCollection>;

/** A town is named from the first zoom at which it has this many people. */
const NAMED_FROM: [zoom: number, population: number][] = [
  [5, 300_000],
  [6, 55_000],
  [7, 25_000],
  [8, 9_000],
  [9, 2_500],
  [10, 0],
];

function namesIn(language: Language): Feature[] {
  const label = (name: string, population: number): Feature['properties'] => ({
    name,
    population,
    fromZoom: NAMED_FROM.find(([, least]) => population >= least)![0],
  });
  return [
    ...TOWNS.map((town) => pointFeature(town, label(townName(town, language), town.population))),
    ...GROUND.cities.features.map((city) => ({
      ...city,
      properties: label(city.properties![language], city.properties!.population),
    })),
  ];
}

/** The map that needs no network: the browser's, and a phone's when Mapbox's cannot load. */
export function bundledStyle(
  colours: GroundColours,
  font: string[],
  language: Language,
): StyleSpecification {
  const { land, lakes, rivers, roads, borders } = GROUND;
  const names = namesIn(language);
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
        id: 'roads',
        type: 'line',
        source: 'roads',
        layout: ROUND,
        paint: { 'line-color': colours.road, 'line-width': byZoom(0.5, 2) },
      },
      {
        id: BUNDLED_WEATHER_BELOW,
        type: 'line',
        source: 'borders',
        layout: ROUND,
        paint: {
          'line-color': colours.border,
          'line-width': ['match', ['get', 'kind'], 'country', 1, 0.4],
          'line-opacity': 0.6,
        },
      },
      {
        id: 'coast',
        type: 'line',
        source: 'land',
        paint: { 'line-color': colours.border, 'line-width': 0.6, 'line-opacity': 0.5 },
      },
      {
        id: 'town-names',
        type: 'symbol',
        source: 'towns',
        filter: HAS_ROOM,
        layout: {
          'text-field': ['get', 'name'],
          'text-font': font,
          'text-size': byZoom(
            ['step', ['get', 'population'], 10.5, 300_000, 12],
            ['step', ['get', 'population'], 11.5, 25_000, 14, 300_000, 16],
          ),
          'text-padding': 5,
          'symbol-sort-key': ['-', 0, ['get', 'population']],
        },
        paint: {
          'text-color': colours.name,
          'text-halo-color': colours.halo,
          'text-halo-width': 1.2,
        },
      },
    ],
  };
}
