import * as turf from '@turf/turf';
import type { Feature, FeatureCollection, MultiPolygon, Polygon, Position } from 'geojson';

import { EXTENT, generalise, isWithin, NEAR } from './detail.ts';
import { shapes } from './sources.ts';

const SMALLEST_NEAR_KM2 = 0.1;
const SMALLEST_FAR_KM2 = 15;
const HEADLAND_TIP_KM = 0.15;
const HEADLAND_BASE_KM = 0.5;

type Area = Feature<Polygon | MultiPolygon>;

async function readShores(path: string): Promise<Area> {
  const polygons = (await shapes<Polygon, { area: number }>(path)).flatMap((shape) => {
    const shore = shape.geometry.coordinates[0]!;
    const smallestKm2 = isWithin(NEAR, shore[0]!) ? SMALLEST_NEAR_KM2 : SMALLEST_FAR_KM2;
    // GSHHG gives river-lakes a negative area. They are drawn as rivers.
    if (shape.properties.area < smallestKm2) return [];
    const [clipped] = (turf.bboxClip(shape, EXTENT).geometry as Polygon).coordinates;
    const ring = clipped ? generalise(clipped) : [];
    return ring.length > 4 ? [turf.polygon([ring])] : [];
  });
  // Clipping and simplifying leave slivers and crossings, which a union removes.
  return turf.union(turf.featureCollection(polygons))!;
}

/** GSHHG's shores are up to 800 m out, so a town that they leave in the water gets a headland. */
function headlands(area: Area, stranded: Position[]): Area[] {
  const rings = turf.flatten(area).features.flatMap(({ geometry }) => geometry.coordinates);
  const shore = turf.multiLineString(rings);
  return stranded.map((town) => {
    const tip = turf.circle(town, HEADLAND_TIP_KM, { steps: 12 });
    // The base stands back from the shore, so that it does not dam a narrow lake.
    const landfall = turf.nearestPointOnLine(shore, town);
    const inland = turf.destination(landfall, HEADLAND_BASE_KM, turf.bearing(town, landfall));
    const base = turf.circle(inland, HEADLAND_BASE_KM, { steps: 12 });
    return turf.convex(turf.featureCollection([tip, base]))!;
  });
}

function toPolygons(area: Area): FeatureCollection<Polygon> {
  return turf.flatten(turf.truncate(area, { precision: 4 }));
}

export async function buildLand(towns: Position[]): Promise<FeatureCollection<Polygon>> {
  const land = await readShores('gshhs/f/GSHHS_f_L1');
  const atSea = towns.filter((town) => !turf.booleanPointInPolygon(town, land));
  return toPolygons(turf.union(turf.featureCollection([land, ...headlands(land, atSea)]))!);
}

export async function buildLakes(towns: Position[]): Promise<FeatureCollection<Polygon>> {
  const lakes = await readShores('gshhs/f/GSHHS_f_L2');
  const afloat = towns.filter((town) => turf.booleanPointInPolygon(town, lakes));
  return toPolygons(turf.difference(turf.featureCollection([lakes, ...headlands(lakes, afloat)]))!);
}
