import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { pressControl, renderWithProviders } from '../../test/render';
import { NativeDateTimeInput } from './NativeDateTimeInput';

jest.useFakeTimers();

const onChange = jest.fn();

function getPickerProps(): any {
  return Platform.OS === 'android'
    ? jest.mocked(DateTimePickerAndroid.open).mock.lastCall![0]
    : screen.UNSAFE_getByType(DateTimePicker).props;
}

it.each([
  {
    mode: 'date',
    value: '2027-06-11',
    text: '11 Jun 2027',
    initial: '2027-06-11T12:00Z',
    picked: '2027-06-14T12:00Z',
    expected: '2027-06-14',
  },
  {
    mode: 'time',
    value: '15:00',
    text: '15:00',
    initial: '2000-01-01T15:00Z',
    picked: '2000-01-01T02:30Z',
    expected: '02:30',
  },
] as const)('picks a $mode in UTC', async ({ mode, value, text, initial, picked, expected }) => {
  await renderWithProviders(
    <NativeDateTimeInput mode={mode} label="Check-in" value={value} onChange={onChange} />,
  );
  await pressControl(`Check-in, ${text}`);
  expect(getPickerProps()).toMatchObject({ mode, timeZoneName: 'UTC', value: new Date(initial) });

  act(() => void getPickerProps().onValueChange({}, new Date(picked)));
  if (Platform.OS === 'ios') {
    expect(onChange).not.toHaveBeenCalled();
    await pressControl('Done');
  }
  expect(onChange.mock.calls).toEqual([[expected]]);
});

it('starts at minimumDate without a value', async () => {
  await renderWithProviders(
    <NativeDateTimeInput
      mode="date"
      label="Check-out"
      value=""
      minimumDate="2099-06-12"
      onChange={onChange}
    />,
  );
  await pressControl('Check-out, Choose');
  expect(getPickerProps().value).toEqual(new Date('2099-06-12T12:00Z'));
});
