import type { Outlook } from '../outlook/outlook.ts';
import { mayHit, type Chance, type Passage } from '../outlook/passage.ts';
import { MINUTE_MS } from '../time.ts';
import {
  countdownTo,
  endOf,
  isLikely,
  lineOf,
  minutesLeft,
  percentOf,
  PHRASES,
  whenOf,
  whereOf,
  type Reader,
} from './reader.ts';

/** A storm that is too near to have a chance of its own is likely if it is due this soon. */
const SURE_WITHIN_MS = 15 * MINUTE_MS;

type Setting = Pick<Outlook, 'sky' | 'radiusKm'>;

/** A chance of a lower level says nothing of the storm as it is named, and needs a line of its own. */
function ownChance({ chance, cell }: Passage): Chance | null {
  return chance?.level === cell.intensity ? chance : null;
}

export function motionOf({ approach }: Passage, { language }: Reader): string {
  const { motion } = PHRASES[language];
  return approach === 'abreast' || approach === 'leaving' || approach === 'still'
    ? motion[approach]
    : motion.closing;
}

/** Such as "Strong storm 7 km east, moving away". */
export function positionOf(storm: string, passage: Passage, reader: Reader): string {
  return `${storm} ${whereOf(passage.gap, reader)}, ${motionOf(passage, reader)}`;
}

/** Whether it will hit, and when. */
export function headlineOf(storm: string, passage: Passage, reader: Reader): string {
  const say = PHRASES[reader.language];
  const { approach, cell, chance, closestMs, inside } = passage;
  if (approach === 'overhead') return say.overhead(storm);
  if (mayHit(passage)) {
    const sure = chance
      ? isLikely(ownChance(passage)?.value ?? 0)
      : inside && closestMs - Date.parse(cell.frameTime) <= SURE_WITHIN_MS;
    const phrase = !sure ? say.possible : approach === 'over' ? say.likely : say.likelyNear;
    return phrase(storm, whenOf(closestMs, reader));
  }
  if (inside) return positionOf(storm, passage, reader);
  return approach === 'passing'
    ? say.mayPass(storm, whereOf(passage.closest, reader))
    : say.approaching(storm, passage.gap.side);
}

/** A storm beside the lead, in one line. */
export function asideOf(storm: string, passage: Passage, setting: Setting, reader: Reader): string {
  const say = PHRASES[reader.language];
  const { approach, closestMs, gap, inRing, inside } = passage;
  const chance = ownChance(passage);
  if (approach === 'overhead') return say.overhead(storm);
  if (inside) {
    return approach === 'over'
      ? say.mayArrive(storm, whereOf(gap, reader), whenOf(closestMs, reader))
      : positionOf(storm, passage, reader);
  }
  const words = mayHit(passage)
    ? headlineOf(storm, passage, reader)
    : say.possibleWithin(storm, setting.radiusKm, whenOf(inRing!.fromMs, reader));
  return lineOf(
    words,
    chance?.radiusKm === setting.radiusKm ? percentOf(chance.value, reader) : null,
  );
}

/** What the headline leaves out of its way here: when it enters the ring, or how near it comes. */
export function wayOf(passage: Passage, { radiusKm }: Setting, reader: Reader): string | null {
  const say = PHRASES[reader.language];
  const { approach, inRing, inside } = passage;
  const chance = ownChance(passage);
  const percent = chance && percentOf(chance.value, reader);
  if (!inside && (chance?.radiusKm ?? radiusKm) === radiusKm) {
    // The chance is the hour's, and beside "now" it would read as this minute's.
    if (percent && minutesLeft(inRing!.fromMs, reader.nowMs) === 0)
      return lineOf(say.chanceFromNow(percent, radiusKm));
    const entry = say.within(radiusKm, countdownTo(inRing!.fromMs, reader));
    return lineOf(entry, percent && say.chance(percent));
  }
  if (approach === 'passing')
    return say.closest(whereOf(passage.closest, reader), whenOf(passage.closestMs, reader));
  if (approach !== 'over' && approach !== 'overOrNear') return null;
  const now = say.nowAt(whereOf(passage.gap, reader));
  return percent
    ? lineOf(now, say.chanceWithin(percent, chance.radiusKm))
    : `${now}, ${say.motion.closing}`;
}

/** When it is gone: from the place if it covers it, or else from the ring. */
export function goingOf(passage: Passage, { sky, radiusKm }: Setting, reader: Reader): string {
  const say = PHRASES[reader.language];
  const { overPlace, inRing } = passage;
  return overPlace
    ? endOf(say.clears, overPlace.untilMs, sky.horizonMs, reader)
    : endOf(say.leaves(radiusKm), inRing!.untilMs, sky.horizonMs, reader);
}
