import { framesReplySchema, type FramesReply } from '@storm-alert/domain';
import { queryOptions, useQuery } from '@tanstack/react-query';

import { request } from '../../core/api/request.ts';
import { pollDelayMs, RETRY_MS } from '../../core/radar/polling.ts';
import { serverNowMs, setClockOffset } from '../clock.ts';
import { queryClient } from '../platform/ServerData.tsx';

const listingQuery = queryOptions({
  queryKey: ['frames'],
  async queryFn(): Promise<FramesReply> {
    const listing = framesReplySchema.parse(await (await request('/frames')).json());
    setClockOffset(Date.parse(listing.serverTime) - Date.now());
    return listing;
  },
  retry: false,
});

/** Polls `/frames` in the foreground, and asks at once on resume and on reconnection. */
export function usePolledListing(): FramesReply | undefined {
  return useQuery({
    ...listingQuery,
    refetchInterval: ({ state: { data, status } }) =>
      data && status === 'success'
        ? pollDelayMs(Date.parse(data.nextExpectedAt), serverNowMs())
        : RETRY_MS,
  }).data;
}

/** Asks for `/frames` at once, as when an alert shows that there is newer radar. */
export function refreshRadar(): void {
  // One frame may bring an alert for each place, and they all share one request.
  void queryClient.refetchQueries({ queryKey: listingQuery.queryKey }, { cancelRefetch: false });
}

export function useListingStatus(): 'waiting' | 'unreachable' | 'empty' | 'listed' {
  const { data, errorUpdatedAt, dataUpdatedAt } = useQuery({ ...listingQuery, enabled: false });
  if (errorUpdatedAt > dataUpdatedAt) return 'unreachable';
  if (!data) return 'waiting';
  return data.frames.length > 0 ? 'listed' : 'empty';
}
