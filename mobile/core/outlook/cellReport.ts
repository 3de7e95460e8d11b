import {
  approachOf,
  best,
  contactMsOf,
  type Approach,
  type Course,
  type Sky,
  type StormCell,
} from '@storm-alert/domain';
import { TOWNS, type Town } from '@storm-alert/domain/towns';

import { ready, type LocalRun } from '../radar/run.ts';
import type { Watched } from './report.ts';

const TOWNS_LISTED = 5;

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

/** The largest towns that the cell covers or will cover, in the order in which it gets there. */
export function townsOnPath(sky: Sky, course: Course): { town: Town; fromMs: number }[] {
  const ahead: { town: Town; fromMs: number }[] = [];
  const under: typeof ahead = [];
  for (const town of TOWNS) {
    const fromMs = contactMsOf(sky, course, { lat: town.lat, lon: town.lon, radiusKm: 0 });
    if (fromMs) (fromMs > sky.observedMs ? ahead : under).push({ town, fromMs });
    if (ahead.length === TOWNS_LISTED) break;
  }
  const listed = [...under.slice(0, Math.max(1, TOWNS_LISTED - ahead.length)), ...ahead];
  return listed.slice(0, TOWNS_LISTED).sort((a, b) => a.fromMs - b.fromMs);
}

/** The cell as the latest observation that had it saw it. */
export function lastSighting(run: LocalRun, cellId: string): StormCell | undefined {
  for (const frame of run.frames.filter(({ kind }) => kind === 'observed').reverse()) {
    const cell = ready(frame.cells)?.find(({ id }) => id === cellId);
    if (cell) return cell;
  }
  return undefined;
}
