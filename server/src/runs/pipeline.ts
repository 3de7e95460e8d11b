import { promisify } from 'node:util';
import { constants, deflate } from 'node:zlib';

import {
  cellsReplySchema,
  FRAME_TILE,
  HOUR_MS,
  SLOT_MS,
  type FeedMode,
  type StormCell,
} from '@storm-alert/domain';

import type { Log } from '../log.ts';
import { extrapolate } from '../nowcast/extrapolate.ts';
import { analyseAll, type Analysis } from '../nowcast/nowcast.ts';
import { reanalyse, spotOf, type Announced } from '../nowcast/reanalyse.ts';
import { storedTrackerSchema, type TrackerState } from '../nowcast/tracking/trackerState.ts';
import type { Observation } from '../radar/field.ts';
import { unobservedOf } from '../radar/unobserved.ts';
import { renderTile } from '../tiles/renderTile.ts';
import {
  jsonOf,
  keyOf,
  partsOf,
  type FrameRecord,
  type ObservedRecord,
  type Publication,
  type Run,
} from './run.ts';
import { observationsOf, readJson, type Stored } from './stored.ts';

const byTime = (a: { timeMs: number }, b: { timeMs: number }): number => a.timeMs - b.timeMs;

interface Analysed {
  /** Those that are new or revised, by the frame's place in the history. */
  cells: Map<number, StormCell[]>;
  newest: Analysis;
}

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
    this.tracker = reanalyse(history, this.announced()).newest.tracker;
    return this.adopt({ ...run, tracker: this.keep(Buffer.from(JSON.stringify(this.tracker))) });
  }

  get heldMs(): number[] {
    return this.history.map(({ timeMs }) => timeMs);
  }

  /** The next run, or undefined if the observations add nothing. A published picture never changes. */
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

    const first = this.history.indexOf(fresh[0]!);
    const { cells, newest } =
      fresh[0]!.timeMs < publishedMs ? this.revise(first) : this.advance(first);
    this.tracker = newest.tracker;
    const observed = this.history.map(async (observation, index): Promise<ObservedRecord> => {
      const known = this.run?.observed.find(({ timeMs }) => timeMs === observation.timeMs);
      const revised = cells.get(index);
      return {
        ...(known ?? (await this.record(observation))),
        cells: revised ? this.keep(Buffer.from(JSON.stringify({ cells: revised }))) : known!.cells,
      };
    });
    const [ahead, ...records] = await Promise.all([this.forecastFrom(newest), ...observed]);
    return this.adopt({ ...ahead, version: 1, mode: this.mode, observed: records });
  }

  /** Follows the cells into the newest frames, which start at `first`. */
  private advance(first: number): Analysed {
    const analyses = [...analyseAll(this.history, first, this.tracker)];
    return {
      cells: new Map(analyses.map(({ cells }, index) => [first + index, cells])),
      newest: analyses.at(-1)!,
    };
  }

  /**
   * Follows the cells through the whole hour again, since a frame has come late, at `first`. Earlier
   * frames were measured with a past that is gone by now, so only their ids change.
   */
  private revise(first: number): Analysed {
    const announced = this.announced();
    const { cells, newest } = reanalyse(this.history, announced);
    const revised = cells.map((fresh, index): [number, StormCell[]] => {
      if (index >= first) return [index, fresh];
      const before = new Map(
        announced.cells.get(this.history[index]!.timeMs)!.map((cell) => [spotOf(cell), cell]),
      );
      return [index, fresh.map((cell) => ({ ...(before.get(spotOf(cell)) ?? cell), id: cell.id }))];
    });
    return { cells: new Map(revised), newest };
  }

  private announced(): Announced {
    const { observed, ancestry } = this.run!;
    const cellsIn = (key: string): StormCell[] =>
      cellsReplySchema.parse(jsonOf(this.parts.get(key)!)).cells;
    return {
      cells: new Map(observed.map(({ timeMs, cells }) => [timeMs, cellsIn(cells)])),
      ancestry,
    };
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
