import { freshnessOf, MINUTE_MS, SLOT_MS, type Freshness } from '@storm-alert/domain';

import { isSettled, ready, type Frame, type Run } from '../radar/run.ts';

export const FRAME_MS = 500;
export const LAST_FRAME_MS = 1500;

/** The one owner of time: everything on the Map derives from this. */
export interface Timeline {
  run: Run | null;
  /** A newer run, which loads out of sight until it can replace `run` whole. */
  incoming: Run | null;
  /** Null while following the latest observation. */
  pinnedMs: number | null;
  playing: boolean;
  dragging: boolean;
  /** By the server's clock. */
  nowMs: number;
}

export type TimelineEvent =
  | { type: 'loaded'; run: Run }
  | { type: 'clock'; nowMs: number }
  | { type: 'seek'; minutes: number }
  | { type: 'step'; by: 1 | -1 }
  | { type: 'adopt' | 'grab' | 'release' | 'play' | 'pause' | 'tick' };

export function emptyTimeline(nowMs: number): Timeline {
  return { run: null, incoming: null, pinnedMs: null, playing: false, dragging: false, nowMs };
}

export function freshnessIn({ run, nowMs }: Timeline): Freshness | null {
  return run && freshnessOf(run.latest.timeMs, nowMs);
}

/** The frames that can be shown. Outdated radar has no forecast. */
export function stopsOf(timeline: Timeline): Frame[] {
  const frames = timeline.run?.frames ?? [];
  return freshnessIn(timeline) === 'outdated'
    ? frames.filter(({ kind }) => kind === 'observed')
    : frames;
}

export function shownFrame(timeline: Timeline): Frame | null {
  const { run, pinnedMs } = timeline;
  return run && (pinnedMs === null ? run.latest : nearest(stopsOf(timeline), pinnedMs, run.latest));
}

export function minutesOf(run: Run, timeMs: number): number {
  return (timeMs - run.latest.timeMs) / MINUTE_MS;
}

/** How long the shown frame stays up in the loop. */
export function dwellMs(timeline: Timeline): number {
  return shownFrame(timeline) === stopsOf(timeline).at(-1) ? LAST_FRAME_MS : FRAME_MS;
}

/** A routine refresh waits until it is whole. After a longer absence its newest frame is enough. */
export function canAdopt({ run, incoming, dragging }: Timeline): boolean {
  if (!run || !incoming || dragging || !ready(incoming.latest.cells)) return false;
  return incoming.latest.timeMs - run.latest.timeMs !== SLOT_MS || incoming.frames.every(isSettled);
}

/** Of two equally near, the one on the side of `side`. */
function nearest(stops: readonly Frame[], timeMs: number, side: Frame): Frame {
  const away = (frame: Frame, fromMs: number): number => Math.abs(frame.timeMs - fromMs);
  return stops.reduce((best, frame) =>
    (away(frame, timeMs) - away(best, timeMs) ||
      away(frame, side.timeMs) - away(best, side.timeMs)) < 0
      ? frame
      : best,
  );
}

function show(timeline: Timeline, frame: Frame | undefined): Timeline {
  if (!frame) return timeline;
  return { ...timeline, pinnedMs: frame === timeline.run?.latest ? null : frame.timeMs };
}

export function reduce(timeline: Timeline, event: TimelineEvent): Timeline {
  const { run } = timeline;
  if (event.type === 'clock') return { ...timeline, nowMs: event.nowMs };
  if (event.type === 'loaded') {
    const inPlace = !run || !ready(run.latest.cells) || run.latest.key === event.run.latest.key;
    return inPlace
      ? { ...timeline, run: event.run, incoming: null }
      : { ...timeline, incoming: event.run };
  }

  const shown = shownFrame(timeline);
  if (!run || !shown) return timeline;
  const stops = stopsOf(timeline);
  const index = stops.indexOf(shown);
  const paused = { ...timeline, playing: false };
  switch (event.type) {
    case 'adopt': {
      if (!canAdopt(timeline)) return timeline;
      const adopted = { ...timeline, run: timeline.incoming, incoming: null };
      return show(adopted, shownFrame(adopted)!);
    }
    case 'seek':
      return show(paused, nearest(stops, run.latest.timeMs + event.minutes * MINUTE_MS, shown));
    case 'step':
      return show(paused, stops[index + event.by]);
    case 'grab':
      return { ...paused, dragging: true };
    case 'release':
      return { ...timeline, dragging: false };
    case 'play':
      return { ...timeline, playing: stops.length > 1 };
    case 'pause':
      return timeline.playing ? paused : timeline;
    case 'tick': {
      const next = stops[(index + 1) % stops.length]!;
      return timeline.playing && isSettled(next) ? show(timeline, next) : timeline;
    }
  }
}
