import { notificationText, STORM_NAME, type Alert } from '@storm-alert/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { dayAndTime } from '../../core/i18n/locales.ts';
import { hasExpired } from '../../core/push/voiceLine.ts';
import { useLanguage } from '../../state/device/language.ts';
import { Card } from '../kit/Card.tsx';
import { LevelBadge } from '../kit/LevelBadge.tsx';
import { Notice } from '../kit/Notice.tsx';
import { Row } from '../kit/Row.tsx';
import { OutlookCard } from '../outlook/OutlookCard.tsx';

export function AlertHeadline({ alert, nowMs }: { alert: Alert; nowMs: number }): ReactElement {
  const { t } = useTranslation();
  const { title, body } = notificationText(alert, { language: useLanguage(), nowMs });
  return (
    <>
      {hasExpired(alert, nowMs) ? (
        <Notice icon="time-outline" message={t('alert.expired')} />
      ) : (
        <OutlookCard where="page" threat level={alert.intensity} headline={title} detail={body} />
      )}
      {alert.state === 'suppressed_night' && (
        <Notice quiet icon="moon-outline" message={t('alert.suppressed')} />
      )}
    </>
  );
}

export function AlertFacts({ alert }: { alert: Alert }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { intensity, etaMinutes, radiusKm, distanceKm } = alert;
  return (
    <Card label={t('alert.asIssued')}>
      <Row label={STORM_NAME[language][intensity]}>
        <LevelBadge level={intensity} size={28} />
      </Row>
      <Row
        label={t('alert.arrival')}
        value={
          etaMinutes === 0
            ? t('alert.inside', { km: radiusKm })
            : t('alert.inMinutes', { minutes: etaMinutes })
        }
      />
      <Row
        label={t('alert.distance')}
        value={
          distanceKm === 0
            ? t('alert.overhead')
            : t('common.km', { km: Math.max(1, Math.round(distanceKm)) })
        }
      />
      <Row label={t('alert.issued')} value={dayAndTime(alert.issuedAt, language)} />
    </Card>
  );
}
