import { MINUTE_MS, moveCell } from '@storm-alert/domain';
import pLimit from 'p-limit';

import {
  fetchCells,
  fetchChance,
  fetchPicture,
  fetchZones,
  type FrameSource,
} from './fetchFrame.ts';
import { mapFrames, ready, type Frame, type Loadable, type LocalRun } from './run.ts';

const PARALLEL_FRAMES = 4;

interface Loading extends FrameSource {
  onProgress?: (run: LocalRun) => void;
  signal?: AbortSignal;
}

function attempt<T extends object>(
  value: Loadable<T>,
  load: () => Promise<T>,
): Promise<Loadable<T>> {
  return ready(value) ? Promise.resolve(value) : load().catch(() => 'failed' as const);
}

/** Loads what a run lacks, the latest frame and its chance first, and then outwards from it. */
export async function loadRun(
  start: LocalRun,
  { onProgress, signal, ...source }: Loading,
): Promise<LocalRun> {
  let run = start;

  /** A forecast's cells are the latest observation's, moved along their tracks. */
  async function cellsOf(frame: Frame): Promise<Frame['cells']> {
    if (frame.kind === 'observed') return attempt(frame.cells, () => fetchCells(frame, source));
    const minutes = (frame.timeMs - frame.basisMs) / MINUTE_MS;
    const latest = ready(run.latest.cells);
    return ready(frame.cells) ?? latest?.map((cell) => moveCell(cell, minutes)) ?? 'failed';
  }

  async function load(frame: Frame): Promise<void> {
    if (signal?.aborted) return;
    const [picture, cells] = await Promise.all([
      attempt(frame.picture, () => fetchPicture(frame, source)),
      cellsOf(frame),
    ]);
    if (signal?.aborted || (picture === frame.picture && cells === frame.cells)) return;
    run = mapFrames(run, (other) => (other === frame ? { ...frame, picture, cells } : other));
    onProgress?.(run);
  }

  async function loadChance(): Promise<void> {
    const { chanceUrl, zonesUrl } = run.listing;
    if (!chanceUrl || !zonesUrl) return;
    const [chance, zones] = await Promise.all([
      attempt(run.chance, () => fetchChance(chanceUrl, source)),
      attempt(run.zones, () => fetchZones(zonesUrl, source)),
    ]);
    if (signal?.aborted || (chance === run.chance && zones === run.zones)) return;
    run = { ...run, chance, zones };
    onProgress?.(run);
  }

  onProgress?.(run);
  await Promise.all([load(run.latest), loadChance()]);
  const remoteness = (frame: Frame): number => Math.abs(frame.timeMs - start.latest.timeMs);
  const others = run.frames.filter((frame) => frame !== run.latest);
  const limit = pLimit(PARALLEL_FRAMES);
  await Promise.all(
    others.sort((a, b) => remoteness(a) - remoteness(b)).map((frame) => limit(load, frame)),
  );
  return run;
}
