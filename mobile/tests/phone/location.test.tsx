import * as Location from 'expo-location';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import * as TaskManager from 'expo-task-manager';
import { AppState } from 'react-native';

import '../../state/position/positionTask';
import {
  coldStorage,
  installed,
  launch,
  onDisk,
  pass,
  PATIENT,
  pressOnce,
  serve,
} from './launch.ts';

const [TASK, runTask] = TaskManager.defineTask.mock.calls[0];
const answer = (status) => ({ status, granted: status === 'granted', canAskAgain: true });
const toggle = () => screen.getByRole('switch', { name: 'Current position' });
const wake = (latitude) =>
  runTask({
    data: { locations: [{ coords: { latitude, longitude: 7.7 }, timestamp: Date.now() }] },
  });

function permit(foreground, background) {
  Location.getForegroundPermissionsAsync.mockResolvedValue(answer(foreground));
  Location.requestForegroundPermissionsAsync.mockResolvedValue(answer(foreground));
  Location.getBackgroundPermissionsAsync.mockResolvedValue(answer(background));
}

let writes;
beforeEach(() => {
  jest.clearAllMocks();
  writes = serve().writes;
});

test('the task reports with no screen, and its throttle outlives the process', async () => {
  await coldStorage(installed({ currentPosEnabled: true }));
  await wake(45);
  await coldStorage(await onDisk());
  await wake(45.2);
  expect(writes).toMatchObject([{ route: 'POST /position', body: { lat: 45, lon: 7.7 } }]);
});

test('the task reports nothing while the toggle is off', async () => {
  await coldStorage(installed());
  await wake(45);
  expect(writes).toEqual([]);
});

test('onboarding asks for notifications, "while using" and then "always", and registers', async () => {
  permit('granted', 'undetermined');
  await launch(null, '/', 'Step 1 of 3');
  for (const title of ['Get warned in time', 'Alerts where you are', 'Alerts that follow you']) {
    await pressOnce('Continue');
    await screen.findByText(title);
    // Apple allows no other button on the way to its location prompt.
    expect(screen.getAllByRole('button')).toHaveLength(title.startsWith('Alerts') ? 1 : 3);
  }
  expect([writes, Location.requestBackgroundPermissionsAsync.mock.calls]).toEqual([[], []]);

  fireEvent.press(screen.getByTestId('onboarding-next'));
  await waitFor(() => expect(writes[0].body.currentPosEnabled).toBe(true), PATIENT);
  expect(Location.requestBackgroundPermissionsAsync).toHaveBeenCalledTimes(1);
  expect(screen).toHavePathname('/');
});

test('with "always", the task runs for as long as the toggle is on', async () => {
  permit('granted', 'granted');
  await launch(installed({ currentPosEnabled: true }), '/places', 'Position unknown');
  await waitFor(() => expect(Location.startLocationUpdatesAsync).toHaveBeenCalled());
  expect(screen.queryByText(/last known position/)).toBeNull();

  TaskManager.isTaskRegisteredAsync.mockResolvedValueOnce(true);
  fireEvent.press(toggle());
  await waitFor(() => expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledWith(TASK));
  await waitFor(() => expect(writes.at(-1).body.currentPosEnabled).toBe(false));
});

test('with "while using" there is no task, and the row warns of it', async () => {
  permit('granted', 'denied');
  await launch(
    installed({ currentPosEnabled: true }),
    '/places',
    /follow your last known position/,
  );
  expect(Location.startLocationUpdatesAsync).not.toHaveBeenCalled();
});

test('a resume reports the position again, once the throttle allows', async () => {
  const changeTo = (state) =>
    act(async () => {
      AppState.currentState = state;
      for (const [type, notify] of AppState.addEventListener.mock.calls)
        if (type === 'change') notify(state);
    });
  const fix = () =>
    act(async () =>
      Location.watchPositionAsync.mock.calls.at(-1)[1]({
        coords: { latitude: 45, longitude: 7.7 },
        timestamp: Date.now(),
      }),
    );
  const reports = () => writes.filter(({ route }) => route === 'POST /position');
  permit('granted', 'denied');
  await launch(installed({ currentPosEnabled: true }), '/places', /last known position/);
  await fix();
  await pass(1000);
  jest.setSystemTime(Date.now() + 6 * 60_000);
  await fix();
  await pass(1000);
  expect([reports().length, screen.queryByText('Position unknown')]).toEqual([1, null]);

  await changeTo('background');
  await changeTo('active');
  await fix();
  await pass(1000);
  expect(reports()).toHaveLength(2);
});

test('a permission taken away turns the toggle off on the server too', async () => {
  permit('denied', 'denied');
  await launch(installed({ currentPosEnabled: true }), '/places', /Location access is off/);
  expect(toggle()).toBeDisabled();
  await waitFor(() => expect(writes.at(-1).body.currentPosEnabled).toBe(false));
});
