import type {
  CircleLayerSpecification,
  FillLayerSpecification,
  LineLayerSpecification,
  RasterLayerSpecification,
  SymbolLayerSpecification,
  ExpressionSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import type { Bounds, Intensity, Point } from '@storm-alert/domain';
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

type Plate = 'plate-light' | 'plate-dark';

/** The colours, font and pictures of one base style. */
export interface MapTheme {
  ink: string;
  halo: string;
  accent: string;
  /** The coverage's outline. */
  boundary: string;
  levels: Readonly<Record<Intensity, string>>;
  /** A cell's outline, which must show against its own level and against rain. */
  outlines: Readonly<Record<Intensity, string>>;
  /** What a forecast's colours fade towards. */
  haze: string;
  rainOpacity: number;
  /** The lines and figures of the zones of chance, and the tint that each zone adds. */
  chance: string;
  chanceTint: string;
  font: string[];
  arrow: 'arrow-light' | 'arrow-dark';
  veryStrongPin: 'pin-4' | 'pin-4-dark';
  /** The plates under a track's labels: in the halo's colour and, for the selected cell, the ink's. */
  plates: { plain: Plate; selected: Plate };
  /** The base style's layer that the weather goes under, so that borders and names stay on top. */
  weatherBelow: string;
}

export const ROUND = { 'line-cap': 'round', 'line-join': 'round' } as const;

/** The part of the map that no bar or panel covers, as it was when the camera last came to rest. */
export interface Viewport {
  bounds: Bounds;
  zoom: number;
}

/** A source holds several kinds of feature, and each layer draws one. */
export function only(part: string): ExpressionSpecification {
  return ['==', ['get', 'part'], part];
}

export function byLevel<T extends string | number>(
  value: (level: Intensity) => T,
): ExpressionSpecification {
  return ['step', ['get', 'level'], value(1), 2, value(2), 3, value(3), 4, value(4)];
}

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

/** Shapes are simplified for `maxzoom` and enlarged beyond it, so a lower one would bring corners back. */
export function sourceOf(features: Feature[]): SceneSource {
  return { type: 'geojson', data: { type: 'FeatureCollection', features }, maxzoom: 12 };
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
