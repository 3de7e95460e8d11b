import { MINUTE_MS, type Language, type Reader, type Sky } from '@storm-alert/domain';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { reportOf, type Knowledge, type Report, type Watched } from '../../core/outlook/report.ts';
import { skyIn } from '../../core/outlook/sky.ts';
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
export function readerAt(nowMs: number, language: Language): Reader {
  return { language, nowMs: (Math.floor(nowMs / MINUTE_MS) + 1) * MINUTE_MS };
}

export function useReader(): Reader {
  const language = useLanguage();
  const nowMs = useServerMinute();
  return useMemo(() => readerAt(nowMs, language), [language, nowMs]);
}

export function useKnowledge(): Knowledge {
  const { t } = useTranslation();
  const sky = useTimeline(recentSky);
  const alerts = useHeardAlerts();
  const reader = useReader();
  const online = useOnline();
  const status = useListingStatus();
  const cellsDue = useTimeline(({ run, incoming }) => {
    const newest = incoming ?? run;
    return newest ? newest.latest.cells === 'loading' : status === 'listed';
  });
  const reachable = online && status !== 'unreachable';
  const loading = cellsDue || (reachable && (sky !== null || status === 'waiting'));
  const text = t(loading ? 'outlook.loading' : sky ? 'outlook.behind' : 'outlook.noRadar');
  return useMemo(
    () => ({ sky, alerts, reader, radarWords: { text, loading } }),
    [sky, alerts, reader, text, loading],
  );
}

export function useReport({ id, name, lat, lon, radiusKm }: Watched): Report {
  const knowledge = useKnowledge();
  return useMemo(
    () => reportOf(knowledge, { id, name, lat, lon, radiusKm }),
    [knowledge, id, name, lat, lon, radiusKm],
  );
}
