// The ingest thread's entry. It runs until it is terminated.
import { once } from 'node:events';
import { parentPort, workerData } from 'node:worker_threads';

import { wallClock } from '../clock.ts';
import { Archive } from '../feeds/archive.ts';
import { createFeed } from '../feeds/createFeed.ts';
import type { Log } from '../log.ts';
import { ingestHere, type IngestHost } from './ingest.ts';
import type { ThreadData, ThreadMessage } from './thread.ts';

const { choice, archive, settings, stored } = workerData as ThreadData;
const post = (message: ThreadMessage): void => parentPort!.postMessage(message);

const log: Log = {
  info: (line) => post({ type: 'info', line }),
  warn: (line) => post({ type: 'warn', line }),
};
const host: IngestHost = {
  async publish(publication, cycleMs) {
    post({ type: 'publish', publication, cycleMs });
    await once(parentPort!, 'message');
  },
  stations: (stations) => post({ type: 'stations', stations }),
  status: (sources) => post({ type: 'status', sources }),
};

const feed = createFeed(choice, { settings, log, clock: wallClock });
const ingest = ingestHere(choice.mode, feed, log, archive && new Archive(archive, choice, log));
await ingest(stored, host, new AbortController().signal);
