import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';

import { eraseAllData } from '../../state/device/eraseData.ts';
import { Card } from '../kit/Card.tsx';
import { Confirm } from '../kit/Confirm.tsx';
import { Icon } from '../kit/Icon.tsx';
import { ButtonRow, LinkRow } from '../kit/Row.tsx';
import { showToast } from '../kit/Toast.tsx';
import { usePrivacyPage } from './usePrivacyPage.ts';

export function YourData(): ReactElement {
  const { t } = useTranslation('app', { keyPrefix: 'data' });
  const openPrivacyPage = usePrivacyPage();
  const [confirming, setConfirming] = useState(false);
  const erasure = useMutation({
    mutationFn: eraseAllData,
    // Offline it must fail now, and not erase by surprise at the next connection.
    networkMode: 'always',
    onSuccess: () => showToast(t('erase.done')),
    onError: () => showToast(t('erase.failed')),
  });

  function erase(): void {
    setConfirming(false);
    erasure.mutate();
  }

  return (
    <>
      <Card label={t('title')}>
        <LinkRow icon="document-text-outline" label={t('page')} onPress={openPrivacyPage} />
        <ButtonRow
          icon={<Icon name="trash-outline" size={20} tone="danger" />}
          label={t('erase.name')}
          hint={t('erase.hint')}
          disabled={erasure.isPending}
          onPress={() => setConfirming(true)}
        >
          {erasure.isPending ? <ActivityIndicator size={18} /> : undefined}
        </ButtonRow>
      </Card>
      {confirming && (
        <Confirm
          title={t('erase.title')}
          body={t('erase.body')}
          confirm={t('erase.confirm')}
          onConfirm={erase}
          onCancel={() => setConfirming(false)}
        />
      )}
    </>
  );
}
