import { IN_ITALY } from './areas.ts';
import { encodeDbz, higher, UNOBSERVED, type Field, type Picture } from './field.ts';
import { GRID } from './grid.ts';
import { addMissedStorms } from './missedStorms.ts';

/** From abroad, OPERA's beams pass above most rain in Italy. What they do find is there. */
const LEAST_FOREIGN_ECHO = encodeDbz(20);

/**
 * The national composite first. The regional volumes, whose clutter is unknown, where it has no data
 * or has missed a storm. Outside Italy, the higher of that and OPERA. In Italy, where OPERA has no
 * radar, only OPERA's rain, and only where nothing else sees.
 */
export function mosaic(
  national: Field | undefined,
  volumes: readonly Picture[],
  opera: Field | undefined,
): Field {
  const field = new Uint8Array(GRID.size);
  for (let i = 0; i < field.length; i++) {
    let code = national?.[i] ?? UNOBSERVED;
    if (code === UNOBSERVED) for (const volume of volumes) code = higher(code, volume.field[i]!);
    if (opera && (!IN_ITALY[i] || (code === UNOBSERVED && opera[i]! >= LEAST_FOREIGN_ECHO)))
      code = higher(code, opera[i]!);
    field[i] = code;
  }
  for (const { confirmed } of volumes)
    if (national && confirmed) addMissedStorms(field, national, confirmed);
  return field;
}
