import { SLOT_MS, slotOf } from '@storm-alert/domain';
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

  const askFor = (productDate: number): Promise<Buffer | null> =>
    download(`${base}/downloadProduct`, {
      method: 'POST',
      headers: { ...headers, 'content-type': 'application/json' },
      body: JSON.stringify({ productType: 'VMI', productDate }),
      // This service answers 500 for a frame that it does not have.
      absent: [500],
    });

  /** If the latest is dated ahead, it is a stray that must not hide the rest, or our clock is behind. */
  async function slotsFor(latestMs: number, nowMs: number): Promise<number[]> {
    if (latestMs <= nowMs) return slotsBackFrom(latestMs);
    const isStray = !(await askFor(latestMs - SLOT_MS));
    // By a clock that is behind, old frames would pass for new.
    return [latestMs, ...(isStray ? slotsBackFrom(slotOf(nowMs)) : [])];
  }

  async function fetchFrame(productDate: number): Promise<Buffer | null> {
    const reply = await askFor(productDate);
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
      const slots = await slotsFor(slotOf(lastProducts[0]!.time), nowMs);
      return slots.map((slotMs) => ({
        name: `VMI_${compactTime(slotMs)}.tif`,
        slotMs,
        fetch: () => fetchFrame(slotMs),
      }));
    },
  };
}
