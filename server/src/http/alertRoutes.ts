import { alertDetailSchema, alertsReplySchema, testAlertReplySchema } from '@storm-alert/domain';

import { findAlert, listAlerts } from '../store/alerts.ts';
import type { Api, ApiDeps } from './api.ts';
import { idParams as params, requireDevice, security } from './auth.ts';
import { Refused } from './errors.ts';
import { limitOf } from './limits.ts';

export function alertRoutes(api: Api, { db, alerts, time }: ApiDeps): void {
  api.get(
    '/alerts',
    { schema: { security, response: { 200: alertsReplySchema } } },
    async (request) => {
      const { id } = await requireDevice(db, request);
      return { alerts: await listAlerts(db, id, time.nowMs) };
    },
  );

  api.get(
    '/alerts/:id',
    { schema: { security, params, response: { 200: alertDetailSchema } } },
    async (request) => {
      const { id } = await requireDevice(db, request);
      const alert = await findAlert(db, id, request.params.id, time.nowMs);
      if (!alert)
        throw new Refused(404, { code: 'not_found', message: 'id: this device has no such alert' });
      return alert;
    },
  );

  const countTest = limitOf(api, {
    max: 3,
    what: 'test alerts',
    period: '10 minutes',
    from: 'device',
  });
  api.register(async (scope: Api) => {
    // It takes no body, though some clients name a type all the same.
    scope.addContentTypeParser('application/json', { parseAs: 'string' }, async () => undefined);
    scope.post(
      '/alerts/test',
      { schema: { security, response: { 200: testAlertReplySchema } } },
      async (request, reply) => {
        const device = await requireDevice(db, request);
        await countTest(request, reply);
        return { outcome: await alerts.sendTest(device, time.nowMs) };
      },
    );
  });
}
