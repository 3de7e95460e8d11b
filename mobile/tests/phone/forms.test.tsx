import DateTimePicker from '@react-native-community/datetimepicker';
import { MAX_PLACES } from '@storm-alert/domain';
import { router } from 'expo-router';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { openAlert } from '../../ui/alerts/GroupRows.tsx';
import { alertWith, placeNamed } from '../support/device.ts';
import { installed, launch, onDisk, serve } from './launch.ts';

let writes;
beforeEach(() => void (writes = serve().writes));

test('a change of language applies at once, on the server too', async () => {
  await launch(installed(), '/settings', 'Night mode');
  fireEvent.press(screen.getByText('Italiano'));
  await screen.findByText('Modalità notte');
  await waitFor(() => expect(writes.at(-1).body.language).toBe('it'));
});

test('the time picker sets the start of the night', async () => {
  await launch(installed({ nightMode: true }), '/settings', 'Starts at');
  const { value, onValueChange } = screen.UNSAFE_getAllByType(DateTimePicker)[0].props;
  expect(value.getHours()).toBe(22);
  await act(async () => onValueChange({}, new Date(2001, 0, 15, 21, 5)));
  await waitFor(() => expect(writes.at(-1).body.nightStart).toBe('21:05'));
});

test('the last free place is saved once under a double tap, and the next is refused', async () => {
  const places = Array.from({ length: MAX_PLACES - 1 }, (_, n) => placeNamed(`Place ${n}`));
  await launch({ ...installed(), places }, '/place?lat=45.07&lon=7.69', 'Save');
  fireEvent.changeText(screen.getByLabelText('Name'), ' Home ');
  const save = screen.getByText('Save');
  fireEvent.press(save);
  fireEvent.press(save);
  await waitFor(() => expect(screen).toHavePathname('/places'));
  expect((await onDisk()).places.slice(MAX_PLACES - 1)).toMatchObject([
    { name: 'Home', lat: 45.07 },
  ]);

  fireEvent.press(screen.getByLabelText('Add place'));
  expect(await screen.findByText(/which is the limit/)).toBeTruthy();
});

test('a form that an alert covers waits, even when the alert closes it', async () => {
  await launch(installed(), '/places', 'Add place');
  fireEvent.press(screen.getByText('Add place'));
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Allotment');
  fireEvent.press(screen.getByLabelText('Back'));
  await screen.findByText('Discard your changes?');

  await act(async () => openAlert(alertWith()));
  expect(screen.queryByText('Discard your changes?')).toBeNull();
  await act(async () => router.dismissTo('/places'));
  expect(screen).toHavePathname('/places');
  expect(screen.queryByText('Discard your changes?')).toBeNull();

  fireEvent.press(screen.getByText('Go back to it'));
  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Allotment');
  fireEvent.press(screen.getByLabelText('Back'));
  fireEvent.press(await screen.findByText('Discard'));
  await waitFor(() => expect(screen).toHavePathname('/places'));
  expect(screen.queryByText('Go back to it')).toBeNull();
});

const ASTI = { ...placeNamed('Asti'), lat: 44.9009, lon: 8.2068 };
const editAsti = () => launch({ ...installed(), places: [ASTI] }, `/place?id=${ASTI.id}`, 'Save');
const searchField = () => screen.getByLabelText('Search for a town');

async function save() {
  fireEvent.press(screen.getByText('Save'));
  await waitFor(() => expect(screen).toHavePathname('/places'));
  return (await onDisk()).places;
}

test('typed text outlasts a cancelled discard, and an alert that is left by Back', async () => {
  await launch(installed(), '/places', 'Add place');
  fireEvent.press(screen.getByText('Add place'));
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Allotment');
  fireEvent.press(screen.getByLabelText('Back'));
  fireEvent.press(await screen.findByText('Cancel'));
  await act(async () => openAlert(alertWith()));
  await act(async () => router.back());
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Allotment');
  expect(screen.queryByText('Discard your changes?')).toBeNull();
});

test('a draft that has waited changes only what was edited', async () => {
  await launch({ ...installed(), places: [ASTI] }, '/places', 'Asti');
  fireEvent.press(screen.getByLabelText('Edit Asti'));
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Nonna');
  await act(async () => openAlert(alertWith()));
  await act(async () => router.dismissTo('/places'));
  fireEvent.press(screen.getByLabelText('Alerts for Asti'));

  fireEvent.press(screen.getByText('Go back to it'));
  expect(await screen.findByLabelText('Alerts for this place')).not.toBeChecked();
  expect(await save()).toMatchObject([{ name: 'Nonna', alertsOn: false }]);
});

test('a spot picked on the map is saved under the nearest town’s name', async () => {
  await launch(installed(), '/place?lat=44.9279&lon=8.2068', 'Save');
  expect(await save()).toMatchObject([{ name: 'Asti', lat: 44.9279 }]);
  expect(screen.getByText('3 km from Asti (AT)')).toBeTruthy();
});

test.each([
  ['Enter', () => fireEvent(searchField(), 'submitEditing')],
  ['a tap', () => fireEvent.press(screen.getByText('Nice (06)'))],
])('a town’s name follows its place to the town chosen by %s', async (_, choose) => {
  await editAsti();
  fireEvent.changeText(searchField(), 'nice');
  await act(async () => choose());
  expect(await save()).toMatchObject([{ name: 'Nice', lat: expect.closeTo(43.7, 1) }]);
});

test('no town is chosen by guess', async () => {
  await editAsti();
  fireEvent.changeText(searchField(), 'Nice');
  fireEvent.press(screen.getByText('Save'));
  await screen.findByText(/^Choose a town from the list/);

  fireEvent.changeText(searchField(), 'Rome');
  expect(screen.queryByText(/^Choose a town from the list/)).toBeNull();
  fireEvent(searchField(), 'submitEditing');
  await screen.findByText(/^Choose a town from the list/);
  expect(screen.getByText('Romentino (NO)')).toBeTruthy();
  expect((await onDisk()).places).toEqual([ASTI]);
});

test('a search for a town that is not listed names the coverage', async () => {
  await editAsti();
  expect(screen.queryByText(/^Radar coverage/)).toBeNull();
  for (const town of ['Aosta', 'Bergamo', 'Rome', 'Juan-les-Pins']) {
    fireEvent.changeText(searchField(), town);
    expect(screen.getByText(/^Radar coverage: Piedmont and Liguria/)).toBeTruthy();
  }
  expect(screen.getByText(/^Not in our list of towns inside the radar coverage/)).toBeTruthy();
});
