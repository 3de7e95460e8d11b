import type { RadarFrame } from '@storm-alert/domain';
import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';

import { touchesGrid, type TileAddress } from './renderTile.ts';

export type PaintJob =
  | { part: 'tile'; address: TileAddress }
  | { part: 'rain'; kind: RadarFrame['kind'] }
  | { part: 'contours' | 'zones' };

export interface Painter {
  /** A PNG or gzipped JSON, from a stored part: the chance's planes for zones, or else a field. */
  paint(stored: Uint8Array, subject: PaintJob): Promise<Uint8Array>;
}

/** Enough for a screen of tiles in each of a few frames, and drawn within about a second. */
export const MOST_TILES_WAITING = 100;
const CACHE_BYTES = { tiles: 16 * 2 ** 20, smooth: 6 * 2 ** 20 };

export class TooManyTiles extends Error {}

type Draw = (partKey: string, subject: PaintJob) => Promise<Uint8Array>;

function queuedAndCached(draw: Draw, maxSize: number, mostWaiting: number): Draw {
  const inTurn = pLimit(1);
  const cache = new LRUCache<string, Uint8Array, Parameters<Draw>>({
    maxSize,
    sizeCalculation: (bytes) => bytes.length,
    ignoreFetchAbort: true,
    async fetchMethod(_key, _stale, { context }) {
      if (inTurn.activeCount + inTurn.pendingCount >= mostWaiting) throw new TooManyTiles();
      return inTurn(draw, ...context);
    },
  });
  return (partKey, subject) => {
    const isGrey = subject.part === 'tile' && !touchesGrid(subject.address);
    const key = isGrey ? 'all grey' : partKey + JSON.stringify(subject);
    return cache.forceFetch(key, { context: [partKey, subject] });
  };
}

/**
 * Draws each thing once. The app's pictures and other clients' tiles have a queue and a cache each,
 * so a flood of tiles neither delays nor evicts the app's.
 */
export function paintCache(draw: Draw): Draw {
  const tiles = queuedAndCached(draw, CACHE_BYTES.tiles, MOST_TILES_WAITING);
  // Its queue is bounded by the frames that are listed.
  const smooth = queuedAndCached(draw, CACHE_BYTES.smooth, Infinity);
  return (partKey, subject) => (subject.part === 'tile' ? tiles : smooth)(partKey, subject);
}
