import {
  centroidAt,
  haversineKm,
  MINUTE_MS,
  type Point,
  type StormCell,
} from '@storm-alert/domain';
import { weakMapMemoize } from 'reselect';

import {
  byZoom,
  lineFeature,
  ROUND,
  sourceOf,
  type Group,
  type MapTheme,
  type SceneSource,
} from '../group.ts';
import { opacityOf } from '../paint.ts';
import type { Featured } from './featured.ts';

/** A centroid this far from where its motion says it came from was shifted by a merge or a split. */
const JUMP_KM = 4;

type TrailPoint = Point & { timeMs: number };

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

function pathOf(id: string, frames: readonly (readonly StormCell[] | null)[]): TrailPoint[] {
  let path: TrailPoint[] = [];
  for (const cells of frames) {
    const cell = cells?.find((other) => other.id === id);
    if (!cell) continue;
    const here = {
      lat: cell.centroidLat,
      lon: cell.centroidLon,
      timeMs: Date.parse(cell.frameTime),
    };
    const last = path.at(-1);
    const follows =
      last &&
      haversineKm(last, centroidAt(cell, (last.timeMs - here.timeMs) / MINUTE_MS)) <= JUMP_KM;
    path = follows ? [...path, here] : [here];
  }
  return path;
}

/** The past hour's path of the selected cell, even if it has died, or else of the first featured. */
export const trailOf = weakMapMemoize(
  (
    featured: readonly Featured[],
    selectedId: string | null,
    ...frames: (readonly StormCell[] | null)[]
  ): SceneSource => {
    const id = selectedId ?? featured[0]?.cell.id;
    const path = id ? pathOf(id, frames) : [];
    return sourceOf(path.length > 1 ? [lineFeature(smooth(path), { id })] : []);
  },
);

export const trailGroup = weakMapMemoize(
  (source: SceneSource, theme: MapTheme, shown: boolean): Group => ({
    id: 'trails',
    source,
    below: theme.weatherBelow,
    layers: [
      {
        id: 'trails',
        type: 'line',
        layout: ROUND,
        paint: {
          'line-width': byZoom(1.7, 2.8),
          'line-dasharray': [0.1, 2],
          'line-color': theme.ink,
          ...opacityOf(shown ? 0.7 : 0, 'line'),
        },
      },
    ],
  }),
);
