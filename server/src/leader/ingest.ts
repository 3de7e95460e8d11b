import type { FeedMode } from '@storm-alert/domain';

import type { Archive } from '../feeds/archive.ts';
import type { Feed, FeedSink } from '../feeds/feed.ts';
import type { Log } from '../log.ts';
import { Pipeline } from '../runs/pipeline.ts';
import type { Publication } from '../runs/run.ts';
import type { Stored } from '../runs/stored.ts';

export interface IngestHost extends Omit<FeedSink, 'radar'> {
  publish(publication: Publication, cycleMs: number): Promise<void>;
}

/** Runs a feed through the pipeline until the signal aborts. It rejects if either breaks down. */
export type Ingest = (
  stored: Stored | undefined,
  host: IngestHost,
  signal: AbortSignal,
) => Promise<void>;

export function ingestHere(mode: FeedMode, feed: Feed, log: Log, archive?: Archive): Ingest {
  return async (stored, host, signal) => {
    const pipeline = new Pipeline(mode);
    const cycle = async (work: () => Promise<Publication | undefined>): Promise<void> => {
      const startMs = performance.now();
      const publication = await work();
      if (publication) await host.publish(publication, Math.round(performance.now() - startMs));
      await archive?.add(pipeline.history);
    };
    if (stored) await cycle(() => pipeline.resume(stored, log));
    const radar: FeedSink['radar'] = (observations) => cycle(() => pipeline.add(observations));
    return feed(
      { radar, stations: host.stations, status: host.status },
      pipeline.publishedMs,
      signal,
    );
  };
}
