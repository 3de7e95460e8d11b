import { STORM_NAME, type Alert } from '@storm-alert/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { dayAndTime } from '../../core/i18n/locales.ts';
import { hasExpired } from '../../core/push/voiceLine.ts';
import { useLanguage } from '../../state/device/language.ts';
import { LevelBadge } from '../kit/LevelBadge.tsx';
import { ButtonRow } from '../kit/Row.tsx';

export function openAlert({ id }: Alert): void {
  router.push({ pathname: '/alert/[id]', params: { id } });
}

export function AlertRow({ alert, nowMs }: { alert: Alert; nowMs: number }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const fate =
    alert.state === 'suppressed_night'
      ? t('alert.suppressed')
      : t(hasExpired(alert, nowMs) ? 'alert.state.expired' : 'alert.state.sent');
  return (
    <ButtonRow
      icon={<LevelBadge level={alert.intensity} />}
      label={alert.placeName ?? t('position.name')}
      hint={`${STORM_NAME[language][alert.intensity]}\n${dayAndTime(alert.issuedAt, language)} · ${fate}`}
      onPress={() => openAlert(alert)}
    />
  );
}
