import {
  approachOf,
  best,
  type Approach,
  type Course,
  type Sky,
  type StormCell,
} from '@storm-alert/domain';

import { ready, type LocalRun } from '../radar/run.ts';
import type { Watched } from './report.ts';

/** Every place whose radius the cell's track enters, soonest first, and the nearest saved place. */
export function placesOnSheet(
  sky: Sky,
  course: Course,
  places: readonly Watched[],
): { place: Watched; approach: Approach }[] {
  const all = places.map((place) => ({ place, approach: approachOf(sky, course, place) }));
  const saved = all.filter(({ place }) => place.name !== undefined);
  const nearest = best(saved.length > 0 ? saved : all, ({ approach }) => -approach.km);
  const entered = all
    .filter(({ approach }) => approach.contactMs !== undefined)
    .sort((a, b) => a.approach.contactMs! - b.approach.contactMs! || a.approach.km - b.approach.km);
  return nearest && !entered.includes(nearest) ? [...entered, nearest] : entered;
}

/** The cell as the latest observation that had it saw it. */
export function lastSighting(run: LocalRun, cellId: string): StormCell | undefined {
  for (const frame of run.frames.filter(({ kind }) => kind === 'observed').reverse()) {
    const cell = ready(frame.cells)?.find(({ id }) => id === cellId);
    if (cell) return cell;
  }
  return undefined;
}
