import { decodeDbz, encodeDbz, UNOBSERVED, type Field } from '../radar/field.ts';
import { GRID } from '../radar/grid.ts';
import { BLOCK_PX, blockOf, emptyPlane, type Plane } from './blocks.ts';

/** The share of each block that is unobserved, has 20 dBZ, has 35 dBZ, and counts as storm. */
export type Cover = Record<'unobserved' | 'rain' | 'heavy' | 'storm', Plane>;

const PIXEL = 1 / BLOCK_PX ** 2;
const [RAIN, HEAVY] = [encodeDbz(20), encodeDbz(35)];
/** Stronger echo lasts longer: a pixel counts a seventh at 40 dBZ, half at 44 and all but fully at 52. */
const STORM_OF_CODE = Float32Array.from({ length: 256 }, (_, code) =>
  decodeDbz(code) < 30 ? 0 : PIXEL / (1 + Math.exp((44 - decodeDbz(code)) / 2.2)),
);

const covers = new WeakMap<Field, Cover>();

export function coverOf(field: Field): Cover {
  if (covers.has(field)) return covers.get(field)!;
  const [unobserved, rain, heavy, storm] = [emptyPlane(), emptyPlane(), emptyPlane(), emptyPlane()];
  for (let row = 0, i = 0; row < GRID.height; row++) {
    for (let col = 0; col < GRID.width; col++, i++) {
      const code = field[i]!;
      if (code < RAIN) continue;
      const block = blockOf(col, row);
      if (code === UNOBSERVED) unobserved[block]! += PIXEL;
      else {
        rain[block]! += PIXEL;
        if (code >= HEAVY) heavy[block]! += PIXEL;
        storm[block]! += STORM_OF_CODE[code]!;
      }
    }
  }
  return covers.set(field, { unobserved, rain, heavy, storm }).get(field)!;
}

/** The part of a field's storm cover that these pixels give. */
export function stormCoverOf(field: Field, pixels: readonly number[]): Plane {
  const storm = emptyPlane();
  for (const i of pixels)
    storm[blockOf(i % GRID.width, i / GRID.width)]! += STORM_OF_CODE[field[i]!]!;
  return storm;
}
