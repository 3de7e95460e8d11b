import { freshnessOf, MINUTE_MS, type Freshness } from '@storm-alert/domain';

import { filledFrom, isReadyToReplace } from '../radar/handover.ts';
import { isOutdatedForecast, isSettled, isWhole, type Frame, type LocalRun } from '../radar/run.ts';
import { drawAlike, mountTowards, NONE_MOUNTED, withDrawn, type Mounted } from './mounted.ts';

const FRAME_MS = 500;
const LAST_FRAME_MS = 1500;
/** After this long away from the Map, it opens on the present. */
const AWAY_MS = 10 * MINUTE_MS;
/** A drag holds new radar back. Its end may never be reported, so the hold lapses after this long. */
const HOLD_MS = 15_000;

/** The one owner of time: everything on the Map derives from this. */
export interface Timeline {
  run: LocalRun | null;
  /** The newest run, until it has wholly taken the place of `run`. */
  incoming: LocalRun | null;
  mounted: Mounted;
  /** Null while following the latest observation. */
  pinnedMs: number | null;
  playing: boolean;
  /** When a finger last moved on the slider. Null once it has lifted. */
  heldMs: number | null;
  /** When the reader left the Map. Null while it is in sight. */
  leftMs: number | null;
  /** By the server's clock. */
  nowMs: number;
}

export type TimelineEvent =
  | { type: 'loaded'; run: LocalRun }
  /** The map has drawn the frame that was mounted under this id. */
  | { type: 'drawn'; id: string }
  /** A new, empty map has taken the place of the last, as after a change of theme. */
  | { type: 'newMap' }
  /** A turn of the event loop that is free for handing the map a frame. */
  | { type: 'mount' }
  | { type: 'clock' | 'leave' | 'return'; nowMs: number }
  | { type: 'seek'; minutes: number }
  | { type: 'step'; by: 1 | -1 }
  | { type: 'grab' | 'release' | 'play' | 'pause' | 'tick' };

export function emptyTimeline(nowMs: number): Timeline {
  return {
    run: null,
    incoming: null,
    mounted: NONE_MOUNTED,
    pinnedMs: null,
    playing: false,
    heldMs: null,
    leftMs: null,
    nowMs,
  };
}

export function freshnessIn({ run, nowMs }: Timeline): Freshness | null {
  return run && freshnessOf(run.latest.timeMs, nowMs);
}

/** The frames that can be shown. */
export function stopsOf({ run, nowMs }: Timeline): Frame[] {
  return run?.frames.filter((frame) => !isOutdatedForecast(frame, nowMs)) ?? [];
}

/** The frame that the slider is at. The map follows as soon as it has drawn it. */
export function shownFrame(timeline: Timeline): Frame | null {
  const { run, pinnedMs } = timeline;
  return run && (pinnedMs === null ? run.latest : nearest(stopsOf(timeline), pinnedMs, run.latest));
}

export function minutesOf(run: LocalRun, timeMs: number): number {
  return (timeMs - run.latest.timeMs) / MINUTE_MS;
}

export function isHeld({ heldMs, nowMs }: Timeline): boolean {
  return heldMs !== null && nowMs - heldMs < HOLD_MS;
}

/** The loop leaves out what has not loaded, so that it neither stalls nor flashes grey. */
function loopOf(timeline: Timeline): Frame[] {
  return stopsOf(timeline).filter(isWhole);
}

