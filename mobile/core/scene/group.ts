import type {
  CircleLayerSpecification,
  FillLayerSpecification,
  LineLayerSpecification,
  RasterLayerSpecification,
  SymbolLayerSpecification,
  ExpressionSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import { INTENSITY_COLOUR, type Bounds, type Point } from '@storm-alert/domain';
import type { Feature, FeatureCollection, Geometry } from 'geojson';

type WithoutSource<L> = L extends unknown ? Omit<L, 'source'> : never;

export type SceneLayer = WithoutSource<
  | CircleLayerSpecification
  | FillLayerSpecification
  | LineLayerSpecification
  | RasterLayerSpecification
  | SymbolLayerSpecification
>;

type Corner = [lon: number, lat: number];

export type SceneSource =
  | { type: 'geojson'; data: FeatureCollection; maxzoom: number }
  | { type: 'image'; url: string; coordinates: [Corner, Corner, Corner, Corner] };

/**
 * A source and its layers, which go under the layer `below` or else on top. What has not changed
 * keeps its identity, so an adapter redraws only the rest.
 */
export interface Group {
  id: string;
  source: SceneSource;
  layers: SceneLayer[];
  below?: string;
}

/** In mounting order: a group comes after the one whose layer it goes under. */
export type Scene = Group[];

/** The colours, font and pictures of one base style. */
export interface MapTheme {
  ink: string;
  halo: string;
  accent: string;
  font: string[];
  arrow: 'arrow-light' | 'arrow-dark';
  /** The base style's layer that the weather goes under, so that borders and names stay on top. */
  weatherBelow: string;
}

export const INSTANT = { duration: 0, delay: 0 };
export const ROUND = { 'line-cap': 'round', 'line-join': 'round' } as const;

export const LEVEL_COLOUR: ExpressionSpecification = [
  'step',
  ['get', 'level'],
  INTENSITY_COLOUR[1],
  2,
  INTENSITY_COLOUR[2],
  3,
  INTENSITY_COLOUR[3],
  4,
  INTENSITY_COLOUR[4],
];

/** Features wait for the zoom at which there is room for them. */
export const HAS_ROOM: ExpressionSpecification = ['>=', ['zoom'], ['get', 'fromZoom']];

export function byZoom(
  far: number | ExpressionSpecification,
  near: number | ExpressionSpecification,
): ExpressionSpecification {
  return ['interpolate', ['linear'], ['zoom'], 5.5, far, 10, near];
}

export function feature(geometry: Geometry, properties: Feature['properties'] = {}): Feature {
  return { type: 'Feature', geometry, properties };
}

export function pointFeature({ lat, lon }: Point, properties?: Feature['properties']): Feature {
  return feature({ type: 'Point', coordinates: [lon, lat] }, properties);
}

export function lineFeature(points: readonly Point[], properties?: Feature['properties']): Feature {
  return feature(
    { type: 'LineString', coordinates: points.map(({ lat, lon }) => [lon, lat]) },
    properties,
  );
}

export function sourceOf(features: Feature[]): SceneSource {
  return { type: 'geojson', data: { type: 'FeatureCollection', features }, maxzoom: 10 };
}

/** Clockwise from the north-west. */
export function cornersOf([west, south, east, north]: Bounds): [Corner, Corner, Corner, Corner] {
  return [
    [west, north],
    [east, north],
    [east, south],
    [west, south],
  ];
}

export function textPaint(theme: MapTheme): NonNullable<SymbolLayerSpecification['paint']> {
  return { 'text-color': theme.ink, 'text-halo-color': theme.halo, 'text-halo-width': 1.6 };
}
