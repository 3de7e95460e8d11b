import { describe, expect, it } from 'vitest';

import {
  freshnessOf,
  haversineKm,
  isInCoverage,
  mainThreat,
  MINUTE_MS,
  moveCell,
  offsetByKm,
  courseOf,
} from '../src/index.ts';
import { NOON, roundCell, TURIN } from './cells.ts';

const home = { ...TURIN, radiusKm: 10 };
const west = (km) => offsetByKm(TURIN, -km, 0);
const threat = (cells, minIntensity = 3) =>
  mainThreat(
    cells.map((cell) => courseOf(roundCell(cell))),
    home,
    minIntensity,
  );

describe('the main threat', () => {
  it('tells overhead, near, approaching and none apart', () => {
    expect([0, 12, 34.2, 60].map((km) => threat([{ at: west(km) }])?.kind)).toEqual([
      'overhead',
      'near',
      'approaching',
      undefined,
    ]);
    expect(threat([{ at: west(34.2) }]).contactMs).toBe(NOON + 30 * MINUTE_MS);
  });

  it('is the soonest cell that would raise an alert', () => {
    const cells = [
      { id: 'weak', intensity: 2 },
      { id: 'soon', at: west(20) },
      { id: 'late', at: west(45), intensity: 4 },
    ];
    expect([2, 3, 4].map((level) => threat(cells, level).cell.id)).toEqual([
      'weak',
      'soon',
      'late',
    ]);
  });

  it('is the strongest weaker cell when none would', () => {
    expect(
      threat([
        { id: 'one', intensity: 1 },
        { id: 'two', intensity: 2, at: west(30) },
      ]).cell.id,
    ).toBe('two');
  });
});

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
