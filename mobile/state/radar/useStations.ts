import {
  isReadingCurrent,
  SLOT_MS,
  slotOf,
  stationsReplySchema,
  type StationTemp,
} from '@storm-alert/domain';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { request } from '../../core/api/request.ts';
import { useTimeline } from './timelineStore.ts';

export function useStations(wanted: boolean): StationTemp[] {
  const { data } = useQuery({
    queryKey: ['stations'],
    queryFn: async () =>
      stationsReplySchema.parse(await (await request('/stations')).json()).stations,
    enabled: wanted,
    staleTime: SLOT_MS,
    refetchInterval: SLOT_MS,
  });
  // A phone may go on showing one reply for as long as it is offline.
  const slotMs = useTimeline(({ nowMs }) => slotOf(nowMs));
  return useMemo(
    () =>
      wanted && data
        ? data.filter(({ observedAt }) => isReadingCurrent(Date.parse(observedAt), slotMs))
        : [],
    [wanted, data, slotMs],
  );
}
