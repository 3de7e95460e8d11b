import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';

import type { Subject } from './paint.ts';
import { touchesGrid } from './renderTile.ts';

/** Enough for a screen of tiles in each of a few frames, and drawn within about a second. */
export const MOST_TILES_WAITING = 100;
const CACHE_BYTES = { tiles: 16 * 2 ** 20, smooth: 6 * 2 ** 20 };

export class TooManyTiles extends Error {}

interface Order {
  /** The key of the part to draw from. */
  source: string;
  subject: Subject;
}

type QueuedCache = LRUCache<string, Uint8Array, Order>;

/**
 * What is drawn on demand from stored parts, each thing once. The app's pictures and other clients'
 * tiles have a queue and a cache each, so a flood of tiles neither delays nor evicts the app's.
 */
export class PaintCache {
  private readonly tiles: QueuedCache;
  private readonly smooth: QueuedCache;

  constructor(paint: (source: string, subject: Subject) => Promise<Uint8Array>) {
    const queuedCache = (maxSize: number, mostWaiting: number): QueuedCache => {
      const inTurn = pLimit(1);
      return new LRUCache({
        maxSize,
        sizeCalculation: (bytes) => bytes.length,
        ignoreFetchAbort: true,
        async fetchMethod(_key, _stale, { context: { source, subject } }) {
          if (inTurn.activeCount + inTurn.pendingCount >= mostWaiting) throw new TooManyTiles();
          return inTurn(paint, source, subject);
        },
      });
    };
    this.tiles = queuedCache(CACHE_BYTES.tiles, MOST_TILES_WAITING);
    // Bounded by the frames that are listed: two runs, and two parts to a frame.
    this.smooth = queuedCache(CACHE_BYTES.smooth, Infinity);
  }

  get(source: string, subject: Subject): Promise<Uint8Array> {
    const [key, options] = [source + JSON.stringify(subject), { context: { source, subject } }];
    return subject.part === 'tile'
      ? this.tiles.forceFetch(touchesGrid(subject.address) ? key : 'all grey', options)
      : this.smooth.forceFetch(key, options);
  }
}
