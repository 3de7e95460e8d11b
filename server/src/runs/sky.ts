import { unzipSync } from 'node:zlib';

import { cellsReplySchema, skyOf, type Sky } from '@storm-alert/domain';

import { traceLevels } from '../tiles/traceContours.ts';
import { jsonOf, latestOf, type Run } from './run.ts';

/** A run's latest frame from the same parts that a phone fetches, so that both say the same. */
export async function skyOfRun(run: Run, part: (key: string) => Promise<Uint8Array>): Promise<Sky> {
  const latest = latestOf(run);
  const { cells } = cellsReplySchema.parse(jsonOf(await part(latest.cells)));
  const contours = traceLevels(unzipSync(await part(latest.field)));
  const chance = run.chance ? unzipSync(await part(run.chance)) : null;
  return skyOf(cells, latest.timeMs, run.unobserved, contours, chance);
}
