import { INTENSITY_DBZ } from '@storm-alert/domain';
import { Dataset } from 'h5wasm';

import { encodeDbz, NO_ECHO, UNOBSERVED } from '../field.ts';
import { checkPixelCount, checkUnpackedSize } from '../limits.ts';
import type { OdimNode } from './odimFile.ts';

/** Reflectivity, the best first: cleaned of clutter, then raw. */
const REFLECTIVITY = ['DBZH', 'DBZ', 'DBZV', 'TH', 'TV'];
/** Slices through the air, which a file may carry beside its maps and sweeps. */
const UPRIGHT_PRODUCTS = ['HSP', 'VSP', 'XSEC', 'RHI', 'VP', 'RAY'];
const [HDF5_INTEGER, HDF5_FLOAT] = [0, 1];

export interface OdimLayer {
  node: OdimNode;
  rows: number;
  columns: number;
  /** The raw values in these ranges of rows and columns, or all of them. */
  read(rows?: [number, number], columns?: [number, number]): ArrayLike<number>;
  codeOf(raw: number): number;
}

function coderOf(node: OdimNode, data: Dataset): OdimLayer['codeOf'] {
  const { type, size, signed } = data.metadata;
  const isFloat = type === HDF5_FLOAT;
  const gain = node.number('what/gain', isFloat ? 1 : undefined);
  const offset = node.number('what/offset', isFloat ? 0 : undefined);
  const [least, most] = isFloat
    ? [-1e4, 1e4]
    : [signed ? -(256 ** size) / 2 : 0, 256 ** size / (signed ? 2 : 1)];
  if (!(least * gain + offset < INTENSITY_DBZ[1] && most * gain + offset > INTENSITY_DBZ[3]))
    throw new Error(`its gain of ${gain} and offset of ${offset} cannot code a storm`);

  // A marker and its pixels need not have the same precision, and NaN can be a marker too.
  const exact = isFloat ? Math.fround : Number;
  const [nodata, undetect] = (['what/nodata', 'what/undetect'] as const).map((path) => {
    const marker = node.optional(path);
    return marker === undefined ? undefined : exact(marker);
  });
  const isMarker = (value: number, marker: number | undefined): boolean =>
    value === marker || (Number.isNaN(value) && Number.isNaN(marker));
  // A value that stands for both may be missing data, which must never look like a clear sky.
  return (raw) => {
    const value = exact(raw);
    if (isMarker(value, nodata)) return UNOBSERVED;
    return isMarker(value, undetect) ? NO_ECHO : encodeDbz(value * gain + offset);
  };
}

function layerOf(node: OdimNode): OdimLayer {
  const data = node.group.keys().includes('data') && node.group.get('data');
  if (!(data instanceof Dataset)) throw new Error('its reflectivity has no pixels');
  const { type, size, chunks } = data.metadata;
  const shape = data.shape ?? [];
  // Some writers add a time axis of one step.
  const leading = shape.slice(0, -2);
  if (shape.length < 2 || leading.some((length) => length !== 1))
    throw new Error(`its pixels are ${shape.join(' × ')}, not rows and columns`);
  if (type !== HDF5_INTEGER && type !== HDF5_FLOAT) throw new Error('its pixels are not numbers');
  const [rows, columns] = shape.slice(-2) as [number, number];
  if (chunks) checkUnpackedSize(chunks.reduce((product, length) => product * length, size));
  return {
    node,
    rows,
    columns,
    read([top, bottom] = [0, rows], [left, right] = [0, columns]) {
      checkUnpackedSize((bottom - top) * (right - left) * size);
      const ranges = [...leading.map(() => [0, 1]), [top, bottom], [left, right]];
      return data.slice(ranges as [number, number][]) as ArrayLike<number>;
    },
    codeOf: coderOf(node, data),
  };
}

/** Throws unless the attribute, where there is one, gives the length that the pixels have. */
export function checkLength({ node }: OdimLayer, name: string, length: number): void {
  const stated = node.optional(`where/${name}`);
  if (stated !== undefined && stated !== length)
    throw new Error(`its where/${name} is ${stated}, but its pixels give ${length}`);
}

/** Every layer of the best reflectivity that the file holds, leaving out what it marks as broken. */
export function reflectivityLayers(root: OdimNode): OdimLayer[] {
  const quantityOf = (node: OdimNode): string =>
    node.text('what/quantity')?.toUpperCase() ?? 'no quantity';
  const all = root
    .children('dataset')
    .flatMap((dataset) => dataset.children('data'))
    .filter((node) => !UPRIGHT_PRODUCTS.includes(node.text('what/product') ?? ''));
  const found = [...new Set(all.map(quantityOf))];
  const best = REFLECTIVITY.find((quantity) => found.includes(quantity));
  if (!best)
    throw new Error(
      `it holds ${found.join(', ').slice(0, 80) || 'no map or sweep'}, not reflectivity (DBZH)`,
    );
  const layers = all
    .filter((node) => quantityOf(node) === best)
    .filter((node) => !node.values('how/malfunc').some((flag) => /^(true|1)/i.test(String(flag))))
    .map(layerOf);
  if (layers.length === 0) throw new Error('it marks its radar as broken (how/malfunc)');
  checkPixelCount(layers.reduce((sum, { rows, columns }) => sum + rows * columns, 0));
  return layers;
}
