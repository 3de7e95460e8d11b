import AsyncStorage from '@react-native-async-storage/async-storage';

import { withAllErased } from '../../core/stored/edits.ts';
import { followInBackground } from '../position/positionTask';
import { pushChannel } from '../push/channel';
import { forgetMapChoices } from '../radar/keptChoices.ts';
import { RADAR_KEY } from '../radar/keptRun.ts';
import { CREDENTIAL_KEY } from './identity.ts';
import { STATE_KEY } from './stored.ts';
import { commit } from './sync.ts';
import { setWaitingDraft } from './waitingDraft.ts';

/**
 * The state is written over, and the radar's listing says nothing of the user. A browser keeps the
 * credential here too: without it the server could not tell which device to erase.
 */
const KEPT_KEYS = [STATE_KEY, RADAR_KEY, CREDENTIAL_KEY];

async function removeCopies(): Promise<void> {
  forgetMapChoices();
  setWaitingDraft(null);
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(
    keys.filter((key) => key.startsWith('storm-alert.') && !KEPT_KEYS.includes(key)),
  );
}

/** Clears the phone at once. The server is asked until it confirms, also after a restart. */
export function eraseAllData(): void {
  void commit(withAllErased);
  for (const chore of [followInBackground(false), pushChannel.dismissAll(), removeCopies()])
    chore.catch(console.warn);
}
