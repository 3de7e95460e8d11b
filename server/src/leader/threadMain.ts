// The ingest thread's entry. It runs until it is terminated.
import { workerData } from 'node:worker_threads';

import { wallClock } from '../clock.ts';
import { answerCalls } from '../entries.ts';
import { Archive, type ArchiveChoice } from '../feeds/archive.ts';
import { createFeed } from '../feeds/createFeed.ts';
import type { FeedChoice } from '../feeds/feed.ts';
import type { Log } from '../log.ts';
import type { Stored } from '../runs/stored.ts';
import type { Settings } from '../settings.ts';
import { ingestHere, type IngestHost } from './ingest.ts';

export interface ThreadData {
  choice: FeedChoice;
  archive: ArchiveChoice | undefined;
  settings: Settings;
}
const { choice, archive, settings } = workerData as ThreadData;

function ingest(stored: Stored | undefined): Promise<void> {
  const log: Log = { info: host.info, warn: host.warn };
  const feed = createFeed(choice, { settings, log, clock: wallClock });
  const run = ingestHere(choice.mode, feed, log, archive && new Archive(archive, choice, log));
  return run(stored, host, new AbortController().signal);
}

export type IngestThread = { ingest: typeof ingest };
const host = answerCalls<IngestHost & Log>({ ingest });
