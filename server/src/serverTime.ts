import type { FeedMode } from '@storm-alert/domain';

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
