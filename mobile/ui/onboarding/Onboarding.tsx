import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';

import { changeSettings, finishOnboarding } from '../../state/device/settings.ts';
import { canHibernate, openSystemSettings } from '../../state/platform/systemSettings.ts';
import { enableCurrentPosition } from '../../state/position/currentPosition.ts';
import { askAlways } from '../../state/position/locationAccess.ts';
import { askForNotifications } from '../../state/push/access.ts';
import { TOUCH_SIZE } from '../../theme/index.ts';
import { AppText } from '../kit/AppText.tsx';
import type { IconName } from '../kit/Icon.tsx';
import { IconButton } from '../kit/IconButton.tsx';
import { Intro } from '../kit/Intro.tsx';
import { Page } from '../kit/Page.tsx';
import { PillButton } from '../kit/PillButton.tsx';
import { LanguageChoice } from '../settings/LanguageChoice.tsx';
import { openPrivacyPage } from '../settings/privacyPage.ts';
import { ErasureNotice } from '../shell/Warnings.tsx';

type Stage = 'language' | 'notifications' | 'hibernation' | 'whileUsing' | 'always';
type Next = Stage | 'done';

interface StageRules {
  step: number;
  icon: IconName;
  previous?: Stage;
  /** Where declining leads. */
  next: Next;
  /** Raises the system's prompt, and may choose another next stage. */
  ask?: () => Promise<Next | undefined>;
}

const STEPS = 3;
const LOCATION_STEP = 3;
/** A second tap this soon was meant for the step that has just gone. */
const DOUBLE_TAP_MS = 500;

const STAGES: Record<Stage, StageRules> = {
  language: { step: 1, icon: 'thunderstorm-outline', next: 'notifications' },
  notifications: {
    step: 2,
    icon: 'notifications-outline',
    previous: 'language',
    next: 'whileUsing',
    ask: () => askForNotifications().then(() => (canHibernate() ? 'hibernation' : undefined)),
  },
  hibernation: {
    step: 2,
    icon: 'bed-outline',
    previous: 'notifications',
    next: 'whileUsing',
    ask: async () => void openSystemSettings?.(),
  },
  whileUsing: {
    step: LOCATION_STEP,
    icon: 'navigate-outline',
    previous: 'notifications',
    next: 'done',
    ask: async () => ((await enableCurrentPosition()) ? 'always' : undefined),
  },
  always: {
    step: LOCATION_STEP,
    icon: 'walk-outline',
    previous: 'whileUsing',
    next: 'done',
    ask: () => askAlways().then(() => undefined),
  },
};

export function Onboarding(): ReactElement {
  const { t } = useTranslation();
  const [stage, setStage] = useState<Stage>('language');
  const justTapped = useRef(false);
  const { step, icon, previous, next, ask } = STAGES[stage];
  // Apple allows one button on a page that leads to its location prompt, where one can decline.
  const oneButton = Platform.OS === 'ios' && step === LOCATION_STEP;

  const inBrowser = Platform.OS === 'web' && stage === 'notifications';

  function onSingleTap(act: () => unknown): void {
    if (justTapped.current) return;
    justTapped.current = true;
    setTimeout(() => (justTapped.current = false), DOUBLE_TAP_MS);
    act();
  }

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

  function decline(): void {
    // The user may have agreed, and come back to say no.
    if (stage === 'whileUsing') changeSettings({ currentPosEnabled: false });
    moveTo(next);
  }

  const goBack = (): void => previous && moveTo(previous);
  const onSystemBack = useEffectEvent(() => (goBack(), previous !== undefined));
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => onSystemBack());
    return () => subscription.remove();
  }, []);

  const header = (
    <>
      <View style={styles.corner}>
        {previous && !oneButton && (
          <IconButton raised icon="chevron-back" label={t('common.back')} onPress={goBack} />
        )}
      </View>
      <AppText kind="group" style={styles.step}>
        {t('onboarding.step', { step, steps: STEPS })}
      </AppText>
      <View style={styles.corner} />
    </>
  );
  const footer = (
    <>
      {ask && !oneButton && (
        <PillButton
          kind="quiet"
          label={t('onboarding.skip')}
          onPress={() => onSingleTap(decline)}
        />
      )}
      <PillButton
        testID="onboarding-next"
        label={t(stage === 'hibernation' ? 'common.openSettings' : 'onboarding.next')}
        onPress={() => onSingleTap(accept)}
      />
    </>
  );
  return (
    <Page header={header} footer={footer}>
      <ErasureNotice />
      <Intro
        icon={icon}
        title={t(`onboarding.${stage}.title`)}
        body={t(inBrowser ? 'onboarding.notifications.inBrowser' : `onboarding.${stage}.body`)}
      >
        {step === LOCATION_STEP && !oneButton && (
          <PillButton
            kind="quiet"
            icon="open-outline"
            label={t('data.page')}
            onPress={openPrivacyPage}
          />
        )}
      </Intro>
      {stage === 'language' && <LanguageChoice />}
    </Page>
  );
}

const styles = StyleSheet.create({
  corner: { width: TOUCH_SIZE },
  step: { flex: 1, textAlign: 'center' },
});
