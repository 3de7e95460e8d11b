import { slotOf } from '@storm-alert/domain';
import { z } from 'zod';

import { timeInName } from '../../radar/stamp.ts';
import type { Settings } from '../../settings.ts';
import { jsonIn, type Download } from './download.ts';
import { compactTime, slotsBackFrom, type RadarSource } from './radarSource.ts';

const latestSchema = z.object({
  lastProducts: z.array(z.object({ time: z.int().min(0).max(1e13) })).min(1),
});
const linkSchema = z.object({ key: z.string(), url: z.url({ protocol: /^https?$/ }) });

/** The Italian national composite of column maxima. */
export function dpcSource(settings: Settings, download: Download): RadarSource {
  const base = settings.STORM_ALERT_DPC_URL;
  const headers = { origin: settings.STORM_ALERT_DPC_ORIGIN };

  async function fetchFrame(productDate: number): Promise<Buffer | null> {
    const reply = await download(`${base}/downloadProduct`, {
      method: 'POST',
      headers: { ...headers, 'content-type': 'application/json' },
      body: JSON.stringify({ productType: 'VMI', productDate }),
      // This service answers 500 for a frame that it does not have.
      absent: [500],
    });
    if (!reply) return null;
    const { key, url } = jsonIn(reply, linkSchema);
    if (timeInName(key) !== productDate)
      throw new Error(`the service offered another frame, ${JSON.stringify(key.slice(0, 60))}`);
    return download(url);
  }

  return {
    name: 'Radar-DPC',
    service: 'Radar-DPC',
    async list(nowMs) {
      const { lastProducts } = jsonIn(
        await download(`${base}/findLastProductByType?type=VMI`, { headers }),
        latestSchema,
      );
      const latestMs = slotOf(lastProducts[0]!.time);
      // A latest frame that is dated ahead must not hide the real ones.
      const slots = new Set([latestMs, ...slotsBackFrom(Math.min(latestMs, slotOf(nowMs)))]);
      return [...slots].map((slotMs) => ({
        name: `VMI_${compactTime(slotMs)}.tif`,
        slotMs,
        fetch: () => fetchFrame(slotMs),
      }));
    },
  };
}
