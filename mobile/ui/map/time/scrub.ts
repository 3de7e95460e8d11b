import { selectionAsync } from 'expo-haptics';

import { shownFrame, type TimelineEvent } from '../../../core/timeline/timeline.ts';
import { dispatch, useTimeline } from '../../../state/radar/timelineStore.ts';

export const grab = (): void => dispatch({ type: 'grab' });
export const release = (): void => dispatch({ type: 'release' });

/** Moves the timeline by hand, with a light tick if that reaches another stop. */
export function scrub(event: TimelineEvent): void {
  const before = shownFrame(useTimeline.getState());
  dispatch(event);
  if (shownFrame(useTimeline.getState()) !== before) void selectionAsync();
}
