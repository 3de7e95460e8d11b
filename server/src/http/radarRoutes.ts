import { hash } from 'node:crypto';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';

import {
  cellsReplySchema,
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
import type { Api, ApiDeps } from './api.ts';
import { sendGzipped } from './gzipped.ts';
import { chanceUrlsOf, notFound, pictureRoutes, pictureUrlsOf } from './pictureRoutes.ts';

const RETRY_MS = 30_000;
/** The frames of two runs. */
const CELLS_KEPT = 50;
const BRIEFLY = 'public, max-age=0, s-maxage=5';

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

function listed(kind: RadarFrame['kind'], records: FrameRecord[] = []): RadarFrame[] {
  return records.map((record) => ({
    time: toIso(record.timeMs),
    kind,
    ...pictureUrlsOf(record, kind),
    bounds: GRID_BOUNDS,
    ...(record.cells && { cellsUrl: `/cells?time=${toIso(record.timeMs)}&v=${record.cells}` }),
  }));
}

/** The public routes. They are the same for everyone, so a CDN may answer them. */
export function radarRoutes(api: Api, deps: ApiDeps): void {
  const { published, choice, time, started } = deps;
  const gzippedCells = new LRUCache<string, Buffer, () => Promise<Uint8Array | string>>({
    max: CELLS_KEPT,
    ignoreFetchAbort: true,
    fetchMethod: async (_key, _stale, { context: json }) => promisify(gzip)(await json()),
  });

  api.addHook('onRequest', () => started);
  pictureRoutes(api, deps);

  api.get(
    '/frames',
    { schema: { response: { 200: framesReplySchema, 304: z.undefined() } } },
    async (request, reply) => {
      const run = await published.current();
      const { nowMs } = time;
      const frames = [...listed('observed', run?.observed), ...listed('forecast', run?.forecast)];
      // The minute is in the tag, so that a 304 never leaves a phone with an old clock.
      const etag = `W/"${hash('sha1', JSON.stringify([frames, run?.chance])).slice(0, 16)}-${Math.floor(nowMs / MINUTE_MS)}"`;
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
        ...(run?.chance && chanceUrlsOf(run.chance)),
      };
    },
  );

  api.get(
    '/cells',
    {
      schema: {
        querystring: z.object({
          time: timeSchema.optional(),
          v: z.string().optional().describe('As in the frame’s cellsUrl'),
        }),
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
        : query.time && query.v === frame.cells
          ? 'public, max-age=0, s-maxage=3600'
          : BRIEFLY;
      const minutes = (timeMs - latest.timeMs) / MINUTE_MS;
      const moved = async (): Promise<string> =>
        JSON.stringify({
          cells: (await published.latestCells(run)).map((cell) => moveCell(cell, minutes)),
        });
      const { cells } = frame;
      const gzipped = await gzippedCells.forceFetch(cells ?? `${latest.cells} ${minutes}`, {
        context: cells ? () => published.part(cells) : moved,
      });
      return sendGzipped(reply.header('cache-control', lifetime), gzipped) as never;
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
