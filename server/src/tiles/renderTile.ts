import {
  FRAME_TILE,
  INTENSITIES,
  INTENSITY_COLOUR,
  INTENSITY_DBZ,
  RAIN_BANDS,
  UNOBSERVED_SHADE,
} from '@storm-alert/domain';

import { decodeDbz, NO_ECHO, UNOBSERVED, type Field } from '../radar/field.ts';
import { GRID } from '../radar/grid.ts';
import { palettePng, rowBytes } from './png.ts';
import { tableOf } from './soften.ts';

export const TILE_ZOOMS = { least: 4, most: 8 };

export interface TileAddress {
  z: number;
  x: number;
  y: number;
}

const { sizePx } = FRAME_TILE;
const RADAR_BANDS = [
  ...RAIN_BANDS,
  ...INTENSITIES.map((level) => ({
    fromDbz: INTENSITY_DBZ[level],
    colour: INTENSITY_COLOUR[level],
    opacity: 1,
  })),
];
const PALETTE = [{ colour: '#000000', opacity: 0 }, ...RADAR_BANDS, UNOBSERVED_SHADE];
const GREY = PALETTE.length - 1;
const SHADE_OF_CODE = tableOf((code) =>
  code === UNOBSERVED
    ? GREY
    : code === NO_ECHO
      ? 0
      : 1 + RADAR_BANDS.findLastIndex(({ fromDbz }) => decodeDbz(code) >= fromDbz),
);

/** For each of a tile's pixels along one axis, the grid's, or −1 beyond it. */
function samples(tile: number, zoom: number, gridStart: number, gridSize: number): Int32Array {
  return Int32Array.from({ length: sizePx }, (_, px) => {
    const at = Math.floor((tile * sizePx + px + 0.5) * 2 ** (FRAME_TILE.z - zoom)) - gridStart;
    return at >= 0 && at < gridSize ? at : -1;
  });
}

export function touchesGrid({ z, x, y }: TileAddress): boolean {
  return (
    samples(x, z, GRID.left, GRID.width).some((col) => col >= 0) &&
    samples(y, z, GRID.top, GRID.height).some((row) => row >= 0)
  );
}

export function renderTile(field: Field, { z, x, y }: TileAddress): Promise<Buffer> {
  const cols = samples(x, z, GRID.left, GRID.width);
  const stride = rowBytes(sizePx);
  const rows = new Uint8Array(stride * sizePx).fill(GREY * 0x11);
  samples(y, z, GRID.top, GRID.height).forEach((row, line) => {
    rows[line * stride] = 0;
    if (row < 0) return;
    const start = row * GRID.width;
    for (let px = 0; px < sizePx; px += 2) {
      const high = cols[px]! < 0 ? GREY : SHADE_OF_CODE[field[start + cols[px]!]!]!;
      const low = cols[px + 1]! < 0 ? GREY : SHADE_OF_CODE[field[start + cols[px + 1]!]!]!;
      rows[line * stride + 1 + px / 2] = (high << 4) | low;
    }
  });
  return palettePng(rows, { width: sizePx, height: sizePx }, PALETTE);
}
