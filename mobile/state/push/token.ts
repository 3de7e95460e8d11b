import { create } from 'zustand';

import { withCheckIn } from '../../core/stored/edits.ts';
import { useStored } from '../device/stored.ts';
import { commit } from '../device/sync.ts';
import { pushChannel } from './channel';

const useTokenRefused = create<boolean>(() => false);

export function adoptToken(pushToken: string): void {
  if (pushToken === useStored.getState().pushToken) return;
  void commit((state) => withCheckIn({ ...state, pushToken }));
}

/** A failure keeps the token already held, which most likely still works. */
export async function refreshToken(): Promise<void> {
  const token = await pushChannel.register();
  useTokenRefused.setState(token === null);
  if (token !== null) adoptToken(token);
}

/** True when the server has no address for this phone, so that no alert can reach it. */
export function useLacksToken(): boolean {
  const refused = useTokenRefused();
  return useStored(({ pushToken }) => pushToken === null) && refused;
}
