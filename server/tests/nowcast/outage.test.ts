import { contactMinutes, courseOf } from '@storm-alert/domain';
import { TOWNS } from '@storm-alert/domain/towns';
import { describe, expect, it } from 'vitest';

import { namesIn, openFiles } from '../../src/feeds/radarFolder.ts';
import { analyseAll } from '../../src/nowcast/nowcast.ts';
import { hasRealRadar, REAL_RADAR } from '../support/realRadar.ts';
import { moving, replay, storm } from './skies.ts';

const about = (speedKmh) => expect.closeTo(speedKmh, -1);

describe('motion is unknown, and not zero,', () => {
  const unknown = (frames) => frames.map(({ cells }) => cells[0]?.motionUnknown);

  it('until a second frame shows that a storm stands still', () => {
    const frames = replay([0, 5, 10, 15], () => [storm(0)]);
    expect(unknown(frames)).toEqual([true, undefined, undefined, undefined]);
    expect(frames.map(({ motion }) => motion.known)).toEqual([false, true, true, true]);
  });

  it('for a new storm, when the only older echo is a standing patch far away', () => {
    const patch = storm(-150, 60, { peakDbz: 30, radiusKm: 3 });
    const frames = replay([0, 5, 10, 15], (minutes) => [
      patch,
      ...(minutes < 15 ? [] : [storm(0)]),
    ]);
    expect(unknown(frames).at(-1)).toBe(true);
  });

  it('after an outage of hours', () => {
    const frames = replay([0, 5, 125], (minutes) => [moving(minutes, 50, 80)]);
    expect(unknown(frames)).toEqual([true, undefined, true]);
  });
});

it.each([25, 40, 65])('a storm keeps its speed and its id over a gap of %d minutes', (gap) => {
  const frames = replay([-5, 0, gap, gap + 5], (minutes) => [moving(minutes, 50, 80)]);
  for (const { cells } of frames.slice(1))
    expect(cells).toMatchObject([{ id: frames[0].cells[0].id, speedKmh: about(50) }]);
});

it.each([
  ['once', [0, 5, 10, 10, 20, 25, 30]],
  ['twice', [0, 5, 5, 5, 20, 25]],
  ['in every other frame', [-5, 0, 0, 10, 10, 20, 20]],
])('a storm keeps its speed when its radar’s scan is used again %s', (_, scans) => {
  const frames = replay(
    scans.map((_, i) => 5 * i),
    (minutes) => [
      moving(scans[minutes / 5], 48, 90),
      moving(minutes, 48, 90, [90, -90], { peakDbz: 47 }),
    ],
  );
  for (const { cells } of frames.slice(1))
    expect(cells).toMatchObject(frames[0].cells.map(({ id }) => ({ id, speedKmh: about(48) })));
});

describe.skipIf(!hasRealRadar)('recorded radar (needs ../shared/radar)', () => {
  async function read(path, from = 0, to = Infinity) {
    const folder = `${REAL_RADAR}/${path}`;
    const files = await openFiles(folder, (await namesIn(folder)).sort().slice(from, to), console);
    return Promise.all(files.map((file) => file.read()));
  }

  it('gives about 48 km/h throughout a repeated scan', async () => {
    const [, ...frames] = analyseAll(await read('faults/repeated-scan'));
    expect(frames.map(({ cells }) => cells[0].speedKmh)).toEqual(Array(8).fill(about(48)));
  });

  it('threatens much the same towns after six missed frames as with none', async () => {
    // From 19:55 to 21:30.
    const frames = await read('events/dpc-20250416', 29, 49);
    const before = [...analyseAll(frames.slice(0, 13))].at(-1);
    const [whole, broken] = [13, 19].map(
      (next) => [...analyseAll(frames.slice(next), before)].at(-1).cells,
    );
    const [expected, found] = [whole, broken].map((cells) => {
      const courses = cells.filter(({ intensity }) => intensity >= 2).map((cell) => courseOf(cell));
      return TOWNS.filter(({ lat, lon }) =>
        courses.some((course) => contactMinutes(course, lat, lon, 10) <= 60),
      );
    });
    const meanKmh = (cells) => cells.reduce((sum, cell) => sum + cell.speedKmh, 0) / cells.length;
    const shared = found.filter((town) => expected.includes(town)).length;
    expect(meanKmh(broken) / meanKmh(whole)).toBeCloseTo(1, 0.5);
    expect(shared / Math.max(expected.length, found.length)).toBeGreaterThan(0.85);
  });
});
