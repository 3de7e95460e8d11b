import * as turf from '@turf/turf';
import type {
  Feature,
  FeatureCollection,
  LineString,
  MultiLineString,
  MultiPolygon,
  Polygon,
  Position,
} from 'geojson';

import { EXTENT, generalise, isWithin, NEAR, runsOf } from './detail.ts';
import { shapes } from './sources.ts';

type Line = LineString | MultiLineString;
type Lines = FeatureCollection<MultiLineString>;

const REGION_COUNTRIES = ['ITA', 'FRA'];

/** One feature for all the lines: it halves the file, and the map styles them alike. */
function merge(lines: Feature<Line, unknown>[], kind?: string): Feature<MultiLineString> {
  const parts = lines
    .flatMap(({ geometry }) => turf.flatten(turf.bboxClip(geometry, EXTENT)).features)
    .map(({ geometry }) => geometry.coordinates as Position[])
    .filter((line) => line.length > 1)
    .map(generalise);
  return turf.multiLineString(parts, { kind });
}

/** Natural Earth has provinces and departments: a region's border is an edge two regions share. */
async function regionBorders(): Promise<Feature<LineString>[]> {
  const provinces = await shapes<Polygon | MultiPolygon, { adm0_a3: string; region: string }>(
    'natural_earth/cultural/ne_10m_admin_1_states_provinces_lakes',
  );
  return REGION_COUNTRIES.flatMap((country) => {
    const regionOfEdge = new Map<string, string>();
    return provinces
      .filter(({ properties }) => properties.adm0_a3 === country)
      .flatMap(({ geometry, properties: { region } }) =>
        (geometry.type === 'Polygon' ? geometry.coordinates : geometry.coordinates.flat())
          .flatMap((ring) =>
            runsOf(ring, (from, to) => {
              regionOfEdge.set(`${from} ${to}`, region);
              return (regionOfEdge.get(`${to} ${from}`) ?? region) !== region;
            }),
          )
          .filter(({ value: isBorder }) => isBorder)
          .map(({ line }) => turf.lineString(line)),
      );
  });
}

export async function buildBorders(): Promise<Lines> {
  const countries = await shapes<Line>('natural_earth/cultural/ne_10m_admin_0_boundary_lines_land');
  return turf.featureCollection([
    merge(await regionBorders(), 'region'),
    merge(countries, 'country'),
  ]);
}

export async function buildRivers(): Promise<Lines> {
  const rivers = await shapes<Line>('natural_earth/physical/ne_10m_rivers_lake_centerlines');
  return turf.featureCollection([merge(rivers)]);
}

export async function buildRoads(): Promise<Lines> {
  const routes = await shapes<Line, { featurecla: string; type: string }>(
    'natural_earth/cultural/ne_10m_roads',
  );
  const roads = routes.filter(
    ({ geometry, properties: { featurecla, type } }) =>
      featurecla === 'Road' &&
      !type.startsWith('Ferry') &&
      (type === 'Major Highway' || turf.coordAll(geometry).some((at) => isWithin(NEAR, at))),
  );
  return turf.featureCollection([merge(roads)]);
}
