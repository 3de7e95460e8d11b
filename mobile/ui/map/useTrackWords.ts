import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { TrackWords } from '../../core/scene/tracks/trackLabels.ts';

export function useTrackWords(): TrackWords {
  const { t } = useTranslation();
  return useMemo(() => ({ notMoving: t('notMoving'), motionUnknown: t('motionUnknown') }), [t]);
}
