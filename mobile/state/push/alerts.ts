import type { Alert, AlertDetail } from '@storm-alert/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { Refusal } from '../../core/api/request.ts';
import { deviceApi } from '../device/sync.ts';
import { historyQuery } from './heardAlerts.ts';

/** No push tells of an alert that night mode holds back, so an open history asks this often. */
const HISTORY_POLL_MS = 10_000;

export function useAlertHistory(): UseQueryResult<readonly Alert[]> {
  return useQuery({ ...historyQuery, refetchInterval: HISTORY_POLL_MS });
}

/** Null if the server answers that it holds no such alert. */
function fetchDetail(id: string): Promise<AlertDetail | null> {
  return deviceApi.alert(id).catch((error: unknown) => {
    if (error instanceof Refusal && [400, 401, 404].includes(error.status)) return null;
    throw error;
  });
}

/** The best copy at hand of an alert, and the request for its place and cell. */
export function useAlert(id: string): {
  alert: Alert | null | undefined;
  detail: UseQueryResult<AlertDetail | null>;
} {
  const detail = useQuery({
    queryKey: ['alert', id],
    queryFn: () => fetchDetail(id),
    retry: 1,
    // It holds a spot, which must not outlast a deletion.
    gcTime: 0,
  });
  const listed = useAlertHistory().data?.find((alert) => alert.id === id);
  return { alert: listed ?? detail.data, detail };
}
