import { MINUTE_MS } from '@storm-alert/domain';
import { LRUCache } from 'lru-cache';

import { messageOf } from '../log.ts';
import type { PushPayload, PushResult, Sender } from '../push/sender.ts';

const PAUSE_MS = { first: 1000, longest: MINUTE_MS };
const PHONES_JUDGED = 20;
/** An older result says nothing about now. */
export const RECENT_MS = 15 * MINUTE_MS;

/** A sender that knows from its results when to back off, and whether it is reaching phones. */
export class WatchedSender implements Sender {
  /** The latest result for each of the last phones, by token. */
  private readonly latest = new LRUCache<string, { fault?: string; atMs: number }>({
    max: PHONES_JUDGED,
  });
  private pauses = 0;
  private pausedUntilMs = 0;

  constructor(
    private readonly sender: Sender,
    private readonly nowMs = (): number => performance.now(),
  ) {}

  /** The latest cause, when half or more of the last phones were not reached. */
  get fault(): string | undefined {
    const recent = [...this.latest.values()].filter(({ atMs }) => this.nowMs() - atMs < RECENT_MS);
    const missed = recent.filter(({ fault }) => fault);
    return 2 * missed.length >= recent.length ? missed[0]?.fault : undefined;
  }

  /** How many pushes may leave: none during a pause, and after it one at a time until one is taken. */
  allowance(cap: number): number {
    const sinceMs = this.nowMs() - this.pausedUntilMs;
    if (sinceMs > PAUSE_MS.longest) this.pauses = 0;
    if (this.pauses === 0) return cap;
    return sinceMs < 0 ? 0 : 1;
  }

  /** Never rejects. */
  async send(token: string, payload: PushPayload): Promise<PushResult> {
    const result = await this.sender
      .send(token, payload)
      .catch((error): PushResult => ({ kind: 'service', message: messageOf(error) }));
    const fault = typeof result === 'string' ? undefined : result;
    const atMs = this.nowMs();
    if (fault && fault.kind !== 'device') this.backOff(atMs, fault.retryAfterMs);
    else [this.pauses, this.pausedUntilMs] = [0, 0];
    // A dead token is no phone, and anybody can ask for a test to a token that they made up.
    const isNoPhone = result === 'dead_token' || (fault?.kind === 'device' && payload.alert.test);
    if (!isNoPhone) this.latest.set(token, { fault: fault?.message, atMs });
    return result;
  }

  /** The faults that come during one pause count as one. */
  private backOff(atMs: number, retryAfterMs = 0): void {
    if (atMs >= this.pausedUntilMs) this.pauses++;
    const pauseMs = Math.max(PAUSE_MS.first * 2 ** (this.pauses - 1), retryAfterMs);
    this.pausedUntilMs = Math.max(this.pausedUntilMs, atMs + Math.min(pauseMs, PAUSE_MS.longest));
  }
}
