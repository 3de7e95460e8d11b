import { toIso } from '@storm-alert/domain';
import h5wasm, { type Group } from 'h5wasm';

import { decodeDbz, NO_ECHO, UNOBSERVED, type Observation } from '../field.ts';
import { GRID, GRID_BOUNDS, lonOf } from '../grid.ts';
import { hdf5Memory, IN_MEMORY } from './odimFile.ts';

const SPHERE_M = 6378137;
const PIXEL_M = (SPHERE_M * Math.PI * (lonOf(1) - lonOf(0))) / 180;
const [WEST, SOUTH, EAST, NORTH] = GRID_BOUNDS;

/** The grid, as ODIM describes one. */
export const GRID_WHERE = {
  projdef: `+proj=merc +a=${SPHERE_M} +b=${SPHERE_M} +units=m +nadgrids=@null`,
  xsize: BigInt(GRID.width),
  ysize: BigInt(GRID.height),
  xscale: PIXEL_M,
  yscale: PIXEL_M,
  ...{ UL_lon: WEST, UL_lat: NORTH, UR_lon: EAST, UR_lat: NORTH },
  ...{ LL_lon: WEST, LL_lat: SOUTH, LR_lon: EAST, LR_lat: SOUTH },
};

/** A field's codes, as ODIM describes them. */
export const FIELD_WHAT = {
  quantity: 'DBZH',
  gain: decodeDbz(1) - decodeDbz(0),
  offset: decodeDbz(0),
  nodata: UNOBSERVED,
  undetect: NO_ECHO,
};

export interface OdimTree {
  [name: string]: string | number | bigint | Float64Array | Pixels | OdimTree;
}

interface Pixels {
  data: Uint8Array;
  shape: number[];
}

function writeTree(group: Group, tree: OdimTree): void {
  for (const [name, value] of Object.entries(tree)) {
    // ODIM's strings have a fixed length and end in a null.
    if (typeof value === 'string')
      group.create_attribute(name, value, null, `S${Buffer.byteLength(value) + 1}`);
    else if (typeof value === 'bigint')
      group.create_attribute(name, BigInt64Array.of(value), [], '<q');
    else if (typeof value === 'number' || value instanceof Float64Array)
      group.create_attribute(name, value, null, '<d');
    else if (name !== 'data') writeTree(group.create_group(name), value as OdimTree);
    else {
      const pixels = value as Pixels;
      group.create_dataset({ name, chunks: pixels.shape, compression: 'gzip', ...pixels });
    }
  }
}

export async function encodeOdim(tree: OdimTree): Promise<Uint8Array> {
  const memory = await hdf5Memory();
  const file = new h5wasm.File(IN_MEMORY, 'w');
  try {
    writeTree(file, tree);
  } finally {
    file.close();
  }
  return memory.readFile(IN_MEMORY);
}

export function odimStamp(timeMs: number): { date: string; time: string } {
  const [date, time] = toIso(timeMs).slice(0, 19).replace(/[-:]/g, '').split('T');
  return { date: date!, time: time! };
}

/** An ODIM 2.2 composite that reads back as exactly this observation. */
export function encodeComposite(
  { timeMs, field }: Observation,
  comment: string,
): Promise<Uint8Array> {
  const { date, time } = odimStamp(timeMs);
  return encodeOdim({
    Conventions: 'ODIM_H5/V2_2',
    what: { object: 'COMP', version: 'H5rad 2.2', date, time, source: 'CMT:Storm Alert' },
    where: GRID_WHERE,
    how: { comment },
    dataset1: {
      what: { product: 'MAX', startdate: date, starttime: time, enddate: date, endtime: time },
      // The library takes no Buffer.
      data1: {
        what: FIELD_WHAT,
        data: { data: new Uint8Array(field), shape: [GRID.height, GRID.width] },
      },
    },
  });
}
