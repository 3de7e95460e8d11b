import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { hasFailed } from '../../core/radar/run.ts';
import { useOnline } from '../../state/platform/connection.ts';
import { useInSight } from '../../state/platform/inSight.ts';
import { useTimeline } from '../../state/radar/timelineStore.ts';
import { useListingStatus } from '../../state/radar/useListing.ts';
import { showLocalToast } from '../kit/Toast.tsx';

/** What failed while the phone was cut off gets this long to load again, unannounced. */
const GRACE_MS = 1500;

/** One toast for each spell of failures. Offline, the header has said it already. */
export function useFailureToast(): void {
  const message = useTranslation().t('tilesFailed');
  const [online, listing, inSight] = [useOnline(), useListingStatus(), useInSight()];
  const failing = useTimeline(({ run, incoming }) => !!(incoming ?? run)?.frames.some(hasFailed));
  const due = failing && online && listing === 'listed' && inSight;
  useEffect(() => {
    if (!due) return;
    const timer = setTimeout(() => showLocalToast(message), GRACE_MS);
    return () => clearTimeout(timer);
  }, [due, message]);
}
