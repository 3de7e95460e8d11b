import { pushText, type Alert } from '@storm-alert/domain';

import { isUnknownDevice } from '../../core/api/deviceApi.ts';
import { createLocalChannel } from '../../core/push/localChannel.ts';
import type { PushChannel } from '../../core/push/pushChannel.ts';
import { withCheckIn } from '../../core/stored/edits.ts';
import { useStored } from '../device/stored.ts';
import { commit, deviceApi } from '../device/sync.ts';
import { isOnline } from '../platform/connection.ts';
import { randomUUID } from '../platform/uuid';
import { readerNow } from './announce.ts';

const WATCH_EVERY_MS = 3000;
const ANNOUNCED_KEY = 'storm-alert.announced';

const local = createLocalChannel(`browser-${randomUUID()}`);

/** One notification for a frame's alerts, as a push would be. The first of them gives its title. */
function notify(alerts: Alert[]): void {
  const first = alerts[0]!;
  local.receive(first);
  if (globalThis.Notification?.permission !== 'granted') return;
  const { title, body } = pushText(alerts, readerNow());
  const silent = first.quiet || first.delivery === 'silent' || first.delivery === 'vibrate';
  // Quiet notifications replace each other, and never one that sounded.
  const tag = first.quiet ? 'quiet' : first.id;
  new Notification(title, { body, silent, tag }).onclick = () => local.open(first);
}

async function announceNewAlerts(): Promise<void> {
  if (!isOnline() || useStored.getState().erasing) return;
  const sent = (await deviceApi.alerts()).filter(
    ({ state, outcome }) => state === 'sent' && outcome !== 'withdrawn' && outcome !== 'too_late',
  );
  const announced = localStorage.getItem(ANNOUNCED_KEY)?.split(' ') ?? [];
  localStorage.setItem(ANNOUNCED_KEY, sent.map(({ id }) => id).join(' '));
  const unheard = sent.filter(({ id }) => !announced.includes(id));
  for (const frame of new Set(unheard.map(({ frameTime }) => frameTime).reverse()))
    notify(unheard.filter(({ frameTime }) => frameTime === frame));
}

function watch(): void {
  announceNewAlerts().catch((error: unknown) => {
    if (isUnknownDevice(error)) void commit(withCheckIn);
    else console.warn('New alerts could not be announced', error);
  });
}

/** Nothing pushes to a browser, so while the page is open it watches the device's alerts. */
export const pushChannel: PushChannel = {
  ...local,
  register: async () => useStored.getState().pushToken ?? local.register(),
  onReceive(handler) {
    const unsubscribe = local.onReceive(handler);
    const timer = setInterval(watch, WATCH_EVERY_MS);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  },
};
