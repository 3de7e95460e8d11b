// `npm run fit -- DIR…`: fits the weights of the chance on recorded radar.
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { parseArgs } from 'node:util';

import { TERMS } from '../chance/terms.ts';
import { findEpisodes } from '../verify/episodes.ts';
import { fitWeights } from '../verify/fit.ts';
import { replayEach, WHOLE_GRID } from '../verify/replay.ts';
import { samplesOf } from '../verify/sample.ts';
import { pathAsTyped, print, showProgress } from './terminal.ts';

const SHIPPED = join(import.meta.dirname, '../chance/weights.json');

async function fit(): Promise<string> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { out: { type: 'string' } },
  });
  if (positionals.length === 0)
    throw new Error('Name folders of radar files: npm run fit -- [--out FILE] DIR…');
  const episodes = await findEpisodes(positionals.map(pathAsTyped), console);
  const samples = await samplesOf(
    replayEach(episodes, WHOLE_GRID, console, showProgress.bind(null, 'Replaying frames')),
  );
  if (samples.size === 0)
    throw new Error('No storm reaches any place in these frames, so there is nothing to fit.');
  const fitted = {
    credit: 'THIRD-PARTY-NOTICES.md credits the radar of these episodes.',
    episodes: [...samples.keys()],
    terms: TERMS,
    weights: fitWeights([...samples.values()]),
  };
  const file = values.out ? pathAsTyped(values.out) : SHIPPED;
  await writeFile(file, `${JSON.stringify(fitted, null, 2)}\n`);
  return `Wrote ${file}, fitted on ${samples.size} ${samples.size === 1 ? 'episode' : 'episodes'}.`;
}

await print(fit());
