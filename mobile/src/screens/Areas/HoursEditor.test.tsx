import { ALL_DAY_INTERVAL, createDailyHours, MAX_INTERVALS_PER_DAY } from '@stayfob/contracts';
import { screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { enterText, pressControl, renderWithProviders } from '../../../test/render';
import type { DateTimeInputProps } from '../../context/ServicesContext';
import { HoursEditor } from './HoursEditor';

jest.useFakeTimers();

const morning = { open: '07:00', close: '12:00' };
const afternoon = { open: '14:00', close: '21:00' };
const hours = { 1: [morning], 2: [morning, afternoon] };

function FakeTimeInput({ label, value, onChange }: DateTimeInputProps) {
  return <TextInput aria-label={label} value={value} onChangeText={onChange} />;
}

async function openWeekday(name: RegExp) {
  const onChange = jest.fn();
  await renderWithProviders(<HoursEditor value={hours} onChange={onChange} />, {
    DateTimeInput: FakeTimeInput,
  });
  await pressControl(name);
  return onChange;
}

it.each([
  ['All day', [ALL_DAY_INTERVAL]],
  ['Closed', []],
])('applies the mode "%s" to one weekday only', async (mode, expectedIntervals) => {
  const onChange = await openWeekday(/Monday/);
  await pressControl(mode, 'radio');
  await pressControl('Done');
  expect(onChange).toHaveBeenCalledWith({ ...hours, 1: expectedIntervals });
});

it('copies several intervals to all weekdays', async () => {
  const onChange = await openWeekday(/Tuesday/);
  await pressControl('Copy to all days', 'checkbox');
  await pressControl('Done');
  expect(onChange).toHaveBeenCalledWith(createDailyHours([morning, afternoon]));
});

it('removes the selected interval and keeps the others across a mode change', async () => {
  const onChange = await openWeekday(/Tuesday/);
  await pressControl('Remove period 1');
  await pressControl('Closed', 'radio');
  await pressControl('Set hours', 'radio');
  await pressControl('Done');
  expect(onChange).toHaveBeenCalledWith({ ...hours, 2: [afternoon] });
});

it('rejects equal times, and stores an overnight interval of Sunday as weekday 0', async () => {
  const onChange = await openWeekday(/Sunday/);
  await pressControl('Set hours', 'radio');
  await enterText('Closes', '06:00');
  await pressControl('Done');
  expect(screen.getByText('Opening and closing time must differ')).toBeOnTheScreen();
  expect(onChange).not.toHaveBeenCalled();

  await enterText('Opens', '22:00');
  expect(screen.queryByText('Opening and closing time must differ')).toBeNull();
  expect(screen.getByText('Open overnight, until 06:00 the next day.')).toBeOnTheScreen();
  await pressControl('Done');
  expect(onChange).toHaveBeenCalledWith({ ...hours, 0: [{ open: '22:00', close: '06:00' }] });
});

it('offers no interval beyond MAX_INTERVALS_PER_DAY', async () => {
  await openWeekday(/Monday/);
  for (let count = 1; count < MAX_INTERVALS_PER_DAY; count++) await pressControl('Add a period');
  expect(screen.getAllByLabelText('Opens')).toHaveLength(MAX_INTERVALS_PER_DAY);
  expect(screen.queryByText('Add a period')).toBeNull();
});
