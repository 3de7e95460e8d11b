import { deflateSync } from 'node:zlib';

import { globals } from 'geotiff';

const [ASCII, SHORT, LONG, DOUBLE] = [2, 3, 4, 12];
const WRITERS = {
  [ASCII]: [1, 'setUint8'],
  [SHORT]: [2, 'setUint16'],
  [LONG]: [4, 'setUint32'],
  [DOUBLE]: [8, 'setFloat64'],
};

export function packLzw(bytes) {
  let [table, bits, run] = [new Map(), 9, bytes[0]];
  const digits = [];
  const put = (code) => digits.push(code.toString(2).padStart(bits, '0'));
  put(256);
  for (const byte of bytes.subarray(1)) {
    const known = table.get(run * 256 + byte);
    if (!known) {
      put(run);
      table.set(run * 256 + byte, 258 + table.size);
      if (258 + table.size === 4094) {
        put(256);
        [table, bits] = [new Map(), 9];
      } else if (258 + table.size === 2 ** bits) bits++;
    }
    run = known ?? byte;
  }
  put(run);
  if (259 + table.size === 2 ** bits) bits++;
  put(257);
  return Buffer.from(
    digits
      .join('')
      .match(/.{1,8}/g)
      .map((eight) => parseInt(eight.padEnd(8, '0'), 2)),
  );
}

const PACKERS = { 1: (bytes) => bytes, 5: packLzw, 8: deflateSync };

function rowBytes(floats, predictor, bigEndian) {
  const bytes = Buffer.from(Float32Array.from(floats).buffer);
  if (predictor === 3) {
    const planes = Uint8Array.from(
      bytes,
      (_, i) => bytes[(i % floats.length) * 4 + 3 - Math.floor(i / floats.length)],
    );
    return planes.map((byte, i) => byte - (planes[i - 1] ?? 0));
  }
  const words = new Uint32Array(bytes.buffer);
  if (predictor === 2) words.set(words.map((word, i) => word - (words[i - 1] ?? 0)));
  return bigEndian ? bytes.swap32() : bytes;
}

function geoKeyTags(keys) {
  const ids = Object.fromEntries(
    Object.entries(globals.geoKeyNames).map(([id, name]) => [name, +id]),
  );
  const doubles = [0];
  const entries = Object.entries(keys).flatMap(([name, value]) =>
    /Origin|False|Center|Axis|Flat/.test(name)
      ? [ids[name], 34736, 1, doubles.push(value) - 1]
      : [ids[name], 0, 1, value],
  );
  return { 34735: [SHORT, [1, 1, 0, entries.length / 4, ...entries]], 34736: [DOUBLE, doubles] };
}

/** A float32 GeoTIFF, written from the TIFF 6.0 and GeoTIFF 1.1 specifications. `tags` maps ids to [type, values]. */
export function tiffOf({
  width,
  height,
  valueAt,
  keys,
  tags,
  bigEndian = false,
  compression = 1,
  predictor = 1,
  tile = 0,
  rowsPerStrip = 1,
  pack = PACKERS[compression],
}) {
  const [across, down] = tile ? [tile, tile] : [width, rowsPerStrip];
  const blocks = [];
  for (let top = 0; top < height; top += down) {
    for (let left = 0; left < width; left += across) {
      const rows = Array.from({ length: tile || Math.min(down, height - top) }, (_, row) =>
        rowBytes(
          Array.from({ length: across }, (_, col) => valueAt(left + col, top + row)),
          predictor,
          bigEndian,
        ),
      );
      blocks.push(pack(Buffer.concat(rows)));
    }
  }
  let end = 8;
  const offsets = blocks.map(({ length }) => (end += length) - length);
  const counts = blocks.map(({ length }) => length);
  const entries = Object.entries({
    256: [LONG, [width]],
    257: [LONG, [height]],
    258: [SHORT, [32]],
    259: [SHORT, [compression]],
    284: [SHORT, [1]],
    317: [SHORT, [predictor]],
    339: [SHORT, [3]],
    ...(tile
      ? { 322: [LONG, [tile]], 323: [LONG, [tile]], 324: [LONG, offsets], 325: [LONG, counts] }
      : { 273: [LONG, offsets], 278: [LONG, [down]], 279: [LONG, counts] }),
    ...geoKeyTags(keys),
    ...tags,
  });
  const numbers = (type, values) => {
    const [size, set] = WRITERS[type];
    const view = new DataView(new ArrayBuffer(size * values.length));
    values.forEach((value, i) => view[set](i * size, value, !bigEndian));
    return Buffer.from(view.buffer);
  };
  const long = [];
  const directory = entries.flatMap(([id, [type, given]]) => {
    const values = type === ASCII ? [...Buffer.from(`${given}\0`)] : given;
    const bytes = numbers(type, values);
    const head = [numbers(SHORT, [+id, type]), numbers(LONG, [values.length])];
    if (bytes.length <= 4) return [...head, bytes, Buffer.alloc(4 - bytes.length)];
    long.push(bytes);
    return [...head, numbers(LONG, [(end += bytes.length) - bytes.length])];
  });
  const header = [Buffer.from(bigEndian ? 'MM' : 'II'), numbers(SHORT, [42]), numbers(LONG, [end])];
  return Buffer.concat([
    ...header,
    ...blocks,
    ...long,
    numbers(SHORT, [entries.length]),
    ...directory,
    Buffer.alloc(4),
  ]);
}

export const tiedAt = (x, y, step, [col, row] = [0, 0]) => ({
  33550: [DOUBLE, [step, step, 0]],
  33922: [DOUBLE, [col, row, 0, x, y, 0]],
});
export const transformed = ([a, b, c], [d, e, f]) => ({
  34264: [DOUBLE, [a, b, 0, c, d, e, 0, f, 0, 0, 0, 0, 0, 0, 0, 1]],
});
export const withScale = (scale) => ({
  42112: [ASCII, `<GDALMetadata><Item name="SCALE" sample="0">${scale}</Item></GDALMetadata>`],
});
export const withNoData = (text) => ({ 42113: [ASCII, text] });
