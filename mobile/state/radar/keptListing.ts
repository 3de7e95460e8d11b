import AsyncStorage from '@react-native-async-storage/async-storage';
import { framesReplySchema, type FramesReply } from '@storm-alert/domain';
import { z } from 'zod';

import { setClockOffset, useClockOffset } from '../clock.ts';

const KEY = 'storm-alert.radar';
const keptSchema = z.object({ listing: framesReplySchema, clockOffsetMs: z.number() });

/** Only a listing that has been shown is kept, so that its files are there for a start offline. */
export function keepListing(listing: FramesReply): Promise<void> {
  return AsyncStorage.setItem(
    KEY,
    JSON.stringify({ listing, clockOffsetMs: useClockOffset.getState() }),
  );
}

/** It is only a copy of the server's, so one that no longer parses is simply fetched again. */
export async function restoreListing(): Promise<FramesReply | undefined> {
  const kept = keptSchema.safeParse(JSON.parse((await AsyncStorage.getItem(KEY)) ?? 'null')).data;
  if (kept && useClockOffset.getState() === null) setClockOffset(kept.clockOffsetMs);
  return kept?.listing;
}
