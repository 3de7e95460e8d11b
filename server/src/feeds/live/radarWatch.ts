import { HOUR_MS, MINUTE_MS, SLOT_MS, toIso } from '@storm-alert/domain';

import { messageOf } from '../../log.ts';
import { isEcho, type Field, type Observation } from '../../radar/field.ts';
import type { FeedContext } from '../feed.ts';
import type { RadarSource, RemoteFrame } from './radarSource.ts';
import { SourceHealth } from './sourceHealth.ts';

export const POLL_MS = 30_000;
const LONGEST_BACKOFF_MS = 2 * MINUTE_MS;
/** No service publishes a frame sooner than this after its time, so none is asked before. */
const SOONEST_MS = 2 * MINUTE_MS;
const STUCK_AFTER_MS = 20 * MINUTE_MS;
/** The newest frames may yet appear or be mended, so they are asked for until they are older. */
const RETRIED_FRAMES = 2;

/** Dry skies are alike; two pictures of rain never are. */
const isSameRain = (a: Field, b: Field): boolean => Buffer.compare(a, b) === 0 && a.some(isEcho);

/** Follows one radar source and holds its last hour. */
export class RadarWatch {
  readonly health: SourceHealth;
  readonly fields = new Map<number, Field>();
  private done = new Set<string>();
  /** The frame that last failed. It is tried again only until a newer one is in. */
  private spoilt: string | undefined;
  private failures = 0;
  private polling: Promise<void> | undefined;

  constructor(
    private readonly source: RadarSource,
    private readonly context: FeedContext,
  ) {
    this.health = new SourceHealth(source.name, context);
  }

  get newestMs(): number {
    return Math.max(...this.fields.keys());
  }

  /** How long to rest: until the next frame is due, and longer after each failure. */
  get restMs(): number {
    const untilDueMs = this.newestMs + SLOT_MS + SOONEST_MS - this.context.clock.now();
    return Math.max(
      untilDueMs,
      Math.min(LONGEST_BACKOFF_MS, POLL_MS * 2 ** Math.max(0, this.failures - 1)),
    );
  }

  /** Fetches up to `most` frames that it lacks, newest first. Never rejects. */
  poll(most = Infinity): Promise<void> {
    this.polling ??= this.fetchNew(most)
      .then(
        () => void (this.failures = 0),
        (error) => {
          this.failures++;
          this.health.failed(error);
        },
      )
      .finally(() => (this.polling = undefined));
    return this.polling;
  }

  private async fetchNew(most: number): Promise<void> {
    const { clock } = this.context;
    // The newest stays however old it is, so that a frozen picture is still known as a repeat.
    const keptFromMs = Math.min(clock.now() - 1.5 * HOUR_MS, this.newestMs);
    for (const timeMs of this.fields.keys()) if (timeMs < keptFromMs) this.fields.delete(timeMs);
    const frames = await this.source.list();
    this.done = new Set(frames.map(({ name }) => name).filter((name) => this.done.has(name)));
    const enough = this.fields.size + most;
    for (const [index, frame] of frames.entries()) {
      if (this.fields.size >= enough) break;
      const overtaken = frames.slice(0, index).some(({ name }) => this.done.has(name));
      if (this.done.has(frame.name) || (overtaken && frame.name === this.spoilt)) continue;
      if (index >= RETRIED_FRAMES) this.done.add(frame.name);
      await this.fetchOne(frame);
    }
    if (this.fields.size === 0) throw new Error('it has no frame from the last hour');
    if (clock.now() - this.newestMs > STUCK_AFTER_MS)
      throw new Error(`nothing newer than ${toIso(this.newestMs)}`);
  }

  private async fetchOne(frame: RemoteFrame): Promise<void> {
    try {
      const observation = await frame.fetch();
      if (!observation) return;
      this.check(observation);
      if (observation.timeMs > this.newestMs) this.health.succeeded(observation.timeMs);
      this.fields.set(observation.timeMs, observation.field);
      this.done.add(frame.name);
      this.dropLaterCopies(observation);
    } catch (cause) {
      this.spoilt = frame.name;
      throw new Error(`${frame.name}: ${messageOf(cause)}`, { cause });
    }
  }

  private check({ timeMs, field }: Observation): void {
    if (timeMs > this.context.clock.now() + MINUTE_MS)
      throw new Error(`it is dated in the future, ${toIso(timeMs)}`);
    for (const [otherMs, other] of this.fields) {
      if (otherMs === timeMs || (otherMs < timeMs && isSameRain(field, other)))
        throw new Error(`it repeats the frame of ${toIso(otherMs)}`);
    }
  }

  /** History comes newest first, so at start a repeat arrives before the frame that it repeats. */
  private dropLaterCopies({ timeMs, field }: Observation): void {
    for (const [otherMs, other] of this.fields) {
      if (otherMs <= timeMs || !isSameRain(field, other)) continue;
      this.fields.delete(otherMs);
      this.health.failed('its newer frames repeat an older picture');
    }
  }
}
