import { stat } from 'node:fs/promises';
import { join } from 'node:path';

import { HOUR_MS, toIso } from '@storm-alert/domain';

import { repeat } from '../clock.ts';
import { messageOf, type Log } from '../log.ts';
import type { Observation } from '../radar/field.ts';
import type { Feed, FeedChoice, FeedContext, SourceStatus } from './feed.ts';
import { namesIn, openFiles, readOrSkip, skipLine, type NamedFile } from './radarFolder.ts';

const LOOK_EVERY_MS = 200;

/**
 * Returns the names that are new or changed since it last gave them, once they have stood still
 * between two looks. So a file that is being copied waits, and a repaired one gets another try.
 */
function watcherOf(folder: string): (atStart?: boolean) => Promise<string[]> {
  let files = new Map<string, { version: string; given: boolean }>();
  return async (atStart = false) => {
    const before = files;
    const versions = (await namesIn(folder)).map(async (name) => {
      const stats = await stat(join(folder, name)).catch(() => null);
      const version = `${stats?.size} ${stats?.mtimeMs}`;
      return [name, { version, given: atStart || before.get(name)?.version === version }] as const;
    });
    files = new Map(await Promise.all(versions));
    return [...files]
      .filter(([name, { given }]) => given && !before.get(name)?.given)
      .map(([name]) => name);
  };
}

/** The newest readable frame and the hour before it, oldest first. Earlier files are never decoded. */
async function lastHourOf(files: readonly NamedFile[], log: Log): Promise<Observation[]> {
  const hour: Observation[] = [];
  for (const file of files.toReversed()) {
    if (file.timeMs < (hour.at(-1)?.timeMs ?? -Infinity) - HOUR_MS) break;
    if (file.timeMs === hour[0]?.timeMs) {
      log.warn(skipLine(file.name, `another file holds ${toIso(file.timeMs)}`));
      continue;
    }
    const observation = await readOrSkip(file, log);
    if (observation) hour.unshift(observation);
  }
  return hour;
}

/** The files in a folder in time order, then each that is added. It never changes the folder. */
export function folderFeed(
  choice: Extract<FeedChoice, { mode: 'replay' }>,
  context: FeedContext,
): Feed {
  const { folder, untilMs = Infinity, paceSeconds } = choice;
  const { clock } = context;
  return async (sink, heldMs, signal) => {
    const status: SourceStatus = {
      name: 'folder',
      lastSuccessAt: null,
      delaySeconds: null,
      lastError: null,
    };
    const log: Log = {
      ...context.log,
      warn: (line) => context.log.warn((status.lastError = line)),
    };
    const changedNames = watcherOf(folder);
    const open = async (atStart?: boolean): Promise<NamedFile[]> =>
      (await openFiles(folder, await changedNames(atStart), log)).filter(
        ({ timeMs }) => timeMs <= untilMs,
      );
    let latestMs = Math.max(...heldMs);

    async function deliver(observations: Observation[]): Promise<void> {
      if (observations.length === 0) return;
      await sink.radar(observations);
      latestMs = observations.at(-1)!.timeMs;
      status.lastSuccessAt = toIso(clock.now());
    }

    async function play(files: NamedFile[], restMs: number): Promise<void> {
      for (const file of files) {
        if (signal.aborted) return;
        const observation = await readOrSkip(file, log);
        if (observation && file.timeMs <= latestMs)
          log.warn(skipLine(file.name, `it is not newer than ${toIso(latestMs)}`));
        else if (observation) await deliver([observation]);
        sink.status([status]);
        await clock.sleep(restMs, signal);
      }
    }

    const present = (await open(true)).filter(({ timeMs }) => timeMs > latestMs);
    if (paceSeconds) await play(present, paceSeconds * 1000);
    else await deliver(await lastHourOf(present, log));
    if (latestMs === -Infinity)
      log.info(
        `No radar frame in ${folder}${untilMs < Infinity ? ` up to ${toIso(untilMs)}` : ''} yet; watching it.`,
      );
    sink.status([status]);

    await repeat(clock, signal, async () => {
      const { lastError } = status;
      const files = await open().catch((error) => {
        const line = `Cannot read ${folder}: ${messageOf(error)}`;
        if (line !== lastError) log.warn(line);
        return [];
      });
      await play(files, 0);
      if (status.lastError !== lastError) sink.status([status]);
      return LOOK_EVERY_MS;
    });
  };
}
