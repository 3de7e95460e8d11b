import { z } from 'zod';

import { polygonSchema, type Bounds, type Point } from '../api/weather.ts';
import { mercator } from '../geo/tile.ts';
import { HORIZON_SLOTS } from '../time/time.ts';

/** Chances from 0 to 1, on Web Mercator pixels that fill `bounds`, north row first. */
export interface ChancePlanes {
  bounds: Bounds;
  width: number;
  height: number;
  /** For each forecast stop, the chance that a storm is over the pixel then. */
  at: readonly ArrayLike<number>[];
  /** The chance that a storm passes over it at any of the stops. */
  hour: ArrayLike<number>;
}

/** One place's chances, at +5 to +60 minutes. */
export interface ChanceCurve {
  /** That a storm is over the place at that stop. */
  at: number[];
  /** That one has been by then. The last is the one number that the app shows. */
  by: number[];
}

/** The bounds as four 32-bit floats, then the width and height as 16-bit integers, big-endian. */
const HEADER = { widthAt: 16, heightAt: 18, bytes: 20 };
/** A byte is the chance's square root times this, so small chances have the finest steps. */
const CERTAIN = 100;
const CHANCE_OF_BYTE = Array.from({ length: CERTAIN }, (_, byte) => (byte / CERTAIN) ** 2);
/** The index of the whole hour's plane, which comes after those of the 12 stops. */
export const HOUR_PLANE = HORIZON_SLOTS;

/** The header, then a byte a pixel for each plane of `at`, and for `hour`. */
export function packChance({ bounds, width, height, at, hour }: ChancePlanes): Uint8Array {
  const size = width * height;
  const bytes = new Uint8Array(HEADER.bytes + (HORIZON_SLOTS + 1) * size);
  const header = new DataView(bytes.buffer);
  bounds.forEach((degrees, index) => header.setFloat32(4 * index, degrees));
  header.setUint16(HEADER.widthAt, width);
  header.setUint16(HEADER.heightAt, height);
  [...at, hour].forEach((plane, index) => {
    const start = HEADER.bytes + index * size;
    for (let i = 0; i < size; i++)
      if (plane[i]! > 0) bytes[start + i] = CERTAIN * Math.sqrt(plane[i]!) + 0.5;
  });
  return bytes;
}

interface ChanceReader extends Pick<ChancePlanes, 'bounds' | 'width' | 'height'> {
  valueAt: (plane: number, pixel: number) => number;
}

/** Reads the bytes where they lie. Null if they are not whole planes. */
export function readChance(bytes: Uint8Array): ChanceReader | null {
  if (bytes.length <= HEADER.bytes) return null;
  const header = new DataView(bytes.buffer, bytes.byteOffset);
  const [width, height] = [header.getUint16(HEADER.widthAt), header.getUint16(HEADER.heightAt)];
  if (bytes.length !== HEADER.bytes + (HORIZON_SLOTS + 1) * width * height) return null;
  const valueAt = (plane: number, pixel: number): number =>
    CHANCE_OF_BYTE[bytes[HEADER.bytes + plane * width * height + pixel]!] ?? 1;
  const bounds = [0, 4, 8, 12].map((offset) => header.getFloat32(offset)) as Bounds;
  return { bounds, width, height, valueAt };
}

/**
 * How the hour's chance builds up, stop by stop. A rate is the number of storms to expect. Rates are
 * added as squares, since a plain sum would count one storm again at each stop that it stays.
 */
function byOf(at: readonly number[], hour: number): number[] {
  const rateOf = (chance: number): number => -Math.log(1 - Math.min(0.999, chance));
  const by: number[] = [];
  let sum = 0;
  for (const chance of at) by.push((sum += rateOf(chance) ** 2));
  const rate = rateOf(hour);
  for (let stop = 0; stop < HORIZON_SLOTS; stop++)
    by[stop] = by[stop] === sum ? hour : 1 - Math.exp(-rate * Math.sqrt(by[stop]! / sum));
  return by;
}

const mix = (from: number, to: number, share: number): number => from + (to - from) * share;

/** A place's curve, from the four pixels around it. Null without planes, or off them: never zeros. */
export function chanceAt(bytes: Uint8Array | null | undefined, point: Point): ChanceCurve | null {
  const planes = bytes && readChance(bytes);
  if (!planes) return null;
  const { width, height, valueAt } = planes;
  const [west, south, east, north] = planes.bounds;
  const top = mercator.y(north);
  const across = (point.lon - west) / (east - west);
  const down = (mercator.y(point.lat) - top) / (mercator.y(south) - top);
  if (!(across >= 0 && across <= 1 && down >= 0 && down <= 1)) return null;

  const [x, y] = [Math.max(0, across * width - 0.5), Math.max(0, down * height - 0.5)];
  const [col, row] = [Math.floor(x), Math.floor(y)];
  const upper = row * width + col;
  const lower = row < height - 1 ? upper + width : upper;
  const right = col < width - 1 ? 1 : 0;
  const values: number[] = [];
  for (let plane = 0; plane <= HOUR_PLANE; plane++) {
    const above = mix(valueAt(plane, upper), valueAt(plane, upper + right), x - col);
    const below = mix(valueAt(plane, lower), valueAt(plane, lower + right), x - col);
    values.push(mix(above, below, y - row));
  }
  const hour = values.pop()!;
  return { at: values, by: byOf(values, hour) };
}

export const ZONE_PERCENTS = [20, 40, 60] as const;

/** GeoJSON. Each zone is the ground where the hour's chance is its percent or more, lowest first. */
export const zonesSchema = z.object({
  type: z.literal('FeatureCollection'),
  features: z.array(
    z.object({
      type: z.literal('Feature'),
      properties: z.object({ percent: z.literal(ZONE_PERCENTS) }),
      geometry: polygonSchema,
    }),
  ),
});
export type Zones = z.infer<typeof zonesSchema>;
