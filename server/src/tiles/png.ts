import { promisify } from 'node:util';
import { constants, crc32, deflate } from 'node:zlib';

import type { Shade } from '@storm-alert/domain';

const SIGNATURE = Buffer.from('\x89PNG\r\n\x1a\n', 'latin1');
const BITS_A_PIXEL = 4;
const INDEXED_COLOUR = 3;
const FILTER_UP = 2;

function chunk(type: string, data: Uint8Array): Buffer {
  const bytes = Buffer.alloc(data.length + 12);
  bytes.writeUInt32BE(data.length);
  bytes.write(type, 4, 'latin1');
  bytes.set(data, 8);
  bytes.writeUInt32BE(crc32(bytes.subarray(4, -4)), data.length + 8);
  return bytes;
}

/** Each row is a byte for its filter, then two pixels a byte. */
export const rowBytes = (width: number): number => 1 + Math.ceil(width / 2);

/** In place, each row but the first as its difference from the one above: a quarter less for soft rain. */
function filterUp(rows: Uint8Array, stride: number): Uint8Array {
  for (let i = rows.length - 1; i >= stride; i--) rows[i]! -= rows[i - stride]!;
  for (let i = stride; i < rows.length; i += stride) rows[i] = FILTER_UP;
  return rows;
}

/** A picture of up to 16 colours. The PNG libraries take 4 to 7 times as long for this. */
export async function palettePng(
  rows: Uint8Array,
  { width, height }: { width: number; height: number },
  palette: readonly Shade[],
): Promise<Buffer> {
  const header = Buffer.from([0, 0, 0, 0, 0, 0, 0, 0, BITS_A_PIXEL, INDEXED_COLOUR, 0, 0, 0]);
  header.writeUInt32BE(width, 0);
  header.writeUInt32BE(height, 4);
  return Buffer.concat([
    SIGNATURE,
    chunk('IHDR', header),
    chunk('PLTE', Buffer.from(palette.map(({ colour }) => colour.slice(1)).join(''), 'hex')),
    chunk(
      'tRNS',
      Uint8Array.from(palette, ({ opacity }) => Math.round(opacity * 255)),
    ),
    chunk(
      'IDAT',
      await promisify(deflate)(filterUp(rows, rowBytes(width)), { strategy: constants.Z_RLE }),
    ),
    chunk('IEND', new Uint8Array()),
  ]);
}
