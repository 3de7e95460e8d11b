import { COVERAGE_BOUNDS, MINUTE_MS, moveCell, packChance, toIso } from '@storm-alert/domain';

import { NOON, roundCell } from '../../../domain/tests/cells.ts';
import { runOf } from '../../core/radar/run.ts';
import { STOP_MINUTES } from '../../core/timeline/axis.ts';
import { mountIdOf } from '../../core/timeline/mounted.ts';
import { emptyTimeline, reduce } from '../../core/timeline/timeline.ts';
import { MAP_COLOURS } from '../../theme/mapColours.ts';

export { NOON, roundCell, TURIN } from '../../../domain/tests/cells.ts';

export const at = (minutes) => NOON + minutes * MINUTE_MS;

export const NO_CONTOURS = { levels: [[], [], [], []], unobserved: [], rain: [] };

export const NO_ZONES = { type: 'FeatureCollection', features: [] };

/** Planes that give the same chance everywhere in the coverage. */
export const evenChance = (hour, atStops = Array(12).fill(hour / 2)) =>
  packChance({
    bounds: COVERAGE_BOUNDS,
    width: 1,
    height: 1,
    at: atStops.map((chance) => [chance]),
    hour: [hour],
  });

export const PNG = Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 0xae, 0x42, 0x60, 0x82);

/** What the server sends for an address in `listingAt`: bytes, a value for JSON, or undefined. */
export function bodyAt(url) {
  const time = /\/cells\?time=(.*)/.exec(url)?.[1];
  if (time) return { cells: [roundCell({ timeMs: Date.parse(time) })] };
  if (url.endsWith('.png')) return PNG;
  return { 'contours.json': NO_CONTOURS, 'zones.json': NO_ZONES, 'planes.bin': evenChance(0) }[
    url.split('/').at(-1)
  ];
}

function listedAt(latest, minutes) {
  const time = toIso(at(latest + minutes));
  const kind = minutes > 0 ? 'forecast' : 'observed';
  const field = `${minutes > 0 ? `${latest}f` : 'o'}${latest + minutes}`;
  return {
    time,
    kind,
    tileUrlTemplate: `/tiles/${field}/{z}/{x}/{y}.png`,
    bounds: COVERAGE_BOUNDS,
    smooth: {
      rainUrl: `/radar/${field}/${kind}.png`,
      contoursUrl: `/radar/${field}/contours.json`,
    },
    ...(kind === 'observed' && { cellsUrl: `/cells?time=${time}` }),
  };
}

/** A `/frames` reply whose latest observation is `latest` minutes after noon. */
export function listingAt(latest = 0, { gaps = [], unobserved = [] } = {}) {
  return {
    serverTime: toIso(at(latest + 2)),
    nextExpectedAt: toIso(at(latest + 7)),
    mode: 'live',
    credits: [],
    unobserved,
    chanceUrl: `/chance/${latest}/planes.bin`,
    zonesUrl: `/chance/${latest}/zones.json`,
    frames: STOP_MINUTES.filter((minutes) => !gaps.includes(latest + minutes)).map((minutes) =>
      listedAt(latest, minutes),
    ),
  };
}

/** A fully loaded run. `cellsAt` gives an observed frame's cells, and `contoursAt` any frame's contours. */
export function loadedRun(
  latest = 0,
  {
    known = [],
    cellsAt = (timeMs) => [roundCell({ timeMs })],
    contoursAt = () => NO_CONTOURS,
    chance = evenChance(0),
    zones = NO_ZONES,
    ...options
  } = {},
) {
  const run = runOf(listingAt(latest, options), [{ frames: known, listing: {} }]);
  const frames = run.frames.map((frame) => {
    if (frame.cells !== 'loading') return frame;
    const ahead = (frame.timeMs - at(latest)) / MINUTE_MS;
    const cells =
      ahead > 0 ? cellsAt(at(latest)).map((cell) => moveCell(cell, ahead)) : cellsAt(frame.timeMs);
    return {
      ...frame,
      cells,
      picture: { uri: `file:///${frame.key}`, contours: contoursAt(frame.timeMs) },
    };
  });
  return {
    ...run,
    chance,
    zones,
    frames,
    latest: frames.find(({ timeMs }) => timeMs === at(latest)),
  };
}

/** The event and the free turn that follows it, as the app's store sends them. */
export const send = (timeline, event) => reduce(reduce(timeline, event), { type: 'mount' });

/** The map reports the frame that it has been drawing. */
export const drawOne = (timeline) =>
  timeline.mounted.pending
    ? reduce(timeline, { type: 'drawn', id: mountIdOf(timeline.mounted.pending) })
    : timeline;
const drawAll = (timeline) => (timeline.mounted.pending ? drawAll(drawOne(timeline)) : timeline);

/** The timeline after the events, on a map that draws at once. */
export const after = (timeline, ...events) =>
  events.reduce((before, event) => drawAll(send(before, event)), timeline);

export const timelineOf = (run) => after(emptyTimeline(run.latest.timeMs), { type: 'loaded', run });

export const THEME = { ...MAP_COLOURS.light.marks, font: ['Sans'], weatherBelow: 'borders' };

const NONE = [];
export const SCENE_INPUT = {
  theme: THEME,
  pins: NONE,
  targets: NONE,
  chosen: null,
  viewport: { bounds: COVERAGE_BOUNDS, zoom: 7 },
  stations: NONE,
  selectedId: null,
  radarOn: true,
  trackWords: {
    notMoving: 'not moving',
    motionUnknown: 'movement not yet known',
  },
};
