import { HORIZON_MINUTES, HORIZON_SLOTS, MINUTE_MS, SLOT_MINUTES } from '@storm-alert/domain';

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

const MARK_EVERY_MINUTES = 30;
/** Half of a clock time and half of the longest word for "now", on the narrowest rail. */
const MARK_CLEARANCE_MINUTES = 20;

/** The stops on a half hour, except beside the present. With no present there is no forecast. */
export function clockMarks(latestMs: number, presentMinutes: number | null): number[] {
  return STOP_MINUTES.filter(
    (minutes) =>
      (latestMs / MINUTE_MS + minutes) % MARK_EVERY_MINUTES === 0 &&
      (presentMinutes === null
        ? minutes <= 0
        : Math.abs(minutes - presentMinutes) >= MARK_CLEARANCE_MINUTES),
  );
}

/** The same in every language, with a true minus sign. */
export function offsetLabel(minutes: number): string {
  return `${minutes > 0 ? '+' : minutes < 0 ? '−' : ''}${Math.abs(minutes)} min`;
}
