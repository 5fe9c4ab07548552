/** @jest-environment ./test/support/withBackend.mjs */
import DateTimePicker from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { api } from '../src/api/client';
import { formatInZone } from '../src/utils/carpoolTimes';
import { openApp, tour } from './support/app';

function pickerProps(label) {
  const pickers = screen.UNSAFE_getAllByType(DateTimePicker);
  return pickers.find(({ props }) => props.accessibilityLabel === label).props;
}

function openPicker(label) {
  if (Platform.OS === 'android') fireEvent.press(screen.getByText(label));
  return pickerProps(label);
}

async function pick(label, date) {
  const { onValueChange } = openPicker(label);
  await act(async () => onValueChange({}, date));
}

test('an open picker keeps its handlers when the form is drawn again, or it would reset', async () => {
  await openApp(tour['event-new']);
  const tuesday = await screen.findByLabelText('Tuesday');
  const { onValueChange, onDismiss } = openPicker('Starts');
  fireEvent.press(tuesday);
  await screen.findByText('First date');
  expect(pickerProps('Starts').onValueChange).toBe(onValueChange);
  expect(pickerProps('Starts').onDismiss).toBe(onDismiss);
});

test('the phone’s pickers set up a weekly practice on the carpool’s clock', async () => {
  const { as, path } = tour['event-new'];
  await openApp({ as, path });
  fireEvent.press(await screen.findByLabelText('Tuesday'));
  await pick('First date', new Date(2090, 2, 1));
  await pick('Starts', new Date(2090, 2, 1, 17, 30));
  await pick('Until', new Date(2090, 2, 21));
  fireEvent.press(screen.getByText('Save'));
  await screen.findByText('3 events added');

  const { events } = await api.get(`/${path.replace('/event', '')}`);
  const write = (time) => formatInZone(time, 'EEE HH:mm', 'America/Chicago');
  expect(events.slice(-3).map(({ start, end }) => [write(start), write(end)])).toEqual(
    Array(3).fill(['Tue 17:30', 'Tue 19:00']),
  );
});
