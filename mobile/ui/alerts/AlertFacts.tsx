import { alertArrival, alertWords, PHRASES, type Alert } from '@storm-alert/domain';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { dayAndTime } from '../../core/i18n/locales.ts';
import { fateOf } from '../../core/outlook/history.ts';
import { useReader } from '../../state/radar/useOutlook.ts';
import { Card, CardBody } from '../kit/Card.tsx';
import { LevelBadge } from '../kit/LevelBadge.tsx';
import { Row } from '../kit/Row.tsx';
import { OutlookCard } from '../outlook/OutlookCard.tsx';

/** The alert as it was issued, around its map. Once its spot is erased, only the level and the time are true. */
export function AlertFacts({ alert, children }: PropsWithChildren<{ alert: Alert }>): ReactElement {
  const { t } = useTranslation();
  const reader = useReader();
  const time = dayAndTime(alert.issuedAt, reader.language);
  // Without `said`, the alert's words are its ETA already.
  const hint = alert.said ? `${time} · ${alertArrival(alert, reader)}` : time;
  const fate = fateOf(alert);
  return (
    <Card label={t('alert.asIssued')}>
      <Row label={PHRASES[reader.language].fullName[alert.intensity]} hint={hint}>
        <LevelBadge level={alert.intensity} size={28} />
      </Row>
      <CardBody testID="as-issued">
        {/* Shown in neutral colours, since those of a threat mean that it is one now. */}
        {!alert.erased && <OutlookCard words={{ ...alertWords(alert, reader), mood: 'unknown' }} />}
        {children}
      </CardBody>
      {fate && <Row label={t('alert.outcome')} hint={t(`alert.fate.${fate}`)} />}
    </Card>
  );
}
