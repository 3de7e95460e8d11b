import { freshnessOf, type FeedMode, type Sky, type TestAlertReply } from '@storm-alert/domain';

import { repeat, ServerTime, wallClock } from '../clock.ts';
import { messageOf, type Log } from '../log.ts';
import type { PushAccounts } from '../push/accounts.ts';
import type { Platform } from '../push/sender.ts';
import { latestOf, type Run } from '../runs/run.ts';
import { skyOfRun } from '../runs/sky.ts';
import { queueState, type QueueState } from '../store/alertQueue.ts';
import { loadNote, saveNote } from '../store/notes.ts';
import type { StoreAddress } from '../store/openStore.ts';
import { purge } from '../store/purge.ts';
import { promptly, type Store } from '../store/store.ts';
import type { DeviceRow } from '../store/tables.ts';
import { checkFrame } from './check.ts';
import type { Lane, LaneHealth } from './lane.ts';
import { RECENT_MS } from './watchedSender.ts';

const FAULT_NOTE = 'push fault';
const UPKEEP_EVERY_MS = 2000;
const OVERDUE_AFTER_SECONDS = 300;

/** What the alerts need from the API's thread. */
export interface AlertHost extends Pick<Log, 'warn'> {
  part(key: string): Promise<Uint8Array>;
}

export interface AlertThreadData {
  address: StoreAddress;
  accounts: PushAccounts;
  mode: FeedMode;
}

interface Deps extends AlertHost {
  store: Store;
  /** One for each platform, so that a slow service delays no other. */
  lanes: Record<Platform, Lane>;
  mode: FeedMode;
  wallNow: () => number;
}

interface AlertHealth extends QueueState {
  /** Why due alerts are not reaching phones, if they are not. */
  fault: string | null;
  /** Why alerts cannot be stored, read or marked, if they cannot. */
  storeError: string | null;
}

/**
 * Checks each frame and sends what that stores. Only the leading server checks and serves. The
 * command calls it from another thread, so every public method is async and takes plain data.
 */
export class AlertService {
  private readonly time: ServerTime;
  private readonly lanes: Lane[];
  private run: Run | undefined;
  private sky: Sky | undefined;
  private leading: AbortController | undefined;
  private checking = Promise.resolve(0);
  private checkError: string | null = null;

  constructor(private readonly deps: Deps) {
    this.time = new ServerTime(deps.mode, deps.wallNow);
    this.lanes = Object.values(deps.lanes);
  }

  /** Resolves to the number of alerts stored, without waiting for any to be sent. */
  check(run: Run): Promise<number> {
    this.run = run;
    return (this.checking = this.checking.then(() => this.checkNow(run)));
  }

  /** Until `standBy`: sends, repeats a failed check, purges, and tells the other servers of faults. */
  async serve(): Promise<void> {
    const { signal } = (this.leading = new AbortController());
    const { store, wallNow, warn } = this.deps;
    const regularly = (what: string, work: () => Promise<unknown>): Promise<void> =>
      repeat(wallClock, signal, async () => {
        await work().catch((error) => warn(`${what} failed: ${messageOf(error)}`));
        return UPKEEP_EVERY_MS;
      });
    await Promise.all([
      // A lane whose thread has died starts again, and needs the frame again.
      ...this.lanes.map((lane) =>
        regularly('Sending', () =>
          Promise.all([lane.serve(), this.sky && lane.follow(this.sky, this.time.nowMs)]),
        ),
      ),
      regularly('The purge', () => purge(store.db, wallNow()).finally(store.scrub)),
      regularly('Noting the push fault', async () =>
        saveNote(store.db, FAULT_NOTE, (await this.lanesHealth()).fault),
      ),
      regularly('The repeated check', async () => {
        await this.checking;
        if (this.checkError !== null) await this.check(this.run!);
      }),
    ]);
    await this.checking;
    // What went wrong while it led is no longer this server's to report.
    [this.leading, this.sky, this.checkError] = [undefined, undefined, null];
  }

  async standBy(): Promise<void> {
    this.leading?.abort();
    this.tellLanes((lane) => lane.standBy());
  }

  async sendTest(device: DeviceRow, nowMs: number): Promise<TestAlertReply['outcome']> {
    return this.deps.lanes[device.platform].sendTest(device, nowMs);
  }

  async health(): Promise<AlertHealth> {
    const { db } = this.deps.store;
    const queue = await promptly(queueState(db, this.time.wallMs, RECENT_MS));
    const { fault, storeError } = this.leading
      ? await this.lanesHealth()
      : { fault: await promptly(loadNote<string>(db, FAULT_NOTE)), storeError: null };
    const isOverdue = (queue.oldestWaitingSeconds ?? 0) > OVERDUE_AFTER_SECONDS;
    return {
      ...queue,
      fault: fault ?? (isOverdue ? 'An alert has waited over 5 minutes' : null),
      storeError: this.checkError ?? storeError,
    };
  }

  private async checkNow(run: Run): Promise<number> {
    const { store, part, warn } = this.deps;
    if (!this.leading || this.leading.signal.aborted) return 0;
    const frameMs = latestOf(run).timeMs;
    this.time.follow(frameMs);
    const { nowMs, wallMs } = this.time;
    let issued = 0;
    try {
      const sky = (this.sky = await skyOfRun(run, part));
      this.tellLanes((lane) => lane.follow(sky, this.time.nowMs));
      const moment = { sky, frameMs, ancestry: run.ancestry, nowMs, wallMs };
      const isOutdated = freshnessOf(frameMs, nowMs) === 'outdated';
      for await (const stored of isOutdated ? [] : checkFrame(store, moment)) {
        issued += stored;
        if (stored > 0) this.tellLanes((lane) => lane.wake());
        // The next leader repeats the check.
        if (this.leading?.signal.aborted) break;
      }
      this.checkError = null;
    } catch (error) {
      this.checkError = messageOf(error);
      warn(`The alert check failed, and is tried again: ${this.checkError}`);
    }
    return issued;
  }

  /** A lane that is down holds up no other. `serve` reports it and starts it again. */
  private tellLanes(call: (lane: Lane) => Promise<void>): void {
    void Promise.allSettled(this.lanes.map(call));
  }

  private async lanesHealth(): Promise<LaneHealth> {
    const healths = await Promise.all(this.lanes.map((lane) => lane.health()));
    return {
      fault: healths.find(({ fault }) => fault)?.fault ?? null,
      storeError: healths.find(({ storeError }) => storeError)?.storeError ?? null,
    };
  }
}
