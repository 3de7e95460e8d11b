import pLimit from 'p-limit';

import type { Picture } from '../scene/picture.ts';
import { fetchCells, fetchPicture, type FrameSource } from './fetchFrame.ts';
import {
  mapFrames,
  pictureUrlOf,
  ready,
  withForecastCells,
  type Frame,
  type Loadable,
  type Run,
} from './run.ts';

const PARALLEL_FRAMES = 4;

interface Loading extends FrameSource {
  onProgress?: (run: Run) => void;
  signal?: AbortSignal;
}

function attempt<T extends object>(
  value: Loadable<T>,
  load: () => Promise<T>,
): Promise<Loadable<T>> {
  return ready(value) ? Promise.resolve(value) : load().catch(() => 'failed' as const);
}

/** Loads what a run lacks, the latest frame first and then outwards from it. */
export async function loadRun(
  start: Run,
  { onProgress, signal, ...source }: Loading,
): Promise<Run> {
  let run = withForecastCells(start);
  // Frames of a dry sky share one address.
  const pictures = new Map<string, Promise<Picture>>();

  function pictureOf(frame: Frame): Promise<Picture> {
    const url = pictureUrlOf(frame.listed);
    if (!pictures.has(url)) pictures.set(url, fetchPicture(frame, source));
    return pictures.get(url)!;
  }

  async function load(frame: Frame): Promise<void> {
    if (signal?.aborted) return;
    const [picture, cells] = await Promise.all([
      attempt(frame.picture, () => pictureOf(frame)),
      frame.kind === 'observed'
        ? attempt(frame.cells, () => fetchCells(frame, source))
        : frame.cells,
    ]);
    if (signal?.aborted || (picture === frame.picture && cells === frame.cells)) return;
    run = withForecastCells(
      mapFrames(run, (other) => (other === frame ? { ...frame, picture, cells } : other)),
    );
    onProgress?.(run);
  }

  onProgress?.(run);
  await load(run.latest);
  const remoteness = (frame: Frame): number => Math.abs(frame.timeMs - start.latest.timeMs);
  const others = run.frames.filter((frame) => frame !== run.latest);
  const limit = pLimit(PARALLEL_FRAMES);
  await Promise.all(
    others.sort((a, b) => remoteness(a) - remoteness(b)).map((frame) => limit(load, frame)),
  );
  return run;
}
