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
import { RETRY_MS } from '../../core/radar/polling.ts';
import { STATIONS_ZOOM } from '../../core/scene/weather/stations.ts';
import { useMapChoices } from './mapChoices.ts';
import { useTimeline } from './timelineStore.ts';

interface Stations {
  stations: StationTemp[];
  /** Null while they are switched off, zoomed out of or on their way. */
  state: 'shown' | 'failed' | 'none' | null;
}

const UNWANTED: Stations = { stations: [], state: null };

/** The current readings, once the Map is zoomed in far enough to show them. */
export function useStations(): Stations {
  const wanted = useMapChoices(
    ({ temperaturesOn, view }) => temperaturesOn && !!view && view.zoom >= STATIONS_ZOOM,
  );
  const { data, errorUpdatedAt, dataUpdatedAt, isPaused } = useQuery({
    queryKey: ['stations'],
    queryFn: async () =>
      stationsReplySchema.parse(await (await request('/stations')).json()).stations,
    enabled: wanted,
    retry: false,
    staleTime: SLOT_MS,
    refetchInterval: ({ state }) => (state.status === 'error' ? RETRY_MS : SLOT_MS),
  });
  const failed = isPaused || errorUpdatedAt > dataUpdatedAt;
  // A phone may go on showing one reply for as long as it is offline.
  const slotMs = useTimeline(({ nowMs }) => slotOf(nowMs));
  return useMemo(() => {
    if (!wanted || !(data || failed)) return UNWANTED;
    const stations =
      data?.filter(({ observedAt }) => isReadingCurrent(Date.parse(observedAt), slotMs)) ?? [];
    return { stations, state: stations.length > 0 ? 'shown' : failed ? 'failed' : 'none' };
  }, [wanted, data, failed, slotMs]);
}
