import { footprintOf, type Footprint } from './chanceFootprint.ts';
import { KM_PER_DEGREE } from './geo.ts';
import { INTENSITY_DBZ, intensityOf, type Intensity } from './intensity.ts';
import { courseOf, distanceKm, type Course } from './reach.ts';
import type { Point, Signs, StormCell } from './weather.ts';

export interface Ring extends Point {
  radiusKm: number;
}

/** docs/forecast.md gives the formula, and each weight's reason. */
export type ChanceWeights = Record<
  | 'base'
  | 'area'
  | 'core'
  | 'weak'
  | 'peakChange'
  | 'growth'
  | 'rainAround'
  | 'rainBehind'
  | 'moderate'
  | 'moderateArea'
  | 'moderateRain'
  | 'severe'
  | 'severeCore'
  | 'startKm'
  | 'travel'
  | 'veer'
  | 'building'
  | 'outline'
  | 'edge'
  | 'edgeSpeed'
  | 'edgeStrong'
  | 'steepness'
  | 'background'
  | 'backgroundLevel',
  number
>;

/** A cell's threat, prepared once so that many places can be tested fast. Lengths are in km. */
export interface Hazard extends Footprint {
  cell: StormCell;
  /** Where the line that the threat follows starts, and its length. */
  lat: number;
  lon: number;
  lengthKm: number;
  outline: number;
  /** The threat falls by a factor of e over this distance. */
  edgeKm: number;
  /** By level: the logarithm of the threat to a ring that the ellipse just touches. */
  strength: number[];
  /** By level: how far from the line a ring can be and still feel it. */
  rangeKm: number[];
  /** The highest level that the cell has beyond doubt, or 0. */
  sureLevel: number;
  course: Course | undefined;
}

/** Taken off each threat, so that it ends at some distance. It is a tenth of the background. */
const NEGLIGIBLE = 0.001;
/** A cell this far above a level, whose outline is this deep in a ring, has its core in the ring now. */
const PRESENT = { marginDb: 2, depthKm: 3, threat: 100 };

const within = (value: number, least: number, most: number): number =>
  Math.max(least, Math.min(most, value));

/** For a cell that was cached before cells had signs: those of a steady storm of its size. */
function usualSigns({ intensity }: StormCell, { areaKm2 }: Footprint): Signs {
  return {
    coreKm2: [0, 0, 0.15, 0.5, 0.6][intensity]! * areaKm2,
    peakChangeDb: 0,
    rainAround: 0.5,
    rainBehind: 0.4,
    strongAround: intensity > 2 ? -Math.expm1(-areaKm2 / 2000) : 0,
    growth: 0,
    buildingKm: [0, 0],
  };
}

export function hazardOf(cell: StormCell, w: ChanceWeights): Hazard {
  const footprint = footprintOf(cell);
  const { kmEast, east, north, travelKm, areaKm2, xx, xy, yy } = footprint;
  const signs = cell.signs ?? usualSigns(cell, footprint);
  const coreDbz = cell.coreDbz ?? cell.maxDbz;
  const area = Math.log1p(signs.coreKm2 / 4);
  const strong =
    w.base +
    w.area * area +
    (w.core * (Math.min(coreDbz, 60) - INTENSITY_DBZ[3])) / 5 +
    w.weak * Number(cell.intensity === 1) +
    (w.peakChange * within(signs.peakChangeDb, -8, 8)) / 5 +
    w.growth * within(signs.growth, -1, 1) +
    w.rainAround * signs.rainAround +
    w.rainBehind * signs.rainBehind;
  const moderate =
    strong + Math.max(0, w.moderate + w.moderateArea * area + w.moderateRain * signs.rainAround);
  const severe =
    strong + Math.min(0, w.severe + (w.severeCore * Math.min(0, coreDbz - INTENSITY_DBZ[4])) / 5);
  const strength = [NaN, moderate, moderate, strong, severe];

  const edgeKm = Math.exp(
    w.edge + (w.edgeSpeed * travelKm) / 40 + w.edgeStrong * Math.log(20 * signs.strongAround + 0.1),
  );
  const rightKm = w.veer * travelKm;
  // A cell that stands still has no ahead, so the head start fades in with the speed.
  const aheadKm = w.startKm * Math.min(1, travelKm / 10);
  const widestKm = Math.abs(w.outline) * Math.sqrt(xx + yy);
  return {
    cell,
    kmEast,
    east,
    north,
    travelKm,
    areaKm2,
    xx,
    xy,
    yy,
    lon:
      cell.centroidLon +
      (aheadKm * east + rightKm * north + w.building * signs.buildingKm[0]) / kmEast,
    lat:
      cell.centroidLat +
      (aheadKm * north - rightKm * east + w.building * signs.buildingKm[1]) / KM_PER_DEGREE,
    lengthKm: Math.max(0, w.travel) * travelKm,
    outline: w.outline,
    edgeKm,
    strength,
    rangeKm: strength.map((value) => widestKm + edgeKm * (value - Math.log(NEGLIGIBLE))),
    sureLevel: Math.min(cell.intensity, intensityOf(coreDbz - PRESENT.marginDb) ?? 0),
    course: undefined,
  };
}

