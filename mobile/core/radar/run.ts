import { frameTileUrl, type FramesReply, type StormCell } from '@storm-alert/domain';

/** Something that is fetched. `ready` tells a value from the two other states. */
export type Loadable<T extends object> = T | 'loading' | 'failed';

export function ready<T extends object>(value: Loadable<T>): T | null {
  return typeof value === 'string' ? null : value;
}

export interface Frame {
  /** Names the frame's contents: equal keys have equal pictures and cells. */
  key: string;
  timeMs: number;
  kind: 'observed' | 'forecast';
  tileUrl: string;
  picture: Loadable<{ uri: string }>;
  cells: Loadable<StormCell[]>;
}

/** One observation with its past hour and its forecast, as far as they have loaded. */
export interface Run {
  listing: FramesReply;
  /** Oldest first. */
  frames: Frame[];
  latest: Frame;
}

export function fileNameOf(tileUrl: string): string {
  return tileUrl.replace(/[^\w.]+/g, '-').slice(-120);
}

/** The listing's frames, taken from `known` where they are there. Null if nothing is observed. */
export function runOf(listing: FramesReply, known: readonly Frame[]): Run | null {
  const observed = listing.frames.findLast((frame) => frame.kind === 'observed');
  if (!observed) return null;
  const frames = listing.frames.map(({ time, kind, tileUrlTemplate }): Frame => {
    const timeMs = Date.parse(time);
    const tileUrl = frameTileUrl(tileUrlTemplate);
    const basis = kind === 'forecast' ? Date.parse(observed.time) : kind;
    const key = `${timeMs}-${basis}-${fileNameOf(tileUrl)}`;
    const fresh: Frame = { key, timeMs, kind, tileUrl, picture: 'loading', cells: 'loading' };
    return known.find((frame) => frame.key === key) ?? fresh;
  });
  return { listing, frames, latest: frames[listing.frames.indexOf(observed)]! };
}

export function isSettled(frame: Frame): boolean {
  return frame.picture !== 'loading' && frame.cells !== 'loading';
}

export function hasFailed(frame: Frame): boolean {
  return frame.picture === 'failed' || frame.cells === 'failed';
}
