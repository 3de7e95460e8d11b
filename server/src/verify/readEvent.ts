import { namesIn, openFiles, readOrSkip } from '../feeds/radarFolder.ts';
import type { Log } from '../log.ts';
import type { Observation } from '../radar/field.ts';

/** Every frame in a folder, oldest first. */
export async function readEvent(folder: string, log: Log): Promise<Observation[]> {
  const frames: Observation[] = [];
  for (const file of await openFiles(folder, await namesIn(folder), log)) {
    const frame = file.timeMs === frames.at(-1)?.timeMs ? undefined : await readOrSkip(file, log);
    if (frame) frames.push(frame);
  }
  return frames;
}
