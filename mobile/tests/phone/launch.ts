import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import { freshState } from '../../core/stored/schema.ts';
import { STATE_KEY, useStorageStatus, useStored } from '../../state/device/stored.ts';
import { queryClient } from '../../state/platform/ServerData.tsx';
import { useLocationAccess } from '../../state/position/locationAccess.ts';

export const PATIENT = { timeout: 60_000 };

export const installed = (settings = {}) => {
  const state = freshState('en');
  return { ...state, onboarded: true, settings: { ...state.settings, ...settings } };
};

/** A server that takes every write, and has the phone's places and no alerts. Returns the writes, as they come. */
export function recordWrites() {
  const writes = [];
  global.fetch = async (url, { method = 'GET', body, headers } = {}) => {
    if (url.endsWith('/alerts')) return { ok: true, json: async () => ({ alerts: [] }) };
    if (method === 'GET' && url.endsWith('/places'))
      return { ok: true, json: async () => ({ places: useStored.getState().places }) };
    if (method === 'GET') throw new TypeError('Network request failed');
    writes.push({ route: `${method} ${url}`, body: body && JSON.parse(body), ...headers });
    return { ok: true };
  };
  return writes;
}

/** As if the process had ended, leaving this on the disk: a state, a raw text, or nothing. */
export async function coldStorage(stored) {
  useStorageStatus.setState({ phase: 'closed', lastWriteFailed: false });
  useLocationAccess.setState(null);
  queryClient.clear();
  await AsyncStorage.clear();
  if (stored === null) return;
  await AsyncStorage.setItem(
    STATE_KEY,
    typeof stored === 'string' ? stored : JSON.stringify(stored),
  );
}

/** Starts the real app, and waits for a text on its first screen. */
export async function launch(stored, initialUrl, text) {
  await coldStorage(stored);
  renderRouter('./app', { initialUrl });
  await screen.findAllByText(text, {}, PATIENT);
}

export const onDisk = async () => JSON.parse(await AsyncStorage.getItem(STATE_KEY));

/** A press, and then the pause that tells the next one from a double tap. */
export async function pressOnce(text) {
  fireEvent.press(screen.getByText(text));
  await act(() => jest.advanceTimersByTimeAsync(600));
}
