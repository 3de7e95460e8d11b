// TIFF 6.0, section 13. On damaged input geotiff's own decoder allocates without end.
const CLEAR = 256;
const END = 257;
const FIRST_ENTRY = 258;
const MAX_BITS = 12;

/** Each entry of the table is a run of the output so far. */
const starts = new Uint32Array(2 ** MAX_BITS);
const lengths = new Uint16Array(2 ** MAX_BITS);

/** Throws on a code that is not in the table, and rather than give more than `mostBytes`. */
export function unpackLzw(packed: Uint8Array, mostBytes: number): Uint8Array {
  const out = new Uint8Array(mostBytes);
  let size = 0;
  let entry = FIRST_ENTRY;
  let bits = 9;
  let lastLength = 0;
  for (let at = 0; at + bits <= packed.length * 8;) {
    const byte = at >>> 3;
    const word = (packed[byte]! << 16) | (packed[byte + 1]! << 8) | (packed[byte + 2] ?? 0);
    const code = (word >>> (24 - (at & 7) - bits)) & ((1 << bits) - 1);
    at += bits;
    if (code === END) break;
    if (code === CLEAR) {
      [entry, bits, lastLength] = [FIRST_ENTRY, 9, 0];
      continue;
    }
    if (lastLength > 0 && entry < starts.length) {
      starts[entry] = size - lastLength;
      lengths[entry++] = lastLength + 1;
      if (entry === (1 << bits) - 1 && bits < MAX_BITS) bits++;
    }
    if (code >= entry) throw new RangeError('an LZW code is not in its table');
    lastLength = code < CLEAR ? 1 : lengths[code]!;
    if (size + lastLength > mostBytes) throw new RangeError('it unpacks beyond its size');
    if (code < CLEAR) out[size++] = code;
    else
      for (let from = starts[code]!, end = size + lastLength; size < end;)
        out[size++] = out[from++]!;
  }
  return out.subarray(0, size);
}
