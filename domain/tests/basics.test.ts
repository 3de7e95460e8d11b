import { expect, it } from 'vitest';

import { freshnessOf, haversineKm, isInCoverage, MINUTE_MS, moveCell } from '../src/index.ts';
import { NOON, roundCell, TURIN } from './cells.ts';

it('moves an outline along its track, between track points too', () => {
  const moved = moveCell(roundCell(), 20);
  const centre = { lat: moved.centroidLat, lon: moved.centroidLon };
  expect(moved.frameTime).toBe('2026-07-11T12:20:00.000Z');
  expect(haversineKm(TURIN, centre)).toBeCloseTo(40 / 3, 1);
  for (const [lon, lat] of moved.polygon.coordinates[0])
    expect(haversineKm(centre, { lat, lon })).toBeCloseTo(4, 1);
});

it('calls radar stale after 10 minutes and outdated after 30', () => {
  expect([10, 10.1, 30, 30.1].map((age) => freshnessOf(NOON, NOON + age * MINUTE_MS))).toEqual([
    'fresh',
    'stale',
    'stale',
    'outdated',
  ]);
});

it('covers Turin and Menton, and not Rome or Aosta', () => {
  const points = [
    TURIN,
    { lat: 43.7765, lon: 7.5043 },
    { lat: 41.9, lon: 12.5 },
    { lat: 45.737, lon: 7.32 },
  ];
  expect(points.map(isInCoverage)).toEqual([true, true, false, false]);
});
