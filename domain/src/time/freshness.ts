import { HOUR_MS, MINUTE_MS, SLOT_MS } from './time.ts';

const STALE_AFTER_MS = 10 * MINUTE_MS;
export const OUTDATED_AFTER_MS = 30 * MINUTE_MS;
export const POSITION_LIFETIME_MS = 2 * HOUR_MS;
const ALERT_LIFETIME_MS = HOUR_MS;

/** Stale radar is flagged. Outdated radar gives no forecast, no alert and no all-clear. */
export type Freshness = 'fresh' | 'stale' | 'outdated';

export function freshnessOf(observedMs: number, nowMs: number): Freshness {
  const ageMs = nowMs - observedMs;
  if (ageMs > OUTDATED_AFTER_MS) return 'outdated';
  return ageMs > STALE_AFTER_MS ? 'stale' : 'fresh';
}

export function isAlertExpired(issuedMs: number, nowMs: number): boolean {
  return nowMs - issuedMs > ALERT_LIFETIME_MS;
}

/** A station's reading shows for 90 minutes. Its clock may run a slot ahead, and no more. */
export function isReadingCurrent(observedMs: number, nowMs: number): boolean {
  return nowMs - observedMs <= 90 * MINUTE_MS && observedMs - nowMs <= SLOT_MS;
}
