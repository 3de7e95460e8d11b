import { once } from 'node:events';

import type { StationTemp } from '@storm-alert/domain';

import { startThread } from '../entries.ts';
import type { ArchiveChoice } from '../feeds/archive.ts';
import type { FeedChoice, SourceStatus } from '../feeds/feed.ts';
import { messageOf, type Log } from '../log.ts';
import type { Publication } from '../runs/run.ts';
import type { Stored } from '../runs/stored.ts';
import type { Settings } from '../settings.ts';
import type { Ingest } from './ingest.ts';

export interface ThreadData {
  choice: FeedChoice;
  archive: ArchiveChoice | undefined;
  settings: Settings;
  stored: Stored | undefined;
}

export type ThreadMessage =
  | { type: 'publish'; publication: Publication; cycleMs: number }
  | { type: 'stations'; stations: StationTemp[] }
  | { type: 'status'; sources: SourceStatus[] }
  | { type: 'info' | 'warn'; line: string };

/** Without a limit V8 lets garbage pile up in proportion to the machine's memory. */
const HEAP = { maxYoungGenerationSizeMb: 8, maxOldGenerationSizeMb: 256 };

/** Fetching, decoding and forecasting on a thread of their own, so that requests never wait. */
export function ingestInThread(setUp: Omit<ThreadData, 'stored'>, log: Log): Ingest {
  return async (stored, host, signal) => {
    const workerData: ThreadData = { ...setUp, stored };
    const worker = startThread('leader/threadMain.ts', { workerData, resourceLimits: HEAP });
    let publishing: Promise<unknown> | undefined;
    worker.on('message', (message: ThreadMessage) => {
      if (message.type === 'publish') {
        publishing = host.publish(message.publication, message.cycleMs).then(
          () => worker.postMessage('published'),
          (error) =>
            worker
              .terminate()
              .then(() => log.warn(`A run could not be published: ${messageOf(error)}`)),
        );
      } else if (message.type === 'stations') host.stations(message.stations);
      else if (message.type === 'status') host.status(message.sources);
      else log[message.type](message.line);
    });
    try {
      const [code] = await once(worker, 'exit', { signal });
      throw new Error(`its thread ended with code ${code}`);
    } catch (error) {
      if (!signal.aborted) throw error;
    } finally {
      await worker.terminate();
      await publishing;
    }
  };
}
