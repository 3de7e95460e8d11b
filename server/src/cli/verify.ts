// `npm run verify -- DIR…`: forecast scores on recorded radar.
import { parseArgs } from 'node:util';

import { SHIPPED_WEIGHTS } from '../chance/planes.ts';
import { findEpisodes } from '../verify/episodes.ts';
import { weightsWithoutEach } from '../verify/fit.ts';
import { COVERAGE_BOX, replayEach, WHOLE_GRID } from '../verify/replay.ts';
import { scoreTables } from '../verify/report.ts';
import { samplesOf } from '../verify/sample.ts';
import { addScores } from '../verify/score.ts';
import { ByName, Scores } from '../verify/tally.ts';
import { pathAsTyped, print, showProgress } from './terminal.ts';

async function verify(): Promise<string> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { box: { type: 'boolean' }, shipped: { type: 'boolean' } },
  });
  if (positionals.length === 0)
    throw new Error('Name folders of radar files: npm run verify -- [--box] [--shipped] DIR…');
  const episodes = await findEpisodes(positionals.map(pathAsTyped), console);
  const scope = values.box ? COVERAGE_BOX : WHOLE_GRID;
  const replays = (what: string): ReturnType<typeof replayEach> =>
    replayEach(episodes, scope, console, showProgress.bind(null, what));

  const samples = episodes.length > 1 && !values.shipped && (await samplesOf(replays('Fitting')));
  const leftOut = samples && samples.size > 1 ? weightsWithoutEach(samples) : undefined;
  const scores = new ByName(() => new Scores());
  for await (const [episode, replayed] of replays('Scoring'))
    addScores(scores.of(episode), replayed, leftOut?.get(episode) ?? SHIPPED_WEIGHTS);
  return scoreTables(scores, leftOut !== undefined);
}

await print(verify());
