import { deviceBodySchema, deviceSettingsSchema } from '@storm-alert/domain';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';

import { deleteDevice, saveDevice } from '../store/devices.ts';
import type { Api, ApiDeps } from './api.ts';
import { credentialOf, deviceOf, security, unknownDevice } from './auth.ts';
import { Refused } from './errors.ts';
import { limitOf } from './limits.ts';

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

export function deviceRoutes(api: Api, { db, settings: limits, time }: ApiDeps): void {
  const countNewDevice = limitOf(api, {
    max: limits.STORM_ALERT_NEW_DEVICES_PER_HOUR,
    what: 'new devices',
    period: '1 hour',
    from: 'address',
  });

  api.post(
    '/devices',
    {
      schema: {
        security,
        body: deviceBodySchema,
        response: { 200: deviceSettingsSchema.extend({ deviceId: z.uuid() }) },
      },
    },
    async (request, reply) => {
      const credential = credentialOf(request);
      const { deviceId = credential.id, clientTime, ...settings } = request.body;
      if (deviceId.toLowerCase() !== credential.id)
        throw new Refused(403, {
          code: 'wrong_device',
          message: 'deviceId: not the one in the Authorization header',
        });
      const timeZone = zoneNamed(settings.timeZone);
      if (!(await deviceOf(db, request))) await countNewDevice(request, reply);
      const saved = await saveDevice(db, {
        ...settings,
        ...credential,
        nightMode: settings.nightMode ? 1 : 0,
        currentPosEnabled: settings.currentPosEnabled ? 1 : 0,
        timeZone,
        clockOffsetMs: Date.parse(clientTime) - time.wallMs,
        heardMs: time.wallMs,
      });
      if (!saved) throw unknownDevice();
      return { ...settings, deviceId: credential.id };
    },
  );

  // Safe to repeat, so that a phone whose reply was lost can ask again.
  api.delete('/devices', { schema: { security } }, async (request, reply) => {
    const device = await deviceOf(db, request);
    if (device) await deleteDevice(db, device.id);
    return reply.code(204).send();
  });
}
