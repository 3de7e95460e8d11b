import { MINUTE_MS, type StormCell } from '@storm-alert/domain';

import { ready, type Frame } from '../radar/run.ts';
import { shownFrame, stopsOf, type Timeline } from '../timeline/timeline.ts';
import { stormsGroup } from './cells.ts';
import type { MapTheme, Scene } from './group.ts';
import { pictureGroup, type Grey } from './radar.ts';

export interface FramesInput {
  timeline: Timeline;
  theme: MapTheme;
  selectedId: string | null;
  radarOn: boolean;
}

export const NO_CELLS: readonly StormCell[] = [];

export function greyOver(shown: Frame | null): Grey {
  return shown && ready(shown.picture) ? 'none' : 'all';
}

/** Every stop's picture and storms and, out of sight, those of a run that is coming in. */
export function frameGroups({ timeline, theme, selectedId, radarOn }: FramesInput): Scene {
  const { incoming } = timeline;
  const shown = shownFrame(timeline);
  if (!shown) return [];
  const stops = stopsOf(timeline);
  const at = stops.indexOf(shown);
  const neighbours = [stops.at(at - 1), stops[(at + 1) % stops.length]];

  function groupsOf(frame: Frame): Scene {
    const { key, timeMs, basisMs } = frame;
    const [picture, cells] = [ready(frame.picture), ready(frame.cells)];
    const exposure = frame === shown ? 'shown' : neighbours.includes(frame) ? 'next' : 'hidden';
    const storms = {
      key,
      cells: cells ?? NO_CELLS,
      contours: radarOn ? picture?.contours : undefined,
      lead: (timeMs - basisMs) / MINUTE_MS,
    };
    return [
      ...(picture
        ? [pictureGroup(picture, frame.listed.bounds, key, theme, radarOn ? exposure : 'hidden')]
        : []),
      ...(picture || cells ? [stormsGroup(storms, theme, selectedId, frame === shown)] : []),
    ];
  }

  const arriving = incoming?.frames.filter(({ key }) => !stops.some((stop) => stop.key === key));
  return [...stops, ...(arriving ?? [])].flatMap(groupsOf);
}
