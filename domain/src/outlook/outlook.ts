import { cellChance, stormChance } from '../chance.ts';
import type { Intensity } from '../intensity.ts';
import { contactMinutes } from '../reach.ts';
import { RADII_KM } from '../subscription.ts';
import type { Target } from './gap.ts';
import { mayBeWithin } from './ground.ts';
import { passageOf, type Passage } from './passage.ts';
import { best, leadOf, othersOf, spellEndMs, weightOf } from './priority.ts';
import type { Sky } from './sky.ts';
import { unobservedAirAt, type UnobservedAir } from './unobservedAir.ts';

/** From this chance of a storm there is no all-clear. */
export const NOTABLE_CHANCE = 0.1;
/** Level 1 is a shower. */
export const STORM_LEVEL = 2;
const STRONG_LEVEL = 3;
const NARROWEST_KM = RADII_KM[0];

/** That a storm of at least the level comes within the radius in the hour. */
export interface Chance {
  value: number;
  level: Intensity;
  radiusKm: number;
}

/** A passage that the outlook speaks of. Its chance is null where there is nothing left to doubt. */
export interface Mention extends Passage {
  chance: Chance | null;
}

/** One target's next hour: all that the Map, Places, the alert page and notifications say of it. */
export interface Outlook {
  sky: Sky;
  radiusKm: number;
  /** Every cell that is inside the radius or will be, showers included. */
  passages: Passage[];
  /** The storm to speak of first. Null if none is on a track into the radius. */
  lead: Mention | null;
  others: Mention[];
  /** When the lead, and any storm right behind it, has left the place itself. */
  spellEndMs: number | null;
  /** Notable chances of more than the tracks bring: of any storm, then of a strong one. */
  risks: Chance[];
  /** Without a lead, the cell that most of the risk comes from. */
  source: Passage | null;
  shower: Passage | null;
  /** Only asked where no storm is on its way. */
  unobservedAir: UnobservedAir | null;
}

/**
 * A storm outside the ring has the chance of its level in the ring. One inside it can only come
 * nearer, so it has that of the narrowest ring. Where another has already made either certain,
 * the cell's own share stands in.
 */
function mentionOf(sky: Sky, passage: Passage, passages: Passage[], target: Target): Mention {
  const { cell, inside, gap, closest } = passage;
  const radiusKm = inside ? NARROWEST_KM : target.radiusKm;
  if (inside && (gap.km <= radiusKm || closest.km > radiusKm)) return { ...passage, chance: null };
  const level = cell.intensity;
  const ring = { lat: target.lat, lon: target.lon, radiusKm };
  const certain = passages.some(
    (other) => other.cell.intensity >= level && other.gap.km <= radiusKm,
  );
  const value = certain ? cellChance(cell, ring, level) : stormChance(sky.cells, ring, level);
  return { ...passage, chance: { value, level, radiusKm } };
}

export function outlookOf(sky: Sky, target: Target): Outlook {
  const { lat, lon, radiusKm } = target;
  const passages: Passage[] = [];
  for (const trip of sky.trips) {
    if (
      mayBeWithin(trip.ahead.bounds, target, radiusKm) &&
      contactMinutes(trip.ahead, lat, lon, radiusKm) < Infinity
    )
      passages.push(passageOf(sky, trip, target));
  }
  const storms = passages.filter(({ cell }) => cell.intensity >= STORM_LEVEL);
  const showers = passages.filter(({ cell }) => cell.intensity < STORM_LEVEL);
  const lead = leadOf(sky, storms);
  const endMs = lead ? spellEndMs(lead, storms) : null;
  const others = lead ? othersOf(sky, lead, storms, endMs) : [];

  const risks = ([STORM_LEVEL, STRONG_LEVEL] as const)
    .filter((level) => storms.every(({ cell }) => cell.intensity < level))
    .map((level) => ({ value: stormChance(sky.cells, target, level), level, radiusKm }))
    .filter(({ value }) => value >= NOTABLE_CHANCE);
  const source =
    !lead &&
    risks[0] &&
    best(sky.trips, ({ ahead }) => cellChance(ahead.cell, target, risks[0]!.level));

  return {
    sky,
    radiusKm,
    passages,
    lead: lead ? mentionOf(sky, lead, storms, target) : null,
    others: others.map((other) => mentionOf(sky, other, storms, target)),
    spellEndMs: endMs,
    risks,
    source: source ? passageOf(sky, source, target) : null,
    shower: leadOf(sky, showers) ?? null,
    unobservedAir: lead ? null : unobservedAirAt(sky, target),
  };
}

/** For choosing among places: the higher, the sooner someone should look. 0 with no storm about. */
export function urgencyOf({ sky, lead, others, risks }: Outlook): number {
  if (!lead) return (risks[0]?.value ?? 0) / 2;
  return Math.max(...[lead, ...others].map((storm) => weightOf(sky, storm)));
}
