import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { HORIZON_SLOTS, SLOT_MS } from '@storm-alert/domain';

import type { Observation } from '../../radar/field.ts';
import { readRadarFile } from '../../radar/readRadarFile.ts';

export interface RemoteFrame {
  /** Unique within its source, and fit for a log line. */
  name: string;
  /** Null if the service does not have it. */
  fetch(): Promise<Observation | null>;
}

export interface RadarSource {
  name: string;
  /** The frames that the last hour may have, newest first. */
  list(): Promise<RemoteFrame[]>;
}

export function slotsBackFrom(newestMs: number, extra = 0): number[] {
  return Array.from({ length: HORIZON_SLOTS + 1 + extra }, (_, back) => newestMs - back * SLOT_MS);
}

/** The HDF5 library reads only from a path, so every download takes the same way as a folder's file. */
export async function readDownloaded(
  name: string,
  bytes: Buffer | null,
): Promise<Observation | null> {
  if (!bytes) return null;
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
