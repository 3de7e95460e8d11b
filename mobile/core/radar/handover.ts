import { SLOT_MS, type FramesReply } from '@storm-alert/domain';

import { isOutdatedForecast, isWhole, mapFrames, ready, type Frame, type LocalRun } from './run.ts';

/** For this long, an older whole frame tells more than newer cells without their picture. */
const WORTH_KEEPING_MS = 2 * SLOT_MS;

/** An empty listing, or one from a server that lags, never turns time back. A replay may. */
export function listingToLoad(
  polled: FramesReply | undefined,
  held: LocalRun | undefined,
): FramesReply | null {
  const observed = polled?.frames.findLast(({ kind }) => kind === 'observed');
  if (!polled || !observed) return held?.listing ?? null;
  if (!held) return polled;
  const heldMs = held.latest.timeMs;
  const sameClock = polled.mode === held.listing.mode && Date.parse(polled.serverTime) >= heldMs;
  return sameClock && Date.parse(observed.time) < heldMs ? held.listing : polled;
}

/** Whether enough of a newer observation is in for it to take the place of the one on show. */
export function isReadyToReplace(
  { latest: shown }: LocalRun,
  { latest, chance }: LocalRun,
): boolean {
  if (!ready(shown.picture) && !ready(shown.cells)) return true;
  if (chance === 'loading') return false;
  if (latest.picture !== 'failed') return isWhole(latest);
  const worthKeeping = isWhole(shown) && Math.abs(latest.timeMs - shown.timeMs) <= WORTH_KEEPING_MS;
  return !!ready(latest.cells) && !worthKeeping;
}

/** `next`, with the frame that `shown` has for the same instant wherever its own is missing. */
export function filledFrom(shown: LocalRun, next: LocalRun, nowMs: number): LocalRun {
  const usable = shown.frames.filter(
    (frame) => isWhole(frame) && !isOutdatedForecast(frame, nowMs),
  );
  return mapFrames(next, (frame): Frame => {
    if (isWhole(frame)) return frame;
    return (
      usable.find(({ timeMs, kind }) => timeMs === frame.timeMs && kind === frame.kind) ?? frame
    );
  });
}
