import { messageOf } from '../log.ts';
import { pushWarning } from '../push/accounts.ts';
import type { Api, ApiDeps } from './api.ts';
import { radarHealth } from './radarHealth.ts';

/** 503 whenever people would not be warned: no recent radar, a failing store or failing push. */
export function healthRoute(api: Api, deps: ApiDeps): void {
  const { published, alerts, accounts, started } = deps;
  api.get('/health', async (_, reply) => {
    await started;
    const [radar, { storeError: alertsError, ...push }] = await Promise.all([
      radarHealth(deps),
      alerts.health().catch((error) => ({ fault: null, storeError: messageOf(error) })),
    ]);
    const storeError = alertsError ?? published.storeError;
    return reply
      .code(radar.well && storeError === null && push.fault === null ? 200 : 503)
      .header('cache-control', 'no-store')
      .send({
        ...radar.report,
        push: {
          ios: accounts.ios ? 'apns' : 'recording',
          android: accounts.android ? 'fcm' : 'recording',
          warning: pushWarning(accounts),
          ...push,
        },
        storeError,
      });
  });
}
