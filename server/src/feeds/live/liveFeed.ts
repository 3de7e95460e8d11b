import { HORIZON_SLOTS } from '@storm-alert/domain';
import pLimit from 'p-limit';

import { repeat } from '../../clock.ts';
import type { Feed, FeedContext } from '../feed.ts';
import { POLL_MS } from './radarWatch.ts';
import { freshObservations } from './slots.ts';
import { watchSources } from './sources.ts';

/** The first publication has enough frames to measure motion; the rest of the hour follows. */
const FIRST_FRAMES = 4;
/** At start, a slow source is waited for only this long at each of those two steps. */
const START_WAIT_MS = [15_000, 60_000];

/** The agencies' feeds. Each source is followed on its own, so none can hold up another. */
export function liveFeed(context: FeedContext): Feed {
  const { log } = context;
  return async (sink, heldMs, signal) => {
    const watches = watchSources(context);
    const { clock } = watches;
    const radars = [watches.national, ...watches.volumes, watches.opera];
    const report = (): void =>
      sink.status([...radars, ...watches.stations].map(({ health }) => health.status));
    let deliveredMs = [...heldMs];
    let allFailing = false;

    async function deliver(depth: number): Promise<void> {
      // What the store holds was dated by a clock that ran ahead.
      const anew = deliveredMs.some((timeMs) => clock.isFuture(timeMs));
      const keptMs = anew ? [] : deliveredMs;
      const fresh = freshObservations(watches, keptMs, depth);
      if (fresh.length > 0) {
        deliveredMs = [...keptMs, ...fresh.map(({ timeMs }) => timeMs)]
          .sort((a, b) => a - b)
          .slice(-HORIZON_SLOTS - 1);
        await sink.radar(fresh, { anew });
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
      for (const [step, depth] of [FIRST_FRAMES, Infinity].entries()) {
        // The others run a slot or two ahead of the national composite.
        const polls = radars.map((watch) =>
          watch.poll(watch === watches.national ? depth : depth + 2),
        );
        await Promise.race([Promise.all(polls), clock.sleep(START_WAIT_MS[step]!, signal)]);
        if (!signal.aborted) await deliver(depth);
      }
      await Promise.all([
        ...radars.map(async (watch) => {
          await clock.sleep(watch.restMs, signal);
          await repeat(clock, signal, async () => {
            await watch.poll();
            await inTurn(deliver, Infinity);
            return watch.restMs;
          });
        }),
        // A slot falls overdue by the clock alone.
        repeat(clock, signal, () => inTurn(deliver, Infinity).then(() => POLL_MS)),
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
