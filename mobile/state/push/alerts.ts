import type { Alert, AlertDetail } from '@storm-alert/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { isUnknownDevice } from '../../core/api/deviceApi.ts';
import { Refusal } from '../../core/api/request.ts';
import { deviceApi } from '../device/sync.ts';
import { queryClient } from '../platform/ServerData.tsx';
import { refreshRadar } from '../radar/useListing.ts';
import { hearAlert, useHeardAlerts } from './heardAlerts.ts';

const HISTORY_KEY = ['alerts'];

/** An alert means that the server has newer radar than the app may hold. */
export function rememberAlert(alert: Alert): void {
  hearAlert(alert);
  if (alert.test) return;
  refreshRadar();
  void queryClient.invalidateQueries({ queryKey: HISTORY_KEY });
}

/** The server answered that it holds no such thing, so asking again is no use. */
export const isNotKept = (error: unknown): boolean =>
  error instanceof Refusal && (isUnknownDevice(error) || [400, 404].includes(error.status));

const retry = (failures: number, error: Error): boolean => failures < 2 && !isNotKept(error);

/** Newest first, suppressed alerts included. */
export function useAlertHistory(): UseQueryResult<Alert[]> {
  return useQuery({
    queryKey: HISTORY_KEY,
    queryFn: () => deviceApi.alerts(),
    retry,
    gcTime: Infinity,
    meta: { keep: true },
  });
}

/** The best copy at hand of an alert, and the request for its place and cell. */
export function useAlert(id: string): {
  alert: Alert | undefined;
  detail: UseQueryResult<AlertDetail>;
} {
  const pushed = useHeardAlerts((alerts) => alerts.find((alert) => alert.id === id));
  const detail = useQuery({
    queryKey: ['alert', id],
    queryFn: () => deviceApi.alert(id),
    retry,
    // The server keeps no test alert.
    enabled: !pushed?.test,
  });
  const listed = useAlertHistory().data?.find((alert) => alert.id === id);
  return { alert: detail.data ?? listed ?? pushed, detail };
}
