import { isWhole, ready, type Frame } from '../radar/run.ts';

/**
 * The few frames that the map holds. A whole loop of contours would block a phone for a second, so
 * the map is handed one frame at a time, and the next only when it has drawn that one.
 */
export interface Mounted {
  /** In the order of mounting. React Native moves a child by removing it, which would blank it. */
  frames: readonly Frame[];
  /** The one that the map is still drawing, out of sight. */
  pending: Frame | null;
  /** The one that can be seen. It stays until another is drawn, so the sky never blinks clear. */
  visible: Frame | null;
}

export const NONE_MOUNTED: Mounted = { frames: [], pending: null, visible: null };

/** Names a frame's layers. A frame that gains a part is mounted anew, like any other frame. */
export function mountIdOf({ key, picture, cells }: Frame): string {
  return `${key}${ready(picture) ? '' : '-no-picture'}${ready(cells) ? '' : '-no-cells'}`;
}

export const drawAlike = (a: Frame, b: Frame): boolean => mountIdOf(a) === mountIdOf(b);

/** One move towards holding `shown` in sight, and its two neighbours in the loop out of sight. */
export function mountTowards(
  mounted: Mounted,
  shown: Frame,
  stops: readonly Frame[],
  mayAdd: boolean,
): Mounted {
  const loop = stops.filter((frame) => frame === shown || isWhole(frame));
  const at = loop.indexOf(shown);
  // Where an equal frame is mounted already, that one is used, so that it is not drawn again.
  const wanted = [shown, loop[(at + 1) % loop.length]!, loop.at(at - 1)!].map(
    (frame) => mounted.frames.find((held) => drawAlike(held, frame)) ?? frame,
  );
  // A frame that is still being drawn is waited for, unless a refresh has taken it off the slider.
  const awaited = stops.some((stop) => mounted.pending && drawAlike(stop, mounted.pending))
    ? mounted.pending
    : null;
  const added =
    awaited || !mayAdd ? undefined : wanted.find((frame) => !mounted.frames.includes(frame));
  const pending = added ?? awaited;
  const visible =
    mounted.frames.find((frame) => frame === wanted[0] && frame !== pending) ?? mounted.visible;
  if (pending === mounted.pending && visible === mounted.visible) return mounted;

  const kept = mounted.frames.filter((frame) => [...wanted, pending, visible].includes(frame));
  return { frames: added ? [...kept, added] : kept, pending, visible };
}

/** A fast drag has moved on by the time a frame is drawn. It still shows, if it is a step closer. */
export function withDrawn(mounted: Mounted, id: string, shown: Frame): Mounted {
  const { frames, pending, visible } = mounted;
  if (!pending || mountIdOf(pending) !== id) return mounted;
  const awayMs = ({ timeMs }: Frame): number => Math.abs(timeMs - shown.timeMs);
  const closer = !visible || awayMs(pending) < awayMs(visible);
  return { frames, pending: null, visible: closer ? pending : visible };
}
