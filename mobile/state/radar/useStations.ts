import {
  MINUTE_MS,
  SLOT_MS,
  slotOf,
  stationsReplySchema,
  type StationTemp,
} from '@storm-alert/domain';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { request } from '../../core/api/request.ts';
import { useTimeline } from './timelineStore.ts';

/** The server applies this too, but a phone may go on showing a reply while it is offline. */
const READING_LIFETIME_MS = 90 * MINUTE_MS;

export function useStations(wanted: boolean): StationTemp[] {
  const { data } = useQuery({
    queryKey: ['stations'],
    queryFn: async () =>
      stationsReplySchema.parse(await (await request('/stations')).json()).stations,
    enabled: wanted,
    staleTime: SLOT_MS,
    refetchInterval: SLOT_MS,
  });
  const oldestMs = useTimeline(({ nowMs }) => slotOf(nowMs) - READING_LIFETIME_MS);
  return useMemo(
    () =>
      wanted && data ? data.filter(({ observedAt }) => Date.parse(observedAt) >= oldestMs) : [],
    [wanted, data, oldestMs],
  );
}
