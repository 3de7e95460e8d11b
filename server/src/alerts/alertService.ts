import {
  freshnessOf,
  MINUTE_MS,
  skyOf,
  type DeviceBody,
  type Sky,
  type TestAlertReply,
} from '@storm-alert/domain';

import { repeat, wallClock, type ServerTime } from '../clock.ts';
import { messageOf, type Log } from '../log.ts';
import type { Senders } from '../push/sender.ts';
import { FAULT_MEMORY_MS, ServiceState } from '../push/serviceState.ts';
import type { Published } from '../runs/published.ts';
import { latestOf, type Run } from '../runs/run.ts';
import { queueState } from '../store/alertQueue.ts';
import { forgetTokens } from '../store/devices.ts';
import { loadNote, saveNote } from '../store/notes.ts';
import type { Store } from '../store/store.ts';
import type { DeviceRow } from '../store/tables.ts';
import { checkFrame } from './check.ts';
import { Lane } from './lane.ts';
import { pushFor } from './payload.ts';
import { testPush } from './testAlert.ts';

const FAULT_NOTE = 'push fault';
const NOTE_EVERY_MS = 2000;
const OVERDUE_AFTER_MS = 5 * MINUTE_MS;

interface Deps {
  store: Store;
  published: Pick<Published, 'latestCells'>;
  senders: Senders;
  time: ServerTime;
  log: Log;
}

export interface PushHealth {
  waiting: number;
  oldestWaitingSeconds: number | null;
  /** Of the alerts of the last 15 minutes. */
  recentFailures: number;
  /** Why phones are not being reached, if they are not. */
  fault: string | null;
}

type Platform = DeviceBody['platform'];

/** Checks each frame and sends what that stores. Only the leading server checks and serves. */
export class AlertService {
  private readonly services = new Map<Platform, ServiceState>();
  /** One for each platform, so that a slow service delays no other. */
  private readonly lanes: Lane[] = [];
  /** The newest frame, which a push is worded from as it leaves. */
  private sky: Sky | undefined;
  private leading: AbortSignal | undefined;
  private checkError: string | null = null;

  constructor(private readonly deps: Deps) {
    const { store, senders, time, log } = deps;
    for (const platform of Object.keys(senders) as Platform[]) {
      const service = new ServiceState(senders[platform]);
      this.services.set(platform, service);
      this.lanes.push(
        new Lane({
          store,
          platform,
          service,
          pushFor: (row) => pushFor(row, this.sky, time.nowMs),
          log,
        }),
      );
    }
  }

  /** Why alerts cannot be stored, read or marked, if they cannot. */
  get storeError(): string | null {
    return this.checkError ?? this.lanes.find((lane) => lane.storeError)?.storeError ?? null;
  }

  /** Resolves to the number of alerts stored, without waiting for any to be sent. Never rejects. */
  async check(run: Run): Promise<number> {
    const { store, published, time, log } = this.deps;
    const { nowMs, wallMs } = time;
    const moment = { frameMs: latestOf(run).timeMs, ancestry: run.ancestry, nowMs, wallMs };
    if (freshnessOf(moment.frameMs, nowMs) === 'outdated') return 0;
    let issued = 0;
    try {
      const cells = await published.latestCells(run);
      this.sky = skyOf(cells, moment.frameMs, run.unobserved);
      for await (const stored of checkFrame(store, cells, moment)) {
        issued += stored;
        if (stored > 0) for (const lane of this.lanes) lane.wake();
        // The next leader repeats the check.
        if (this.leading?.aborted) break;
      }
      this.checkError = null;
    } catch (error) {
      this.checkError = messageOf(error);
      log.warn(`The alert check failed, and runs again on the next frame: ${this.checkError}`);
    }
    return issued;
  }

  /** Sends until the signal aborts, and tells the other servers how that is going. */
  async serve(signal: AbortSignal): Promise<void> {
    this.leading = signal;
    const noting = repeat(wallClock, signal, () =>
      saveNote(this.deps.store.db, FAULT_NOTE, this.ownFault()).then(
        () => NOTE_EVERY_MS,
        () => NOTE_EVERY_MS,
      ),
    );
    await Promise.all([noting, ...this.lanes.map((lane) => lane.serve(signal))]);
  }

  /** What went wrong while it led is no longer this server's to report. */
  standBy(): void {
    this.leading = undefined;
    this.sky = undefined;
    this.checkError = null;
  }

  async sendTest(device: DeviceRow): Promise<TestAlertReply['outcome']> {
    const { store, time, log } = this.deps;
    const { pushToken, platform } = device;
    if (pushToken === null) return 'no_token';
    const service = this.services.get(platform)!;
    const answer = await service.send(pushToken, testPush(device, time.nowMs));
    if (answer === 'dead_token') await forgetTokens(store.db, [pushToken]);
    if (typeof answer === 'string') return answer;
    log.warn(`A test alert failed: ${answer.message}`);
    return 'failed';
  }

  async health(): Promise<PushHealth> {
    const { store, time } = this.deps;
    const { waiting, oldestStoredMs, failed } = await queueState(
      store.db,
      time.wallMs - FAULT_MEMORY_MS,
    );
    const ageMs = oldestStoredMs === null ? null : Math.max(0, time.wallMs - oldestStoredMs);
    const fault = this.leading ? this.ownFault() : await loadNote<string>(store.db, FAULT_NOTE);
    const overdue = (ageMs ?? 0) > OVERDUE_AFTER_MS ? 'An alert has waited over 5 minutes' : null;
    return {
      waiting,
      oldestWaitingSeconds: ageMs && Math.round(ageMs / 1000),
      recentFailures: failed,
      fault: fault ?? overdue,
    };
  }

  private ownFault(): string | null {
    return [...this.services.values()].find(({ fault }) => fault)?.fault ?? null;
  }
}
