import { SLOT_MS, slotOf } from '@storm-alert/domain';
import { z } from 'zod';

import { timeInName } from '../../radar/stamp.ts';
import type { Settings } from '../../settings.ts';
import { jsonIn, type Download } from './download.ts';
import { compactTime, slotsBackFrom, type RadarSource, type RemoteFrame } from './radarSource.ts';

const latestSchema = z.object({
  lastProducts: z.array(z.object({ time: z.int().min(0).max(1e13) })).min(1),
});
const linkSchema = z.object({ key: z.string(), url: z.url({ protocol: /^https?$/ }) });

/** The Italian national composite of column maxima. */
export function dpcSource(
  settings: Settings,
  download: Download,
): RadarSource & { frameAt(slotMs: number): RemoteFrame } {
  const base = settings.STORM_ALERT_DPC_URL;
  const headers = { origin: settings.STORM_ALERT_DPC_ORIGIN };

  const askFor = (productDate: number): Promise<Buffer | null> =>
    download(`${base}/downloadProduct`, {
      method: 'POST',
      headers: { ...headers, 'content-type': 'application/json' },
      body: JSON.stringify({ productType: 'VMI', productDate }),
      // For a frame that it does not have, this service passes on its storage's refusal as a 500.
      absent: [500],
      absentBody: /\bS3\b.*\b403\b/s,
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

  const frameAt = (slotMs: number): RemoteFrame => ({
    name: `VMI_${compactTime(slotMs)}.tif`,
    slotMs,
    fetch: () => fetchFrame(slotMs),
  });

  return {
    name: 'Radar-DPC',
    frameAt,
    async list(nowMs) {
      const { lastProducts } = jsonIn(
        await download(`${base}/findLastProductByType?type=VMI`, { headers }),
        latestSchema,
      );
      return (await slotsFor(slotOf(lastProducts[0]!.time), nowMs)).map(frameAt);
    },
  };
}
