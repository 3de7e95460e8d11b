// One storm, as each agency would report it.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import {
  KM_PER_DEGREE,
  kmPerDegreeLon,
  MINUTE_MS,
  offsetByKm,
  slotOf,
  toIso,
} from '@storm-alert/domain';

import { watchSources } from '../../src/feeds/live/sources.ts';
import { stormDbz } from '../../src/feeds/standIn/paint.ts';
import { encodeDbz, NO_ECHO } from '../../src/radar/field.ts';
import { readSettings } from '../../src/settings.ts';
import { serveAgencies } from './agencies.ts';
import { START_MS } from './inProcess.ts';
import { paintStorms } from './paintStorms.ts';
import { geoTiffOf, writeVolume } from './radarFiles.ts';
import { recordingLog, scratchFolder } from './scratch.ts';

export const SITES = { bric: { lat: 45.0342, lon: 7.7327 }, sett: { lat: 44.245, lon: 8.1978 } };
/** Four radars, two station services, and the clock that finds slots overdue. */
export const LOOPS = 7;

export const at = (minutes) => START_MS + minutes * MINUTE_MS;
export const stormAt = (timeMs) => ({
  ...offsetByKm({ lat: 44.7, lon: 7.7 }, (24 * (timeMs - START_MS)) / 3_600_000, 0),
  radiusKm: 6,
  peakDbz: 52,
});

export const meteoHubStation = (name, point, values) => ({
  stat: { ...point, net: 'dpcn-piemonte', details: [{ var: 'B01019', val: name }] },
  prod: [
    {
      var: 'B12101',
      lev: '103,2000,0,0',
      trange: '254,0,0',
      val: values.map(([timeMs, val, rel = 1]) => ({ val, rel, ref: toIso(timeMs).slice(0, 19) })),
    },
  ],
});

export const esohStation = (timeMs) => ({
  'metocean:wigosId': 'nice',
  domain: {
    axes: {
      x: { values: [7.21] },
      y: { values: [43.65] },
      t: { values: [toIso(timeMs - 3_600_000), toIso(timeMs)] },
    },
  },
  ranges: {
    'air_temperature:2.0:minimum:PT1H': { values: [9, 9] },
    'air_temperature:0.1:point:PT0S': { values: [8, 8] },
    'air_temperature:2.0:point:PT0S': { values: [20, 26.44] },
  },
});

const files = new Map();
function fileAt(timeMs, box) {
  const key = `${timeMs} ${box}`;
  if (!files.has(key)) files.set(key, geoTiffOf(paintStorms([stormAt(timeMs)]), box));
  return files.get(key);
}

/** One storm, seen by every radar. The national composite does not reach Toulon. */
export function weatherOn(clock) {
  const folder = scratchFolder();
  return {
    dpc: (timeMs) => fileAt(timeMs, [6.6, 43.3, 10.8, 46.8]),
    opera: (timeMs) => fileAt(timeMs),
    async volume(radar, timeMs, scan) {
      const [storm, site] = [stormAt(timeMs), SITES[radar]];
      const [x, y] = [
        (storm.lon - site.lon) * kmPerDegreeLon(storm.lat),
        (storm.lat - site.lat) * KM_PER_DEGREE,
      ];
      const codeOf = (dbz) => (dbz < 10 ? NO_ECHO : encodeDbz(dbz));
      return readFileSync(
        await writeVolume(
          join(folder, `${radar}.h5`),
          timeMs + 2000,
          site,
          (east, north) => codeOf(stormDbz(storm, Math.hypot(east - x, north - y))),
          scan,
        ),
      );
    },
    meteoHub: () => ({
      data: [meteoHubStation('Torino', SITES.bric, [[slotOf(clock.now()), 296.55]])],
    }),
    esoh: () => ({ coverages: [esohStation(slotOf(clock.now()))] }),
  };
}

export const down = (response) => response.writeHead(503).end();

export async function watching(nowMs, changes = () => ({}), settings = {}) {
  const clock = { now: () => nowMs };
  const weather = weatherOn(clock);
  const agencies = await serveAgencies(clock, Object.assign(weather, changes({ ...weather })));
  const context = {
    settings: readSettings({ ...agencies.env, ...settings }),
    log: recordingLog(),
    clock,
  };
  return {
    ...watchSources(context),
    ...agencies,
    ...context,
    weather,
    advance: (minutes) => (nowMs += minutes * MINUTE_MS),
  };
}
