import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAlertHistory } from '../../state/alerts.ts';
import { useServerNow } from '../../state/radar/useServerNow.ts';
import { Card } from '../Card.tsx';
import { Intro } from '../Intro.tsx';
import { StackPage } from '../Page.tsx';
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
      {history.data?.length === 0 && <Intro glyph="notifications-outline" body={t('alert.none')} />}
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
