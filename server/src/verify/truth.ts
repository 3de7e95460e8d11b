import { INTENSITY_DBZ, KM_PER_DEGREE, kmPerDegreeLon, type Point } from '@storm-alert/domain';

import { encodeDbz, UNOBSERVED, type Field } from '../radar/field.ts';
import { colOf, GRID, pixelKm, rowOf } from '../radar/grid.ts';

export const AREA = { west: 6.3, south: 43.2, east: 10.6, north: 46.6 };
export const RADIUS_KM = 10;
const LATTICE_KM = 5;
const LEAST_STORM_KM2 = 4;
const LEAST_OBSERVED_SHARE = 0.9;

const { width } = GRID;
const [left, right] = [Math.round(colOf(AREA.west)), Math.round(colOf(AREA.east))];
const [top, bottom] = [Math.round(rowOf(AREA.north)), Math.round(rowOf(AREA.south))];

/** 1 for each pixel in the scored area. */
export const IN_AREA = new Uint8Array(GRID.size);
for (let row = top; row < bottom; row++) IN_AREA.fill(1, row * width + left, row * width + right);

export function pixelsWithin({ lat, lon }: Point, radiusKm: number): number[] {
  const [x, y] = [colOf(lon), rowOf(lat)];
  const reach = radiusKm / pixelKm(y);
  const pixels = [];
  for (let row = Math.floor(y - reach); row <= y + reach; row++) {
    for (let col = Math.floor(x - reach); col <= x + reach; col++) {
      if (Math.hypot(col + 0.5 - x, row + 0.5 - y) <= reach) pixels.push(row * width + col);
    }
  }
  return pixels;
}

/** A lattice of places, each with most of its disc observed in every frame. */
export function scoredPlaces(fields: readonly Field[]): Point[] {
  const places = [];
  for (let lat = AREA.south; lat <= AREA.north; lat += LATTICE_KM / KM_PER_DEGREE) {
    for (let lon = AREA.west; lon <= AREA.east; lon += LATTICE_KM / kmPerDegreeLon(lat))
      places.push({ lat, lon });
  }
  const alwaysSeen = IN_AREA.map((inArea, i) =>
    Number(inArea && fields.every((field) => field[i] !== UNOBSERVED)),
  );
  return places.filter((place) => {
    const disc = pixelsWithin(place, RADIUS_KM);
    return disc.filter((i) => alwaysSeen[i]).length >= LEAST_OBSERVED_SHARE * disc.length;
  });
}

/** Marks each 8-connected region of 45 dBZ and 4 km². It shares no code with the cell finder. */
export function stormMask(field: Field): Uint8Array {
  const strong = encodeDbz(INTENSITY_DBZ[3]);
  const unvisited = field.map((code, i) =>
    Number(IN_AREA[i] && code >= strong && code !== UNOBSERVED),
  );
  const mask = new Uint8Array(GRID.size);
  for (let seed = unvisited.indexOf(1); seed >= 0; seed = unvisited.indexOf(1, seed)) {
    const region = [seed];
    unvisited[seed] = 0;
    for (const i of region) {
      for (const step of [-width - 1, -width, -width + 1, -1, 1, width - 1, width, width + 1]) {
        if (unvisited[i + step]) region.push(i + step);
        unvisited[i + step] = 0;
      }
    }
    if (region.length * pixelKm(seed / width) ** 2 >= LEAST_STORM_KM2)
      for (const i of region) mask[i] = 1;
  }
  return mask;
}
