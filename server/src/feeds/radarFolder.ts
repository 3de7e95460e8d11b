import { readdir } from 'node:fs/promises';
import { join } from 'node:path';

import { messageOf, type Log } from '../log.ts';
import type { Observation } from '../radar/field.ts';
import { openRadarFile, type RadarFile } from '../radar/readRadarFile.ts';

export interface NamedFile extends RadarFile {
  name: string;
}

/** Hidden files, and the names under which copying tools and browsers write. */
const NOT_YET_A_FILE = /^\.|\.(tmp|part|partial|crdownload)$/i;

export async function namesIn(folder: string): Promise<string[]> {
  const entries = await readdir(folder, { withFileTypes: true });
  return entries
    .filter((entry) => !entry.isDirectory() && !NOT_YET_A_FILE.test(entry.name))
    .map(({ name }) => name);
}

export function skipLine(name: string, cause: unknown): string {
  return `Skipped ${JSON.stringify(name)}: ${messageOf(cause)}.`;
}

/** The radar files among these, in time order. Each other file gets one line in the log. */
export async function openFiles(
  folder: string,
  names: readonly string[],
  log: Log,
): Promise<NamedFile[]> {
  const files: NamedFile[] = [];
  for (const name of names) {
    await openRadarFile(join(folder, name)).then(
      (file) => files.push({ ...file, name }),
      (cause) => log.warn(skipLine(name, cause)),
    );
  }
  return files.sort((a, b) => a.timeMs - b.timeMs);
}

export function readOrSkip(file: NamedFile, log: Log): Promise<Observation | undefined> {
  return file.read().catch((cause) => void log.warn(skipLine(file.name, cause)));
}
