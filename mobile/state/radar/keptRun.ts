import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import { keptSchema, keptWith, loadKept, unusedFiles } from '../../core/radar/keeping.ts';
import { setClockOffset, useClockOffset } from '../clock.ts';
import { frameFiles } from './frameFiles';
import { heldRuns, onLoaded } from './timelineStore.ts';

export const RADAR_KEY = 'storm-alert.radar';
const recordSchema = keptSchema.extend({ clockOffsetMs: z.number() });

/** It is only a copy of the server's, so one that cannot be read is simply fetched again. */
function readRecord(): Promise<z.infer<typeof recordSchema> | undefined> {
  return AsyncStorage.getItem(RADAR_KEY)
    .then((text) => recordSchema.parse(JSON.parse(text ?? '')))
    .catch(() => undefined);
}

/** Notes the newest run for a start offline, and only then deletes the files that it replaces. */
export async function keepRun(): Promise<void> {
  const [record, stored] = await Promise.all([readRecord(), frameFiles.names()]);
  const kept = keptWith(record, heldRuns()[0]!, stored);
  const clockOffsetMs = useClockOffset.getState();
  // If the write fails the old record stands, and the other files must still go or they would pile up.
  const noted = await AsyncStorage.setItem(
    RADAR_KEY,
    JSON.stringify({ ...kept, clockOffsetMs }),
  ).then(
    () => kept,
    () => record,
  );
  await frameFiles.remove(unusedFiles(noted, heldRuns(), stored));
}

export async function restoreRun(): Promise<void> {
  const record = await readRecord();
  if (!record) return;
  if (useClockOffset.getState() === null) setClockOffset(record.clockOffsetMs);
  await loadKept(record, frameFiles, onLoaded);
}
