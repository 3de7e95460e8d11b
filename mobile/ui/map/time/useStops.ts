import { useShallow } from 'zustand/react/shallow';

import type { Frame } from '../../../core/radar/run.ts';
import { STOP_MINUTES } from '../../../core/timeline/axis.ts';
import { minutesOf, shownFrame, stopsOf, type Timeline } from '../../../core/timeline/timeline.ts';
import { useTimeline } from '../../../state/radar/timelineStore.ts';

function framesOnAxis(timeline: Timeline): (Frame | undefined)[] {
  const stops = stopsOf(timeline);
  return STOP_MINUTES.map((minutes) =>
    stops.find(({ timeMs }) => minutesOf(timeline.run!, timeMs) === minutes),
  );
}

/** The frame at each of the axis's stops; a gap is undefined. */
export function useAxisFrames(): (Frame | undefined)[] {
  return useTimeline(useShallow(framesOnAxis));
}

export function useShownMinutes(): number {
  return useTimeline((timeline) =>
    timeline.run ? minutesOf(timeline.run, shownFrame(timeline)!.timeMs) : 0,
  );
}
