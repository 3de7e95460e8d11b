import { hash } from 'node:crypto';
import { promisify } from 'node:util';
import { inflate } from 'node:zlib';

import {
  cellsReplySchema,
  FRAME_TILE,
  framesReplySchema,
  isReadingCurrent,
  MINUTE_MS,
  moveCell,
  stationsReplySchema,
  toIso,
  type RadarFrame,
} from '@storm-alert/domain';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';

import { creditsOf, nextFrameAfterMs } from '../feeds/about.ts';
import { GRID_BOUNDS } from '../radar/grid.ts';
import { latestOf, type FrameRecord } from '../runs/run.ts';
import { renderTile, TILE_ZOOMS, touchesGrid, type TileAddress } from '../tiles/renderTile.ts';
import type { Api, ApiDeps } from './api.ts';
import { Refused } from './errors.ts';

const RETRY_MS = 30_000;
const BRIEFLY = 'public, max-age=0, s-maxage=5';

const wholeNumber = z.coerce.number().int().min(0);
const tileSchema = z.object({ tile: z.string(), z: wholeNumber, x: wholeNumber, y: wholeNumber });
// A "+" that is typed into an address arrives as a space.
const timeSchema = z
  .string()
  .transform((time) => time.replace(' ', '+'))
  .pipe(
    z.union(
      [z.iso.datetime({ offset: true }), z.iso.datetime({ offset: true, precision: -1 })],
      'expected an ISO time, such as 2026-07-11T14:00:00Z',
    ),
  );

const notFound = (message: string): Refused => new Refused(404, { code: 'not_found', message });

function listed(kind: RadarFrame['kind'], records: FrameRecord[] = []): RadarFrame[] {
  return records.map(({ timeMs, tile }) => ({
    time: toIso(timeMs),
    kind,
    tileUrlTemplate: `/tiles/${tile}/{z}/{x}/{y}.png`,
    bounds: GRID_BOUNDS,
  }));
}

/** The public routes. They are the same for everyone, so a CDN may answer them. */
export function radarRoutes(api: Api, { published, choice, time, started }: ApiDeps): void {
  const otherTiles = new LRUCache<string, Buffer, TileAddress & { field: string }>({
    maxSize: 16 * 2 ** 20,
    sizeCalculation: (png) => png.length,
    fetchMethod: async (_key, _stale, { context }) =>
      renderTile(await promisify(inflate)(await published.part(context.field)), context),
  });
  const forecastCells = new LRUCache<string, string>({ max: 24 });

  api.addHook('onRequest', () => started);

  api.get(
    '/frames',
    { schema: { response: { 200: framesReplySchema, 304: z.undefined() } } },
    async (request, reply) => {
      const run = await published.current();
      const { nowMs } = time;
      const frames = [...listed('observed', run?.observed), ...listed('forecast', run?.forecast)];
      // The minute is in the tag, so that a 304 never leaves a phone with an old clock.
      const etag = `W/"${hash('sha1', JSON.stringify(frames)).slice(0, 16)}-${Math.floor(nowMs / MINUTE_MS)}"`;
      reply.headers({ etag, 'cache-control': BRIEFLY });
      if (request.headers['if-none-match']?.includes(etag)) return reply.code(304).send();
      return {
        serverTime: toIso(nowMs),
        nextExpectedAt: toIso(
          run ? latestOf(run).timeMs + nextFrameAfterMs(choice) : nowMs + RETRY_MS,
        ),
        mode: choice.mode,
        credits: creditsOf(choice),
        frames,
        unobserved: run?.unobserved ?? [],
      };
    },
  );

  api.get(
    '/cells',
    {
      schema: {
        querystring: z.object({ time: timeSchema.optional() }),
        response: { 200: cellsReplySchema },
      },
    },
    async ({ query }, reply) => {
      const run = await published.current();
      if (!run) throw notFound('There is no radar yet');
      const latest = latestOf(run);
      const timeMs = query.time ? Date.parse(query.time) : latest.timeMs;
      const frame = [...run.observed, ...run.forecast].find((record) => record.timeMs === timeMs);
      if (!frame) throw notFound('time: not the time of a listed frame');

      // A forecast's time will be an observation's soon, and no cache may pass one off as the other.
      const lifetime = !frame.cells
        ? 'no-store'
        : query.time
          ? 'public, max-age=0, s-maxage=3600'
          : BRIEFLY;
      reply.type('application/json').header('cache-control', lifetime);
      if (frame.cells) return reply.send((await published.part(frame.cells)) as never);
      const key = `${latest.cells} ${timeMs}`;
      if (!forecastCells.has(key)) {
        const cells = (await published.latestCells(run)).map((cell) =>
          moveCell(cell, (timeMs - latest.timeMs) / MINUTE_MS),
        );
        forecastCells.set(key, JSON.stringify({ cells }));
      }
      return reply.send(forecastCells.get(key) as never);
    },
  );

  api.get(
    '/tiles/:tile/:z/:x/:y.png',
    { schema: { params: tileSchema } },
    async ({ params }, reply) => {
      const { tile, z: zoom, x, y } = params;
      if (zoom < TILE_ZOOMS.least || zoom > TILE_ZOOMS.most)
        throw notFound(`z: tiles are served at zooms ${TILE_ZOOMS.least} to ${TILE_ZOOMS.most}`);
      if (Math.max(x, y) >= 2 ** zoom) throw notFound('x, y: no such tile at this zoom');
      const frame = await published.frameWithTile(tile);
      if (!frame) throw notFound('This frame is no longer listed');
      const png =
        zoom === FRAME_TILE.z && x === FRAME_TILE.x && y === FRAME_TILE.y
          ? published.part(tile)
          : otherTiles.forceFetch(touchesGrid(params) ? `${tile}/${zoom}/${x}/${y}` : 'beyond', {
              context: { ...params, field: frame.field },
            });
      return reply
        .type('image/png')
        .header('cache-control', 'public, max-age=7200, immutable')
        .send(await png);
    },
  );

  api.get('/stations', { schema: { response: { 200: stationsReplySchema } } }, async (_, reply) => {
    const stations = (await published.noted('stations')) ?? [];
    reply.header('cache-control', 'public, max-age=0, s-maxage=60');
    return {
      stations: stations.filter(({ observedAt }) =>
        isReadingCurrent(Date.parse(observedAt), time.nowMs),
      ),
    };
  });
}
