import {
  best,
  clockTime,
  distanceKm,
  endClock,
  gapToGround,
  groundOf,
  isLikely,
  mayBeWithin,
  MINUTE_MS,
  SLOT_MS,
  slotOf,
  unobservedAirAt,
  unpackArea,
  type Intensity,
  type Outlook,
  type PackedArea,
  type Passage,
  type Reader,
  type Sky,
  type Span,
  type Target,
} from '@storm-alert/domain';
import { weakMapMemoize } from 'reselect';

import { coursesOf } from '../radar/cells.ts';
import { ready, type Frame } from '../radar/run.ts';

/** A storm that is already in the ring is counted on for this long. */
const FIRM_MS = 30 * MINUTE_MS;

/** What is within a place's radius at one stop. */
export interface Bar {
  level: Intensity | 'rain' | 'dry';
  doubtful: boolean;
}

export interface Strip {
  /** Null where nothing is known: a flat bar would say "dry". */
  bars: (Bar | null)[];
  /** While storms of the lead's level are in the ring. -Infinity for a start before the strip. */
  spell: Span | null;
}

const rainOf = weakMapMemoize((area: PackedArea) =>
  groundOf(unpackArea(area).map((coordinates) => ({ type: 'Polygon', coordinates }))),
);

/** Null without the picture, which alone tells rain from dry. */
function calmBar(frame: Frame, target: Target, doubtful: boolean): Bar | null {
  const picture = ready(frame.picture);
  const rain = picture?.smooth?.contours.rain;
  const wet = rain && gapToGround(rainOf(rain), target, target.radiusKm);
  return picture && { level: wet ? 'rain' : 'dry', doubtful };
}

function observedLevel(frame: Frame, target: Target): Intensity | undefined {
  const { lat, lon, radiusKm } = target;
  const near = coursesOf(ready(frame.cells) ?? []).filter(
    (course) =>
      mayBeWithin(course.bounds, target, radiusKm) && distanceKm(course, lat, lon) <= radiusKm,
  );
  return best(near, ({ cell }) => cell.intensity)?.cell.intensity;
}

/** A visit that falls between two stops shows at the second. */
function isAt({ inRing }: Passage, timeMs: number, observedMs: number): boolean {
  const { fromMs, untilMs } = inRing!;
  return (
    timeMs >= fromMs && (timeMs <= untilMs || (fromMs > observedMs && timeMs - fromMs < SLOT_MS))
  );
}

function forecastBar(outlook: Outlook, timeMs: number): Bar | undefined {
  const { sky, passages } = outlook;
  const isFirm = ({ inside, chance, cell }: Passage): boolean =>
    inside
      ? timeMs - sky.observedMs <= FIRM_MS
      : chance?.level === cell.intensity && isLikely(chance.value);
  const top = best(
    passages.filter((passage) => isAt(passage, timeMs, sky.observedMs)),
    (passage) => 2 * passage.cell.intensity + Number(isFirm(passage)),
  );
  return top && { level: top.cell.intensity, doubtful: !isFirm(top) };
}

function spellOf(
  outlook: Outlook,
  frames: readonly (Frame | undefined)[],
  bars: Strip['bars'],
): Span | null {
  const { lead, passages, sky } = outlook;
  if (!lead) return null;
  const level = lead.cell.intensity;
  const spans = passages
    .flatMap(({ cell, inRing }) => (cell.intensity >= level ? inRing! : []))
    .sort((a, b) => a.fromMs - b.fromMs);
  const spell = { ...spans[0]! };
  for (const { fromMs, untilMs } of spans) {
    if (fromMs > spell.untilMs + SLOT_MS) {
      if (fromMs > lead.inRing!.fromMs) break;
      spell.fromMs = fromMs;
    }
    spell.untilMs = Math.max(spell.untilMs, untilMs);
  }
  if (spell.fromMs > sky.observedMs) return spell;

  const isStormy = (bar: Bar | null): boolean => Number(bar?.level) >= level;
  const calm = frames.findLastIndex(
    (frame, at) => frame && frame.timeMs < sky.observedMs && bars[at] && !isStormy(bars[at]),
  );
  const first = frames.find((_, at) => at > calm && isStormy(bars[at]!));
  return { ...spell, fromMs: calm < 0 || !first ? -Infinity : first.timeMs };
}

/** A place's two hours: the past as observed, and the next hour as its outlook has it. */
export function stripOf(
  frames: readonly (Frame | undefined)[],
  target: Target,
  outlook: Outlook | null,
): Strip {
  const unobservedAir = outlook && unobservedAirAt(outlook.sky, target);
  const bars = frames.map((frame): Bar | null => {
    if (!frame || !ready(frame.cells)) return null;
    if (frame.kind === 'observed') {
      const level = observedLevel(frame, target);
      if (level) return { level, doubtful: false };
      return unobservedAir?.side === null ? null : calmBar(frame, target, false);
    }
    if (!outlook) return null;
    const bar = forecastBar(outlook, frame.timeMs);
    if (bar) return bar;
    if (unobservedAir && frame.timeMs > unobservedAir.fromMs) return null;
    return calmBar(frame, target, outlook.risks.length > 0);
  });
  return { bars, spell: outlook && spellOf(outlook, frames, bars) };
}

/** Such as "23:20–00:15". An end that lies off the strip is left open. */
export function spellTimes({ fromMs, untilMs }: Span, { horizonMs }: Sky, reader: Reader): string {
  const from = fromMs === -Infinity ? '…' : clockTime(slotOf(fromMs), reader.timeZone);
  return `${from}–${endClock(Math.min(untilMs, horizonMs), reader)}${untilMs > horizonMs ? '+' : ''}`;
}
