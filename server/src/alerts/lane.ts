import { setTimeout as wait } from 'node:timers/promises';

import type { AlertOutcome, Sky } from '@storm-alert/domain';

import { wallClock, type ServerTime } from '../clock.ts';
import { messageOf, type Log } from '../log.ts';
import { PUSH_LIFETIME_MS, type Platform } from '../push/sender.ts';
import { saveOutcomes, waitingPhones, type WaitingAlert } from '../store/alertQueue.ts';
import type { Store } from '../store/store.ts';
import { pushFor } from './payload.ts';
import type { WatchedSender } from './watchedSender.ts';

/** The one cap on a platform's pushes. A kill repeats at most these, while outcomes can be stored. */
export const IN_FLIGHT = 500;
const REST_MS = { busy: 10, idle: 500 };

interface Deps extends Pick<Log, 'warn'> {
  store: Store;
  platform: Platform;
  sender: WatchedSender;
  time: ServerTime;
  /** Undefined until there is radar to word a push from. */
  sky(): Sky | undefined;
}

/**
 * Sends one platform's alerts, all that wait for a phone in one push. The store is the queue, so a
 * restart picks up where a kill left off.
 */
export class Lane {
  private flying = 0;
  private readonly unsaved: WaitingAlert[][] = [];
  /** Devices whose push is in flight, held back or unsaved, though the store has it as waiting. */
  private readonly taken = new Set<string>();
  private idleRest: AbortController | undefined;
  /** Why the queue cannot be read or marked, if it cannot. */
  storeError: string | null = null;

  constructor(private readonly deps: Deps) {}

  wake(): void {
    this.idleRest?.abort('woken');
  }

  /** Sends until the signal aborts, then waits for the pushes in flight. */
  async serve(signal: AbortSignal): Promise<void> {
    const { store, platform, sender, sky, warn } = this.deps;
    signal.addEventListener('abort', () => this.wake());
    for (let last = false; !last;) {
      last = signal.aborted && this.flying === 0;
      this.idleRest = new AbortController();
      const room = signal.aborted || !sky() ? 0 : sender.allowance(IN_FLIGHT) - this.flying;
      let storeError: string | null = null;
      const noteError = (error: unknown): undefined => void (storeError ??= messageOf(error));
      // Sending goes on when saving fails: a second push after a kill does less harm than none.
      await this.save().catch(noteError);
      const phones =
        room > 0 ? await waitingPhones(store, platform, room, this.taken).catch(noteError) : [];
      for (const rows of phones ?? []) void this.send(rows);
      if (storeError) warn(`Alerts could not be read or marked: ${storeError}`);
      this.storeError = storeError;
      const isBusy = signal.aborted || this.flying > 0 || (this.unsaved.length > 0 && !storeError);
      if (isBusy) await wait(REST_MS.busy);
      else await wallClock.sleep(REST_MS.idle, this.idleRest.signal);
    }
    this.storeError = null;
  }

  private async save(): Promise<void> {
    for (let left = this.unsaved.length; left > 0; left -= IN_FLIGHT) {
      const batch = this.unsaved.slice(0, IN_FLIGHT);
      await saveOutcomes(this.deps.store, batch.flat());
      this.unsaved.splice(0, batch.length);
      for (const { deviceId } of batch.flat()) this.taken.delete(deviceId);
    }
  }

  private async send(rows: WaitingAlert[]): Promise<void> {
    const { platform, sender, sky, time, warn } = this.deps;
    const { deviceId, pushToken } = rows[0]!;
    this.taken.add(deviceId);
    this.flying++;
    let outcome: AlertOutcome = 'failed';
    try {
      const payload = pushFor(rows, sky()!, time.nowMs);
      const result = payload && (await sender.send(pushToken!, payload));
      if (typeof result === 'string') outcome = result;
      else if (result?.kind === 'unread') {
        warn(`An ${platform} push was not taken and will be offered again: ${result.message}`);
        const heldMs = Math.min(result.retryAfterMs ?? 0, PUSH_LIFETIME_MS);
        return void setTimeout(() => this.taken.delete(deviceId), heldMs).unref();
      } else if (result)
        warn(`An ${platform} push failed and will not be retried: ${result.message}`);
    } catch (error) {
      warn(`A push could not be worded: ${messageOf(error)}`);
    } finally {
      this.flying--;
    }
    for (const row of rows) if (row.outcome === 'waiting') row.outcome = outcome;
    this.unsaved.push(rows);
  }
}
