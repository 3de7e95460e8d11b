import { compassPoint } from '../outlook/gap.ts';
import type { Outlook } from '../outlook/outlook.ts';
import type { Passage } from '../outlook/passage.ts';
import type { Language } from '../subscription.ts';
import type { StormCell } from '../weather.ts';
import { goingOf, motionOf, wayOf } from './passageWords.ts';
import { lineOf, PHRASES, plainName, whenOf, whereOf, type Reader } from './reader.ts';

export function headingWords(
  { speedKmh, directionDeg }: StormCell,
  tense: 'present' | 'past',
  language: Language,
): string {
  const { still, wasStill, heading, wasHeading } = PHRASES[language].cell;
  const kmh = Math.round(speedKmh);
  if (kmh === 0) return tense === 'past' ? wasStill : still;
  return (tense === 'past' ? wasHeading : heading)(compassPoint(directionDeg), kmh);
}

function titleOf(passage: Passage, place: string | null, reader: Reader): string {
  const say = PHRASES[reader.language].cell;
  const { approach, closestMs } = passage;
  if (approach === 'overhead') return say.over(place);
  if (approach === 'over') return say.onTrack(place, whenOf(closestMs, reader));
  if (approach === 'overOrNear') return say.overOrNear(place, whenOf(closestMs, reader));
  if (approach === 'passing' && !passage.inside)
    return say.mayPass(place, whereOf(passage.closest, reader));
  return lineOf(`${say.lies(place, whereOf(passage.gap, reader))}, ${motionOf(passage, reader)}`);
}

/**
 * What one cell means for one named place. The times are those of the place's outlook, and so is
 * the chance, which only a cell that the outlook names has.
 */
export function arrivalWords(
  passage: Passage,
  outlook: Outlook,
  placeName: string | null,
  reader: Reader,
): { title: string; lines: string[] } {
  const say = PHRASES[reader.language];
  const place = plainName(placeName);
  if (!passage.inRing) {
    return {
      title: say.cell.staysOut(place, outlook.radiusKm),
      lines: [`${say.nowAt(whereOf(passage.gap, reader))}, ${motionOf(passage, reader)}`],
    };
  }
  const named = outlook.passages.find(({ cell }) => cell === passage.cell) ?? passage;
  const lines = [wayOf(named, outlook, reader), lineOf(goingOf(passage, outlook, reader))];
  return { title: titleOf(passage, place, reader), lines: lines.filter((line) => line !== null) };
}
