import { GRID } from '../radar/grid.ts';

const { width, height } = GRID;

/** In each pass a pixel is averaged with its eight neighbours, by 1-2-1 along each axis. */
export function soften(values: Uint8Array, passes: number): Float32Array {
  const soft = new Float32Array(values);
  const across = new Float32Array(GRID.size);
  for (let pass = 0; pass < passes; pass++) {
    for (let first = 0; first < GRID.size; first += width) {
      for (let i = first, last = first + width - 1; i <= last; i++)
        across[i] = soft[i > first ? i - 1 : i]! + 2 * soft[i]! + soft[i < last ? i + 1 : i]!;
    }
    for (let row = 0; row < height; row++) {
      const [up, down] = [row > 0 ? -width : 0, row < height - 1 ? width : 0];
      for (let i = row * width, end = i + width; i < end; i++)
        soft[i] = (across[i + up]! + 2 * across[i]! + across[i + down]!) / 16;
    }
  }
  return soft;
}

/** Each byte replaced by its entry in a table of 256. */
export function lookUp(codes: Uint8Array, table: Uint8Array): Uint8Array {
  const result = new Uint8Array(codes.length);
  for (let i = 0; i < codes.length; i++) result[i] = table[codes[i]!]!;
  return result;
}

export function tableOf(entry: (code: number) => number): Uint8Array {
  return Uint8Array.from({ length: 256 }, (_, code) => entry(code));
}
