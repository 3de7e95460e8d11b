import { create } from 'zustand';

import type { LocalRun } from '../../core/radar/run.ts';
import {
  emptyTimeline,
  reduce,
  type Timeline,
  type TimelineEvent,
} from '../../core/timeline/timeline.ts';

export const useTimeline = create<Timeline>(() => emptyTimeline(Date.now()));

export function dispatch(event: TimelineEvent): void {
  useTimeline.setState((timeline) => reduce(timeline, event), true);
  if (event.type !== 'mount') setTimeout(() => dispatch({ type: 'mount' }));
}

export const onLoaded = (run: LocalRun): void => dispatch({ type: 'loaded', run });

/** Newest first. */
export function heldRuns(): LocalRun[] {
  const { run, incoming } = useTimeline.getState();
  return [incoming, run].filter((held) => held !== null);
}
