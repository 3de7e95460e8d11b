import { alertArrival, PHRASES, type Alert } from '@storm-alert/domain';
import type { TFunction } from 'i18next';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { dayAndTime } from '../../core/i18n/locales.ts';
import { fateOf } from '../../core/outlook/history.ts';
import { useReader } from '../../state/radar/useOutlook.ts';
import { Card, CardBody } from '../kit/Card.tsx';
import { LevelBadge } from '../kit/LevelBadge.tsx';
import { Row } from '../kit/Row.tsx';

export function distanceOf({ distanceKm }: Alert, t: TFunction): string {
  return distanceKm === 0
    ? t('alert.overhead')
    : t('common.km', { km: Math.max(1, Math.round(distanceKm)) });
}

/** The alert as it was issued, around its map. Once its spot is erased, only the level and the time are true. */
export function AlertFacts({ alert, children }: PropsWithChildren<{ alert: Alert }>): ReactElement {
  const { t } = useTranslation();
  const reader = useReader();
  const { fullName, hazards } = PHRASES[reader.language];
  const { intensity, erased } = alert;
  const fate = fateOf(alert);
  return (
    <Card label={t('alert.asIssued')}>
      <Row label={fullName[intensity]} hint={hazards[intensity]}>
        <LevelBadge level={intensity} size={28} />
      </Row>
      <CardBody>{children}</CardBody>
      <Row label={t('alert.issued')} hint={dayAndTime(alert.issuedAt, reader.language)} />
      {!erased && <Row label={t('alert.arrival')} hint={alertArrival(alert, reader)} />}
      {!erased && <Row label={t('alert.distance')} hint={distanceOf(alert, t)} />}
      {fate && <Row label={t('alert.outcome')} hint={t(`alert.fate.${fate}`)} />}
    </Card>
  );
}
