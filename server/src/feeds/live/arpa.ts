import { HORIZON_SLOTS } from '@storm-alert/domain';

import type { Settings } from '../../settings.ts';
import type { Download } from './download.ts';
import { readDownloaded, type RadarSource } from './radarSource.ts';

const RADARS = { bric: 'Bric della Croce', sett: 'Monte Settepani' };
const VOLUME_NAME = /PAGZ4\d_C_PIEM_(\d{14})(dBZ)?\.h5/g;

/** The two regional radars' own volumes. A name only orders them: the time is read from the file. */
export function arpaSources(settings: Settings, download: Download): RadarSource[] {
  return Object.entries(RADARS).map(([folder, name]) => {
    const base = `${settings.STORM_ALERT_ARPA_URL}/${folder}/`;
    return {
      name,
      async list() {
        const files = new Map<string, string>();
        for (const [file, stamp, reflectivityOnly] of String(await download(base)).matchAll(
          VOLUME_NAME,
        )) {
          if (reflectivityOnly || !files.has(stamp!)) files.set(stamp!, file);
        }
        if (files.size === 0) throw new Error('the listing names no volume');
        const newest = [...files.values()]
          .sort()
          .reverse()
          .slice(0, HORIZON_SLOTS + 1);
        return newest.map((file) => ({
          name: file,
          fetch: async () => readDownloaded(file, await download(base + file, { absent: [404] })),
        }));
      },
    };
  });
}
