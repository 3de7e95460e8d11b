import { setTimeout as wait } from 'node:timers/promises';

import { HOUR_MS, MINUTE_MS, type FeedMode } from '@storm-alert/domain';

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

/** A frame further ahead than this has a wrong date, and says nothing about our clock. */
export const WORST_CLOCK_ERROR_MS = 24 * HOUR_MS;
/** The newest frame is no older than this when it comes. */
const USUAL_DELAY_MS = 15 * MINUTE_MS;

/**
 * The wall clock, held to the radar. When it steps back, this runs on as if it had not, and the next
 * frame shows which was right: one from the wall clock's future means that it is now behind.
 */
export class RadarTime {
  private leadMs = 0;
  private last: { wallMs: number; steadyMs: number } | undefined;

  constructor(private readonly wallNow: () => number) {}

  now(): number {
    const [wallMs, steadyMs] = [this.wallNow(), performance.now()];
    if (this.last) {
      const stepMs = Math.round(wallMs - this.last.wallMs - (steadyMs - this.last.steadyMs));
      if (wallMs < this.last.wallMs) this.leadMs -= stepMs;
      // It has been set right again.
      else if (stepMs >= this.leadMs - USUAL_DELAY_MS && stepMs > USUAL_DELAY_MS) this.leadMs = 0;
    }
    this.last = { wallMs, steadyMs };
    return wallMs + this.leadMs;
  }

  /** Takes the time of a frame that is newer than any before it. */
  follow(frameMs: number): void {
    this.now();
    const aheadMs = frameMs - this.last!.wallMs;
    if (aheadMs > WORST_CLOCK_ERROR_MS) return;
    this.leadMs =
      aheadMs > 0 ? Math.min(Math.max(this.leadMs, aheadMs), aheadMs + USUAL_DELAY_MS) : 0;
  }
}

/** The radar's time. A replay's starts at its first frame, runs on, and jumps to each newer one. */
export class ServerTime {
  private readonly live: RadarTime;
  private replay: { frameMs: number; offsetMs: number } | undefined;

  constructor(
    private readonly mode: FeedMode,
    private readonly wallNow: () => number,
  ) {
    this.live = new RadarTime(wallNow);
  }

  get wallMs(): number {
    return this.wallNow();
  }

  get nowMs(): number {
    return this.mode === 'replay' ? this.wallMs + (this.replay?.offsetMs ?? 0) : this.live.now();
  }

  /** Takes the time of the latest frame. If that goes back, the one before was misdated. */
  follow(frameMs: number): void {
    if (this.mode !== 'replay') return this.live.follow(frameMs);
    const keptMs = this.replay && this.replay.frameMs <= frameMs ? this.replay.offsetMs : -Infinity;
    this.replay = { frameMs, offsetMs: Math.max(keptMs, frameMs - this.wallMs) };
  }
}
