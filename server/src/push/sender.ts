import { MINUTE_MS, type Alert, type DeviceBody } from '@storm-alert/domain';

/** A warning that cannot be delivered within this time would only mislead. */
export const PUSH_LIFETIME_MS = 20 * MINUTE_MS;

export interface PushPayload {
  title: string;
  body: string;
  /** The leading alert, which a tap opens. */
  alert: Alert;
  /** A phone replaces a notification that has the same one, rather than adding another. */
  collapseId: string;
  lifetimeSeconds: number;
}

export interface PushFault {
  /**
   * `unread`: the service never took the request up, so it was no attempt. `service`: it failed, and
   * others may too. `device`: it was turned down for a reason that concerns this phone alone.
   */
  kind: 'unread' | 'service' | 'device';
  /** Never holds the token. */
  message: string;
  /** How long the service asked to be left alone. */
  retryAfterMs?: number;
}

export type PushResult = 'delivered' | 'recorded' | 'dead_token' | PushFault;

export interface Sender {
  /** Tries once. */
  send(token: string, payload: PushPayload): Promise<PushResult>;
}

export type Platform = DeviceBody['platform'];
