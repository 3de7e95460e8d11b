import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServerNow } from '../../state/clock.ts';
import { isNotKept, useAlert, useAlertHistory } from '../../state/push/alerts.ts';
import { Card } from '../kit/Card.tsx';
import { MapFrame } from '../kit/MapFrame.tsx';
import { Notice } from '../kit/Notice.tsx';
import { StackPage } from '../kit/Page.tsx';
import { PillButton } from '../kit/PillButton.tsx';
import { ButtonRow } from '../kit/Row.tsx';
import { PlaceMap } from '../map/PlaceMap.tsx';
import { AlertFacts, AlertHeadline } from './AlertFacts.tsx';
import { AlertRow } from './AlertRow.tsx';
import { Unanswered } from './Unanswered.tsx';

const LISTED_ALERTS = 5;

export function AlertDetail({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const nowMs = useServerNow();
  const { alert, detail } = useAlert(id);
  const others = useAlertHistory().data?.filter((other) => other.id !== id) ?? [];
  const title = alert ? (alert.placeName ?? t('position.name')) : t('alert.title');
  const footer = <PillButton label={t('alert.liveMap')} onPress={() => router.dismissTo('/')} />;
  return (
    <StackPage title={title} footer={footer}>
      {alert && <AlertHeadline alert={alert} nowMs={nowMs} />}
      {detail.data ? (
        detail.data.place &&
        detail.data.cell && (
          <MapFrame>
            <PlaceMap testID="alert-map" place={detail.data.place} cell={detail.data.cell} />
          </MapFrame>
        )
      ) : isNotKept(detail.error) ? (
        <Notice quiet icon="information-circle-outline" message={t('alert.missing')} />
      ) : (
        <Unanswered query={detail} message={t(alert ? 'alert.noMap' : 'alert.unreachable')} />
      )}
      {alert && <AlertFacts alert={alert} />}
      {others.length > 0 && (
        <Card label={t('alert.history')}>
          {others.slice(0, LISTED_ALERTS).map((other) => (
            <AlertRow key={other.id} alert={other} nowMs={nowMs} />
          ))}
          {others.length > LISTED_ALERTS && (
            <ButtonRow label={t('alert.all')} onPress={() => router.push('/history')} />
          )}
        </Card>
      )}
    </StackPage>
  );
}
