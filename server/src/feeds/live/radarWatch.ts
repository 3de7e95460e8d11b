import { hash } from 'node:crypto';

import { HOUR_MS, MINUTE_MS, SLOT_MS, toIso } from '@storm-alert/domain';

import { isFuture } from '../../clock.ts';
import { messageOf } from '../../log.ts';
import { isEcho, type Field, type Picture } from '../../radar/field.ts';
import { readRadarBytes, type Scan } from '../../radar/readRadarFile.ts';
import type { FeedContext } from '../feed.ts';
import type { RadarSource, RemoteFrame } from './radarSource.ts';
import { SourceHealth } from './sourceHealth.ts';

export const POLL_MS = 30_000;
const LONGEST_BACKOFF_MS = 2 * MINUTE_MS;
/** No service publishes a frame sooner than this after its time, so none is asked before. */
const SOONEST_MS = 2 * MINUTE_MS;
const STUCK_AFTER_MS = 20 * MINUTE_MS;
/** A refused file is fetched again, as it may have been caught while it was being written. */
const MOST_REFUSALS = 3;
/** A service that fails this many downloads in a row is down, and is left until the next poll. */
const MOST_FAILED_DOWNLOADS = 2;

/** Dry skies are alike; two pictures of rain never are. */
const isSameRain = (a: Field, b: Field): boolean => Buffer.compare(a, b) === 0 && a.some(isEcho);

/** What has come of asking for one slot. */
interface Tries {
  /** It has come, or a newer frame has and it stays a gap. */
  settled?: boolean;
  /** The hash of each refused file. The same bytes are never decoded again. */
  refused: string[];
  /** The time in a file that was dated ahead. It is asked for again when that time comes. */
  datedMs?: number;
  reported?: boolean;
}

/** Follows one radar source and holds its last hour. A fault in one frame costs only that frame. */
export class RadarWatch {
  readonly health: SourceHealth;
  readonly pictures = new Map<number, Picture>();
  /** How old its newest frame was when it came. */
  delayMs = Infinity;
  private tries = new Map<number, Tries>();
  private failures = 0;
  private polling: Promise<void> | undefined;

  constructor(
    private readonly source: RadarSource,
    private readonly context: FeedContext,
  ) {
    this.health = new SourceHealth(source.name, context);
  }

  get newestMs(): number {
    return Math.max(...this.pictures.keys());
  }

  /** How long to rest: until the next frame is due, and longer after each failure. */
  get restMs(): number {
    const untilDueMs = this.newestMs + SLOT_MS + SOONEST_MS - this.context.clock.now();
    return Math.max(
      Math.min(untilDueMs, SLOT_MS),
      Math.min(LONGEST_BACKOFF_MS, POLL_MS * 2 ** Math.max(0, this.failures - 1)),
    );
  }

  /** Whether the frame of this slot, which it lacks, may still come. */
  expects(slotMs: number): boolean {
    const tries = this.tries.get(slotMs);
    if (this.failures > 1 || tries?.refused.length) return false;
    return tries ? this.isWanted(tries) : slotMs > this.newestMs;
  }

  /** Fetches up to `most` frames that it lacks, newest first. Never rejects. */
  poll(most = Infinity): Promise<void> {
    this.polling ??= this.fetchNew(most)
      .then(
        (answered) => void (this.failures = answered ? 0 : this.failures + 1),
        (error) => {
          this.failures++;
          this.health.failed(error);
        },
      )
      .finally(() => (this.polling = undefined));
    return this.polling;
  }

  private isWanted({ settled, refused, datedMs = 0 }: Tries): boolean {
    const isDue = !isFuture(datedMs, this.context.clock.now());
    return isDue && !settled && refused.length < MOST_REFUSALS;
  }

  /** Resolves to whether the service answered for its newest frames. */
  private async fetchNew(most: number): Promise<boolean> {
    const { clock } = this.context;
    // The newest stays however old it is, so that a frozen picture is still known as a repeat.
    const keptFromMs = Math.min(clock.now() - 1.5 * HOUR_MS, this.newestMs);
    for (const timeMs of this.pictures.keys())
      if (timeMs < keptFromMs) this.pictures.delete(timeMs);
    const frames = (await this.source.list(clock.now())).sort((a, b) => b.slotMs - a.slotMs);
    const triesOf = (slotMs: number): Tries => this.tries.get(slotMs) ?? { refused: [] };
    this.tries = new Map(frames.map(({ slotMs }) => [slotMs, triesOf(slotMs)]));

    const enough = this.pictures.size + most;
    let [failedInARow, answered, faulted] = [0, true, false];
    for (const frame of frames) {
      if (this.pictures.size >= enough || failedInARow >= MOST_FAILED_DOWNLOADS) break;
      const tries = this.tries.get(frame.slotMs)!;
      if (!this.isWanted(tries)) continue;
      const isNews = frame.slotMs > this.newestMs && !isFuture(frame.slotMs, clock.now());
      let bytes: Buffer | null | undefined;
      try {
        bytes = await frame.fetch();
        if (bytes) await this.take(frame, bytes, tries);
      } catch (cause) {
        // The first fault speaks for those that follow it.
        if (!faulted && (!tries.reported || (isNews && !bytes)))
          this.health.failed(`${frame.name}: ${messageOf(cause)}`);
        tries.reported = faulted = true;
        if (isNews && !bytes) answered = false;
      }
      tries.settled ||= frame.slotMs < this.newestMs;
      failedInARow = bytes === undefined ? failedInARow + 1 : 0;
    }
    const aheadMs = Math.max(...[...this.tries.values()].map(({ datedMs = 0 }) => datedMs));
    this.health.status.futureFrame = isFuture(aheadMs, clock.now()) ? toIso(aheadMs) : undefined;
    if (faulted && this.health.status.lastError) return answered;
    if (this.pictures.size === 0) throw new Error('it has no frame from the last hour');
    if (clock.now() - this.newestMs > STUCK_AFTER_MS)
      this.health.failed(`nothing newer than ${toIso(this.newestMs)}`);
    return answered;
  }

  private async take({ name }: RemoteFrame, bytes: Buffer, tries: Tries): Promise<void> {
    const digest = hash('sha1', bytes);
    try {
      if (tries.refused.includes(digest)) throw new Error('it is unchanged');
      const scan = await readRadarBytes(name, bytes);
      if (!isFuture(scan.timeMs, this.context.clock.now())) {
        // One scan can have two names.
        if (!this.pictures.has(scan.timeMs)) this.hold(scan);
        tries.settled = true;
        return;
      }
      tries.datedMs = scan.timeMs;
    } catch (error) {
      tries.refused.push(digest);
      throw error;
    }
    throw new Error(`it is dated in the future, ${toIso(tries.datedMs)}`);
  }

  private hold(scan: Scan): void {
    const { timeMs, field } = scan;
    const copiesMs = [...this.pictures]
      .filter(([, other]) => isSameRain(field, other.field))
      .map(([otherMs]) => otherMs);
    if (Math.min(...copiesMs) < timeMs)
      throw new Error(`it repeats the frame of ${toIso(Math.min(...copiesMs))}`);
    if (timeMs > this.newestMs) {
      this.delayMs = this.context.clock.now() - timeMs;
      this.health.succeeded(timeMs);
    }
    this.pictures.set(timeMs, scan);
    // History comes newest first, so at start a repeat arrives before the frame that it repeats.
    for (const copyMs of copiesMs) this.pictures.delete(copyMs);
    if (copiesMs.length > 0) this.health.failed('its newer frames repeat an older picture');
  }
}
