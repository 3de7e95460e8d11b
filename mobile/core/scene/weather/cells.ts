import type {
  ExpressionSpecification,
  LineLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import {
  HORIZON_MINUTES,
  curveThrough,
  UNOBSERVED_SHADE,
  unpackArea,
  type Contours,
  type PackedArea,
  type StormCell,
} from '@storm-alert/domain';
import type { Feature } from 'geojson';
import { weakMapMemoize } from 'reselect';

import { blend, translucent } from '../colour.ts';
import {
  byLevel,
  byZoom,
  feature,
  only,
  pointFeature,
  sourceOf,
  type Group,
  type MapTheme,
  type SceneLayer,
  type SceneSource,
} from '../group.ts';
import { opacityOf } from '../paint.ts';
import { frontOf } from './front.ts';
import { ABOVE_CELLS, UNOBSERVED_OPACITY } from './radar.ts';

const FORECAST_DASHES = [2.4, 1.6];
/** How far a forecast's colours have faded at its first frame and at its last. */
const HAZE = { first: 0.1, last: 0.27 };
/** How much is left of the other cells' marks while one is selected. */
const STEPPED_BACK = 0.45;

/** What a frame's storms are drawn from. */
export interface Storms {
  key: string;
  cells: readonly StormCell[];
  contours?: Contours;
  /** Unless the contours show, each cell is filled with its level's colour. */
  contoursOn?: boolean;
  /** How long after its observation a forecast frame is. */
  forecastMinutes?: number;
}

/** Level 0 is unobserved ground. */
function areaOf(area: PackedArea, level: number): Feature {
  const coordinates = unpackArea(area).map((rings) => rings.map(curveThrough));
  return feature({ type: 'MultiPolygon', coordinates }, { part: 'area', level });
}

const stormSource = weakMapMemoize(
  (cells: readonly StormCell[], contours: Contours | undefined): SceneSource => {
    const weakestFirst = [...cells].sort((a, b) => a.intensity - b.intensity);
    const outlines = weakestFirst.map((cell) =>
      feature(
        { type: 'Polygon', coordinates: cell.polygon.coordinates.map(curveThrough) },
        { part: 'outline', id: cell.id, level: cell.intensity, motionKnown: !cell.motionUnknown },
      ),
    );
    const areas = contours ? [contours.unobserved, ...contours.levels].map(areaOf) : [];
    const headings = weakestFirst
      .filter(({ speedKmh }) => speedKmh > 0)
      .map((cell) =>
        pointFeature(frontOf(cell), {
          part: 'heading',
          id: cell.id,
          level: cell.intensity,
          bearing: cell.directionDeg,
        }),
      );
    return sourceOf([...areas, ...outlines, ...headings]);
  },
);

function areaColour(theme: MapTheme, minutes: number): ExpressionSpecification {
  const haze = minutes && HAZE.first + ((HAZE.last - HAZE.first) * minutes) / HORIZON_MINUTES;
  return [
    'case',
    ['==', ['get', 'level'], 0],
    translucent(UNOBSERVED_SHADE.colour, UNOBSERVED_OPACITY),
    byLevel((level) => blend(theme.levels[level], theme.haze, haze)),
  ];
}

/**
 * The selected cell is picked out in each frame's own layer, so its outline cannot lag behind a step.
 * Stronger cells have heavier lines, so that colour is not the only cue.
 */
function outlinePaint(theme: MapTheme, selectedId: string | null): LineLayerSpecification['paint'] {
  const selected: ExpressionSpecification = ['==', ['get', 'id'], selectedId ?? ''];
  const width = (ofSelected: number, ofWeak: number, perLevel: number): ExpressionSpecification => [
    'case',
    selected,
    ofSelected,
    byLevel((level) => ofWeak + perLevel * (level - 1)),
  ];
  const colour = (opacity: number): ExpressionSpecification => [
    'case',
    selected,
    theme.ink,
    byLevel((level) =>
      translucent(theme.outlines[level], selectedId ? opacity * STEPPED_BACK : opacity),
    ),
  ];
  return {
    // Up close the contours tell the shape, and an outline beside them would be a second edge.
    'line-color': ['interpolate', ['linear'], ['zoom'], 9, colour(1), 11.5, colour(0.3)],
    'line-width': byZoom(width(1.6, 0.35, 0.2), width(2.8, 1, 0.3)),
  };
}

const HEADING_SIZE = byZoom(
  byLevel((level) => 0.13 + 0.03 * level),
  byLevel((level) => 0.3 + 0.04 * level),
);

/** One frame's contours and cells. They share a source, so the map draws them together. */
export function stormsGroup(
  { key, cells, contours, contoursOn = false, forecastMinutes = 0 }: Storms,
  theme: MapTheme,
  selectedId: string | null,
  shown: boolean,
): Group {
  const fill = (id: string, part: string, on: boolean): SceneLayer => ({
    id,
    type: 'fill',
    filter: only(part),
    paint: { 'fill-color': areaColour(theme, forecastMinutes), ...opacityOf(on ? 1 : 0, 'fill') },
  });
  return {
    id: `cells-${key}`,
    source: stormSource(cells, contours),
    below: ABOVE_CELLS,
    layers: [
      fill(`cells-fill-${key}`, 'area', shown && contoursOn),
      fill(`cells-plain-${key}`, 'outline', shown && !contoursOn),
      {
        id: `cells-line-${key}`,
        type: 'line',
        // A forecast outline says where the cell will be, which takes a known motion.
        filter: forecastMinutes > 0 ? ['==', ['get', 'motionKnown'], true] : only('outline'),
        layout: { 'line-join': 'round' },
        paint: {
          ...outlinePaint(theme, selectedId),
          ...(forecastMinutes > 0 && { 'line-dasharray': FORECAST_DASHES }),
          ...opacityOf(shown ? 1 : 0, 'line'),
        },
      },
      {
        id: `cells-heading-${key}`,
        type: 'symbol',
        filter: only('heading'),
        layout: {
          'icon-image': theme.arrow,
          'icon-rotate': ['get', 'bearing'],
          'icon-offset': [0, -12],
          'icon-size': HEADING_SIZE,
          'icon-allow-overlap': true,
          'icon-ignore-placement': true,
        },
        paint: opacityOf(shown ? (selectedId ? STEPPED_BACK : 0.9) : 0, 'icon'),
      },
    ],
  };
}
