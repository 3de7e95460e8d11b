import { deflateSync } from 'node:zlib';

import { expect, it, onTestFinished } from 'vitest';

import { callableThread } from '../../src/entries.ts';
import { GRID } from '../../src/radar/grid.ts';
import { MOST_TILES_WAITING, paintCache, TooManyTiles } from '../../src/tiles/paintCache.ts';

const TILE = { part: 'tile', address: { z: 6, x: 33, y: 23 } };
const CONTOURS = { part: 'contours' };

it('refuses tiles past its queue, serves the app meanwhile, and draws each thing once', async () => {
  const painted = [];
  let release;
  const stuck = new Promise((resolve) => (release = resolve));
  const draw = paintCache(async (field, { part }) => {
    painted.push(field);
    if (part === 'tile') await stuck;
    return Buffer.from(field);
  });
  const flood = Promise.allSettled(
    Array.from({ length: 300 }, (_, index) => draw(`field ${index}`, TILE)),
  );
  await Promise.all([draw('app', CONTOURS), draw('app', CONTOURS)]);
  expect(painted).toEqual(['field 0', 'app']);

  release();
  const refused = (await flood).filter(({ reason }) => reason instanceof TooManyTiles);
  expect(refused).toHaveLength(300 - MOST_TILES_WAITING);
  expect(`${await draw('field 299', TILE)}`).toBe('field 299');
  await draw('field 0', TILE);
  expect(painted).toHaveLength(MOST_TILES_WAITING + 2);
});

it('reports a fault on the painting thread, and paints again after it', async () => {
  const thread = callableThread('tiles/paintMain.ts', {});
  onTestFinished(() => thread.terminate());
  await expect(thread.paint(Buffer.from('not deflated'), CONTOURS)).rejects.toThrow('header');
  expect(await thread.paint(deflateSync(new Uint8Array(GRID.size)), TILE)).not.toHaveLength(0);
});
