import type { Alert } from '@storm-alert/domain';
import { queryOptions, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { erasedIfGone, withAlert } from '../../core/outlook/history.ts';
import { DEVICE } from '../../core/stored/schema.ts';
import { useStored } from '../device/stored.ts';
import { deviceApi, useSyncState } from '../device/sync.ts';
import { queryClient } from '../platform/ServerData.tsx';

const NONE: readonly Alert[] = [];

/** The server may not yet have heard of what the user has deleted. */
function withoutDeleted(alerts: readonly Alert[]): readonly Alert[] {
  const state = useStored.getState();
  return state.onboarded && !state.erasing ? alerts.map((each) => erasedIfGone(each, state)) : NONE;
}

/** The server's list and the pushes that have come since, newest first. It is kept on the phone. */
export const historyQuery = queryOptions({
  queryKey: ['alerts'],
  queryFn: async () => withoutDeleted(await deviceApi.alerts()),
  retry: 1,
  gcTime: Infinity,
  meta: { keep: true },
});
const { queryKey } = historyQuery;

export function useHeardAlerts(): readonly Alert[] {
  return useQuery({ ...historyQuery, enabled: false }).data ?? NONE;
}

export function hearAlert(alert: Alert): void {
  queryClient.setQueryData(queryKey, (history = NONE) => withoutDeleted(withAlert(history, alert)));
  // A push carries only the most urgent alert of its frame.
  void queryClient.invalidateQueries({ queryKey });
}

function eraseDeleted(): void {
  queryClient.setQueryData(queryKey, (history) => history && withoutDeleted(history));
}

/** Fetches the history at launch, on resume and on reconnection, and erases what the user deletes. */
export function useKeptHistory(): void {
  const registered = useSyncState(DEVICE) === 'synced';
  useQuery({ ...historyQuery, enabled: registered, notifyOnChangeProps: [] });
  useEffect(() => {
    eraseDeleted();
    return useStored.subscribe(eraseDeleted);
  }, []);
}
