import { pushText, type Alert } from '@storm-alert/domain';

import { isUnknownDevice } from '../../core/api/deviceApi.ts';
import { createLocalChannel } from '../../core/push/localChannel.ts';
import type { PushChannel } from '../../core/push/pushChannel.ts';
import { withDeviceQueued } from '../../core/stored/edits.ts';
import { syncStateOf } from '../../core/stored/outbox.ts';
import { DEVICE } from '../../core/stored/schema.ts';
import { serverNowMs } from '../clock.ts';
import { useStored } from '../device/stored.ts';
import { commit, deviceApi } from '../device/sync.ts';
import { isOnline } from '../platform/connection.ts';
import { randomUUID } from '../platform/uuid';

const WATCH_EVERY_MS = 3000;
const ANNOUNCED_KEY = 'storm-alert.announced';

const local = createLocalChannel(`browser-${randomUUID()}`);

function notify(alert: Alert): void {
  if (globalThis.Notification?.permission !== 'granted') return;
  const { title, body } = pushText([alert], {
    language: useStored.getState().settings.language,
    nowMs: serverNowMs(),
  });
  const silent = alert.quiet || alert.delivery === 'silent' || alert.delivery === 'vibrate';
  // A target's quiet alerts replace each other, and never the one that sounded.
  const tag = alert.quiet ? `quiet-${alert.placeId ?? 'position'}` : alert.id;
  new Notification(title, { body, silent, tag }).onclick = () => local.open(alert);
}

async function announceNewAlerts(): Promise<void> {
  if (!isOnline() || syncStateOf(useStored.getState().outbox, DEVICE) !== 'synced') return;
  const sent = (await deviceApi.alerts()).filter(
    ({ state, outcome }) => state === 'sent' && outcome !== 'withdrawn' && outcome !== 'too_late',
  );
  const announced = localStorage.getItem(ANNOUNCED_KEY)?.split(' ') ?? [];
  localStorage.setItem(ANNOUNCED_KEY, sent.map(({ id }) => id).join(' '));
  const unheard = sent.filter(({ id }) => !announced.includes(id)).reverse();
  // Each replaces the one before on screen, so the one that the server made audible comes last.
  unheard.sort((a, b) => Number(a.delivery !== 'silent') - Number(b.delivery !== 'silent'));
  unheard.forEach(local.receive);
  unheard.forEach(notify);
}

function watch(): void {
  announceNewAlerts().catch((error: unknown) => {
    if (isUnknownDevice(error)) commit(withDeviceQueued);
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
