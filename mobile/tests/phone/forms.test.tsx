import DateTimePicker from '@react-native-community/datetimepicker';
import { MAX_PLACES } from '@storm-alert/domain';
import { router } from 'expo-router';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { openAlert } from '../../ui/alerts/SpellRows.tsx';
import { alertWith, placeNamed } from '../support/device.ts';
import { installed, launch, onDisk, recordWrites } from './launch.ts';

let writes;
beforeEach(() => void (writes = recordWrites()));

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
