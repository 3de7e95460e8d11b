import { accessSync, constants, mkdirSync, realpathSync, statSync } from 'node:fs';
import { resolve } from 'node:path';

import { Command, InvalidArgumentError } from 'commander';
import { z } from 'zod';

import { version } from '../../../package.json';
import type { ArchiveChoice } from '../feeds/archive.ts';
import type { FeedChoice } from '../feeds/feed.ts';
import { messageOf } from '../log.ts';

export interface Options {
  host: string;
  port: number;
  choice: FeedChoice;
  data: string | undefined;
  archive: ArchiveChoice | undefined;
}

const ARCHIVE_MB = 1000;

export function parsed<T>(schema: z.ZodType<T>, advice: string): (text: string) => T {
  return (text) => {
    const { data, error } = schema.safeParse(text.trim() || undefined);
    if (error) throw new InvalidArgumentError(advice);
    return data;
  };
}

const instant = z
  .string()
  .regex(/^\d{4}-\d\d-\d\dT\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d:\d\d)$/)
  .transform(Date.parse)
  .pipe(z.number());

export function archiveFolder(given: string, feedFolder?: string): string {
  try {
    mkdirSync(given, { recursive: true });
    accessSync(given, constants.W_OK);
  } catch (cause) {
    throw new Error(`Cannot use the archive folder: ${messageOf(cause)}.`, { cause });
  }
  const folder = realpathSync(given);
  if (feedFolder && folder === realpathSync(feedFolder))
    throw new Error('--archive and --feed need folders of their own.');
  return folder;
}

/** A wrong option, `--help` and `--version` end the process. */
export function readOptions(argv: string[]): Options {
  const command: Command = new Command('storm-alert')
    .description('Thunderstorm radar and alert server for north-west Italy and the French Riviera')
    .version(version)
    .showSuggestionAfterError(false)
    .option(
      '--feed <source>',
      '"live", "stand-in" for generated storms, or a folder of radar files',
      'live',
    )
    .option(
      '--until <time>',
      'with a folder: stop at this moment',
      parsed(instant, 'Give a time with its zone, such as 2016-07-11T21:20Z.'),
    )
    .option(
      '--pace <seconds>',
      'with a folder: play it frame by frame',
      parsed(z.coerce.number().positive().max(86_400), 'Give seconds, such as 0.5.'),
    )
    .option(
      '--port <number>',
      'the port; 0 takes any free one',
      parsed(z.coerce.number().int().min(0).max(65_535), 'Give a number from 0 to 65535.'),
      8080,
    )
    .option(
      '--host <address>',
      'the address to listen on',
      parsed(z.string(), 'Give an address, such as 127.0.0.1.'),
      '127.0.0.1',
    )
    .option(
      '--data <folder>',
      'where the database is kept (default: ./data when live, otherwise a fresh temporary folder)',
    )
    .option('--archive <folder>', 'keep each frame with a strong storm, and the hour either side')
    .option(
      '--archive-mb <number>',
      `the most that the archive takes on disk; its oldest frames go first (default: ${ARCHIVE_MB})`,
      parsed(
        z.string().regex(/^\d+$/).transform(Number).pipe(z.number().min(1)),
        'Give whole megabytes in digits alone, such as 2000.',
      ),
    )
    .parse(argv);
  const { feed, until, pace, port, host, data, archive, archiveMb } = command.opts<{
    feed: string;
    until?: number;
    pace?: number;
    port: number;
    host: string;
    data?: string;
    archive?: string;
    archiveMb?: number;
  }>();

  const named = feed === 'live' || feed === 'stand-in';
  if (named && (until !== undefined || pace !== undefined))
    command.error('error: --until and --pace need --feed with a folder.');
  const folder = resolve(feed);
  if (!named && !(feed && statSync(folder, { throwIfNoEntry: false })?.isDirectory())) {
    command.error(`error: --feed ${feed} is not "live", "stand-in" or a folder.`);
  }
  if (archiveMb && archive === undefined) command.error('error: --archive-mb needs --archive.');
  const kept = data ?? (feed === 'live' ? 'data' : undefined);
  return {
    host,
    port,
    choice: named ? { mode: feed } : { mode: 'replay', folder, untilMs: until, paceSeconds: pace },
    data: kept && resolve(kept),
    archive:
      archive === undefined
        ? undefined
        : {
            folder: archiveFolder(archive, named ? undefined : folder),
            mostBytes: (archiveMb ?? ARCHIVE_MB) * 2 ** 20,
          },
  };
}
