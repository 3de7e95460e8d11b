import { MINUTE_MS, placeBodySchema, type DeviceBody } from '@storm-alert/domain';
import type { StoreApi } from 'zustand/vanilla';

import { isUnknownDevice, type DeviceApi } from '../api/deviceApi.ts';
import { Refusal } from '../api/request.ts';
import { withPlaceId } from '../stored/edits.ts';
import {
  enqueue,
  markAll,
  refuse,
  settle,
  syncStateOf,
  withDeviceFirst,
} from '../stored/outbox.ts';
import { DEVICE, type Change, type StoredState } from '../stored/schema.ts';

const RETRY_DELAYS_MS = [5_000, 30_000, 2 * MINUTE_MS];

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

/**
 * Returns the function that sends the outbox in order, failed changes included, with a fresh set of
 * retries. It resolves when that first pass is over, and never rejects.
 */
export function createSyncer(context: SyncContext): () => Promise<void> {
  const { store, api, isOnline, newId, describePhone } = context;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let lastPass = Promise.resolve();
  let freshPassWaiting = false;

  function updateOutbox(change: (outbox: Change[]) => Change[]): void {
    store.setState(({ outbox }) => ({ outbox: change(outbox) }));
  }

  /** Registering would quietly recreate a forgotten device without its places, so ask first. */
  async function requeuePlacesIfForgotten(): Promise<void> {
    const { places, outbox } = store.getState();
    if (!places.some(({ id }) => syncStateOf(outbox, id) === 'synced')) return;
    try {
      await api.alerts();
    } catch (error) {
      if (!isUnknownDevice(error)) throw error;
      updateOutbox((waiting) => places.map(({ id }) => id).reduce(enqueue, waiting));
    }
  }

  async function send(subject: string): Promise<unknown> {
    if (subject === DEVICE) {
      await requeuePlacesIfForgotten();
      const { settings, pushToken } = store.getState();
      return api.register({ ...settings, pushToken, ...describePhone() });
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
          updateOutbox(withDeviceFirst);
        } else {
          return false;
        }
      }
    }
    return true;
  }

  async function pass(retriesUsed: number): Promise<void> {
    clearTimeout(retryTimer);
    if ((await drain()) || !isOnline()) return;
    const delayMs = RETRY_DELAYS_MS[retriesUsed];
    if (delayMs === undefined) return updateOutbox((outbox) => markAll(outbox, true));
    retryTimer = setTimeout(() => (lastPass = lastPass.then(() => pass(retriesUsed + 1))), delayMs);
  }

  return function sync() {
    if (freshPassWaiting) return lastPass;
    freshPassWaiting = true;
    lastPass = lastPass.then(() => {
      freshPassWaiting = false;
      updateOutbox((outbox) => markAll(outbox, false));
      return pass(0);
    });
    return lastPass;
  };
}
