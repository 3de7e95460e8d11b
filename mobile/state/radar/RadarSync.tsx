import type { FramesReply } from '@storm-alert/domain';
import { useEffect, useState } from 'react';

import { filesOf } from '../../core/radar/fetchFrame.ts';
import { loadRun } from '../../core/radar/loadRun.ts';
import { RETRY_MS } from '../../core/radar/polling.ts';
import { hasFailed, isSettled, runOf, type Frame, type Run } from '../../core/radar/run.ts';
import { canAdopt } from '../../core/timeline/timeline.ts';
import { useClockTicks } from '../clock.ts';
import { useOnline } from '../platform/connection.ts';
import { useInForeground } from '../platform/foreground.ts';
import { frameFiles } from './frameFiles';
import { keepListing, restoreListing } from './keptListing.ts';
import { dispatch, useTimeline } from './timelineStore.ts';
import { usePolledListing } from './useListing.ts';

/** New pictures are mounted out of sight this long before they show, for the map to decode them. */
const DECODE_MS = 400;

function heldFrames(): Frame[] {
  const { run, incoming } = useTimeline.getState();
  return [...(incoming?.frames ?? []), ...(run?.frames ?? [])];
}

/** Loads the listing's frames, and tries again for as long as any has failed. */
function useLoading(listing: FramesReply | undefined, foreground: boolean): void {
  const online = useOnline();
  useEffect(() => {
    if (!listing || !foreground) return;
    const stop = new AbortController();
    let retry: ReturnType<typeof setTimeout> | undefined;
    const onProgress = (run: Run): void => dispatch({ type: 'loaded', run });
    const load = async (): Promise<void> => {
      const run = runOf(listing, heldFrames());
      if (run) await loadRun(run, { files: frameFiles, onProgress, signal: stop.signal });
      if (!stop.signal.aborted && online && heldFrames().some(hasFailed))
        retry = setTimeout(load, RETRY_MS);
    };
    void load();
    return () => {
      stop.abort();
      clearTimeout(retry);
    };
  }, [listing, foreground, online]);
}

/** Keeps the timeline fed and the device's copy of it current. Mounted once, at the root. */
export function RadarSync(): null {
  const foreground = useInForeground();
  const [kept, setKept] = useState<FramesReply>();
  const polled = usePolledListing();
  useLoading(polled?.frames.length ? polled : kept, foreground);

  useEffect(() => {
    restoreListing().then(setKept, console.warn);
  }, []);

  useClockTicks();

  const adoptable = useTimeline(canAdopt);
  useEffect(() => {
    if (!adoptable) return;
    const timer = setTimeout(() => dispatch({ type: 'adopt' }), DECODE_MS);
    return () => clearTimeout(timer);
  }, [adoptable]);

  const whole = useTimeline(({ run, incoming }) =>
    !incoming && run?.frames.every(isSettled) ? run.listing : null,
  );
  useEffect(() => {
    if (!whole) return;
    keepListing(whole)
      .then(() => frameFiles.keepOnly(filesOf(heldFrames())))
      .catch(console.warn);
  }, [whole]);

  return null;
}
