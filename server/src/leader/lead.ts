import { toIso } from '@storm-alert/domain';

import type { AlertService } from '../alerts/alertService.ts';
import { repeat, wallClock } from '../clock.ts';
import { messageOf, type Log } from '../log.ts';
import type { Published } from '../runs/published.ts';
import { latestOf } from '../runs/run.ts';
import type { Store } from '../store/store.ts';
import type { Ingest, IngestHost } from './ingest.ts';

const TRY_LEAD_EVERY_MS = 2000;

interface Deps {
  store: Store;
  published: Published;
  alerts: AlertService;
  ingest: Ingest;
  log: Log;
  /** Called once there is nothing more to wait for before answering with radar. */
  onStarted: () => void;
}

function hostOf({ published, alerts, log, onStarted }: Deps): IngestHost {
  return {
    async publish(publication, cycleMs) {
      await published.publish(publication, cycleMs);
      onStarted();
      const { timeMs } = latestOf(publication.run);
      const issued = await alerts.check(publication.run);
      log.info(
        `Published ${toIso(timeMs)} in ${cycleMs} ms; ${issued} new alert${issued === 1 ? '' : 's'}.`,
      );
    },
    stations: (stations) => void published.note('stations', stations),
    status: (sources) => void published.note('feeds', sources).then(onStarted),
  };
}

async function leadWhile(deps: Deps, signal: AbortSignal): Promise<void> {
  const { published, alerts, ingest } = deps;
  const stored = await published.resume();
  if (stored?.run) deps.onStarted();
  const sendingEnded = new AbortController();
  const sending = alerts.serve();
  sending.catch(() => sendingEnded.abort());
  const standBy = (): Promise<void> => alerts.standBy().catch(() => undefined);
  signal.addEventListener('abort', standBy);
  try {
    // The last leader may have died before it finished this check. Repeating it repeats no alert.
    if (stored?.run) await alerts.check(stored.run);
    await ingest(stored, hostOf(deps), AbortSignal.any([signal, sendingEnded.signal]));
  } finally {
    signal.removeEventListener('abort', standBy);
    published.standBy();
    await standBy();
    await sending;
  }
}

/** Of the servers on one database, whichever holds the lock ingests and alerts. The others wait. */
export function leadWhenPossible(deps: Deps, signal: AbortSignal): Promise<void> {
  const { store, log, onStarted } = deps;
  let lastLine = '';
  const say = (level: keyof Log, line: string): void => {
    if (line !== lastLine) log[level]((lastLine = line));
  };
  return repeat(wallClock, signal, async () => {
    try {
      const lock = await store.tryLock();
      if (!lock)
        say('info', 'Another server is ingesting; this one serves its radar and stands by.');
      else await leadWhile(deps, AbortSignal.any([signal, lock.lost])).finally(lock.release);
    } catch (error) {
      say('warn', `The ingest stopped, and will start again: ${messageOf(error)}`);
    }
    onStarted();
    // A standby follows the run even while nobody asks, to have it if the store goes down.
    if (!signal.aborted) void deps.published.current();
    return TRY_LEAD_EVERY_MS;
  });
}
