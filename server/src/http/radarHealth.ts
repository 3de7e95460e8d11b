import { freshnessOf, toIso } from '@storm-alert/domain';

import { isFuture } from '../clock.ts';
import { latestOf } from '../runs/run.ts';
import type { ApiDeps } from './api.ts';

/** Whether the radar is good enough to warn by, and what `/health` says of it. */
export async function radarHealth({
  published,
  time,
}: ApiDeps): Promise<{ well: boolean; report: object }> {
  const run = await published.current();
  const latestMs = run && latestOf(run).timeMs;
  const seen = run?.coverageSeen ?? 0;
  const feeds = (await published.noted('feeds')) ?? [];
  const isAhead = latestMs !== undefined && isFuture(latestMs, time.nowMs);
  const futureFrame = isAhead
    ? toIso(latestMs)
    : feeds.find((feed) => feed.futureFrame)?.futureFrame;
  const isCurrent =
    latestMs !== undefined && freshnessOf(latestMs, time.nowMs) !== 'outdated' && !isAhead;
  return {
    well: isCurrent && seen >= 0.5,
    report: {
      latestFrame: latestMs === undefined ? null : toIso(latestMs),
      coverageSeen: Math.round(seen * 1000) / 1000,
      lastCycleMs: (await published.noted('lastCycleMs')) ?? null,
      removedEcho: run?.removedEcho ?? null,
      clockWarning: futureFrame
        ? `A frame is dated ${futureFrame}, in the future: this machine’s clock may be wrong.`
        : null,
      feeds,
    },
  };
}
