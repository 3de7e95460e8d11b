import type { File } from 'h5wasm/node';
import proj4 from 'proj4';

import { UNOBSERVED, type Field } from './field.ts';
import { attribute, numberIn, reflectivityLayers } from './odimFile.ts';
import { placementOf, resample } from './placement.ts';

export function readComposite(file: File): Field {
  // A composite's grid takes in ground that no radar reaches.
  const { data, rows, columns, codeOf } = reflectivityLayers(file, UNOBSERVED)[0]!;
  const projection = attribute(file, 'projdef', 'where');
  if (!projection) throw new Error('it lacks /where/projdef');
  const where = (name: string): number => numberIn(file, name, 'where');
  const [left, top] = proj4('WGS84', projection).forward<[number, number]>([
    where('UL_lon'),
    where('UL_lat'),
  ]);
  const placement = placementOf({
    projection,
    left,
    top,
    pixelWidth: where('xscale'),
    pixelHeight: where('yscale'),
    width: columns,
    height: rows,
  });
  const { window } = placement;
  const values = data.slice([
    [window.top, window.bottom],
    [window.left, window.right],
  ]);
  return resample(placement, values as ArrayLike<number>, codeOf);
}
