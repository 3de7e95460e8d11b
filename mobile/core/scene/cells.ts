import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';
import {
  HORIZON_MINUTES,
  INTENSITIES,
  curveThrough,
  UNOBSERVED_SHADE,
  unpackArea,
  type Contours,
  type PackedArea,
  type StormCell,
} from '@storm-alert/domain';
import type { Feature } from 'geojson';
import { weakMapMemoize } from 'reselect';

import { blend, translucent } from './colour.ts';
import { frontOf } from './front.ts';
import {
  byLevel,
  byZoom,
  feature,
  INSTANT,
  only,
  pointFeature,
  sourceOf,
  type Group,
  type MapTheme,
  type SceneLayer,
  type SceneSource,
} from './group.ts';
import { ABOVE_CELLS, UNOBSERVED_OPACITY } from './radar.ts';

const FORECAST_DASHES = [2.4, 1.6];
/** How far a forecast's colours have faded at its first frame and at its last. */
const HAZE = { first: 0.1, last: 0.27 };
/** How much is left of the other cells' marks while one is selected. */
export const STEPPED_BACK = 0.45;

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
    const areas = contours
      ? [
          areaOf(contours.unobserved, 0),
          ...INTENSITIES.map((level) => areaOf(contours.levels[level - 1] ?? [], level)),
        ]
      : [];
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

const areaColour = weakMapMemoize((theme: MapTheme, minutes: number): ExpressionSpecification => {
  const haze = minutes && HAZE.first + ((HAZE.last - HAZE.first) * minutes) / HORIZON_MINUTES;
  return [
    'case',
    ['==', ['get', 'level'], 0],
    translucent(UNOBSERVED_SHADE.colour, UNOBSERVED_OPACITY),
    byLevel((level) => blend(theme.levels[level], theme.haze, haze)),
  ];
});

/**
 * The selected cell is picked out in each frame's own layer, so its outline cannot lag behind a step.
 * Stronger cells have heavier lines, so that colour is not the only cue.
 */
const outlinePaint = weakMapMemoize((theme: MapTheme, selectedId: string | null) => {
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
    'line-color': [
      'interpolate',
      ['linear'],
      ['zoom'],
      9,
      colour(1),
      11.5,
      colour(0.3),
    ] satisfies ExpressionSpecification,
    'line-width': byZoom(width(1.6, 0.35, 0.2), width(2.8, 1, 0.3)),
  };
});

const HEADING_SIZE = byZoom(
  byLevel((level) => 0.13 + 0.03 * level),
  byLevel((level) => 0.3 + 0.04 * level),
);

function fillLayer(
  id: string,
  part: string,
  colour: ExpressionSpecification,
  shown: boolean,
): SceneLayer {
  return {
    id,
    type: 'fill',
    filter: only(part),
    paint: {
      'fill-color': colour,
      'fill-opacity': shown ? 1 : 0,
      'fill-opacity-transition': INSTANT,
    },
  };
}

// The cache frees an entry with its first argument. A string is never freed, so the source is first.
const groupOf = weakMapMemoize(
  (
    source: SceneSource,
    key: string,
    contoursOn: boolean,
    forecastMinutes: number,
    theme: MapTheme,
    selectedId: string | null,
    shown: boolean,
  ): Group => ({
    id: `cells-${key}`,
    source,
    below: ABOVE_CELLS,
    layers: [
      fillLayer(
        `cells-fill-${key}`,
        'area',
        areaColour(theme, forecastMinutes),
        shown && contoursOn,
      ),
      fillLayer(
        `cells-plain-${key}`,
        'outline',
        areaColour(theme, forecastMinutes),
        shown && !contoursOn,
      ),
      {
        id: `cells-line-${key}`,
        type: 'line',
        // A forecast outline says where the cell will be, which takes a known motion.
        filter: forecastMinutes > 0 ? ['==', ['get', 'motionKnown'], true] : only('outline'),
        layout: { 'line-join': 'round' },
        paint: {
          ...outlinePaint(theme, selectedId),
          ...(forecastMinutes > 0 && { 'line-dasharray': FORECAST_DASHES }),
          'line-opacity': shown ? 1 : 0,
          'line-opacity-transition': INSTANT,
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
        paint: {
          'icon-opacity': shown ? (selectedId ? STEPPED_BACK : 0.9) : 0,
          'icon-opacity-transition': INSTANT,
        },
      },
    ],
  }),
);

/** One frame's contours and cells. They share a source, so the map draws them together. */
export function stormsGroup(
  { key, cells, contours, contoursOn = false, forecastMinutes = 0 }: Storms,
  theme: MapTheme,
  selectedId: string | null,
  shown: boolean,
): Group {
  const source = stormSource(cells, contours);
  return groupOf(source, key, contoursOn, forecastMinutes, theme, selectedId, shown);
}
