// When a slot is ready to publish, and from what. A published frame never changes.
import { HOUR_MS, MINUTE_MS, OUTDATED_AFTER_MS, SLOT_MS } from '@storm-alert/domain';

import { seenShare } from '../../radar/areas.ts';
import type { Field, Observation, Picture } from '../../radar/field.ts';
import { mosaic } from '../../radar/mosaic.ts';
import type { RadarWatch } from './radarWatch.ts';
import type { Watches } from './sources.ts';

const NATIONAL_OVERDUE_MS = 12 * MINUTE_MS;
/** The wait for a late source follows its last delay. Past the most, every frame would go outdated. */
const LATE_WAIT_MS = { least: 17 * MINUTE_MS, beyondDelay: 2.5 * MINUTE_MS, most: 25 * MINUTE_MS };
/** The share of the coverage that only a late source sees, for it to be worth the wait. */
const WORTH_WAITING = 0.05;

type Pictures = (watch: RadarWatch) => Picture | undefined;

function mosaicOf({ national, volumes, opera }: Watches, pictureOf: Pictures): Field {
  const seen = volumes.flatMap((watch) => pictureOf(watch) ?? []);
  return mosaic(pictureOf(national)?.field, seen, pictureOf(opera)?.field);
}

function isAwaited(watch: RadarWatch, slotMs: number, nowMs: number): boolean {
  if (!watch.expects(slotMs) || nowMs - watch.newestMs > OUTDATED_AFTER_MS) return false;
  const { least, beyondDelay, most } = LATE_WAIT_MS;
  // A source that has moved on leaves a gap, which is better than one frame without its ground.
  return (
    slotMs < watch.newestMs ||
    nowMs - slotMs < Math.min(most, Math.max(least, watch.delayMs + beyondDelay))
  );
}

/** The slot's mosaic, if the national composite is in, or is overdue and nothing better is coming. */
function fieldAt(watches: Watches, slotMs: number): Field | undefined {
  const { clock, national, volumes, opera } = watches;
  // Another source that is one slot behind is better than a hole that comes and goes.
  const inHand: Pictures = (watch) =>
    watch.pictures.get(slotMs) ??
    (watch === national ? undefined : watch.pictures.get(slotMs - SLOT_MS));
  if (inHand(national)) return mosaicOf(watches, inHand);
  if (clock.now() - slotMs <= NATIONAL_OVERDUE_MS) return undefined;

  const field = mosaicOf(watches, inHand);
  const awaited = [national, ...volumes, opera].filter(
    (watch) => !inHand(watch) && isAwaited(watch, slotMs, clock.now()),
  );
  if (awaited.length === 0) return field;
  const hoped = mosaicOf(watches, (watch) =>
    awaited.includes(watch) ? watch.pictures.get(watch.newestMs) : inHand(watch),
  );
  return seenShare(hoped) - seenShare(field) < WORTH_WAITING ? field : undefined;
}

/** What is ready and newer than `publishedMs`, oldest first. A slot that a later one overtakes stays a gap. */
export function freshObservations(watches: Watches, publishedMs: number): Observation[] {
  const { national, volumes, opera } = watches;
  const slots = [national, ...volumes, opera].flatMap(({ pictures }) => [...pictures.keys()]);
  const fresh: Observation[] = [];
  for (const timeMs of new Set(slots.sort((a, b) => b - a))) {
    if (timeMs <= publishedMs || timeMs < (fresh.at(-1)?.timeMs ?? 0) - HOUR_MS) break;
    const field = fieldAt(watches, timeMs);
    if (field) fresh.unshift({ timeMs, field });
  }
  return fresh;
}
