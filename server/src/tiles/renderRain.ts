import { INTENSITY_DBZ, RAIN_RAMP, type RadarFrame } from '@storm-alert/domain';

import { decodeDbz, encodeDbz, isEcho, type Field } from '../radar/field.ts';
import { GRID } from '../radar/grid.ts';
import { palettePng, rowBytes } from './png.ts';
import { lookUp, soften, tableOf } from './soften.ts';

// Clear pixels have the rain's colour, or a map that blends them would darken its edge.
const PALETTE = [{ ...RAIN_RAMP[0]!, opacity: 0 }, ...RAIN_RAMP];
/** A forecast is blurrier, as it is less certain, and so needs only half the pixels each way. */
const LOOK = { observed: { passes: 2, scale: 1 }, forecast: { passes: 5, scale: 0.5 } };
const [DRY, WETTEST] = [encodeDbz(0), encodeDbz(INTENSITY_DBZ[2])];
const RAIN_OF_CODE = tableOf((code) =>
  isEcho(code) ? Math.max(DRY, Math.min(WETTEST, code)) : DRY,
);
const SHADE_OF_CODE = tableOf(
  (code) => 1 + RAIN_RAMP.findLastIndex(({ fromDbz }) => decodeDbz(code) >= fromDbz),
);

/** The grid's rain alone, soft enough to be enlarged. Storms and unobserved ground are contours. */
export function renderRain(field: Field, kind: RadarFrame['kind']): Promise<Buffer> {
  const { passes, scale } = LOOK[kind];
  const soft = soften(lookUp(field, RAIN_OF_CODE), passes);
  const [width, height] = [Math.ceil(GRID.width * scale), Math.ceil(GRID.height * scale)];
  const stride = rowBytes(width);
  const rows = new Uint8Array(stride * height);
  for (let y = 0; y < height; y++) {
    const first = Math.floor(((y + 0.5) * GRID.height) / height) * GRID.width;
    for (let x = 0; x < width; x++) {
      const shade = SHADE_OF_CODE[soft[first + Math.floor(((x + 0.5) * GRID.width) / width)]! | 0]!;
      rows[y * stride + 1 + (x >> 1)]! |= shade << (x & 1 ? 0 : 4);
    }
  }
  return palettePng(rows, { width, height }, PALETTE);
}
