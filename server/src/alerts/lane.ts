import { MINUTE_MS, type AlertOutcome, type DeviceBody } from '@storm-alert/domain';

import { wallClock } from '../clock.ts';
import { messageOf, type Log } from '../log.ts';
import { nextTurn } from '../nextTurn.ts';
import type { ServiceState } from '../push/serviceState.ts';
import { saveAnswers, waitingAlerts, type Answer, type WaitingAlert } from '../store/alertQueue.ts';
import type { Store } from '../store/store.ts';
import type { pushFor } from './payload.ts';

/** Pushes whose outcome is not yet stored, and which a kill therefore repeats. */
export const IN_FLIGHT = 200;
/** A push that takes longer gives its place to the next, up to this many in all. */
const SLOW = { afterMs: 1000, inFlight: 500 };
const RETRY_MS = 250;
const LOG_EVERY_MS = 10_000;

interface Deps {
  store: Store;
  platform: DeviceBody['platform'];
  service: ServiceState;
  pushFor(row: WaitingAlert): ReturnType<typeof pushFor>;
  log: Log;
}

/** Sends one platform's alerts. The store is the queue, so a restart picks up where a kill left off. */
export class Lane {
  /** When each push left, by its serial. */
  private readonly flying = new Map<number, number>();
  private readonly unsaved: Answer[] = [];
  /** In flight or unsaved: waiting as far as the store knows, but never to be sent again. */
  private readonly taken = new Set<number>();
  private readonly faults = new Map<string, number>();
  private loggedMs = -Infinity;
  private bell = new AbortController();
  /** Why the queue cannot be read or marked, if it cannot. */
  storeError: string | null = null;

  constructor(private readonly deps: Deps) {}

  wake(): void {
    if (!this.bell.signal.aborted) this.bell.abort();
  }

  /** Sends until the signal aborts, then waits for the pushes in flight. */
  async serve(signal: AbortSignal): Promise<void> {
    signal.addEventListener('abort', () => this.wake());
    for (let last = false; !last;) {
      last = signal.aborted && this.flying.size === 0;
      this.bell = new AbortController();
      const room = this.room();
      const errors: unknown[] = [];
      await this.save().catch((error) => errors.push(error));
      const drained =
        room > 0 &&
        !signal.aborted &&
        (await this.send(room).catch((error) => void errors.push(error)));
      this.report(errors[0]);
      const idle = drained && this.taken.size === 0;
      if (!last) await wallClock.sleep(idle ? MINUTE_MS : RETRY_MS, this.bell.signal);
      await nextTurn();
    }
    this.storeError = null;
  }

  private room(): number {
    const { service } = this.deps;
    if (service.pauseMs > 0) return 0;
    const sinceMs = performance.now() - SLOW.afterMs;
    const fresh = [...this.flying.values()].filter((leftMs) => leftMs > sinceMs).length;
    return Math.min((service.isDown ? 1 : IN_FLIGHT) - fresh, SLOW.inFlight - this.flying.size);
  }

  private async save(): Promise<void> {
    while (this.unsaved.length > 0) {
      const answers = this.unsaved.slice(0, SLOW.inFlight);
      await saveAnswers(this.deps.store, answers);
      this.unsaved.splice(0, answers.length);
      for (const { serial } of answers) this.taken.delete(serial);
    }
  }

  /** Resolves to whether the queue was empty. */
  private async send(room: number): Promise<boolean> {
    const { store, platform, service } = this.deps;
    const rows = await waitingAlerts(store.db, platform, room, this.taken);
    if (rows.length > 0) await nextTurn();
    if (service.pauseMs > 0) return false;
    for (const row of rows) {
      const { serial, pushToken } = row;
      this.taken.add(serial);
      this.flying.set(serial, performance.now());
      void this.outcomeOf(row)
        .catch((error) => this.failed(error))
        .then((outcome) => {
          this.flying.delete(serial);
          if (outcome === 'waiting') this.taken.delete(serial);
          else this.unsaved.push({ serial, outcome, pushToken });
          this.wake();
        });
    }
    return rows.length === 0;
  }

  private async outcomeOf(row: WaitingAlert): Promise<AlertOutcome> {
    const push = this.deps.pushFor(row);
    if (typeof push === 'string') return push;
    const answer = await this.deps.service.send(push.token, push.payload);
    if (typeof answer === 'string') return answer;
    if (answer.kind !== 'unread') return this.failed(answer);
    this.tally(`not taken and will be offered again: ${answer.message}`);
    return 'waiting';
  }

  private failed(error: unknown): 'failed' {
    this.tally(`failed and will not be retried: ${messageOf(error)}`);
    return 'failed';
  }

  private tally(fault: string): void {
    this.faults.set(fault, (this.faults.get(fault) ?? 0) + 1);
  }

  /** One line for each kind of fault, when the lane comes to rest or has been busy for a while. */
  private report(error: unknown): void {
    const { platform, log } = this.deps;
    const storeError = error === undefined ? null : messageOf(error);
    if (storeError !== null && storeError !== this.storeError)
      log.warn(`Alerts could not be read or marked: ${storeError}`);
    this.storeError = storeError;

    if (this.flying.size > 0 && performance.now() - this.loggedMs < LOG_EVERY_MS) return;
    this.loggedMs = performance.now();
    for (const [fault, count] of this.faults)
      log.warn(`${count} ${platform} push${count === 1 ? '' : 'es'} ${fault}`);
    this.faults.clear();
  }
}
