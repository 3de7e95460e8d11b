import { MINUTE_MS } from '@storm-alert/domain';
import { useEffect } from 'react';
import { create } from 'zustand';

import { nextClockOffsetMs } from '../core/radar/polling.ts';
import { useInForeground } from './platform/foreground.ts';
import { dispatch, useTimeline } from './radar/timelineStore.ts';

const TICK_MS = 5_000;

/** How far the server's clock is ahead. Null until the server has been heard, now or before. */
export const useClockOffset = create<number | null>(() => null);

export function serverNowMs(): number {
  return Date.now() + (useClockOffset.getState() ?? 0);
}

function tick(): void {
  dispatch({ type: 'clock', nowMs: serverNowMs() });
}

export function setClockOffset(measuredMs: number): void {
  useClockOffset.setState((knownMs) => nextClockOffsetMs(knownMs ?? measuredMs, measuredMs), true);
  tick();
}

/** Keeps the timeline's clock running while the app is in the foreground. Used once. */
export function useClockTicks(): void {
  const foreground = useInForeground();
  useEffect(() => {
    if (!foreground) return;
    tick();
    const timer = setInterval(tick, TICK_MS);
    return () => clearInterval(timer);
  }, [foreground]);
}

/** The server's clock, carried forward on the phone and read every few seconds. */
export function useServerNow(): number {
  return useTimeline(({ nowMs }) => nowMs);
}

/** The server's clock to the minute, so that countdowns agree with the clock times beside them. */
export function useServerMinute(): number {
  return useTimeline(({ nowMs }) => Math.floor(nowMs / MINUTE_MS) * MINUTE_MS);
}

/** The phone's own clock, at most a minute ahead, for instants that the phone stamped. */
export function usePhoneNow(): number {
  return useServerMinute() + MINUTE_MS - (useClockOffset() ?? 0);
}
