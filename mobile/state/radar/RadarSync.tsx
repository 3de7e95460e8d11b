import { useEffect, useEffectEvent, useState } from 'react';

import { request } from '../../core/api/request.ts';
import { filesOf } from '../../core/radar/fetchFrame.ts';
import { listingToLoad } from '../../core/radar/handover.ts';
import { loadRun } from '../../core/radar/loadRun.ts';
import { RETRY_MS } from '../../core/radar/polling.ts';
import { hasFailures, isSettled, isWhole, runOf, type LocalRun } from '../../core/radar/run.ts';
import { canAdopt } from '../../core/timeline/timeline.ts';
import { useClockTicks } from '../clock.ts';
import { useOnline } from '../platform/connection.ts';
import { useInForeground } from '../platform/foreground.ts';
import { frameFiles } from './frameFiles';
import { keepRun, restoreRun } from './keptRun.ts';
import { dispatch, useTimeline } from './timelineStore.ts';
import { usePolledListing } from './useListing.ts';

/** New pictures are mounted out of sight this long before they show, for the map to decode them. */
const DECODE_MS = 400;

const onProgress = (run: LocalRun): void => dispatch({ type: 'loaded', run });

function heldRuns(): LocalRun[] {
  const { run, incoming } = useTimeline.getState();
  return [incoming, run].filter((held) => held !== null);
}

/** The device's copy comes first, so that it is there whatever becomes of the download. */
function useRestored(): boolean {
  const [restored, setRestored] = useState(false);
  useEffect(() => {
    void restoreRun()
      .then((run) => run && onProgress(run), console.warn)
      .then(() => setRestored(true));
  }, []);
  return restored;
}

/** Loads the newest listing's frames, and tries again for as long as any has failed. */
function useLoading(): void {
  const [polled, restored] = [usePolledListing(), useRestored()];
  const [foreground, online] = [useInForeground(), useOnline()];
  // A poll that brings nothing new must not interrupt the downloads.
  const news = polled && JSON.stringify([polled.mode, polled.frames]);
  const runToLoad = useEffectEvent((): LocalRun | null => {
    const { run, incoming } = useTimeline.getState();
    const listing = listingToLoad(polled, incoming ?? run);
    return listing && runOf(listing, heldRuns());
  });
  useEffect(() => {
    if (!restored || !foreground) return;
    const stop = new AbortController();
    const { signal } = stop;
    let retry: ReturnType<typeof setTimeout> | undefined;
    const load = async (): Promise<void> => {
      const start = runToLoad();
      if (!start) return;
      const loaded = await loadRun(start, {
        files: frameFiles,
        download: request,
        onProgress,
        signal,
      });
      if (!signal.aborted && online && hasFailures(loaded)) retry = setTimeout(load, RETRY_MS);
    };
    void load();
    return () => {
      stop.abort();
      clearTimeout(retry);
    };
  }, [news, restored, foreground, online]);
}

function useAdoption(): void {
  const adoptable = useTimeline(canAdopt);
  useEffect(() => {
    if (!adoptable) return;
    let decoded = useTimeline.getState().incoming;
    const timer = setInterval(() => {
      dispatch({ type: 'adopt', decoded });
      decoded = useTimeline.getState().incoming;
    }, DECODE_MS);
    return () => clearInterval(timer);
  }, [adoptable]);
}

/** Older files go only once a run with a whole observation is kept in their place. */
function useKeeping(): void {
  const keepable = useTimeline(({ run }) =>
    run && isWhole(run.latest) && run.frames.every(isSettled) ? run : null,
  );
  useEffect(() => {
    if (!keepable) return;
    keepRun(keepable)
      .then(() => frameFiles.keepOnly(new Set([keepable, ...heldRuns()].flatMap(filesOf))))
      .catch(console.warn);
  }, [keepable]);
}

/** Keeps the timeline fed and the device's copy of it current. Mounted once, at the root. */
export function RadarSync(): null {
  useClockTicks();
  useLoading();
  useAdoption();
  useKeeping();
  return null;
}
