import { setImmediate as yieldTurn } from 'node:timers/promises';

import { freshnessOf, MINUTE_MS, type DeviceBody } from '@storm-alert/domain';

import { wallClock } from '../clock.ts';
import type { ServerTime } from '../clock.ts';
import { messageOf, type Log } from '../log.ts';
import type { Senders } from '../push/sender.ts';
import type { Published } from '../runs/published.ts';
import { latestOf, type Run } from '../runs/run.ts';
import type { Db } from '../store/tables.ts';
import { checkFrame } from './check.ts';
import { dispatchBatch } from './dispatch.ts';

interface Deps {
  db: Db;
  published: Pick<Published, 'latestCells'>;
  senders: Senders;
  time: ServerTime;
  log: Log;
}

/** Checks each frame and sends what that stores. Only the leading server uses it. */
export class AlertService {
  /** Aborted, and replaced, whenever there are new alerts to send. */
  private news = new AbortController();
  /** Why the last check failed, if it did. */
  error: string | null = null;

  constructor(private readonly deps: Deps) {}

  /** Resolves to the number of alerts stored, without waiting for any to be sent. Never rejects. */
  async check(run: Run): Promise<number> {
    const { db, published, time, log } = this.deps;
    const moment = {
      frameMs: latestOf(run).timeMs,
      ancestry: run.ancestry,
      nowMs: time.nowMs,
      wallMs: time.wallMs,
    };
    if (freshnessOf(moment.frameMs, moment.nowMs) === 'outdated') return 0;
    try {
      const issued = await checkFrame(db, await published.latestCells(run), moment, () =>
        this.wake(),
      );
      this.error = null;
      return issued;
    } catch (error) {
      this.error = messageOf(error);
      log.warn(`The alert check failed, and runs again on the next frame: ${this.error}`);
      return 0;
    }
  }

  /** Sends until the signal aborts. Each platform has its own lane, so a slow one delays no other. */
  async serve(signal: AbortSignal): Promise<void> {
    const { senders, log } = this.deps;
    const lanes = (Object.keys(senders) as DeviceBody['platform'][]).map(async (platform) => {
      while (!signal.aborted) {
        const { signal: news } = this.news;
        const busy = await dispatchBatch({
          ...this.deps,
          platform,
          sender: senders[platform],
        }).catch((error) => {
          log.warn(`Alerts could not be read or marked: ${messageOf(error)}`);
          return false;
        });
        await (busy ? yieldTurn() : wallClock.sleep(MINUTE_MS, news));
      }
    });
    signal.addEventListener('abort', () => this.wake());
    await Promise.all(lanes);
  }

  private wake(): void {
    this.news.abort();
    this.news = new AbortController();
  }
}
