import { create } from 'zustand';

import {
  emptyTimeline,
  reduce,
  type Timeline,
  type TimelineEvent,
} from '../../core/timeline/timeline.ts';

export const useTimeline = create<Timeline>(() => emptyTimeline(Date.now()));

export function dispatch(event: TimelineEvent): void {
  useTimeline.setState((timeline) => reduce(timeline, event), true);
}
