import { MINUTE_MS, moveCell } from '@storm-alert/domain';
import pLimit from 'p-limit';

import { fetchCells, fetchPicture } from './fetchFrame.ts';
import type { FrameFiles } from './frameFiles.ts';
import { ready, type Frame, type Loadable, type Run } from './run.ts';

const PARALLEL_FRAMES = 4;

interface Loading {
  files: FrameFiles;
  onProgress: (run: Run) => void;
  signal: AbortSignal;
}

function attempt<T extends object>(
  value: Loadable<T>,
  load: () => Promise<T>,
): Promise<Loadable<T>> {
  return ready(value) ? Promise.resolve(value) : load().catch(() => 'failed' as const);
}

/** Loads what a run lacks, the latest frame first and then outwards from it. */
export async function loadRun(start: Run, { files, onProgress, signal }: Loading): Promise<void> {
  let run = start;
  // Frames of a dry sky share one address.
  const pictures = new Map<string, Promise<{ uri: string }>>();

  function pictureOf({ tileUrl }: Frame): Promise<{ uri: string }> {
    if (!pictures.has(tileUrl)) pictures.set(tileUrl, fetchPicture(tileUrl, files));
    return pictures.get(tileUrl)!;
  }

  async function cellsOf(frame: Frame): Promise<Frame['cells']> {
    if (frame.kind === 'observed') return attempt(frame.cells, () => fetchCells(frame, files));
    const minutes = (frame.timeMs - run.latest.timeMs) / MINUTE_MS;
    const latest = ready(run.latest.cells);
    return ready(frame.cells) ?? latest?.map((cell) => moveCell(cell, minutes)) ?? 'failed';
  }

  async function load(frame: Frame): Promise<void> {
    if (signal.aborted) return;
    const [picture, cells] = await Promise.all([
      attempt(frame.picture, () => pictureOf(frame)),
      cellsOf(frame),
    ]);
    if (signal.aborted || (picture === frame.picture && cells === frame.cells)) return;
    const loaded = { ...frame, picture, cells };
    const swap = (other: Frame): Frame => (other === frame ? loaded : other);
    run = { ...run, frames: run.frames.map(swap), latest: swap(run.latest) };
    onProgress(run);
  }

  onProgress(run);
  await load(start.latest);
  const remoteness = (frame: Frame): number => Math.abs(frame.timeMs - start.latest.timeMs);
  const others = start.frames.filter((frame) => frame !== start.latest);
  const limit = pLimit(PARALLEL_FRAMES);
  await Promise.all(
    others.sort((a, b) => remoteness(a) - remoteness(b)).map((frame) => limit(load, frame)),
  );
}
