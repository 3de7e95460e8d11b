import AsyncStorage from '@react-native-async-storage/async-storage';
import { clockTime, MINUTE_MS, toIso } from '@storm-alert/domain';
import { fireEvent, screen, waitFor, within } from 'expo-router/testing-library';

import { frameFiles } from '../../state/radar/frameFiles';
import { useTimeline } from '../../state/radar/timelineStore.ts';
import { refreshRadar } from '../../state/radar/useListing.ts';
import { placeNamed } from '../support/device.ts';
import { at, listingAt } from '../support/runs.ts';
import { installed, launch, pass, pressOnce, serve } from './launch.ts';

const withHome = { ...installed({ currentPosEnabled: true }), places: [placeNamed('Home')] };
const WRITES = /^(PUT|POST|DELETE)/;
const row = () => within(screen.getByTestId('place-row'));

let server;
beforeEach(() => void (server = serve()));

test('a first launch takes a double tap for one step, and asks for no alerts until it has registered', async () => {
  const requests = jest.spyOn(global, 'fetch');
  const asked = () => requests.mock.calls.map(([url]) => url).filter((url) => url !== '/frames');
  server.answer(/^POST/, 503);
  await launch(null, '/', 'Step 1 of 3');
  fireEvent.press(screen.getByText('Continue'));
  await pass(150);
  await pressOnce('Continue');
  expect(screen.getByText('Step 2 of 3')).toBeTruthy();

  await pressOnce('Not now');
  await pressOnce('Continue');
  expect(new Set(asked())).toEqual(new Set(['/devices']));
  server.recover();
  await pass(5000);
  await waitFor(() => expect(asked()).toContain('/alerts'));
});

test('radar files do not pile up while their list cannot be written', async () => {
  server.answer(/frames/, 200, listingAt());
  await launch(withHome, '/places', 'Synced');
  await pass(1000);

  const write = AsyncStorage.setItem.getMockImplementation();
  AsyncStorage.setItem.mockImplementation((key, text) =>
    key === 'storm-alert.radar' ? Promise.reject(new Error('Full')) : write(key, text),
  );
  for (const latest of [5, 10, 15]) {
    server.answer(/frames/, 200, listingAt(latest));
    refreshRadar();
    await waitFor(() => expect(useTimeline.getState().run.latest.timeMs).toBe(at(latest)));
    await pass(1000);
  }
  AsyncStorage.setItem.mockImplementation(write);
  const planes = (await frameFiles.names()).filter((name) => name.endsWith('.bin'));
  expect(planes.sort()).toEqual(['-chance-0-planes.bin', '-chance-15-planes.bin']);
});

test('a launch during a 503 with nothing to sync blames the server, and no change', async () => {
  server.answer(/./, 503);
  await launch(withHome, '/places', 'Server not reachable');
  expect(screen.queryByText(/Pending|changes|Sync/)).toBeNull();
  await pass(160_000);
  expect(screen.queryByText(/Pending|changes|Sync/)).toBeNull();

  server.recover();
  await pass(15_000);
  await row().findByText('Synced');
  expect(screen.queryByText('Server not reachable')).toBeNull();
});

test.each([
  ['the server is cut', true],
  ['the feed stalls', false],
])('25 minutes after %s, Places gives the radar’s time', async (_, cut) => {
  server.answer(/frames/, 200, listingAt());
  server.answer(/cells/, 200, { cells: [] });
  await launch(withHome, '/places', 'No storm on the way');
  expect(row().queryByText(/Radar from/)).toBeNull();
  expect(row().getByText('Synced')).toBeTruthy();

  server.answer(/frames/, cut ? 'lost' : 200, { ...listingAt(), serverTime: toIso(at(25)) });
  jest.setSystemTime(Date.now() + 18 * MINUTE_MS);
  await pass(5 * MINUTE_MS + 5000);
  expect(row().getByText(new RegExp(`Radar from ${clockTime(at(0))}`))).toBeTruthy();
  expect(row().queryAllByText(/Server not reachable/)).toHaveLength(cut ? 1 : 0);
  expect(row().queryAllByText('Synced')).toHaveLength(cut ? 0 : 1);
});

test('an edit that has failed goes as soon as the server answers for the radar', async () => {
  await launch(withHome, '/places', 'Synced');
  server.answer(/./, 503);
  fireEvent.press(screen.getByLabelText('Alerts for Home'));
  await pass(160_000);
  expect(row().getByText('Sync failed')).toBeTruthy();

  server.recover();
  await pass(15_000);
  await row().findByText('Synced');
  expect(server.writes.at(-1).body.alertsOn).toBe(false);
});

test.each([
  ['a position turned off', '/places', ['Current position']],
  ['a deletion', '/places', ['Delete Home', 'Delete']],
  ['a setting', '/settings', ['Night mode']],
])('while the server fails, %s is marked as pending', async (_, page, labels) => {
  await launch(withHome, page, /Synced|Night mode/);
  await pass(0);
  server.answer(WRITES, 503);
  for (const label of labels) fireEvent.press(await screen.findByLabelText(label));
  expect(screen.getByTestId('unsent')).toHaveTextContent(/Pending/);
  await screen.findByText(/have not reached the server/);

  server.recover();
  await pass(5000);
  await waitFor(() => expect(screen.queryByTestId('unsent')).toBeNull());
});
