import type { Language, Point } from '@storm-alert/domain';
import { townName, TOWNS } from '@storm-alert/domain/towns';
import { weakMapMemoize } from 'reselect';

import { cities } from '../../assets/basemap.json';

/** A town is named from the first zoom at which it has this many people. */
const NAMED_FROM: [zoom: number, population: number][] = [
  [5, 300_000],
  [6, 55_000],
  [7, 25_000],
  [8, 9_000],
  [9, 2_500],
  [10, 0],
];

export interface TownName extends Point {
  name: string;
  population: number;
  fromZoom: number;
}

/** The towns of the coverage, and the cities around it. */
export const townNamesIn = weakMapMemoize((language: Language): TownName[] =>
  [
    ...TOWNS.map((town) => ({ ...town, name: townName(town, language) })),
    ...cities.features.map(({ geometry: { coordinates }, properties }) => ({
      lon: coordinates[0]!,
      lat: coordinates[1]!,
      name: properties[language],
      population: properties.population,
    })),
  ].map(({ lat, lon, name, population }) => ({
    lat,
    lon,
    name,
    population,
    fromZoom: NAMED_FROM.find(([, least]) => population >= least)![0],
  })),
);
