import { expect, test } from 'vitest';

import { placeFormSchema, pointFromParams } from '../core/places/placeForm.ts';

const draft = { name: 'Home', point: { lat: 45.07, lon: 7.69 }, radiusKm: 10, alertsOn: true };
const read = (changes) => placeFormSchema.safeParse({ ...draft, ...changes });

test.each([
  ['  Casa\u00A0', 'Casa'],
  ['\uFEFFCasa\r\n', 'Casa'],
  ['Cantu\u0300', 'Cantù'],
  ['e\u0301'.repeat(40), 'é'.repeat(40)],
])('the name %j is saved as %j', (name, saved) => {
  expect(read({ name }).data.name).toBe(saved);
});

test.each(['', '   ', 'a'.repeat(41)])('the name %j is refused', (name) => {
  expect(read({ name }).error.issues).toMatchObject([{ path: ['name'] }]);
});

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
