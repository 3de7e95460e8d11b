import { ANDROID_QUIET_CHANNEL } from '@storm-alert/domain';
import * as Linking from 'expo-linking';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { BackHandler, Platform } from 'react-native';

import '../../state/push/channel';
import { alertWith } from '../support/device.ts';
import { installed, launch, onDisk, PATIENT, pressOnce, serve } from './launch.ts';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openSettings: jest.fn(),
}));

const DISCLOSURE = /sends your location to its server .* even when the app is closed or not in use/;
const answer = (status, canAskAgain = true) => ({
  status,
  granted: status === 'granted',
  canAskAgain,
});
const toggle = () => screen.getByRole('switch', { name: 'Current position' });

function permit(now, ifAsked = now) {
  Location.getForegroundPermissionsAsync.mockResolvedValue(now);
  Location.requestForegroundPermissionsAsync.mockResolvedValue(ifAsked);
}

let writes, apiLevel;
beforeAll(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockImplementation(() => apiLevel);
});
beforeEach(() => {
  jest.clearAllMocks();
  writes = serve().writes;
  apiLevel = 30;
  permit(answer('undetermined'));
});

test('a lapsed "Only this time" leaves position alerts on, says so, and asks again', async () => {
  permit(answer('denied'), answer('granted'));
  await launch(installed({ currentPosEnabled: true }), '/places', /Location access has lapsed/);
  expect(toggle()).toBeChecked();
  expect(toggle()).toBeEnabled();

  fireEvent.press(screen.getByText('Allow location'));
  await waitFor(() => expect(Location.watchPositionAsync).toHaveBeenCalled());
  expect(writes.map(({ body }) => body.currentPosEnabled)).not.toContain(false);
});

test('a permission refused for good turns them off', async () => {
  permit(answer('denied', false));
  await launch(installed({ currentPosEnabled: true }), '/places', /Location access is off/);
  await waitFor(() => expect(writes.at(-1).body.currentPosEnabled).toBe(false));
});

test('after a first refusal the toggle is disabled, and its notice can ask again', async () => {
  permit(answer('denied'), answer('granted'));
  await launch(installed(), '/places', /Location access is off/);
  expect(toggle()).toBeDisabled();
  fireEvent.press(screen.getByText('Allow location'));
  await waitFor(() => expect(toggle()).toBeChecked());
});

test('Places asks for background location only after the disclosure is accepted', async () => {
  permit(answer('granted'));
  await launch(installed(), '/places', 'Current position');
  fireEvent.press(toggle());
  await screen.findByText(DISCLOSURE);
  fireEvent.press(screen.getByText('Not now'));
  fireEvent.press(await screen.findByText('Allow always'));
  await screen.findByText(DISCLOSURE);
  expect(Location.requestBackgroundPermissionsAsync).not.toHaveBeenCalled();

  fireEvent.press(screen.getByText('Continue'));
  await waitFor(() => expect(Location.requestBackgroundPermissionsAsync).toHaveBeenCalledTimes(1));
});

test('onboarding discloses it too, and the back button lets the user change their mind', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  const pressBack = () => act(() => listen.mock.calls.findLast(([, handler]) => handler()));
  permit(answer('granted'));
  await launch(null, '/', 'Step 1 of 3');
  for (const text of ['Get warned in time', 'Alerts where you are', DISCLOSURE]) {
    await pressOnce('Continue');
    await screen.findByText(text);
  }
  expect((await onDisk()).settings.currentPosEnabled).toBe(true);

  await pressBack();
  await screen.findByText('Alerts where you are');
  await pressOnce('Not now');
  await waitFor(() => expect(writes[0].body.currentPosEnabled).toBe(false), PATIENT);
  expect(Location.requestBackgroundPermissionsAsync).not.toHaveBeenCalled();
});

test('from Android 12, onboarding tells of hibernation and opens its setting', async () => {
  apiLevel = 31;
  await launch(null, '/', 'Step 1 of 3');
  await pressOnce('Continue');
  await pressOnce('Continue');
  await screen.findByText(/not opened for a few months/);
  await pressOnce('Open settings');
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  expect(screen.getByText('Alerts where you are')).toBeTruthy();
});

test('Settings keeps the way to that setting', async () => {
  apiLevel = 31;
  await launch(installed(), '/settings', 'Keep alerts on all year');
  fireEvent.press(screen.getByText('Keep alerts on all year'));
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('Android 11 does not hibernate, and says nothing of it', async () => {
  await launch(installed(), '/settings', 'System settings');
  expect(screen.queryByText('Keep alerts on all year')).toBeNull();
});

test('quiet alerts have a channel that does not interrupt', async () => {
  await launch(installed(), '/places', 'Current position');
  await waitFor(() =>
    expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith(
      ANDROID_QUIET_CHANNEL,
      expect.objectContaining({
        importance: Notifications.AndroidImportance.LOW,
        sound: null,
        enableVibrate: false,
      }),
    ),
  );
});

const { handleNotification } = Notifications.setNotificationHandler.mock.calls[0][0];

test.each([
  ['android', true],
  ['android', false],
  ['ios', true],
  ['ios', false],
])('in the open app on %s, an alert that is quiet (%s) is only listed', async (system, quiet) => {
  jest.replaceProperty(Platform, 'OS', system);
  const behaviour = handleNotification({ request: { content: { data: alertWith({ quiet }) } } });
  jest.replaceProperty(Platform, 'OS', 'android');
  expect(await behaviour).toMatchObject({
    shouldShowList: true,
    shouldShowBanner: !quiet,
    shouldPlaySound: !quiet,
  });
});
