import { hash } from 'node:crypto';
import { promisify } from 'node:util';
import { constants, deflate, inflateSync } from 'node:zlib';

import { FRAME_TILE, HOUR_MS, SLOT_MS, type FeedMode } from '@storm-alert/domain';

import { extrapolate } from '../nowcast/extrapolate.ts';
import { analyse, type Analysis } from '../nowcast/nowcast.ts';
import { trackerStateSchema, type TrackerState } from '../nowcast/trackerState.ts';
import { blindSpotsOf } from '../radar/blindSpots.ts';
import type { Observation } from '../radar/field.ts';
import { renderTile } from '../tiles/renderTile.ts';
import { jsonOf, partsOf, type FrameRecord, type Publication, type Run } from './run.ts';

const byTime = (a: { timeMs: number }, b: { timeMs: number }): number => a.timeMs - b.timeMs;

/** Turns observations into runs, carrying on from a stored one if there is one. */
export class Pipeline {
  private run: Run | undefined;
  private parts: Publication['parts'];
  private history: Observation[];
  private tracker: TrackerState | null;

  constructor(
    private readonly mode: FeedMode,
    stored: Publication | undefined,
  ) {
    this.run = stored?.run;
    this.parts = new Map(stored?.parts);
    this.history =
      this.run?.observed.map(({ timeMs, field }) => ({
        timeMs,
        field: inflateSync(this.parts.get(field)!),
      })) ?? [];
    this.tracker = this.run
      ? trackerStateSchema.parse(jsonOf(this.parts.get(this.run.tracker)!))
      : null;
  }

  get heldMs(): number[] {
    return this.history.map(({ timeMs }) => timeMs);
  }

  /** The next run, or undefined if the observations add nothing. A published frame never changes. */
  async add(observations: readonly Observation[]): Promise<Publication | undefined> {
    const publishedMs = Math.max(...this.heldMs);
    const sinceMs = Math.max(publishedMs, ...observations.map(({ timeMs }) => timeMs)) - HOUR_MS;
    const fresh = observations
      .filter(({ timeMs }) => timeMs >= sinceMs && !this.heldMs.includes(timeMs))
      .sort(byTime);
    if (fresh.length === 0) return undefined;
    this.history = [...this.history.filter(({ timeMs }) => timeMs >= sinceMs), ...fresh].sort(
      byTime,
    );

    const added: Promise<FrameRecord>[] = [];
    let newest: Analysis | undefined;
    // Frames that fill a gap in the past are followed apart, since the tracker cannot go back.
    let pastTracker: TrackerState | null = null;
    for (const observation of fresh) {
      const past = observation.timeMs < publishedMs;
      const analysis = analyse(
        this.history.slice(0, this.history.indexOf(observation) + 1),
        past ? pastTracker : this.tracker,
      );
      if (past) pastTracker = analysis.tracker;
      else [this.tracker, newest] = [analysis.tracker, analysis];
      const cells = this.keep(Buffer.from(JSON.stringify({ cells: analysis.cells })));
      added.push(this.record(observation).then((record) => ({ ...record, cells })));
    }

    const ahead = newest ? await this.forecastFrom(newest) : this.run!;
    const observed = [
      ...(this.run?.observed.filter(({ timeMs }) => timeMs >= sinceMs) ?? []),
      ...(await Promise.all(added)),
    ];
    this.run = { ...ahead, mode: this.mode, observed: observed.sort(byTime) };
    this.parts = new Map(partsOf(this.run).map((key) => [key, this.parts.get(key)!]));
    return { run: this.run, parts: new Map(this.parts) };
  }

  private async forecastFrom({
    motion,
    ancestry,
    tracker,
  }: Analysis): Promise<Omit<Run, 'mode' | 'observed'>> {
    const latest = this.history.at(-1)!;
    const frames = extrapolate(latest.field, motion).map((field, slot) =>
      this.record({ timeMs: latest.timeMs + (slot + 1) * SLOT_MS, field }),
    );
    return {
      ancestry,
      unobserved: blindSpotsOf(latest.field),
      tracker: this.keep(Buffer.from(JSON.stringify(tracker))),
      forecast: await Promise.all(frames),
    };
  }

  private async record({ timeMs, field }: Observation): Promise<FrameRecord> {
    const [tile, packed] = await Promise.all([
      renderTile(field, FRAME_TILE),
      promisify(deflate)(field, { strategy: constants.Z_RLE }),
    ]);
    return { timeMs, tile: this.keep(tile), field: this.keep(packed) };
  }

  private keep(bytes: Uint8Array): string {
    const key = hash('sha256', bytes).slice(0, 20);
    this.parts.set(key, bytes);
    return key;
  }
}
