import { MINUTE_MS, type Reader, type Sky } from '@storm-alert/domain';
import { useMemo } from 'react';

import type { Knowledge } from '../../core/outlook/report.ts';
import { isSkyLoading, skyIn } from '../../core/outlook/sky.ts';
import { freshnessIn, type Timeline } from '../../core/timeline/timeline.ts';
import { useServerMinute } from '../clock.ts';
import { useLanguage } from '../device/language.ts';
import { useOnline } from '../platform/connection.ts';
import { useHeardAlerts } from '../push/heardAlerts.ts';
import { useTimeline } from './timelineStore.ts';
import { useListingStatus } from './useListing.ts';

/** Outdated radar gives no outlook. */
export function recentSky(timeline: Timeline): Sky | null {
  return timeline.run && freshnessIn(timeline) !== 'outdated' ? skyIn(timeline.run) : null;
}

/** Words change once a minute. They go by the minute's end, so no countdown promises time that is gone. */
export function useReader(): Reader {
  const language = useLanguage();
  const nowMs = (Math.floor(useServerMinute() / MINUTE_MS) + 1) * MINUTE_MS;
  const online = useOnline();
  const cutOff = useListingStatus() === 'unreachable' || !online;
  return useMemo(() => ({ language, nowMs, cutOff }), [language, nowMs, cutOff]);
}

export function useKnowledge(): Knowledge {
  const sky = useTimeline(recentSky);
  const radarMs = useTimeline(({ run }) => run?.latest.timeMs);
  const alerts = useHeardAlerts();
  const reader = useReader();
  const status = useListingStatus();
  const skyDue = useTimeline(({ run, incoming }) => {
    const newest = incoming ?? run;
    return newest ? isSkyLoading(newest) : status === 'listed';
  });
  const loading = skyDue || (!reader.cutOff && status === 'waiting');
  return useMemo(
    () => ({ sky, radarMs, loading, alerts, reader }),
    [sky, radarMs, loading, alerts, reader],
  );
}
