import { MINUTE_MS } from '@storm-alert/domain';

import { messageOf } from '../log.ts';
import { PUSH_LIFETIME_MS, PushFault, type PushPayload, type Sender, type Sent } from './sender.ts';

/** With this many phones failed in a row, the service is taken to be down. */
const DOWN_AFTER = 3;
/** This many tokens turned down in a row point to a wrong environment, topic or project. */
const MISCONFIGURED_AFTER = 20;
const PAUSE_MS = { first: 1000, longest: 30_000 };
/** With no push since, a fault stops counting after this long. */
export const FAULT_MEMORY_MS = 15 * MINUTE_MS;

/** Sends through one service, and judges from its answers how it stands and when to leave it alone. */
export class ServiceState {
  private attempts = 0;
  /** Faults are in a row by when they were sent: one that hung says nothing against later pushes. */
  private lastDelivered = 0;
  private readonly failed = new Set<string>();
  private readonly turnedDown = new Set<string>();
  private pauses = 0;
  private pausedUntilMs = 0;
  private lastFault: { message: string; atMs: number } | undefined;

  constructor(
    private readonly sender: Sender,
    private readonly nowMs = (): number => performance.now(),
  ) {}

  /** How much longer nothing should be sent. */
  get pauseMs(): number {
    return Math.max(0, this.pausedUntilMs - this.nowMs());
  }

  /** While it is, one push at a time finds out whether it is back. */
  get isDown(): boolean {
    return this.pauses > 0 || this.failed.size >= DOWN_AFTER;
  }

  /** Why pushes are failing, if they are. */
  get fault(): string | null {
    const last = this.lastFault;
    return last && this.nowMs() - last.atMs < FAULT_MEMORY_MS ? last.message : null;
  }

  async send(token: string, payload: PushPayload): Promise<Sent | PushFault> {
    const attempt = ++this.attempts;
    try {
      const sent = await this.sender.send(token, payload);
      if (attempt > this.lastDelivered) this.recover(attempt);
      return sent;
    } catch (error) {
      const fault = error instanceof PushFault ? error : new PushFault('service', messageOf(error));
      // Anybody can ask for a test to a token that they made up.
      const telling =
        attempt > this.lastDelivered && !(fault.kind === 'device' && payload.alert.test);
      if (telling || fault.kind === 'unread') this.count(token, fault);
      this.pauseFor(Math.min(fault.retryAfterMs, PUSH_LIFETIME_MS));
      return fault;
    }
  }

  private recover(attempt: number): void {
    this.lastDelivered = attempt;
    if (this.failed.size + this.turnedDown.size === 0) return;
    this.failed.clear();
    this.turnedDown.clear();
    this.pauses = 0;
    this.lastFault = undefined;
  }

  private count(token: string, { kind, message }: PushFault): void {
    const row = kind === 'device' ? this.turnedDown : this.failed;
    if (row.size < MISCONFIGURED_AFTER) row.add(token);
    if (kind === 'device' && row.size < MISCONFIGURED_AFTER) return;
    this.lastFault = { message, atMs: this.nowMs() };
    const down = kind === 'unread' || (kind === 'service' && row.size >= DOWN_AFTER);
    if (down && this.pauseMs === 0)
      this.pauseFor(Math.min(PAUSE_MS.first * 2 ** this.pauses++, PAUSE_MS.longest));
  }

  private pauseFor(ms: number): void {
    this.pausedUntilMs = Math.max(this.pausedUntilMs, this.nowMs() + ms);
  }
}
