import { HORIZON_SLOTS, SLOT_MS } from '@storm-alert/domain';

export interface RemoteFrame {
  /** Unique within its source, and fit for a log line. */
  name: string;
  /** The slot that the service gives it. Two names with one slot are the same scan. */
  slotMs: number;
  /** Null if the service does not have it. */
  fetch(): Promise<Buffer | null>;
}

export interface RadarSource {
  name: string;
  /** The frames that the hour before `nowMs` may have, and any that are dated later, in any order. */
  list(nowMs: number): Promise<RemoteFrame[]>;
}

export function slotsBackFrom(newestMs: number, extra = 0): number[] {
  return Array.from({ length: HORIZON_SLOTS + 1 + extra }, (_, back) => newestMs - back * SLOT_MS);
}

/** Such as 20250315T1300. */
export function compactTime(timeMs: number): string {
  return new Date(timeMs).toISOString().slice(0, 16).replace(/[-:]/g, '');
}
