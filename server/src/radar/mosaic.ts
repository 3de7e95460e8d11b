import { UNOBSERVED, type Field } from './field.ts';
import { colOf, GRID, latOf } from './grid.ts';

/** France's eastern border as latitude and longitude, to within about 10 km. */
const BORDER = [
  [42, 7.53],
  [43.78, 7.53],
  [44.1, 7.7],
  [44.35, 6.9],
  [44.7, 7.05],
  [45.1, 6.63],
  [45.4, 7.17],
  [45.8, 6.81],
  [47.6, 6.8],
] as const;

function borderCol(row: number): number {
  const lat = latOf(row + 0.5);
  const next = Math.max(
    1,
    BORDER.findIndex(([atLat]) => atLat >= lat),
  );
  const [[lat0, lon0], [lat1, lon1]] = [BORDER[next - 1]!, BORDER[next]!];
  return colOf(lon0 + ((lon1 - lon0) * (lat - lat0)) / (lat1 - lat0));
}

const higher = (a: number, b: number): number =>
  a === UNOBSERVED || (b !== UNOBSERVED && b > a) ? b : a;

/**
 * The national composite first; the regional volumes, whose clutter is unknown, where it has no
 * data; OPERA where neither has. Over France, which OPERA's radars see best, the higher composite.
 */
export function mosaic(
  national: Field | undefined,
  volumes: readonly Field[],
  opera: Field | undefined,
): Field {
  const field = new Uint8Array(GRID.size);
  for (let row = 0; row < GRID.height; row++) {
    const border = borderCol(row);
    for (let col = 0; col < GRID.width; col++) {
      const i = row * GRID.width + col;
      let code = national?.[i] ?? UNOBSERVED;
      if (code === UNOBSERVED) for (const volume of volumes) code = higher(code, volume[i]!);
      field[i] = opera && (code === UNOBSERVED || col < border) ? higher(code, opera[i]!) : code;
    }
  }
  return field;
}
