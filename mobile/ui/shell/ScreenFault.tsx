import { router, type ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Intro } from '../kit/Intro.tsx';
import { Page } from '../kit/Page.tsx';
import { PillButton } from '../kit/PillButton.tsx';
import { useTabBarRoom } from '../kit/tabBarRoom.ts';
import { Themed } from './Themed.tsx';

function Fault({ retry, back }: ErrorBoundaryProps & { back?: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Page footRoom={useTabBarRoom()}>
      <Intro icon="warning-outline" title={t('fault.title')} body={t('fault.body')} />
      <PillButton label={t('common.retry')} onPress={() => void retry()} />
      {back && <PillButton kind="quiet" label={t('common.back')} onPress={back} />}
    </Page>
  );
}

/** Replaces one screen that has thrown. The tabs, the sync and the alerts carry on. */
export function ScreenFault(props: ErrorBoundaryProps): ReactElement {
  return <Fault {...props} back={router.canDismiss() ? router.back : undefined} />;
}

/** Replaces the whole app, when the fault is in what lies around the screens. */
export function AppFault(props: ErrorBoundaryProps): ReactElement {
  return (
    <Themed>
      <Fault {...props} />
    </Themed>
  );
}
