import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { changeSettings, finishOnboarding } from '../../state/device/settings.ts';
import {
  askAlways,
  askWhileUsing,
  canBecomeAlways,
  isAllowed,
} from '../../state/position/locationAccess.ts';
import { askForNotifications } from '../../state/push/access.ts';
import { AppText } from '../kit/AppText.tsx';
import type { IconName } from '../kit/Icon.tsx';
import { Intro } from '../kit/Intro.tsx';
import { Page } from '../kit/Page.tsx';
import { PillButton } from '../kit/PillButton.tsx';
import { LanguageChoice } from '../settings/LanguageChoice.tsx';

type Stage = 'language' | 'notifications' | 'whileUsing' | 'always';
type Next = Stage | 'done';

interface StageRules {
  step: number;
  icon: IconName;
  /** Where declining leads. */
  next: Next;
  /** Raises the system's prompt, and may choose another next stage. */
  ask?: () => Promise<Next | undefined>;
}

const STEPS = 3;

const STAGES: Record<Stage, StageRules> = {
  language: { step: 1, icon: 'thunderstorm-outline', next: 'notifications' },
  notifications: {
    step: 2,
    icon: 'notifications-outline',
    next: 'whileUsing',
    ask: () => askForNotifications().then(() => undefined),
  },
  whileUsing: {
    step: 3,
    icon: 'navigate-outline',
    next: 'done',
    async ask() {
      const access = await askWhileUsing();
      changeSettings({ currentPosEnabled: isAllowed(access) });
      return canBecomeAlways(access) ? 'always' : undefined;
    },
  },
  always: {
    step: 3,
    icon: 'walk-outline',
    next: 'done',
    ask: () => askAlways().then(() => undefined),
  },
};

export function Onboarding(): ReactElement {
  const { t } = useTranslation('app', { keyPrefix: 'onboarding' });
  const [stage, setStage] = useState<Stage>('language');
  const { step, icon, next, ask } = STAGES[stage];

  function moveTo(target: Next): void {
    if (target === 'done') finishOnboarding();
    // A prompt answered late must not undo a step taken meanwhile.
    else setStage((current) => (current === stage ? target : current));
  }

  async function accept(): Promise<void> {
    // A prompt that fails counts as declined: Places offers it again.
    const answer = ask?.().catch(() => undefined);
    // A browser's prompt stays beside the page and may never be answered.
    moveTo(Platform.OS === 'web' ? next : ((await answer) ?? next));
  }

  const header = (
    <AppText kind="group" style={styles.step}>
      {t('step', { step, steps: STEPS })}
    </AppText>
  );
  const footer = (
    <>
      {ask && <PillButton kind="quiet" label={t('skip')} onPress={() => moveTo(next)} />}
      <PillButton testID="onboarding-next" label={t('next')} onPress={accept} />
    </>
  );
  return (
    <Page header={header} footer={footer}>
      <Intro icon={icon} title={t(`${stage}.title`)} body={t(`${stage}.body`)} />
      {stage === 'language' && <LanguageChoice />}
    </Page>
  );
}

const styles = StyleSheet.create({ step: { flex: 1, textAlign: 'center' } });
