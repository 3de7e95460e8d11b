import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import * as Notifications from 'expo-notifications';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import { freshState } from '../../core/stored/schema.ts';
import { useClockOffset } from '../../state/clock.ts';
import { STATE_KEY, useStorageStatus, useStored } from '../../state/device/stored.ts';
import { syncFault } from '../../state/device/sync.ts';
import { queryClient } from '../../state/platform/ServerData.tsx';
import { useLocationAccess } from '../../state/position/locationAccess.ts';
import { frameFiles } from '../../state/radar/frameFiles';
import { useTimeline } from '../../state/radar/timelineStore.ts';
import { bodyAt, listingAt, TURIN } from '../support/runs.ts';

export const PATIENT = { timeout: 60_000 };

export const installed = (settings = {}) => {
  const state = freshState('en');
  return { ...state, onboarded: true, settings: { ...state.settings, ...settings } };
};

/** The usual answer to a read: no radar yet, the phone's own places, and alerts issued in Turin. */
function bodyFor(url, alerts) {
  const [, resource, id] = url.split('/');
  const now = new Date().toISOString();
  if (resource === 'frames')
    return { ...listingAt(), frames: [], serverTime: now, nextExpectedAt: now };
  if (resource === 'places') return { places: useStored.getState().places };
  if (url === '/alerts') return { alerts };
  if (resource !== 'alerts') return bodyAt(url);
  const alert = alerts.find((each) => each.id === id);
  return alert && { ...alert, place: { ...TURIN, name: null, radiusKm: 10 }, cell: null };
}

/** A fake server. It takes every write, and lists them in `writes` as they come. */
export function serve() {
  const [writes, alerts, rules] = [[], [], []];
  global.fetch = async (url, { method = 'GET', body, headers } = {}) => {
    const route = `${method} ${url}`;
    if (method !== 'GET') writes.push({ route, body: body && JSON.parse(body), ...headers });
    const usual = method === 'GET' ? bodyFor(url, alerts) : {};
    const rule = rules.findLast(({ routes }) => routes.test(route));
    const { status, json } = rule ?? { status: usual ? 200 : 404, json: usual };
    if (status === 'lost' || !onlineManager.isOnline())
      throw new TypeError('Network request failed');
    return {
      ok: status < 400,
      status,
      json: async () => json,
      text: async () => JSON.stringify(json),
      arrayBuffer: async () => json.buffer,
    };
  };
  return {
    writes,
    alerts,
    /** From now on the routes that match get this status and body, or no reply for 'lost'. */
    answer: (routes, status, json = {}) => void rules.push({ routes, status, json }),
    recover: () => void rules.splice(0),
  };
}

export const setOnline = (online) => act(async () => onlineManager.setOnline(online));
export const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

beforeEach(() => onlineManager.setOnline(true));

export const carrying = (data) => ({ request: { content: { data } } });
export const emit = (listen, event) => act(async () => listen.mock.calls.at(-1)[0](event));
export const receive = (data) =>
  emit(Notifications.addNotificationReceivedListener, carrying(data));
export const tap = (data) =>
  emit(Notifications.addNotificationResponseReceivedListener, { notification: carrying(data) });

/** As if the process had ended, leaving this on the disk: a state, a raw text, or nothing. */
export async function coldStorage(stored) {
  // A launch drops the last one's timers, and the query cache would wait on one for ever.
  if ('clock' in setTimeout) await jest.advanceTimersByTimeAsync(2000);
  useStorageStatus.setState({ phase: 'closed', lastWriteFailed: false });
  useLocationAccess.setState(null);
  syncFault.setState(null);
  useClockOffset.setState(null);
  useTimeline.setState(useTimeline.getInitialState(), true);
  queryClient.clear();
  await AsyncStorage.clear();
  await frameFiles.remove(await frameFiles.names());
  if (stored === null) return;
  await AsyncStorage.setItem(
    STATE_KEY,
    typeof stored === 'string' ? stored : JSON.stringify(stored),
  );
}

/** Starts the real app, and waits for a text on its first screen. */
export async function launch(stored, initialUrl, text, otherKeys = {}) {
  await coldStorage(stored);
  for (const [key, value] of Object.entries(otherKeys)) await AsyncStorage.setItem(key, value);
  renderRouter('./app', { initialUrl });
  await screen.findAllByText(text, {}, PATIENT);
}

export const onDisk = async () => JSON.parse(await AsyncStorage.getItem(STATE_KEY));

/** A press, and then the pause that tells the next one from a double tap. */
export async function pressOnce(text) {
  fireEvent.press(screen.getByText(text));
  await pass(600);
}
