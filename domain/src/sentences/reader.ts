import type { Language } from '../api/subscription.ts';
import type { Gap } from '../outlook/gap.ts';
import { shownPercent } from '../outlook/outlook.ts';
import { MINUTE_MS, slotOf } from '../time/time.ts';
import { clockTime } from './clock.ts';
import { en } from './en.ts';
import { fr } from './fr.ts';
import { it, type Phrases } from './it.ts';

export const PHRASES: Readonly<Record<Language, Phrases>> = { en, it, fr };

/** Who reads, and when. Without a zone, clock times are the machine's. */
export interface Reader {
  language: Language;
  timeZone?: string;
  nowMs: number;
  /** Their phone cannot reach the server, so no newer radar is coming. */
  cutOff?: boolean;
}

/** The time really left, rounded down to 5 minutes. 0 when there is less, or none. */
export function minutesLeft(timeMs: number, nowMs: number): number {
  return Math.max(0, slotOf(timeMs - nowMs)) / MINUTE_MS;
}

/** The clock time, rounded down to 5 minutes. Null once that has gone. */
export function clockAhead(timeMs: number, { nowMs, timeZone }: Reader): string | null {
  return slotOf(timeMs) > nowMs ? clockTime(slotOf(timeMs), timeZone) : null;
}

/** The spec's ETA, which always names the radius. */
export function etaOf(
  contactMs: number,
  inside: boolean,
  radiusKm: number,
  reader: Reader,
): string {
  const { eta } = PHRASES[reader.language];
  if (inside) return eta.already(radiusKm);
  const minutes = minutesLeft(contactMs, reader.nowMs);
  return minutes > 0 ? eta.inMinutes(radiusKm, minutes) : eta.anyMinute(radiusKm);
}

export function whereOf({ km, side }: Gap, { language }: Reader): string {
  return PHRASES[language].gap(Math.max(1, Math.round(km)), side);
}

export function percentOf(chance: number, { language }: Reader): string {
  const { percent, underTen } = PHRASES[language];
  const shown = shownPercent(chance);
  return shown === 0 ? underTen : percent(shown);
}

/** Control characters and bidi overrides in a name would break or reorder the rest of a line. */
export function plainName(name: string | null): string | null {
  return name?.replace(/[\p{Cc}\s\u202A-\u202E\u2066-\u2069]+/gu, ' ') ?? null;
}
