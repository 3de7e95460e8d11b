/** The largest real file is OPERA's, of 4 MB and 3800 × 4400 pixels. */
export const MAX_FILE_BYTES = 64 * 2 ** 20;
const MAX_PIXELS = 25_000_000;
/** For what is unpacked in one piece: a strip, a tile, a chunk, or the part that covers the area. */
const MAX_UNPACKED_BYTES = 128 * 2 ** 20;

export interface DecoderLimits {
  memoryMb: number;
  seconds: number;
}

/** Real files take under a third of this memory, and under a second. */
export const DECODER_LIMITS: DecoderLimits = { memoryMb: 512, seconds: 10 };

export function checkPixelCount(count: number): void {
  if (!(count > 0 && count <= MAX_PIXELS)) {
    throw new Error(`it declares ${count} pixels, and the limit is ${MAX_PIXELS}`);
  }
}

export function checkUnpackedSize(bytes: number): void {
  if (!(bytes > 0 && bytes <= MAX_UNPACKED_BYTES)) {
    throw new Error(
      `it unpacks ${bytes} bytes at once, and the limit is ${MAX_UNPACKED_BYTES / 2 ** 20} MB`,
    );
  }
}
