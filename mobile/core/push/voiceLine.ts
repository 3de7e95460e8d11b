import {
  alertSentence,
  isAlertExpired,
  notificationText,
  type Alert,
  type DeviceSettings,
} from '@storm-alert/domain';

export function hasExpired(alert: Alert, nowMs: number): boolean {
  return alert.state === 'expired' || isAlertExpired(Date.parse(alert.issuedAt), nowMs);
}

/** What the app says aloud when an alert is received or opened, if anything. */
export function voiceLine(
  alert: Alert,
  moment: 'received' | 'opened',
  { language, deliveryMode }: DeviceSettings,
  nowMs: number,
): string | null {
  if (hasExpired(alert, nowMs)) return null;
  if (moment === 'received') {
    return alert.delivery === 'voice' ? alertSentence(alert, language) : null;
  }
  // Opened later, "in about 30 minutes" alone would promise time that has gone.
  return deliveryMode === 'voice' ? notificationText(alert, { language, nowMs }).body : null;
}
