import AsyncStorage from '@react-native-async-storage/async-storage';
import { alertWords, MINUTE_MS, offsetByKm, outlookOf, skyOf, toIso } from '@storm-alert/domain';
import * as Notifications from 'expo-notifications';
import { fireEvent, screen, waitFor, within } from 'expo-router/testing-library';

import firstHistory from '../fixtures/keptQueries.0.1.json';
import secondHistory from '../fixtures/keptQueries.0.2.json';
import releasedState from '../fixtures/storedState.v1.json';
import { alertWith, placeNamed } from '../support/device.ts';
import { at, listingAt, roundCell } from '../support/runs.ts';
import { carrying, installed, launch, pass, receive, serve, setOnline, tap } from './launch.ts';

const QUERIES = 'storm-alert.queries';
const home = placeNamed('Home');
const withHome = { ...installed(), places: [home] };
const homeAlert = (changes) => alertWith({ placeId: home.id, ...changes });
const openHistory = () => fireEvent.press(screen.getByLabelText('Alert history'));
const issuedText = () =>
  within(screen.getByTestId('as-issued'))
    .getAllByText(/\w/)
    .map(({ props }) => props.children);

let server;
beforeEach(() => void (server = serve()));

test('an alert that arrives is in the history offline, also after a restart', async () => {
  await launch(withHome, '/places', 'Home');
  await setOnline(false);
  await receive(homeAlert());
  openHistory();
  await screen.findByText(/^Strong thunderstorm/);
  expect(screen.queryByText(/No alerts yet/)).toBeNull();

  await pass(2000);
  const kept = { [QUERIES]: await AsyncStorage.getItem(QUERIES) };
  screen.unmount();
  await launch(withHome, '/history', /^Strong thunderstorm/, kept);
});

test('so is one that came while the app was closed, and whose notification was not tapped', async () => {
  await setOnline(false);
  Notifications.getPresentedNotificationsAsync.mockResolvedValueOnce([
    carrying({ from: 'elsewhere' }),
    carrying(homeAlert({ quiet: true })),
  ]);
  await launch(withHome, '/history', /^Strong thunderstorm/);
  expect(screen.getAllByTestId('alert-group')).toHaveLength(1);
});

test('an open history gains an alert that night mode holds back', async () => {
  await launch(withHome, '/history', /No alerts yet/);
  server.alerts.push(homeAlert({ state: 'suppressed_night' }));
  await pass(10_000);
  expect(await screen.findByText(/Suppressed by night mode/)).toBeTruthy();
});

test('a tap opens the first alert, and the others of its push are listed under it', async () => {
  const cottage = placeNamed('Cottage');
  await launch({ ...withHome, places: [home, cottage] }, '/settings', 'Night mode');
  const first = homeAlert();
  server.alerts.push(first, alertWith({ placeId: cottage.id, placeName: 'Cottage' }));
  await tap(first);
  await screen.findByText('Cottage');
  expect(screen).toHavePathname(`/alert/${first.id}`);
});

test('a place’s alerts within an hour of each other are one row, which unfolds', async () => {
  const minutesAgo = [0, 50, 100, 170];
  const issued = minutesAgo.map((ago) => new Date(Date.now() - ago * MINUTE_MS).toISOString());
  server.alerts.push(...issued.map((issuedAt) => homeAlert({ issuedAt })));
  await launch(withHome, '/history', /3 alerts/);
  expect(screen.getAllByText('Home')).toHaveLength(2);
  fireEvent.press(screen.getByText(/3 alerts/));
  fireEvent.press(screen.getAllByText('Home')[2]);
  expect(screen).toHavePathname(`/alert/${server.alerts[1].id}`);
});

test.each([
  ['offline', () => setOnline(false)],
  ['while the server lists it but takes no deletion', () => server.answer(/^DELETE/, 503)],
])('a deleted place’s name leaves the history and the disk, %s', async (_, cutOff) => {
  server.alerts.push(homeAlert());
  await launch(withHome, '/places', 'Home');
  await pass(2000);
  expect(await AsyncStorage.getItem(QUERIES)).toContain('Home');

  await cutOff();
  fireEvent.press(screen.getByLabelText('Delete Home'));
  fireEvent.press(await screen.findByText('Delete'));
  openHistory();
  await pass(2000);
  expect(screen.getByText('A deleted place')).toBeTruthy();
  expect(await AsyncStorage.getItem(QUERIES)).not.toContain('Home');
});

test('what was said at issue reads the same 25 minutes later', async () => {
  const timeMs = Date.now();
  const sky = skyOf([roundCell({ timeMs, at: offsetByKm(home, -25, 0) })], timeMs);
  const alert = homeAlert({ said: outlookOf(sky, home) });
  server.alerts.push(alert);
  await launch(withHome, `/alert/${alert.id}`, 'Turin (TO)');
  await pass(1000);
  const { headline, lines } = alertWords(alert, { language: 'en', nowMs: timeMs });
  const atFirst = issuedText();
  expect(atFirst).toEqual(expect.arrayContaining([headline, ...lines.map(({ text }) => text)]));

  jest.setSystemTime(timeMs + 25 * MINUTE_MS);
  await pass(5000);
  expect(issuedText()).toEqual(atFirst);
  expect(screen.getByText(/Within 10\skm about \d\d:\d\d/)).toBeTruthy();
});

test.each([
  [67, 0],
  [8, 1],
])('an unlikely storm %i km away says to go indoors %i times', async (km, times) => {
  const alert = homeAlert({ frameTime: toIso(at(0)), issuedAt: toIso(at(1)) });
  server.alerts.push(alert);
  server.answer(/frames/, 200, listingAt());
  server.answer(/cells/, 200, {
    cells: [roundCell({ at: offsetByKm(home, -km - 4, 0), speedKmh: 70 })],
  });
  await launch(withHome, `/alert/${alert.id}`, new RegExp(`${km}.km west`));
  expect(screen.queryAllByText(/^Go indoors/)).toHaveLength(times);
});

test('after its place has moved, an alert names the spot of then and the spot of now', async () => {
  const alert = homeAlert();
  server.alerts.push(alert);
  const moved = { ...home, lat: 44.9009, lon: 8.2068 };
  await launch({ ...withHome, places: [moved] }, `/alert/${alert.id}`, 'Asti (AT)');
  await waitFor(() => expect(issuedText()).toContain('Turin (TO)'));
  expect(issuedText()).not.toContain('Asti (AT)');
});

test.each([
  ['0.1', firstHistory],
  ['0.2', secondHistory],
])('the history that release %s kept opens offline, beside a new alert', async (_, queries) => {
  await setOnline(false);
  const [turin, nice] = releasedState.places;
  const tapped = alertWith({ placeId: nice.id, placeName: nice.name });
  Notifications.getLastNotificationResponse.mockReturnValueOnce({ notification: carrying(tapped) });
  await launch(releasedState, '/settings', turin.name, { [QUERIES]: JSON.stringify(queries) });

  fireEvent.press(screen.getByText(turin.name));
  expect(screen).toHavePathname(`/alert/${queries.clientState.queries[0].state.data[0].id}`);
  expect(issuedText().join()).toMatch(/20\skm/);
});
