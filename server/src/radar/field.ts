/** Reflectivity on the grid, north row first. A byte is `NO_ECHO`, `UNOBSERVED` or coded dBZ. */
export type Field = Uint8Array;

export const NO_ECHO = 0;
export const UNOBSERVED = 255;

/** Half-dBZ steps from −31.5 to 95. A value that no weather gives is a marker for missing data. */
export function encodeDbz(dbz: number): number {
  return dbz > -90 && dbz <= 95 ? Math.max(1, Math.round((dbz + 32) * 2)) : UNOBSERVED;
}

export function decodeDbz(code: number): number {
  return code / 2 - 32;
}

export interface Observation {
  /** On a 5-minute slot. */
  timeMs: number;
  field: Field;
}

export function isEcho(code: number): boolean {
  return code !== NO_ECHO && code !== UNOBSERVED;
}

/** The stronger of two codes. Whatever is observed beats what is not. */
export function higher(a: number, b: number): number {
  return a === UNOBSERVED || (b !== UNOBSERVED && b > a) ? b : a;
}

/** What one radar file shows. */
export interface Picture {
  field: Field;
  /** Of a polar volume: the echo that shows at more than one elevation, as clutter seldom does. */
  confirmed?: Field;
}
