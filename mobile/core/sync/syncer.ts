import { MINUTE_MS, placeBodySchema, type DeviceBody } from '@storm-alert/domain';
import type { StoreApi } from 'zustand/vanilla';

import { isUnknownDevice, type DeviceApi } from '../api/deviceApi.ts';
import { Refusal } from '../api/request.ts';
import { withDeviceQueued, withPlaceId } from '../stored/edits.ts';
import {
  enqueue,
  markAll,
  refuse,
  settle,
  syncStateOf,
  withDeviceFirst,
} from '../stored/outbox.ts';
import { DEVICE, freshState, NO_REPORT, type Change, type StoredState } from '../stored/schema.ts';
import { differingIds } from './differences.ts';

export const RETRY_DELAYS_MS = [5_000, 30_000, 2 * MINUTE_MS];

/** Unknown device, timeout and rate limit: the same request may succeed later. */
const PASSING_STATUSES = [401, 408, 429];

export interface SyncContext {
  store: StoreApi<StoredState>;
  api: DeviceApi;
  isOnline: () => boolean;
  newId: () => string;
  /** Called as each registration leaves, since the server takes the phone's clock from it. */
  describePhone: () => Pick<DeviceBody, 'platform' | 'timeZone' | 'clientTime'>;
}

const isIdTaken = (error: unknown): boolean => error instanceof Refusal && error.status === 409;

function isFinal(error: unknown): boolean {
  return error instanceof Refusal && error.status < 500 && !PASSING_STATUSES.includes(error.status);
}

export interface Syncer {
  /**
   * Sends the outbox in order, failed changes included, with a fresh set of retries. It resolves
   * when that first pass is over, and never rejects.
   */
  sync(): Promise<void>;
  /** The same, but the retries go on where they were, so that a failure still comes to show. */
  syncInPassing(): Promise<void>;
  /** Erases the device on the server, and then the state. If it rejects, the state is whole. */
  erase(): Promise<void>;
}

export function createSyncer(context: SyncContext): Syncer {
  const { store, api, isOnline, newId, describePhone } = context;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let lastPass = Promise.resolve();
  let freshPassWaiting = false;

  function updateOutbox(change: (outbox: Change[]) => Change[]): void {
    store.setState(({ outbox }) => ({ outbox: change(outbox) }));
  }

  /** The server may have lost the device, or gone back to a backup. The phone's places are right. */
  async function compareWithServer(): Promise<void> {
    const onServer = await api.places();
    const { places, outbox } = store.getState();
    const lost = differingIds(places, onServer).filter(
      (id) => syncStateOf(outbox, id) === 'synced',
    );
    if (lost.length === 0) return;
    // Its copy of the position is then no better than its places.
    store.setState({ outbox: lost.reduce(enqueue, outbox), ...NO_REPORT });
  }

  async function send(subject: string): Promise<unknown> {
    if (subject === DEVICE) {
      const { settings, pushToken } = store.getState();
      await api.register({ ...settings, pushToken, quietChannel: true, ...describePhone() });
      return compareWithServer();
    }
    const place = store.getState().places.find(({ id }) => id === subject);
    return place ? api.putPlace(subject, placeBodySchema.parse(place)) : api.deletePlace(subject);
  }

  /** Resolves to false if it stopped at a change that is worth another try. */
  async function drain(): Promise<boolean> {
    let registeredAgain = false;
    const newIds = new Set<string>();
    while (isOnline()) {
      const change = store.getState().outbox.find(({ failed }) => !failed);
      if (!change) break;
      try {
        await send(change.subject);
        updateOutbox((outbox) => settle(outbox, change));
      } catch (error) {
        if (isIdTaken(error) && !newIds.has(change.subject)) {
          const id = newId();
          newIds.add(id);
          store.setState((state) => withPlaceId(state, change.subject, id));
        } else if (isFinal(error)) {
          updateOutbox((outbox) => refuse(outbox, change));
        } else if (isUnknownDevice(error) && !registeredAgain) {
          registeredAgain = true;
          store.setState(({ outbox }) => ({ outbox: withDeviceFirst(outbox), ...NO_REPORT }));
        } else {
          return false;
        }
      }
    }
    return true;
  }

  async function pass(retriesUsed: number): Promise<void> {
    clearTimeout(retryTimer);
    retryTimer = undefined;
    if ((await drain()) || !isOnline()) return;
    const delayMs = RETRY_DELAYS_MS[retriesUsed];
    if (delayMs === undefined) return updateOutbox((outbox) => markAll(outbox, true));
    retryTimer = setTimeout(() => (lastPass = lastPass.then(() => pass(retriesUsed + 1))), delayMs);
  }

  function sync(): Promise<void> {
    if (freshPassWaiting) return lastPass;
    freshPassWaiting = true;
    lastPass = lastPass.then(() => {
      freshPassWaiting = false;
      updateOutbox((outbox) => markAll(outbox, false));
      return pass(0);
    });
    return lastPass;
  }

  function syncInPassing(): Promise<void> {
    lastPass = lastPass.then(async () => {
      if (retryTimer !== undefined) return void (await drain());
      const gaveUp = store.getState().outbox.some(({ failed }) => failed);
      updateOutbox((outbox) => markAll(outbox, false));
      return pass(gaveUp ? RETRY_DELAYS_MS.length : 0);
    });
    return lastPass;
  }

  // It takes a turn among the passes, so that none can register the device again behind it.
  function erase(): Promise<void> {
    const erasing = lastPass.then(async () => {
      await api.deleteDevice();
      store.setState(({ settings }) => freshState(settings.language));
    });
    lastPass = erasing.catch(() => {
      // The request may have arrived and its reply not, which would leave the places unwatched.
      store.setState(withDeviceQueued);
      return pass(0);
    });
    return erasing;
  }

  return { sync, syncInPassing, erase };
}
