import type { StationTemp, StormCell, Target } from '@storm-alert/domain';
import { weakMapMemoize } from 'reselect';

import { ready } from '../radar/run.ts';
import { freshnessIn, shownFrame, stopsOf } from '../timeline/timeline.ts';
import type { MapTheme, Scene, Viewport } from './group.ts';
import { pinGroups, type Pin } from './places/pins.ts';
import { ringsGroup } from './places/rings.ts';
import { featuredOf, type Featured } from './tracks/featured.ts';
import { labelsGroup, labelsOf, type TrackWords } from './tracks/trackLabels.ts';
import { arrowsGroup, arrowsOf } from './tracks/tracks.ts';
import { trailGroup, trailOf } from './tracks/trails.ts';
import { stormsGroup } from './weather/cells.ts';
import { frameGroups, greyGroup, NO_CELLS, type FramesInput } from './weather/frames.ts';
import { coverageGroup } from './weather/radar.ts';
import { stationsGroup } from './weather/stations.ts';
import { zoneLabelsGroup, zoneLabelsOf } from './weather/zoneLabels.ts';
import { zonesGroup } from './weather/zones.ts';

interface Setting {
  trackWords: TrackWords;
  theme: MapTheme;
  viewport: Viewport;
}

export interface SceneInput extends Setting, FramesInput {
  pins: readonly Pin[];
  /** The saved places, the current position and a tapped spot: what has a ring. */
  targets: readonly Target[];
  /** The place that the panel speaks of. */
  chosen: Target | null;
  stations: readonly StationTemp[];
}

function trackGroups(
  featured: readonly Featured[],
  { theme, viewport, trackWords }: Setting,
  shown: boolean,
): Scene {
  return [
    arrowsGroup(arrowsOf(featured), theme, shown),
    labelsGroup(labelsOf(featured, viewport, trackWords), theme, shown),
  ];
}

/** The Map at the timeline's instant. Its groups are memoised, so a step costs next to nothing. */
export function mapScene(input: SceneInput): Scene {
  const { timeline, theme, pins, chosen, selectedId, viewport } = input;
  const { run } = timeline;
  const shown = shownFrame(timeline);
  const observed = stopsOf(timeline).filter(({ kind }) => kind === 'observed');
  const recent = freshnessIn(timeline) === 'outdated' ? null : run;
  const cells = (recent && ready(recent.latest.cells)) ?? NO_CELLS;
  // With no motion known, the zones would circle each storm as if it stood still.
  const motionKnown = cells.length === 0 || cells.some((cell) => !cell.motionUnknown);
  const zones = recent && motionKnown ? ready(recent.zones) : null;
  const featured = featuredOf(cells, selectedId, chosen, viewport);
  const trail = trailOf(featured, selectedId, ...observed.map(({ cells }) => ready(cells)));
  const ahead = !shown || shown.timeMs >= run!.latest.timeMs;

  return [
    zonesGroup(zones, theme, ahead),
    greyGroup(input),
    coverageGroup(theme),
    ringsGroup(input.targets, chosen, theme),
    trailGroup(trail, theme, ahead || selectedId !== null),
    zoneLabelsGroup(zoneLabelsOf(zones, cells, featured, pins, viewport), theme, ahead),
    ...trackGroups(featured, input, ahead),
    stationsGroup(input.stations, theme),
    ...pinGroups(pins, theme),
    ...frameGroups(input),
  ];
}

const listOf = weakMapMemoize(<T>(item: T | null | undefined): T[] => (item ? [item] : []));
const plainPins = weakMapMemoize((places: readonly Target[]): Pin[] =>
  places.map((place) => ({ ...place, id: 'place', image: 'pin', label: '', threatened: false })),
);

/** One place and, for an alert, the cell as it was then. */
export function placeScene(
  place: Target | null,
  cell: StormCell | undefined,
  setting: Setting,
): Scene {
  const { theme, viewport } = setting;
  const [places, cells] = [listOf(place), listOf(cell)];
  const selectedId = cell?.id ?? null;
  return [
    coverageGroup(theme),
    ringsGroup(places, null, theme),
    ...trackGroups(featuredOf(cells, selectedId, null, viewport), setting, true),
    ...pinGroups(plainPins(places), theme),
    stormsGroup({ key: 'alert', cells }, theme, selectedId, true),
  ];
}
