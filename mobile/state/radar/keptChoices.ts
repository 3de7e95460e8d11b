import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useState } from 'react';
import { z } from 'zod';

import { choose, useMapChoices } from './mapChoices.ts';

const KEY = 'storm-alert.map';

// The radar's switch is left out: a Map that opened without radar would pass for a clear sky.
const keptSchema = z.object({ temperaturesOn: z.boolean() });

function keep(): Promise<void> {
  return AsyncStorage.setItem(KEY, JSON.stringify(keptSchema.parse(useMapChoices.getState())));
}

async function restore(): Promise<void> {
  const text = await AsyncStorage.getItem(KEY);
  if (text === null) return;
  choose(keptSchema.parse(JSON.parse(text)));
  // This drops the view that release 0.2 kept, which tells where someone lives.
  await keep();
}

/** Carries the Map's choices across launches. False until the last launch's have been read. */
export function useKeptChoices(): boolean {
  const [restored, setRestored] = useState(false);
  useEffect(() => {
    void restore()
      .catch(console.warn)
      .then(() => setRestored(true));
    return useMapChoices.subscribe(({ temperaturesOn }, before) => {
      if (temperaturesOn !== before.temperaturesOn) keep().catch(console.warn);
    });
  }, []);
  return restored;
}

export function forgetMapChoices(): void {
  useMapChoices.setState(useMapChoices.getInitialState());
}
