import {
  freshnessOf,
  type Contours,
  type FramesReply,
  type RadarFrame,
  type StormCell,
  type Zones,
} from '@storm-alert/domain';

/** Something that is fetched. `ready` tells a value from the two other states. */
export type Loadable<T extends object> = T | 'loading' | 'failed';

export function ready<T extends object>(value: Loadable<T>): T | null {
  return typeof value === 'string' ? null : value;
}

/** A frame's radar, ready to draw. */
export interface FramePicture {
  /** The PNG of the rain, on this device. Null if there was no room for it. */
  uri: string | null;
  contours: Contours;
}

export interface Frame {
  /** Names the frame's contents. */
  key: string;
  timeMs: number;
  /** The observation that the picture was made from. */
  basisMs: number;
  kind: 'observed' | 'forecast';
  listed: RadarFrame;
  picture: Loadable<FramePicture>;
  cells: Loadable<StormCell[]>;
}

/** One observation with its past hour and its forecast, as far as they have loaded. */
export interface LocalRun {
  listing: FramesReply;
  /** Oldest first. */
  frames: Frame[];
  latest: Frame;
  /** The latest observation's planes of chance, and their zones. 'failed' too where none are listed. */
  chance: Loadable<Uint8Array>;
  zones: Loadable<Zones>;
}

export function fileNameOf(url: string): string {
  return url.replace(/[^\w.]+/g, '-').slice(-120);
}

/** The listing's run, with whatever the `held` runs have loaded of it. Null if nothing is observed. */
export function runOf(listing: FramesReply, held: readonly LocalRun[] = []): LocalRun | null {
  const observed = listing.frames.findLast((frame) => frame.kind === 'observed');
  if (!observed) return null;
  const known = held.flatMap((run) => run.frames);
  const frames = listing.frames.map((listed): Frame => {
    const { kind } = listed;
    const timeMs = Date.parse(listed.time);
    const basisMs = Date.parse((kind === 'forecast' ? observed : listed).time);
    const key = `${timeMs}-${kind === 'forecast' ? basisMs : kind}-${fileNameOf(listed.smooth.rainUrl)}`;
    const same = known.find((frame) => frame.key === key);
    return same ?? { key, timeMs, basisMs, kind, listed, picture: 'loading', cells: 'loading' };
  });
  const unloaded = listing.chanceUrl ? 'loading' : 'failed';
  const { chance = unloaded, zones = unloaded } =
    held.find((run) => run.listing.chanceUrl === listing.chanceUrl) ?? {};
  return { listing, frames, latest: frames[listing.frames.indexOf(observed)]!, chance, zones };
}

export function mapFrames(run: LocalRun, change: (frame: Frame) => Frame): LocalRun {
  const frames = run.frames.map(change);
  return { ...run, frames, latest: frames[run.frames.indexOf(run.latest)]! };
}

export function isSettled(frame: Frame): boolean {
  return frame.picture !== 'loading' && frame.cells !== 'loading';
}

export function hasFailed(frame: Frame): boolean {
  return frame.picture === 'failed' || frame.cells === 'failed';
}

export function isWhole(frame: Frame): boolean {
  return isSettled(frame) && !hasFailed(frame);
}

/** A forecast goes once the radar that it was made from is outdated. */
export function isOutdatedForecast({ kind, basisMs }: Frame, nowMs: number): boolean {
  return kind === 'forecast' && freshnessOf(basisMs, nowMs) === 'outdated';
}

/** Whether anything that the server lists has failed to load. */
export function hasFailures({ listing, frames, chance, zones }: LocalRun): boolean {
  return frames.some(hasFailed) || (!!listing.chanceUrl && [chance, zones].includes('failed'));
}
