import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { openStoredState, setAsideStoredState } from '../state/stored.ts';
import { Confirm } from './Confirm.tsx';
import { Intro } from './Intro.tsx';
import { Page } from './Page.tsx';
import { Pill } from './Pill.tsx';
import { showToast } from './Toast.tsx';

/** Stands in for the whole app, so that nothing can be written over what could not be read. */
export function UnreadableState(): ReactElement {
  const { t } = useTranslation();
  const [confirming, setConfirming] = useState(false);

  function startAgain(): void {
    setConfirming(false);
    setAsideStoredState().catch(() => showToast(t('storage.resetFailed')));
  }

  const footer = (
    <>
      <Pill label={t('common.retry')} onPress={openStoredState} />
      <Pill kind="danger" label={t('storage.reset')} onPress={() => setConfirming(true)} />
    </>
  );
  return (
    <Page footer={footer}>
      <Intro glyph="warning-outline" title={t('storage.title')} body={t('storage.body')} />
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
