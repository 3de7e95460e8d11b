import type { Alert } from '@storm-alert/domain';

import type { PushChannel, Unsubscribe } from './pushChannel.ts';

/** A channel with no notification service behind it: its owner delivers the alerts. */
export interface LocalChannel extends PushChannel {
  receive(alert: Alert): void;
  open(alert: Alert): void;
}

function createTopic(): {
  subscribe: (handler: (alert: Alert) => void) => Unsubscribe;
  publish: (alert: Alert) => void;
} {
  const handlers = new Set<(alert: Alert) => void>();
  return {
    subscribe(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    publish: (alert) => handlers.forEach((handler) => handler(alert)),
  };
}

export function createLocalChannel(fakeToken: string): LocalChannel {
  const received = createTopic();
  const opened = createTopic();
  return {
    register: () => Promise.resolve(fakeToken),
    onTokenChange: () => () => undefined,
    onReceive: received.subscribe,
    onOpen: opened.subscribe,
    dismissAll: () => Promise.resolve(),
    receive: received.publish,
    open: opened.publish,
  };
}
