import {
  HORIZON_MINUTES,
  KM_PER_DEGREE,
  kmPerDegreeLon,
  RADIANS_PER_DEGREE,
  waypointsOf,
  type Point,
  type StormCell,
} from '@storm-alert/domain';
import type { Feature } from 'geojson';
import { weakMapMemoize } from 'reselect';

import type { Prominence } from './crowding.ts';
import {
  byZoom,
  HAS_ROOM,
  INSTANT,
  lineFeature,
  pointFeature,
  ROUND,
  sourceOf,
  textPaint,
  type Group,
  type MapTheme,
  type SceneSource,
} from './group.ts';
import { kmPerPixel } from './view.ts';

/** The end of a track is labelled first, then its middle; the rest wait until there is room. */
const LABEL_ORDER: Record<number, number> = { 60: 0, 30: 1, 15: 2, 45: 2 };
const LABEL_SPACING_PX = 26;

const FOREMOST: Prominence = { rank: -1, fromZoom: 0, minor: false };
const MINOR_LABELS_ZOOM = 7;

/** The zoom from which labels of this order are far enough apart on a cell's track. */
function labelsZoom({ speedKmh, centroidLat }: StormCell, order: number): number {
  const apartKm = speedKmh / 2 ** order;
  return order === 0
    ? 0
    : Math.round(Math.log2((LABEL_SPACING_PX * kmPerPixel(centroidLat, 0)) / apartKm));
}

export interface Tracks {
  shapes: SceneSource;
  /** Apart from the shapes, which must still draw when a phone is offline and lacks the font. */
  labels: SceneSource;
}

function bearingDeg(from: Point, to: Point): number {
  const eastKm = (to.lon - from.lon) * kmPerDegreeLon(to.lat);
  return Math.atan2(eastKm, (to.lat - from.lat) * KM_PER_DEGREE) / RADIANS_PER_DEGREE;
}

/** The side of a track on which its labels do not cover it. */
function labelAnchor(bearing: number): string {
  return Math.abs(Math.sin(bearing * RADIANS_PER_DEGREE)) > 0.8
    ? 'top'
    : Math.tan(bearing * RADIANS_PER_DEGREE) > 0
      ? 'top-left'
      : 'top-right';
}

export const tracksOf = weakMapMemoize(
  (
    cells: readonly StormCell[],
    prominences: ReadonlyMap<string, Prominence>,
    selectedId: string | null,
    stillText: string,
  ): Tracks => {
    const shapes: Feature[] = [];
    const labels: Feature[] = [];
    for (const cell of cells) {
      const { rank, fromZoom, minor } =
        cell.id === selectedId ? FOREMOST : prominences.get(cell.id)!;
      const common = { id: cell.id, fromZoom, minor, order: rank * 3 };
      const labelled = {
        ...common,
        fromZoom: minor ? Math.max(fromZoom, MINOR_LABELS_ZOOM) : fromZoom,
      };
      const points = waypointsOf(cell);
      if (cell.speedKmh === 0) {
        labels.push(pointFeature(points[0]!, { ...labelled, text: stillText, anchor: 'top' }));
        continue;
      }
      shapes.push(lineFeature(points, { ...common, shape: 'line' }));
      cell.track.forEach((point, index) => {
        const { minutes } = point;
        const order = LABEL_ORDER[minutes]!;
        const bearing = bearingDeg(points[index]!, point);
        shapes.push(
          pointFeature(point, {
            ...common,
            bearing,
            shape: minutes === HORIZON_MINUTES ? 'head' : 'mark',
          }),
        );
        labels.push(
          pointFeature(point, {
            ...labelled,
            text: `+${minutes}`,
            anchor: labelAnchor(bearing),
            order: common.order + order,
            fromZoom: Math.max(
              labelled.fromZoom + (minor ? Math.min(1, order) : 0),
              labelsZoom(cell, order),
            ),
          }),
        );
      });
    }
    return { shapes: sourceOf(shapes), labels: sourceOf(labels) };
  },
);

export const trackGroups = weakMapMemoize(
  (tracks: Tracks, theme: MapTheme, shown: boolean): Group[] => {
    const opacity = shown ? 1 : 0;
    const only = (shape: string): Group['layers'][number]['filter'] => [
      'all',
      ['==', ['get', 'shape'], shape],
      HAS_ROOM,
    ];
    const line = (id: string, colour: string, extra: number): Group['layers'][number] => ({
      id,
      type: 'line',
      filter: only('line'),
      layout: ROUND,
      paint: {
        'line-color': colour,
        'line-width': byZoom(
          ['case', ['get', 'minor'], 1 + extra, 1.7 + extra],
          ['case', ['get', 'minor'], 1.6 + extra, 2.6 + extra],
        ),
        'line-opacity': opacity,
        'line-opacity-transition': INSTANT,
      },
    });
    return [
      {
        id: 'tracks',
        source: tracks.shapes,
        layers: [
          line('track-rim', theme.halo, 1.8),
          line('track-line', theme.ink, 0),
          {
            id: 'track-marks',
            type: 'circle',
            filter: only('mark'),
            paint: {
              'circle-color': theme.halo,
              'circle-radius': byZoom(1.2, 3),
              'circle-stroke-color': theme.ink,
              'circle-stroke-width': byZoom(1.2, 2),
              'circle-opacity': opacity,
              'circle-stroke-opacity': opacity,
              'circle-opacity-transition': INSTANT,
              'circle-stroke-opacity-transition': INSTANT,
            },
          },
          {
            id: 'track-heads',
            type: 'symbol',
            filter: only('head'),
            layout: {
              'icon-image': theme.arrow,
              'icon-rotate': ['get', 'bearing'],
              'icon-size': byZoom(
                ['case', ['get', 'minor'], 0.24, 0.32],
                ['case', ['get', 'minor'], 0.38, 0.5],
              ),
              'icon-allow-overlap': true,
              'icon-ignore-placement': true,
            },
            paint: { 'icon-opacity': opacity, 'icon-opacity-transition': INSTANT },
          },
        ],
      },
      {
        id: 'track-labels',
        source: tracks.labels,
        layers: [
          {
            id: 'track-labels',
            type: 'symbol',
            filter: HAS_ROOM,
            layout: {
              'text-field': ['get', 'text'],
              'text-font': theme.font,
              'text-size': byZoom(10.5, 13),
              'text-anchor': ['get', 'anchor'],
              'text-radial-offset': 0.55,
              'text-padding': 2,
              'symbol-sort-key': ['get', 'order'],
            },
            paint: {
              ...textPaint(theme),
              'text-opacity': opacity,
              'text-opacity-transition': INSTANT,
            },
          },
        ],
      },
    ];
  },
);
