import { HAIL_LEVEL } from '../cells/intensity.ts';
import { MINUTE_MS } from '../time/time.ts';
import { isStormDue, NOTABLE_CHANCE } from './outlook.ts';
import type { Outlook } from './schema.ts';

const SOON_MS = 20 * MINUTE_MS;
const ALMOST_CERTAIN = 0.99;
/** About how often a storm on a track into the radius passes over the place. */
const USUAL_CHANCE = 0.3;

/** Which place to look at first: the chance, doubled for hail. 0 with no storm about. */
export function rankOf({ state, chance, worst, fromMs, observedMs }: Outlook): number {
  const weight = worst === HAIL_LEVEL ? 2 : 1;
  if (state === 'overhead') return weight;
  if (state === 'clear') return 0;
  if (!isStormDue({ state })) return weight * (chance ?? 0);
  const rank = weight * Math.max(NOTABLE_CHANCE, chance ?? USUAL_CHANCE);
  // Hail that leaves time to act does not come before a storm that is over someone.
  return (fromMs ?? Infinity) <= observedMs + SOON_MS ? rank : Math.min(rank, ALMOST_CERTAIN);
}

/** The item with the highest score. Of equals, the first. */
export function best<T>(items: readonly T[], scoreOf: (item: T) => number): T | undefined {
  const scores = items.map(scoreOf);
  return items[scores.indexOf(Math.max(...scores))];
}
