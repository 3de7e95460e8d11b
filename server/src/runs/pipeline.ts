import { promisify } from 'node:util';
import { constants, deflate } from 'node:zlib';

import { cellsReplySchema, FRAME_TILE, HOUR_MS, SLOT_MS, type FeedMode } from '@storm-alert/domain';

import type { Log } from '../log.ts';
import { extrapolate } from '../nowcast/extrapolate.ts';
import { analyse, type Analysis } from '../nowcast/nowcast.ts';
import { retrack } from '../nowcast/retrack.ts';
import { storedTrackerSchema, type TrackerState } from '../nowcast/trackerState.ts';
import type { Observation } from '../radar/field.ts';
import { unobservedOf } from '../radar/unobserved.ts';
import { renderTile } from '../tiles/renderTile.ts';
import {
  jsonOf,
  keyOf,
  latestOf,
  partsOf,
  type FrameRecord,
  type ObservedRecord,
  type Publication,
  type Run,
} from './run.ts';
import { observationsOf, readJson, type Stored } from './stored.ts';

const byTime = (a: { timeMs: number }, b: { timeMs: number }): number => a.timeMs - b.timeMs;

/** Turns observations into runs, carrying on from a stored one if there is one. */
export class Pipeline {
  private run: Run | undefined;
  private parts: Publication['parts'] = new Map();
  private history: Observation[] = [];
  private tracker: TrackerState | null = null;

  constructor(private readonly mode: FeedMode) {}

  /** Carries on from the store. Resolves to a run to publish, if the stored one had to be rebuilt. */
  async resume(stored: Stored, log: Log): Promise<Publication | undefined> {
    const { run, parts } = stored;
    const history = observationsOf(stored);
    const rebuilding = (what: string): void =>
      log.warn(
        `The stored ${what} is damaged or of an unknown version, and is rebuilt from ${history.length} stored frames.`,
      );
    if (!run) {
      rebuilding('run');
      return this.add(history);
    }
    [this.run, this.parts, this.history] = [run, new Map(parts), history];
    const tracker = readJson(storedTrackerSchema, new TextDecoder().decode(parts.get(run.tracker)));
    if (tracker) {
      this.tracker = tracker;
      return undefined;
    }
    rebuilding('tracker state');
    const { cells } = cellsReplySchema.parse(jsonOf(parts.get(latestOf(run).cells)!));
    this.tracker = retrack(history, { cells, ancestry: run.ancestry });
    return this.adopt({ ...run, tracker: this.keep(Buffer.from(JSON.stringify(this.tracker))) });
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

    const added: Promise<ObservedRecord>[] = [];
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
    return this.adopt({ ...ahead, version: 1, mode: this.mode, observed: observed.sort(byTime) });
  }

  private adopt(run: Run): Publication {
    this.run = run;
    this.parts = new Map(partsOf(run).map((key) => [key, this.parts.get(key)!]));
    return { run, parts: new Map(this.parts) };
  }

  private async forecastFrom({
    motion,
    ancestry,
    tracker,
  }: Analysis): Promise<Omit<Run, 'version' | 'mode' | 'observed'>> {
    const latest = this.history.at(-1)!;
    const frames = extrapolate(latest.field, motion).map((field, slot) =>
      this.record({ timeMs: latest.timeMs + (slot + 1) * SLOT_MS, field }),
    );
    return {
      ancestry,
      unobserved: unobservedOf(latest.field),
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
    const key = keyOf(bytes);
    this.parts.set(key, bytes);
    return key;
  }
}
