import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { credential } from '../../state/device/identity.ts';
import { openStoredState, STATE_KEY, useStored } from '../../state/device/stored.ts';
import firstRelease from '../fixtures/storedState.v1.json';
import { coldStorage, installed, launch, onDisk, PATIENT, serve } from './launch.ts';

let writes;
beforeEach(() => {
  writes = serve().writes;
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});

test('what releases 0.1 and 0.2 stored opens whole', async () => {
  await coldStorage(firstRelease);
  expect(await openStoredState()).toBe(true);
  // The time of the last attempt at a report is no longer kept.
  const converted = { ...firstRelease, version: 2, erasing: false, lastAttemptMs: undefined };
  expect(useStored.getState()).toEqual(converted);
});

test('the places that it stored are shown, and its waiting changes are sent in order', async () => {
  await launch(firstRelease, '/places', 'L’été à Nice');
  await waitFor(() => expect(useStored.getState().outbox).toEqual([]), PATIENT);
  expect(writes.slice(0, 3).map(({ route }) => route)).toEqual([
    `PUT /places/${firstRelease.outbox[0].subject}`,
    `DELETE /places/${firstRelease.outbox[1].subject}`,
    'POST /devices',
  ]);
  expect((await onDisk()).places).toEqual(firstRelease.places);
});

test.each([
  ['cut short', JSON.stringify(firstRelease).slice(0, 300)],
  ['from a later release', JSON.stringify({ ...firstRelease, version: 3 })],
])('a state %s is left as it is, and kept aside if the user starts again', async (_, text) => {
  useStored.setState(installed());
  const owner = await credential();
  await launch(text, '/', 'Your places cannot be read');
  useStored.setState({ pushToken: 'an edit from anywhere' });
  expect(await AsyncStorage.getItem(STATE_KEY)).toBe(text);
  expect(writes).toEqual([]);

  fireEvent.press(screen.getByText('Retry'));
  await screen.findByText('The data still cannot be read.');
  fireEvent.press(screen.getByText('Start again'));
  await screen.findByText('Start again with no places?');
  fireEvent.press(screen.getAllByText('Start again').at(-1));
  await screen.findByTestId('onboarding-next', {}, PATIENT);
  const copy = (await AsyncStorage.getAllKeys()).find((key) => key.includes('unreadable'));
  expect(await AsyncStorage.getItem(copy)).toBe(text);
  // As the same device, it can still delete its old places on the server.
  expect(await credential()).toBe(owner);
});

test('a failed write is shown, and a retry saves the edit', async () => {
  await launch(installed(), '/settings', 'Voice');
  const write = AsyncStorage.setItem.getMockImplementation();
  AsyncStorage.setItem.mockRejectedValue(new Error('Disk full'));
  fireEvent.press(screen.getByText('Voice'));
  await screen.findByText(/could not be saved on this phone/);

  AsyncStorage.setItem.mockImplementation(write);
  fireEvent.press(screen.getByText('Retry'));
  await waitFor(() => expect(screen.queryByText(/could not be saved/)).toBeNull());
  expect((await onDisk()).settings.deliveryMode).toBe('voice');
});

test('a restart keeps the device’s identity, and a reinstall drops the one in the keychain', async () => {
  const first = await credential();
  await coldStorage(installed());
  await openStoredState();
  expect(await credential()).toBe(first);

  await coldStorage(null);
  await openStoredState();
  expect(await credential()).not.toBe(first);
});
