import { create } from 'zustand';

import { nextClockOffsetMs } from '../../core/radar/polling.ts';
import { dispatch } from './timelineStore.ts';

/** Null until the server has been heard, now or before a restart. */
export const useClockOffset = create<number | null>(() => null);

export function serverNowMs(): number {
  return Date.now() + (useClockOffset.getState() ?? 0);
}

export function readClock(): void {
  dispatch({ type: 'clock', nowMs: serverNowMs() });
}

export function setClockOffset(measuredMs: number): void {
  useClockOffset.setState((knownMs) => nextClockOffsetMs(knownMs ?? measuredMs, measuredMs), true);
  readClock();
}
