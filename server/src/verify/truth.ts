import {
  INTENSITY_DBZ,
  KM_PER_DEGREE,
  kmPerDegreeLon,
  RADII_KM,
  type Bounds,
  type Intensity,
  type Point,
} from '@storm-alert/domain';
import KDBush from 'kdbush';

import { encodeDbz, UNOBSERVED, type Field } from '../radar/field.ts';
import { colOf, GRID, pixelKm, rowOf } from '../radar/grid.ts';

const LATTICE_KM = 5;
const LEAST_STORM_KM2 = 4;
const OBSERVED = { radiusKm: 10, leastShare: 0.9 };
const FURTHEST_KM = Math.max(...RADII_KM);
/** The distance given to a place with no storm within the widest radius. */
export const FAR_KM = 255;

const { width, height } = GRID;
const NEIGHBOURS = [-width - 1, -width, -width + 1, -1, 1, width - 1, width, width + 1];

/** 1 for each pixel within the bounds, but for the grid's rim. */
export function maskOf([west, south, east, north]: Bounds): Uint8Array {
  const [left, right] = [
    Math.max(1, Math.round(colOf(west))),
    Math.min(width - 1, Math.round(colOf(east))),
  ];
  const [top, bottom] = [
    Math.max(1, Math.round(rowOf(north))),
    Math.min(height - 1, Math.round(rowOf(south))),
  ];
  const mask = new Uint8Array(GRID.size);
  for (let row = top; row < bottom; row++) mask.fill(1, row * width + left, row * width + right);
  return mask;
}

function isWatched({ lat, lon }: Point, alwaysSeen: Uint8Array): boolean {
  const [x, y] = [colOf(lon), rowOf(lat)];
  const reach = OBSERVED.radiusKm / pixelKm(y);
  let [seen, all] = [0, 0];
  for (let row = Math.floor(y - reach); row <= y + reach; row++) {
    for (let col = Math.floor(x - reach); col <= x + reach; col++) {
      if ((col + 0.5 - x) ** 2 + (row + 0.5 - y) ** 2 > reach * reach) continue;
      all++;
      if (col >= 0 && col < width && alwaysSeen[row * width + col]) seen++;
    }
  }
  return seen >= OBSERVED.leastShare * all;
}

/** What really happened at a lattice of places. It shares no code with the cell finder. */
export class Truth {
  /** Each has most of the ground around it observed in every frame. */
  readonly places: Point[] = [];
  /** 1 for each pixel that is scored. */
  readonly area: Uint8Array;
  private readonly index: KDBush;
  private readonly pixels: { col: number; row: number }[];

  constructor(fields: readonly Field[], bounds: Bounds) {
    const [west, south, east, north] = bounds;
    this.area = maskOf(bounds);
    const alwaysSeen = this.area.slice();
    for (const field of fields)
      for (let i = 0; i < GRID.size; i++) if (field[i] === UNOBSERVED) alwaysSeen[i] = 0;
    for (let lat = south; lat <= north; lat += LATTICE_KM / KM_PER_DEGREE) {
      for (let lon = west; lon <= east; lon += LATTICE_KM / kmPerDegreeLon(lat))
        if (isWatched({ lat, lon }, alwaysSeen)) this.places.push({ lat, lon });
    }
    this.pixels = this.places.map(({ lat, lon }) => ({ col: colOf(lon), row: rowOf(lat) }));
    this.index = new KDBush(this.places.length);
    for (const { col, row } of this.pixels) this.index.add(col, row);
    this.index.finish();
  }

  /** From each place to the nearest storm of the level, rounded up to whole km. */
  distancesKm(field: Field, level: Intensity): Uint8Array {
    const { mask, storms } = this.stormsIn(field, level);
    const distances = Uint8Array.from(this.pixels, ({ col, row }) =>
      mask[Math.floor(row) * width + Math.floor(col)] ? 0 : FAR_KM,
    );
    for (const i of storms.flat()) {
      if (mask[i - 1] && mask[i + 1] && mask[i - width] && mask[i + width]) continue;
      const [x, y] = [(i % width) + 0.5, Math.floor(i / width) + 0.5];
      const km = pixelKm(y);
      for (const place of this.index.within(x, y, FURTHEST_KM / km)) {
        const { col, row } = this.pixels[place]!;
        distances[place] = Math.min(
          distances[place]!,
          Math.ceil(km * Math.sqrt((col - x) ** 2 + (row - y) ** 2)),
        );
      }
    }
    return distances;
  }

  /** A storm is an 8-connected region of 4 km² at the level's reflectivity. */
  private stormsIn(field: Field, level: Intensity): { mask: Uint8Array; storms: number[][] } {
    const least = encodeDbz(INTENSITY_DBZ[level]);
    const isStorm = (i: number): boolean =>
      field[i]! >= least && field[i] !== UNOBSERVED && this.area[i] === 1;
    const mask = new Uint8Array(GRID.size);
    const regions: number[][] = [];
    for (let seed = 0; seed < GRID.size; seed++) {
      if (field[seed]! < least || mask[seed] || !isStorm(seed)) continue;
      const region = [seed];
      mask[seed] = 1;
      for (const i of region) {
        for (const step of NEIGHBOURS) {
          if (mask[i + step] || !isStorm(i + step)) continue;
          mask[i + step] = 1;
          region.push(i + step);
        }
      }
      regions.push(region);
    }
    const storms = regions.filter(
      (region) => region.length * pixelKm(region[0]! / width) ** 2 >= LEAST_STORM_KM2,
    );
    mask.fill(0);
    for (const storm of storms) for (const i of storm) mask[i] = 1;
    return { mask, storms };
  }
}
