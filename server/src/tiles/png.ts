import { promisify } from 'node:util';
import { crc32, deflate } from 'node:zlib';

const SIGNATURE = Buffer.from('\x89PNG\r\n\x1a\n', 'latin1');
const BITS_A_PIXEL = 4;
const INDEXED_COLOUR = 3;

function chunk(type: string, data: Uint8Array): Buffer {
  const bytes = Buffer.alloc(data.length + 12);
  bytes.writeUInt32BE(data.length);
  bytes.write(type, 4, 'latin1');
  bytes.set(data, 8);
  bytes.writeUInt32BE(crc32(bytes.subarray(4, -4)), data.length + 8);
  return bytes;
}

/** Each row is a filter byte of 0, then two pixels a byte. */
export const rowBytes = (sizePx: number): number => 1 + sizePx / 2;

/** A square picture of up to 16 colours. The PNG libraries take 4 to 7 times as long for this. */
export async function palettePng(
  rows: Uint8Array,
  sizePx: number,
  palette: readonly { colour: string; opacity: number }[],
): Promise<Buffer> {
  const header = Buffer.from([0, 0, 0, 0, 0, 0, 0, 0, BITS_A_PIXEL, INDEXED_COLOUR, 0, 0, 0]);
  header.writeUInt32BE(sizePx, 0);
  header.writeUInt32BE(sizePx, 4);
  return Buffer.concat([
    SIGNATURE,
    chunk('IHDR', header),
    chunk('PLTE', Buffer.from(palette.map(({ colour }) => colour.slice(1)).join(''), 'hex')),
    chunk(
      'tRNS',
      Uint8Array.from(palette, ({ opacity }) => Math.round(opacity * 255)),
    ),
    chunk('IDAT', await promisify(deflate)(rows)),
    chunk('IEND', new Uint8Array()),
  ]);
}
