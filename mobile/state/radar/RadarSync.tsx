import { useEffect, useEffectEvent, useState } from 'react';
import { create } from 'zustand';

import { request } from '../../core/api/request.ts';
import { listingToLoad } from '../../core/radar/handover.ts';
import { loadRun } from '../../core/radar/loadRun.ts';
import { RETRY_MS } from '../../core/radar/polling.ts';
import { hasFailures, runOf, type LocalRun } from '../../core/radar/run.ts';
import { useClockTicks } from '../clock.ts';
import { useOnline } from '../platform/connection.ts';
import { useInForeground } from '../platform/foreground.ts';
import { frameFiles } from './frameFiles';
import { keepRun, restoreRun } from './keptRun.ts';
import { heldRuns, onLoaded } from './timelineStore.ts';
import { useListingStatus, usePolledListing } from './useListing.ts';

const SOURCE = { files: frameFiles, download: request };

/** Whether the server answers, and yet the last try at its radar has left some of it unloaded. */
export const useLoadFailing = create<boolean>(() => false);

/** The device's copy comes first, so that it is there whatever becomes of the download. */
function useRestored(): boolean {
  const [restored, setRestored] = useState(false);
  useEffect(() => {
    void restoreRun()
      .catch(console.warn)
      .then(() => setRestored(true));
  }, []);
  return restored;
}

/** Loads the newest listing's frames, and tries again for as long as any has failed. */
function useLoading(): void {
  const [polled, restored] = [usePolledListing(), useRestored()];
  const [foreground, online] = [useInForeground(), useOnline()];
  const answering = useListingStatus() === 'listed' && online;
  // A poll that brings nothing new must not interrupt the downloads.
  const news = polled && JSON.stringify([polled.mode, polled.frames, polled.chanceUrl]);
  const runToLoad = useEffectEvent((): LocalRun | null => {
    const listing = listingToLoad(polled, heldRuns()[0]);
    return listing && runOf(listing, heldRuns());
  });
  useEffect(() => {
    if (!answering || !foreground) useLoadFailing.setState(false);
    if (!restored || !foreground) return;
    const stop = new AbortController();
    const { signal } = stop;
    let retry: ReturnType<typeof setTimeout> | undefined;
    const load = async (): Promise<void> => {
      const start = runToLoad();
      if (!start) return;
      const loaded = await loadRun(start, { ...SOURCE, onProgress: onLoaded, signal });
      keepRun().catch(console.warn);
      if (signal.aborted || !answering) return;
      useLoadFailing.setState(hasFailures(loaded));
      if (hasFailures(loaded)) retry = setTimeout(load, RETRY_MS);
    };
    void load();
    return () => {
      stop.abort();
      clearTimeout(retry);
    };
  }, [news, restored, foreground, answering]);
}

/** Keeps the timeline fed and the device's copy of it current. Mounted once, at the root. */
export function RadarSync(): null {
  useClockTicks();
  useLoading();
  return null;
}
