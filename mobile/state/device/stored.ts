import AsyncStorage from '@react-native-async-storage/async-storage';
import { DEFAULT_SETTINGS, LANGUAGES } from '@storm-alert/domain';
import { getLocales } from 'expo-localization';
import { Platform } from 'react-native';
import { create } from 'zustand';

import { freshState, parseStoredState, type StoredState } from '../../core/stored/schema.ts';
import { discardCredential } from './identity.ts';

export const STATE_KEY = 'storm-alert.state';

function initialState(): StoredState {
  const { languageCode } = getLocales()[0];
  return freshState(LANGUAGES.find((code) => code === languageCode) ?? DEFAULT_SETTINGS.language);
}

/** Everything that the user has set, and what of it the server has yet to hear. */
export const useStored = create<StoredState>(initialState);

interface StorageStatus {
  phase: 'closed' | 'open' | 'unreadable';
  lastWriteFailed: boolean;
}

export const useStorageStatus = create<StorageStatus>(() => ({
  phase: 'closed',
  lastWriteFailed: false,
}));

/** Writes nothing until the stored state has been read, so an unreadable one stays as it is. */
export async function writeStoredState(): Promise<void> {
  if (useStorageStatus.getState().phase !== 'open') return;
  try {
    await AsyncStorage.setItem(STATE_KEY, JSON.stringify(useStored.getState()));
    useStorageStatus.setState({ lastWriteFailed: false });
  } catch (error) {
    console.warn('The stored state could not be written', error);
    useStorageStatus.setState({ lastWriteFailed: true });
  }
}

let fromOtherTab: StoredState | undefined;

useStored.subscribe((state) => state !== fromOtherTab && void writeStoredState());

// A browser's tabs share the state. One left behind would write over it, and then over the server.
if (Platform.OS === 'web') {
  addEventListener('storage', ({ key, newValue }) => {
    if (key !== STATE_KEY || newValue === null) return;
    fromOtherTab = parseStoredState(newValue);
    useStored.setState(fromOtherTab, true);
  });
}

async function read(): Promise<boolean> {
  try {
    const text = await AsyncStorage.getItem(STATE_KEY);
    if (text === null) await discardCredential();
    useStored.setState(text === null ? initialState() : parseStoredState(text));
    useStorageStatus.setState({ phase: 'open' });
    return true;
  } catch (error) {
    console.warn('The stored state could not be read', error);
    useStorageStatus.setState({ phase: 'unreadable' });
    return false;
  }
}

let reading: Promise<boolean> | undefined;

/** Resolves to whether the state is open. Both the screens and the location task call it. */
export async function openStoredState(): Promise<boolean> {
  if (useStorageStatus.getState().phase === 'open') return true;
  reading ??= read().finally(() => (reading = undefined));
  return reading;
}

/**
 * Starts again, after copying the unreadable state to a key of its own. The device stays the same,
 * so that its old places can be deleted on the server.
 */
export async function setAsideStoredState(): Promise<void> {
  const text = await AsyncStorage.getItem(STATE_KEY);
  if (text !== null) await AsyncStorage.setItem(`${STATE_KEY}.unreadable.${Date.now()}`, text);
  await AsyncStorage.setItem(STATE_KEY, JSON.stringify(initialState()));
  await openStoredState();
}
