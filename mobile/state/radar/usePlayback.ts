import { useEffect } from 'react';

import { dwellMs } from '../../core/timeline/timeline.ts';
import { serverNowMs } from '../clock.ts';
import { useInSight } from '../platform/inSight.ts';
import { dispatch, useTimeline } from './timelineStore.ts';

/** Runs the loop while it plays, and tells the timeline when the reader leaves and returns. */
export function usePlayback(): void {
  const dwell = useTimeline((timeline) => (timeline.playing ? dwellMs(timeline) : null));
  useEffect(() => {
    if (dwell === null) return;
    const timer = setInterval(() => dispatch({ type: 'tick' }), dwell);
    return () => clearInterval(timer);
  }, [dwell]);

  const inSight = useInSight();
  useEffect(() => {
    if (!inSight) return;
    dispatch({ type: 'return', nowMs: serverNowMs() });
    return () => dispatch({ type: 'leave', nowMs: serverNowMs() });
  }, [inSight]);
}
