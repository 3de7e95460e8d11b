import { toIso } from '@storm-alert/domain';
import { z } from 'zod';

import type { Settings } from '../../settings.ts';
import { jsonIn, type Download } from './download.ts';
import type { StationSource } from './stationSource.ts';

const AIR_TEMPERATURE = { var: 'B12101', lev: '103,2000,0,0', trange: '254,0,0' };
const STATION_NAME = 'B01019';
const ZERO_C_IN_KELVIN = 273.15;

const replySchema = z.object({ data: z.array(z.unknown()) });
const stationSchema = z.object({
  stat: z.object({
    lat: z.number(),
    lon: z.number(),
    net: z.string(),
    details: z.array(z.object({ var: z.string(), val: z.unknown() })).default([]),
  }),
  prod: z.array(
    z.object({
      var: z.string(),
      lev: z.string().nullish(),
      trange: z.string().nullish(),
      val: z.array(z.unknown()),
    }),
  ),
});
const valueSchema = z.object({
  val: z.number(),
  ref: z.iso.datetime({ local: true }),
  rel: z.number().nullish(),
});

/** The Italian regional networks. One odd station or value is dropped, and the rest kept. */
export function meteoHubSource(settings: Settings, download: Download): StationSource {
  return {
    name: 'MeteoHub',
    async read([lonmin, latmin, lonmax, latmax], sinceMs, nowMs) {
      const [from, to] = [sinceMs, nowMs].map((timeMs) =>
        toIso(timeMs).slice(0, 16).replace('T', ' '),
      );
      const q = encodeURIComponent(
        `reftime:>=${from},<=${to};product:${AIR_TEMPERATURE.var};license:CCBY_COMPLIANT`,
      );
      const box = `lonmin=${lonmin}&lonmax=${lonmax}&latmin=${latmin}&latmax=${latmax}`;
      const reply = await download(
        `${settings.STORM_ALERT_METEOHUB_URL}/api/observations?q=${q}&${box}&reliabilityCheck=true`,
        { absent: [204] },
      );
      const stations = reply
        ? jsonIn(reply, replySchema).data.flatMap(
            (entry) => stationSchema.safeParse(entry).data ?? [],
          )
        : [];
      return stations.flatMap(({ stat: { lat, lon, net, details }, prod }) =>
        prod
          .filter(
            (series) =>
              series.var === AIR_TEMPERATURE.var &&
              series.lev === AIR_TEMPERATURE.lev &&
              series.trange === AIR_TEMPERATURE.trange,
          )
          .flatMap(({ val }) => val.flatMap((value) => valueSchema.safeParse(value).data ?? []))
          .filter(({ rel }) => rel !== 0)
          .map(({ val, ref }) => ({
            stationId: `${net}:${lat},${lon}`,
            name: String(details.find((detail) => detail.var === STATION_NAME)?.val ?? net),
            lat,
            lon,
            tempC: val - ZERO_C_IN_KELVIN,
            // Its times are UTC without saying so.
            observedAt: toIso(Date.parse(ref.replace(/Z?$/, 'Z'))),
          })),
      );
    },
  };
}
