import { encodeDbz, UNOBSERVED, type Field } from '../../radar/field.ts';
import { GRID } from '../../radar/grid.ts';

/** Weaker echo is mostly stratiform, and often drifts differently from the storms in it. */
const FLOOR_CODE = encodeDbz(22);

/** Echo in dB above the floor. NaN is not observed. */
export interface Heights {
  scale: number;
  width: number;
  height: number;
  values: Float32Array;
}

/** Halves one axis with a binomial filter, and transposes, so that twice is a whole halving. */
function halveRows(values: Float32Array, width: number, height: number): Float32Array {
  const half = width >> 1;
  const halved = new Float32Array(half * height);
  for (let row = 0; row < height; row++) {
    for (let col = 1, i = row * width + 2; col < half - 1; col++, i += 2)
      halved[col * height + row] =
        (values[i - 1]! + 3 * (values[i]! + values[i + 1]!) + values[i + 2]!) / 8;
    halved[row] = halved[(half - 1) * height + row] = NaN;
  }
  return halved;
}

export function halve({ scale, width, height, values }: Heights): Heights {
  return {
    scale: scale * 2,
    width: width >> 1,
    height: height >> 1,
    values: halveRows(halveRows(values, width, height), height, width >> 1),
  };
}

/** A field's heights at half of the grid's resolution. */
export function heightsOf(field: Field): Heights {
  const values = new Float32Array(GRID.size);
  for (let i = 0; i < GRID.size; i++)
    if (field[i]! > FLOOR_CODE)
      values[i] = field[i] === UNOBSERVED ? NaN : (field[i]! - FLOOR_CODE) / 2;
  return halve({ scale: 1, width: GRID.width, height: GRID.height, values });
}