function isPresent(hazard: Hazard, { lat, lon, radiusKm }: Ring, level: Intensity): boolean {
  const { cell, kmEast, xx, yy } = hazard;
  const awayKm = Math.sqrt(
    ((lon - cell.centroidLon) * kmEast) ** 2 + ((lat - cell.centroidLat) * KM_PER_DEGREE) ** 2,
  );
  const sizeKm = Math.sqrt(xx + yy);
  // The outline hugs echo of 45 dBZ. That of 55 can be anywhere in it, so most of it must be in the ring.
  if (awayKm > radiusKm + (level === 4 ? -sizeKm / 2 : sizeKm)) return false;
  return distanceKm((hazard.course ??= courseOf(cell)), lat, lon) <= radiusKm - PRESENT.depthKm;
}

/** One cell's threat to a ring. It never falls as the radius grows, nor rises with the level. */
export function hazardAt(hazard: Hazard, ring: Ring, level: Intensity): number {
  if (hazard.sureLevel >= level && isPresent(hazard, ring, level)) return PRESENT.threat;
  const east = (ring.lon - hazard.lon) * hazard.kmEast;
  const north = (ring.lat - hazard.lat) * KM_PER_DEGREE;
  const along = east * hazard.east + north * hazard.north;
  const x = along < 0 ? along : along > hazard.lengthKm ? along - hazard.lengthKm : 0;
  const y = north * hazard.east - east * hazard.north;
  const squared = x * x + y * y + 1e-9;
  const rangeKm = hazard.rangeKm[level]! + ring.radiusKm;
  if (squared > rangeKm * rangeKm) return 0;
  const reachKm = Math.sqrt(
    Math.abs(hazard.xx * x * x + 2 * hazard.xy * x * y + hazard.yy * y * y) / squared,
  );
  const gapKm = Math.sqrt(squared) - hazard.outline * reachKm - ring.radiusKm;
  const threat = Math.exp(hazard.strength[level]! - gapKm / hazard.edgeKm) - NEGLIGIBLE;
  return within(threat, 0, PRESENT.threat);
}

export function chanceOf(threat: number, { steepness }: ChanceWeights): number {
  return 1 / (1 + threat ** -steepness);
}

/** The chance from all of a frame's cells, and from a storm that forms where there is none. */
export function chanceFrom(
  hazards: readonly Hazard[],
  ring: Ring,
  level: Intensity,
  w: ChanceWeights,
): number {
  let threat =
    (ring.radiusKm / 10) * Math.exp(w.background + Math.min(0, w.backgroundLevel) * (level - 3));
  for (const hazard of hazards) threat += hazardAt(hazard, ring, level);
  return chanceOf(threat, w);
}
