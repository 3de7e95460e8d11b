import { TOWNS } from '@storm-alert/domain/towns';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { searchTowns, townsNamed } from '../core/places/townSearch.ts';

const names = (query, limit?) => searchTowns(query, limit).map(({ name }) => name);

describe('town search', () => {
  it.each([
    ['Torino', 'Torino'],
    ['  TORINO\t\n', 'Torino'],
    ['Turin', 'Torino'],
    ['Gênes', 'Genova'],
    ['genes', 'Genova'],
    ['Nizza', 'Nice'],
    ['frejus', 'Fréjus'],
    ['Fre\u0301jus', 'Fréjus'],
    ["Mondovi'", 'Mondovì'],
    ['St Tropez', 'Saint-Tropez'],
    ['st-tropez', 'Saint-Tropez'],
    ['Saint\u00a0–\u00a0Tropez', 'Saint-Tropez'],
    ['Ste Maxime', 'Sainte-Maxime'],
    ['S. Margherita Ligure', 'Santa Margherita Ligure'],
    ['Sant’Angelo Lodigiano', "Sant'Angelo Lodigiano"],
    ['santangelo   lodigiano', "Sant'Angelo Lodigiano"],
    ['San Remo', 'Sanremo'],
    ['montecarlo', 'Monte-Carlo'],
    ['spezia', 'La Spezia'],
    ['cagnes mer', 'Cagnes-sur-Mer'],
    ['Torino (TO)', 'Torino'],
    ['Nice, Alpes-Maritimes', 'Nice'],
    ['10121 Torino TO, Italia', 'Torino'],
    ['Genova, Liguria, Italy', 'Genova'],
    ['06400 Cannes, France', 'Cannes'],
    ['Ｔｏｒｉｎｏ', 'Torino'],
    ['Ales\u00adsandria', 'Alessandria'],
    ['Saint-Laurent-du-Var', 'Saint-Laurent-du-Var'],
  ])('reads %j as %s', (query, name) => {
    expect(names(query)[0]).toBe(name);
  });

  it('puts a whole name before the larger towns that start with it', () => {
    expect(names('re', 2)).toEqual(['Re', 'Rescaldina']);
  });

  it('puts the start of a name before a later word of a larger town', () => {
    const mon = names('mon', 500);
    expect(mon.indexOf('Moncenisio')).toBeGreaterThan(-1);
    expect(mon.indexOf('Moncenisio')).toBeLessThan(mon.indexOf('Casale Monferrato'));
  });

  it('orders equal matches by population', () => {
    const populations = searchTowns('castel', 20).map(({ population }) => population);
    expect(populations).toHaveLength(20);
    expect(populations).toEqual(populations.toSorted((a, b) => b - a));
  });

  it('narrows by the code or the name of a province', () => {
    const provinces = (query) => new Set(searchTowns(query).map(({ province }) => province));
    expect(provinces('castiglione').size).toBeGreaterThan(1);
    expect(provinces('castiglione ge')).toEqual(new Set(['GE']));
    expect(names('castiglione genova')).toEqual(['Castiglione Chiavarese']);
  });

  it('takes only a whole name for a choice', () => {
    const named = (query) => townsNamed(query).map(({ name }) => name);
    expect([named('Rome'), named('tor'), named(''), named('turin')]).toEqual([
      [],
      [],
      [],
      ['Torino'],
    ]);
  });

  it('lists a town once when several of its names match', () => {
    expect(names('gen').filter((name) => name === 'Genova')).toHaveLength(1);
  });

  it.each(['', '   ', "'-", 'Palermo', '(.*', 'constructor'])('finds nothing for %j', (query) => {
    expect(searchTowns(query)).toEqual([]);
  });

  it('finds every town first by its name and province', () => {
    const missed = TOWNS.filter((town) => searchTowns(`${town.name} ${town.province}`)[0] !== town);
    expect(missed).toEqual([]);
  });

  it('gives the same towns however a name is typed', () => {
    const gaps = fc.constantFrom(' ', '  ', '-', ' - ', '’', "'", '\u00a0');
    fc.assert(
      fc.property(fc.constantFrom(...TOWNS), gaps, ({ name }, gap) => {
        const typed = ` ${name.normalize('NFD').toUpperCase().replace(/[ '-]/g, gap)} `;
        expect(searchTowns(typed)).toEqual(searchTowns(name));
      }),
    );
  });
});
