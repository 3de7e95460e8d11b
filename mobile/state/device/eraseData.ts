import AsyncStorage from '@react-native-async-storage/async-storage';

import { queryClient } from '../platform/ServerData.tsx';
import { followInBackground } from '../position/positionTask';
import { pushChannel } from '../push/channel';
import { useHeardAlerts } from '../push/heardAlerts.ts';
import { forgetMapChoices } from '../radar/keptChoices.ts';
import { discardCredential } from './identity.ts';
import { STATE_KEY } from './stored.ts';
import { erase } from './sync.ts';
import { setWaitingDraft } from './waitingDraft.ts';

/** The state has been written over by now. The radar's listing says nothing of the user. */
const KEPT_KEYS = [STATE_KEY, 'storm-alert.radar'];

async function removeCopies(): Promise<void> {
  queryClient.removeQueries({ predicate: ({ queryKey }) => /^alert/.test(String(queryKey[0])) });
  useHeardAlerts.setState(useHeardAlerts.getInitialState(), true);
  forgetMapChoices();
  setWaitingDraft(null);
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(
    keys.filter((key) => key.startsWith('storm-alert.') && !KEPT_KEYS.includes(key)),
  );
}

/** Rejects, with nothing changed on the phone, unless the server confirms that it has erased. */
export async function eraseAllData(): Promise<void> {
  await erase();
  const chores = [
    followInBackground(false),
    pushChannel.dismissAll(),
    discardCredential(),
    removeCopies(),
  ];
  await Promise.all(chores.map((chore) => chore.catch(console.warn)));
}
