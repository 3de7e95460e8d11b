import { pushWarning } from '../push/createSenders.ts';
import type { Api, ApiDeps } from './api.ts';
import { radarHealth } from './radarHealth.ts';

/** 503 whenever people would not be warned: no recent radar, or a store that takes no alerts. */
export function healthRoute(api: Api, deps: ApiDeps): void {
  const { published, alerts, senders, started } = deps;
  api.get('/health', async (_, reply) => {
    await started;
    const radar = await radarHealth(deps);
    const storeError = alerts.error ?? published.storeError;
    return reply
      .code(radar.well && storeError === null ? 200 : 503)
      .header('cache-control', 'no-store')
      .send({
        ...radar.report,
        push: {
          ios: senders.ios.name,
          android: senders.android.name,
          warning: pushWarning(senders),
        },
        storeError,
      });
  });
}
