import { notificationText, type Alert } from '@storm-alert/domain';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { serverNowMs } from '../../state/clock.ts';
import { useLanguage } from '../../state/device/language.ts';
import { rememberAlert } from '../../state/push/alerts.ts';
import { announce } from '../../state/push/announce.ts';
import { pushChannel } from '../../state/push/channel';
import { showToast } from '../kit/Toast.tsx';
import { openAlert } from './SpellRows.tsx';

/** Announces each alert that arrives, and shows the one whose notification is tapped. */
export function useAlertArrivals(): void {
  const { t } = useTranslation();
  const language = useLanguage();

  function open(alert: Alert): void {
    rememberAlert(alert);
    announce(alert, 'opened');
    openAlert(alert);
  }

  const onOpen = useEffectEvent(open);
  const onReceive = useEffectEvent((alert: Alert) => {
    rememberAlert(alert);
    announce(alert, 'received');
    // A phone draws its own banner over the open app.
    if (Platform.OS !== 'web' || alert.quiet) return;
    showToast(notificationText(alert, { language, nowMs: serverNowMs() }).title, {
      label: t('alert.open'),
      onPress: () => open(alert),
    });
  });

  useEffect(() => pushChannel.onReceive((alert) => onReceive(alert)), []);
  useEffect(() => pushChannel.onOpen((alert) => onOpen(alert)), []);
}
