import { encodeDbz, UNOBSERVED, type Field } from '../radar/field.ts';
import { GRID } from '../radar/grid.ts';

/** Weaker echo is mostly stratiform, and often drifts differently from the storms in it. */
const FLOOR_CODE = encodeDbz(22);
const HALVINGS = 4;

/** Echo in dB above the floor, at 1/`scale` of the grid's resolution. NaN is not observed. */
export interface Level {
  scale: number;
  width: number;
  height: number;
  values: Float32Array;
}

const TAPS = [1, 3, 3, 1];

/** Halves one axis with a binomial filter, and transposes, so that twice is a whole halving. */
function halveRows(
  values: Float32Array,
  width: number,
  height: number,
  gapsCount: boolean,
): Float32Array {
  const half = width >> 1;
  const halved = new Float32Array(half * height);
  for (let row = 0; row < height; row++) {
    for (let col = 0; col < half; col++) {
      let sum = 0;
      let weight = 0;
      for (let tap = 0; tap < 4; tap++) {
        const value = values[row * width + Math.max(0, Math.min(width - 1, 2 * col + tap - 1))]!;
        if (!gapsCount && Number.isNaN(value)) continue;
        sum += value * TAPS[tap]!;
        weight += TAPS[tap]!;
      }
      halved[col * height + row] = sum / weight;
    }
  }
  return halved;
}

const pyramids = new WeakMap<Field, Level[]>();

/** Coarsest first. Each frame serves several cycles, so its pyramid is kept as long as it is. */
export function pyramidOf(field: Field): Level[] {
  const known = pyramids.get(field);
  if (known) return known;
  const full = new Float32Array(GRID.size);
  for (let i = 0; i < GRID.size; i++)
    full[i] = field[i] === UNOBSERVED ? NaN : Math.max(0, field[i]! - FLOOR_CODE) / 2;
  let level: Level = { scale: 1, width: GRID.width, height: GRID.height, values: full };
  const levels: Level[] = [];
  for (let step = 0; step < HALVINGS; step++) {
    const { scale, width, height, values } = level;
    const halved = halveRows(
      halveRows(values, width, height, step === 0),
      height,
      width >> 1,
      step === 0,
    );
    level = { scale: scale * 2, width: width >> 1, height: height >> 1, values: halved };
    levels.unshift(level);
  }
  pyramids.set(field, levels);
  return levels;
}
