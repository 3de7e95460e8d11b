import { tzOffset } from '@date-fns/tz';
import { lightFormat } from 'date-fns/lightFormat';

import { MINUTE_MS, SLOT_MS, toIso } from '../time.ts';

/** Every alert of a frame names the same few slots, and asking for a zone's offset is slow. */
const slotClocks = new Map<string, Map<number, string>>();
const SLOTS_KEPT = 64;

/** A 24-hour clock time, in the given IANA zone or else the machine's. */
export function clockTime(timeMs: number, timeZone?: string): string {
  if (!timeZone) return lightFormat(timeMs, 'HH:mm');
  const known = slotClocks.get(timeZone) ?? new Map<number, string>();
  let clock = known.get(timeMs);
  if (clock) return clock;
  // Ten times as fast as formatting in the zone.
  clock = toIso(timeMs + tzOffset(timeZone, new Date(timeMs)) * MINUTE_MS).slice(11, 16);
  if (timeMs % SLOT_MS === 0) {
    if (known.size >= SLOTS_KEPT) known.clear();
    slotClocks.set(timeZone, known.set(timeMs, clock));
  }
  return clock;
}
