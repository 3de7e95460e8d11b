import { promisify } from 'node:util';
import { constants, deflate, gzip, inflateSync } from 'node:zlib';

import {
  cellsReplySchema,
  HOUR_MS,
  SLOT_MS,
  type FeedMode,
  type StormCell,
} from '@storm-alert/domain';

import { chancePlanesOf } from '../chance/planes.ts';
import type { Log } from '../log.ts';
import type { Ancestry } from '../nowcast/ancestry.ts';
import { fixedEchoSchema } from '../nowcast/cleaning/fixedEcho.ts';
import { extrapolate } from '../nowcast/extrapolate.ts';
import { analyse, analyseAll, NO_MEMORY, type Analysis } from '../nowcast/nowcast.ts';
import { storedTrackerSchema, type Tracked } from '../nowcast/tracking/trackerState.ts';
import { seenShare } from '../radar/areas.ts';
import type { Observation } from '../radar/field.ts';
import { unobservedOf } from '../radar/unobserved.ts';
import {
  keyOf,
  partsOf,
  type FrameRecord,
  type ObservedRecord,
  type Publication,
  type Run,
} from './run.ts';
import { readJson, type Stored } from './stored.ts';

/** One large chunk lets zlib's threads finish a field without waiting for this one. */
const PACKING = { strategy: constants.Z_RLE, chunkSize: 2 ** 17 };

/** A frame always gives the same outlines, so a cell's centroid tells the id that it was published under. */
function asPublished(
  { cells, tracker }: Analysis,
  published: readonly StormCell[],
  ancestry: Ancestry,
): Tracked[] {
  const centroidOf = (cell: StormCell): string => `${cell.centroidLat} ${cell.centroidLon}`;
  const ids = new Map(published.map((cell) => [centroidOf(cell), cell.id]));
  return tracker.cells.map((tracked, index) => {
    const id = ids.get(centroidOf(cells[index]!)) ?? tracked.id;
    return { ...tracked, id, ancestors: ancestry[id] ?? [] };
  });
}

/** Turns observations into runs, carrying on from a stored one if there is one. */
export class Pipeline {
  private observed: ObservedRecord[] = [];
  private parts: Publication['parts'] = new Map();
  private memory = NO_MEMORY;

  constructor(private readonly mode: FeedMode) {}

  /** The published frames of the last hour, oldest first. */
  get history(): readonly Observation[] {
    return this.memory.history;
  }

  get publishedMs(): number {
    return this.history.at(-1)?.timeMs ?? -Infinity;
  }

  /** Carries on from the store. Resolves to a run to publish, if the stored one lacks anything. */
  async resume(stored: Stored, log: Log): Promise<Publication | undefined> {
    const { run, parts, observed, ancestry } = stored;
    const history = observed.map(({ timeMs, field }) => ({
      timeMs,
      field: new Uint8Array(inflateSync(parts.get(field)!)),
    }));
    const tracker = (run && readJson(storedTrackerSchema, parts.get(run.tracker))) ?? null;
    const fixedEcho = readJson(fixedEchoSchema, stored.fixedEcho) ?? [];
    [this.observed, this.parts] = [observed, new Map(parts)];
    this.memory = { history, tracker, fixedEcho };
    if (tracker && run?.chance) return undefined;

    if (!tracker)
      log.warn(
        `The stored run is damaged or of an unknown version, and is rebuilt from ${history.length} stored frames.`,
      );
    if (history.length === 0) return undefined;
    const analysis = analyse(history, null);
    const published = readJson(cellsReplySchema, parts.get(observed.at(-1)!.cells))?.cells ?? [];
    const cells = tracker?.cells ?? asPublished(analysis, published, ancestry);
    this.memory = { history, tracker: { ...analysis.tracker, cells }, fixedEcho };
    return this.publication({ ...analysis, ancestry });
  }

  /** The next run, or undefined if no observation is newer than the last. They come oldest first. */
  async add(observations: readonly Observation[]): Promise<Publication | undefined> {
    const fresh = observations.filter(({ timeMs }) => timeMs > this.publishedMs);
    let newest: Analysis | undefined;
    for (const analysis of analyseAll(fresh, this.memory)) {
      const frame = await this.record(analysis.history.at(-1)!);
      this.observed = [
        ...this.observed.filter(({ timeMs }) => timeMs >= frame.timeMs - HOUR_MS),
        { ...frame, cells: this.keepJson({ cells: analysis.cells }) },
      ];
      this.memory = newest = analysis;
    }
    return newest && this.publication(newest);
  }

  private async publication(newest: Analysis & Pick<Run, 'removedEcho'>): Promise<Publication> {
    const { history, motion, ancestry, removedEcho } = newest;
    const latest = history.at(-1)!;
    const forecast = extrapolate(latest.field, motion).map((field, slot) =>
      this.record({ timeMs: latest.timeMs + (slot + 1) * SLOT_MS, field }),
    );
    const chance = promisify(gzip)(chancePlanesOf(history, motion));
    const run: Run = {
      version: 2,
      mode: this.mode,
      observed: this.observed,
      ancestry,
      unobserved: unobservedOf(latest.field),
      coverageSeen: seenShare(latest.field),
      tracker: this.keepJson(this.memory.tracker),
      fixedEcho: this.keepJson(this.memory.fixedEcho),
      removedEcho,
      forecast: await Promise.all(forecast),
      chance: this.keep(await chance),
    };
    this.parts = new Map(partsOf(run).map((key) => [key, this.parts.get(key)!]));
    return { run, parts: new Map(this.parts) };
  }

  private async record({ timeMs, field }: Observation): Promise<FrameRecord> {
    const packed = await promisify(deflate)(field, PACKING);
    return { timeMs, field: this.keep(packed) };
  }

  private keepJson(value: unknown): string {
    return this.keep(Buffer.from(JSON.stringify(value)));
  }

  private keep(bytes: Uint8Array): string {
    const key = keyOf(bytes);
    this.parts.set(key, bytes);
    return key;
  }
}
