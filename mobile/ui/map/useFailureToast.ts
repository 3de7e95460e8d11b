import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useInSight } from '../../state/platform/inSight.ts';
import { useLoadFailing } from '../../state/radar/RadarSync.tsx';
import { showLocalToast } from '../kit/Toast.tsx';

/** One toast, however many tries fail in a row. Without the server, the header has said it already. */
export function useFailureToast(): void {
  const message = useTranslation().t('tilesFailed');
  const [failing, inSight] = [useLoadFailing(), useInSight()];
  useEffect(() => {
    if (failing && inSight) showLocalToast(message);
  }, [failing, inSight, message]);
}
