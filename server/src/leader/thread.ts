import { callableThread } from '../entries.ts';
import type { Log } from '../log.ts';
import type { Ingest, IngestHost } from './ingest.ts';
import type { IngestThread, ThreadData } from './threadMain.ts';

/** Without a limit V8 lets garbage pile up in proportion to the machine's memory. */
const HEAP = { maxYoungGenerationSizeMb: 8, maxOldGenerationSizeMb: 256 };

/** Fetching, decoding and forecasting on a thread of their own, so that requests never wait. */
export function ingestInThread(workerData: ThreadData, log: Log): Ingest {
  return async (stored, host, signal) => {
    if (signal.aborted) return;
    let publishing: Promise<void> | undefined;
    const publish: IngestHost['publish'] = (...args) => (publishing = host.publish(...args));
    const thread = callableThread<IngestThread>(
      'leader/threadMain.ts',
      { workerData, resourceLimits: HEAP },
      { ...log, ...host, publish },
    );
    signal.addEventListener('abort', () => void thread.terminate());
    try {
      await thread.ingest(stored);
    } catch (error) {
      if (!signal.aborted) throw error;
    } finally {
      await Promise.allSettled([thread.terminate(), publishing]);
    }
  };
}
