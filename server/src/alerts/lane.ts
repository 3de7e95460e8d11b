import { setTimeout as wait } from 'node:timers/promises';

import type { AlertOutcome, FeedMode, Sky, TestAlertReply } from '@storm-alert/domain';

import { ServerTime, wallClock } from '../clock.ts';
import { messageOf, type Log } from '../log.ts';
import { PUSH_LIFETIME_MS, type Platform, type Sender } from '../push/sender.ts';
import { saveOutcomes, waitingPhones, type WaitingAlert } from '../store/alertQueue.ts';
import { forgetTokens } from '../store/devices.ts';
import type { Store } from '../store/store.ts';
import type { DeviceRow } from '../store/tables.ts';
import { pushFor } from './payload.ts';
import { testPush } from './testAlert.ts';
import { WatchedSender } from './watchedSender.ts';

/** The one cap on a platform's pushes. A kill repeats at most these, while outcomes can be stored. */
export const IN_FLIGHT = 500;
const REST_MS = { busy: 10, idle: 500 };

interface Deps extends Pick<Log, 'warn'> {
  store: Store;
  platform: Platform;
  sender: Sender;
  mode: FeedMode;
  wallNow: () => number;
}

export interface LaneHealth {
  /** Why its pushes are not reaching phones, if they are not. */
  fault: string | null;
  /** Why the queue cannot be read or marked, if it cannot. */
  storeError: string | null;
}

/**
 * Sends one platform's alerts, all that wait for a phone in one push. The store is the queue, so a
 * restart picks up where a kill left off. A lane may be called from another thread, so every public
 * method is async and takes plain data.
 */
export class Lane {
  private readonly sender: WatchedSender;
  private readonly time: ServerTime;
  /** The newest frame, which a push is worded from as it leaves. */
  private sky: Sky | undefined;
  private isServing = false;
  private flying = 0;
  private readonly unsaved: WaitingAlert[][] = [];
  /** Devices whose push is in flight, held back or unsaved, though the store has it as waiting. */
  private readonly taken = new Set<string>();
  private idleRest: AbortController | undefined;
  private storeError: string | null = null;

  constructor(private readonly deps: Deps) {
    this.sender = new WatchedSender(deps.sender);
    this.time = new ServerTime(deps.mode, deps.wallNow);
  }

  /** After each `serve`, nothing is sent until this has brought a frame. */
  async follow(sky: Sky, nowMs: number): Promise<void> {
    this.sky = sky;
    this.time.follow(nowMs);
    await this.wake();
  }

  async wake(): Promise<void> {
    this.idleRest?.abort('woken');
  }

  async standBy(): Promise<void> {
    this.isServing = false;
    await this.wake();
  }

  async health(): Promise<LaneHealth> {
    const { fault } = this.sender;
    return { fault: fault ? `${this.deps.platform}: ${fault}` : null, storeError: this.storeError };
  }

  async sendTest(device: DeviceRow, nowMs: number): Promise<TestAlertReply['outcome']> {
    const { pushToken } = device;
    if (pushToken === null) return 'no_token';
    const result = await this.sender.send(pushToken, testPush(device, nowMs));
    if (result === 'dead_token') await forgetTokens(this.deps.store.db, [pushToken]);
    if (typeof result === 'string') return result;
    this.deps.warn(`A test alert failed: ${result.message}`);
    return 'failed';
  }

  /** Sends until `standBy`, then waits for the pushes in flight. */
  async serve(): Promise<void> {
    const { store, platform, warn } = this.deps;
    [this.isServing, this.sky] = [true, undefined];
    for (let last = false; !last;) {
      last = !this.isServing && this.flying === 0;
      this.idleRest = new AbortController();
      const room = this.isServing && this.sky ? this.sender.allowance(IN_FLIGHT) - this.flying : 0;
      let storeError: string | null = null;
      const noteError = (error: unknown): undefined => void (storeError ??= messageOf(error));
      // Sending goes on when saving fails: a second push after a kill does less harm than none.
      await this.save().catch(noteError);
      const phones =
        room > 0 ? await waitingPhones(store, platform, room, this.taken).catch(noteError) : [];
      for (const rows of phones ?? []) void this.send(rows);
      if (storeError) warn(`Alerts could not be read or marked: ${storeError}`);
      this.storeError = storeError;
      const isBusy = !this.isServing || this.flying > 0 || (this.unsaved.length > 0 && !storeError);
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
    const { platform, warn } = this.deps;
    const { deviceId, pushToken } = rows[0]!;
    this.taken.add(deviceId);
    this.flying++;
    let outcome: AlertOutcome = 'failed';
    try {
      const payload = pushFor(rows, this.sky!, this.time.nowMs);
      const result = payload && (await this.sender.send(pushToken!, payload));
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
