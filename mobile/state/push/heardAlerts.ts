import type { Alert } from '@storm-alert/domain';
import { create } from 'zustand';

const KEPT = 200;

/** The alerts that have reached the running app, oldest first. Offline they are all there is to show. */
export const useHeardAlerts = create<readonly Alert[]>(() => []);

export function hearAlert(alert: Alert): void {
  useHeardAlerts.setState(
    (heard) => [...heard.filter(({ id }) => id !== alert.id), alert].slice(-KEPT),
    true,
  );
}
