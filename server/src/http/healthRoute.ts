import { pushWarning } from '../push/createSenders.ts';
import type { Api, ApiDeps } from './api.ts';
import { radarHealth } from './radarHealth.ts';

/** 503 whenever people would not be warned: no recent radar, a failing store or failing push. */
export function healthRoute(api: Api, deps: ApiDeps): void {
  const { published, alerts, senders, started } = deps;
  api.get('/health', async (_, reply) => {
    await started;
    const radar = await radarHealth(deps);
    const push = await alerts.health();
    const storeError = alerts.storeError ?? published.storeError;
    return reply
      .code(radar.well && storeError === null && push.fault === null ? 200 : 503)
      .header('cache-control', 'no-store')
      .send({
        ...radar.report,
        push: {
          ios: senders.ios.name,
          android: senders.android.name,
          warning: pushWarning(senders),
          ...push,
        },
        storeError,
      });
  });
}
