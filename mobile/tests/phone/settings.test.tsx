import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import { fireEvent, screen, waitFor } from 'expo-router/testing-library';
import * as TaskManager from 'expo-task-manager';
import { Linking } from 'react-native';

import { freshState } from '../../core/stored/schema.ts';
import { credential } from '../../state/device/identity.ts';
import { placeNamed } from '../support/device.ts';
import { installed, launch, onDisk, PATIENT, recordWrites } from './launch.ts';

let writes;
beforeEach(() => {
  jest.clearAllMocks();
  writes = recordWrites();
});

/** Has the server give this reply on one route. */
function answer(route, status, body = {}) {
  const usual = global.fetch;
  global.fetch = async (url, init) => {
    const reply = await usual(url, init);
    if (`${init.method} ${url}` !== route) return reply;
    return { ok: status < 400, status, json: async () => body };
  };
}

async function deleteMyData() {
  fireEvent.press(screen.getByText('Delete my data'));
  fireEvent.press(await screen.findByText('Delete all'));
}

test('Delete my data erases the device on the server, and all that the phone holds', async () => {
  await launch({ ...installed(), places: [placeNamed('Home')] }, '/settings', 'Delete my data');
  await AsyncStorage.setItem('storm-alert.state.unreadable.1', 'Home');
  const owner = await credential();
  TaskManager.isTaskRegisteredAsync.mockResolvedValueOnce(true);
  await deleteMyData();

  await screen.findByText('Your data has been deleted.', {}, PATIENT);
  expect(screen).toHavePathname('/onboarding');
  expect(writes.at(-1)).toEqual({ route: 'DELETE /devices', authorization: `Bearer ${owner}` });
  expect(await onDisk()).toEqual(freshState('en'));
  expect(await AsyncStorage.getItem('storm-alert.state.unreadable.1')).toBeNull();
  expect(await credential()).not.toBe(owner);
  expect(Location.stopLocationUpdatesAsync).toHaveBeenCalled();
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});

test('if the server fails to delete, the app says so and keeps everything', async () => {
  answer('DELETE /devices', 503);
  await launch({ ...installed(), places: [placeNamed('Home')] }, '/settings', 'Delete my data');
  const owner = await credential();
  await deleteMyData();

  await screen.findByText(/your data may still be kept/);
  expect((await onDisk()).places).toMatchObject([{ name: 'Home' }]);
  expect(await credential()).toBe(owner);
});

test('the privacy page opens in the app’s language', async () => {
  await launch(installed({ language: 'it' }), '/about', 'Informativa sulla privacy');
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
  [429, undefined, /too many tests/],
  [503, undefined, /did not confirm the test/],
])('a test alert answered with %i %s says so', async (status, outcome, words) => {
  answer('POST /alerts/test', status, { outcome });
  await launch(installed(), '/settings', 'Send a test alert');
  fireEvent.press(screen.getByText('Send a test alert'));
  expect(await screen.findByText(words)).toBeTruthy();
});

test('a test alert follows the mode just chosen, and its result goes with that mode', async () => {
  answer('POST /alerts/test', 200, { outcome: 'delivered' });
  await launch(installed(), '/settings', 'Send a test alert');
  fireEvent.press(screen.getByText('Vibration'));
  fireEvent.press(screen.getByText('Send a test alert'));
  await screen.findByText(/^Accepted/);
  expect(writes.slice(-2)).toMatchObject([
    { body: { deliveryMode: 'vibrate', quietChannel: true } },
    { route: 'POST /alerts/test' },
  ]);

  fireEvent.press(screen.getByText('Voice'));
  await waitFor(() => expect(screen.queryByText(/^Accepted/)).toBeNull());
});

test('a test alert that the phone would not show is not called a success', async () => {
  answer('POST /alerts/test', 200, { outcome: 'delivered' });
  Notifications.getPermissionsAsync.mockResolvedValueOnce({ granted: false, canAskAgain: false });
  await launch(installed(), '/settings', 'Not allowed');
  fireEvent.press(screen.getByText('Send a test alert'));
  expect(await screen.findByText(/notifications were off/)).toBeTruthy();
});
