import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { spellsOf } from '../../core/outlook/history.ts';
import { useAlertHistory } from '../../state/push/alerts.ts';
import { Card } from '../kit/Card.tsx';
import { Intro } from '../kit/Intro.tsx';
import { StackPage } from '../kit/Page.tsx';
import { SpellRows } from './SpellRows.tsx';
import { Unanswered } from './Unanswered.tsx';

export function AlertHistory(): ReactElement {
  const { t } = useTranslation();
  const history = useAlertHistory();
  const spells = spellsOf(history.data ?? []);
  return (
    <StackPage title={t('alert.history')}>
      <Unanswered query={history} message={t('alert.oldHistory')} />
      {history.data?.length === 0 && <Intro icon="notifications-outline" body={t('alert.none')} />}
      {spells.length > 0 && (
        <Card>
          {spells.map((spell) => (
            <SpellRows key={spell.at(-1)!.id} spell={spell} />
          ))}
        </Card>
      )}
    </StackPage>
  );
}
