import {
  alertDetailSchema,
  alertsReplySchema,
  deviceBodySchema,
  deviceSettingsSchema,
  isInCoverage,
  MAX_PLACES,
  OUTSIDE_COVERAGE,
  placeBodySchema,
  placeSchema,
  pointSchema,
} from '@storm-alert/domain';
import type { FastifyRequest } from 'fastify';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';

import { findAlert, listAlerts } from '../store/alerts.ts';
import { saveDevice } from '../store/devices.ts';
import { currentTargetId, deleteTarget, savePlace, savePosition } from '../store/targets.ts';
import type { Api, ApiDeps } from './api.ts';
import { credentialOf, idSchema, requireDevice, unknownDevice } from './auth.ts';
import { Refused } from './errors.ts';

const DEVICE_REQUESTS_PER_MINUTE = 600;

const params = z.object({ id: idSchema });
const security = [{ device: [] }];

const knownZones = new LRUCache<string, string>({
  max: 1000,
  memoMethod: (timeZone) => new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone,
});

function zoneNamed(timeZone: string): string {
  try {
    return knownZones.memo(timeZone);
  } catch {
    throw new Refused(400, {
      code: 'invalid_field',
      message: 'timeZone: expected an IANA name, such as Europe/Rome',
    });
  }
}

/** The routes that act for one device, proven by its secret. */
export function deviceRoutes(api: Api, { db, time }: ApiDeps): void {
  // Counted by id and secret together, so that nobody can use up another's allowance.
  const allowance = api.createRateLimit({
    max: DEVICE_REQUESTS_PER_MINUTE,
    keyGenerator: (request) => Object.values(credentialOf(request)).join(),
  });
  api.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store');
    const limit = await allowance(request);
    if (limit.isAllowed || !limit.isExceeded) return;
    reply.header('retry-after', limit.ttlInSeconds);
    throw new Refused(429, {
      code: 'rate_limited',
      message: `More than ${DEVICE_REQUESTS_PER_MINUTE} requests a minute from this device`,
    });
  });
  const onRequest = (request: FastifyRequest): Promise<void> => requireDevice(db, request);

  api.post(
    '/devices',
    {
      schema: {
        security,
        body: deviceBodySchema,
        response: { 200: deviceSettingsSchema.extend({ deviceId: z.uuid() }) },
      },
    },
    async (request) => {
      const credential = credentialOf(request);
      const { deviceId = credential.id, clientTime, ...settings } = request.body;
      if (deviceId.toLowerCase() !== credential.id)
        throw new Refused(403, {
          code: 'wrong_device',
          message: 'deviceId: not the one in the Authorization header',
        });
      const saved = await saveDevice(db, {
        ...settings,
        ...credential,
        nightMode: settings.nightMode ? 1 : 0,
        currentPosEnabled: settings.currentPosEnabled ? 1 : 0,
        timeZone: zoneNamed(settings.timeZone),
        clockOffsetMs: Date.parse(clientTime) - time.wallMs,
        heardMs: time.wallMs,
      });
      if (!saved) throw unknownDevice();
      return { ...settings, deviceId: credential.id };
    },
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
    await deleteTarget(db, credentialOf(request).id, request.params.id);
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
      await savePosition(db, id, request.body, time);
      return reply.code(204).send();
    },
  );

  api.get(
    '/alerts',
    { onRequest, schema: { security, response: { 200: alertsReplySchema } } },
    async (request) => ({
      alerts: await listAlerts(db, credentialOf(request).id, time.nowMs),
    }),
  );

  api.get(
    '/alerts/:id',
    { onRequest, schema: { security, params, response: { 200: alertDetailSchema } } },
    async (request) => {
      const alert = await findAlert(db, credentialOf(request).id, request.params.id, time.nowMs);
      if (!alert)
        throw new Refused(404, { code: 'not_found', message: 'id: this device has no such alert' });
      return alert;
    },
  );
}
