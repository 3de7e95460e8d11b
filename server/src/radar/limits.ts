/** The largest real file is OPERA's, of 4 MB and 3800 × 4400 pixels. */
export const MAX_FILE_BYTES = 64 * 2 ** 20;
const MAX_PIXELS = 25_000_000;

export function checkPixelCount(count: number): void {
  if (!(count > 0 && count <= MAX_PIXELS)) {
    throw new Error(`it declares ${count} pixels, and the limit is ${MAX_PIXELS}`);
  }
}
