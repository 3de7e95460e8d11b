import { MINUTE_MS, type StormCell } from '@storm-alert/domain';
import { weakMapMemoize } from 'reselect';

import { ready, type Frame } from '../../radar/run.ts';
import { mountIdOf } from '../../timeline/mounted.ts';
import type { Timeline } from '../../timeline/timeline.ts';
import type { Group, MapTheme, Scene } from '../group.ts';
import { stormsGroup } from './cells.ts';
import { rainGroup, unobservedGroup } from './radar.ts';

export interface FramesInput {
  timeline: Timeline;
  theme: MapTheme;
  selectedId: string | null;
  radarOn: boolean;
}

export const NO_CELLS: readonly StormCell[] = [];

/** Greys the whole map until a picture is drawn, so that it cannot pass for a clear sky. */
export function greyGroup({ timeline: { mounted }, theme, radarOn }: FramesInput): Group {
  return unobservedGroup(theme, radarOn && !(mounted.visible && ready(mounted.visible.picture)));
}

// The frame comes first because a cache entry is freed when its first argument is collected.
const groupsOf = weakMapMemoize(
  (frame: Frame, theme: MapTheme, selectedId: string | null, radarOn: boolean, shown: boolean) => {
    const [key, picture] = [mountIdOf(frame), ready(frame.picture)];
    const storms = {
      key,
      cells: ready(frame.cells) ?? NO_CELLS,
      contours: picture?.contours,
      contoursOn: radarOn && !!picture,
      forecastMinutes: (frame.timeMs - frame.basisMs) / MINUTE_MS,
    };
    return [
      ...(picture ? [rainGroup(picture, frame.listed.bounds, key, theme, shown && radarOn)] : []),
      stormsGroup(storms, theme, selectedId, shown),
    ];
  },
);

/** The rain and the storms of each mounted frame. Only opacity shows them, so both switch at once. */
export function frameGroups({ timeline, theme, selectedId, radarOn }: FramesInput): Scene {
  const { frames, visible } = timeline.mounted;
  return frames.flatMap((frame) => groupsOf(frame, theme, selectedId, radarOn, frame === visible));
}
