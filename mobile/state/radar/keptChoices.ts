import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useState } from 'react';
import { z } from 'zod';
import { shallow } from 'zustand/shallow';

import { choose, useMapChoices, type MapChoices } from './mapChoices.ts';

const KEY = 'storm-alert.map';

// The radar's switch is left out: a Map that opened without radar would pass for a clear sky.
const keptSchema = z.object({
  temperaturesOn: z.boolean(),
});

function keptOf({ temperaturesOn }: MapChoices): z.infer<typeof keptSchema> {
  return { temperaturesOn };
}

async function restore(): Promise<void> {
  const text = await AsyncStorage.getItem(KEY);
  if (text !== null) choose(keptSchema.parse(JSON.parse(text)));
}

function keep(choices: MapChoices, before: MapChoices): void {
  if (shallow(keptOf(choices), keptOf(before))) return;
  AsyncStorage.setItem(KEY, JSON.stringify(keptOf(choices))).catch(console.warn);
}

/** Carries the Map's choices across launches. False until the last launch's have been read. */
export function useKeptChoices(): boolean {
  const [restored, setRestored] = useState(false);
  useEffect(() => {
    void restore()
      .catch(console.warn)
      .then(() => setRestored(true));
    return useMapChoices.subscribe(keep);
  }, []);
  return restored;
}

/** Release 0.2 also kept the view, which tells where someone lives, so the whole entry goes. */
export function forgetMapChoices(): void {
  useMapChoices.setState(useMapChoices.getInitialState());
  AsyncStorage.removeItem(KEY).catch(console.warn);
}
