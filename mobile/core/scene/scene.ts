import type { StationTemp, StormCell, Target } from '@storm-alert/domain';

import { ready } from '../radar/run.ts';
import { freshnessIn, shownFrame, stopsOf, type Timeline } from '../timeline/timeline.ts';
import { cellsGroup, selectionGroup } from './cells.ts';
import { standingsOf } from './crowding.ts';
import type { Look, Scene } from './group.ts';
import { pinGroups, ringsGroup, type Pin } from './places.ts';
import { coverageGroup, pictureGroup, veilGroup } from './radar.ts';
import { stationsGroup } from './stations.ts';
import { trackGroups, tracksOf } from './tracks.ts';
import { trailsGroup, trailsOf } from './trails.ts';

export interface SceneInput {
  timeline: Timeline;
  look: Look;
  pins: readonly Pin[];
  /** The saved places and the current position: what has a ring, and what storms matter to. */
  targets: readonly Target[];
  stations: readonly StationTemp[];
  selectedId: string | null;
  radarOn: boolean;
  /** What a cell that stands still says. */
  stillText: string;
}

const NO_CELLS: readonly StormCell[] = [];

/** The Map at the timeline's instant. Its parts are memoised, so a step costs next to nothing. */
export function mapScene(input: SceneInput): Scene {
  const { timeline, look, targets, selectedId, radarOn } = input;
  const { run, incoming } = timeline;
  const shown = shownFrame(timeline);
  const stops = stopsOf(timeline);
  const observed = stops.filter(({ kind }) => kind === 'observed');
  const arriving =
    incoming?.frames.filter(({ key }) => !stops.some((stop) => stop.key === key)) ?? [];

  const latestCells = (run && ready(run.latest.cells)) ?? NO_CELLS;
  const standings = standingsOf(latestCells, targets);
  const trails = trailsOf(standings, selectedId, ...observed.map(({ cells }) => ready(cells)));
  const tracked = freshnessIn(timeline) === 'outdated' ? NO_CELLS : latestCells;
  const inPast = !!shown && shown.timeMs < run!.latest.timeMs;
  const selected = shown ? ready(shown.cells)?.find(({ id }) => id === selectedId) : undefined;

  return [
    veilGroup(look, radarOn, !!shown && !!ready(shown.picture)),
    coverageGroup(look),
    ringsGroup(targets, look),
    trailsGroup(trails, look, inPast ? observed.indexOf(shown) : observed.length - 1),
    selectionGroup(look, selected, selected ? shown!.kind : 'observed'),
    ...trackGroups(tracksOf(tracked, standings, selectedId, input.stillText), look, !inPast),
    stationsGroup(input.stations, look),
    ...pinGroups(input.pins, look),
    ...[...stops, ...arriving].flatMap((frame) => {
      const [picture, cells] = [ready(frame.picture), ready(frame.cells)];
      return [
        ...(picture ? [pictureGroup(picture, frame.key, radarOn && frame === shown)] : []),
        ...(cells ? [cellsGroup(cells, frame.key, frame.kind, look, frame === shown)] : []),
      ];
    }),
  ];
}

/** One place and, for an alert, the cell as it was then. */
export function placeScene(
  look: Look,
  place: Target | null,
  cell: StormCell | undefined,
  stillText: string,
): Scene {
  const places = place ? [place] : [];
  const cells = cell ? [cell] : [];
  return [
    coverageGroup(look),
    ringsGroup(places, look),
    selectionGroup(look, cell, 'observed'),
    ...trackGroups(
      tracksOf(cells, standingsOf(cells, places), cell?.id ?? null, stillText),
      look,
      true,
    ),
    ...pinGroups(places, look),
    cellsGroup(cells, 'alert', 'observed', look, true),
  ];
}
