import { inflateSync } from 'node:zlib';

import { BaseDecoder, getDecoder, type GeoTIFFImage, type Pool } from 'geotiff';

import { messageOf } from '../../log.ts';
import { checkUnpackedSize } from '../limits.ts';
import { unpackLzw } from './lzw.ts';
import type { Placement } from './placement.ts';

const LZW = 5;
const DEFLATE = [8, 32946];
const FLOATING_POINT_PREDICTOR = 3;
const SWAPS = { 16: 'swap16', 32: 'swap32', 64: 'swap64' } as const;

/** The library reads a block that is cut short or left out as zeros, which would be a dry sky. */
async function checkWhole(image: GeoTIFFImage, byteLength: number): Promise<void> {
  const block = image.isTiled ? 'Tile' : 'Strip';
  const offsets = (await image.fileDirectory.loadValue(`${block}Offsets`)) as ArrayLike<number>;
  const counts = (await image.fileDirectory.loadValue(`${block}ByteCounts`)) as ArrayLike<number>;
  const isWhole = (offset: number, i: number): boolean =>
    counts[i]
      ? offset > 0 && offset + counts[i] <= byteLength
      : // GDAL leaves out a block of nothing but its no-data value.
        offset === 0 && Boolean(image.getGDALNoData());
  if (!Array.from(offsets).every(isWhole)) throw new Error('it is truncated');
}

/** Unpacks a strip or tile to exactly the size that the tags give it, in little-endian order. */
class BlockDecoder extends BaseDecoder {
  private readonly sizes: number[];
  private readonly swap: (typeof SWAPS)[keyof typeof SWAPS] | undefined;

  constructor(
    image: GeoTIFFImage,
    private readonly compression: number,
    parameters: BaseDecoder['parameters'],
  ) {
    super({ ...parameters, tileHeight: image.getTileHeight() });
    const rowBytes =
      image.getTileWidth() *
      (image.planarConfiguration === 1 ? image.getBytesPerPixel() : image.getSampleByteSize(0));
    const last = Math.ceil(image.getHeight() / image.getTileHeight()) - 1;
    this.sizes = [image.getTileHeight() * rowBytes, image.getBlockHeight(last) * rowBytes];
    checkUnpackedSize(this.sizes[0]!);
    // That predictor has a byte order of its own, which the library undoes.
    if (!image.littleEndian && parameters.predictor !== FLOATING_POINT_PREDICTOR)
      this.swap = SWAPS[image.getBitsPerSample() as keyof typeof SWAPS];
  }

  override async decodeBlock(packed: ArrayBufferLike): Promise<ArrayBufferLike> {
    const bytes = await this.unpack(packed).catch((cause) => {
      throw new Error(`its pixels are damaged (${messageOf(cause)})`, { cause });
    });
    if (!this.sizes.includes(bytes.length))
      throw new Error(
        `its pixels are damaged (a block has ${bytes.length} bytes, not ${this.sizes[0]})`,
      );
    const { buffer } = new Uint8Array(bytes);
    if (this.swap) Buffer.from(buffer)[this.swap]();
    return buffer;
  }

  private async unpack(packed: ArrayBufferLike): Promise<Uint8Array> {
    const mostBytes = this.sizes[0]!;
    if (this.compression === LZW) return unpackLzw(new Uint8Array(packed), mostBytes);
    if (DEFLATE.includes(this.compression))
      return inflateSync(new Uint8Array(packed), { maxOutputLength: mostBytes });
    const decoder = await getDecoder(this.compression, this.parameters);
    return new Uint8Array(await decoder.decodeBlock(packed));
  }
}

/** Band 1 inside the window. Only the strips or tiles that it touches are unpacked. */
export async function readWindow(
  image: GeoTIFFImage,
  { left, top, right, bottom }: Placement['window'],
  byteLength: number,
): Promise<ArrayLike<number>> {
  checkUnpackedSize((right - left) * (bottom - top) * image.getSampleByteSize(0));
  await checkWhole(image, byteLength);
  const pool: Pick<Pool, 'bindParameters'> = {
    bindParameters(compression, parameters) {
      const decoder = new BlockDecoder(image, compression, parameters);
      image.littleEndian = true;
      return decoder;
    },
  };
  return image.readRasters({
    window: [left, top, right, bottom],
    samples: [0],
    interleave: true,
    pool: pool as Pool,
  });
}
