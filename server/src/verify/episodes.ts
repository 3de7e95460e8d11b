import { readdir } from 'node:fs/promises';
import { join } from 'node:path';

import { HOUR_MS, MINUTE_MS, toIso } from '@storm-alert/domain';

import { namesIn, openFiles, readOrSkip, type NamedFile } from '../feeds/radarFolder.ts';
import type { Log } from '../log.ts';
import type { Observation } from '../radar/field.ts';

/** A day, and some slack for storms that come back the next afternoon: that is still the same weather. */
const LONGEST_LULL_MS = 27 * HOUR_MS;
const LONGEST_GAP_MINUTES = 20;

/** Files of one folder that follow each other with no long gap. */
export type Sequence = NamedFile[];

/** Sequences that share their weather, and so are fitted on or left out together. */
export interface Episode {
  /** Its first day. */
  name: string;
  sequences: Sequence[];
}

async function sequencesUnder(folder: string, log: Log): Promise<Sequence[]> {
  const sequences: Sequence[] = [];
  for (const file of await openFiles(folder, await namesIn(folder), log)) {
    const gapMs = file.timeMs - (sequences.at(-1)?.at(-1)?.timeMs ?? -Infinity);
    if (gapMs > LONGEST_GAP_MINUTES * MINUTE_MS) sequences.push([file]);
    else if (gapMs > 0) sequences.at(-1)!.push(file);
  }
  const inner = (await readdir(folder, { withFileTypes: true })).filter(
    (entry) => entry.isDirectory() && !entry.name.startsWith('.'),
  );
  for (const name of inner.map((entry) => entry.name).sort())
    sequences.push(...(await sequencesUnder(join(folder, name), log)));
  return sequences;
}

/** The radar files in these folders and all below them, oldest episode first. */
export async function findEpisodes(folders: readonly string[], log: Log): Promise<Episode[]> {
  const sequences: Sequence[] = [];
  for (const folder of [...new Set(folders)].sort())
    sequences.push(...(await sequencesUnder(folder, log)));
  const episodes: Episode[] = [];
  let endMs = -Infinity;
  for (const sequence of sequences.sort((a, b) => a[0]!.timeMs - b[0]!.timeMs)) {
    const startMs = sequence[0]!.timeMs;
    if (startMs - endMs > LONGEST_LULL_MS)
      episodes.push({ name: toIso(startMs).slice(0, 10), sequences: [] });
    episodes.at(-1)!.sequences.push(sequence);
    endMs = Math.max(endMs, sequence.at(-1)!.timeMs);
  }
  return episodes;
}

export async function readSequence(sequence: Sequence, log: Log): Promise<Observation[]> {
  const frames: Observation[] = [];
  for (const file of sequence) {
    const frame = await readOrSkip(file, log);
    if (frame) frames.push(frame);
  }
  return frames;
}
