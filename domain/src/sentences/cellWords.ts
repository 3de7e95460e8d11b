import type { Language } from '../api/subscription.ts';
import type { StormCell } from '../api/weather.ts';
import { compassPoint } from '../outlook/gap.ts';
import type { Approach } from '../outlook/schema.ts';
import { etaOf, PHRASES, plainName, whereOf, type Reader } from './reader.ts';

export function headingWords(cell: StormCell, language: Language): string {
  const { cell: say, limit } = PHRASES[language];
  if (cell.motionUnknown) return limit.motion;
  const kmh = Math.round(cell.speedKmh);
  return kmh === 0 ? say.still : say.heading(compassPoint(cell.directionDeg), kmh);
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
