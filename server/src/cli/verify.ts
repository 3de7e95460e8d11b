// `npm run verify -- DIR`: forecast scores on a recorded event.
import { resolve } from 'node:path';

import { messageOf } from '../log.ts';
import { readEvent } from '../verify/readEvent.ts';
import { reportOf } from '../verify/report.ts';
import { scoreEvent } from '../verify/score.ts';

function showProgress(done: number, total: number): void {
  const step = process.stderr.isTTY || done % 20 === 0 || done === total;
  if (step)
    process.stderr.write(
      `\rScoring… ${Math.round((100 * done) / total)}%${done === total ? '\n' : ''}`,
    );
}

async function verify(folderArgument: string | undefined): Promise<string> {
  if (!folderArgument) throw new Error('Name a folder of radar files: npm run verify -- DIR');
  const folder = resolve(process.env.INIT_CWD ?? '', folderArgument);
  const frames = await readEvent(folder, console);
  const scores = scoreEvent(frames, showProgress);
  if (scores.issues === 0) {
    throw new Error(
      `${folder} has ${frames.length} radar frames; scoring needs one with 3 before it and an hour after it.`,
    );
  }
  return reportOf(scores);
}

await verify(process.argv[2]).then(console.log, (error) => {
  console.error(messageOf(error));
  process.exitCode = 1;
});
