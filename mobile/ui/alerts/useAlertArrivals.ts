import { pushText, type Alert } from '@storm-alert/domain';
import { useEffect } from 'react';
import { Platform } from 'react-native';

import { i18n } from '../../state/device/language.ts';
import { useInForeground } from '../../state/platform/foreground.ts';
import { announce, readerNow } from '../../state/push/announce.ts';
import { pushChannel } from '../../state/push/channel';
import { hearAlert } from '../../state/push/heardAlerts.ts';
import { refreshRadar } from '../../state/radar/useListing.ts';
import { showToast } from '../kit/Toast.tsx';
import { openAlert } from './GroupRows.tsx';

function remember(alert: Alert): void {
  if (alert.test) return;
  hearAlert(alert);
  // An alert means that the server has newer radar than the app may hold.
  refreshRadar();
}

function firstLineOf(alert: Alert): string {
  const { title, body } = pushText([alert], readerNow());
  return `${title} · ${body.split('\n')[0]}`;
}

function open(alert: Alert): void {
  remember(alert);
  announce(alert, 'opened');
  if (alert.test) showToast(firstLineOf(alert));
  else openAlert(alert);
}

function receive(alert: Alert): void {
  remember(alert);
  announce(alert, 'received');
  // A phone draws its own banner over the open app.
  if (Platform.OS === 'web' && !alert.quiet)
    showToast(firstLineOf(alert), { label: i18n.t('alert.open'), onPress: () => open(alert) });
}

/** Announces each alert that arrives, and shows the one whose notification is tapped. */
export function useAlertArrivals(): void {
  const inForeground = useInForeground();
  useEffect(() => pushChannel.onReceive(receive), []);
  useEffect(() => pushChannel.onOpen(open), []);
  useEffect(() => {
    // The app is not told of a push that comes while it is closed.
    if (inForeground) pushChannel.shown().then((alerts) => alerts.forEach(remember), console.warn);
  }, [inForeground]);
}
