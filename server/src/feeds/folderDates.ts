import { HORIZON_SLOTS, HOUR_MS, MINUTE_MS, SLOT_MS } from '@storm-alert/domain';

/** A file that leaps further ahead than this is not believed alone. */
const LONGEST_LEAP_MS = 24 * HOUR_MS;
/** A late file is no more than this behind the next. One that is further behind shows a leap. */
const LATE_MS = 30 * MINUTE_MS;
const CLOCK_SLACK_MS = 10 * MINUTE_MS;

/**
 * Judges a file's date by those of the others. The wall clock alone cannot, as a folder may hold a
 * recording.
 */
export class FolderDates {
  latestMs: number;
  private readonly known: Set<number>;

  constructor(
    heldMs: readonly number[],
    private readonly wallNow: () => number,
  ) {
    this.latestMs = Math.max(...heldMs);
    this.known = new Set(heldMs);
  }

  note(timeMs: number): void {
    this.known.add(timeMs);
  }

  /** Whether it lies far ahead of `beforeMs`, with no other file near it. */
  isStray(timeMs: number, beforeMs = this.latestMs): boolean {
    return beforeMs > -Infinity && timeMs - beforeMs > LONGEST_LEAP_MS && this.isAlone(timeMs);
  }

  /** The times of the files at start that are not to be taken for the newest. */
  straysAtStart(): Set<number> {
    const times = [...this.known].sort((a, b) => a - b);
    const groundedMs = times.findLast(
      (timeMs) => !this.isAlone(timeMs) || (timeMs === this.latestMs && !this.isAhead(timeMs)),
    );
    const isDoubted = (timeMs: number, index: number): boolean =>
      this.isStray(timeMs, groundedMs ?? -Infinity) ||
      (index > 0 && this.isAhead(timeMs) && this.isAlone(timeMs));
    return new Set(times.filter(isDoubted));
  }

  /** Whether an older frame carries on the true sequence, and so shows that the latest is misdated. */
  isResumedBy(timeMs: number): boolean {
    const { latestMs } = this;
    const above = [...this.known].filter((other) => other > timeMs && other <= latestMs);
    if (above.length === 0) return false;
    const gapMs = above.reduce((a, b) => Math.min(a, b)) - timeMs;
    if (this.isAhead(latestMs) && !this.isAhead(timeMs))
      return gapMs > (above.length === 1 ? CLOCK_SLACK_MS : LONGEST_LEAP_MS);
    const isCurrent = Math.abs(latestMs - this.wallNow()) <= LATE_MS;
    return !isCurrent && above.length === 1 && gapMs > LATE_MS && !this.isAlone(timeMs);
  }

  private isAhead(timeMs: number): boolean {
    return timeMs > this.wallNow() + CLOCK_SLACK_MS;
  }

  private isAlone(timeMs: number): boolean {
    for (let slots = 1; slots <= HORIZON_SLOTS; slots++) {
      if (this.known.has(timeMs - slots * SLOT_MS) || this.known.has(timeMs + slots * SLOT_MS))
        return false;
    }
    return true;
  }
}
