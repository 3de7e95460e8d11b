import { haversineKm, MINUTE_MS, offsetByKm } from '@storm-alert/domain';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { NOON, TURIN } from '../../../domain/tests/cells.ts';
import { noise } from '../../src/feeds/standIn/noise.ts';
import { paintAround } from '../../src/feeds/standIn/paint.ts';
import { findRegions } from '../../src/nowcast/cells/regions.ts';
import { withoutSpokes } from '../../src/nowcast/cleaning/spokes.ts';
import { analyseAll } from '../../src/nowcast/nowcast.ts';
import { decodeDbz, encodeDbz, NO_ECHO, UNOBSERVED } from '../../src/radar/field.ts';
import { readRadarFile } from '../../src/radar/readRadarFile.ts';
import { paintStorms, withWindFarm } from '../support/paintStorms.ts';
import { codeAt, writeVolume } from '../support/radarFiles.ts';
import { readEvent } from '../support/readEvent.ts';
import { hasRealRadar, REAL_RADAR } from '../support/realRadar.ts';
import { scratchFolder } from '../support/scratch.ts';
import { moving, storm } from './skies.ts';

const DAY = 1440;
const steps = (first, count, step = 5) => Array.from({ length: count }, (_, i) => first + step * i);
const follow = (times, fieldAt, before) => [
  ...analyseAll(
    times.map((minutes) => ({ timeMs: NOON + minutes * MINUTE_MS, field: fieldAt(minutes) })),
    before,
  ),
];
const levelNear =
  (point, km) =>
  ({ cells }) =>
    Math.max(
      0,
      ...cells
        .filter((cell) => haversineKm(point, { lat: cell.centroidLat, lon: cell.centroidLon }) < km)
        .map(({ intensity }) => intensity),
    );

describe('a fixed echo', () => {
  const site = (storms = []) => withWindFarm(paintStorms(storms), TURIN);
  const learning = follow(steps(-40, 8), () => site());
  const learnt = learning.at(-1);

  it('counts as a storm until it is learnt, and is then neither a cell nor drawn', () => {
    expect(learning.map(levelNear(TURIN, 5))).toEqual([4, 4, 4, 4, 4, 0, 0, 0]);
    expect(learnt.frame.field.every((code) => code === NO_ECHO)).toBe(true);
    expect(learnt.removedEcho).toMatchObject({
      fixedKm2: expect.closeTo(13, -0.5),
      interferenceKm2: 0,
    });
  });

  it.each([
    ['is still known after a dry fortnight', 14, 0],
    ['is forgotten after six weeks', 42, 4],
  ])('%s', (_, days, level) => {
    const dry = follow(steps(0, 7, (days / 7) * DAY), () => paintStorms([]), learnt).at(-1);
    const inRain = withWindFarm(paintStorms([]).fill(encodeDbz(28)), TURIN);
    const [again] = follow([days * DAY], () => inRain, dry);
    expect(levelNear(TURIN, 5)(again)).toBe(level);
    expect(decodeDbz(codeAt(again.frame.field, TURIN))).toBe(level ? 57 : 28);
  });

  it.each([3, 6])('does not hide or slow a storm of %d km that crosses it', (radiusKm) => {
    const crossing = follow(
      steps(0, 10),
      (minutes) => site([moving(minutes - 30, 40, 90, [0, 0], { radiusKm, peakDbz: 50 })]),
      learnt,
    );
    // Right under the storm's core, the site cannot be told from it.
    expect(crossing.map(levelNear(TURIN, 50)).join('')).toMatch(/^333333[34]333$/);
    expect(new Set(crossing.map(({ cells }) => cells[0].id)).size).toBe(1);
    for (const { cells } of crossing.slice(1)) expect(cells[0].speedKmh).toBeCloseTo(40, -1.2);
  });
});

it.each([
  ['sits on a ridge for two hours', 0, 24, { radiusKm: 3, peakDbz: 55 }],
  ['is small and slow', 5, 10, { radiusKm: 2, peakDbz: 52 }],
])('a storm that %s is left as it is', (_, speedKmh, frames, size) => {
  const all = follow(steps(0, frames), (minutes) =>
    paintStorms([moving(minutes, speedKmh, 70, [0, 0], size)]),
  );
  expect(all.map(({ removedEcho }) => removedEcho)).toEqual(
    Array(frames).fill({ interferenceKm2: 0, fixedKm2: 0, learntKm2: 0 }),
  );
});

