import { toIso, type DeviceBody } from '@storm-alert/domain';
import { getCalendars } from 'expo-localization';
import { Platform } from 'react-native';

import { createDeviceApi } from '../../core/api/deviceApi.ts';
import { createPositionReporter } from '../../core/position/reporter.ts';
import { syncStateOf, type SyncState } from '../../core/stored/outbox.ts';
import { DEVICE, type StoredState } from '../../core/stored/schema.ts';
import { createSyncer } from '../../core/sync/syncer.ts';
import { isOnline } from '../platform/connection.ts';
import { randomUUID } from '../platform/uuid';
import { credential } from './identity.ts';
import { useStored } from './stored.ts';

/** Where the system names no zone, the one that the whole coverage shares. */
const COVERAGE_TIME_ZONE = 'Europe/Rome';

export const deviceApi = createDeviceApi(credential);

const link = { store: useStored, api: deviceApi, isOnline };

const syncer = createSyncer({
  ...link,
  newId: randomUUID,
  describePhone: () => ({
    platform: Platform.OS as DeviceBody['platform'],
    timeZone: getCalendars()[0].timeZone ?? COVERAGE_TIME_ZONE,
    clientTime: toIso(Date.now()),
  }),
});

export const { sync, erase } = syncer;

export const positionReporter = createPositionReporter({
  ...link,
  sync: syncer.syncInPassing,
  now: () => Date.now(),
});

/** Stores an edit and sends it. */
export function commit(edit: (state: StoredState) => StoredState): void {
  useStored.setState(edit);
  void sync();
}

export function useDeviceSyncState(): SyncState {
  return useStored(({ outbox }) => syncStateOf(outbox, DEVICE));
}

/** Of all changes together, since a deletion or a setting has no row of its own to show it. */
export function useOverallSyncState(): SyncState {
  return useStored(({ outbox }) => {
    if (outbox.length === 0) return 'synced';
    return outbox.some(({ failed }) => failed) ? 'failed' : 'pending';
  });
}
