import type { Alert, Reader } from '@storm-alert/domain';
import * as Haptics from 'expo-haptics';
import * as Speech from 'expo-speech';

import { LOCALE_TAG } from '../../core/i18n/locales.ts';
import { voiceLine } from '../../core/push/voiceLine.ts';
import { serverNowMs } from '../clock.ts';
import { useStored } from '../device/stored.ts';
import { isInForeground } from '../platform/foreground.ts';

export function readerNow(): Reader {
  return { language: useStored.getState().settings.language, nowMs: serverNowMs() };
}

/** What the open app adds to the system's own banner, sound and vibration. */
export function announce(alert: Alert, moment: 'received' | 'opened'): void {
  if (moment === 'received' && !isInForeground()) return;
  const { settings } = useStored.getState();
  const line = voiceLine(alert, moment, settings, serverNowMs());
  if (line !== null) Speech.speak(line, { language: LOCALE_TAG[settings.language] });
  if (moment === 'received' && alert.delivery === 'vibrate' && !alert.quiet) {
    void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning);
  }
}
