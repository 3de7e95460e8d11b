import type { Alert } from '@storm-alert/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { groupsOf } from '../../core/outlook/history.ts';
import { useAlertHistory } from '../../state/push/alerts.ts';
import { Card } from '../kit/Card.tsx';
import { Intro } from '../kit/Intro.tsx';
import { StackPage } from '../kit/Page.tsx';
import { GroupRows } from './GroupRows.tsx';
import { Unanswered } from './Unanswered.tsx';

export function AlertList(props: { alerts: readonly Alert[]; label?: string }): ReactElement {
  return (
    <Card label={props.label}>
      {groupsOf(props.alerts).map((group) => (
        <GroupRows key={group.at(-1)!.id} group={group} />
      ))}
    </Card>
  );
}

export function AlertHistory(): ReactElement {
  const { t } = useTranslation();
  const history = useAlertHistory();
  return (
    <StackPage title={t('alert.history')}>
      <Unanswered query={history} message={t('alert.oldHistory')} />
      {history.data?.length === 0 && <Intro icon="notifications-outline" body={t('alert.none')} />}
      {!!history.data?.length && <AlertList alerts={history.data} />}
    </StackPage>
  );
}
