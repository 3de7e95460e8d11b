import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { HORIZON_SLOTS, SLOT_MS } from '@storm-alert/domain';

import { readRadarFile, type Scan } from '../../radar/readRadarFile.ts';

export interface RemoteFrame {
  /** Unique within its source, and fit for a log line. */
  name: string;
  /** The slot that the service gives it. Two names with one slot are the same scan. */
  slotMs: number;
  /** Null if the service does not have it. */
  fetch(): Promise<Buffer | null>;
}

export interface RadarSource {
  name: string;
  /** Who runs it. One service's sources share their mistakes. */
  service: string;
  /** The frames that the hour before `nowMs` may have, and any that are dated later, in any order. */
  list(nowMs: number): Promise<RemoteFrame[]>;
}

export function slotsBackFrom(newestMs: number, extra = 0): number[] {
  return Array.from({ length: HORIZON_SLOTS + 1 + extra }, (_, back) => newestMs - back * SLOT_MS);
}

/** The HDF5 library reads only from a path, so every download takes the same way as a folder's file. */
export async function readDownloaded(name: string, bytes: Buffer): Promise<Scan> {
  const folder = await mkdtemp(join(tmpdir(), 'storm-alert-'));
  try {
    await writeFile(join(folder, name), bytes);
    return await readRadarFile(join(folder, name));
  } finally {
    await rm(folder, { recursive: true });
  }
}

/** Such as 20250315T1300. */
export function compactTime(timeMs: number): string {
  return new Date(timeMs).toISOString().slice(0, 16).replace(/[-:]/g, '');
}
