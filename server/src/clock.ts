import { setTimeout as wait } from 'node:timers/promises';

import type { FeedMode } from '@storm-alert/domain';

export interface Clock {
  now(): number;
  /** Resolves after the time, or at once when the signal aborts. */
  sleep(ms: number, signal: AbortSignal): Promise<void>;
}

export const wallClock: Clock = {
  now: () => Date.now(),
  sleep: (ms, signal) => wait(ms, undefined, { signal }).catch(() => undefined),
};

/** Does the step until the signal aborts, resting for as long as each step returns. */
export async function repeat(
  clock: Clock,
  signal: AbortSignal,
  step: () => Promise<number>,
): Promise<void> {
  while (!signal.aborted) await clock.sleep(await step(), signal);
}

/** The wall clock, except in a replay: that starts at its first frame and jumps to each newer one. */
export class ServerTime {
  private offsetMs: number | undefined;

  constructor(
    private readonly mode: FeedMode,
    private readonly wallNow: () => number,
  ) {}

  get wallMs(): number {
    return this.wallNow();
  }

  get nowMs(): number {
    return this.wallMs + (this.offsetMs ?? 0);
  }

  /** Returns whether this frame started the replay's clock. */
  follow(frameMs: number): boolean {
    if (this.mode !== 'replay') return false;
    const starting = this.offsetMs === undefined;
    this.offsetMs = Math.max(this.offsetMs ?? -Infinity, frameMs - this.wallMs);
    return starting;
  }
}
