import { useStore } from 'zustand';

import { useListingStatus } from '../radar/useListing.ts';
import { syncFault } from './sync.ts';

/** Whether the last attempt to sync, or the last request for radar, has failed. */
export function useServerDown(): boolean {
  const syncFailed = useStore(syncFault, Boolean);
  return useListingStatus() === 'unreachable' || syncFailed;
}
