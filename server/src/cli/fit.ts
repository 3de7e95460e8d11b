// `npm run fit -- DIR…`: fits the weights of the chance on recorded radar.
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { parseArgs } from 'node:util';

import { FIRST_GUESS, fitWeights } from '../verify/fit.ts';
import { MAIN_QUESTION, WHOLE_GRID } from '../verify/replay.ts';
import { sampleOf } from '../verify/sample.ts';
import { study } from '../verify/study.ts';
import { pathAsTyped, print, showProgress } from './terminal.ts';

const SHIPPED = join(import.meta.dirname, '../../../domain/src/data/chanceWeights.json');

async function fit(): Promise<string> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { out: { type: 'string' } },
  });
  if (positionals.length === 0)
    throw new Error('Name folders of radar files: npm run fit -- [--out FILE] DIR…');
  const episodes = await study(positionals.map(pathAsTyped), WHOLE_GRID, {
    log: console,
    onProgress: showProgress,
  });
  const samples = episodes.map(({ issues }) => sampleOf(issues, FIRST_GUESS));
  if (
    !samples
      .flat()
      .some(({ cases }) => cases.some(({ came, level }) => came && level === MAIN_QUESTION.level))
  )
    throw new Error(
      'No strong storm reaches any place in these frames, so there is nothing to fit.',
    );
  const fitted = {
    credit: 'THIRD-PARTY-NOTICES.md credits the radar of these episodes.',
    forecastsByEpisode: Object.fromEntries(
      episodes.map(({ name, issues }) => [name, issues.length]),
    ),
    weights: fitWeights(samples),
  };
  const file = values.out ? pathAsTyped(values.out) : SHIPPED;
  await writeFile(file, `${JSON.stringify(fitted, null, 2)}\n`);
  return `Wrote ${file}, fitted on ${episodes.length} ${episodes.length === 1 ? 'episode' : 'episodes'}.`;
}

await print(fit());
