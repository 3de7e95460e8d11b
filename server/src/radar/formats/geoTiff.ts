import { fromArrayBuffer, type GeoTIFFImage } from 'geotiff';

import { encodeDbz, NO_ECHO, UNOBSERVED, type Field } from '../field.ts';
import { placementOf, resample, type RasterLayout } from './placement.ts';
import { systemOf, type GeoKeys } from './projection.ts';
import { readWindow } from './tiffPixels.ts';

const DPC_UNOBSERVED = -9999;
const DPC_NO_ECHO = -9998;
const OPERA_UNOBSERVED = -9999000;
const FLOATING_POINT = 3;
const PIXEL_IS_POINT = 2;

/** The model's x and y at raster point (0, 0), and their steps by column and by row. */
function affineOf({ fileDirectory }: GeoTIFFImage): [number, number, number, number] {
  const tie = fileDirectory.getValue('ModelTiepoint');
  const scale = fileDirectory.getValue('ModelPixelScale');
  if (tie && scale) {
    const [col = 0, row = 0, , x = NaN, y = NaN] = tie;
    return [x - col * scale[0]!, y + row * scale[1]!, scale[0]!, -scale[1]!];
  }
  const matrix = fileDirectory.getValue('ModelTransformation');
  if (!matrix) throw new Error('it is a TIFF without georeferencing');
  if (matrix[1] || matrix[4]) throw new Error('its grid is rotated');
  return [matrix[3]!, matrix[7]!, matrix[0]!, matrix[5]!];
}

function layoutOf(image: GeoTIFFImage): RasterLayout {
  const [x, y, stepX, stepY] = affineOf(image);
  const keys = image.getGeoKeys() ?? {};
  const { projection, unit } = systemOf(keys as GeoKeys);
  const inset = keys.GTRasterTypeGeoKey === PIXEL_IS_POINT ? 0.5 : 0;
  return {
    projection,
    left: (x - inset * stepX) * unit,
    top: (y - inset * stepY) * unit,
    pixelWidth: stepX * unit,
    pixelHeight: -stepY * unit,
    width: image.getWidth(),
    height: image.getHeight(),
  };
}

/** Reads band 1 as dBZ. */
export async function decodeGeoTiff(bytes: ArrayBuffer): Promise<Field> {
  const tiff = await fromArrayBuffer(bytes);
  // geotiff 3.0.5 takes the arrays that it loads later for little-endian (its issue 535).
  tiff.parser.eager = true;
  const image = await tiff.getImage();
  if (image.getSampleFormat() !== FLOATING_POINT)
    throw new Error('its pixels are not floating-point dBZ');
  const placement = placementOf(layoutOf(image));
  const values = await readWindow(image, placement.window, bytes.byteLength);
  const band = await image.getGDALMetadata(0);
  const [gain, offset] = [Number(band?.SCALE ?? 1), Number(band?.OFFSET ?? 0)];
  const noData = Math.fround(image.getGDALNoData() ?? NaN);
  // Only OPERA writes "no echo" as NaN. From anyone else it may as well mean "not observed".
  const nanCode = noData === OPERA_UNOBSERVED ? NO_ECHO : UNOBSERVED;
  return resample(placement, values, (value) => {
    if (Number.isNaN(value)) return nanCode;
    if (Math.fround(value) === noData || value === DPC_UNOBSERVED) return UNOBSERVED;
    return value === DPC_NO_ECHO ? NO_ECHO : encodeDbz(value * gain + offset);
  });
}
