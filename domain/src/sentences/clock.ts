import { tzOffset } from '@date-fns/tz';
import { lightFormat } from 'date-fns/lightFormat';

import { MINUTE_MS, toIso } from '../time/time.ts';

/** Every alert of a frame names the same few minutes, and asking for a zone's offset is slow. */
const clocksByZone = new Map<string, Map<number, string>>();
const MINUTES_KEPT = 256;

/** A 24-hour clock time, in the given IANA zone or else the machine's. */
export function clockTime(timeMs: number, timeZone?: string): string {
  if (!timeZone) return lightFormat(timeMs, 'HH:mm');
  const known = clocksByZone.get(timeZone) ?? new Map<number, string>();
  const minute = Math.floor(timeMs / MINUTE_MS);
  let clock = known.get(minute);
  if (clock) return clock;
  // Ten times as fast as formatting in the zone.
  clock = toIso(timeMs + tzOffset(timeZone, new Date(timeMs)) * MINUTE_MS).slice(11, 16);
  if (known.size >= MINUTES_KEPT) known.clear();
  clocksByZone.set(timeZone, known.set(minute, clock));
  return clock;
}
