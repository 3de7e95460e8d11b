import { alertArrival, PHRASES, type Alert } from '@storm-alert/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { dayAndTime } from '../../core/i18n/locales.ts';
import { fateOf } from '../../core/outlook/history.ts';
import { useReader } from '../../state/radar/useOutlook.ts';
import { Card } from '../kit/Card.tsx';
import { LevelBadge } from '../kit/LevelBadge.tsx';
import { Row } from '../kit/Row.tsx';

/** The alert as it was issued. Once its spot is erased, only the level and the time are true. */
export function AlertFacts({ alert }: { alert: Alert }): ReactElement {
  const { t } = useTranslation();
  const reader = useReader();
  const { fullName, hazards } = PHRASES[reader.language];
  const { intensity, distanceKm, erased } = alert;
  const fate = fateOf(alert);
  return (
    <Card label={t('alert.asIssued')}>
      <Row label={fullName[intensity]} hint={hazards[intensity]}>
        <LevelBadge level={intensity} size={28} />
      </Row>
      <Row label={t('alert.issued')} value={dayAndTime(alert.issuedAt, reader.language)} />
      {!erased && <Row label={t('alert.arrival')} value={alertArrival(alert, reader)} />}
      {!erased && (
        <Row
          label={t('alert.distance')}
          value={
            distanceKm === 0
              ? t('alert.overhead')
              : t('common.km', { km: Math.max(1, Math.round(distanceKm)) })
          }
        />
      )}
      {fate && <Row label={t('alert.outcome')} value={t(`alert.fate.${fate}`)} />}
    </Card>
  );
}
