import fc from 'fast-check';

import { encodeDbz, isEcho, UNOBSERVED } from '../../src/radar/field.ts';

/** Ways to damage a file of this size. Most fall near its ends, where the formats keep their headers. */
export function damageTo(size) {
  const head = Math.min(size - 1, 9000);
  const at = fc.oneof(
    fc.nat(300),
    fc.nat(head),
    fc.nat(400).map((back) => size - 1 - back),
    fc.nat(size - 1),
  );
  const change = fc.oneof(
    { weight: 5, arbitrary: fc.record({ at, bit: fc.nat(7) }) },
    {
      weight: 3,
      arbitrary: fc.record({
        at,
        fill: fc.oneof(fc.constantFrom(0, 127, 255), fc.nat(255)),
        length: fc.constantFrom(1, 2, 4, 8),
      }),
    },
    { weight: 1, arbitrary: fc.record({ at, fill: fc.constant(0), length: fc.constant(4096) }) },
  );
  return fc.noBias(fc.array(change, { minLength: 1, maxLength: 3 }));
}

export function damaged(whole, changes) {
  const bytes = Buffer.from(whole);
  for (const { at, bit, fill, length } of changes) {
    if (length) bytes.fill(fill, at, Math.min(bytes.length, at + length));
    else bytes[at] ^= 1 << bit;
  }
  return bytes;
}

const STRONG = encodeDbz(45);

/** Whether most of a field's strong echo shows in another as observed, but no storm. */
export function hidesStorms(field, truth) {
  let [strong, hidden] = [0, 0];
  for (const [i, code] of truth.entries()) {
    if (!isEcho(code) || code < STRONG) continue;
    strong++;
    if (field[i] !== UNOBSERVED && field[i] < encodeDbz(35)) hidden++;
  }
  return hidden > strong / 2;
}
