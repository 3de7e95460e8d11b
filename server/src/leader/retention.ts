import { HOUR_MS } from '@storm-alert/domain';

import type { ServerTime } from '../clock.ts';
import { messageOf, type Log } from '../log.ts';
import { purge } from '../store/purge.ts';
import type { Db } from '../store/tables.ts';

/** Gives a function that purges the store, unless it did so within the hour. It never rejects. */
export function retention(db: Db, time: ServerTime, log: Log): () => Promise<void> {
  let purgedMs = -Infinity;
  return async () => {
    const { nowMs, wallMs } = time;
    if (nowMs - purgedMs < HOUR_MS) return;
    try {
      await purge(db, { nowMs, wallMs });
      purgedMs = nowMs;
    } catch (error) {
      log.warn(`Old data could not be purged: ${messageOf(error)}`);
    }
  };
}
