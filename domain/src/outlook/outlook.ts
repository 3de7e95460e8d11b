import { cellChance, stormChance } from '../chance.ts';
import type { Intensity } from '../intensity.ts';
import { contactMinutes } from '../reach.ts';
import { RADII_KM } from '../subscription.ts';
import type { Target } from './gap.ts';
import { mayBeWithin } from './ground.ts';
import { mayHit, passageOf, type Chance, type Passage } from './passage.ts';
import { best, leadOf, othersOf, spellEndMs, weightOf } from './priority.ts';
import type { Sky } from './sky.ts';
import { unobservedAirAt, type UnobservedAir } from './unobservedAir.ts';

/** From this chance of a storm there is no all-clear. */
export const NOTABLE_CHANCE = 0.1;
/** Level 1 is a shower. */
export const STORM_LEVEL = 2;
const STRONG_LEVEL = 3;
const WEAKER_MARGIN = 0.25;
const NARROWEST_KM = RADII_KM[0];

/** One target's next hour: all that the Map, Places, the alert page and notifications say of it. */
export interface Outlook {
  sky: Sky;
  radiusKm: number;
  /** Every cell that is inside the radius or will be, showers included. */
  passages: Passage[];
  /** The storm to speak of first. Null if none is on a track into the radius. */
  lead: Passage | null;
  others: Passage[];
  /** When the lead, and any storm right behind it, has left the place itself. */
  spellEndMs: number | null;
  /** Notable chances of more than the tracks bring: of any storm, then of a strong one. */
  risks: Chance[];
  /** The chance of a storm of any level, where that is much higher than the lead's. */
  weaker: Chance | null;
  /** Without a lead, the cell that most of the risk comes from. */
  source: Passage | null;
  shower: Passage | null;
  /** Only asked where no storm is on its way. */
  unobservedAir: UnobservedAir | null;
}

/** Null if such a storm is within the radius already. */
function openChance(
  sky: Sky,
  storms: readonly Passage[],
  { lat, lon }: Target,
  { level, radiusKm }: Omit<Chance, 'value'>,
): Chance | null {
  if (storms.some(({ cell, gap }) => cell.intensity >= level && gap.km <= radiusKm)) return null;
  return { value: stormChance(sky.cells, { lat, lon, radiusKm }, level), level, radiusKm };
}

/** That of its level in the ring or, once that is certain and it comes close, in the narrowest ring. */
function chanceFor(sky: Sky, storms: Passage[], target: Target, passage: Passage): Chance | null {
  // The chance of level 4 has no measured skill, so such a storm has that of a strong one or worse.
  const level = Math.min(passage.cell.intensity, STRONG_LEVEL) as Intensity;
  const within = (radiusKm: number): Chance | null =>
    openChance(sky, storms, target, { level, radiusKm });
  return (
    (passage.inside ? null : within(target.radiusKm)) ??
    (mayHit(passage) ? within(NARROWEST_KM) : null)
  );
}

/** A small chance of the lead at full strength must not pass for a small chance of any storm. */
function weakerChance(
  sky: Sky,
  storms: Passage[],
  target: Target,
  { chance }: Passage,
): Chance | null {
  if (!chance || chance.level === STORM_LEVEL || chance.value > 1 - WEAKER_MARGIN) return null;
  const weaker = openChance(sky, storms, target, { level: STORM_LEVEL, radiusKm: chance.radiusKm });
  return weaker && weaker.value >= chance.value + WEAKER_MARGIN ? weaker : null;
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
  for (const told of lead ? [lead, ...others] : [])
    told.chance = chanceFor(sky, storms, target, told);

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
    lead: lead ?? null,
    others,
    spellEndMs: endMs,
    risks,
    weaker: lead ? weakerChance(sky, storms, target, lead) : null,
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
