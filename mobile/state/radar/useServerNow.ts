import { useTimeline } from './timelineStore.ts';

/** The server's clock, carried forward on the phone and read every few seconds. */
export function useServerNow(): number {
  return useTimeline(({ nowMs }) => nowMs);
}
