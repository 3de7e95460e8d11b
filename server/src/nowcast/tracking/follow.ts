import { HOUR_MS, MINUTE_MS, SLOT_MS } from '@storm-alert/domain';
import KDBush from 'kdbush';

import { GRID } from '../../radar/grid.ts';
import type { Ancestor } from '../ancestry.ts';
import type { Region } from '../cells/regions.ts';
import { speedAt, type Motion, type Velocity } from '../motion/motionField.ts';
import { LONGEST_OUTAGE_MS, type Tracked } from './trackerState.ts';

/** A cell that the radar no longer shows is looked for this long: one missed frame, even at 10-minute steps. */
const MEMORY_MS = 20 * MINUTE_MS;
/** Two cells are related if they share this much of the smaller. */
const LEAST_OVERLAP = 0.2;
/** A small cell can miss its expected place entirely; it is still taken within this distance. */
const NEAR_PX = 6;
/** Of two relatives, the one whose peak is this much closer counts double. */
const HALVING_DB = 5;
const SIGHTINGS_KEPT = 4;

export interface MovingRegion extends Region, Velocity {
  /** It stays where it is, whatever the motion around it. */
  standing: boolean;
  motionUnknown: boolean;
}

interface Link {
  old: Tracked;
  region: number;
  /** Higher for the likelier continuation. Below 0, they are only near each other. */
  score: number;
}

function linksOf(
  known: readonly Tracked[],
  regions: readonly MovingRegion[],
  motion: Motion,
  timeMs: number,
): Link[] {
  const owner = new Int32Array(GRID.size).fill(-1);
  const centres = new KDBush(regions.length);
  regions.forEach(({ pixels, col, row }, index) => {
    for (const i of pixels) owner[i] = index;
    centres.add(col, row);
  });
  centres.finish();

  return known.flatMap((old) => {
    const last = old.sightings.at(-1)!;
    const minutes = (timeMs - last.timeMs) / MINUTE_MS;
    const shiftX = minutes * speedAt(motion.east, old.col, old.row);
    const shiftY = minutes * speedAt(motion.south, old.col, old.row);
    const shift = Math.round(shiftY) * GRID.width + Math.round(shiftX);
    const shared = new Map<number, number>();
    const share = (region: number): unknown => shared.set(region, (shared.get(region) ?? 0) + 1);
    for (const i of old.pixels) {
      const [moved, stayed] = [owner[i + shift] ?? -1, owner[i]!];
      if (moved >= 0 && !regions[moved]!.standing) share(moved);
      if (stayed >= 0 && regions[stayed]!.standing) share(stayed);
    }
    const nearTo = (col: number, row: number, px: number, best: number): Link[] =>
      centres.within(col, row, px).map((region) => ({
        old,
        region,
        score: best - Math.hypot(regions[region]!.col - col, regions[region]!.row - row),
      }));
    const near = [
      ...nearTo(old.col + shiftX, old.row + shiftY, NEAR_PX, -1),
      // The last resort is that it has stalled, which the motion takes a few frames to learn.
      ...nearTo(old.col, old.row, NEAR_PX / 2, -1 - NEAR_PX),
    ];
    const overlapping = [...shared]
      .filter(
        ([region, count]) =>
          count >= LEAST_OVERLAP * Math.min(old.pixels.length, regions[region]!.pixels.length),
      )
      .map(([region, count]) => ({
        old,
        region,
        score:
          count / minutes / 2 ** (Math.abs(regions[region]!.maxDbz - last.maxDbz) / HALVING_DB),
      }));
    return [...overlapping, ...near];
  });
}

function ancestorsOf(id: string, parents: readonly Tracked[], timeMs: number): Ancestor[] {
  const untilMs = new Map<string, number>();
  for (const ancestor of parents.flatMap((parent) => [
    ...parent.ancestors,
    { cellId: parent.id, untilMs: timeMs },
  ])) {
    if (ancestor.cellId === id || ancestor.untilMs <= timeMs - HOUR_MS) continue;
    untilMs.set(ancestor.cellId, Math.max(ancestor.untilMs, untilMs.get(ancestor.cellId) ?? 0));
  }
  return [...untilMs].map(([cellId, until]) => ({ cellId, untilMs: until }));
}

/**
 * Names each region after the cell that it continues. In a split the main part keeps the id, and in
 * a merge the main parent's; the others become ancestors. `missing` are still being looked for.
 */
export function follow(
  previous: readonly Tracked[],
  regions: readonly MovingRegion[],
  motion: Motion,
  timeMs: number,
): { seen: Tracked[]; missing: Tracked[] } {
  const unseenMs = ({ sightings }: Tracked): number => timeMs - sightings.at(-1)!.timeMs;
  const known = previous.filter((old) => unseenMs(old) > 0 && unseenMs(old) <= LONGEST_OUTAGE_MS);
  const continues = new Map<number, Tracked>();
  const continued = new Set<Tracked>();
  const parents = regions.map((): Tracked[] => []);
  for (const { old, region, score } of linksOf(known, regions, motion, timeMs).sort(
    (a, b) => b.score - a.score,
  )) {
    const free = !continues.has(region) && !continued.has(old);
    if (free) {
      continues.set(region, old);
      continued.add(old);
    }
    if (free || score > 0) parents[region]!.push(old);
  }

  const seen = regions.map(({ pixels, col, row, maxDbz, areaKm2, level }, index): Tracked => {
    const old = continues.get(index);
    const id = old?.id ?? `${(timeMs / SLOT_MS).toString(36)}-${index.toString(36)}`;
    const sightings = [...(old?.sightings ?? []), { timeMs, maxDbz, areaKm2, level }];
    const ancestors = ancestorsOf(id, parents[index]!, timeMs);
    return { id, sightings: sightings.slice(-SIGHTINGS_KEPT), pixels, col, row, ancestors };
  });
  return { seen, missing: known.filter((old) => !continued.has(old) && unseenMs(old) < MEMORY_MS) };
}
