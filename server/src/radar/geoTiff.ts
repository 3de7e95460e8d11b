import { fromArrayBuffer, type GeoTIFFImage } from 'geotiff';

import { encodeDbz, NO_ECHO, UNOBSERVED, type Field } from './field.ts';
import { checkPixelCount } from './limits.ts';
import { placementOf, resample, type RasterLayout } from './placement.ts';

const DPC_NO_ECHO = -9998;
const OPERA_UNOBSERVED = -9999000;
const FLOATING_POINT = 3;
const PIXEL_IS_POINT = 2;

function projectionOf(keys: Record<string, unknown>): string {
  const rest = `+x_0=${keys.ProjFalseEastingGeoKey ?? 0} +y_0=${keys.ProjFalseNorthingGeoKey ?? 0} +ellps=WGS84 +units=m`;
  // The projection comes first: Radar-DPC's grid is in metres, yet also names EPSG:4326.
  if (keys.ProjCoordTransGeoKey === 1) {
    return `+proj=tmerc +lat_0=${keys.ProjNatOriginLatGeoKey} +lon_0=${keys.ProjNatOriginLongGeoKey} +k=${keys.ProjScaleAtNatOriginGeoKey ?? 1} ${rest}`;
  }
  if (keys.ProjCoordTransGeoKey === 10) {
    return `+proj=laea +lat_0=${keys.ProjCenterLatGeoKey} +lon_0=${keys.ProjCenterLongGeoKey} ${rest}`;
  }
  const projected = keys.ProjCoordTransGeoKey ?? keys.ProjectedCSTypeGeoKey;
  if (!projected && keys.GeographicTypeGeoKey === 4326) return 'WGS84';
  throw new Error('its projection is not EPSG:4326, transverse Mercator or Lambert azimuthal');
}

function layoutOf(image: GeoTIFFImage): RasterLayout {
  const keys = image.getGeoKeys() ?? {};
  const projection = projectionOf(keys);
  const [x, y] = image.getOrigin() as [number, number];
  const [stepX, stepY] = image.getResolution() as [number, number];
  const inset = keys.GTRasterTypeGeoKey === PIXEL_IS_POINT ? 0.5 : 0;
  return {
    projection,
    left: x - inset * stepX,
    top: y - inset * stepY,
    pixelWidth: stepX,
    pixelHeight: -stepY,
    width: image.getWidth(),
    height: image.getHeight(),
  };
}

/** Reads band 1 as dBZ, decoding only the strips or tiles that the grid needs. */
export async function decodeGeoTiff(bytes: ArrayBuffer): Promise<Field> {
  const image = await (await fromArrayBuffer(bytes)).getImage();
  if (image.getSampleFormat() !== FLOATING_POINT)
    throw new Error('its pixels are not floating-point dBZ');
  checkPixelCount(image.getTileWidth() * image.getTileHeight() * image.getSamplesPerPixel());
  await checkWhole(image, bytes.byteLength);
  const placement = placementOf(layoutOf(image));
  const { left, top, right, bottom } = placement.window;
  const values = await image.readRasters({
    window: [left, top, right, bottom],
    samples: [0],
    interleave: true,
  });
  const noData = image.getGDALNoData();
  // Only OPERA writes "no echo" as NaN. From anyone else it may as well mean "not observed".
  const nanCode = noData === OPERA_UNOBSERVED ? NO_ECHO : UNOBSERVED;
  return resample(placement, values, (value) => {
    if (Number.isNaN(value)) return nanCode;
    if (value === noData) return UNOBSERVED;
    return value === DPC_NO_ECHO ? NO_ECHO : encodeDbz(value);
  });
}

/** The library reads a block that is cut short or left out as zeros, which would be a dry sky. */
async function checkWhole(image: GeoTIFFImage, byteLength: number): Promise<void> {
  const block = image.isTiled ? 'Tile' : 'Strip';
  const offsets = (await image.fileDirectory.loadValue(`${block}Offsets`)) as ArrayLike<number>;
  const counts = (await image.fileDirectory.loadValue(`${block}ByteCounts`)) as ArrayLike<number>;
  if (
    Array.from(offsets).some(
      (offset, i) => !counts[i] || Number(offset) + Number(counts[i]) > byteLength,
    )
  ) {
    throw new Error('it is truncated');
  }
}
