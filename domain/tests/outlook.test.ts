import { describe, expect, it } from 'vitest';

import { outlookOf, outlookSchema, rankOf, shownPercent } from '../src/index.ts';
import { at, contoursOf, curveOf, HOME, skyWith, stormAt, unobservedWestOf } from './skies.ts';

const under = (cells, parts = {}, target = HOME) => outlookOf(skyWith(cells, parts), target);
const level = (intensity, more = {}) => ({ intensity, ...more });

describe('overhead', () => {
  it('is a storm within 2 km', () => {
    expect([0, -5.7, -6.1].map((km) => under([stormAt(km)]).state)).toEqual([
      'overhead',
      'overhead',
      'near',
    ]);
  });

  it('has the level measured there, and the cell’s as the worst', () => {
    const cell = stormAt(-20, 0, level(4, { radiusKm: 25 }));
    const contours = contoursOf([{ ...cell, intensity: 2 }, stormAt(-31, 0, level(4))]);
    expect(under([cell], { contours })).toMatchObject({ state: 'overhead', level: 2, worst: 4 });
  });

  it('leads to the storm that is there, even as it leaves and another comes', () => {
    const [there, coming] = [stormAt(5.5), stormAt(-40)];
    expect(under([coming, there])).toMatchObject({
      state: 'overhead',
      storm: { cellId: there.id },
    });
  });

  it('needs 4 km² of 40 dBZ: with less, the outline is the storm’s edge', () => {
    const withCore = (radiusKm) =>
      under([stormAt(0)], { contours: contoursOf([stormAt(0, 0, { radiusKm })]) }).state;
    expect([1.05, 1.2].map(withCore)).toEqual(['edge', 'overhead']);
  });

  it('does not hold in a wide hole of the storm', () => {
    const [[outer], [hole]] = contoursOf([stormAt(0, 0, { radiusKm: 9 }), stormAt(0)]).levels[1];
    const stateIn = (rings) => under([], { contours: { levels: [[], [rings], [], []] } }).state;
    expect([stateIn([outer]), stateIn([outer, hole])]).toEqual(['overhead', 'clear']);
  });

  it('is not called a mere edge while the contours are missing', () => {
    expect(under([stormAt(0)], { contours: null })).toMatchObject({
      state: 'near',
      storm: { km: 0 },
    });
  });

  it('may ease after the last stop with 20%, also when a lull comes first', () => {
    const easeMs = (atMinutes) => under([stormAt(0)], { chance: curveOf(0.9, atMinutes) }).easeMs;
    expect(
      [{ 5: 0.1 }, { 5: 0.9, 10: 0.15 }, { 5: 0.9, 40: 0.25 }, { 60: 0.3 }].map(easeMs),
    ).toEqual([5, 10, 45, 65].map(at));
  });
});

describe('the storm that is named', () => {
  it.each([
    ['approaching', stormAt(-30.5), at(16)],
    ['approaching', stormAt(-9, 8), at(0)],
    ['passing', stormAt(0, 9, { speedKmh: 8 }), at(0)],
    ['leaving', stormAt(9), at(0)],
    ['still', stormAt(9, 0, { speedKmh: 0 }), at(0)],
    ['unknown', { ...stormAt(9, 0, { speedKmh: 0 }), motionUnknown: true }, at(0)],
  ])('is %s', (motion, cell, contactMs) => {
    expect(under([cell])).toMatchObject({ state: 'near', storm: { motion, contactMs } });
  });

  it('is the nearest that approaches, while the worst is of them all', () => {
    const cells = [stormAt(8, 0, level(4)), stormAt(-50), stormAt(-24, 0, level(2))];
    expect(under(cells)).toMatchObject({
      level: 2,
      worst: 4,
      storm: { km: expect.closeTo(20, 0), side: 'w' },
      nearestKm: expect.closeTo(4, 0),
    });
  });

  it('is never a shower, nor one whose track misses the radius', () => {
    const skies = [[stormAt(0, 0, level(1))], [stormAt(-20, 0, level(1))], [stormAt(-20, 15)]];
    expect(skies.map((cells) => under(cells).state)).toEqual(['shower', 'clear', 'clear']);
  });
});

