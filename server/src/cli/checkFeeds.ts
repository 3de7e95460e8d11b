// `npm run check-feeds`: asks each live feed once for its newest data.
import { toIso } from '@storm-alert/domain';

import { wallClock } from '../clock.ts';
import type { SourceStatus } from '../feeds/feed.ts';
import { watchSources } from '../feeds/live/sources.ts';
import { decodeDbz, isEcho } from '../radar/field.ts';
import { readSettings } from '../settings.ts';
import { print } from './terminal.ts';

function lineOf(
  { name, lastError, delaySeconds }: SourceStatus,
  facts: () => { newestMs: number; peak: string },
): string {
  if (lastError !== null) {
    process.exitCode = 1;
    return `${name.padEnd(18)}FAILED: ${lastError}`;
  }
  const { newestMs, peak } = facts();
  return `${name.padEnd(18)}${toIso(newestMs)}, ${(delaySeconds! / 60).toFixed(1)} min old, ${peak}`;
}

async function checkFeeds(): Promise<string[]> {
  const log = { info: () => undefined, warn: () => undefined };
  const { national, volumes, opera, stations } = watchSources({
    settings: readSettings(process.env),
    log,
    clock: wallClock,
  });
  return Promise.all([
    ...[national, ...volumes, opera].map(async (watch) => {
      await watch.poll(1);
      return lineOf(watch.health.status, () => {
        const code = watch.pictures.get(watch.newestMs)!.field.filter(isEcho).sort().at(-1);
        return { newestMs: watch.newestMs, peak: code ? `peak ${decodeDbz(code)} dBZ` : 'no echo' };
      });
    }),
    ...stations.map(async (watch) => {
      await watch.poll();
      return lineOf(watch.health.status, () => ({
        newestMs: Math.max(...watch.readings.map(({ observedAt }) => Date.parse(observedAt))),
        peak: `${watch.readings.length} stations, highest ${Math.max(...watch.readings.map(({ tempC }) => tempC))} °C`,
      }));
    }),
  ]);
}

await print(checkFeeds().then((lines) => lines.join('\n')));
