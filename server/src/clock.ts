import { setTimeout as wait } from 'node:timers/promises';

import { MINUTE_MS, type FeedMode } from '@storm-alert/domain';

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

/** The radar's time: the wall clock, but a replay's starts at its first frame, runs on, and jumps to each newer one. */
export class ServerTime {
  private replayOffsetMs: number | undefined;

  constructor(
    private readonly mode: FeedMode,
    private readonly wallNow: () => number,
  ) {}

  get wallMs(): number {
    return this.wallNow();
  }

  get nowMs(): number {
    return this.wallMs + (this.replayOffsetMs ?? 0);
  }

  /** Takes the time of the latest frame. */
  follow(frameMs: number): void {
    if (this.mode === 'replay')
      this.replayOffsetMs = Math.max(this.replayOffsetMs ?? -Infinity, frameMs - this.wallMs);
  }
}

/** Whether a frame is dated ahead of a clock, by more than two good clocks can differ. */
export function isFuture(frameMs: number, nowMs: number): boolean {
  return frameMs > nowMs + MINUTE_MS;
}
