import type { RadarFrame } from '@storm-alert/domain';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';

import type { FrameRecord } from '../runs/run.ts';
import { PaintCache, MOST_TILES_WAITING, TooManyTiles } from '../tiles/paintCache.ts';
import type { Subject } from '../tiles/paint.ts';
import { TILE_ZOOMS } from '../tiles/renderTile.ts';
import { PaintThread } from '../tiles/thread.ts';
import type { Api, ApiDeps } from './api.ts';
import { Refused } from './errors.ts';
import { sendGzippedJson } from './gzipped.ts';

const IMMUTABLE = 'public, max-age=7200, immutable';

const SMOOTH_FILES = {
  'observed.png': { part: 'rain', kind: 'observed' },
  'forecast.png': { part: 'rain', kind: 'forecast' },
  'contours.json': { part: 'contours' },
} satisfies Record<string, Subject>;

const wholeNumber = z.coerce.number().int().min(0);
const tileSchema = z.object({ field: z.string(), z: wholeNumber, x: wholeNumber, y: wholeNumber });
const smoothSchema = z.object({
  field: z.string(),
  file: z.enum(Object.keys(SMOOTH_FILES) as (keyof typeof SMOOTH_FILES)[]),
});

export const notFound = (message: string): Refused =>
  new Refused(404, { code: 'not_found', message });

export function pictureUrlsOf(
  { field }: FrameRecord,
  kind: RadarFrame['kind'],
): Pick<RadarFrame, 'tileUrlTemplate' | 'smooth'> {
  return {
    tileUrlTemplate: `/tiles/${field}/{z}/{x}/{y}.png`,
    smooth: {
      rainUrl: `/radar/${field}/${kind}.png`,
      contoursUrl: `/radar/${field}/contours.json`,
    },
  };
}

function sendPng(reply: FastifyReply, png: Uint8Array): FastifyReply {
  return reply.type('image/png').header('cache-control', IMMUTABLE).send(png);
}

/** A frame's pictures. Each is named by what it is drawn from, so it never changes. */
export function pictureRoutes(api: Api, { published }: ApiDeps): void {
  const thread = new PaintThread();
  const cache = new PaintCache(async (field, subject) =>
    thread.paint(await published.part(field), subject),
  );
  api.addHook('onClose', () => thread.stop());

  async function listedFrame(key: string): Promise<FrameRecord> {
    const frame = await published.frameWith('field', key);
    if (!frame) throw notFound('This frame is no longer listed');
    return frame;
  }

  api.get(
    '/radar/:field/:file',
    { schema: { params: smoothSchema } },
    async ({ params }, reply) => {
      const { field } = await listedFrame(params.field);
      const subject = SMOOTH_FILES[params.file];
      const bytes = await cache.get(field, subject);
      return subject.part === 'rain'
        ? sendPng(reply, bytes)
        : sendGzippedJson(reply.header('cache-control', IMMUTABLE), bytes);
    },
  );

  api.get(
    '/tiles/:field/:z/:x/:y.png',
    { schema: { params: tileSchema } },
    async ({ params: { field, ...address } }, reply) => {
      const { z: zoom, x, y } = address;
      if (zoom < TILE_ZOOMS.least || zoom > TILE_ZOOMS.most)
        throw notFound(`z: tiles are served at zooms ${TILE_ZOOMS.least} to ${TILE_ZOOMS.most}`);
      if (Math.max(x, y) >= 2 ** zoom) throw notFound('x, y: no such tile at this zoom');
      await listedFrame(field);
      try {
        return sendPng(reply, await cache.get(field, { part: 'tile', address }));
      } catch (error) {
        if (!(error instanceof TooManyTiles)) throw error;
        reply.header('retry-after', 1);
        throw new Refused(503, {
          code: 'busy',
          message: `More than ${MOST_TILES_WAITING} tiles are waiting to be drawn`,
        });
      }
    },
  );
}
