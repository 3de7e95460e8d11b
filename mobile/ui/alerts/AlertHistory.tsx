import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServerNow } from '../../state/clock.ts';
import { useAlertHistory } from '../../state/push/alerts.ts';
import { Card } from '../kit/Card.tsx';
import { Intro } from '../kit/Intro.tsx';
import { StackPage } from '../kit/Page.tsx';
import { AlertRow } from './AlertRow.tsx';
import { Unanswered } from './Unanswered.tsx';

export function AlertHistory(): ReactElement {
  const { t } = useTranslation();
  const history = useAlertHistory();
  const nowMs = useServerNow();
  const alerts = history.data ?? [];
  return (
    <StackPage title={t('alert.history')}>
      <Unanswered query={history} message={t('alert.oldHistory')} />
      {history.data?.length === 0 && <Intro icon="notifications-outline" body={t('alert.none')} />}
      {alerts.length > 0 && (
        <Card>
          {alerts.map((alert) => (
            <AlertRow key={alert.id} alert={alert} nowMs={nowMs} />
          ))}
        </Card>
      )}
    </StackPage>
  );
}
