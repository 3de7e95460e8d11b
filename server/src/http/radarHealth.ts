import { freshnessOf, toIso } from '@storm-alert/domain';

import { latestOf } from '../runs/run.ts';
import type { ApiDeps } from './api.ts';

/** Whether the radar is good enough to warn by, and what `/health` says of it. */
export async function radarHealth({
  published,
  time,
}: ApiDeps): Promise<{ well: boolean; report: object }> {
  const run = await published.current();
  const latestMs = run && latestOf(run).timeMs;
  return {
    well: latestMs !== undefined && freshnessOf(latestMs, time.nowMs) !== 'outdated',
    report: {
      latestFrame: latestMs === undefined ? null : toIso(latestMs),
      lastCycleMs: (await published.noted('lastCycleMs')) ?? null,
      feeds: (await published.noted('feeds')) ?? [],
    },
  };
}
