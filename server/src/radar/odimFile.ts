import h5wasm, { Dataset, Group, type File } from 'h5wasm/node';

import { encodeDbz, NO_ECHO, UNOBSERVED } from './field.ts';
import { checkPixelCount } from './limits.ts';

/** Horizontal reflectivity: cleaned first, then raw. */
const REFLECTIVITY = ['DBZH', 'DBZ', 'TH'];

export interface OdimLayer {
  /** The `datasetN` group that holds it. */
  dataset: string;
  data: Dataset;
  rows: number;
  columns: number;
  codeOf: (raw: number) => number;
}

export async function withOdimFile<T>(path: string, read: (file: File) => T): Promise<T> {
  // Without this, a truncated file reads as an empty one.
  (await h5wasm.ready).activate_throwing_error_handler();
  let file: File;
  try {
    file = new h5wasm.File(path, 'r');
  } catch (cause) {
    throw new Error(
      /truncated/.test(String(cause)) ? 'it is truncated' : 'it is not readable HDF5',
      { cause },
    );
  }
  try {
    return read(file);
  } finally {
    file.close();
  }
}

/** The attribute from the first of the groups that has it, as ODIM inherits them. */
export function attribute(file: File, name: string, ...groups: string[]): string | undefined {
  for (const path of groups) {
    const group = path
      .split('/')
      .reduce<unknown>(
        (parent, key) =>
          parent instanceof Group && parent.keys().includes(key) ? parent.get(key) : null,
        file,
      );
    const value = group instanceof Group ? group.attrs[name]?.value : undefined;
    if (value !== undefined) return String(value);
  }
  return undefined;
}

export function numberIn(file: File, name: string, ...groups: string[]): number {
  const value = Number(attribute(file, name, ...groups));
  if (!Number.isFinite(value)) throw new Error(`it lacks /${groups[0]}/${name}`);
  return value;
}

/**
 * Each dataset's reflectivity. Throws, naming what the file does hold, if none has any.
 * `ambiguousCode` is what a value means where it stands for both "no data" and "no echo".
 */
export function reflectivityLayers(file: File, ambiguousCode: number): OdimLayer[] {
  const found = new Set<string>();
  const layers = file
    .keys()
    .filter((key) => /^dataset\d+$/.test(key))
    .flatMap((dataset): OdimLayer[] => {
      const whats = (name: string): string[] => [`${dataset}/${name}/what`, `${dataset}/what`];
      const names = (file.get(dataset) as Group).keys().filter((key) => /^data\d+$/.test(key));
      const quantities = names.map(
        (name) => attribute(file, 'quantity', ...whats(name))?.toUpperCase() ?? 'no quantity',
      );
      for (const quantity of quantities) found.add(quantity);
      const name =
        names[quantities.indexOf(REFLECTIVITY.find((quantity) => quantities.includes(quantity))!)];
      const data = name && file.get(`${dataset}/${name}/data`);
      if (!name || !(data instanceof Dataset)) return [];

      const [rows = 0, columns = 0] = data.shape ?? [];
      checkPixelCount(rows * columns);
      const [gain, offset] = ['gain', 'offset'].map((key) =>
        numberIn(file, key, ...whats(name)),
      ) as [number, number];
      const [nodata, undetect] = ['nodata', 'undetect'].map((key) =>
        Number(attribute(file, key, ...whats(name))),
      );
      const undetectCode = undetect === nodata ? ambiguousCode : NO_ECHO;
      const codeOf = (raw: number): number =>
        raw === undetect
          ? undetectCode
          : raw === nodata
            ? UNOBSERVED
            : encodeDbz(raw * gain + offset);
      return [{ dataset, data, rows, columns, codeOf }];
    });
  if (layers.length === 0)
    throw new Error(`it holds ${[...found].join(', ') || 'no data'}, not reflectivity (DBZH)`);
  return layers;
}
