import { execFile } from 'node:child_process';
import { mkdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { MINUTE_MS } from '@storm-alert/domain';
import { describe, expect, it } from 'vitest';

import { NOON } from '../../../domain/tests/cells.ts';
import { chanceOfRate, rateOf, SHIPPED_WEIGHTS } from '../../src/chance/planes.ts';
import { chance } from '../../src/feeds/standIn/noise.ts';
import { findEpisodes } from '../../src/verify/episodes.ts';
import { weightsWithoutEach } from '../../src/verify/fit.ts';
import { Tally } from '../../src/verify/tally.ts';
import { writeStormFrame } from '../support/radarFiles.ts';
import { recordingLog, scratchFolder } from '../support/scratch.ts';
import { moving } from './skies.ts';

const DAY_MINUTES = 24 * 60;

async function record(folder, times, skyAt = () => []) {
  mkdirSync(folder, { recursive: true });
  for (const minutes of times)
    await writeStormFrame(folder, NOON + minutes * MINUTE_MS, skyAt(minutes));
  return folder;
}

const command = (name, ...args) =>
  promisify(execFile)(process.execPath, [
    '--import',
    'tsx',
    join(import.meta.dirname, `../../src/cli/${name}.ts`),
    ...args,
  ]);

it('groups frames into sequences by folder and gap, and into episodes by the day', async () => {
  const root = scratchFolder();
  await record(join(root, 'archive'), [0, 10, 120, 5 * DAY_MINUTES]);
  await record(join(root, 'other/north'), [DAY_MINUTES, DAY_MINUTES + 20]);
  const episodes = await findEpisodes([root], recordingLog());
  expect(
    episodes.map(({ name, sequences }) => [name, sequences.map(({ length }) => length)]),
  ).toEqual([
    ['2026-07-11', [2, 1, 2]],
    ['2026-07-16', [1]],
  ]);
});

it('gives a Brier skill of 1 to certainty, 0 to the base rate, and less to a wrong yes', () => {
  const skillOf = (said) => {
    const tally = new Tally();
    said.forEach((value, i) => tally.add(value, i === 0));
    return tally.brierSkill;
  };
  expect([skillOf([1, 0, 0, 0]), skillOf([0.25, 0.25, 0.25, 0.25])]).toEqual([1, 0]);
  expect(skillOf([1, 1, 0, 0])).toBeCloseTo(-1 / 3);
});

it('fits the weights that score an episode on the other episodes alone', () => {
  /** An episode in which storms come exactly as often as these weights say. */
  const sampleBy = (weights) => {
    // So little error to beat that the cases outweigh the first guess.
    const outcomes = { baseError: 0.1 };
    const casesOf = (count) =>
      Array.from({ length: 200 }, (_, i) => {
        const stops = Array.from({ length: count }, (_, stop) =>
          weights.map((_, term) => (term === 0 ? 1 : -2 * chance(i, 10 * stop + term))),
        );
        const share = chanceOfRate(Math.hypot(...stops.map((terms) => rateOf(terms, weights))));
        return [
          { stops, came: true, standsFor: share },
          { stops, came: false, standsFor: 1 - share },
        ];
      }).flat();
    return { at: casesOf(1), hour: casesOf(3), outcomes };
  };
  const calm = [-0.5, -0.2, 0.7, 0.5, 0, 0.2, 0];
  const wild = [1, 0.3, 1.2, 0, 0.4, 0, 0.6];
  const near = (weights) => weights.map((weight) => expect.closeTo(weight, 1));
  const fitted = weightsWithoutEach(
    new Map(Object.entries({ calm: sampleBy(calm), wild: sampleBy(wild) })),
  );
  expect(fitted.get('calm')).toEqual({ at: near(wild), hour: near(wild) });
  expect(fitted.get('wild')).toEqual({ at: near(calm), hour: near(calm) });
});

describe('the commands', { timeout: 180_000 }, () => {
  const HOUR_AND_TEN = [0, 10, 20, 30, 40, 50, 60, 70];

  it('score two days at 10-minute steps, and fit them to the same file twice', async () => {
    const root = scratchFolder();
    const folders = [];
    for (const [day, directionDeg] of [
      [0, 60],
      [3, 130],
    ]) {
      const start = day * DAY_MINUTES;
      const times = HOUR_AND_TEN.map((minutes) => start + minutes);
      folders.push(
        await record(join(root, `day ${day}`), times, (minutes) => [
          moving(minutes - start, 40, directionDeg),
        ]),
      );
    }
    const files = ['a.json', 'b.json'].map((name) => join(root, name));
    const [{ stdout }] = await Promise.all([
      command('verify', ...folders),
      command('fit', '--out', files[0], ...folders),
      command('fit', '--out', files[1], ...folders.toReversed()),
    ]);
    // A storm that never changes is all but certain, to weights that have seen one like it.
    for (const name of ['2026-07-11', '2026-07-14'])
      expect(stdout).toMatch(new RegExp(`${name} +1 +0\\.[7-9]\\d+ +(1\\.000|0\\.9)`));
    const [first, second] = files.map((file) => readFileSync(file, 'utf8'));
    expect(second).toBe(first);
    expect(Object.keys(JSON.parse(first).weights)).toEqual(Object.keys(SHIPPED_WEIGHTS));
  });

  it('say why frames cannot be scored or fitted on', async () => {
    const root = scratchFolder();
    await expect(command('verify', await record(join(root, 'short'), [0, 10]))).rejects.toThrow(
      '2 radar frames, and none can be scored',
    );
    await expect(
      command(
        'fit',
        '--out',
        join(root, 'out.json'),
        await record(join(root, 'dry'), HOUR_AND_TEN),
      ),
    ).rejects.toThrow('No storm reaches');
  });
});
