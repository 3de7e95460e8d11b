import {
  best,
  mayBeWithin,
  passageOf,
  spanWithin,
  type Outlook,
  type Passage,
  type RoundTrip,
  type Sky,
  type StormCell,
} from '@storm-alert/domain';
import { TOWNS, type Town } from '@storm-alert/domain/towns';

import { ready, type Run } from '../radar/run.ts';
import type { Watched } from './report.ts';
import { outlookAt } from './sky.ts';

const TOWNS_LISTED = 5;

export interface Arrival {
  place: Watched;
  passage: Passage;
  outlook: Outlook;
}

/**
 * The places that a cell's sheet speaks of: the one asked about if the cell concerns it, the
 * nearest, the nearest saved one and, if the cell enters none of their rings, the first that it does.
 */
export function arrivalsOf(
  sky: Sky,
  trip: RoundTrip,
  places: readonly Watched[],
  askedId: string | undefined,
): Arrival[] {
  const all = places.map((place) => ({
    place,
    passage: passageOf(sky, trip, place),
    outlook: outlookAt(sky, place),
  }));
  const asked = all.find(
    ({ place, passage, outlook }) =>
      place.id === askedId && (passage.inRing || outlook.source?.cell === passage.cell),
  );
  const nearness = ({ passage }: Arrival): number => -passage.gap.km;
  const saved = all.filter(({ place }) => place.name !== undefined);
  const told = [asked, best(all, nearness), best(saved, nearness)];
  if (!told.some((arrival) => arrival?.passage.inRing))
    told.push(best(all, ({ passage }) => -(passage.inRing?.fromMs ?? Infinity)));
  return [...new Set(told)].filter((arrival) => arrival !== undefined);
}

/** The largest towns that the cell covers or will cover, in the order in which it gets there. */
export function townsOnPath(sky: Sky, trip: RoundTrip): { town: Town; fromMs: number }[] {
  const ahead: { town: Town; fromMs: number }[] = [];
  const under: typeof ahead = [];
  for (const town of TOWNS) {
    const span = mayBeWithin(trip.ahead.bounds, town, 0) && spanWithin(sky, trip, town, 0);
    if (span) (span.fromMs > sky.observedMs ? ahead : under).push({ town, fromMs: span.fromMs });
    if (ahead.length === TOWNS_LISTED) break;
  }
  const listed = [...under.slice(0, Math.max(1, TOWNS_LISTED - ahead.length)), ...ahead];
  return listed.slice(0, TOWNS_LISTED).sort((a, b) => a.fromMs - b.fromMs);
}

/** The cell as the latest observation that had it saw it. */
export function lastSighting(run: Run, cellId: string): StormCell | undefined {
  for (const frame of run.frames.filter(({ kind }) => kind === 'observed').reverse()) {
    const cell = ready(frame.cells)?.find(({ id }) => id === cellId);
    if (cell) return cell;
  }
  return undefined;
}
