import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { eraseAllData } from '../../state/device/eraseData.ts';
import { Card } from '../kit/Card.tsx';
import { Confirm } from '../kit/Confirm.tsx';
import { Icon } from '../kit/Icon.tsx';
import { ButtonRow, LinkRow } from '../kit/Row.tsx';
import { openPrivacyPage } from './privacyPage.ts';

export function YourData(): ReactElement {
  const { t } = useTranslation('app', { keyPrefix: 'data' });
  const [confirming, setConfirming] = useState(false);

  return (
    <>
      <Card label={t('title')}>
        <LinkRow icon="document-text-outline" label={t('page')} onPress={openPrivacyPage} />
        <ButtonRow
          icon={<Icon name="trash-outline" size={20} tone="danger" />}
          label={t('erase.name')}
          hint={t('erase.hint')}
          onPress={() => setConfirming(true)}
        />
      </Card>
      {confirming && (
        <Confirm
          title={t('erase.title')}
          body={t('erase.body')}
          confirm={t('erase.confirm')}
          onConfirm={eraseAllData}
          onCancel={() => setConfirming(false)}
        />
      )}
    </>
  );
}
