import { z } from 'zod';

import type { Observation } from '../../radar/field.ts';
import { timeInName } from '../../radar/stamp.ts';
import type { Settings } from '../../settings.ts';
import { jsonIn, type Download } from './download.ts';
import { compactTime, readDownloaded, slotsBackFrom, type RadarSource } from './radarSource.ts';

const latestSchema = z.object({
  lastProducts: z.array(z.object({ time: z.int().min(0).max(1e13) })).min(1),
});
const linkSchema = z.object({ key: z.string(), url: z.url({ protocol: /^https?$/ }) });

/** The Italian national composite of column maxima. */
export function dpcSource(settings: Settings, download: Download): RadarSource {
  const base = settings.STORM_ALERT_DPC_URL;
  const headers = { origin: settings.STORM_ALERT_DPC_ORIGIN };

  async function fetchFrame(name: string, productDate: number): Promise<Observation | null> {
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
    return readDownloaded(name, await download(url));
  }

  return {
    name: 'Radar-DPC',
    async list() {
      const { lastProducts } = jsonIn(
        await download(`${base}/findLastProductByType?type=VMI`, { headers }),
        latestSchema,
      );
      return slotsBackFrom(lastProducts[0]!.time).map((timeMs) => {
        const name = `VMI_${compactTime(timeMs)}.tif`;
        return { name, fetch: () => fetchFrame(name, timeMs) };
      });
    },
  };
}
