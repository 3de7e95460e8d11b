// `npm run fetch-days -- FIRST LAST DIR`: the stormy hours of past days, for `verify` and `fit`.
import { HOUR_MS, MINUTE_MS } from '@storm-alert/domain';
import { Command } from 'commander';
import { z } from 'zod';

import { wallClock } from '../clock.ts';
import { readSettings } from '../settings.ts';
import { fetchPastDays } from '../verify/pastDays.ts';
import { archiveFolder, parsed } from './options.ts';
import { pathAsTyped, print, showProgress } from './terminal.ts';

const MOST_DAYS = 200;
/** A frame that is newer than this may still come. */
const SETTLED_MS = 30 * MINUTE_MS;

async function fetchDays(): Promise<string> {
  const day = parsed(z.iso.date().transform(Date.parse), 'Give a date such as 2026-07-11.');
  const command = new Command('npm run fetch-days --')
    .description('Archives the stormy hours of past days from Radar-DPC. Run it again to resume.')
    .argument('<first>', 'the first day, in UTC', day)
    .argument('<last>', 'the last day', day)
    .argument('<folder>', 'where to keep the frames')
    .option(
      '--pause <seconds>',
      'the rest before each frame',
      parsed(z.coerce.number().min(0).max(60), 'Give seconds from 0 to 60, such as 0.5.'),
      1,
    )
    .parse();
  const [firstMs, lastMs, given] = command.processedArgs as [number, number, string];
  if (lastMs < firstMs) throw new Error('The last day is before the first.');
  const hours = Math.floor(
    (Math.min(lastMs + 24 * HOUR_MS, Date.now() - SETTLED_MS) - firstMs) / HOUR_MS,
  );
  if (hours < 1) throw new Error('No hour of those days is over yet.');
  if (hours > MOST_DAYS * 24)
    throw new Error(`That is more than ${MOST_DAYS} days, and Radar-DPC keeps about 150.`);

  const { fetched, missing, kept } = await fetchPastDays(
    {
      folder: archiveFolder(pathAsTyped(given)),
      hoursMs: Array.from({ length: hours }, (_, hour) => firstMs + hour * HOUR_MS),
      pauseMs: command.opts<{ pause: number }>().pause * 1000,
      onProgress: (done, total) => showProgress('Fetching hours', done, total),
    },
    { settings: readSettings(process.env), log: console, clock: wallClock },
  );
  if (fetched === 0 && missing > 0)
    throw new Error('Radar-DPC has no frame of those days. It keeps about five months.');
  return `Frames fetched: ${fetched}. Missing: ${missing}. Added to ${given} for their storms: ${kept}.`;
}

await print(fetchDays());
