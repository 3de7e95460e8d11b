import { existsSync, statSync } from 'node:fs';
import { readdir, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { COVERAGE_BOUNDS, HOUR_MS, INTENSITY_DBZ } from '@storm-alert/domain';

import { messageOf, type Log } from '../log.ts';
import { encodeDbz, UNOBSERVED, type Field, type Observation } from '../radar/field.ts';
import { colOf, GRID, rowOf } from '../radar/grid.ts';
import { decoder } from '../radar/readRadarFile.ts';
import { creditsOf } from './about.ts';
import type { FeedChoice } from './feed.ts';
import { compactTime } from './live/radarSource.ts';

export interface ArchiveChoice {
  folder: string;
  mostBytes: number;
}

/** Only files with such a name are ever counted or deleted. They sort by time. */
const OWN_NAME = /^storm-alert_\d{8}T\d{4}Z\.h5$/;
const DRAFT_NAME = '.storm-alert.h5';
const STRONG = encodeDbz(INTENSITY_DBZ[3]);
const ORIGINS = {
  live: 'A mosaic of live radar, under CC BY-SA 4.0',
  'stand-in': 'Simulated storms',
  replay: 'Recorded radar',
};

/** A file takes whole blocks of the disk. */
const onDisk = (bytes: number): number => Math.ceil(bytes / 4096) * 4096;

/** Whether a square of 3 km², in the box around the coverage, has a strong storm's echo. */
function holdsStorm(field: Field): boolean {
  const [west, south, east, north] = COVERAGE_BOUNDS;
  const [left, right, top, bottom] = [colOf(west), colOf(east), rowOf(north), rowOf(south)];
  const isStrong = (i: number): boolean => field[i]! >= STRONG && field[i] !== UNOBSERVED;
  for (let row = Math.floor(top); row < bottom; row++) {
    for (let i = row * GRID.width + Math.floor(left); i < row * GRID.width + right; i++)
      if (isStrong(i) && [1, GRID.width, GRID.width + 1].every((step) => isStrong(i + step)))
        return true;
  }
  return false;
}

/** Keeps each frame that holds a strong storm, and the hour either side, as ODIM files. */
export class Archive {
  /** The last hour's frames that no storm has called for yet. */
  private waiting: Observation[] = [];
  private latestMs = -Infinity;
  private stormMs = -Infinity;
  failing = false;
  written = 0;
  private readonly comment: string;

  constructor(
    private readonly choice: ArchiveChoice,
    feed: FeedChoice,
    private readonly log: Log,
  ) {
    const credits = creditsOf(feed).map(({ name, licence }) => `${name} (${licence})`);
    this.comment = [ORIGINS[feed.mode], ...credits].join('; ');
  }

  /** Takes frames oldest first, each once. Never rejects: what could not be written is tried again for an hour. */
  async add(observations: readonly Observation[]): Promise<void> {
    for (const { timeMs, field } of observations) {
      if (timeMs <= this.latestMs) continue;
      this.latestMs = timeMs;
      if (holdsStorm(field)) this.stormMs = timeMs;
      this.waiting = this.waiting.filter((other) => other.timeMs >= timeMs - HOUR_MS);
      this.waiting.push({ timeMs, field });
      try {
        while (this.waiting[0] && this.waiting[0].timeMs <= this.stormMs + HOUR_MS) {
          await this.write(this.waiting[0]);
          this.waiting.shift();
        }
        this.failing = false;
      } catch (error) {
        if (!this.failing) this.log.warn(`The archive cannot be written: ${messageOf(error)}`);
        this.failing = true;
      }
    }
  }

  private async write(observation: Observation): Promise<void> {
    const { folder, mostBytes } = this.choice;
    const path = join(folder, `storm-alert_${compactTime(observation.timeMs)}Z.h5`);
    if (existsSync(path)) return;
    const bytes = await decoder.run('encodeOdim', observation, this.comment);
    await writeFile(join(folder, DRAFT_NAME), bytes);
    await rename(join(folder, DRAFT_NAME), path);
    this.written++;

    let total = 0;
    const names = mostBytes < Infinity ? await readdir(folder) : [];
    for (const name of names.sort().reverse()) {
      if (!OWN_NAME.test(name)) continue;
      total += onDisk(statSync(join(folder, name)).size);
      if (total > mostBytes) await rm(join(folder, name));
    }
  }
}
