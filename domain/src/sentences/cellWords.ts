import { compassPoint } from '../outlook/gap.ts';
import type { Approach } from '../outlook/schema.ts';
import type { Language } from '../subscription.ts';
import type { StormCell } from '../weather.ts';
import { etaOf, PHRASES, plainName, whereOf, type Reader } from './reader.ts';

export function headingWords(
  { speedKmh, directionDeg, motionUnknown }: StormCell,
  tense: 'present' | 'past',
  language: Language,
): string {
  const { still, wasStill, heading, wasHeading } = PHRASES[language].cell;
  if (motionUnknown) return PHRASES[language].limit.motion;
  const kmh = Math.round(speedKmh);
  if (kmh === 0) return tense === 'past' ? wasStill : still;
  return (tense === 'past' ? wasHeading : heading)(compassPoint(directionDeg), kmh);
}

/** One cell's track, as it concerns one place. It has no chance and no end: another may follow. */
export function approachWords(
  approach: Approach,
  { name, radiusKm }: { name?: string; radiusKm: number },
  reader: Reader,
): { title: string; lines: string[] } {
  const { cell: say, motion: motions } = PHRASES[reader.language];
  const { km, motion, contactMs } = approach;
  const place = plainName(name ?? null);
  if (km === 0) return { title: say.covers(place), lines: [] };
  const lies = say.lies(place, whereOf(approach, reader));
  const eta = contactMs && etaOf(contactMs, km <= radiusKm, radiusKm, reader);
  return motion === 'unknown'
    ? { title: lies, lines: eta ? [eta] : [] }
    : { title: `${lies}, ${motions[motion]}`, lines: [eta || say.staysOut(radiusKm)] };
}
