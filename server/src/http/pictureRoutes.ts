import type { FramesReply, RadarFrame } from '@storm-alert/domain';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';

import { callableThread } from '../entries.ts';
import type { FrameRecord, Run } from '../runs/run.ts';
import { MOST_TILES_WAITING, paintCache, TooManyTiles, type Painter } from '../tiles/paintCache.ts';
import { TILE_ZOOMS } from '../tiles/renderTile.ts';
import type { Api, ApiDeps } from './api.ts';
import { Refused } from './errors.ts';
import { sendGzipped } from './gzipped.ts';

const IMMUTABLE = 'public, max-age=7200, immutable';
/** Without a limit V8 lets garbage pile up in proportion to the machine's memory. */
const HEAP = { maxYoungGenerationSizeMb: 8, maxOldGenerationSizeMb: 256 };

const DRAWN_FILES = {
  'observed.png': { part: 'rain', kind: 'observed' },
  'forecast.png': { part: 'rain', kind: 'forecast' },
  'contours.json': { part: 'contours' },
  'zones.json': { part: 'zones' },
} as const;

const wholeNumber = z.coerce.number().int().min(0);
const tileSchema = z.object({ key: z.string(), z: wholeNumber, x: wholeNumber, y: wholeNumber });
const smoothSchema = z.object({
  key: z.string(),
  file: z.enum(['observed.png', 'forecast.png', 'contours.json']),
});
const chanceSchema = z.object({ key: z.string(), file: z.enum(['planes.bin', 'zones.json']) });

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

export function chanceUrlsOf(key: string): Pick<FramesReply, 'chanceUrl' | 'zonesUrl'> {
  return { chanceUrl: `/chance/${key}/planes.bin`, zonesUrl: `/chance/${key}/zones.json` };
}

function send(reply: FastifyReply, file: string, bytes: Uint8Array): unknown {
  reply.header('cache-control', IMMUTABLE);
  if (file.endsWith('.png')) return reply.type('image/png').send(bytes);
  return sendGzipped(reply, bytes, file.endsWith('.bin') ? 'application/octet-stream' : undefined);
}

/** A frame's pictures and its chance. Each is named by what it is made from, so it never changes. */
export function pictureRoutes(api: Api, { published }: ApiDeps): void {
  const thread = callableThread<Painter>('tiles/paintMain.ts', { resourceLimits: HEAP });
  const draw = paintCache(async (key, subject) => thread.paint(await published.part(key), subject));
  api.addHook('onClose', () => thread.terminate());

  async function mustBeListed(isIn: (run: Run) => boolean): Promise<void> {
    if (!(await published.find((run) => isIn(run) || undefined)))
      throw notFound('This frame is no longer listed');
  }
  const mustBeField = (key: string): Promise<void> =>
    mustBeListed((run) => [...run.observed, ...run.forecast].some(({ field }) => field === key));

  api.get('/radar/:key/:file', { schema: { params: smoothSchema } }, async ({ params }, reply) => {
    await mustBeField(params.key);
    return send(reply, params.file, await draw(params.key, DRAWN_FILES[params.file]));
  });

  api.get('/chance/:key/:file', { schema: { params: chanceSchema } }, async ({ params }, reply) => {
    const { key, file } = params;
    await mustBeListed(({ chance }) => chance === key);
    const bytes = file === 'planes.bin' ? published.part(key) : draw(key, DRAWN_FILES[file]);
    return send(reply, file, await bytes);
  });

  api.get(
    '/tiles/:key/:z/:x/:y.png',
    { schema: { params: tileSchema } },
    async ({ params: { key, ...address } }, reply) => {
      const { z: zoom, x, y } = address;
      if (zoom < TILE_ZOOMS.least || zoom > TILE_ZOOMS.most)
        throw notFound(`z: tiles are served at zooms ${TILE_ZOOMS.least} to ${TILE_ZOOMS.most}`);
      if (Math.max(x, y) >= 2 ** zoom) throw notFound('x, y: no such tile at this zoom');
      await mustBeField(key);
      try {
        return send(reply, '.png', await draw(key, { part: 'tile', address }));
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
