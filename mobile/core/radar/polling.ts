import { MINUTE_MS, SLOT_MS } from '@storm-alert/domain';

export const RETRY_MS = 15_000;
const GRACE_MS = 2_000;
/** A cached `/frames` reply may carry a clock that is this much behind. */
const REPLY_AGE_MS = 90_000;

/** Asks when the next frame is due, then often while it is late, and never less than each slot. */
export function pollDelayMs(nextExpectedMs: number, serverNowMs: number): number {
  const waitMs = nextExpectedMs - serverNowMs;
  if (waitMs > 0) return Math.min(waitMs + GRACE_MS, SLOT_MS);
  return -waitMs < 2 * SLOT_MS ? RETRY_MS : MINUTE_MS;
}

/** How far the server's clock is ahead of the phone's. A cached reply never turns it back. */
export function nextClockOffsetMs(knownMs: number, measuredMs: number): number {
  return measuredMs < knownMs && knownMs - measuredMs < REPLY_AGE_MS ? knownMs : measuredMs;
}
