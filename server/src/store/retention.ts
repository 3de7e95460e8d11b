import { repeat, wallClock } from '../clock.ts';
import { messageOf, type Log } from '../log.ts';
import { purge } from './purge.ts';
import type { Store } from './store.ts';

const EVERY_MS = 2000;

/** Erases what is due until the signal aborts, whatever the radar does. */
export function keepRetention(
  { store, wallNow, warn }: { store: Store; wallNow: () => number; warn: Log['warn'] },
  signal: AbortSignal,
): Promise<void> {
  let failing = false;
  return repeat(wallClock, signal, async () => {
    try {
      await purge(store.db, wallNow());
      await store.scrub();
      failing = false;
    } catch (error) {
      if (!failing) warn(`Old data could not be purged: ${messageOf(error)}`);
      failing = true;
    }
    return EVERY_MS;
  });
}
