import type { Bounds, StationTemp, StormCell, Target } from '@storm-alert/domain';

import { ready } from '../radar/run.ts';
import { freshnessIn, shownFrame, stopsOf, type Timeline } from '../timeline/timeline.ts';
import { cellsGroup, selectionGroup } from './cells.ts';
import { prominencesOf } from './crowding.ts';
import type { MapTheme, Scene } from './group.ts';
import { pinGroups, ringsGroup, type Pin } from './places.ts';
import { coverageGroup, pictureGroup, unobservedGroup } from './radar.ts';
import { stationsGroup } from './stations.ts';
import { trackGroups, tracksOf } from './tracks.ts';
import { trailsGroup, trailsOf } from './trails.ts';

export interface SceneInput {
  timeline: Timeline;
  theme: MapTheme;
  pins: readonly Pin[];
  /** The saved places and the current position: what has a ring, and what storms matter to. */
  targets: readonly Target[];
  /** The place that the panel speaks of. */
  chosen?: Target | null;
  /** The part of the map that no control covers, as it was when the camera last came to rest. */
  viewport?: { bounds: Bounds; zoom: number };
  /** An instant as the time of day. */
  clock?: (timeMs: number) => string;
  stations: readonly StationTemp[];
  selectedId: string | null;
  radarOn: boolean;
  /** What a cell that stands still says. */
  stillText: string;
}

const NO_CELLS: readonly StormCell[] = [];

/** The Map at the timeline's instant. Its groups are memoised, so a step costs next to nothing. */
export function mapScene(input: SceneInput): Scene {
  const { timeline, theme, targets, selectedId, radarOn } = input;
  const { run, incoming } = timeline;
  const shown = shownFrame(timeline);
  const stops = stopsOf(timeline);
  const observed = stops.filter(({ kind }) => kind === 'observed');
  const arriving =
    incoming?.frames.filter(({ key }) => !stops.some((stop) => stop.key === key)) ?? [];

  const latestCells = (run && ready(run.latest.cells)) ?? NO_CELLS;
  const prominences = prominencesOf(latestCells, targets);
  const trails = trailsOf(prominences, selectedId, ...observed.map(({ cells }) => ready(cells)));
  const tracked = freshnessIn(timeline) === 'outdated' ? NO_CELLS : latestCells;
  const inPast = !!shown && shown.timeMs < run!.latest.timeMs;
  const selected = shown ? ready(shown.cells)?.find(({ id }) => id === selectedId) : undefined;

  return [
    unobservedGroup(theme, radarOn, !!shown && !!ready(shown.picture)),
    coverageGroup(theme),
    ringsGroup(targets, theme),
    trailsGroup(trails, theme, inPast ? observed.indexOf(shown) : observed.length - 1),
    selectionGroup(theme, selected, selected ? shown!.kind : 'observed'),
    ...trackGroups(tracksOf(tracked, prominences, selectedId, input.stillText), theme, !inPast),
    stationsGroup(input.stations, theme),
    ...pinGroups(input.pins, theme),
    ...[...stops, ...arriving].flatMap((frame) => {
      const [picture, cells] = [ready(frame.picture), ready(frame.cells)];
      return [
        ...(picture ? [pictureGroup(picture, frame.key, radarOn && frame === shown)] : []),
        ...(cells ? [cellsGroup(cells, frame.key, frame.kind, theme, frame === shown)] : []),
      ];
    }),
  ];
}

/** One place and, for an alert, the cell as it was then. */
export function placeScene(
  theme: MapTheme,
  place: Target | null,
  cell: StormCell | undefined,
  stillText: string,
): Scene {
  const places = place ? [place] : [];
  const cells = cell ? [cell] : [];
  return [
    coverageGroup(theme),
    ringsGroup(places, theme),
    selectionGroup(theme, cell, 'observed'),
    ...trackGroups(
      tracksOf(cells, prominencesOf(cells, places), cell?.id ?? null, stillText),
      theme,
      true,
    ),
    ...pinGroups(places, theme),
    cellsGroup(cells, 'alert', 'observed', theme, true),
  ];
}
