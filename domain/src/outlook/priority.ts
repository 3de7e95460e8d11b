import { HOUR_MS, MINUTE_MS } from '../time.ts';
import { mayHit, type Passage } from './passage.ts';
import type { Sky } from './sky.ts';

/** In levels: a hit counts for less than one level more, and an hour's wait for one level less. */
const HIT_WEIGHT = 0.75;
const LEAVING_WEIGHT = -0.5;
/** Between equals, the nearer one. */
const WEIGHT_PER_KM = -0.001;
/** Storms that follow each other over a place more closely than this are one spell. */
const LULL_MS = 10 * MINUTE_MS;

/** How much a passage through the ring matters to someone at the place. */
export function weightOf({ observedMs }: Sky, passage: Passage): number {
  return (
    passage.cell.intensity +
    (mayHit(passage) ? HIT_WEIGHT : passage.approach === 'leaving' ? LEAVING_WEIGHT : 0) -
    (passage.inRing!.fromMs - observedMs) / HOUR_MS +
    passage.gap.km * WEIGHT_PER_KM
  );
}

export function best<T>(items: readonly T[], scoreOf: (item: T) => number): T | undefined {
  let top: T | undefined;
  let topScore = -Infinity;
  for (const item of items) {
    const score = scoreOf(item);
    if (score > topScore) [top, topScore] = [item, score];
  }
  return top;
}

/** What is overhead leads; otherwise whatever matters most. */
export function leadOf(sky: Sky, passages: readonly Passage[]): Passage | undefined {
  const overhead = passages.filter(({ approach }) => approach === 'overhead');
  return best(overhead.length > 0 ? overhead : passages, (passage) => weightOf(sky, passage));
}

/** When the place is free of the lead and of the storms that follow on its heels. */
export function spellEndMs(lead: Passage, storms: readonly Passage[]): number | null {
  if (!lead.overPlace) return null;
  const spans = storms.flatMap(({ overPlace }) => overPlace ?? []);
  return spans
    .sort((a, b) => a.fromMs - b.fromMs)
    .reduce(
      (endMs, { fromMs, untilMs }) =>
        fromMs <= endMs + LULL_MS ? Math.max(endMs, untilMs) : endMs,
      lead.overPlace.untilMs,
    );
}

/** The other storms that a reader of the lead alone would be misled about, most important first. */
export function othersOf(
  sky: Sky,
  lead: Passage,
  storms: readonly Passage[],
  endMs: number | null,
): Passage[] {
  const rest = storms.filter((storm) => storm !== lead);
  const weight = (storm: Passage): number => weightOf(sky, storm);
  const worstFirst = (storm: Passage): number => 10 * storm.cell.intensity + weight(storm);
  const first = (wanted: (storm: Passage) => boolean, scoreOf = weight): Passage | undefined =>
    best(rest.filter(wanted), scoreOf);
  const leadMs = mayHit(lead) ? lead.closestMs : Infinity;

  const worse = first(({ cell }) => cell.intensity > lead.cell.intensity, worstFirst);
  const sooner = first(
    (storm) => mayHit(storm) && storm.closestMs < leadMs - LULL_MS,
    ({ closestMs }) => -closestMs,
  );
  const present = first(
    ({ inside, cell }) => inside && (!lead.inside || cell.intensity > lead.cell.intensity),
    worstFirst,
  );
  const later = first((storm) =>
    endMs === null
      ? (lead.approach === 'leaving' && storm.approach !== 'leaving' && !sooner) ||
        (mayHit(storm) && storm.closestMs > leadMs + LULL_MS)
      : mayHit(storm) && storm.closestMs > endMs + LULL_MS,
  );
  return [...new Set([worse, sooner?.inside ? sooner : present, sooner, present, later])].filter(
    (storm) => storm !== undefined,
  );
}
