import {
  haversineKm,
  HORIZON_SLOTS,
  HOUR_MS,
  type Point,
  type StormCell,
} from '@storm-alert/domain';
import type { Feature } from 'geojson';
import { weakMapMemoize } from 'reselect';

import { ALL_TRACKS_ZOOM, type Prominence } from './crowding.ts';
import {
  byZoom,
  HAS_ROOM,
  INSTANT,
  lineFeature,
  ROUND,
  sourceOf,
  type Group,
  type MapTheme,
  type SceneSource,
} from './group.ts';

/** A centroid that seems to move faster than this was shifted by a merge or a split. */
const FASTEST_KMH = 180;

type Sighting = Point & { timeMs: number };

/** Centroids wobble as an outline changes shape, so each is averaged with its neighbours. */
function smooth(path: readonly Point[]): Point[] {
  return path.map((point, index) => {
    const reach = Math.min(2, index, path.length - 1 - index);
    const near = path.slice(index - reach, index + reach + 1);
    const mean = (axis: keyof Point): number =>
      near.reduce((sum, other) => sum + other[axis], 0) / near.length;
    return reach === 0 ? point : { lat: mean('lat'), lon: mean('lon') };
  });
}

/** The path by which each cell came, for each observed frame, oldest first. */
export const trailsOf = weakMapMemoize(
  (
    prominences: ReadonlyMap<string, Prominence>,
    selectedId: string | null,
    ...frames: (readonly StormCell[] | null)[]
  ): SceneSource => {
    const paths = new Map<string, Sighting[]>();
    const features: Feature[] = [];
    frames.forEach((cells, index) => {
      for (const { id, frameTime, centroidLat: lat, centroidLon: lon, intensity } of cells ?? []) {
        const here = { lat, lon, timeMs: Date.parse(frameTime) };
        const before = paths.get(id) ?? [];
        const last = before.at(-1);
        const follows =
          last && haversineKm(last, here) <= (FASTEST_KMH * (here.timeMs - last.timeMs)) / HOUR_MS;
        const path = follows ? [...before, here] : [here];
        paths.set(id, path);
        const fromZoom =
          id === selectedId
            ? 0
            : (prominences.get(id)?.fromZoom ?? (intensity > 2 ? 0 : ALL_TRACKS_ZOOM));
        if (path.length > 1) features.push(lineFeature(smooth(path), { id, fromZoom, index }));
      }
    });
    return sourceOf(features);
  },
);

const trailLayer = weakMapMemoize(
  (theme: MapTheme, index: number, shown: boolean): Group['layers'][number] => ({
    id: `trail-${index}`,
    type: 'line',
    filter: ['all', ['==', ['get', 'index'], index], HAS_ROOM],
    layout: ROUND,
    paint: {
      'line-color': theme.ink,
      'line-width': byZoom(1.7, 3),
      'line-dasharray': [0.1, 2],
      'line-opacity': shown ? 0.7 : 0,
      'line-opacity-transition': INSTANT,
    },
  }),
);

export const trailsGroup = weakMapMemoize(
  (source: SceneSource, theme: MapTheme, shownIndex: number): Group => ({
    id: 'trails',
    source,
    below: theme.weatherBelow,
    layers: Array.from({ length: HORIZON_SLOTS + 1 }, (_, index) =>
      trailLayer(theme, index, index === shownIndex),
    ),
  }),
);
