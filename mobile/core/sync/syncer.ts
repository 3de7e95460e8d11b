import { MINUTE_MS, placeBodySchema, type DeviceBody } from '@storm-alert/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { isUnknownDevice, type DeviceApi } from '../api/deviceApi.ts';
import { Refusal } from '../api/request.ts';
import { withPlaceId } from '../stored/edits.ts';
import { enqueue, markEdits, refuse, settle, syncStateOf } from '../stored/outbox.ts';
import { CHECK_IN, DEVICE, type Change, type StoredState } from '../stored/schema.ts';
import { differingIds } from './differences.ts';

export const RETRY_DELAYS_MS = [5_000, 30_000, 2 * MINUTE_MS] as const;

/** Unknown device, timeout and rate limit: the same request may succeed later. */
const TEMPORARY_STATUSES = [401, 408, 429];

export interface SyncContext {
  store: StoreApi<StoredState>;
  api: DeviceApi;
  isOnline: () => boolean;
  now: () => number;
  newId: () => string;
  discardCredential: () => Promise<void>;
  /** Called as each registration leaves, since the server takes the phone's clock from it. */
  describePhone: () => Pick<DeviceBody, 'platform' | 'timeZone' | 'clientTime'>;
}

const isIdTaken = (error: unknown): boolean => error instanceof Refusal && error.status === 409;

function isFinal(error: unknown): boolean {
  return (
    error instanceof Refusal && error.status < 500 && !TEMPORARY_STATUSES.includes(error.status)
  );
}

/** None of its promises rejects. */
export interface Syncer {
  /** One attempt to send all that waits, in order, failed changes included. */
  flush(): Promise<void>;
  /** The same, followed by a fresh set of retries. It resolves after the first attempt. */
  sync(): Promise<void>;
  /** Call it when the server answers anything: what waits may now get through. */
  onAnswer(): void;
  /** What stopped the last attempt, or null. */
  fault: StoreApi<unknown>;
}

export function createSyncer(context: SyncContext): Syncer {
  const { store, api, isOnline, now, newId, discardCredential, describePhone } = context;
  const fault = createStore<unknown>(() => null);
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let lastAttempt = Promise.resolve();
  let attemptWaiting = false;
  let attemptedMs = 0;

  function updateOutbox(change: (outbox: Change[]) => Change[]): void {
    store.setState(({ outbox }) => ({ outbox: change(outbox) }));
  }

  /** The server may have lost the device, or gone back to a backup. The phone's places are right. */
  async function register(): Promise<void> {
    const { settings, pushToken } = store.getState();
    await api.register({ ...settings, pushToken, ...describePhone() });
    const onServer = await api.places();
    const { places, outbox, erasing } = store.getState();
    const lost = differingIds(places, onServer).filter(
      (id) => syncStateOf(outbox, id) === 'synced',
    );
    // A server that has lost places may have lost the position too, so that is sent again.
    if (lost.length > 0 && !erasing)
      store.setState({ outbox: lost.reduce(enqueue, outbox), lastReport: null });
  }

  function send(subject: string): Promise<unknown> {
    if (subject === DEVICE || subject === CHECK_IN) return register();
    const place = store.getState().places.find(({ id }) => id === subject);
    return place ? api.putPlace(subject, placeBodySchema.parse(place)) : api.deletePlace(subject);
  }

  /** Rejects at the first request that is worth another try. */
  async function drain(): Promise<void> {
    const refused = new Set<string>();
    const newIds = new Set<string>();
    let registeredAgain = false;
    for (;;) {
      if (store.getState().erasing) {
        await api.deleteDevice();
        await discardCredential();
        store.setState({ erasing: false });
      }
      const { outbox } = store.getState();
      const change = outbox.find(({ subject }) => !refused.has(subject));
      if (!change) return;
      try {
        await send(change.subject);
        updateOutbox((all) => settle(all, change));
      } catch (error) {
        if (isIdTaken(error) && !newIds.has(change.subject)) {
          const id = newId();
          newIds.add(id);
          store.setState((state) => withPlaceId(state, change.subject, id));
        } else if (isFinal(error)) {
          refused.add(change.subject);
          updateOutbox((all) => refuse(all, change));
        } else if (isUnknownDevice(error) && !registeredAgain) {
          registeredAgain = true;
          store.setState({ lastReport: null });
          await register();
        } else {
          throw error;
        }
      }
    }
  }

  function flush(): Promise<void> {
    attemptedMs = now();
    if (attemptWaiting) return lastAttempt;
    attemptWaiting = true;
    lastAttempt = lastAttempt.then(async () => {
      attemptWaiting = false;
      const error = isOnline() ? await drain().catch((thrown: unknown) => thrown) : null;
      fault.setState(error ?? null, true);
    });
    return lastAttempt;
  }

  async function flushAndRetry(retriesUsed: number): Promise<void> {
    await flush();
    clearTimeout(retryTimer);
    if (!fault.getState() || !isOnline()) return;
    const delayMs = RETRY_DELAYS_MS[retriesUsed];
    if (delayMs === undefined) updateOutbox((outbox) => markEdits(outbox, true));
    else retryTimer = setTimeout(() => void flushAndRetry(retriesUsed + 1), delayMs);
  }

  function sync(): Promise<void> {
    clearTimeout(retryTimer);
    updateOutbox((outbox) => markEdits(outbox, false));
    return flushAndRetry(0);
  }

  function onAnswer(): void {
    // Spaced out, since loading the radar brings dozens of answers, and an attempt brings its own.
    if (Math.abs(now() - attemptedMs) >= RETRY_DELAYS_MS[0]) void flush();
  }

  return { flush, sync, onAnswer, fault };
}
