import { execFile } from 'node:child_process';
import { mkdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { CHANCE_WEIGHTS, chanceFrom, hazardOf, MINUTE_MS, offsetByKm } from '@storm-alert/domain';
import { describe, expect, it } from 'vitest';

import { NOON, roundCell, TURIN } from '../../../domain/tests/cells.ts';
import { chance } from '../../src/feeds/standIn/noise.ts';
import { ChanceTally } from '../../src/verify/chanceScore.ts';
import { weightsWithoutEach } from '../../src/verify/crossValidate.ts';
import { findEpisodes } from '../../src/verify/episodes.ts';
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
    const tally = new ChanceTally();
    said.forEach((value, i) => tally.add(value, i === 0));
    return tally.brierSkill;
  };
  expect([skillOf([1, 0, 0, 0]), skillOf([0.25, 0.25, 0.25, 0.25])]).toEqual([1, 0]);
  expect(skillOf([1, 1, 0, 0])).toBeCloseTo(-1 / 3);
});

it('fits the weights that score an episode on the other episodes alone', () => {
  const places = Array.from({ length: 900 }, (_, i) =>
    offsetByKm(TURIN, 3 * (i % 30) - 30, 3 * Math.floor(i / 30) - 45),
  );
  const cells = [roundCell()];
  const chancesBy = (weights, radiusKm = 10) => {
    const hazards = cells.map((cell) => hazardOf(cell, weights));
    return places.map((place) => chanceFrom(hazards, { ...place, radiusKm }, 3, weights));
  };
  /** An episode in which strong storms come within 5 and 10 km as often as these weights say. */
  const episodeBy = (weights) => {
    const none = new Uint8Array(places.length);
    const [inner, outer] = [chancesBy(weights, 5), chancesBy(weights, 10)];
    const soonKm = none.map((_, i) =>
      chance(i, 7) < inner[i] ? 5 : chance(i, 7) < outer[i] ? 10 : 255,
    );
    const nowKm = { 2: none, 3: none.map(() => 15), 4: none };
    return { issues: [{ cells, places, nowKm, soonKm: { 2: none, 3: soonKm, 4: none } }] };
  };
  const [calm, wild] = [-1, 1].map((more) => ({
    ...CHANCE_WEIGHTS,
    base: CHANCE_WEIGHTS.base + more,
  }));
  const meanOf = (weights) =>
    chancesBy(weights).reduce((sum, value) => sum + value) / places.length;
  const [withoutCalm, withoutWild] = weightsWithoutEach(
    [episodeBy(calm), episodeBy(wild)],
    () => {},
  );
  expect(meanOf(withoutCalm) / meanOf(wild)).toBeCloseTo(1, 0.5);
  expect(meanOf(withoutWild) / meanOf(calm)).toBeCloseTo(1, 0.5);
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
      expect(stdout).toMatch(new RegExp(`${name} +1 +(1\\.000|0\\.9\\d+)( +\\S+){2} +0\\.[7-9]`));
    const [first, second] = files.map((file) => readFileSync(file, 'utf8'));
    expect(second).toBe(first);
    expect(Object.keys(JSON.parse(first).weights)).toEqual(Object.keys(CHANCE_WEIGHTS));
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
    ).rejects.toThrow('No strong storm');
  });
});
