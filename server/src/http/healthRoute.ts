import { freshnessOf, toIso } from '@storm-alert/domain';

import { pushWarning } from '../push/createSenders.ts';
import { latestOf } from '../runs/run.ts';
import type { Api, ApiDeps } from './api.ts';

/** 503 whenever people would not be warned: no recent radar, or a store that takes no alerts. */
export function healthRoute(
  api: Api,
  { published, alerts, senders, time, started }: ApiDeps,
): void {
  api.get('/health', async (_, reply) => {
    await started;
    const run = await published.current();
    const latestMs = run && latestOf(run).timeMs;
    const storeError = alerts.error ?? published.storeError;
    const well =
      latestMs !== undefined &&
      freshnessOf(latestMs, time.nowMs) !== 'outdated' &&
      storeError === null;
    return reply
      .code(well ? 200 : 503)
      .header('cache-control', 'no-store')
      .send({
        latestFrame: latestMs === undefined ? null : toIso(latestMs),
        lastCycleMs: (await published.noted('lastCycleMs')) ?? null,
        feeds: (await published.noted('feeds')) ?? [],
        push: {
          ios: senders.ios.name,
          android: senders.android.name,
          warning: pushWarning(senders),
        },
        storeError,
      });
  });
}
