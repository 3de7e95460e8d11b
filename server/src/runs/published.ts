import {
  cellsReplySchema,
  type FeedMode,
  type StationTemp,
  type StormCell,
} from '@storm-alert/domain';
import { LRUCache } from 'lru-cache';

import type { SourceStatus } from '../feeds/feed.ts';
import { messageOf, type Log } from '../log.ts';
import { loadNote, saveNote } from '../store/notes.ts';
import { loadPart, loadRunsAfter, saveRun } from '../store/runs.ts';
import { promptly, type Store } from '../store/store.ts';
import { jsonOf, latestOf, partsOf, runSchema, type Publication, type Run } from './run.ts';
import { loadStored, readJson, type Stored } from './stored.ts';

/** Two runs take about 5 MB on a wet day. */
const CACHE_BYTES = 12 * 2 ** 20;

const NOTES_KEPT_MS = 2000;

function keysIn(json: string): string[] {
  const run = readJson(runSchema, json);
  return run ? partsOf(run) : [];
}

interface Notes {
  stations: StationTemp[];
  feeds: SourceStatus[];
  lastCycleMs: number;
}

/**
 * What is being served: the latest run and the one before it. The store has the master copy, but
 * each server holds all of it in memory too, and serves that while the store fails.
 */
export class Published {
  private runs: Run[] = [];
  private serial = 0;
  private refreshing: Promise<void> | undefined;
  private leading = false;
  private storeAnswers = true;
  private notesLoadedMs = -Infinity;
  private readonly notes: Partial<Notes> = {};
  private readonly parts = new LRUCache<string, Uint8Array>({
    maxSize: CACHE_BYTES,
    sizeCalculation: (bytes) => bytes.length,
    fetchMethod: (key) => loadPart(this.store.db, key),
  });
  /** Why the last run could not be stored, if it could not. */
  storeError: string | null = null;

  constructor(
    private readonly store: Store,
    private readonly mode: FeedMode,
    private readonly log: Log,
    private readonly onRun: (latestMs: number) => void,
  ) {}

  /** A standby asks the store each time, so that it never lists less than the leader does. */
  async current(): Promise<Run | undefined> {
    if (!this.leading) {
      this.refreshing ??= promptly(this.refresh())
        .then(
          () => void (this.storeAnswers = true),
          () => void (this.storeAnswers = false),
        )
        .finally(() => (this.refreshing = undefined));
      if (this.storeAnswers) await this.refreshing;
    }
    return this.runs.at(-1);
  }

  /** The first that `pick` finds in either run: phones may still be loading the previous one. */
  async find<T>(pick: (run: Run) => T | undefined): Promise<T | undefined> {
    const look = (): T | undefined => this.runs.map(pick).find((found) => found !== undefined);
    return look() ?? this.current().then(look);
  }

  part(key: string): Promise<Uint8Array> {
    return this.parts.forceFetch(key);
  }

  async latestCells(run: Run): Promise<StormCell[]> {
    return cellsReplySchema.parse(jsonOf(await this.part(latestOf(run).cells))).cells;
  }

  /** Takes the lead, and returns what there is to carry on from. */
  async resume(): Promise<Stored | undefined> {
    await this.refresh();
    const stored = await loadStored(this.store.db, this.mode);
    this.leading = true;
    if (stored && !stored.run) this.runs = [];
    return stored;
  }

  standBy(): void {
    this.leading = false;
    this.storeError = null;
  }

  async publish(publication: Publication, cycleMs: number): Promise<void> {
    try {
      this.serial = await saveRun(
        this.store.db,
        JSON.stringify(publication.run),
        publication.parts,
        keysIn,
      );
      this.storeError = null;
    } catch (error) {
      this.storeError = messageOf(error);
      this.log.warn(`The radar is served but could not be stored: ${this.storeError}`);
    }
    for (const [key, bytes] of publication.parts) this.parts.set(key, bytes);
    this.adopt(publication.run);
    void this.note('lastCycleMs', cycleMs);
  }

  /** Notes are rewritten within minutes, so one that cannot be stored is only missed by standbys. */
  async note<K extends keyof Notes>(name: K, value: Notes[K]): Promise<void> {
    this.notes[name] = value;
    await saveNote(this.store.db, `${this.mode} ${name}`, value).catch(() => undefined);
  }

  async noted<K extends keyof Notes>(name: K): Promise<Notes[K] | undefined> {
    await this.current();
    return this.notes[name];
  }

  private async refresh(): Promise<void> {
    for (const { serial, json } of await loadRunsAfter(this.store.db, this.serial)) {
      const run = readJson(runSchema, json);
      // A live server never shows what a replay or the stand-in left in its store.
      const isOurs = run?.mode === this.mode;
      if (isOurs) await Promise.allSettled(partsOf(run).map((key) => this.part(key)));
      if (serial <= this.serial) continue;
      this.serial = serial;
      if (isOurs) this.adopt(run);
    }
    if (performance.now() - this.notesLoadedMs < NOTES_KEPT_MS) return;
    for (const name of ['stations', 'feeds', 'lastCycleMs'] as const)
      this.notes[name] = await loadNote<never>(this.store.db, `${this.mode} ${name}`);
    this.notesLoadedMs = performance.now();
  }

  private adopt(run: Run): void {
    this.runs = [...this.runs.slice(-1), run];
    this.onRun(latestOf(run).timeMs);
  }
}