/** How long the shown frame stays up in the loop. */
export function dwellMs(timeline: Timeline): number {
  return shownFrame(timeline) === loopOf(timeline).at(-1) ? LAST_FRAME_MS : FRAME_MS;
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

function show(timeline: Timeline, frame: Frame | null | undefined): Timeline {
  if (!frame) return timeline;
  const pinnedMs = frame === timeline.run?.latest ? null : frame.timeMs;
  return pinnedMs === timeline.pinnedMs ? timeline : { ...timeline, pinnedMs };
}

/** Returns to the present when the pinned instant has left the range, or the reader has been long away. */
function withInstantInRange(timeline: Timeline): Timeline {
  const { pinnedMs, leftMs, nowMs, playing } = timeline;
  if (pinnedMs === null) return timeline;
  const stops = stopsOf(timeline);
  const inRange = pinnedMs >= stops[0]!.timeMs && pinnedMs <= stops.at(-1)!.timeMs;
  const forgotten = leftMs !== null && nowMs - leftMs >= AWAY_MS;
  return forgotten || !(inRange || playing)
    ? { ...timeline, pinnedMs: null }
    : show(timeline, shownFrame(timeline));
}

function haveSameParts(a: LocalRun, b: LocalRun): boolean {
  const sameChance = a.chance === b.chance && a.zones === b.zones;
  return sameChance && a.frames.every((frame, index) => frame === b.frames[index]);
}

/** The timeline with as much of the incoming run as has loaded, unless that has to wait. */
function adopt(timeline: Timeline): Timeline {
  const { incoming, nowMs } = timeline;
  if (!incoming) return timeline;
  const run = timeline.run ?? incoming;
  const isNew = incoming.latest.key !== run.latest.key;
  if (isNew && (isHeld(timeline) || !isReadyToReplace(run, incoming))) return timeline;

  const merged = filledFrom(run, incoming, nowMs);
  const complete = haveSameParts(merged, incoming);
  if (!complete && haveSameParts(merged, run)) return timeline;
  const adopted = withInstantInRange({
    ...timeline,
    run: merged,
    incoming: complete ? null : incoming,
  });
  const shown = shownFrame(timeline);
  const goesBlank = shown && isWhole(shown) && !isSettled(shownFrame(adopted)!);
  return goesBlank ? timeline : adopted;
}

/** The loop's next frame. It waits for a slow map, so the picture is never over a step behind. */
function tick(timeline: Timeline): Timeline {
  const [shown, { visible }] = [shownFrame(timeline), timeline.mounted];
  if (!timeline.playing || !shown || (visible && !drawAlike(visible, shown))) return timeline;
  const loop = loopOf(timeline);
  return show(timeline, loop.find(({ timeMs }) => timeMs > shown.timeMs) ?? loop[0]);
}

/** Any move by hand ends the loop, and renews a drag's hold. */
function byHand(
  timeline: Timeline,
  pick: (stops: Frame[], shown: Frame) => Frame | undefined,
): Timeline {
  const shown = shownFrame(timeline);
  if (!shown) return timeline;
  const heldMs = timeline.heldMs === null ? null : timeline.nowMs;
  const same = !timeline.playing && heldMs === timeline.heldMs;
  return show(
    same ? timeline : { ...timeline, playing: false, heldMs },
    pick(stopsOf(timeline), shown),
  );
}

function apply(timeline: Timeline, event: TimelineEvent): Timeline {
  switch (event.type) {
    case 'loaded':
      return { ...timeline, incoming: event.run };
    case 'drawn':
      return { ...timeline, mounted: withDrawn(timeline.mounted, event.id, shownFrame(timeline)!) };
    case 'newMap':
      return { ...timeline, mounted: NONE_MOUNTED };
    case 'mount':
      return timeline;
    case 'clock':
      return withInstantInRange({ ...timeline, nowMs: event.nowMs });
    case 'leave':
      return { ...timeline, playing: false, heldMs: null, leftMs: timeline.leftMs ?? event.nowMs };
    case 'return':
      return { ...withInstantInRange({ ...timeline, nowMs: event.nowMs }), leftMs: null };
    case 'seek':
      return byHand(timeline, (stops, shown) =>
        nearest(stops, timeline.run!.latest.timeMs + event.minutes * MINUTE_MS, shown),
      );
    case 'step':
      return byHand(timeline, (stops, shown) => stops[stops.indexOf(shown) + event.by]);
    case 'grab':
      return { ...timeline, playing: false, heldMs: timeline.nowMs };
    case 'release':
      return { ...timeline, heldMs: null };
    case 'play':
      return { ...timeline, playing: stopsOf(timeline).length > 1, heldMs: null };
    case 'pause':
      return timeline.playing ? { ...timeline, playing: false } : timeline;
    case 'tick':
      return tick(timeline);
  }
}

export function reduce(before: Timeline, event: TimelineEvent): Timeline {
  const timeline = adopt(apply(before, event));
  const shown = shownFrame(timeline);
  if (!shown) return timeline;
  // Handing the map a frame is slow, so it is done only on the events that redraw nothing else.
  const mayAdd = event.type === 'mount' || event.type === 'drawn';
  const mounted = mountTowards(timeline.mounted, shown, stopsOf(timeline), mayAdd);
  return mounted === timeline.mounted ? timeline : { ...timeline, mounted };
}
