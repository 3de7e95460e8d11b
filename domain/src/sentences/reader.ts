import type { Gap } from '../outlook/gap.ts';
import type { Language } from '../subscription.ts';
import { MINUTE_MS, SLOT_MS, slotOf } from '../time.ts';
import { clockTime } from './clock.ts';
import { en } from './en.ts';
import { fr } from './fr.ts';
import { it } from './it.ts';
import type { Ending, Phrases } from './phrases.ts';

export const PHRASES: Readonly<Record<Language, Phrases>> = { en, it, fr };

const LIKELY_PERCENT = 60;

/** Who reads, and when. Without a zone, clock times are the machine's. */
export interface Reader {
  language: Language;
  timeZone?: string;
  nowMs: number;
}

/** The time really left, rounded down to 5 minutes. 0 when there is less, or none. */
export function minutesLeft(timeMs: number, nowMs: number): number {
  return Math.max(0, slotOf(timeMs - nowMs)) / MINUTE_MS;
}

/** A start is rounded down and an end up, so that a storm is never told shorter than it is. */
export function startClock(timeMs: number, { nowMs, timeZone }: Reader): string | null {
  return minutesLeft(timeMs, nowMs) > 0 ? clockTime(slotOf(timeMs), timeZone) : null;
}

export function endClock(timeMs: number, { timeZone }: Reader): string {
  return clockTime(Math.ceil(timeMs / SLOT_MS) * SLOT_MS, timeZone);
}

export function whenOf(timeMs: number, reader: Reader): string {
  const { about, now } = PHRASES[reader.language];
  const clock = startClock(timeMs, reader);
  return clock ? about(clock) : now;
}

export function countdownTo(timeMs: number, reader: Reader): string {
  const { countdown, now } = PHRASES[reader.language];
  const clock = startClock(timeMs, reader);
  return clock ? countdown(minutesLeft(timeMs, reader.nowMs), clock) : now;
}

export function endOf(ending: Ending, untilMs: number, horizonMs: number, reader: Reader): string {
  if (untilMs === Infinity) return ending.beyond(endClock(horizonMs, reader));
  return untilMs <= reader.nowMs ? ending.now : ending.at(endClock(untilMs, reader));
}

export function whereOf({ km, side }: Gap, { language }: Reader): string {
  return PHRASES[language].gap(Math.max(1, Math.round(km)), side);
}

const tensOf = (chance: number): number => 10 * Math.round(10 * chance);

/** In tens, and never 0 or 100. */
export function percentOf(chance: number, { language }: Reader): string {
  const { percent, under } = PHRASES[language];
  const tens = tensOf(chance);
  return tens === 0 ? `${under} ${percent(10)}` : percent(Math.min(90, tens));
}

/** By the figure that is shown, so that the word and the figure agree. */
export function isLikely(chance: number): boolean {
  return tensOf(chance) >= LIKELY_PERCENT;
}

/** The parts that there are, as one line with a capital. */
export function lineOf(...parts: (string | null)[]): string {
  const line = parts.filter((part) => part).join(' · ');
  return line.charAt(0).toUpperCase() + line.slice(1);
}

/** Control characters and bidi overrides in a name would break or reorder the rest of a line. */
export function plainName(name: string | null): string | null {
  return name?.replace(/[\p{Cc}\s\u202A-\u202E\u2066-\u2069]+/gu, ' ') ?? null;
}
