import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useStored } from '../../state/device/stored.ts';
import { useWaitingDraft } from '../../state/device/waitingDraft.ts';
import { Notice } from '../kit/Notice.tsx';

/** The way back to a form that an alert interrupted. */
export function WaitingForm(): ReactElement | null {
  const { t } = useTranslation();
  const { waiting } = useWaitingDraft();
  const exists = useStored(({ places }) => places.some(({ id }) => id === waiting?.id));
  if (!waiting || !(waiting.isNew || exists)) return null;
  const params = waiting.isNew ? {} : { id: waiting.id };
  return (
    <Notice
      quiet
      icon="create-outline"
      message={t('places.unsaved')}
      action={{
        label: t('places.resume'),
        onPress: () => router.navigate({ pathname: '/place', params }),
      }}
    />
  );
}