describe('the chance', () => {
  it('is the hour’s, from when a fifth of it has built up, whatever the radius', () => {
    const chance = curveOf(0.64, { 15: 0.02, 20: 0.25, 25: 0.5, 30: 0.3 });
    for (const radiusKm of [5, 20])
      expect(under([stormAt(-30, 12)], { chance }, { ...HOME, radiusKm })).toMatchObject({
        chance: 0.64,
        fromMs: at(20),
      });
  });

  it('has no time under 20%, and ends the all-clear from 3%', () => {
    const told = [0.02, 0.04, 0.12, 0.2].map((hour) =>
      under([], { chance: curveOf(hour, { 30: hour }) }),
    );
    expect(told.map(({ state, fromMs }) => [state, fromMs])).toEqual([
      ['clear', undefined],
      ['possible', undefined],
      ['possible', undefined],
      ['possible', at(30)],
    ]);
  });

  it('is shown in tens, and never as 100', () => {
    expect([0, 0.049, 0.05, 0.64, 1].map(shownPercent)).toEqual([0, 0, 10, 60, 90]);
  });
});

describe('there is no all-clear', () => {
  const wind = (directionDeg) => [stormAt(0, 80, { directionDeg })];

  it('without the planes, or with half of them', () => {
    for (const chance of [null, curveOf(0).slice(0, 25)])
      expect(under([], { chance })).toMatchObject({ state: 'limited', chance: null });
  });

  it('within an hour’s reach of a storm whose motion is not yet known', () => {
    const stateAt = (km, motionUnknown) =>
      under([{ ...stormAt(km, 0, { speedKmh: 0 }), motionUnknown }]).state;
    expect([stateAt(100, true), stateAt(130, true), stateAt(100, undefined)]).toEqual([
      'untracked',
      'clear',
      'clear',
    ]);
  });

  it('with unobserved ground close upwind, or at the place', () => {
    const blindFrom = (km) => under(wind(90), { unobserved: unobservedWestOf(km) });
    expect([25, -5].map(blindFrom)).toMatchObject([
      { state: 'limited', blind: { side: 'w' } },
      { state: 'limited', blind: { side: null } },
    ]);
  });

  it('past the time when unobserved air arrives, which it does not from downwind', () => {
    const unobserved = unobservedWestOf(52);
    expect(under(wind(90), { unobserved })).toMatchObject({
      state: 'clear',
      blind: { fromMs: at(40) },
    });
    expect(under(wind(270), { unobserved }).blind).toBeUndefined();
  });

  it('with unobserved ground on any side, while no cell shows the wind', () => {
    expect([20, 60].map((km) => under([], { unobserved: unobservedWestOf(km) }).state)).toEqual([
      'limited',
      'clear',
    ]);
  });

  it('outside the coverage', () => {
    expect(under([], {}, { lat: 45.737, lon: 7.32, radiusKm: 10 }).state).toBe('limited');
  });
});

it('ranks by the chance, with overhead as certain, doubled for hail', () => {
  const hail = [stormAt(-20, 0, level(4))];
  const outlooks = [
    under([stormAt(0, 0, level(4))]),
    under(hail, { chance: curveOf(0.64, { 15: 0.6 }) }),
    under([stormAt(0, 0, level(2))]),
    under(hail, { chance: curveOf(0.64, { 45: 0.6 }) }),
    under([stormAt(-20)], { chance: curveOf(0.64) }),
    under(hail, { chance: curveOf(0.25) }),
    under([], { chance: curveOf(0.09) }),
    under([stormAt(9)]),
    under([{ ...stormAt(90, 0, level(4)), motionUnknown: true }], { chance: curveOf(0.01) }),
    under([], { chance: curveOf(0.01) }),
  ];
  expect(outlooks.map(rankOf)).toEqual([2, 1.28, 1, 0.99, 0.64, 0.5, 0.09, 0.03, 0.02, 0]);
});

it('comes back whole from JSON, as an alert keeps it', () => {
  const outlook = under([stormAt(-20)], { chance: curveOf(0.5, { 20: 0.4 }) });
  expect(outlookSchema.parse(JSON.parse(JSON.stringify(outlook)))).toEqual(outlook);
});
