import { instantSchema, toIso, type Bounds } from '@storm-alert/domain';
import { z } from 'zod';

import type { Settings } from '../../settings.ts';
import { jsonIn, type Download } from './download.ts';
import type { StationSource } from './stationSource.ts';

/** A spot reading, at screen height: the same name also covers the temperature at the grass. */
const SPOT_TEMPERATURE = /^air_temperature:([\d.]+):point:/;
const LOWEST_SENSOR_M = 1;

const axis = <T>(value: z.ZodType<T>): z.ZodType<{ values: T[] }> =>
  z.object({ values: z.array(value).min(1) });
/** A single result comes bare, not in a collection. */
const replySchema = z.union([
  z.object({ coverages: z.array(z.unknown()) }).transform(({ coverages }) => coverages),
  z.looseObject({ domain: z.looseObject({}) }).transform((coverage) => [coverage]),
]);
const coverageSchema = z.object({
  'metocean:wigosId': z.string(),
  domain: z.object({
    axes: z.object({ x: axis(z.number()), y: axis(z.number()), t: axis(instantSchema) }),
  }),
  ranges: z.record(z.string(), axis(z.number().nullable())),
});
const locationsSchema = z.object({
  features: z.array(
    z.object({ id: z.string(), properties: z.object({ name: z.string().nullish() }) }),
  ),
});

/** The national services' stations, which is where the French ones come from. */
export function esohSource(settings: Settings, download: Download): StationSource {
  const base = `${settings.STORM_ALERT_ESOH_URL}/collections/observations`;
  let names: Map<string, string | null | undefined> | undefined;

  async function fetchNames(box: Bounds): Promise<typeof names> {
    const { features } = jsonIn(await download(`${base}/locations?bbox=${box}`), locationsSchema);
    return new Map(features.map(({ id, properties }) => [id, properties.name]));
  }

  return {
    name: 'E-SOH',
    async read(box, sinceMs, nowMs) {
      const [west, south, east, north] = box;
      const ring = [
        [west, south],
        [east, south],
        [east, north],
        [west, north],
        [west, south],
      ].map((corner) => corner.join(' '));
      const query = `coords=${encodeURIComponent(`POLYGON((${ring}))`)}&standard_name=air_temperature&datetime=${toIso(sinceMs)}/${toIso(nowMs)}`;
      const reply = await download(`${base}/area?${query}`, { absent: [404] });
      if (!reply) return [];
      const coverages = jsonIn(reply, replySchema).flatMap(
        (entry) => coverageSchema.safeParse(entry).data ?? [],
      );
      // The Map shows no names, so failing to get them costs no reading.
      names ??= await fetchNames(box).catch(() => undefined);
      return coverages.flatMap(({ 'metocean:wigosId': stationId, domain: { axes }, ranges }) =>
        Object.entries(ranges)
          .filter(([key]) => Number(SPOT_TEMPERATURE.exec(key)?.[1]) >= LOWEST_SENSOR_M)
          .flatMap(([, { values }]) =>
            axes.t.values.flatMap((time, index) => {
              const tempC = values[index];
              if (typeof tempC !== 'number') return [];
              return {
                stationId,
                name: names?.get(stationId) ?? stationId,
                lat: axes.y.values[0]!,
                lon: axes.x.values[0]!,
                tempC,
                observedAt: toIso(Date.parse(time)),
              };
            }),
          ),
      );
    },
  };
}
