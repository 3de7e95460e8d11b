import type { FeedMode } from '@storm-alert/domain';

import type { Feed, FeedSink } from '../feeds/feed.ts';
import { Pipeline } from './pipeline.ts';
import type { Publication } from './run.ts';

export interface IngestHost extends Omit<FeedSink, 'radar'> {
  publish(publication: Publication, cycleMs: number): Promise<void>;
}

/** Runs a feed through the pipeline until the signal aborts. It rejects if either breaks down. */
export type Ingest = (
  stored: Publication | undefined,
  host: IngestHost,
  signal: AbortSignal,
) => Promise<void>;

export function ingestHere(mode: FeedMode, feed: Feed): Ingest {
  return (stored, host, signal) => {
    const pipeline = new Pipeline(mode, stored);
    const radar: FeedSink['radar'] = async (observations) => {
      const startMs = performance.now();
      const publication = await pipeline.add(observations);
      if (publication) await host.publish(publication, Math.round(performance.now() - startMs));
    };
    return feed({ ...host, radar }, pipeline.heldMs, signal);
  };
}
