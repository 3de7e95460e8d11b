import { haversineKm, offsetByKm } from '@storm-alert/domain';
import { TOWNS } from '@storm-alert/domain/towns';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { nearestTown } from '../core/places/nearestTown.ts';
import {
  draftOf,
  newDraft,
  placeFormSchema,
  pointFromParams,
  relocated,
} from '../core/places/placeForm.ts';
import { townsNamed } from '../core/places/townSearch.ts';

const draft = { ...newDraft({ lat: 45.07, lon: 7.69 }), name: 'Home' };
const read = (changes) => placeFormSchema.safeParse({ ...draft, ...changes });

test.each([
  ['  Casa\u00A0', 'Casa'],
  ['\uFEFFCasa\r\n', 'Casa'],
  ['Casa\tal\r\nmare', 'Casa al mare'],
  ['\u202ACa\u00ADsa\u200B \u0000 mia\u202C', 'Casa mia'],
  ['👨‍👩‍👧 <b>{{name}}</b> $t(x)', '👨‍👩‍👧 <b>{{name}}</b> $t(x)'],
  ['Cantu\u0300', 'Cantù'],
  ['e\u0301'.repeat(40), 'é'.repeat(40)],
])('the name %j is saved as %j', (name, saved) => {
  expect(read({ name }).data.name).toBe(saved);
});

test.each(['', '   ', '\u200B', '\u200D\uFE0F', 'a'.repeat(41)])(
  'the name %j is refused',
  (name) => {
    expect(read({ name }).error.issues).toMatchObject([{ path: ['name'] }]);
  },
);

test.each([
  [null, 'missing'],
  [{ lat: 41.9, lon: 12.5 }, 'outside'],
])('the point %j is refused as %s', (point, message) => {
  expect(read({ point }).error.issues).toMatchObject([{ path: ['point'], message }]);
});

test('a link prefills a point only if it holds one', () => {
  expect(pointFromParams('45.07', '7.69')).toEqual(draft.point);
  for (const lat of [undefined, '', 'north', '450'])
    expect(pointFromParams(lat, '7.69')).toBeNull();
});

test('a town that was typed and not chosen is refused, and a stray space is not', () => {
  expect(read({ search: 'Nice' }).error.issues).toMatchObject([{ path: ['search'] }]);
  expect(read({ search: ' ' }).success).toBe(true);
});

const [asti, nice, turin] = ['Asti', 'Nice', 'Torino'].map((name) => townsNamed(name)[0]);
const saved = (name, { lat, lon }) => draftOf({ name, lat, lon, radiusKm: 10, alertsOn: true });

test.each([
  ['a town’s name follows a search', saved('Asti', asti), nice, 'Nice'],
  ['also in another language', saved('Torino', turin), nice, 'Nice'],
  ['it follows a tap far away', saved('Asti', asti), offsetByKm(nice, 0, 0.3), 'Nice'],
  ['it stays for a tap in the same town', saved('Turin', turin), offsetByKm(turin, -6, 0), 'Turin'],
  ['a typed name stays', saved('Home', asti), nice, 'Home'],
  ['also one that is a town elsewhere', saved('Alba', turin), nice, 'Alba'],
  ['also one typed over a filled one', { ...saved('Asti', asti), name: 'Nonna' }, nice, 'Nonna'],
  ['a search fills an empty name', newDraft(null), turin, 'Turin'],
  ['so does a tap', newDraft(null), offsetByKm(turin, 1, 0), 'Turin'],
  ['but not outside the coverage', newDraft(null), { lat: 41.9, lon: 12.5 }, ''],
  [
    'a suburb’s name gives way in the city',
    saved('Grugliasco', offsetByKm(turin, -8, 0)),
    offsetByKm(turin, -2, 0),
    'Turin',
  ],
])('%s', (_, before, to, name) => {
  const after = relocated({ ...before, search: 'ni' }, to, 'en');
  expect(after).toMatchObject({ name, point: { lat: to.lat, lon: to.lon }, search: '' });
});

test('a tap outside the coverage does not cut a name loose from the town', () => {
  const inRome = relocated(saved('Asti', asti), { lat: 41.9, lon: 12.5 }, 'en');
  expect([inRome.name, relocated(inRome, nice, 'en').name]).toEqual(['Asti', 'Nice']);
});

test('the nearest town is the one that a full search finds', () => {
  const offset = fc.integer({ min: -20, max: 20 });
  fc.assert(
    fc.property(fc.constantFrom(...TOWNS), offset, offset, (town, eastKm, northKm) => {
      const point = offsetByKm(town, eastKm, northKm);
      const leastKm = Math.min(...TOWNS.map((other) => haversineKm(point, other)));
      expect(nearestTown(point).distanceKm).toBe(leastKm);
    }),
  );
});
