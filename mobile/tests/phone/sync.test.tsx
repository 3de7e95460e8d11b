import { fireEvent, screen, waitFor, within } from 'expo-router/testing-library';

import { placeNamed } from '../support/device.ts';
import { installed, launch, pass, serve } from './launch.ts';

const withHome = { ...installed({ currentPosEnabled: true }), places: [placeNamed('Home')] };
const WRITES = /^(PUT|POST|DELETE)/;
const row = () => within(screen.getByTestId('place-row'));

let server;
beforeEach(() => void (server = serve()));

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

test('no place is called synced once the server has stopped answering', async () => {
  await launch(withHome, '/places', 'Synced');
  server.answer(/./, 'lost');
  await pass(20_000);
  expect(screen.getByText('Until it answers, alerts may not arrive.')).toBeTruthy();
  expect(screen.queryByText('Synced')).toBeNull();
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
