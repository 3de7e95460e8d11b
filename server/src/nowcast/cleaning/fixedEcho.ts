// Wind farms, masts and hills: narrow echo with sheer sides, which keeps showing at the same pixels.
import { HOUR_MS, MINUTE_MS } from '@storm-alert/domain';
import { z } from 'zod';

import { encodeDbz, isEcho, NO_ECHO, type Field, type Observation } from '../../radar/field.ts';
import { GRID } from '../../radar/grid.ts';
import { broadEchoAt, DISC, isSpike, strengthAt } from '../../radar/spikes.ts';
import { meanVelocity, type Motion } from '../motion/motionField.ts';

/**
 * Each frame in which a pixel is a spike's edge keeps it in mind for 2 hours more. Six in close
 * succession pass 10 hours, and it counts as learnt. From eight it is kept for a month, since a site
 * may show only in rain. A slow storm's edge moves on before that.
 */
const KEPT_HOURS = { perFrame: 2, learnt: 10, certain: 14, whenCertain: 31 * 24 };
/** An edge falls by 14 dB from echo that could be a cell. */
const EDGE = { leastCode: encodeDbz(35), step: 28 };
const SIDES = [-1, 1, -GRID.width, GRID.width];
const LONGEST_CARRY_MS = 20 * MINUTE_MS;

/** Each pixel that has been a spike's edge, and when it is forgotten. It is stored with each run. */
export const fixedEchoSchema = z.array(z.tuple([z.number(), z.number()]));
export type FixedEcho = z.infer<typeof fixedEchoSchema>;

/** All that lies within about 3 km of these pixels. */
function around(pixels: readonly number[]): Set<number> {
  const found = new Set<number>();
  for (const pixel of pixels) for (const offset of DISC) found.add(pixel + offset);
  return found;
}

function isSpikeEdge(field: Field, pixel: number): boolean {
  const code = strengthAt(field, pixel);
  return (
    code >= EDGE.leastCode &&
    SIDES.some((side) => code - strengthAt(field, pixel + side) >= EDGE.step) &&
    isSpike(field, pixel)
  );
}

/** Adds a frame's spikes to what is known, and forgets what is due. */
export function learn(known: FixedEcho, { timeMs, field }: Observation): FixedEcho {
  const next = new Map(known.filter(([, untilMs]) => untilMs > timeMs));
  for (let pixel = 0; pixel < field.length; pixel++) {
    if (strengthAt(field, pixel) < EDGE.leastCode || !isSpikeEdge(field, pixel)) continue;
    const hours = ((next.get(pixel) ?? timeMs) - timeMs) / HOUR_MS + KEPT_HOURS.perFrame;
    const keptHours = hours > KEPT_HOURS.certain ? KEPT_HOURS.whenCertain : hours;
    next.set(pixel, timeMs + Math.round(keptHours * HOUR_MS));
  }
  return [...next];
}

export function learntPixels(known: FixedEcho, timeMs: number): number[] {
  const fromMs = timeMs + KEPT_HOURS.learnt * HOUR_MS;
  return known.filter(([, untilMs]) => untilMs > fromMs).map(([pixel]) => pixel);
}

/** The echo of the air that is now over a site's pixel, when it was last seen clear of the sites. */
function carriedIn(
  pixel: number,
  timeMs: number,
  sites: Set<number>,
  history: readonly Observation[],
  motion: Motion,
): number {
  const { east, south } = meanVelocity(motion, [pixel]);
  for (const earlier of history.toReversed()) {
    if (timeMs - earlier.timeMs > LONGEST_CARRY_MS) break;
    const minutes = (timeMs - earlier.timeMs) / MINUTE_MS;
    const from = pixel - Math.round(south * minutes) * GRID.width - Math.round(east * minutes);
    if (!sites.has(from))
      return isEcho(earlier.field[from] ?? NO_ECHO) ? earlier.field[from]! : NO_ECHO;
  }
  return NO_ECHO;
}

/**
 * Where a site shows, puts the weather that it hides in its place: the rain around it, or a storm
 * that has moved onto it. Echo with no sheer edge is weather already, and is left as it is.
 */
export function withoutFixedEcho(
  { timeMs, field }: Observation,
  learnt: readonly number[],
  history: readonly Observation[],
  motion: Motion | undefined,
): Field {
  const sites = around(learnt);
  const showing = around([...sites].filter((pixel) => isSpikeEdge(field, pixel)));
  const cleaned = new Uint8Array(field);
  for (const pixel of sites) {
    if (!showing.has(pixel) || !isEcho(field[pixel] ?? NO_ECHO)) continue;
    const carried = motion ? carriedIn(pixel, timeMs, sites, history, motion) : NO_ECHO;
    cleaned[pixel] = Math.min(field[pixel]!, Math.max(broadEchoAt(field, pixel), carried));
  }
  return cleaned;
}
