import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import { fireEvent, screen, waitFor } from 'expo-router/testing-library';
import * as TaskManager from 'expo-task-manager';
import { Linking, Platform } from 'react-native';

import { freshState } from '../../core/stored/schema.ts';
import { credential } from '../../state/device/identity.ts';
import { alertWith, placeNamed } from '../support/device.ts';
import { installed, launch, onDisk, pass, PATIENT, serve } from './launch.ts';

let server, writes;
beforeEach(() => {
  jest.clearAllMocks();
  server = serve();
  writes = server.writes;
});

async function deleteMyData() {
  fireEvent.press(screen.getByText('Delete my data'));
  fireEvent.press(await screen.findByText('Delete all'));
}

test('Delete my data erases the device on the server, and all that the phone holds', async () => {
  const home = placeNamed('Home');
  server.alerts.push(alertWith({ placeId: home.id }));
  await launch({ ...installed(), places: [home] }, '/settings', 'Delete my data');
  await pass(2000);
  expect(await AsyncStorage.getItem('storm-alert.queries')).toContain('deviceId');
  await AsyncStorage.setItem('storm-alert.state.unreadable.1', 'Home');
  const owner = await credential();
  TaskManager.isTaskRegisteredAsync.mockResolvedValueOnce(true);
  await deleteMyData();

  await screen.findByText('Your data has been deleted.', {}, PATIENT);
  expect(screen).toHavePathname('/onboarding');
  expect(writes.at(-1)).toEqual({ route: 'DELETE /devices', authorization: `Bearer ${owner}` });
  expect(await onDisk()).toEqual(freshState('en'));
  await pass(2000);
  const left = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(left.join()).not.toMatch(/Home|deviceId|"lat"/);
  expect(await credential()).not.toBe(owner);
  expect(Location.stopLocationUpdatesAsync).toHaveBeenCalled();
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});

test('an erasure whose reply is lost stands, and is repeated after a restart until confirmed', async () => {
  server.answer(/^DELETE/, 'lost');
  await launch({ ...installed(), places: [placeNamed('Home')] }, '/settings', 'Delete my data');
  const owner = await credential();
  await deleteMyData();
  await screen.findByText(/until the server confirms/);
  await pass(40_000);

  screen.unmount();
  await launch(await onDisk(), '/', /until the server confirms/);
  expect(screen.queryByText('Your data has been deleted.')).toBeNull();
  server.recover();
  Notifications.dismissAllNotificationsAsync.mockClear();
  await pass(5000);
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
  expect(screen.getByText('Your data has been deleted.')).toBeTruthy();
  expect(screen.queryByText(/until the server confirms/)).toBeNull();
  const erasure = { route: 'DELETE /devices', authorization: `Bearer ${owner}` };
  const since = writes.slice(writes.findIndex(({ route }) => route === erasure.route));
  expect(since).toEqual(since.map(() => erasure));
  expect(await credential()).not.toBe(owner);
});

test('the privacy page opens in the app’s language', async () => {
  await launch(installed({ language: 'it' }), '/settings', 'Informativa sulla privacy');
  Linking.openURL.mockResolvedValueOnce(true);
  fireEvent.press(screen.getByText('Informativa sulla privacy'));
  expect(Linking.openURL).toHaveBeenCalledWith('/privacy?lang=it');
});

test.each([
  [200, 'delivered', /^Accepted by your phone’s notification service/],
  [200, 'recorded', /not set up to reach your phone/],
  [200, 'failed', /refused it or did not answer/],
  [200, 'dead_token', /no longer knows this phone/],
  [200, 'no_token', /not registered for notifications/],
  [429, undefined, /too many attempts/],
  [503, undefined, /The server has a fault/],
  ['lost', undefined, /Check your connection/],
])('a test alert answered with %s %s says so', async (status, outcome, words) => {
  server.answer(/alerts\/test/, status, { outcome });
  await launch(installed(), '/settings', 'Send a test alert');
  fireEvent.press(screen.getByText('Send a test alert'));
  expect(await screen.findByText(words)).toBeTruthy();
});

test('a test alert during a 503 on every route names the server, and is not sent', async () => {
  server.answer(/./, 503);
  await launch(installed(), '/settings', 'Send a test alert');
  fireEvent.press(screen.getByText('Send a test alert'));
  await screen.findByText(/The server has a fault/);
  expect(writes.map(({ route }) => route)).not.toContain('POST /alerts/test');
});

test('in a browser, a test alert that is only recorded says why', async () => {
  server.answer(/alerts\/test/, 200, { outcome: 'recorded' });
  await launch(installed(), '/settings', 'Send a test alert');
  const web = jest.replaceProperty(Platform, 'OS', 'web');
  fireEvent.press(screen.getByText('Send a test alert'));
  const finding = await screen.findByText(/^Not sent/).finally(() => web.restore());
  expect(finding).toHaveTextContent(/a browser gets no push/);
});

test('a test alert follows the mode just chosen, and its result goes with that mode', async () => {
  server.answer(/alerts\/test/, 200, { outcome: 'delivered' });
  await launch(installed(), '/settings', 'Send a test alert');
  fireEvent.press(screen.getByText('Vibration'));
  fireEvent.press(screen.getByText('Send a test alert'));
  await screen.findByText(/^Accepted/);
  expect(writes.slice(-2)).toMatchObject([
    { body: { deliveryMode: 'vibrate' } },
    { route: 'POST /alerts/test' },
  ]);

  fireEvent.press(screen.getByText('Voice'));
  await waitFor(() => expect(screen.queryByText(/^Accepted/)).toBeNull());
});

test('a test alert that the phone would not show is not called a success', async () => {
  server.answer(/alerts\/test/, 200, { outcome: 'delivered' });
  Notifications.getPermissionsAsync.mockResolvedValueOnce({ granted: false, canAskAgain: false });
  await launch(installed(), '/settings', 'Not allowed');
  fireEvent.press(screen.getByText('Send a test alert'));
  expect(await screen.findByText(/notifications were off/)).toBeTruthy();
});
