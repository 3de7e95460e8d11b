// `npm run verify -- DIR…`: forecast scores on recorded radar.
import { parseArgs } from 'node:util';

import { CHANCE_WEIGHTS } from '@storm-alert/domain';

import { scoreChance } from '../verify/chanceScore.ts';
import { weightsWithoutEach } from '../verify/crossValidate.ts';
import { COVERAGE_BOX, MAIN_QUESTION, QUESTIONS, WHOLE_GRID } from '../verify/replay.ts';
import { reportOf } from '../verify/report.ts';
import { addScores, noScores, type Scores } from '../verify/score.ts';
import { study } from '../verify/study.ts';
import { pathAsTyped, print, showProgress } from './terminal.ts';

async function verify(): Promise<string> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { box: { type: 'boolean' }, shipped: { type: 'boolean' } },
  });
  if (positionals.length === 0)
    throw new Error('Name folders of radar files: npm run verify -- [--box] [--shipped] DIR…');
  const scores = new Map<string, Scores>();
  const episodes = await study(
    positionals.map(pathAsTyped),
    values.box ? COVERAGE_BOX : WHOLE_GRID,
    {
      log: console,
      onProgress: showProgress,
      onReplay: (name, replayed) =>
        scores.set(name, addScores(scores.get(name) ?? noScores(), replayed)),
    },
  );
  const leftOut = episodes.length > 1 && !values.shipped;
  const weights = leftOut
    ? weightsWithoutEach(episodes, (done) => showProgress('Fitting', done, episodes.length))
    : episodes.map(() => CHANCE_WEIGHTS);
  const results = episodes.map(({ name, issues }, at) => ({
    name,
    scores: scores.get(name)!,
    chances: QUESTIONS.map((question) => scoreChance(issues, question, weights[at]!)),
    shipped: scoreChance(issues, MAIN_QUESTION, CHANCE_WEIGHTS),
  }));
  return reportOf(results, leftOut);
}

await print(verify());
