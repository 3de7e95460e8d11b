import { cellsReplySchema, skyOf, type Sky } from '@storm-alert/domain';

import { jsonOf, latestOf, type Run } from './run.ts';

/** A run's latest frame from the same parts that a phone fetches, so that both say the same. */
export async function skyOfRun(run: Run, part: (key: string) => Promise<Uint8Array>): Promise<Sky> {
  const { timeMs, cells } = latestOf(run);
  return skyOf(cellsReplySchema.parse(jsonOf(await part(cells))).cells, timeMs, run.unobserved);
}
