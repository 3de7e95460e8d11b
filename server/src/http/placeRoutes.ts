import {
  isInCoverage,
  MAX_PLACES,
  OUTSIDE_COVERAGE,
  placeBodySchema,
  placeSchema,
  placesReplySchema,
  pointSchema,
} from '@storm-alert/domain';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';

import { deleteTarget } from '../store/erase.ts';
import {
  currentTargetId,
  deletePlace,
  listPlaces,
  savePlace,
  savePosition,
} from '../store/targets.ts';
import type { Api, ApiDeps } from './api.ts';
import { credentialOf, idParams as params, requireDevice, security } from './auth.ts';
import { Refused } from './errors.ts';

/** What a device is alerted for: its places and its position. */
export function placeRoutes(api: Api, { db, time }: ApiDeps): void {
  const onRequest = (request: FastifyRequest): Promise<unknown> => requireDevice(db, request);

  api.get(
    '/places',
    { onRequest, schema: { security, response: { 200: placesReplySchema } } },
    async (request) => ({ places: await listPlaces(db, credentialOf(request).id) }),
  );

  api.put(
    '/places/:id',
    {
      onRequest,
      schema: {
        security,
        params,
        body: placeBodySchema,
        response: { 200: placeSchema.extend({ deviceId: z.uuid() }) },
      },
    },
    async (request) => {
      if (!isInCoverage(request.body)) throw new Refused(422, OUTSIDE_COVERAGE);
      const place = { ...request.body, id: request.params.id, deviceId: credentialOf(request).id };
      const result = await savePlace(db, place, time.wallMs);
      if (result === 'full')
        throw new Refused(422, {
          code: 'too_many_places',
          message: `A device can have ${MAX_PLACES} places at most`,
        });
      if (result === 'taken')
        throw new Refused(409, { code: 'id_taken', message: 'id: belongs to another device' });
      return { ...place, syncState: 'synced' as const };
    },
  );

  api.delete('/places/:id', { onRequest, schema: { security, params } }, async (request, reply) => {
    await deletePlace(db, credentialOf(request).id, request.params.id, time.wallMs);
    return reply.code(204).send();
  });

  api.post(
    '/position',
    { onRequest, schema: { security, body: pointSchema } },
    async (request, reply) => {
      const { id } = credentialOf(request);
      if (!isInCoverage(request.body)) {
        // Alerts must not go on following a position that the phone has left.
        await deleteTarget(db, id, currentTargetId(id));
        throw new Refused(422, OUTSIDE_COVERAGE);
      }
      await savePosition(db, id, request.body, time.wallMs);
      return reply.code(204).send();
    },
  );
}
