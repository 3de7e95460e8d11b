import { notificationText, type Alert, type Sky } from '@storm-alert/domain';

import { isAheadOf } from '../../core/outlook/report.ts';
import { useStored } from '../device/stored.ts';
import { useTimeline } from '../radar/timelineStore.ts';
import { readerAt, recentSky } from '../radar/useOutlook.ts';

const RADAR_WAIT_MS = 3000;

/** The radar that raised the alert, or a newer one. Null if it does not come soon. */
function skyBehind(alert: Alert): Promise<Sky | null> {
  return new Promise((resolve) => {
    const settle = (sky: Sky | null): void => {
      clearTimeout(timer);
      unsubscribe();
      resolve(sky);
    };
    const look = (): void => {
      const sky = recentSky(useTimeline.getState());
      if (sky && !isAheadOf(alert, sky)) settle(sky);
    };
    const timer = setTimeout(() => settle(null), RADAR_WAIT_MS);
    const unsubscribe = useTimeline.subscribe(look);
    look();
  });
}

/** A notification's words where the app raises it itself, as a browser must. */
export async function notificationFor(alert: Alert): Promise<{ title: string; body: string }> {
  const sky = alert.test ? null : await skyBehind(alert);
  const { places, lastReport, settings } = useStored.getState();
  const spot = alert.placeId ? places.find(({ id }) => id === alert.placeId) : lastReport;
  const reader = readerAt(useTimeline.getState().nowMs, settings.language);
  return notificationText(alert, reader, sky && spot ? { sky, spot } : undefined);
}
