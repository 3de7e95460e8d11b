import { INTENSITY_DBZ, intensityOf, type Intensity } from '@storm-alert/domain';

import { decodeDbz, encodeDbz, UNOBSERVED, type Field } from '../../radar/field.ts';
import { GRID, pixelKm } from '../../radar/grid.ts';

const { width, height } = GRID;
const EDGE_CODE = encodeDbz(INTENSITY_DBZ[1]);
const STRONG_CODE = encodeDbz(INTENSITY_DBZ[3]);

/** The outline takes in echo of 35 dBZ as far from the core as the core's own radius, within these. */
const SKIRT_KM = { least: 1.3, most: 5 };
/** Less than this is a speck: a few radar pixels, as a mast or an aircraft gives. */
const LEAST_AREA_KM2 = 4;
/** A level needs its reflectivity over this much ground: more than a stray pixel or two. */
const LEAST_CORE_KM2 = 2.5;
/** A weak or moderate cell ends this far from its peak, or widespread rain would be one cell. */
const WIDEST_RADIUS_KM = 20;
/** A weak or moderate cell's peak is the highest within this many pixels, not another's flank. */
const PEAK_CLEARANCE_PX = 3;

/** One cell's pixels in one frame. `col` and `row` are its centroid. */
export interface Region {
  pixels: number[];
  col: number;
  row: number;
  areaKm2: number;
  maxDbz: number;
  /** What `LEAST_CORE_KM2` of it reach, which sets its level. */
  coreDbz: number;
  level: Intensity;
}

const SIDES = [-1, 1, -width, width];
const CORNERS = [-1 - width, 1 - width, width - 1, width + 1];

function isOwnPeak(echo: Field, claimed: Uint8Array, seed: number): boolean {
  for (let down = -PEAK_CLEARANCE_PX; down <= PEAK_CLEARANCE_PX; down++) {
    for (let along = -PEAK_CLEARANCE_PX; along <= PEAK_CLEARANCE_PX; along++) {
      const i = seed + down * width + along;
      if (claimed[i] || echo[i]! > echo[seed]!) return false;
    }
  }
  return true;
}

/** Spreads from a peak through its core, and from there through 35 dBZ for as far as the skirt. */
function grow(
  echo: Field,
  claimed: Uint8Array,
  seed: number,
  coreCode: number,
  skirtKm: number,
): number[] {
  const km = pixelKm(Math.floor(seed / width));
  const widestPx = coreCode === STRONG_CODE ? Infinity : WIDEST_RADIUS_KM / km;
  const fromCoreKm = new Map([[seed, 0]]);
  const queue = [seed];
  const free = (i: number): boolean => echo[i]! >= EDGE_CODE && !claimed[i];
  const reach = (i: number, distanceKm: number): void => {
    if (!free(i) || distanceKm > skirtKm) return;
    const next = echo[i]! >= coreCode ? 0 : distanceKm;
    if (next >= (fromCoreKm.get(i) ?? Infinity)) return;
    if (Math.hypot((i % width) - (seed % width), (i - seed) / width) > widestPx) return;
    fromCoreKm.set(i, next);
    queue.push(i);
  };
  for (const i of queue) {
    const hereKm = fromCoreKm.get(i)!;
    for (const side of SIDES) reach(i + side, hereKm + km);
    for (const corner of CORNERS) reach(i + corner, hereKm + km * Math.SQRT2);
  }
  return [...fromCoreKm.keys()];
}

function cellAround(echo: Field, claimed: Uint8Array, seed: number, coreCode: number): number[] {
  const core = grow(echo, claimed, seed, coreCode, SKIRT_KM.least).filter(
    (i) => echo[i]! >= coreCode,
  );
  const radiusKm = Math.sqrt(core.length / Math.PI) * pixelKm(seed / width);
  const skirtKm = Math.max(SKIRT_KM.least, Math.min(SKIRT_KM.most, radiusKm));
  return grow(echo, claimed, seed, coreCode, skirtKm);
}

function extentOf(pixels: readonly number[]): Pick<Region, 'col' | 'row' | 'areaKm2'> {
  let [x, y] = [0, 0];
  for (const i of pixels) {
    x += (i % width) + 0.5;
    y += Math.floor(i / width) + 0.5;
  }
  const [col, row] = [x / pixels.length, y / pixels.length];
  return { col, row, areaKm2: pixels.length * pixelKm(row) ** 2 };
}

/** The frame's cells, strongest first. Each pixel belongs to at most one. */
export function findRegions(field: Field): Region[] {
  // With the rim left at zero, a neighbour of echo is always on the grid and in the next row at most.
  const echo = new Uint8Array(GRID.size);
  const seeds: number[] = [];
  for (let row = 1; row < height - 1; row++) {
    for (let i = row * width + 1; i < (row + 1) * width - 1; i++) {
      if (field[i]! < EDGE_CODE || field[i] === UNOBSERVED) continue;
      echo[i] = field[i]!;
      seeds.push(i);
    }
  }
  seeds.sort((a, b) => echo[b]! - echo[a]!);

  const claimed = new Uint8Array(GRID.size);
  const regions: Region[] = [];
  for (const coreLevel of [3, 2, 1] as const) {
    const coreCode = encodeDbz(INTENSITY_DBZ[coreLevel]);
    for (const seed of seeds) {
      if (echo[seed]! < coreCode) break;
      if (claimed[seed] || (coreCode < STRONG_CODE && !isOwnPeak(echo, claimed, seed))) continue;
      const pixels = cellAround(echo, claimed, seed, coreCode);
      const codes = Uint8Array.from(pixels, (i) => echo[i]!).sort();
      const coreDbz = decodeDbz(
        codes.at(-Math.ceil(LEAST_CORE_KM2 / pixelKm(seed / width) ** 2)) ?? 0,
      );
      const level = intensityOf(coreDbz);
      // Too small a core for this level; it may yet be the peak of a weaker cell.
      if (!level || level < coreLevel) continue;
      for (const i of pixels) claimed[i] = 1;
      const extent = extentOf(pixels);
      if (extent.areaKm2 >= LEAST_AREA_KM2)
        regions.push({ pixels, ...extent, maxDbz: decodeDbz(codes.at(-1)!), coreDbz, level });
    }
  }
  return regions;
}
