import {
  alertSentence,
  isAlertExpired,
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
  const mode = moment === 'received' ? alert.delivery : deliveryMode;
  if (mode !== 'voice' || alert.quiet || alert.erased || hasExpired(alert, nowMs)) return null;
  return alertSentence(alert, { language, nowMs });
}
