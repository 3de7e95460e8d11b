import { MINUTE_MS, slotOf, toIso } from '@storm-alert/domain';

import type { Settings } from '../../settings.ts';
import type { Download } from './download.ts';
import { compactTime, slotsBackFrom, type RadarSource } from './radarSource.ts';

const SOONEST_MS = 3 * MINUTE_MS;
/** The hour that matters ends at the national composite, which is two slots behind. */
const EXTRA_SLOTS = 2;

/** The European composite. It needs no listing: a frame's address follows from its time. */
export function operaSource(settings: Settings, download: Download): RadarSource {
  return {
    name: 'OPERA',
    list: async (nowMs) =>
      slotsBackFrom(slotOf(nowMs - SOONEST_MS), EXTRA_SLOTS).map((timeMs) => {
        const name = `OPERA@${compactTime(timeMs)}@0@DBZH.tiff`;
        const url = `${settings.STORM_ALERT_OPERA_URL}/${toIso(timeMs).slice(0, 10).replaceAll('-', '/')}/OPERA/COMP/${name}`;
        return { name, slotMs: timeMs, fetch: () => download(url, { absent: [403, 404] }) };
      }),
  };
}
