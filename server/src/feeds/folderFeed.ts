import { stat } from 'node:fs/promises';
import { join } from 'node:path';

import { HOUR_MS, MINUTE_MS, toIso } from '@storm-alert/domain';

import { isFuture, repeat } from '../clock.ts';
import { messageOf, type Log } from '../log.ts';
import type { Observation } from '../radar/field.ts';
import type { Feed, FeedChoice, FeedContext, SourceStatus } from './feed.ts';
import { namesIn, openFiles, readOrSkip, skipLine, type NamedFile } from './radarFolder.ts';

const LOOK_EVERY_MS = 100;
/** A look at a large folder takes a while, and must not keep a core busy. */
const REST_PER_LOOK = 4;
/** A folder may be filled faster than time passes: a frame this soon after the last is never in the future. */
const NEXT_FRAME_MS = 30 * MINUTE_MS;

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
  return async (sink, publishedMs, signal) => {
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

    async function open(names: string[]): Promise<NamedFile[]> {
      const files: NamedFile[] = [];
      for (const file of await openFiles(folder, names, log)) {
        if (file.timeMs > untilMs) break;
        const lastMs = Math.max(publishedMs, files.at(-1)?.timeMs ?? -Infinity);
        const isAhead = isFuture(file.timeMs, Math.max(clock.now(), lastMs + NEXT_FRAME_MS));
        status.futureFrame = isAhead ? toIso(file.timeMs) : undefined;
        if (isAhead)
          log.warn(skipLine(file.name, `it is dated in the future, ${status.futureFrame}`));
        else files.push(file);
      }
      return files;
    }

    async function deliver(observations: Observation[]): Promise<void> {
      if (observations.length === 0) return;
      await sink.radar(observations);
      publishedMs = observations.at(-1)!.timeMs;
      status.lastSuccessAt = toIso(clock.now());
    }

    async function take(file: NamedFile): Promise<void> {
      if (file.timeMs <= publishedMs)
        return log.warn(skipLine(file.name, `it is not newer than ${toIso(publishedMs)}`));
      const observation = await readOrSkip(file, log);
      if (!observation) return;
      status.lastError = null;
      await deliver([observation]);
    }

    async function play(files: NamedFile[], restMs: number): Promise<void> {
      for (const file of files) {
        if (signal.aborted) return;
        await take(file);
        sink.status([status]);
        await clock.sleep(restMs, signal);
      }
    }

    const present = await open(await changedNames(true));
    const due = present.filter(({ timeMs }) => timeMs > publishedMs);
    if (paceSeconds) await play(due, paceSeconds * 1000);
    else await deliver(await lastHourOf(due, log));
    if (publishedMs === -Infinity)
      log.info(
        `No radar frame in ${folder}${untilMs < Infinity ? ` up to ${toIso(untilMs)}` : ''} yet; watching it.`,
      );
    sink.status([status]);

    await repeat(clock, signal, async () => {
      const { lastError } = status;
      const startMs = performance.now();
      const names = await changedNames().catch((error) => {
        const line = `Cannot read ${folder}: ${messageOf(error)}`;
        if (line !== lastError) log.warn(line);
        return [];
      });
      const lookMs = performance.now() - startMs;
      await play(await open(names), 0);
      if (status.lastError !== lastError) sink.status([status]);
      return Math.max(LOOK_EVERY_MS, REST_PER_LOOK * lookMs);
    });
  };
}
