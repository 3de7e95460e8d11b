import { INTENSITY_DBZ, RAIN_RAMP, type RadarFrame } from '@storm-alert/domain';

import { decodeDbz, encodeDbz, isEcho, type Field } from '../radar/field.ts';
import { GRID } from '../radar/grid.ts';
import { palettePng, rowBytes } from './png.ts';
import { lookUp, soften, tableOf } from './soften.ts';

// Clear pixels have the rain's colour, or a map that blends them would darken its edge.
const PALETTE = [{ ...RAIN_RAMP[0]!, opacity: 0 }, ...RAIN_RAMP];
/** A forecast is blurrier, as it is less certain. */
const PASSES = { observed: 3, forecast: 6 };
/** Rain so soft needs only half the grid's pixels each way, which spares a phone bytes and memory. */
const SIZE = { width: Math.ceil(GRID.width / 2), height: Math.ceil(GRID.height / 2) };
const [DRY, WETTEST] = [encodeDbz(0), encodeDbz(INTENSITY_DBZ[2])];
const RAIN_OF_CODE = tableOf((code) =>
  isEcho(code) ? Math.max(DRY, Math.min(WETTEST, code)) : DRY,
);
const SHADE_OF_CODE = tableOf(
  (code) => 1 + RAIN_RAMP.findLastIndex(({ fromDbz }) => decodeDbz(code) >= fromDbz),
);

/** The grid's value at the centre of one of the picture's pixels, from the four around it. */
function valueUnder(values: Float32Array, x: number, y: number): number {
  const col = ((x + 0.5) * GRID.width) / SIZE.width - 0.5;
  const row = ((y + 0.5) * GRID.height) / SIZE.height - 0.5;
  const i = Math.floor(row) * GRID.width + Math.floor(col);
  const across = (at: number): number => values[at]! + (values[at + 1]! - values[at]!) * (col % 1);
  return across(i) + (across(i + GRID.width) - across(i)) * (row % 1);
}

/** The grid's rain alone, soft enough to be enlarged. Storms and unobserved ground are contours. */
export function renderRain(field: Field, kind: RadarFrame['kind']): Promise<Buffer> {
  const soft = soften(lookUp(field, RAIN_OF_CODE), PASSES[kind]);
  const stride = rowBytes(SIZE.width);
  const rows = new Uint8Array(stride * SIZE.height);
  for (let y = 0; y < SIZE.height; y++) {
    for (let x = 0; x < SIZE.width; x++) {
      const shade = SHADE_OF_CODE[valueUnder(soft, x, y) | 0]!;
      rows[y * stride + 1 + (x >> 1)]! |= shade << (x & 1 ? 0 : 4);
    }
  }
  return palettePng(rows, SIZE, PALETTE);
}
