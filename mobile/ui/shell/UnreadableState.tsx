import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { openStoredState, setAsideStoredState } from '../../state/device/stored.ts';
import { Confirm } from '../kit/Confirm.tsx';
import { Intro } from '../kit/Intro.tsx';
import { Page } from '../kit/Page.tsx';
import { PillButton } from '../kit/PillButton.tsx';
import { showToast } from '../kit/Toast.tsx';

/** Replaces the whole app, so that nothing can be written over what could not be read. */
export function UnreadableState(): ReactElement {
  const { t } = useTranslation();
  const [confirming, setConfirming] = useState(false);

  function startAgain(): void {
    setConfirming(false);
    setAsideStoredState().catch(() => showToast(t('storage.resetFailed')));
  }

  async function retry(): Promise<void> {
    if (!(await openStoredState())) showToast(t('storage.stillUnreadable'));
  }

  const footer = (
    <>
      <PillButton label={t('common.retry')} onPress={retry} />
      <PillButton kind="danger" label={t('storage.reset')} onPress={() => setConfirming(true)} />
    </>
  );
  return (
    <Page footer={footer}>
      <Intro icon="warning-outline" title={t('storage.title')} body={t('storage.body')} />
      {confirming && (
        <Confirm
          title={t('storage.confirmTitle')}
          body={t('storage.confirmBody')}
          confirm={t('storage.reset')}
          onConfirm={startAgain}
          onCancel={() => setConfirming(false)}
        />
      )}
    </Page>
  );
}
