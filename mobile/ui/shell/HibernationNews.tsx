import { useSegments } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useHibernationNews } from '../../state/platform/hibernation.ts';
import { openSystemSettings } from '../../state/platform/systemSettings.ts';
import { Confirm } from '../kit/Confirm.tsx';

/** Tells an Android user once that a quiet winter can cost them spring's first alert. */
export function HibernationNews(): ReactElement | null {
  const { t } = useTranslation();
  const [untold, markTold] = useHibernationNews();
  // Never over an alert or a form.
  const onTabs = useSegments()[0] === '(tabs)';
  if (!untold || !onTabs) return null;
  return (
    <Confirm
      kind="quiet"
      title={t('hibernation.title')}
      body={t('hibernation.body')}
      cancel={t('onboarding.skip')}
      confirm={t('common.openSettings')}
      onConfirm={() => (markTold(), openSystemSettings?.())}
      onCancel={markTold}
    />
  );
}
