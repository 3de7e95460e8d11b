import { LRUCache } from 'lru-cache';

import { encodeDbz, UNOBSERVED, type Field } from '../radar/field.ts';
import { GRID, pixelKm } from '../radar/grid.ts';

const BLOCK_PX = 4;
const ACROSS = Math.ceil(GRID.width / BLOCK_PX);
const DOWN = Math.ceil(GRID.height / BLOCK_PX);
const [RAIN_CODE, HEAVY_CODE, STRONG_CODE] = [encodeDbz(20), encodeDbz(30), encodeDbz(45)];
const WINDOW_SIGMAS = 2.5;

/** For each block of pixels: how many are observed, and how many have 20, 30 and 45 dBZ. */
export type Cover = Record<'seen' | 'rain' | 'heavy' | 'strong', Uint8Array>;

const covers = new LRUCache<Field, Cover>({ max: 6 });

export function coverOf(field: Field): Cover {
  const known = covers.get(field);
  if (known) return known;
  const blocks = (): Uint8Array => new Uint8Array(ACROSS * DOWN);
  const [seen, rain, heavy, strong] = [blocks(), blocks(), blocks(), blocks()];
  for (let row = 0, i = 0; row < GRID.height; row++) {
    const first = Math.floor(row / BLOCK_PX) * ACROSS;
    for (let col = 0; col < GRID.width; col++, i++) {
      const code = field[i]!;
      if (code === UNOBSERVED) continue;
      const block = first + ((col / BLOCK_PX) | 0);
      seen[block]!++;
      if (code >= RAIN_CODE) rain[block]!++;
      if (code >= HEAVY_CODE) heavy[block]!++;
      if (code >= STRONG_CODE) strong[block]!++;
    }
  }
  const cover = { seen, rain, heavy, strong };
  covers.set(field, cover);
  return cover;
}

export interface Window {
  col: number;
  row: number;
  sigmaKm: number;
}

function weightsAlong(
  centrePx: number,
  sigmaPx: number,
  blocks: number,
): { first: number; weights: number[] } {
  const first = Math.max(0, Math.floor((centrePx - WINDOW_SIGMAS * sigmaPx) / BLOCK_PX));
  const last = Math.min(blocks - 1, Math.floor((centrePx + WINDOW_SIGMAS * sigmaPx) / BLOCK_PX));
  const weights = [];
  for (let block = first; block <= last; block++)
    weights.push(Math.exp(-0.5 * (((block + 0.5) * BLOCK_PX - centrePx) / sigmaPx) ** 2));
  return { first, weights };
}

/**
 * The share of the observed ground under a Gaussian window that has this kind of echo, and where the
 * middle of that echo lies from the window's centre. A trace of echo has no middle, and gives about 0.
 */
export function measure(
  cover: Cover,
  kind: 'rain' | 'heavy' | 'strong',
  { col, row, sigmaKm }: Window,
): { share: number; eastKm: number; northKm: number } {
  const km = pixelKm(row);
  const along = weightsAlong(col, sigmaKm / km, ACROSS);
  const down = weightsAlong(row, sigmaKm / km, DOWN);
  const [{ seen }, counts] = [cover, cover[kind]];
  let [ground, echo, x, y] = [1, 0, 0, 0];
  for (let j = 0; j < down.weights.length; j++) {
    const start = (down.first + j) * ACROSS + along.first;
    for (let i = 0; i < along.weights.length; i++) {
      const weight = down.weights[j]! * along.weights[i]!;
      const found = weight * counts[start + i]!;
      ground += weight * seen[start + i]!;
      echo += found;
      x += found * ((along.first + i + 0.5) * BLOCK_PX - col);
      y += found * ((down.first + j + 0.5) * BLOCK_PX - row);
    }
  }
  const trace = 0.005 * ground;
  return {
    share: echo / ground,
    eastKm: (km * x) / (echo + trace),
    northKm: (-km * y) / (echo + trace),
  };
}
