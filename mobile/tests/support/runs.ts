import { clockTime, COVERAGE_BOUNDS, MINUTE_MS, moveCell, toIso } from '@storm-alert/domain';

import { NOON, roundCell } from '../../../domain/tests/cells.ts';
import { runOf } from '../../core/radar/run.ts';
import { STOP_MINUTES } from '../../core/timeline/axis.ts';
import { emptyTimeline, reduce } from '../../core/timeline/timeline.ts';
import { MAP_COLOURS } from '../../theme/mapColours.ts';

export { NOON, roundCell, TURIN } from '../../../domain/tests/cells.ts';

export const at = (minutes) => NOON + minutes * MINUTE_MS;

export const NO_CONTOURS = { levels: [[], [], [], []], unobserved: [], rain: [] };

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
    ...options
  } = {},
) {
  const run = runOf(listingAt(latest, options), known);
  const frames = run.frames.map((frame) => {
    if (frame.cells !== 'loading') return frame;
    const lead = (frame.timeMs - at(latest)) / MINUTE_MS;
    const cells =
      lead > 0 ? cellsAt(at(latest)).map((cell) => moveCell(cell, lead)) : cellsAt(frame.timeMs);
    return {
      ...frame,
      cells,
      picture: { uri: `file:///${frame.key}`, contours: contoursAt(frame.timeMs) },
    };
  });
  return { ...run, frames, latest: frames.find(({ timeMs }) => timeMs === at(latest)) };
}

export const after = (timeline, ...events) => events.reduce(reduce, timeline);

export const timelineOf = (run) => after(emptyTimeline(run.latest.timeMs), { type: 'loaded', run });

export const THEME = { ...MAP_COLOURS.light.marks, font: ['Sans'], weatherBelow: 'borders' };

const NONE = [];
export const SCENE_INPUT = {
  theme: THEME,
  pins: NONE,
  targets: NONE,
  chosen: null,
  viewport: { bounds: COVERAGE_BOUNDS, zoom: 7 },
  clock: clockTime,
  stations: NONE,
  selectedId: null,
  radarOn: true,
  stillText: 'not moving',
};
