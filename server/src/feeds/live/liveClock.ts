import { MINUTE_MS } from '@storm-alert/domain';

import { RadarTime, WORST_CLOCK_ERROR_MS, type Clock } from '../../clock.ts';
import type { Log } from '../../log.ts';

/** The services' newest frames are normally within this of each other. */
const AGREEMENT_MS = 15 * MINUTE_MS;

/** The live feeds' clock. It outlasts a wall clock that is set back, or is behind from the start. */
export class LiveClock implements Clock {
  readonly sleep: Clock['sleep'];
  private readonly time: RadarTime;
  private newestMs = -Infinity;
  /** The latest of each service's frames that were dated ahead. */
  private readonly claimsMs = new Map<string, number>();

  constructor(
    wall: Clock,
    private readonly log: Log,
  ) {
    this.sleep = wall.sleep;
    this.time = new RadarTime(wall.now);
  }

  now(): number {
    return this.time.now();
  }

  isFuture(timeMs: number): boolean {
    return timeMs > this.now() + MINUTE_MS;
  }

  /** Whether a frame's time has come. If two services say that it has, our clock is wrong. */
  admits(service: string, timeMs: number): boolean {
    if (this.isFuture(timeMs)) {
      const aheadMs = timeMs - this.now();
      if (aheadMs > WORST_CLOCK_ERROR_MS) return false;
      this.claimsMs.set(service, timeMs);
      const isSeconded = [...this.claimsMs].some(
        ([other, claimMs]) => other !== service && Math.abs(claimMs - timeMs) <= AGREEMENT_MS,
      );
      if (!isSeconded) return false;
      this.log.warn(
        `This machine’s clock is at least ${Math.round(aheadMs / MINUTE_MS)} minutes behind the radar’s. Set it right.`,
      );
    }
    if (timeMs > this.newestMs) this.time.follow((this.newestMs = timeMs));
    return true;
  }
}
