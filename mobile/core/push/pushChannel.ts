import type { Alert } from '@storm-alert/domain';

export type Unsubscribe = () => void;

/** How alerts reach this device. */
export interface PushChannel {
  /** The address that the server sends to, or null if the system gives none just now. */
  register(): Promise<string | null>;
  onTokenChange(handler: (token: string) => void): Unsubscribe;
  onReceive(handler: (alert: Alert) => void): Unsubscribe;
  /** Also called for the tap that started the app, once. */
  onOpen(handler: (alert: Alert) => void): Unsubscribe;
  /** The alerts whose notifications the system still shows. */
  shown(): Promise<Alert[]>;
  dismissAll(): Promise<void>;
}
