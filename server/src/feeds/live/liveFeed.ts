import { OUTDATED_AFTER_MS } from '@storm-alert/domain';
import pLimit from 'p-limit';

import { repeat } from '../../clock.ts';
import type { Feed, FeedContext } from '../feed.ts';
import { POLL_MS } from './radarWatch.ts';
import { freshObservations } from './slots.ts';
import { watchSources } from './sources.ts';

/**
 * The longest wait at start for the past hour. It is fetched newest first, so a slow source loses its
 * oldest frames, which a server that holds recent radar does not need.
 */
const START_WAIT_MS = { holdingRadar: 15_000, cold: 90_000 };

/** The agencies' feeds. Each source is followed on its own, so none can hold up another. */
export function liveFeed(context: FeedContext): Feed {
  const { clock, log } = context;
  return async (sink, publishedMs, signal) => {
    const watches = watchSources(context);
    const radars = [watches.national, ...watches.volumes, watches.opera];
    const report = (): void =>
      sink.status([...radars, ...watches.stations].map(({ health }) => health.status));
    let allFailing = false;

    async function deliver(): Promise<void> {
      const fresh = freshObservations(watches, publishedMs);
      if (fresh.length > 0) {
        publishedMs = fresh.at(-1)!.timeMs;
        await sink.radar(fresh);
      }
      const wereAllFailing = allFailing;
      allFailing = radars.every(({ health }) => health.status.lastError !== null);
      if (allFailing && !wereAllFailing)
        log.warn(
          'No radar feed can be reached, for the reasons above. Trying again. To see the app without them, start with --feed stand-in.',
        );
      report();
    }
    const inTurn = pLimit(1);

    async function followRadars(): Promise<void> {
      const isCold = clock.now() - publishedMs > OUTDATED_AFTER_MS;
      const polled = new AbortController();
      void Promise.all(radars.map((watch) => watch.poll())).then(() => polled.abort());
      await clock.sleep(
        isCold ? START_WAIT_MS.cold : START_WAIT_MS.holdingRadar,
        AbortSignal.any([signal, polled.signal]),
      );
      await Promise.all([
        ...radars.map(async (watch) => {
          await clock.sleep(watch.restMs, signal);
          await repeat(clock, signal, async () => {
            await watch.poll();
            await inTurn(deliver);
            return watch.restMs;
          });
        }),
        // This delivers the first hour, and then each slot that falls overdue by the clock alone.
        repeat(clock, signal, () => inTurn(deliver).then(() => POLL_MS)),
      ]);
    }

    report();
    await Promise.all([
      followRadars(),
      ...watches.stations.map((watch) =>
        repeat(clock, signal, async () => {
          await watch.poll();
          sink.stations(watches.stations.flatMap(({ readings }) => readings));
          report();
          return watch.restMs;
        }),
      ),
    ]);
  };
}
