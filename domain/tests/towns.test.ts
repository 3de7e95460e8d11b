import { describe, expect, it } from 'vitest';

import { isInCoverage } from '../src/geo/coverage.ts';
import { haversineKm } from '../src/geo/geo.ts';
import { townName, TOWNS } from '../src/geo/towns.ts';

const town = (name) => TOWNS.find((candidate) => candidate.name === name);

describe('towns', () => {
  it('are all inside the coverage', () => {
    expect(TOWNS.filter((candidate) => !isInCoverage(candidate))).toEqual([]);
  });

  it('come most populous first', () => {
    const populations = TOWNS.map(({ population }) => population);
    expect(populations).toEqual(populations.toSorted((a, b) => b - a));
    expect(TOWNS[0].name).toBe('Milano');
  });

  it('never share a name within a province, or a position', () => {
    expect(new Set(TOWNS.map(({ name, province }) => name + province)).size).toBe(TOWNS.length);
    expect(new Set(TOWNS.map(({ lat, lon }) => `${lat} ${lon}`)).size).toBe(TOWNS.length);
  });

  it.each([
    ['Piedmont', ['AL', 'AT', 'BI', 'CN', 'NO', 'TO', 'VB', 'VC'], 1181],
    ['Liguria', ['GE', 'IM', 'SP', 'SV'], 234],
    ['Piacenza', ['PC'], 46],
  ])('hold every comune of %s', (_, provinces, count) => {
    expect(TOWNS.filter(({ province }) => provinces.includes(province))).toHaveLength(count);
  });

  it.each([
    ['Torino', 'TO', 45.07, 7.69],
    ['Genova', 'GE', 44.41, 8.93],
    ['Monza', 'MB', 45.58, 9.27],
    ['Menton', '06', 43.78, 7.5],
    ['Toulon', '83', 43.12, 5.93],
    ['Monaco', 'MC', 43.73, 7.42],
  ])('place %s', (name, province, lat, lon) => {
    expect(town(name).province).toBe(province);
    expect(haversineKm(town(name), { lat, lon })).toBeLessThan(2);
  });

  it.each(['Aosta', 'Bergamo', 'Parma', 'Lugano', 'Marseille'])('leave out %s', (name) => {
    expect(town(name)).toBeUndefined();
  });

  it("are named in the reader's language, or else locally", () => {
    expect(townName(town('Genova'), 'fr')).toBe('Gênes');
    expect(townName(town('Genova'), 'en')).toBe('Genoa');
    expect(townName(town('Genova'), 'it')).toBe('Genova');
    expect(townName(town('Asti'), 'fr')).toBe('Asti');
  });
});

it.each([
  ['Port-Cros', 43.01, 6.39, true],
  ['Le Levant', 43.03, 6.46, true],
  ['the open sea south of them', 42.9, 6.4, false],
])('the coverage holds %s (%f, %f): %s', (_, lat, lon, covered) => {
  expect(isInCoverage({ lat, lon })).toBe(covered);
});
