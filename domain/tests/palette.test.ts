import {
  differenceCiede2000,
  filterDeficiencyDeuter,
  filterDeficiencyProt,
  filterDeficiencyTrit,
  interpolate,
  lab,
  wcagContrast,
} from 'culori';
import { describe, expect, it } from 'vitest';

import {
  INTENSITY_COLOUR,
  INTENSITY_COLOUR_ON_DARK,
  intensityOf,
  RAIN_BANDS,
  RAIN_RAMP,
} from '../src/index.ts';

const distance = differenceCiede2000();
const LEVELS = Object.values(INTENSITY_COLOUR);
const ON_DARK = Object.values(INTENSITY_COLOUR_ON_DARK);
const [PAPER, NIGHT] = ['#F6F2E9', '#1D2431'];
const SIGHTS = {
  protanopia: filterDeficiencyProt(1),
  deuteranopia: filterDeficiencyDeuter(1),
  tritanopia: filterDeficiencyTrit(1),
};

describe.each(Object.entries(SIGHTS))('with %s', (_, see) => {
  it('the four levels stay apart and get darker in order', () => {
    const seen = LEVELS.map((colour) => see(lab(colour)));
    for (const [i, a] of seen.entries()) {
      for (const b of seen.slice(i + 1)) {
        expect(distance(a, b)).toBeGreaterThan(12);
        expect(lab(a).l).toBeGreaterThan(lab(b).l);
      }
    }
  });

  it('the four levels stay apart in the dark', () => {
    const seen = ON_DARK.map((colour) => see(lab(colour)));
    for (const [i, a] of seen.entries())
      for (const b of seen.slice(i + 1)) expect(distance(a, b)).toBeGreaterThan(10);
  });

  it.each([
    [PAPER, LEVELS],
    [NIGHT, ON_DARK],
  ])('no level looks like rain over %s', (ground, levels) => {
    for (const { colour, opacity } of [...RAIN_BANDS, ...RAIN_RAMP]) {
      const rain = see(interpolate([ground, colour])(opacity));
      for (const level of levels) expect(distance(see(lab(level)), rain)).toBeGreaterThan(10);
    }
  });
});

it.each([
  [PAPER, LEVELS],
  [NIGHT, ON_DARK],
])('very strong stands out the most from %s', (ground, levels) => {
  const contrasts = levels.map((level) => wcagContrast(level, ground));
  expect(Math.max(...contrasts)).toBe(contrasts[3]);
});

it('rates a cell by its peak', () => {
  expect([35, 39.5, 40, 44.5, 45, 54.5, 55, 70].map(intensityOf)).toEqual([1, 1, 2, 2, 3, 3, 4, 4]);
});
