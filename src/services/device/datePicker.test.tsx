import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { act, render } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { runInTimeZone } from '../../../test/support/timeZone';
import { type DatePickerProps, deviceDatePicker } from './datePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

/** Returns the options that the platform's native picker received. */
function openPicker(mode: DatePickerProps['mode'], value: string) {
  const onChange = jest.fn();
  render(
    <deviceDatePicker.View
      {...{ mode, value, onChange }}
      accessibilityLabel="Expires"
      accentColor="teal"
      isDark
      onClose={jest.fn()}
    />,
  );
  const options =
    Platform.OS === 'ios'
      ? jest.mocked(DateTimePicker).mock.lastCall?.[0]
      : jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0];
  return { options, onChange };
}

runInTimeZone('America/Los_Angeles');

it('opens on the local day of a calendar date', () => {
  const { options } = openPicker('date', '2027-03-31');
  expect(options?.value.toDateString()).toBe('Wed Mar 31 2027');
});

it.each([
  ['date', '2027-01-01', '2027-03-31'],
  ['time', '07:00', '19:30'],
] as const)('reports the local %s', (mode, value, expected) => {
  const { options, onChange } = openPicker(mode, value);
  const date = new Date('2027-04-01T02:30:00Z');
  const nativeEvent = { timestamp: date.getTime(), utcOffset: -420 };

  act(() => options?.onValueChange?.({ nativeEvent }, date));

  expect(onChange).toHaveBeenLastCalledWith(expected);
});
