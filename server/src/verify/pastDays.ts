import { appendFile, readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { HOUR_MS, SLOT_MS, toIso } from '@storm-alert/domain';

import { Archive } from '../feeds/archive.ts';
import type { FeedContext } from '../feeds/feed.ts';
import { createDownload } from '../feeds/live/download.ts';
import { dpcSource } from '../feeds/live/dpc.ts';
import type { RemoteFrame } from '../feeds/live/radarSource.ts';
import { skipLine } from '../feeds/radarFolder.ts';
import { messageOf } from '../log.ts';
import { analyseAll, NO_MEMORY } from '../nowcast/nowcast.ts';
import type { Observation } from '../radar/field.ts';
import { readRadarBytes } from '../radar/readRadarFile.ts';

/** One line for each hour that is finished. */
const PROGRESS_NAME = '.storm-alert-fetched';
/** The rest before each try at a frame, in pauses. */
const BACK_OFF = [1, 10, 60];

export interface PastDays {
  folder: string;
  /** The start of each hour to fetch, oldest first. */
  hoursMs: number[];
  pauseMs: number;
  onProgress(done: number, total: number): void;
}

async function fetchFrame(
  frame: RemoteFrame,
  pauseMs: number,
  { clock, log }: FeedContext,
): Promise<Observation | undefined> {
  let fault: unknown;
  for (const pauses of BACK_OFF) {
    await clock.sleep(pauses * pauseMs, new AbortController().signal);
    const bytes = await frame.fetch().catch((error) => void (fault = error));
    if (bytes === null) return undefined;
    if (bytes)
      return readRadarBytes(frame.name, bytes).catch(
        (cause) => void log.warn(skipLine(frame.name, cause)),
      );
  }
  throw new Error(`Radar-DPC keeps failing at ${toIso(frame.slotMs)}: ${messageOf(fault)}.`);
}

/**
 * Fetches past frames of the national composite, one at a time, cleans them as the server would, and
 * archives the stormy hours. Hours that an earlier call finished are left out.
 */
export async function fetchPastDays(
  { folder, hoursMs, pauseMs, onProgress }: PastDays,
  context: FeedContext,
): Promise<{ fetched: number; missing: number; kept: number }> {
  const source = dpcSource(context.settings, createDownload(context.settings));
  const archive = new Archive({ folder, mostBytes: Infinity }, { mode: 'live' }, context.log);
  const progressPath = join(folder, PROGRESS_NAME);
  const progress = await readFile(progressPath, { encoding: 'utf8', flag: 'a+' });
  const isFinished = (hourMs: number): boolean => progress.includes(toIso(hourMs));
  // A storm calls for the hour either side of it, so a finished hour beside a new one is read again.
  const wanted = new Set<number>();
  for (const hourMs of hoursMs.filter((ms) => !isFinished(ms))) {
    for (const ms of [hourMs - HOUR_MS, hourMs, hourMs + HOUR_MS])
      if (ms === hourMs || isFinished(ms)) wanted.add(ms);
  }

  let [memory, fetched] = [NO_MEMORY, 0];
  for (const [index, hourMs] of [...wanted].entries()) {
    const frames: Observation[] = [];
    for (let timeMs = hourMs; timeMs < hourMs + HOUR_MS; timeMs += SLOT_MS) {
      const frame = await fetchFrame(source.frameAt(timeMs), pauseMs, context);
      if (frame) frames.push(frame);
    }
    for (memory of analyseAll(frames, memory)) await archive.add(memory.history);
    if (archive.failing) throw new Error(`Stopped at ${toIso(hourMs)}.`);
    // An hour with no frame at all may be the service's fault, so it is asked for again next time.
    if (frames.length > 0) await appendFile(progressPath, `${toIso(hourMs)}\n`);
    fetched += frames.length;
    onProgress(index + 1, wanted.size);
  }
  return { fetched, missing: (wanted.size * HOUR_MS) / SLOT_MS - fetched, kept: archive.written };
}
