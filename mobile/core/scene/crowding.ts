import {
  contactMinutes,
  waypointsOf,
  type StormCell,
  type Course,
  type Target,
} from '@storm-alert/domain';
import { weakMapMemoize } from 'reselect';

import { strongestFirst, coursesOf, touchesCoverage } from '../radar/outlook.ts';
import { worldPixel } from './view.ts';

/** How many tracks each zoom draws at most. From the next zoom on, all are drawn. */
const TRACKS_AT_ZOOM = [
  { zoom: 5, most: 6 },
  { zoom: 6, most: 8 },
  { zoom: 7, most: 16 },
  { zoom: 8, most: 40 },
  { zoom: 9, most: 150 },
];
export const ALL_TRACKS_ZOOM = 10;
/** The room that a track needs. A strong cell, or one bound for a place, makes do with less. */
const SPACING_PX = { major: 10, minor: 24 };
const MAJOR_WEIGHT = 3;

export interface Prominence {
  /** 0 for the cell that matters most. */
  rank: number;
  fromZoom: number;
  /** Neither strong nor bound for a place: drawn lighter, and labelled only from closer in. */
  minor: boolean;
}

function threatens(course: Course, targets: readonly Target[]): boolean {
  return targets.some(
    ({ lat, lon, radiusKm }) => contactMinutes(course, lat, lon, radiusKm) < Infinity,
  );
}

/** Bound for a place counts as a level and a half more; clear of the coverage, as that much less. */
function weightOf(course: Course, targets: readonly Target[]): number {
  const concern = threatens(course, targets) ? 1 : touchesCoverage(course.cell) ? 0 : -1;
  return course.cell.intensity + 1.5 * concern;
}

/** Gives each cell, by id, the zoom from which its track has room beside those that matter more. */
export const prominencesOf = weakMapMemoize(
  (cells: readonly StormCell[], targets: readonly Target[]): ReadonlyMap<string, Prominence> => {
    const ranked = coursesOf(cells)
      .map((course) => ({
        cell: course.cell,
        weight: weightOf(course, targets),
        pixels: waypointsOf(course.cell).map((point) => worldPixel(point, 0)),
        fromZoom: ALL_TRACKS_ZOOM,
      }))
      .sort((a, b) => b.weight - a.weight || strongestFirst(a.cell, b.cell));

    const drawn: typeof ranked = [];
    for (const { zoom, most } of TRACKS_AT_ZOOM) {
      for (const entry of ranked) {
        if (drawn.length >= most) break;
        const spacing = SPACING_PX[entry.weight >= MAJOR_WEIGHT ? 'major' : 'minor'] / 2 ** zoom;
        const crowded = drawn.some(({ pixels }) =>
          pixels.some((a) =>
            entry.pixels.some(
              (b) => Math.abs(a.x - b.x) < spacing && Math.abs(a.y - b.y) < spacing,
            ),
          ),
        );
        if (crowded) continue;
        entry.fromZoom = zoom;
        drawn.push(entry);
      }
    }
    return new Map(
      ranked.map(({ cell, fromZoom, weight }, rank) => [
        cell.id,
        { rank, fromZoom, minor: weight < MAJOR_WEIGHT && rank > 2 },
      ]),
    );
  },
);
