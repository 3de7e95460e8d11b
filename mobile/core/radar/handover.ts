import { SLOT_MS, type FramesReply } from '@storm-alert/domain';

import { isWhole, mapFrames, ready, type Frame, type LocalRun } from './run.ts';

/** How far behind the newest radar a frame may be and still hold another's place. */
const STAND_IN_MS = 2 * SLOT_MS;

/** An empty listing, or one from a server that lags, never turns time back. A replay may. */
export function listingToLoad(
  polled: FramesReply | undefined,
  held: LocalRun | null,
): FramesReply | null {
  const observed = polled?.frames.findLast(({ kind }) => kind === 'observed');
  if (!polled || !observed) return held?.listing ?? null;
  if (!held) return polled;
  const heldMs = held.latest.timeMs;
  const sameClock = polled.mode === held.listing.mode && Date.parse(polled.serverTime) >= heldMs;
  return sameClock && Date.parse(observed.time) < heldMs ? held.listing : polled;
}

/** Whether `next` only fills in `shown`, or `shown` has nothing to lose. */
export function losesNoFrame(shown: LocalRun, next: LocalRun): boolean {
  if (!ready(shown.latest.picture) && !ready(shown.latest.cells)) return true;
  return (
    next.latest.key === shown.latest.key &&
    shown.frames.every(({ key }) => next.frames.some((frame) => frame.key === key))
  );
}

/** Its observation is in. Cells without their picture count only once the picture on show is old. */
export function canSucceed(shown: LocalRun, { latest, chance }: LocalRun): boolean {
  if (chance === 'loading') return false;
  if (latest.picture !== 'failed') return isWhole(latest);
  const worthKeeping =
    isWhole(shown.latest) && Math.abs(latest.timeMs - shown.latest.timeMs) <= STAND_IN_MS;
  return !!ready(latest.cells) && !worthKeeping;
}

/** `next`, with the frame that `shown` has for the same instant wherever its own is missing. */
export function withStandIns(shown: LocalRun, next: LocalRun): LocalRun {
  return mapFrames(next, (frame): Frame => {
    if (isWhole(frame)) return frame;
    const earlier = shown.frames.find(
      (other) =>
        other.timeMs === frame.timeMs &&
        other.kind === frame.kind &&
        isWhole(other) &&
        frame.basisMs - other.basisMs <= STAND_IN_MS,
    );
    return earlier ?? frame;
  });
}

/** The listing that gives the run back from its files, stand-ins included. */
export function listingOf({ listing, frames }: LocalRun): FramesReply {
  return { ...listing, frames: frames.map(({ listed }) => listed) };
}
