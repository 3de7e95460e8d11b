import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect } from 'react';

import { dwellMs } from '../../core/timeline/timeline.ts';
import { useInForeground } from '../platform/foreground.ts';
import { dispatch, useTimeline } from './timelineStore.ts';

const pause = (): void => dispatch({ type: 'pause' });

/** Runs the loop while it plays, and stops it on leaving the tab or the foreground. */
export function usePlayback(): void {
  const dwell = useTimeline((timeline) => (timeline.playing ? dwellMs(timeline) : null));
  useEffect(() => {
    if (dwell === null) return;
    const timer = setInterval(() => dispatch({ type: 'tick' }), dwell);
    return () => clearInterval(timer);
  }, [dwell]);

  const foreground = useInForeground();
  useEffect(() => {
    if (!foreground) pause();
  }, [foreground]);
  useFocusEffect(useCallback(() => pause, []));
}
