import { ANDROID_CHANNEL, HOUR_MS, MINUTE_MS } from '@storm-alert/domain';
import { notificationAsync } from 'expo-haptics';
import * as Notifications from 'expo-notifications';
import { fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { speak } from 'expo-speech';
import { Platform } from 'react-native';

import { pushChannel } from '../../state/push/channel';
import { alertWith, placeNamed } from '../support/device.ts';
import { carrying, emit, installed, launch, PATIENT, receive, serve, tap } from './launch.ts';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(),
}));

const { handleNotification } = Notifications.setNotificationHandler.mock.calls[0][0];
const start = (settings) => launch(installed(settings), '/places', '10 km');

let writes, android;
beforeEach(() => {
  jest.clearAllMocks();
  writes = serve().writes;
});
afterEach(() => android?.restore());

test('the token reaches the server at launch, and again when it changes', async () => {
  await start();
  await waitFor(() =>
    expect(writes.at(-1).body).toMatchObject({ pushToken: 'token-1', platform: 'ios' }),
  );
  expect(writes.at(-1).authorization).toMatch(/^Bearer [\w-]{36}\.\w{32,}$/);
  await emit(Notifications.addPushTokenListener, { data: 'token-2' });
  await waitFor(() => expect(writes.at(-1).body.pushToken).toBe('token-2'));
});

test('a phone that gets no token says that no alert can reach it', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  Notifications.getDevicePushTokenAsync.mockRejectedValueOnce(new Error('No Firebase'));
  await start();
  await screen.findByText(/no alert can reach it/);
  fireEvent.press(screen.getByText('Retry'));
  await waitFor(() => expect(screen.queryByText(/no alert can reach it/)).toBeNull());
});

test('with notifications denied, Places says that alerts are off', async () => {
  Notifications.getPermissionsAsync.mockResolvedValueOnce({ granted: false, canAskAgain: false });
  await start();
  expect(await screen.findByText('Alerts are off – enable notifications')).toBeTruthy();
});

test('Android gets each channel that the server may name, and only one has a sound', async () => {
  android = jest.replaceProperty(Platform, 'OS', 'android');
  await pushChannel.register();
  const channels = Object.fromEntries(Notifications.setNotificationChannelAsync.mock.calls);
  expect(channels[ANDROID_CHANNEL.silent]).toMatchObject({ sound: null, enableVibrate: false });
  expect(channels[ANDROID_CHANNEL.vibrate]).toMatchObject({ sound: null, enableVibrate: true });
  expect(channels[ANDROID_CHANNEL.voice]).not.toHaveProperty('sound');
  const silent = carrying(alertWith({ delivery: 'silent' }));
  expect((await handleNotification(silent)).shouldPlaySound).toBe(true);
});

test.each([
  ['silent', false, 0, 0],
  ['vibrate', true, 1, 0],
  ['sound', true, 0, 0],
  ['voice', true, 0, 1],
])('in the open app, %s delivery', async (delivery, shouldPlaySound, buzzes, lines) => {
  await start({ deliveryMode: delivery });
  const alert = alertWith({ delivery });
  await receive(alert);
  expect(await handleNotification(carrying(alert))).toMatchObject({
    shouldShowBanner: true,
    shouldPlaySound,
  });
  expect(notificationAsync).toHaveBeenCalledTimes(buzzes);
  expect(speak).toHaveBeenCalledTimes(lines);
});

test.each([
  ['en', 'Strong thunderstorm expected at Home in about 15 minutes', 'en-GB'],
  ['it', 'Temporale forte previsto su Home tra circa 15 minuti', 'it-IT'],
  ['fr', 'Orage fort attendu sur Home dans environ 15 minutes', 'fr-FR'],
])('voice mode speaks %s', async (language, line, voice) => {
  await start({ language, deliveryMode: 'voice' });
  const contactAt = new Date(Date.now() + 17 * MINUTE_MS).toISOString();
  await receive(alertWith({ delivery: 'voice', etaMinutes: 30, contactAt }));
  expect(speak.mock.calls).toEqual([
    [expect.stringMatching(`^${line}, .*10.km`), { language: voice }],
  ]);
});

test('a tap on a closed app opens the alert once, even with no server', async () => {
  const home = placeNamed('Home');
  const alert = alertWith({ delivery: 'voice', placeId: home.id });
  serve().answer(/./, 'lost');
  Notifications.getLastNotificationResponse.mockReturnValueOnce({ notification: carrying(alert) });
  await launch(
    { ...installed({ deliveryMode: 'voice' }), places: [home] },
    '/',
    'When the alert was issued',
  );
  await tap(alert);
  expect(screen).toHavePathname(`/alert/${alert.id}`);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
  expect(speak).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('This alert has expired')).toBeNull();

  fireEvent.press(screen.getByLabelText('Back'));
  expect(screen).toHavePathname('/');
});

test('an alert over an hour old opens as expired, and is not spoken', async () => {
  await start({ deliveryMode: 'voice' });
  const issuedAt = new Date(Date.now() - 2 * HOUR_MS).toISOString();
  await tap(alertWith({ delivery: 'voice', issuedAt }));
  await screen.findByText('This alert has expired', {}, PATIENT);
  expect(speak).not.toHaveBeenCalled();
});

test('a quiet alert is neither spoken nor buzzed', async () => {
  await start({ deliveryMode: 'voice' });
  for (const delivery of ['voice', 'vibrate']) await receive(alertWith({ delivery, quiet: true }));
  expect([speak.mock.calls, notificationAsync.mock.calls]).toEqual([[], []]);
});

test('a test alert is spoken and shown as a test, and never as a storm', async () => {
  await start({ deliveryMode: 'voice' });
  await tap(alertWith({ delivery: 'voice', test: true }));
  await screen.findByText(/^Test alert/, {}, PATIENT);
  expect(speak.mock.calls).toEqual([[expect.stringMatching(/^Test alert\./), expect.anything()]]);
  expect(screen.queryByText(/Strong/)).toBeNull();
});

test('a notification that holds no alert opens nothing', async () => {
  await start();
  await tap({ id: '../settings' });
  expect(screen).toHavePathname('/places');
});
