import type { Alert } from '@storm-alert/domain';

import type { PushChannel } from './pushChannel.ts';

/** A channel with no notification service behind it: its owner delivers the alerts. */
export interface LocalChannel extends PushChannel {
  receive(alert: Alert): void;
  open(alert: Alert): void;
}

type Handler = (alert: Alert) => void;

export function createLocalChannel(fakeToken: string): LocalChannel {
  const [receivers, openers] = [new Set<Handler>(), new Set<Handler>()];
  const subscribeTo = (handlers: Set<Handler>) => (handler: Handler) => {
    handlers.add(handler);
    return (): void => void handlers.delete(handler);
  };
  return {
    register: () => Promise.resolve(fakeToken),
    onTokenChange: () => () => undefined,
    onReceive: subscribeTo(receivers),
    onOpen: subscribeTo(openers),
    shown: () => Promise.resolve([]),
    dismissAll: () => Promise.resolve(),
    receive: (alert) => receivers.forEach((handler) => handler(alert)),
    open: (alert) => openers.forEach((handler) => handler(alert)),
  };
}
