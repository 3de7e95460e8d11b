// What really happened. It shares no code with the cell finder or the chance.
import {
  INTENSITY_DBZ,
  KM_PER_DEGREE,
  kmPerDegreeLon,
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

export function latticeOver([west, south, east, north]: Bounds): Point[] {
  const points = [];
  for (let lat = south; lat <= north; lat += LATTICE_KM / KM_PER_DEGREE)
    for (let lon = west; lon <= east; lon += LATTICE_KM / kmPerDegreeLon(lat))
      points.push({ lat, lon });
  return points;
}

/** The pixels of every storm: an 8-connected region of 4 km² at the level's reflectivity. */
export function stormPixels(field: Field, level: Intensity, area: Uint8Array): number[] {
  const least = encodeDbz(INTENSITY_DBZ[level]);
  const unvisited = area.slice();
  const claim = (i: number): boolean => {
    if (field[i]! < least || field[i] === UNOBSERVED || !unvisited[i]) return false;
    unvisited[i] = 0;
    return true;
  };
  const storms: number[][] = [];
  for (let seed = 0; seed < GRID.size; seed++) {
    if (!claim(seed)) continue;
    const region = [seed];
    for (const i of region)
      for (const step of NEIGHBOURS) if (claim(i + step)) region.push(i + step);
    if (region.length * pixelKm(seed / width) ** 2 >= LEAST_STORM_KM2) storms.push(region);
  }
  return storms.flat();
}

/** The places at which forecasts are scored: those with most of the ground around them always seen. */
export class Places {
  readonly points: Point[];
  private readonly index: KDBush;

  constructor(candidates: readonly Point[], alwaysSeen: Uint8Array) {
    this.points = candidates.filter((point) => isWatched(point, alwaysSeen));
    this.index = new KDBush(this.points.length);
    for (const { lat, lon } of this.points) this.index.add(colOf(lon), rowOf(lat));
    this.index.finish();
  }

  /** 1 for each place within the distance of any of the pixels. */
  near(pixels: readonly number[], km: number): Uint8Array {
    const near = new Uint8Array(this.points.length);
    for (const i of pixels) {
      const [x, y] = [(i % width) + 0.5, Math.floor(i / width) + 0.5];
      for (const place of this.index.within(x, y, km / pixelKm(y))) near[place] = 1;
    }
    return near;
  }
}
