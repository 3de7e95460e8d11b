import type { Language } from '../api/subscription.ts';
import rows from '../data/towns.json';

export interface Town {
  /** The local name. */
  name: string;
  /** An Italian province ("TO"), a French department ("06"), a Swiss canton ("TI") or "MC". */
  province: string;
  lat: number;
  lon: number;
  population: number;
  /** Its name in the languages that have another one. */
  names?: Partial<Record<Language, string>>;
}

export type TownRow = [
  name: string,
  province: string,
  lat: number,
  lon: number,
  population: number,
  names?: Town['names'],
];

/** The towns inside the coverage, most populous first. */
export const TOWNS: readonly Town[] = (rows as TownRow[]).map(
  ([name, province, lat, lon, population, names]) => ({
    name,
    province,
    lat,
    lon,
    population,
    names,
  }),
);

export function townName(town: Town, language: Language): string {
  return town.names?.[language] ?? town.name;
}

export function namesOf({ name, names }: Town): string[] {
  return names ? [name, ...Object.values(names)] : [name];
}
