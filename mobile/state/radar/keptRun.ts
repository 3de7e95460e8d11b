import AsyncStorage from '@react-native-async-storage/async-storage';
import { framesReplySchema } from '@storm-alert/domain';
import { z } from 'zod';

import { listingOf } from '../../core/radar/handover.ts';
import { loadRun } from '../../core/radar/loadRun.ts';
import { isWhole, runOf, type LocalRun } from '../../core/radar/run.ts';
import { setClockOffset, useClockOffset } from '../clock.ts';
import { frameFiles } from './frameFiles';

const KEY = 'storm-alert.radar';
const keptSchema = z.object({ listing: framesReplySchema, clockOffsetMs: z.number() });

const noDownload = (): Promise<never> => Promise.reject(new Error('Not kept on this device'));

/** Only a run that has been shown is kept, so that its files are there for a start offline. */
export function keepRun(run: LocalRun): Promise<void> {
  const kept = { listing: listingOf(run), clockOffsetMs: useClockOffset.getState() };
  return AsyncStorage.setItem(KEY, JSON.stringify(kept));
}

/** It is only a copy of the server's, so one that is damaged or gone is simply fetched again. */
export async function restoreRun(): Promise<LocalRun | null> {
  const kept = keptSchema.safeParse(JSON.parse((await AsyncStorage.getItem(KEY)) ?? 'null')).data;
  if (kept && useClockOffset.getState() === null) setClockOffset(kept.clockOffsetMs);
  const listed = kept && runOf(kept.listing);
  const run = listed && (await loadRun(listed, { files: frameFiles, download: noDownload }));
  return run && isWhole(run.latest) ? run : null;
}
