import { HORIZON_MINUTES, HORIZON_SLOTS, SLOT_MINUTES } from '@storm-alert/domain';

/** The 25 stops that the slider and the strip share, from −60 to +60. */
export const STOP_MINUTES: readonly number[] = Array.from(
  { length: 2 * HORIZON_SLOTS + 1 },
  (_, index) => (index - HORIZON_SLOTS) * SLOT_MINUTES,
);

/** From 0 at −60 to 1 at +60. */
export function shareOf(minutes: number): number {
  return (minutes + HORIZON_MINUTES) / (2 * HORIZON_MINUTES);
}

export function minutesAt(share: number): number {
  return (2 * share - 1) * HORIZON_MINUTES;
}

/** The same in every language, with a true minus sign. */
export function offsetLabel(minutes: number): string {
  return `${minutes > 0 ? '+' : minutes < 0 ? '−' : ''}${Math.abs(minutes)} min`;
}
