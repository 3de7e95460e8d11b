import {
  distanceKm,
  courseOf,
  threatOf,
  type Place,
  type StormCell,
  type Threat,
} from '@storm-alert/domain';
import { TOWNS, type Town } from '@storm-alert/domain/towns';

import { ready, type Run } from './run.ts';

/** A town is listed by its centre, so its own extent counts as being hit. */
const TOWN_RADIUS_KM = 2;
const TOWNS_LISTED = 5;

const COMPASS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;

export function compassPoint(directionDeg: number): (typeof COMPASS)[number] {
  return COMPASS[Math.round(directionDeg / 45) % COMPASS.length]!;
}

export interface Arrival {
  place: Place;
  /** Null if the cell will miss it. */
  threat: Threat | null;
}

/** The nearest saved place and, if the cell misses that one, the first on its path. */
export function arrivalsOf(cell: StormCell, places: readonly Place[]): Arrival[] {
  const course = courseOf(cell);
  const [nearest, ...others] = places
    .map((place) => ({
      place,
      threat: threatOf(course, place),
      km: distanceKm(course, place.lat, place.lon),
    }))
    .sort((a, b) => a.km - b.km);
  if (!nearest) return [];
  if (nearest.threat) return [nearest];
  const hit = others.filter(({ threat }) => threat);
  return [nearest, ...hit.sort((a, b) => a.threat!.contactMs - b.threat!.contactMs).slice(0, 1)];
}

/** The largest towns that the cell is over or will cross, in the order in which it gets there. */
export function townsOnPath(cell: StormCell): { town: Town; contactMs: number }[] {
  const course = courseOf(cell);
  const ahead: { town: Town; contactMs: number }[] = [];
  const under: typeof ahead = [];
  for (const town of TOWNS) {
    const threat = threatOf(course, { lat: town.lat, lon: town.lon, radiusKm: TOWN_RADIUS_KM });
    if (threat)
      (threat.kind === 'approaching' ? ahead : under).push({ town, contactMs: threat.contactMs });
    if (ahead.length === TOWNS_LISTED) break;
  }
  const listed = [...under.slice(0, Math.max(1, TOWNS_LISTED - ahead.length)), ...ahead];
  return listed.slice(0, TOWNS_LISTED).sort((a, b) => a.contactMs - b.contactMs);
}

/** The cell as the latest observation that had it saw it. */
export function lastSighting(run: Run, cellId: string): StormCell | undefined {
  for (const frame of run.frames.filter(({ kind }) => kind === 'observed').reverse()) {
    const cell = ready(frame.cells)?.find(({ id }) => id === cellId);
    if (cell) return cell;
  }
  return undefined;
}
