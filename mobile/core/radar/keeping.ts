import { framesReplySchema, type FramesReply } from '@storm-alert/domain';
import { z } from 'zod';

import { filesOf, filesOfFrame } from './fetchFrame.ts';
import type { FrameFiles } from './frameFiles.ts';
import { loadRun } from './loadRun.ts';
import { isWhole, runOf, type Frame, type LocalRun } from './run.ts';

/** The listings whose files the device keeps for a start offline. */
export const keptSchema = z.object({
  /** The newest one whose latest frame is stored. */
  listing: framesReplySchema,
  /** An older one, for as long as more of its frames are stored. */
  fuller: framesReplySchema.optional(),
});
export type Kept = z.infer<typeof keptSchema>;

/** Oldest first. */
const listingsIn = (kept: Kept | undefined): FramesReply[] =>
  [kept?.fuller, kept?.listing].filter((listing) => !!listing);
const runsIn = (kept: Kept | undefined): LocalRun[] =>
  listingsIn(kept).flatMap((listing) => runOf(listing) ?? []);

/** Goes by the files that are `stored`, since a frame that loaded may have found no room. */
export function keptWith(
  kept: Kept | undefined,
  run: LocalRun,
  stored: readonly string[],
): Kept | undefined {
  const isStored = (frame: Frame): boolean =>
    filesOfFrame(frame).every((name) => stored.includes(name));
  const count = ({ frames }: LocalRun): number => frames.filter(isStored).length;
  if (!isStored(run.latest)) return kept;
  const older = run.frames.every(isStored) ? [] : runsIn(kept);
  return { listing: run.listing, fuller: older.find((old) => count(old) > count(run))?.listing };
}

export function unusedFiles(
  kept: Kept | undefined,
  held: readonly LocalRun[],
  stored: readonly string[],
): string[] {
  const used = new Set([...runsIn(kept), ...held].flatMap(filesOf));
  return stored.filter((name) => !used.has(name));
}

/** Loads the kept runs in the order in which they came, so that the older fills in the newer. */
export async function loadKept(
  kept: Kept,
  files: FrameFiles,
  onProgress: (run: LocalRun) => void,
): Promise<void> {
  const held: LocalRun[] = [];
  const loading = {
    files,
    download: () => Promise.reject(new Error('Not kept on this device')),
    onProgress: (run: LocalRun) => isWhole(run.latest) && onProgress(run),
  };
  for (const listing of listingsIn(kept)) {
    const run = runOf(listing, held);
    if (run) held.push(await loadRun(run, loading));
  }
}
