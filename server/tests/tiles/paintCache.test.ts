import { deflateSync } from 'node:zlib';

import { expect, it, onTestFinished } from 'vitest';

import { GRID } from '../../src/radar/grid.ts';
import { PaintCache, MOST_TILES_WAITING, TooManyTiles } from '../../src/tiles/paintCache.ts';
import { PaintThread } from '../../src/tiles/thread.ts';

const TILE = { part: 'tile', address: { z: 6, x: 33, y: 23 } };
const CONTOURS = { part: 'contours' };

it('refuses tiles past its queue, serves the app meanwhile, and draws each thing once', async () => {
  const painted = [];
  let release;
  const stuck = new Promise((resolve) => (release = resolve));
  const cache = new PaintCache(async (field, { part }) => {
    painted.push(field);
    if (part === 'tile') await stuck;
    return Buffer.from(field);
  });
  const flood = Promise.allSettled(
    Array.from({ length: 300 }, (_, index) => cache.get(`field ${index}`, TILE)),
  );
  await Promise.all([cache.get('app', CONTOURS), cache.get('app', CONTOURS)]);
  expect(painted).toEqual(['field 0', 'app']);

  release();
  const refused = (await flood).filter(({ reason }) => reason instanceof TooManyTiles);
  expect(refused).toHaveLength(300 - MOST_TILES_WAITING);
  expect(`${await cache.get('field 299', TILE)}`).toBe('field 299');
  await cache.get('field 0', TILE);
  expect(painted).toHaveLength(MOST_TILES_WAITING + 2);
});

it('reports a fault on the painting thread, and paints again after it', async () => {
  const thread = new PaintThread();
  onTestFinished(() => thread.stop());
  await expect(thread.paint(Buffer.from('not deflated'), CONTOURS)).rejects.toThrow('header');
  expect(await thread.paint(deflateSync(new Uint8Array(GRID.size)), TILE)).not.toHaveLength(0);
});