describe('interference', () => {
  function withSpoke(field, { radar = TURIN, bearingDeg, widthDeg, dashed = false, farDbz = 52 }) {
    paintAround(field, radar, 170, (east, north) => {
      const km = Math.hypot(east, north);
      const offDeg = (((Math.atan2(east, north) * 180) / Math.PI - bearingDeg + 540) % 360) - 180;
      const lit = Math.abs(offDeg) < widthDeg / 2 && km < 170 && !(dashed && km % 18 > 11);
      return lit ? farDbz + 20 * Math.log10(km / 170) + 2 * noise(east, north) : 0;
    });
    return field;
  }
  const any = (min, max) => fc.noBias(fc.integer({ min, max }));
  const anySpoke = fc.record({
    radar: fc.tuple(any(-90, 90), any(-120, 90)).map((km) => offsetByKm(TURIN, ...km)),
    bearingDeg: any(0, 359),
    widthDeg: any(1, 4),
    dashed: fc.boolean(),
    farDbz: any(45, 62),
  });

  it.each([
    ['dry air', (spoke) => withSpoke(paintStorms([]), spoke)],
    ['rain', (spoke) => withSpoke(paintStorms([]).fill(encodeDbz(26)), spoke)],
    [
      'unobserved ground',
      (spoke) => withSpoke(paintStorms([]), spoke).map((code) => code || UNOBSERVED),
    ],
  ])('through %s is no cell, from any radar on any bearing', (_, fieldOf) => {
    fc.assert(
      fc.property(anySpoke, (spoke) => {
        const field = fieldOf(spoke);
        const cleaned = withoutSpokes(field);
        expect(findRegions(field).length).toBeGreaterThan(0);
        expect(findRegions(cleaned).length).toBe(0);
        expect(cleaned.includes(NO_ECHO)).toBe(field.includes(NO_ECHO));
      }),
      { numRuns: 25, endOnFailure: true },
    );
  });

  it('goes in its first frame, and leaves the storm that it crosses', () => {
    const field = paintStorms([storm(100, 0, { radiusKm: 8 })]);
    for (const bearingDeg of [10, 90, 100]) withSpoke(field, { bearingDeg, widthDeg: 2 });
    const [first] = follow([0], () => field);
    expect([first.cells.length, levelNear(storm(100), 2)(first)]).toEqual([1, 3]);
    expect(first.removedEcho.interferenceKm2).toBeGreaterThan(1000);
  });

  it('is not a row of sheer-sided storms', () => {
    const field = paintStorms([]);
    for (const [eastKm, radiusKm] of [
      [0, 4],
      [15, 6],
      [35, 8],
    ])
      paintAround(field, storm(eastKm), radiusKm, (east, north) =>
        Math.hypot(east, north) < radiusKm ? 50 : 0,
      );
    expect(Buffer.compare(withoutSpokes(field), field)).toBe(0);
  });

  it('goes with the weaker rays on either side of it', () => {
    const field = withSpoke(paintStorms([]), { bearingDeg: 160, widthDeg: 3, farDbz: 44 });
    withSpoke(field, { bearingDeg: 160, widthDeg: 1, farDbz: 60 });
    expect(findRegions(withoutSpokes(field))).toEqual([]);
  });

  it.each([
    ['thin', (offKm) => 52 - 12 * offKm],
    ['sheer-sided', (offKm) => (offKm < 4 ? 50 : 0)],
  ])('is not a %s line of storms, however straight', (_, dbzAt) => {
    const field = paintStorms([]);
    paintAround(field, TURIN, 60, (east, north) => dbzAt(Math.abs(0.6 * east - 0.8 * north)));
    expect(Buffer.compare(withoutSpokes(field), field)).toBe(0);
  });
});

it.each([
  ['a speck in one sweep is no cell', 1.6, [1.2], []],
  ['a small storm in two sweeps is a cell', 1.6, [0.5, 1.2], [3]],
  ['a hill in the lowest sweep is no cell', 6, [0.2], []],
  ['a storm above a blocked lowest sweep is a cell', 6, [1.2], [3]],
])('in a volume, %s', async (_, radiusKm, elevations, levels) => {
  const echo = (east, north) => (Math.hypot(east - 40, north) < radiusKm ? encodeDbz(50) : NO_ECHO);
  const path = await writeVolume(`${scratchFolder()}/volume.h5`, NOON, TURIN, echo, { elevations });
  expect(findRegions((await readRadarFile(path)).field).map(({ level }) => level)).toEqual(levels);
});

describe.skipIf(!hasRealRadar)('recorded false echo (needs ../shared/radar)', () => {
  const replay = async (folder) => [
    ...analyseAll(await readEvent(`${REAL_RADAR}/${folder}`, console)),
  ];

  it.each([
    ['var', [[43.55, 5.79]]],
    [
      'six-sites',
      [...[5.77, 7.05, 8.33, 9.61].map((lon) => [45.5, lon]), [44.6, 5.8], [44.6, 7.06]],
    ],
  ])('in %s is no storm from the eighth frame on', async (folder, sites) => {
    const frames = await replay(`false-echoes/${folder}`);
    for (const [lat, lon] of sites) {
      const levels = frames.map(levelNear({ lat, lon }, 5));
      expect(Math.max(...levels.slice(0, 7))).toBeGreaterThanOrEqual(3);
      expect(Math.max(...levels.slice(7))).toBeLessThanOrEqual(1);
    }
  });

  it('costs few real storms on the slowest day, where nearly all that are lost lie', async () => {
    const frames = await readEvent(`${REAL_RADAR}/days/germany-20080602`, console);
    const strongIn = (list) =>
      list.flatMap(({ field }) => findRegions(field)).filter(({ level }) => level >= 3).length;
    const cleaned = [...analyseAll(frames)].map(({ frame }) => frame);
    expect(strongIn(cleaned) / strongIn(frames)).toBeGreaterThan(0.98);
  });

  it.each(['wide', 'dashed', 'in-rain'])('in spoke-%s is never a cell', async (kind) => {
    const frames = await replay(`false-echoes/spoke-${kind}`);
    expect(frames.flatMap(({ cells }) => cells)).toEqual([]);
    expect(frames.map(({ removedEcho }) => removedEcho.interferenceKm2 > 100)).toEqual([
      false,
      true,
      true,
    ]);
  });

  it.each(['ground_clutter', 'interference'])('in volume_%s is no strong cell', async (kind) => {
    const { field } = await readRadarFile(`${REAL_RADAR}/false-echoes/volume_${kind}.h5`);
    expect(findRegions(field).filter(({ level }) => level >= 3)).toEqual([]);
  });
});
