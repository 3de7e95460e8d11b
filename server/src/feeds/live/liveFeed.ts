import { MINUTE_MS, SLOT_MS } from '@storm-alert/domain';
import pLimit from 'p-limit';

import { repeat } from '../../clock.ts';
import type { Field, Observation } from '../../radar/field.ts';
import { mosaic } from '../../radar/mosaic.ts';
import type { Feed, FeedContext } from '../feed.ts';
import { slotsBackFrom } from './radarSource.ts';
import { POLL_MS, type RadarWatch } from './radarWatch.ts';
import { watchSources, type Watches } from './sources.ts';

const NATIONAL_OVERDUE_MS = 12 * MINUTE_MS;
/** The first publication has enough frames to measure motion; the rest of the hour follows. */
const FIRST_FRAMES = 4;
/** At start, a slow source is waited for only this long at each of those two steps. */
const START_WAIT_MS = [15_000, 60_000];

/** The mosaic for a slot, if the national composite is in, or is overdue and another source is in. */
function observationAt(
  timeMs: number,
  nowMs: number,
  { national, volumes, opera }: Watches,
): Observation | undefined {
  const first = national.fields.get(timeMs);
  const standsIn =
    nowMs - timeMs > NATIONAL_OVERDUE_MS &&
    [...volumes, opera].some(({ fields }) => fields.has(timeMs));
  if (!first && !standsIn) return undefined;
  // A source that is one slot behind is better than a hole that comes and goes.
  const latest = ({ fields }: RadarWatch): Field | undefined =>
    fields.get(timeMs) ?? fields.get(timeMs - SLOT_MS);
  return {
    timeMs,
    field: mosaic(
      first,
      volumes.map(latest).filter((field) => field !== undefined),
      latest(opera),
    ),
  };
}

/** The agencies' feeds. Each source is followed on its own, so none can hold up another. */
export function liveFeed(context: FeedContext): Feed {
  const { clock, log } = context;
  return async (sink, heldMs, signal) => {
    const watches = watchSources(context);
    const radars = [watches.national, ...watches.volumes, watches.opera];
    const report = (): void =>
      sink.status([...radars, ...watches.stations].map(({ health }) => health.status));
    let deliveredMs = [...heldMs];
    let allFailing = false;

    async function deliver(depth: number): Promise<void> {
      const nowMs = clock.now();
      const overdueMs = radars
        .flatMap(({ fields }) => [...fields.keys()])
        .filter((timeMs) => nowMs - timeMs > NATIONAL_OVERDUE_MS);
      const newestMs = Math.max(watches.national.newestMs, ...overdueMs, ...deliveredMs);
      const hour = slotsBackFrom(newestMs);
      const fresh = hour
        .slice(0, depth)
        .filter((timeMs) => !deliveredMs.includes(timeMs))
        .flatMap((timeMs) => observationAt(timeMs, nowMs, watches) ?? []);
      deliveredMs = [
        ...deliveredMs.filter((timeMs) => hour.includes(timeMs)),
        ...fresh.map(({ timeMs }) => timeMs),
      ];
      if (fresh.length > 0) await sink.radar(fresh.reverse());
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
