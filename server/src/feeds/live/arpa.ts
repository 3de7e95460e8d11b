import { HORIZON_SLOTS, slotOf } from '@storm-alert/domain';

import { timeInName } from '../../radar/stamp.ts';
import type { Settings } from '../../settings.ts';
import type { Download } from './download.ts';
import type { RadarSource } from './radarSource.ts';

const RADARS = { bric: 'Bric della Croce', sett: 'Monte Settepani' };
/** Each scan is published whole, and again with its reflectivity alone. */
const VOLUME_NAME = /PAGZ4\d_C_PIEM_\d{14}(dBZ)?\.h5/g;

/** The two regional radars' own volumes. A name only orders them: the time is read from the file. */
export function arpaSources(settings: Settings, download: Download): RadarSource[] {
  return Object.entries(RADARS).map(([folder, name]) => {
    const base = `${settings.STORM_ALERT_ARPA_URL}/${folder}/`;
    return {
      name,
      async list(nowMs) {
        const files = new Map<number, string>();
        for (const [file, reflectivityOnly] of String(await download(base)).matchAll(VOLUME_NAME)) {
          const slotMs = slotOf(timeInName(file) ?? NaN);
          if (slotMs && (reflectivityOnly || !files.has(slotMs))) files.set(slotMs, file);
        }
        if (files.size === 0) throw new Error('the listing names no volume');
        const frames = [...files]
          .sort(([a], [b]) => a - b)
          .map(([slotMs, file]) => ({
            name: file,
            slotMs,
            fetch: () => download(base + file, { absent: [404] }),
          }));
        return [
          ...frames.filter(({ slotMs }) => slotMs <= nowMs).slice(-HORIZON_SLOTS - 1),
          ...frames.filter(({ slotMs }) => slotMs > nowMs).slice(0, HORIZON_SLOTS + 1),
        ];
      },
    };
  });
}
