export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;

/** Radar frames lie on 5-minute slots. */
export const SLOT_MINUTES = 5;
export const SLOT_MS = SLOT_MINUTES * MINUTE_MS;

/** How far the timeline reaches on either side of the latest observation. */
export const HORIZON_MINUTES = 60;
export const HORIZON_SLOTS = HORIZON_MINUTES / SLOT_MINUTES;

export const TRACK_MINUTES = [15, 30, 45, 60] as const;

export function toIso(timeMs: number): string {
  return new Date(timeMs).toISOString();
}

/** The start of the slot that holds the instant. */
export function slotOf(timeMs: number): number {
  return Math.floor(timeMs / SLOT_MS) * SLOT_MS;
}
