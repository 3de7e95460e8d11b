import { MINUTE_MS, type Alert, type DeviceBody } from '@storm-alert/domain';

/** A warning that cannot be delivered within this time would only mislead. */
export const PUSH_LIFETIME_MS = 20 * MINUTE_MS;

export interface PushPayload {
  title: string;
  body: string;
  alert: Alert;
  /** A phone replaces a notification that has the same one, rather than adding another. */
  collapseId: string;
  lifetimeSeconds: number;
  /** Whether the app has the quiet Android channel. Release 0.1 has not. */
  quietChannel: boolean;
}

/**
 * `unread`: the service never took the request up, so it was no attempt. `service`: it failed, and
 * others may too. `device`: it was turned down for a reason of its own, such as a malformed token.
 */
export type FaultKind = 'unread' | 'service' | 'device';

/** Its message never holds the token. */
export class PushFault extends Error {
  constructor(
    readonly kind: FaultKind,
    message: string,
    /** How long the service asked to be left alone. */
    readonly retryAfterMs = 0,
  ) {
    super(message);
  }
}

export type Sent = 'delivered' | 'recorded' | 'dead_token';

export interface Sender {
  name: 'apns' | 'fcm' | 'recording';
  /** Tries once, and rejects with a `PushFault`. */
  send(token: string, payload: PushPayload): Promise<Sent>;
  close?(): void;
}

export type Senders = Record<DeviceBody['platform'], Sender>;
