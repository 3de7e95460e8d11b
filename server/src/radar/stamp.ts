import { HOUR_MS, MINUTE_MS, toIso } from '@storm-alert/domain';

/** A colon, or what systems and people put in its place in a file's name. */
const COLON = String.raw`(?:[:._h\-\uA789\uF03A\uF022\uFF1A]|%3A)`;
const BETWEEN = String.raw`(?:[T_,\s-]*|\s(?:at|alle|à)\s)`;
const TIME = String.raw`(?<hour>\d\d|\d(?=\D))(?<colon>${COLON}?)(?<minute>\d\d)(?<seconds>(?:\k<colon>|m)\d\d(?:[.,]\d+|\d{3}(?!\d))?(?!\d))?(?<rest>.*)`;
const DAY_FIRST = new RegExp(
  String.raw`(?<!\d)(?<day>\d\d)[-._](?<month>\d\d)[-._](?<year>(?:19|20)\d\d)${BETWEEN}${TIME}`,
  'i',
);
const YEAR_FIRST = new RegExp(
  String.raw`(?<!\d)(?<year>(?:19|20)\d\d)[-._]?(?<month>\d\d)[-._]?(?<day>\d\d)${BETWEEN}${TIME}`,
  'i',
);
const OFFSET = new RegExp(
  String.raw`^(?<named>[_\s]?(?:UTC|GMT))?[_\s]?(?<sign>[+−-]|%2B)(?<hours>[01]?\d)(?:${COLON}?(?<minutes>[0-5]\d))?(?!\d)`,
  'i',
);
const HALF_DAY = /^[_\s]?([AP])\.?M(?![a-z])/i;
const ZONE_HOURS: Record<string, number> = { CET: 1, MEZ: 1, CEST: 2, MESZ: 2 };

/** How far ahead of UTC the words after a time say that it is. */
function offsetMsIn(rest: string, clockMs: number, colon: string): number {
  const word = /^[_\s(-]*([a-z]+)/i.exec(rest)?.[1]!.toUpperCase() ?? '';
  if (/^(LOCALE?|LT)$/.test(word))
    throw new Error('its name gives a local time; add the offset, such as +0100');
  const offset = OFFSET.exec(rest)?.groups;
  if (!offset) return (ZONE_HOURS[word] ?? 0) * HOUR_MS;
  const { named, sign, hours, minutes } = offset;
  const sizeMs = Number(hours) * HOUR_MS + Number(minutes ?? 0) * MINUTE_MS;
  if (sign === '-' && !named) {
    // A copy's number, or the end of a period, follows a hyphen just as an offset does.
    if (Number(hours) > 12 || !(minutes ? /00|30/.test(minutes) : colon === ':')) return 0;
    if (['', '-'].includes(colon) || (sizeMs > clockMs && sizeMs <= clockMs + HOUR_MS))
      throw new Error(
        `its name’s time may end in an offset or not; write Z or UTC-${hours} after it`,
      );
  }
  return /[−-]/.test(sign!) ? -sizeMs : sizeMs;
}

/**
 * The time in a file's name, to the minute: 20250315T1300Z, 20250315130002, 2025-03-15 14:00+01:00
 * or 15-03-2025-13-00. It is UTC unless the name says otherwise. Throws if that is unclear.
 */
export function timeInName(name: string): number | undefined {
  const parts = (DAY_FIRST.exec(name) ?? YEAR_FIRST.exec(name))?.groups;
  if (!parts) return undefined;
  const { year, month, day, minute, colon, rest } = parts;
  const half = HALF_DAY.exec(rest!);
  const hour = half
    ? (Number(parts.hour) % 12) + (/p/i.test(half[1]!) ? 12 : 0)
    : Number(parts.hour);
  const date = `${year}-${month}-${day}`;
  const dayMs = Date.parse(date);
  const clockMs = hour * HOUR_MS + Number(minute) * MINUTE_MS;
  // JavaScript takes 30 February for a day in March.
  if (!dayMs || !toIso(dayMs).startsWith(date) || Number(minute) > 59 || clockMs > 24 * HOUR_MS)
    return undefined;
  return dayMs + clockMs - offsetMsIn(rest!.slice(half?.[0].length), clockMs, colon!);
}
