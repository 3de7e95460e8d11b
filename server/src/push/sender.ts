import { MINUTE_MS, type Alert, type DeviceBody } from '@storm-alert/domain';

/** A warning that cannot be delivered within this time would only mislead. */
export const PUSH_LIFETIME_MS = 20 * MINUTE_MS;
export const PUSH_TIMEOUT_MS = 10_000;

export interface PushPayload {
  title: string;
  body: string;
  alert: Alert;
  /** Equal for one target and cell, so that a phone replaces a notification rather than adding one. */
  collapseId: string;
  lifetimeSeconds: number;
}

export interface Sender {
  name: 'apns' | 'fcm' | 'recording';
  /** Tries once. Rejects with the service's reason, which never holds the token. */
  send(token: string, payload: PushPayload): Promise<'delivered' | 'recorded' | 'dead_token'>;
  close?(): Promise<void>;
}

export type Senders = Record<DeviceBody['platform'], Sender>;
