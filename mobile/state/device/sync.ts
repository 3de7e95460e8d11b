import { toIso, type DeviceBody } from '@storm-alert/domain';
import { getCalendars } from 'expo-localization';
import { Platform } from 'react-native';

import { createDeviceApi } from '../../core/api/deviceApi.ts';
import { onServerAnswer } from '../../core/api/request.ts';
import { createPositionReporter } from '../../core/position/reporter.ts';
import { overallSyncState, syncStateOf, type SyncState } from '../../core/stored/outbox.ts';
import type { StoredState } from '../../core/stored/schema.ts';
import { createSyncer } from '../../core/sync/syncer.ts';
import { isOnline } from '../platform/connection.ts';
import { randomUUID } from '../platform/uuid';
import { credential, discardCredential } from './identity.ts';
import { useStored } from './stored.ts';

/** Where the system names no zone, the one that the whole coverage shares. */
const COVERAGE_TIME_ZONE = 'Europe/Rome';

export const deviceApi = createDeviceApi(credential);

const link = { store: useStored, api: deviceApi, isOnline, now: (): number => Date.now() };

const syncer = createSyncer({
  ...link,
  newId: randomUUID,
  discardCredential,
  describePhone: () => ({
    platform: Platform.OS as DeviceBody['platform'],
    timeZone: getCalendars()[0].timeZone ?? COVERAGE_TIME_ZONE,
    clientTime: toIso(Date.now()),
  }),
});

export const { sync, fault: syncFault } = syncer;
onServerAnswer(syncer.onAnswer);

export const positionReporter = createPositionReporter({ ...link, flush: syncer.flush });

/** Stores an edit and sends it. */
export function commit(edit: (state: StoredState) => StoredState): Promise<void> {
  useStored.setState(edit);
  return sync();
}

/** Of one place or of the settings or, with no subject, of everything. */
export function useSyncState(subject?: string): SyncState {
  return useStored(({ outbox }) =>
    subject ? syncStateOf(outbox, subject) : overallSyncState(outbox),
  );
}
